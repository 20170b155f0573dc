from contextlib import contextmanager

import flask_migrate
import pytest
from sqlalchemy import event

from dropslip import create_app
from dropslip.database import db
from tests.support.accounts import Tenant
from tests.support.database import create_temporary_database
from tests.support.settings import build_settings
from tests.support.tasks import create_accepted_task


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield build_settings(database_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings)
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def client(app):
    """An HTTP client with no token."""
    return app.test_client()


@pytest.fixture
def company(app):
    return Tenant(app)


@pytest.fixture
def other_company(app):
    return Tenant(app, name="Hillside Freight")


@pytest.fixture
def record_queries(app):
    """A context manager that yields the list of SQL statements run inside it."""
    with app.app_context():
        engine = db.engine

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", append_statement)

    return record


@pytest.fixture
def accepted_task(company):
    """Today's task with two stops, accepted by `company.driver`."""
    return create_accepted_task(company, 2)


@pytest.fixture
def stop(accepted_task):
    return accepted_task["stops"][0]
