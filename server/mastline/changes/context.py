"""The transaction through which every write reaches the change log."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from mastline.changes.access import reconcile_site_access
from mastline.changes.actor import Actor
from mastline.core.clock import get_now
from mastline.core.database import encode_rows

# Each NOTIFY payload is the id of a changed scope: a site, a user or the organisation.
LIVE_CHANNEL = "mastline_changes"

APPEND_CHANGES = text("""
    WITH counter AS (
        UPDATE change_counter SET sequence = sequence + 1 WHERE org_id = :org_id RETURNING sequence
    ), upserted AS (
        INSERT INTO change
            (org_id, entity, record_id, scope_id, is_removed, first_sequence, sequence)
        SELECT :org_id, touched.*, counter.sequence, counter.sequence
        FROM counter, json_to_recordset(CAST(:changes AS json))
            AS touched (entity text, record_id uuid, scope_id uuid, is_removed boolean)
        ON CONFLICT (record_id, entity, scope_id)
        DO UPDATE SET sequence = excluded.sequence, is_removed = excluded.is_removed
    )
    SELECT sequence FROM counter
""")

NOTIFY_SCOPES = text(
    "SELECT count(pg_notify(:channel, CAST(scope_id AS text))) "
    "FROM unnest(CAST(:scope_ids AS uuid[])) AS scope_id"
)


@dataclass(kw_only=True)
class WriteContext:
    """One transaction in one organisation. Services record what they touch; the caller commits."""

    session: Session
    org_id: UUID
    now: datetime = field(default_factory=get_now)
    _removal_flags: dict[tuple[str, UUID, UUID], bool] = field(default_factory=dict, init=False)
    _live_scope_ids: set[UUID] = field(default_factory=set, init=False)
    _access_site_ids: set[UUID] = field(default_factory=set, init=False)
    _access_user_ids: set[UUID] = field(default_factory=set, init=False)
    _sequence_callbacks: list[Callable[[int], None]] = field(default_factory=list, init=False)

    @property
    def actor_id(self) -> UUID | None:
        return None

    def record_change(
        self, entity: str, record_id: UUID, scope_id: UUID, *, is_routine: bool = False
    ) -> None:
        """Send the record to everyone with access to `scope_id`: a site, user or organisation id.

        A routine change waits for the phones' next poll instead of waking them.
        """
        self._removal_flags[entity, record_id, scope_id] = False
        if not is_routine:
            self._live_scope_ids.add(scope_id)

    def record_removal(self, entity: str, record_id: UUID, scope_id: UUID) -> None:
        self._removal_flags[entity, record_id, scope_id] = True
        self._live_scope_ids.add(scope_id)

    def invalidate_site_access(self, site_id: UUID) -> None:
        """Recompute on commit who sees the site: its region, technician or an assignee changed."""
        self._access_site_ids.add(site_id)

    def invalidate_user_access(self, user_id: UUID) -> None:
        """Recompute on commit what the user sees: their role, regions or status changed."""
        self._access_user_ids.add(user_id)

    def add_sequence_callback(self, callback: Callable[[int], None]) -> None:
        """Run `callback(sequence)` inside the commit. It may only touch rows that are locked."""
        self._sequence_callbacks.append(callback)

    def commit(self) -> None:
        """Take the next sequence number last, so that sequence order is commit order.

        Access is reconciled under the counter's lock, where it sees every earlier commit.
        """
        self.session.flush()
        # PostgreSQL delivers notifications only once the transaction has committed.
        self._notify_scopes(self._live_scope_ids)
        is_access_invalid = bool(self._access_site_ids or self._access_user_ids)
        if self._removal_flags or self._sequence_callbacks or is_access_invalid:
            sequence = self._append_changes()
            if is_access_invalid:
                affected_user_ids = reconcile_site_access(
                    self.session,
                    site_ids=self._access_site_ids,
                    user_ids=self._access_user_ids,
                    sequence=sequence,
                    now=self.now,
                )
                self._notify_scopes(affected_user_ids)
            for callback in self._sequence_callbacks:
                callback(sequence)
        self.session.commit()
        self._clear_pending_work()

    def _append_changes(self) -> int:
        changes = [
            {"entity": entity, "record_id": record_id, "scope_id": scope_id, "is_removed": flag}
            for (entity, record_id, scope_id), flag in self._removal_flags.items()
        ]
        parameters = {"org_id": self.org_id, "changes": encode_rows(changes)}
        sequence: int = self.session.connection().execute(APPEND_CHANGES, parameters).scalar_one()
        return sequence

    def _notify_scopes(self, scope_ids: set[UUID]) -> None:
        if scope_ids:
            self.session.connection().execute(
                NOTIFY_SCOPES, {"channel": LIVE_CHANNEL, "scope_ids": list(scope_ids)}
            )

    def _clear_pending_work(self) -> None:
        self._removal_flags.clear()
        self._live_scope_ids.clear()
        self._access_site_ids.clear()
        self._access_user_ids.clear()
        self._sequence_callbacks.clear()


@dataclass(kw_only=True)
class UserWriteContext(WriteContext):
    """A write that a signed-in user makes."""

    actor: Actor

    @property
    def actor_id(self) -> UUID:
        return self.actor.id


def begin_user_write(session: Session, actor: Actor) -> UserWriteContext:
    return UserWriteContext(session=session, org_id=actor.org_id, actor=actor)
