from mastline.changes.mutations import MutationHandlers

MUTATION_HANDLERS: MutationHandlers = {}
