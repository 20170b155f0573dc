"""Loads address data into the database."""
