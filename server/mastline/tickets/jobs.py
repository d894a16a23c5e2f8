from datetime import datetime, timedelta

from sqlmodel import Session, col, select

from mastline.changes.context import WriteContext
from mastline.core.jobs import Job
from mastline.models.sites import Site
from mastline.models.tickets import Ticket
from mastline.notifications.service import notify_users
from mastline.tickets.notifications import build_ticket_event

BATCH_SIZE = 500


def notify_of_overdue_tickets(session: Session, now: datetime) -> None:
    """Tell the supervisors once of each ticket that is past its due time and unresolved."""
    awaits_notification = (
        col(Ticket.overdue_notified_at).is_(None),
        col(Ticket.resolved_at).is_(None),
        col(Ticket.closed_at).is_(None),
        Ticket.due_at < now,
    )
    for org_id in session.exec(select(Ticket.org_id).where(*awaits_notification).distinct()).all():
        context = WriteContext(session=session, org_id=org_id, now=now)
        # A ticket that a request is writing is left for the next run, so no site lock is needed.
        statement = (
            select(Ticket, Site)
            .join(Site)
            .where(Ticket.org_id == org_id, *awaits_notification)
            .limit(BATCH_SIZE)
            .with_for_update(of=Ticket, key_share=True, skip_locked=True)
        )
        while rows := session.exec(statement).all():
            for ticket, _ in rows:
                ticket.overdue_notified_at = now
            notify_users(
                context,
                [build_ticket_event("ticket_overdue", ticket, site) for ticket, site in rows],
            )
            context.commit()


JOBS = [Job("notify-overdue-tickets", timedelta(minutes=1), notify_of_overdue_tickets)]
