"""Returns a technician's sites and open work to the supervisors."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from mastline.changes.access import select_accessible_site_ids
from mastline.changes.context import UserWriteContext
from mastline.core.database import match_any
from mastline.models.accounts import User
from mastline.models.changes import SiteAccess
from mastline.models.sites import Site
from mastline.notifications.service import NotificationEvent, notify_users
from mastline.sites.lookup import lock_sites
from mastline.tasks.service import unassign_user_tasks
from mastline.tickets.transitions import unassign_user_tickets


def return_member_work(context: UserWriteContext, member: User) -> None:
    own_sites = [
        site
        for site in _lock_member_sites(context, member)
        if site.technician_id == member.id and site.archived_at is None
    ]
    for site in own_sites:
        site.technician_id = None
        context.record_change("site", site.id, site.id)
    tickets = unassign_user_tickets(context, member.id)
    tasks = unassign_user_tasks(context, member.id)
    _notify_supervisors(
        context,
        member,
        [
            *((site.id, "site") for site in own_sites),
            *((ticket.site_id, "ticket") for ticket in tickets),
            *((task.site_id, "task") for task in tasks),
        ],
    )


def _lock_member_sites(context: UserWriteContext, member: User) -> list[Site]:
    """Lock the member's sites and then the member, after which nothing can be assigned to them.

    If a site was added in between, start again: locking it after the member could deadlock.
    """
    session = context.session
    while True:
        with session.begin_nested() as savepoint:
            sites = lock_sites(session, session.exec(select_accessible_site_ids(member.id)).all())
            session.refresh(member, with_for_update={"key_share": True})
            if set(session.exec(select_accessible_site_ids(member.id))) <= sites.keys():
                return list(sites.values())
            savepoint.rollback()


def _notify_supervisors(
    context: UserWriteContext, member: User, returned_items: Sequence[tuple[UUID, str]]
) -> None:
    """Send each supervisor one summary of their own share of the `(site_id, noun)` items."""
    supervisor_ids: dict[UUID, list[UUID]] = defaultdict(list)
    for site_id, user_id in context.session.exec(
        select(col(SiteAccess.site_id), col(User.id))
        .join(User, col(User.id) == SiteAccess.user_id)
        .where(
            match_any(SiteAccess.site_id, {site_id for site_id, _ in returned_items}),
            col(SiteAccess.revoked_sequence).is_(None),
            User.role == "supervisor",
        )
    ):
        supervisor_ids[site_id].append(user_id)

    item_counts: dict[UUID, Counter[str]] = defaultdict(Counter)
    for site_id, noun in returned_items:
        for supervisor_id in supervisor_ids[site_id]:
            item_counts[supervisor_id][noun] += 1

    events = [
        NotificationEvent(
            kind="work_returned",
            title=f"{member.name}’s work needs a new technician",
            body=f"Now unassigned: {_format_counts(counts)}",
            site_id=None,
            target_entity="user",
            target_id=member.id,
            recipients=[supervisor_id],
        )
        for supervisor_id, counts in item_counts.items()
    ]
    notify_users(context, events)


def _format_counts(counts: Counter[str]) -> str:
    return ", ".join(
        f"{count} {noun}" if count == 1 else f"{count} {noun}s" for noun, count in counts.items()
    )
