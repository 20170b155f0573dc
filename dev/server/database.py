"""Commands that prepare the development database: `python -m dev.server.database drop migrate seed`."""

import logging
import shutil

import click
import flask_migrate
import psycopg
from psycopg import sql

from dev.demo.seed import seed_demo
from dev.server.app import app
from dev.server.settings import DATA_DIRECTORY, DATABASE_URL
from dropslip.geocoding.jobs import load_missing_address_data

DATABASE_NAME = str(DATABASE_URL.database)


def connect_to_postgresql() -> psycopg.Connection:
    """Connects to the maintenance database, which exists even when ours does not."""
    url = DATABASE_URL.set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise click.ClickException(
            f"Cannot connect to PostgreSQL ({reason}). Start it and create your role "
            "(sudo -u postgres createuser --createdb $USER), or set DATABASE_URL."
        ) from error


def create_missing_database() -> None:
    with connect_to_postgresql() as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [DATABASE_NAME]).fetchone():
            return
        try:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(DATABASE_NAME)))
        except psycopg.errors.InsufficientPrivilege as error:
            raise click.ClickException(
                f"Role {connection.info.user} cannot create databases. "
                f"Run: sudo -u postgres psql -c 'ALTER ROLE \"{connection.info.user}\" CREATEDB'"
            ) from error


@click.group(chain=True)
def cli() -> None:
    logging.disable(logging.INFO)


@cli.command("drop")
def drop_database() -> None:
    """Deletes the database and its media."""
    with connect_to_postgresql() as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(DATABASE_NAME)))
    shutil.rmtree(DATA_DIRECTORY, ignore_errors=True)


@cli.command("migrate")
def migrate_database() -> None:
    """Creates the database if it is missing, and applies the migrations."""
    create_missing_database()
    DATA_DIRECTORY.mkdir(exist_ok=True)
    with app.app_context():
        flask_migrate.upgrade()


@cli.command("load-addresses")
def load_addresses() -> None:
    """Loads the bundled address data now, which the worker otherwise does in the background."""
    with app.app_context():
        load_missing_address_data()


@cli.command("seed")
def seed_database() -> None:
    """Adds the demo, unless the database already has a company."""
    seed_demo(app)
    load_missing_address_data.delay()


if __name__ == "__main__":
    cli()
