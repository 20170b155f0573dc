"""Reads a delivery file into checked stops. Nothing in this package uses the database."""
