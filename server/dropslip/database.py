"""The SQLAlchemy extension and the base class of every model."""

import enum
from datetime import UTC, datetime
from typing import Any, ClassVar

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Double, Enum, Index, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase


def get_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB,
        # Stored as text, so that a new value needs no migration.
        enum.StrEnum: Enum(enum.StrEnum, native_enum=False, length=32, values_callable=get_enum_values),
    }


# Responses are serialised after the commit; expiring the objects would reload each one.
db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def get_current_time() -> datetime:
    return datetime.now(UTC)


def build_trigram_index() -> Index:
    return Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"})
