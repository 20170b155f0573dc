import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import create_engine, make_url, text

DEFAULT_DATABASE_URL = "postgresql+psycopg:///dropslip"


@contextmanager
def create_temporary_database():
    """Yields the URL of an empty database on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    name = f"dropslip_test_{uuid4().hex[:12]}"
    engine = create_engine(server_url.set(database="postgres"), isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        try:
            yield server_url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
    engine.dispose()
