"""The engine, and database sessions for requests."""

from asyncio import Semaphore
from collections.abc import AsyncIterator, Iterable, Mapping, Sequence
from contextlib import asynccontextmanager
from functools import cache
from typing import Annotated, Any

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from psycopg.errors import UniqueViolation
from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Engine,
    TextClause,
    any_,
    bindparam,
    func,
    literal,
    make_url,
    text,
)
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, create_engine, select

from mastline.core.errors import ConflictError
from mastline.core.settings import get_database_url

MAX_REQUEST_SESSION_COUNT = 10
BACKGROUND_CONNECTION_COUNT = 10


@cache
def get_engine() -> Engine:
    return create_engine(
        make_url(get_database_url()).set(drivername="postgresql+psycopg"),
        pool_size=MAX_REQUEST_SESSION_COUNT,
        max_overflow=BACKGROUND_CONNECTION_COUNT,
        # Keeps bound values, such as password hashes, out of logged exceptions.
        hide_parameters=True,
        # JIT compilation costs more than it saves on queries this short.
        connect_args={"options": "-c timezone=UTC -c jit=off", "connect_timeout": 5},
    )


def open_session() -> Session:
    return Session(get_engine(), expire_on_commit=False)


@asynccontextmanager
async def acquire_session(semaphore: Semaphore) -> AsyncIterator[Session]:
    # Requests queue here, on the event loop. If they queued for a pooled connection inside worker
    # threads, the requests that hold the connections could find no thread to finish on.
    async with semaphore:
        session = open_session()
        try:
            yield session
        finally:
            if session.in_transaction():
                await run_in_threadpool(session.close)


async def provide_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    async with acquire_session(connection.app.state.session_semaphore) as session:
        yield session


DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]


def match_any(column: Any, values: Iterable[Any]) -> ColumnElement[bool]:  # noqa: ANN401
    """Build `column = ANY(values)`: unlike `IN`, one parameter and one plan for any length."""
    attribute: Any = col(column)
    condition: ColumnElement[bool] = attribute == any_(literal(list(values), ARRAY(attribute.type)))
    return condition


def match_parameter(column: Any, name: str) -> ColumnElement[bool]:  # noqa: ANN401
    """Like `match_any`, for a statement that is built once: the list is the parameter `name`.

    On a hot path, building a statement costs more than running it.
    """
    attribute: Any = col(column)
    condition: ColumnElement[bool] = attribute == any_(bindparam(name, type_=ARRAY(attribute.type)))
    return condition


def flush_unique(session: Session, conflict: ConflictError) -> None:
    """Flush `session`, and raise `conflict` if a row violates a unique constraint."""
    try:
        session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise conflict from error
        raise


def encode_rows(rows: Sequence[object]) -> str:
    """Encode `rows` as one JSON parameter, which is many times faster to build than arrays."""
    return to_json(rows).decode()


def insert_rows(session: Session, table: type[Any], rows: Sequence[Mapping[str, Any]]) -> None:
    """Insert `rows` with one statement. A missing key is NULL, not the model's default."""
    if rows:
        statement = _build_json_insert(table.__tablename__)
        session.connection().execute(statement, {"rows": encode_rows(rows)})


@cache
def _build_json_insert(table_name: str) -> TextClause:
    return text(
        f"INSERT INTO {table_name} "
        f"SELECT * FROM json_populate_recordset(CAST(NULL AS {table_name}), CAST(:rows AS json))"
    )


def acquire_advisory_lock(session: Session, name: str) -> None:
    """Wait for the lock `name`, and hold it until the transaction ends."""
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


def try_acquire_advisory_lock(session: Session, name: str) -> bool:
    """Like `acquire_advisory_lock`, but return False if another transaction holds the lock."""
    statement = select(func.pg_try_advisory_xact_lock(func.hashtextextended(name, 0)))
    return bool(session.exec(statement).one())
