from uuid import UUID

from sqlmodel import Session, col, exists, select

from mastline.accounts.schemas import (
    OrganisationRecord,
    RegionRecord,
    UserRecord,
    UserUpdateMutation,
)
from mastline.changes.actor import Actor
from mastline.changes.context import UserWriteContext
from mastline.changes.entities import ReplicatedEntity, build_model_loader, build_table_loader
from mastline.changes.mutations import MutationHandlers
from mastline.core.database import match_any
from mastline.core.errors import ForbiddenError
from mastline.models.accounts import ApiKey, Organisation, Region, User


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


def load_organisations(
    session: Session, _actor: Actor, ids: list[UUID]
) -> list[OrganisationRecord]:
    has_api_key = exists().where(
        col(ApiKey.org_id) == Organisation.id, col(ApiKey.revoked_at).is_(None)
    )
    rows = session.exec(select(Organisation, has_api_key).where(match_any(Organisation.id, ids)))
    return [
        OrganisationRecord(
            id=organisation.id,
            name=organisation.name,
            time_zone=organisation.time_zone,
            erp_export_enabled=organisation.erp_export_enabled,
            has_api_key=has_key,
        )
        for organisation, has_key in rows
    ]


ENTITIES = [
    ReplicatedEntity("organisation", OrganisationRecord, load_organisations),
    ReplicatedEntity("region", RegionRecord, build_table_loader(Region)),
    ReplicatedEntity("user", UserRecord, build_model_loader(User)),
]
MUTATION_HANDLERS: MutationHandlers = {UserUpdateMutation: update_own_profile}
