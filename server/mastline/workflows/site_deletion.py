from mastline.changes.mutations import MutationHandlers
from mastline.sites.schemas import SiteDeleteMutation

MUTATION_HANDLERS: MutationHandlers = {SiteDeleteMutation: NotImplemented}
