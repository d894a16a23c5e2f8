"""Every replicated entity and mutation type, gathered from the domains."""

from mastline.accounts import sync as accounts
from mastline.alarms import sync as alarms
from mastline.assets import sync as assets
from mastline.changes.entities import ReplicatedEntity
from mastline.changes.mutations import MutationHandlers
from mastline.fuel import sync as fuel
from mastline.notifications import sync as notifications
from mastline.readings import sync as readings
from mastline.sites import sync as sites
from mastline.tasks import sync as tasks
from mastline.tickets import sync as tickets
from mastline.workflows import photo_sync, site_deletion

ENTITIES: dict[str, ReplicatedEntity] = {
    entity.name: entity
    for entity in [
        *accounts.ENTITIES,
        *notifications.ENTITIES,
        *photo_sync.ENTITIES,
        *sites.ENTITIES,
        *assets.ENTITIES,
        *tickets.ENTITIES,
        *alarms.ENTITIES,
        *readings.ENTITIES,
        *fuel.ENTITIES,
        *tasks.ENTITIES,
    ]
}

MUTATION_HANDLERS: MutationHandlers = {
    **accounts.MUTATION_HANDLERS,
    **notifications.MUTATION_HANDLERS,
    **sites.MUTATION_HANDLERS,
    **site_deletion.MUTATION_HANDLERS,
    **assets.MUTATION_HANDLERS,
    **tickets.MUTATION_HANDLERS,
    **alarms.MUTATION_HANDLERS,
    **readings.MUTATION_HANDLERS,
    **fuel.MUTATION_HANDLERS,
    **tasks.MUTATION_HANDLERS,
}
