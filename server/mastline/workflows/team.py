"""Changes to a member that reach their sites, tickets and tasks."""

from uuid import UUID

from mastline.accounts.codes import expire_codes
from mastline.accounts.members import (
    get_member,
    lock_team,
    require_other_admin,
    set_member_regions,
    validate_member,
)
from mastline.accounts.permissions import (
    build_member_not_managed_error,
    can_change_member_status,
    can_edit_member,
)
from mastline.accounts.schemas import MemberUpdateRequest
from mastline.accounts.sessions import revoke_sessions
from mastline.changes.context import UserWriteContext
from mastline.models.accounts import User
from mastline.workflows.team_handover import return_member_work


def update_member(context: UserWriteContext, user_id: UUID, request: MemberUpdateRequest) -> User:
    context.actor.require_supervisor()
    lock_team(context)
    member = get_member(context, user_id)
    if not can_edit_member(context.actor, member):
        raise build_member_not_managed_error(context.actor, member)

    fields = request.model_dump(exclude_unset=True, by_alias=False)
    role = fields.get("role", member.role)
    is_admin = fields.get("is_admin", member.is_admin and role == "supervisor")
    if (role, is_admin) != (member.role, member.is_admin):
        context.actor.require_admin()
    if member.is_admin and not is_admin:
        require_other_admin(context, member)
    # Only technicians hold sites and work.
    if member.role == "technician" and role == "supervisor":
        return_member_work(context, member)

    if "region_ids" in fields:
        set_member_regions(context, member, request.region_ids)
    member.name = fields.get("name", member.name)
    member.role = role
    member.is_admin = is_admin
    validate_member(member)
    _record_member_change(context, member)
    return member


def deactivate_member(context: UserWriteContext, user_id: UUID) -> User:
    member = _get_member_for_status_change(context, user_id)
    if member.is_admin:
        require_other_admin(context, member)
    if member.role == "technician":
        return_member_work(context, member)
    member.active = False
    member.push_token = None
    # Writing the row first waits for a concurrent sign-in, whose session is then revoked too.
    context.session.flush()
    revoke_sessions(context.session, member.id)
    expire_codes(context, member.id)
    _record_member_change(context, member)
    return member


def reactivate_member(context: UserWriteContext, user_id: UUID) -> User:
    """The member signs in with their earlier password. Their sites and work do not come back."""
    member = _get_member_for_status_change(context, user_id)
    member.active = True
    _record_member_change(context, member)
    return member


def _get_member_for_status_change(context: UserWriteContext, user_id: UUID) -> User:
    context.actor.require_supervisor()
    lock_team(context)
    member = get_member(context, user_id)
    if not can_change_member_status(context.actor, member):
        raise build_member_not_managed_error(context.actor, member)
    return member


def _record_member_change(context: UserWriteContext, member: User) -> None:
    context.record_change("user", member.id, context.org_id)
    context.invalidate_user_access(member.id)
