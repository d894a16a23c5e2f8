from mastline.accounts.schemas import (
    OrganisationRecord,
    RegionRecord,
    UserRecord,
    UserUpdateMutation,
)
from mastline.changes.context import UserWriteContext
from mastline.changes.entities import ReplicatedEntity, build_table_loader
from mastline.changes.mutations import MutationHandlers
from mastline.core.errors import ForbiddenError
from mastline.models.accounts import Organisation, Region, User


def update_own_profile(context: UserWriteContext, mutation: UserUpdateMutation) -> None:
    if mutation.payload.id != context.actor.id:
        raise ForbiddenError(
            "not_own_profile",
            "You can only change your own profile",
            f"payload.id={mutation.payload.id} is not user_id={context.actor.id}",
        )
    user = context.session.get_one(User, context.actor.id)
    user.sqlmodel_update(mutation.payload.get_changed_fields())
    context.record_change("user", user.id, context.org_id)


ENTITIES = [
    ReplicatedEntity("organisation", OrganisationRecord, build_table_loader(Organisation)),
    ReplicatedEntity("region", RegionRecord, build_table_loader(Region)),
    ReplicatedEntity("user", UserRecord, build_table_loader(User)),
]
MUTATION_HANDLERS: MutationHandlers = {UserUpdateMutation: update_own_profile}
