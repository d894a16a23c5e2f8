"""Relays PostgreSQL notifications to the live connections of this process."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
from psycopg.rows import TupleRow
from sqlalchemy import make_url

from mastline.accounts.sessions import build_session_expired_error, build_user_deactivated_error
from mastline.changes.actor import Actor
from mastline.changes.context import LIVE_CHANNEL
from mastline.core.clock import get_now
from mastline.core.errors import UnauthenticatedError
from mastline.core.settings import get_database_url

logger = logging.getLogger(__name__)

COALESCING_INTERVAL_S = 0.05
RECONNECT_DELAY_S = 1.0
# Without notifications, this check finds expired sessions and a dead database connection.
IDLE_CHECK_INTERVAL_S = 15.0
CONNECT_TIMEOUT_S = 5
TCP_USER_TIMEOUT_MS = 15_000

SELECT_SUBSCRIBER_STATES = """
    SELECT auth_session_id, active, coalesce(expires_at > %(now)s, false), EXISTS (
        SELECT FROM site_access
        WHERE site_access.user_id = user_account.id
          AND site_id = ANY(%(scope_ids)s::uuid[]) AND revoked_sequence IS NULL
    )
    FROM unnest(%(auth_session_ids)s::uuid[], %(user_ids)s::uuid[])
        AS subscriber (auth_session_id, user_id)
    JOIN user_account ON user_account.id = subscriber.user_id
    LEFT JOIN auth_session ON auth_session.id = auth_session_id
"""


@dataclass(eq=False)
class Subscriber:
    """One live connection. `signal` is set when it should pull or, given `error`, close."""

    actor: Actor
    signal: asyncio.Event = field(default_factory=asyncio.Event)
    error: UnauthenticatedError | None = None

    def revoke(self, error: UnauthenticatedError) -> None:
        self.error = error
        self.signal.set()


class LiveHub:
    """Holds one LISTEN connection, and only while it has subscribers."""

    def __init__(self) -> None:
        self._subscribers: set[Subscriber] = set()
        self._listening = asyncio.Event()
        self._listener: asyncio.Task[None] | None = None

    @asynccontextmanager
    async def subscribe(self, actor: Actor) -> AsyncIterator[Subscriber]:
        subscriber = Subscriber(actor)
        self._subscribers.add(subscriber)
        if self._listener is None:
            self._listening = asyncio.Event()
            self._listener = asyncio.create_task(self._listen_forever(self._listening))
        try:
            yield subscriber
        finally:
            self._subscribers.remove(subscriber)
            if not self._subscribers:
                self._listener.cancel()
                self._listener = None

    async def wait_until_listening(self) -> None:
        await self._listening.wait()

    async def _listen_forever(self, listening: asyncio.Event) -> None:
        is_reconnection = False
        while True:
            try:
                async with await _connect() as connection:
                    await connection.execute(f"LISTEN {LIVE_CHANNEL}")
                    listening.set()
                    if is_reconnection:
                        await self._recover(connection)
                    while True:
                        await self._dispatch(connection, await _receive_scope_ids(connection))
            except psycopg.OperationalError as error:
                logger.warning("LISTEN connection failed: %s", error)
            except Exception:
                logger.exception("live listener failed")
            listening.clear()
            is_reconnection = True
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _recover(self, connection: psycopg.AsyncConnection[TupleRow]) -> None:
        """Notifications sent while disconnected are lost, so treat every scope as changed."""
        org_ids = {subscriber.actor.org_id for subscriber in self._subscribers}
        await self._dispatch(connection, org_ids)

    async def _dispatch(
        self, connection: psycopg.AsyncConnection[TupleRow], scope_ids: set[UUID]
    ) -> None:
        """Close revoked sessions and wake those with access to `scope_ids`, with one query."""
        subscribers = list(self._subscribers)
        cursor = await connection.execute(
            SELECT_SUBSCRIBER_STATES,
            {
                "now": get_now(),
                "scope_ids": list(scope_ids),
                "auth_session_ids": [
                    subscriber.actor.auth_session_id for subscriber in subscribers
                ],
                "user_ids": [subscriber.actor.id for subscriber in subscribers],
            },
        )
        states = {auth_session_id: state for auth_session_id, *state in await cursor.fetchall()}
        for subscriber in subscribers:
            actor = subscriber.actor
            # A user has no row after the restore of a backup that predates them.
            is_active, is_session_valid, has_changed_site = states.get(
                actor.auth_session_id, (True, False, False)
            )
            if not is_active:
                subscriber.revoke(build_user_deactivated_error(actor.id))
            elif not is_session_valid:
                subscriber.revoke(build_session_expired_error("session is expired or revoked"))
            elif has_changed_site or actor.id in scope_ids or actor.org_id in scope_ids:
                subscriber.signal.set()


async def _connect() -> psycopg.AsyncConnection[TupleRow]:
    url = make_url(get_database_url()).set(drivername="postgresql")
    return await psycopg.AsyncConnection.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        application_name="mastline-live",
        options="-c jit=off",
        connect_timeout=CONNECT_TIMEOUT_S,
        tcp_user_timeout=TCP_USER_TIMEOUT_MS,
    )


async def _receive_scope_ids(connection: psycopg.AsyncConnection[TupleRow]) -> set[UUID]:
    """Wait for a notification, then also collect those that follow it closely."""
    first = [
        notification
        async for notification in connection.notifies(timeout=IDLE_CHECK_INTERVAL_S, stop_after=1)
    ]
    following = [
        notification async for notification in connection.notifies(timeout=COALESCING_INTERVAL_S)
    ]
    return {
        UUID(payload) for payload in {notification.payload for notification in first + following}
    }
