"""Finds the tickets of a site and alarm code, by which automatic tickets are deduplicated."""

from collections.abc import Collection
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import Session

from mastline.models.tickets import TicketStatus

# A site id and an alarm code.
AlarmLink = tuple[UUID, str]

SELECT_LATEST_LINKED_TICKETS = text("""
    SELECT link.site_id, link.code, latest.status, latest.closed_at
    FROM json_to_recordset(CAST(:links AS json)) AS link (site_id uuid, code text),
    LATERAL (
        SELECT status, closed_at FROM ticket
        WHERE site_id = link.site_id AND alarm_code = link.code
        ORDER BY closed_at DESC NULLS FIRST LIMIT 1
    ) AS latest
""")


class LinkedTicket(NamedTuple):
    status: TicketStatus
    closed_at: datetime | None


def load_latest_linked_tickets(
    session: Session, links: Collection[AlarmLink]
) -> dict[AlarmLink, LinkedTicket]:
    """Return each link's open ticket, or else the one that ended last."""
    if not links:
        return {}
    link_rows = [{"site_id": site_id, "code": code} for site_id, code in links]
    rows = session.connection().execute(
        SELECT_LATEST_LINKED_TICKETS, {"links": to_json(link_rows).decode()}
    )
    return {
        (site_id, code): LinkedTicket(status, closed_at)
        for site_id, code, status, closed_at in rows.all()
    }
