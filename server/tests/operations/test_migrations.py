import flask_migrate
from flask_migrate.cli import db as db_commands

from dropslip import create_app
from tests.support.accounts import Tenant
from tests.support.database import create_temporary_database
from tests.support.settings import build_settings
from tests.support.tasks import arrive_at_stop, create_accepted_task, get_task


def test_migrations_match_the_models(app):
    result = app.test_cli_runner().invoke(db_commands, ["check"])
    assert result.exit_code == 0, result.output


def test_delivery_stored_in_the_first_schema_is_completed_after_the_upgrade(tmp_path):
    with create_temporary_database() as database_url:
        app = create_app(build_settings(database_url, tmp_path))
        with app.app_context():
            flask_migrate.upgrade()
        company = Tenant(app)
        task = create_accepted_task(company)
        attempt = arrive_at_stop(company, task["stops"][0])
        attempt.sign()

        with app.app_context():
            flask_migrate.downgrade(revision="0001")
            flask_migrate.upgrade()

        attempt.complete()
        assert get_task(company, task)["status"] == "completed"
