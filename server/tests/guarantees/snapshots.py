"""Copies of the whole test database, to detect a write and to undo it."""

from sqlalchemy import text
from sqlmodel import SQLModel

from mastline.core.database import get_engine

TABLE_NAMES = [table.name for table in SQLModel.metadata.sorted_tables]
SELECT_ALL_ROWS = text(
    "SELECT "
    + ", ".join(
        f'(SELECT CAST(json_agg(t ORDER BY CAST(t AS text)) AS text) FROM "{name}" t) AS "{name}"'
        for name in TABLE_NAMES
    )
)
DELETE_ALL_ROWS = "; ".join(f'DELETE FROM "{name}"' for name in reversed(TABLE_NAMES))


def take_snapshot():
    """Return each table's rows as JSON text, or None for an empty table."""
    with get_engine().connect() as connection:
        return connection.execute(SELECT_ALL_ROWS).one()._asdict()


def list_changed_tables(snapshot):
    return [name for name, rows in take_snapshot().items() if rows != snapshot[name]]


def delete_all_rows():
    with get_engine().begin() as connection:
        connection.exec_driver_sql(DELETE_ALL_ROWS)


def restore_snapshot(snapshot):
    # Foreign keys are checked at the end of the statement, so the inserts need no order.
    inserts = ", ".join(
        f'{name}_rows AS (INSERT INTO "{name}" OVERRIDING SYSTEM VALUE '
        f'SELECT * FROM json_populate_recordset(CAST(NULL AS "{name}"), CAST(:{name} AS json)))'
        for name in TABLE_NAMES
    )
    with get_engine().begin() as connection:
        connection.exec_driver_sql(DELETE_ALL_ROWS)
        connection.execute(text(f"WITH {inserts} SELECT"), snapshot)
