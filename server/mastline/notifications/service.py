"""Records the events that users are told about."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import bindparam
from sqlmodel import col, select

from mastline.changes.context import UserWriteContext, WriteContext
from mastline.core.database import insert_rows, match_parameter
from mastline.core.errors import NotFoundError
from mastline.models.accounts import Role, User
from mastline.models.changes import SiteAccess
from mastline.models.notifications import Notification, NotificationKind, NotificationTarget
from mastline.notifications.schemas import NotificationReadMutation

DEDUPLICATION_PERIOD = timedelta(minutes=30)

SELECT_SITE_USERS = (
    select(col(SiteAccess.site_id), col(User.id), col(User.role))
    .join(User, col(User.id) == SiteAccess.user_id)
    .where(
        match_parameter(SiteAccess.site_id, "site_ids"), col(SiteAccess.revoked_sequence).is_(None)
    )
)
SELECT_RECENT_KEYS = select(col(Notification.user_id), col(Notification.deduplication_key)).where(
    match_parameter(Notification.deduplication_key, "keys"),
    col(Notification.created_at) > bindparam("since"),
)


@dataclass(frozen=True, kw_only=True)
class NotificationEvent:
    kind: NotificationKind
    title: str
    body: str
    site_id: UUID | None
    target_entity: NotificationTarget
    target_id: UUID
    # User ids, or the users with access to `site_id`.
    recipients: Collection[UUID] | Literal["site_supervisors", "site_users"]
    # A user gets at most one notification per key within DEDUPLICATION_PERIOD.
    deduplication_key: str | None = None


def notify_users(context: WriteContext, events: Sequence[NotificationEvent]) -> None:
    """Store each event for its recipients, except the user whose action caused it."""
    if not events:
        return
    site_users = _load_site_users(context, events)
    deliveries = [
        (user_id, event)
        for event in events
        for user_id in _resolve_recipient_ids(event, site_users)
        if user_id != context.actor_id
    ]
    recent_keys = _load_recent_keys(context, deliveries)
    rows = []
    for user_id, event in deliveries:
        if event.deduplication_key is not None:
            if (user_id, event.deduplication_key) in recent_keys:
                continue
            recent_keys.add((user_id, event.deduplication_key))
        notification_id = uuid4()
        rows.append(
            {
                "id": notification_id,
                "org_id": context.org_id,
                "user_id": user_id,
                "kind": event.kind,
                "title": event.title,
                "body": event.body,
                "site_id": event.site_id,
                "target_entity": event.target_entity,
                "target_id": event.target_id,
                "deduplication_key": event.deduplication_key,
                "created_at": context.now,
            }
        )
        context.record_change("notification", notification_id, user_id)
    insert_rows(context.session, Notification, rows)


def mark_notification_read(context: UserWriteContext, mutation: NotificationReadMutation) -> None:
    notification = context.session.get(Notification, mutation.payload.id)
    if notification is None or notification.user_id != context.actor.id:
        raise NotFoundError(
            "notification_not_found",
            "This notification is no longer available",
            f"notification_id={mutation.payload.id}",
        )
    notification.read_at = notification.read_at or mutation.compute_effective_time(context.now)
    context.record_change("notification", notification.id, context.actor.id)


def _load_site_users(
    context: WriteContext, events: Sequence[NotificationEvent]
) -> dict[UUID | None, list[tuple[UUID, Role]]]:
    site_users: dict[UUID | None, list[tuple[UUID, Role]]] = {}
    site_ids = {event.site_id for event in events if isinstance(event.recipients, str)}
    if site_ids:
        rows = context.session.connection().execute(SELECT_SITE_USERS, {"site_ids": list(site_ids)})
        for site_id, user_id, role in rows:
            site_users.setdefault(site_id, []).append((user_id, role))
    return site_users


def _resolve_recipient_ids(
    event: NotificationEvent, site_users: dict[UUID | None, list[tuple[UUID, Role]]]
) -> Collection[UUID]:
    if not isinstance(event.recipients, str):
        return event.recipients
    return [
        user_id
        for user_id, role in site_users.get(event.site_id, [])
        if event.recipients == "site_users" or role == "supervisor"
    ]


def _load_recent_keys(
    context: WriteContext, deliveries: Sequence[tuple[UUID, NotificationEvent]]
) -> set[tuple[UUID, str | None]]:
    keys = {event.deduplication_key for _, event in deliveries} - {None}
    if not keys:
        return set()
    parameters = {"keys": list(keys), "since": context.now - DEDUPLICATION_PERIOD}
    rows = context.session.connection().execute(SELECT_RECENT_KEYS, parameters)
    return {(user_id, key) for user_id, key in rows}
