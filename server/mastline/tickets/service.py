"""Ticket mutations other than status changes."""

from sqlmodel import select

from mastline.changes.context import UserWriteContext
from mastline.changes.mutations import require_unused_id
from mastline.core.errors import ConflictError, ForbiddenError, InvalidInputError
from mastline.models.tickets import TicketUpdate
from mastline.photos.service import exclude_foreign_photo_ids, load_owner_photos
from mastline.sites.references import require_site_asset
from mastline.tickets import schemas
from mastline.tickets.creation import create_user_ticket
from mastline.tickets.deletion import remove_ticket, restore_deleted_ticket
from mastline.tickets.lookup import lock_ticket
from mastline.tickets.rules import FINAL_STATUS_MESSAGES, compute_due_at
from mastline.tickets.timeline import add_update


def create_ticket(context: UserWriteContext, mutation: schemas.TicketCreateMutation) -> None:
    created_at = mutation.compute_effective_time(context.now)
    create_user_ticket(context, mutation.payload, source="mobile", created_at=created_at)


def edit_ticket(context: UserWriteContext, mutation: schemas.TicketUpdateMutation) -> None:
    ticket, site = lock_ticket(context, mutation.payload.id)
    if ticket.created_by != context.actor.id:
        context.actor.require_supervisor()
    if ticket.status in FINAL_STATUS_MESSAGES:
        raise ConflictError(
            "ticket_finished",
            FINAL_STATUS_MESSAGES[ticket.status],
            f"ticket_id={ticket.id} has status={ticket.status!r}",
        )
    require_site_asset(context.session, site.id, mutation.payload.asset_id)

    previous_severity = ticket.severity
    ticket.sqlmodel_update(mutation.payload.get_changed_fields())
    if ticket.severity != previous_severity:
        ticket.due_at = compute_due_at(ticket.severity, ticket.created_at)
        if ticket.due_at > context.now:
            ticket.overdue_notified_at = None
    context.record_change("ticket", ticket.id, site.id)


def delete_ticket(context: UserWriteContext, mutation: schemas.TicketDeleteMutation) -> None:
    context.actor.require_supervisor()
    session = context.session
    ticket, _ = lock_ticket(context, mutation.payload.id)
    if ticket.created_by != context.actor.id:
        raise ForbiddenError(
            "not_author",
            "Only the person who raised this ticket can delete it",
            f"ticket_id={ticket.id} has created_by={ticket.created_by}",
        )
    updates = session.exec(select(TicketUpdate).where(TicketUpdate.ticket_id == ticket.id)).all()
    has_activity = len(updates) > 1 or load_owner_photos(session, "ticket", [ticket.id])
    if ticket.status != "open" or has_activity:
        raise ConflictError(
            "ticket_has_updates",
            "Only an open ticket with no updates can be deleted",
            f"ticket_id={ticket.id} has status={ticket.status!r} and {len(updates)} updates",
        )
    remove_ticket(context, ticket, updates[0])


def add_comment(context: UserWriteContext, mutation: schemas.TicketCommentMutation) -> None:
    payload = mutation.payload
    restore_deleted_ticket(context, payload.id)
    ticket, site = lock_ticket(context, payload.id, is_evidence=True)
    location = mutation.require_location()
    photo_ids = exclude_foreign_photo_ids(context.session, "ticket", ticket.id, payload.photo_ids)
    if not payload.text and not photo_ids:
        raise InvalidInputError(
            "empty_update", "Write an update or add a photo", "text and photo_ids are empty"
        )
    require_unused_id(context.session, TicketUpdate, mutation.id)
    comment = TicketUpdate(
        id=mutation.id,
        ticket_id=ticket.id,
        site_id=site.id,
        author_id=context.actor.id,
        kind="commented",
        text=payload.text,
        photo_ids=photo_ids,
        assignee_id=ticket.assignee_id,
        lat=location.lat,
        lng=location.lng,
        at=mutation.compute_effective_time(context.now),
    )
    add_update(context, comment)
