"""What the ticket pages list, within the actor's sites."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, String, cast
from sqlmodel import Session, col, func, or_, select

from mastline.changes.access import select_accessible_site_ids
from mastline.changes.actor import Actor
from mastline.core.schemas import ApiModel, OptionalName
from mastline.models.accounts import Region, User
from mastline.models.assets import Asset
from mastline.models.base import Severity
from mastline.models.sites import Site, build_code_key
from mastline.models.tickets import Ticket

PAGE_SIZE = 25
MAX_SITE_MATCH_COUNT = 10


class TicketFilter(ApiModel):
    tab: Literal["open", "mine", "closed"] = "open"
    search: OptionalName = ""
    severity: Severity | Literal[""] = ""
    status: Literal[
        "", "open", "assigned", "in_progress", "resolved", "overdue", "closed", "cancelled"
    ] = ""
    page: Annotated[int, Field(ge=1)] = 1


@dataclass(frozen=True)
class TicketPage:
    # Each row is a ticket, its site, the site's time zone and the assignee's name.
    rows: Sequence[tuple[Ticket, Site, str, str | None]]
    total_count: int
    number: int
    page_count: int


def list_tickets(
    session: Session, actor: Actor, ticket_filter: TicketFilter, now: datetime
) -> TicketPage:
    conditions = _build_conditions(actor, ticket_filter, now)
    total_count = session.exec(
        select(func.count()).select_from(Ticket).join(Site).where(*conditions)
    ).one()
    page_count = max(1, -(-total_count // PAGE_SIZE))
    page_number = min(ticket_filter.page, page_count)
    rows = session.exec(
        select(Ticket, Site, Region.time_zone, User.name)
        .join_from(Ticket, Site)
        .join(Region, col(Region.id) == Site.region_id)
        .outerjoin(User, col(User.id) == Ticket.assignee_id)
        .where(*conditions)
        .order_by(
            col(Ticket.closed_at).desc(),
            col(Ticket.status) == "resolved",
            col(Ticket.due_at),
            col(Ticket.number),
        )
        .offset((page_number - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE)
    ).all()
    return TicketPage(rows, total_count, page_number, page_count)


def _build_conditions(
    actor: Actor, ticket_filter: TicketFilter, now: datetime
) -> list[ColumnElement[bool]]:
    is_open = col(Ticket.closed_at).is_(None)
    conditions = [
        col(Ticket.org_id) == actor.org_id,
        col(Ticket.site_id).in_(select_accessible_site_ids(actor.id)),
        ~is_open if ticket_filter.tab == "closed" else is_open,
    ]
    if ticket_filter.tab == "mine":
        owner_column = Ticket.created_by if actor.is_supervisor else Ticket.assignee_id
        conditions.append(col(owner_column) == actor.id)
    if ticket_filter.severity:
        conditions.append(col(Ticket.severity) == ticket_filter.severity)
    if ticket_filter.status == "overdue":
        conditions += [is_open, col(Ticket.status) != "resolved", col(Ticket.due_at) < now]
    elif ticket_filter.status:
        conditions.append(col(Ticket.status) == ticket_filter.status)
    if search := ticket_filter.search:
        is_number = cast(col(Ticket.number), String) == search.removeprefix("#")
        conditions.append(or_(is_number, _match_text(search, Ticket.title, Site.code, Site.name)))
    return conditions


def _match_text(search: str, *columns: Any) -> ColumnElement[bool]:  # noqa: ANN401
    return or_(*(col(column).icontains(search, autoescape=True) for column in columns))


def find_ticket(session: Session, actor: Actor, ticket_id: UUID) -> Ticket | None:
    is_accessible = col(Ticket.site_id).in_(select_accessible_site_ids(actor.id))
    return session.exec(select(Ticket).where(Ticket.id == ticket_id, is_accessible)).first()


def search_sites(session: Session, actor: Actor, search: str) -> Sequence[Site]:
    """Return one more than `MAX_SITE_MATCH_COUNT` sites if more match."""
    statement = select(Site).where(
        col(Site.id).in_(select_accessible_site_ids(actor.id)),
        col(Site.archived_at).is_(None),
        _match_text(search, Site.code, Site.name),
    )
    is_exact_match = col(Site.code_key) == build_code_key(search)
    return session.exec(
        statement.order_by(is_exact_match.desc(), Site.code_key).limit(MAX_SITE_MATCH_COUNT + 1)
    ).all()


def list_installed_assets(session: Session, site_id: UUID) -> Sequence[Asset]:
    statement = select(Asset).where(
        Asset.site_id == site_id, Asset.status != "removed", col(Asset.deleted_at).is_(None)
    )
    return session.exec(statement.order_by(Asset.type, Asset.serial)).all()
