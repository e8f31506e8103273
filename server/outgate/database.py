"""The declarative base and the column types that all models share."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from pydantic import BaseModel
from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    DateTime,
    Enum,
    ForeignKey,
    MetaData,
    Result,
    Select,
    SQLColumnExpression,
    Text,
    bindparam,
    cast,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

CONSTRAINT_NAMES = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}


def get_utc_now() -> datetime:
    return datetime.now(UTC)


# Takes its value at each execution, so that a statement can be built once.
CURRENT_TIME = bindparam("now", callable_=get_utc_now, type_=DateTime(timezone=True))


def list_enum_values(enum_type: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_type]


def list_row_dicts(result: Result[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    """Pydantic validates these several times faster than a Row or its `_asdict()`."""
    keys = list(result.keys())
    return [dict(zip(keys, row, strict=True)) for row in result]


def bind_text_array(values: Iterable[str | UUID]) -> ColumnElement[Sequence[str]]:
    """Bind thousands of values as one JSON parameter, because psycopg encodes a list slowly."""
    elements = func.json_array_elements_text(cast(literal(to_json(list(values)).decode()), JSON))
    return func.array(select(elements).scalar_subquery(), type_=ARRAY(Text))


UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreatedAt = Annotated[datetime, mapped_column(default=get_utc_now)]
OrgId = Annotated[str, mapped_column(ForeignKey("orgs.id"))]


class Model(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMES),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            list[str]: ARRAY(Text),
            dict[str, Any]: JSONB,
            # Stored as text, so a new member needs no migration.
            StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=list_enum_values),
        },
    )


def select_schema_fields(
    schema: type[BaseModel], model: type[Model], **expressions: SQLColumnExpression[Any]
) -> Select[*tuple[Any, ...]]:
    """Select each field of `schema` from `expressions`, or else from its attribute of `model`."""
    columns = {
        name: expressions[name] if name in expressions else getattr(model, name)
        for name in schema.model_fields
    }
    return select(*(column.label(name) for name, column in columns.items()))
