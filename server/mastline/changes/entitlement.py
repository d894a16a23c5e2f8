"""The rule that decides which sites a user is entitled to. `site_access` stores its result."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, union_all
from sqlalchemy.sql.selectable import Subquery
from sqlmodel import col, func, or_

from mastline.core.limits import RETENTION_PERIOD
from mastline.models.accounts import User
from mastline.models.sites import Site
from mastline.models.tasks import ScheduledTask
from mastline.models.tickets import Ticket


def select_entitlements(now: datetime | ColumnElement[datetime]) -> Subquery:
    """Select `(user_id, site_id)` pairs, with duplicates.

    Supervisors keep archived sites, whose history and late evidence they still review.
    """
    retention_start = now - RETENTION_PERIOD
    supervised_sites: Select[UUID, UUID] = (
        select(col(User.id).label("user_id"), col(Site.id).label("site_id"))
        .join_from(User, Site, col(Site.org_id) == User.org_id)
        .where(
            col(User.role) == "supervisor",
            or_(col(User.is_admin), col(Site.region_id) == func.any(col(User.region_ids))),
        )
    )
    own_sites = select(col(Site.technician_id), col(Site.id)).where(col(Site.archived_at).is_(None))
    ticket_sites = select(col(Ticket.assignee_id), col(Ticket.site_id)).where(
        or_(col(Ticket.closed_at).is_(None), col(Ticket.closed_at) > retention_start)
    )
    task_sites = select(col(ScheduledTask.assignee_id), col(ScheduledTask.site_id)).where(
        or_(col(ScheduledTask.ended_at).is_(None), col(ScheduledTask.ended_at) > retention_start)
    )
    technician_sites = union_all(own_sites, ticket_sites, task_sites).subquery()
    technician_id, site_id = technician_sites.c
    return union_all(
        supervised_sites.where(col(User.active)),
        select(technician_id, site_id)
        .join(User, col(User.id) == technician_id)
        .where(col(User.active), col(User.role) == "technician"),
    ).subquery()
