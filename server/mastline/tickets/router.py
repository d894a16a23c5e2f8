from fastapi import APIRouter
from sqlmodel import col, select

from mastline.accounts.dependencies import CurrentActor
from mastline.core.database import DatabaseSession, match_any
from mastline.models.tickets import Ticket, TicketUpdate
from mastline.photos.service import load_owner_photos
from mastline.sites.history import HistoryQuery, load_history_page
from mastline.tickets.schemas import TicketHistoryPage

router = APIRouter(tags=["tickets"])


@router.get("/tickets/history")
def list_finished_tickets(
    query: HistoryQuery, actor: CurrentActor, session: DatabaseSession
) -> TicketHistoryPage:
    """Closed and cancelled tickets by `closedAt`, with their updates and photos."""
    tickets, has_more = load_history_page(session, actor, Ticket, Ticket.closed_at, query)
    ticket_ids = [ticket.id for ticket in tickets]
    updates = session.exec(
        select(TicketUpdate)
        .where(match_any(TicketUpdate.ticket_id, ticket_ids))
        .order_by(col(TicketUpdate.at))
    ).all()
    photos = load_owner_photos(session, "ticket", ticket_ids)
    return TicketHistoryPage(tickets=tickets, updates=updates, photos=photos, has_more=has_more)
