"""Emails urgent notifications that stay unread, since nothing wakes a closed app."""

import asyncio
from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import groupby

from sqlmodel import Session, col, func, select, update

from mastline.core.database import match_any
from mastline.core.jobs import Job
from mastline.core.mail import Email, is_mail_configured, send_email
from mastline.models.accounts import User
from mastline.models.notifications import Notification, NotificationKind

EMAILED_KINDS: list[NotificationKind] = [
    "ticket_assigned",
    "task_assigned",
    "task_reminder",
    "critical_alarm",
]
EMAIL_DELAY = timedelta(minutes=10)
# Keeps a month of old news from going out when SMTP is first configured.
MAX_NOTIFICATION_AGE = timedelta(days=2)
MAX_LISTED_NOTIFICATION_COUNT = 20


def email_unread_notifications(session: Session, now: datetime) -> None:
    """Send one email per user. If SMTP is unavailable, the next run sends what is left."""
    if not is_mail_configured():
        return
    rows = session.exec(
        select(User, Notification)
        .join(Notification, col(Notification.user_id) == User.id)
        .where(
            col(Notification.read_at).is_(None),
            col(Notification.emailed_at).is_(None),
            col(Notification.created_at).between(now - MAX_NOTIFICATION_AGE, now - EMAIL_DELAY),
            match_any(Notification.kind, EMAILED_KINDS),
            col(Notification.kind) != func.all(col(User.muted_notification_kinds)),
            col(User.active),
            # An address is unconfirmed until its invitation is accepted.
            col(User.password_hash).is_not(None),
        )
        .order_by(col(User.id), col(Notification.created_at).desc())
    ).all()
    for user, user_rows in groupby(rows, key=lambda row: row[0]):
        notifications = [notification for _, notification in user_rows]
        if asyncio.run(send_email(_build_digest(user, notifications))) == "deferred":
            continue
        notification_ids = [notification.id for notification in notifications]
        session.connection().execute(
            update(Notification)
            .where(match_any(Notification.id, notification_ids))
            .values(emailed_at=now)
        )
        session.commit()


def _build_digest(user: User, notifications: Sequence[Notification]) -> Email:
    subject = notifications[0].title
    if len(notifications) > 1:
        subject = f"{len(notifications)} unread notifications in Mastline"
    paragraphs = [f"Hello {user.name},"]
    paragraphs += [
        f"{notification.title}\n{notification.body}"
        for notification in notifications[:MAX_LISTED_NOTIFICATION_COUNT]
    ]
    if len(notifications) > MAX_LISTED_NOTIFICATION_COUNT:
        paragraphs.append(f"And {len(notifications) - MAX_LISTED_NOTIFICATION_COUNT} more.")
    paragraphs.append("Open the Mastline app to see more. You can turn these off in Settings.")
    return Email(recipient=user.email, subject=subject, body="\n\n".join(paragraphs))


JOBS = [Job("email-notifications", timedelta(minutes=1), email_unread_notifications)]
