"""Status changes that users make, checked against the state in which they made them."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from mastline.accounts.lookup import get_assignable_technician
from mastline.changes.context import UserWriteContext, WriteContext
from mastline.changes.mutations import require_unused_id
from mastline.core.database import match_any
from mastline.models.sites import Site
from mastline.models.tickets import Ticket, TicketUpdate
from mastline.notifications.service import notify_users
from mastline.photos.service import exclude_foreign_photo_ids, load_owner_photos
from mastline.sites.lookup import lock_sites
from mastline.tickets.lookup import lock_ticket
from mastline.tickets.notifications import build_ticket_event
from mastline.tickets.rules import (
    TRANSITIONS,
    TicketAction,
    TransitionFacts,
    build_not_assignee_error,
    validate_actor_role,
    validate_transition,
)
from mastline.tickets.schemas import (
    TicketAssignPayload,
    TicketResolvePayload,
    TicketTransitionMutation,
)
from mastline.tickets.timeline import (
    Timeline,
    add_server_status_change,
    add_status_change,
    collect_possible_assignee_ids,
    compute_update_time,
    find_assignment,
    load_timelines,
    unassign_deactivated_users,
)

FIELD_ACTIONS = ("start", "resolve")
IS_AWAITING_WORK = col(Ticket.status).in_(["assigned", "in_progress"])


def apply_transition(
    context: UserWriteContext, mutation: TicketTransitionMutation, *, action: TicketAction
) -> None:
    payload = mutation.payload
    is_field_action = action in FIELD_ACTIONS
    ticket, site = lock_ticket(context, payload.id, is_evidence=is_field_action)
    validate_actor_role(action, is_supervisor=context.actor.is_supervisor)
    if is_field_action:
        mutation.require_location()

    timeline = load_timelines(context.session, [ticket.id])[ticket.id]
    update = _build_update(context, ticket, mutation, action)
    base = timeline.get(payload.base_update_id)
    if base is None:
        _require_past_assignment(context, ticket, timeline)
    else:
        update.assignee_id = _get_assignee_id(timeline, base, context.actor.id)
        validate_transition(action, _gather_facts(context, ticket, timeline, base, update))
        update.at = compute_update_time(base, update.at)
        # A deleted site has no open tickets, so late work there is stored without taking effect.
        if site.archived_at is None:
            update.base_update_id = base.id
    if isinstance(payload, TicketAssignPayload):
        update.assignee_id = get_assignable_technician(context, payload.assignee_id).id

    was_closed = ticket.closed_at is not None
    add_status_change(context, ticket, timeline, update)
    if action == "reopen":
        unassign_deactivated_users(context, [ticket], {ticket.id: timeline})
    if was_closed and not update.is_superseded:
        _resend_ticket_history(context, ticket)
    _notify_of_transition(context, ticket, site, update)


def select_user_ticket_site_ids(user_id: UUID) -> SelectOfScalar[UUID]:
    """Select the sites that `unassign_user_tickets` locks."""
    return select(Ticket.site_id).where(Ticket.assignee_id == user_id, IS_AWAITING_WORK)


def unassign_user_tickets(context: WriteContext, user_id: UUID) -> list[Ticket]:
    """Return the user's unresolved tickets to `open`. Resolved ones stay credited to the user."""
    session = context.session
    sites = lock_sites(session, set(session.exec(select_user_ticket_site_ids(user_id))))
    tickets = session.exec(
        select(Ticket)
        .where(Ticket.assignee_id == user_id, IS_AWAITING_WORK, match_any(Ticket.site_id, sites))
        .execution_options(populate_existing=True)
    ).all()
    timelines = load_timelines(session, [ticket.id for ticket in tickets])
    for ticket in tickets:
        add_server_status_change(
            context, ticket, timelines[ticket.id], kind="unassigned", status_to="open"
        )
    return list(tickets)


def _build_update(
    context: UserWriteContext,
    ticket: Ticket,
    mutation: TicketTransitionMutation,
    action: TicketAction,
) -> TicketUpdate:
    require_unused_id(context.session, TicketUpdate, mutation.id)
    payload, location = mutation.payload, mutation.location
    photo_ids = payload.photo_ids if isinstance(payload, TicketResolvePayload) else []
    return TicketUpdate(
        id=mutation.id,
        ticket_id=ticket.id,
        site_id=ticket.site_id,
        author_id=context.actor.id,
        kind=TRANSITIONS[action].update_kind,
        text=payload.text,
        photo_ids=exclude_foreign_photo_ids(context.session, "ticket", ticket.id, photo_ids),
        status_to=TRANSITIONS[action].status_to,
        assignee_id=ticket.assignee_id,
        lat=location.lat if location else None,
        lng=location.lng if location else None,
        at=mutation.compute_effective_time(context.now),
    )


def _require_past_assignment(context: UserWriteContext, ticket: Ticket, timeline: Timeline) -> None:
    """Without a base, the assignee at the time is unknown, so any of the ticket's is admitted."""
    actor = context.actor
    if not actor.is_supervisor and all(
        entry.assignee_id != actor.id for entry in timeline.values()
    ):
        raise build_not_assignee_error(f"user_id={actor.id} never held ticket_id={ticket.id}")


def _get_assignee_id(timeline: Timeline, base: TicketUpdate, actor_id: UUID) -> UUID | None:
    """Both a technician who was reassigned while offline and the successor may build on `base`."""
    if actor_id in collect_possible_assignee_ids(timeline, base):
        return actor_id
    return find_assignment(timeline, base.at).assignee_id


def _gather_facts(
    context: UserWriteContext,
    ticket: Ticket,
    timeline: Timeline,
    base: TicketUpdate,
    update: TicketUpdate,
) -> TransitionFacts:
    return TransitionFacts(
        status=base.status_to or ticket.status,
        severity=ticket.severity,
        is_supervisor=context.actor.is_supervisor,
        is_assignee=update.assignee_id == context.actor.id,
        has_photo=bool(load_owner_photos(context.session, "ticket", [ticket.id])),
        was_started=any(
            entry.kind == "started" and entry.at <= base.at for entry in timeline.values()
        ),
    )


def _resend_ticket_history(context: WriteContext, ticket: Ticket) -> None:
    """The updates and photos of a closed ticket may already have aged out of the replicas."""
    statement = select(TicketUpdate.id).where(TicketUpdate.ticket_id == ticket.id)
    for update_id in context.session.exec(statement):
        context.record_change("ticketUpdate", update_id, ticket.site_id)
    for photo in load_owner_photos(context.session, "ticket", [ticket.id]):
        context.record_change("photo", photo.id, ticket.site_id)


def _notify_of_transition(
    context: WriteContext, ticket: Ticket, site: Site, update: TicketUpdate
) -> None:
    if update.is_superseded or ticket.closed_at is not None:
        return
    if update.kind == "assigned":
        notify_users(context, [build_ticket_event("ticket_assigned", ticket, site)])
    elif update.kind == "resolved":
        notify_users(context, [build_ticket_event("ticket_resolved", ticket, site)])
