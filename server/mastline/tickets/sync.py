from mastline.changes.entities import ReplicatedEntity, build_table_loader
from mastline.changes.mutations import MutationHandlers
from mastline.models.tickets import Ticket, TicketUpdate
from mastline.tickets import schemas

ENTITIES = [
    ReplicatedEntity("ticket", schemas.TicketRecord, build_table_loader(Ticket)),
    ReplicatedEntity("ticketUpdate", schemas.TicketUpdateRecord, build_table_loader(TicketUpdate)),
]
MUTATION_HANDLERS: MutationHandlers = {
    schemas.TicketCreateMutation: NotImplemented,
    schemas.TicketUpdateMutation: NotImplemented,
    schemas.TicketDeleteMutation: NotImplemented,
    schemas.TicketCommentMutation: NotImplemented,
    schemas.TicketAssignMutation: NotImplemented,
    schemas.TicketStartMutation: NotImplemented,
    schemas.TicketResolveMutation: NotImplemented,
    schemas.TicketCloseMutation: NotImplemented,
    schemas.TicketReopenMutation: NotImplemented,
    schemas.TicketCancelMutation: NotImplemented,
}
