from flask_migrate.cli import db as db_commands


def test_migrations_match_the_models(app):
    result = app.test_cli_runner().invoke(db_commands, ["check"])
    assert result.exit_code == 0, result.output
