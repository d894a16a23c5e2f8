"""Factories for tickets and their status changes."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

ACTIONS_BY_STATUS = {
    "assigned": [],
    "in_progress": ["start"],
    "resolved": ["start", "resolve"],
    "closed": ["start", "resolve", "close"],
    "cancelled": ["cancel"],
}


def get_past_time(**duration):
    return datetime.now(UTC) - timedelta(**duration)


def build_ticket(site, **fields):
    return {
        "id": str(uuid4()),
        "siteId": site["id"],
        "title": "Generator does not start",
        "severity": "major",
        **fields,
    }


def create_ticket(device, site, at=None, **fields):
    """Return the ticket's create payload."""
    ticket = build_ticket(site, **fields)
    device.apply("ticket.create", ticket, occurredAt=at or datetime.now(UTC))
    return ticket


def send_transition(device, ticket, action, base=None, at=None, envelope=None, **fields):
    """Return the result. `base` defaults to the latest status change that the device can pull."""
    base = base or device.get_record("ticket", ticket["id"])["statusUpdateId"]
    payload = {"id": ticket["id"], "baseUpdateId": base, "text": "Belt replaced", **fields}
    return device.send(
        f"ticket.{action}", payload, occurredAt=at or datetime.now(UTC), **(envelope or {})
    )


def apply_transition(device, ticket, action, **options):
    """Send a status change that must be accepted, and return its update's id."""
    result = send_transition(device, ticket, action, **options)
    assert result["statusCode"] == 200, result
    return result["id"]


def advance_ticket(supervisor, ticket, status, at=None):
    """Take an assigned ticket to `status`."""
    for action in ACTIONS_BY_STATUS[status]:
        apply_transition(supervisor, ticket, action, at=at)


def create_ticket_with_status(supervisor, site, status, at=None, **fields):
    """Create a ticket, by default for the site's technician, and take it to `status`."""
    ticket = create_ticket(supervisor, site, at, **{"assigneeId": site["technicianId"], **fields})
    advance_ticket(supervisor, ticket, status, at)
    return ticket


def get_ticket(device, ticket):
    return device.get_record("ticket", ticket["id"])


def list_updates(device, ticket):
    updates = [
        row for row in device.list_records("ticketUpdate") if row["ticketId"] == ticket["id"]
    ]
    return sorted(updates, key=lambda update: datetime.fromisoformat(update["at"]))


def list_notification_titles(device, kind):
    return [row["title"] for row in device.list_records("notification") if row["kind"] == kind]
