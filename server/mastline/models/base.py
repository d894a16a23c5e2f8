from typing import Any, Literal

from sqlalchemy import ARRAY, Column, String, Uuid
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
}

Severity = Literal["critical", "major", "minor"]


class Table(SQLModel):
    """Base of every table, so that the naming convention is set before any is defined."""


def create_uuid_list_field() -> Any:  # noqa: ANN401
    return Field(default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False))


def create_json_field(*, nullable: bool = False) -> Any:  # noqa: ANN401
    return Field(default=None, sa_column=Column(JSONB(none_as_null=True), nullable=nullable))


def create_text_list_field() -> Any:  # noqa: ANN401
    return Field(default_factory=list, sa_column=Column(ARRAY(String), nullable=False))
