from datetime import datetime
from functools import partial
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from mastline.changes.entities import ReplicatedEntity, build_table_loader
from mastline.changes.mutations import MutationHandlers
from mastline.core.limits import RETENTION_PERIOD
from mastline.models.tickets import Ticket, TicketUpdate
from mastline.tickets import schemas, service
from mastline.tickets.transitions import apply_transition


def select_expired_ticket_ids(now: datetime) -> SelectOfScalar[UUID]:
    return select(Ticket.id).where(col(Ticket.closed_at) <= now - RETENTION_PERIOD)


def select_expired_update_ids(now: datetime) -> SelectOfScalar[UUID]:
    return select(TicketUpdate.id).where(
        col(TicketUpdate.ticket_id).in_(select_expired_ticket_ids(now))
    )


ENTITIES = [
    ReplicatedEntity(
        "ticket", schemas.TicketRecord, build_table_loader(Ticket), select_expired_ticket_ids
    ),
    ReplicatedEntity(
        "ticketUpdate",
        schemas.TicketUpdateRecord,
        build_table_loader(TicketUpdate),
        select_expired_update_ids,
    ),
]
MUTATION_HANDLERS: MutationHandlers = {
    schemas.TicketCreateMutation: service.create_ticket,
    schemas.TicketUpdateMutation: service.edit_ticket,
    schemas.TicketDeleteMutation: service.delete_ticket,
    schemas.TicketCommentMutation: service.add_comment,
    schemas.TicketAssignMutation: partial(apply_transition, action="assign"),
    schemas.TicketStartMutation: partial(apply_transition, action="start"),
    schemas.TicketResolveMutation: partial(apply_transition, action="resolve"),
    schemas.TicketCloseMutation: partial(apply_transition, action="close"),
    schemas.TicketReopenMutation: partial(apply_transition, action="reopen"),
    schemas.TicketCancelMutation: partial(apply_transition, action="cancel"),
}
