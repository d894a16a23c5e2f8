"""Who may manage whom. An administrator manages everyone; a supervisor, their technicians."""

from sqlmodel import Session, col, select

from mastline.changes.access import select_accessible_site_ids
from mastline.changes.actor import Actor
from mastline.core.errors import ForbiddenError
from mastline.models.accounts import User
from mastline.models.sites import Site


def can_edit_member(manager: Actor | User, member: User) -> bool:
    """A shared region is enough to change a technician's name and the manager's own regions."""
    return manager.is_admin or (
        manager.role == "supervisor"
        and member.role == "technician"
        and not set(member.region_ids).isdisjoint(manager.region_ids)
    )


def can_change_member_status(manager: Actor | User, member: User) -> bool:
    """Deactivation affects all of the member's regions, so the manager needs all of them."""
    return manager.is_admin or (
        can_edit_member(manager, member) and set(member.region_ids) <= set(manager.region_ids)
    )


def can_hold_member_code(session: Session, manager: Actor | User, member: User) -> bool:
    """A code signs its holder in as the member, who must see nothing that the manager does not."""
    if manager.is_admin:
        return True
    sites_in_other_regions = select(Site.id).where(
        col(Site.id).in_(select_accessible_site_ids(member.id)),
        col(Site.region_id).not_in(manager.region_ids),
    )
    return (
        can_change_member_status(manager, member)
        and session.exec(sites_in_other_regions.limit(1)).first() is None
    )


def build_member_not_managed_error(actor: Actor, member: User) -> ForbiddenError:
    reason = "is a supervisor" if member.role == "supervisor" else "works outside your regions"
    return ForbiddenError(
        "member_not_managed",
        f"{member.name} {reason}. Ask an administrator to do this.",
        f"user_id={actor.id} does not manage user_id={member.id}",
    )
