"""Finds regions and technicians within the actor's organisation."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select
from sqlmodel.sql.expression import SelectOfScalar

from mastline.changes.actor import Actor
from mastline.changes.context import UserWriteContext, WriteContext
from mastline.core.errors import InvalidInputError, NotFoundError
from mastline.models.accounts import Region, User


def select_regions(org_id: UUID) -> SelectOfScalar[Region]:
    """Select the organisation's regions that are not deleted."""
    return select(Region).where(Region.org_id == org_id, col(Region.archived_at).is_(None))


def list_managed_regions(session: Session, actor: Actor) -> list[Region]:
    regions = session.exec(select_regions(actor.org_id).order_by(Region.name))
    return [region for region in regions if actor.manages_region(region.id)]


def list_active_technicians(session: Session, org_id: UUID) -> Sequence[User]:
    statement = select(User).where(User.org_id == org_id, User.role == "technician", User.active)
    return session.exec(statement.order_by(User.name)).all()


def get_managed_region(context: UserWriteContext, region_id: UUID) -> Region:
    """Return one of the actor's regions. The shared lock orders this against its deletion."""
    region = context.session.get(
        Region, region_id, with_for_update={"read": True, "key_share": True}
    )
    if (
        region is None
        or region.org_id != context.org_id
        or region.archived_at is not None
        or not context.actor.manages_region(region_id)
    ):
        raise NotFoundError(
            "region_not_found",
            "Choose one of your regions",
            f"region_id={region_id} does not exist or is out of scope",
        )
    return region


def get_assignable_technician(context: WriteContext, user_id: UUID) -> User:
    """Return an active technician. The shared lock orders this against their deactivation."""
    user = context.session.get(User, user_id, with_for_update={"read": True})
    if user is None or user.org_id != context.org_id or user.role != "technician":
        raise InvalidInputError(
            "invalid_assignee", "Choose a technician from your team", f"user_id={user_id}"
        )
    if not user.active:
        raise InvalidInputError(
            "invalid_assignee",
            f"{user.name} has been deactivated. Choose another technician.",
            f"user_id={user_id} has active=False",
        )
    return user
