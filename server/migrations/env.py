from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy.types import TypeDecorator
from sqlmodel import SQLModel

import mastline.models  # noqa: F401
from mastline.core.database import get_engine


def render_item(kind: str, item: object, _context: AutogenContext) -> str | Literal[False]:
    """Render SQLModel's column types as plain SQLAlchemy ones, so revisions do not import it."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl_instance!r}"
    return False


with get_engine().connect() as connection:
    context.configure(
        connection=connection, target_metadata=SQLModel.metadata, render_item=render_item
    )
    with context.begin_transaction():
        context.run_migrations()
