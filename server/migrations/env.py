"""Alembic's entry point. Flask-Migrate runs it inside the application context."""

from alembic import context
from alembic.runtime.environment import NameFilterParentNames, NameFilterType

from dropslip.database import db


def is_application_object(name: str | None, object_type: NameFilterType, _parents: NameFilterParentNames) -> bool:
    """Celery's broker creates its own tables in the same database."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()
