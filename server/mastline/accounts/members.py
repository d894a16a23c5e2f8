"""Inviting and editing the members of a team."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, select

from mastline.accounts.codes import IssuedCode, expire_codes, issue_code
from mastline.accounts.lookup import get_managed_region
from mastline.accounts.permissions import build_member_not_managed_error, can_hold_member_code
from mastline.accounts.schemas import InvitationRequest
from mastline.changes.context import UserWriteContext, WriteContext
from mastline.core.database import acquire_advisory_lock, flush_unique
from mastline.core.errors import ConflictError, InvalidInputError, NotFoundError
from mastline.models.accounts import CodePurpose, User


def lock_team(context: UserWriteContext) -> None:
    """Run the organisation's member and region changes one at a time. Precedes all other locks."""
    acquire_advisory_lock(context.session, f"team:{context.org_id}")


def get_member(context: UserWriteContext, user_id: UUID) -> User:
    member = context.session.get(User, user_id)
    if member is None or member.org_id != context.org_id:
        raise NotFoundError(
            "user_not_found", "This person is not in your team", f"user_id={user_id}"
        )
    return member


def add_user(context: WriteContext, user: User) -> None:
    context.session.add(user)
    conflict = ConflictError(
        "email_in_use", "Someone already has an account with this email address"
    )
    flush_unique(context.session, conflict)
    context.record_change("user", user.id, context.org_id)
    context.invalidate_user_access(user.id)


def invite_member(context: UserWriteContext, request: InvitationRequest) -> IssuedCode:
    context.actor.require_supervisor()
    if request.role == "supervisor" or request.is_admin:
        context.actor.require_admin()
    lock_team(context)
    member = User(
        org_id=context.org_id,
        name=request.name,
        email=request.email,
        role=request.role,
        is_admin=request.is_admin,
        created_at=context.now,
    )
    set_member_regions(context, member, request.region_ids)
    validate_member(member)
    add_user(context, member)
    return issue_code(context, member, "invitation")


def issue_member_code(context: UserWriteContext, user_id: UUID, purpose: CodePurpose) -> IssuedCode:
    """Issue a code that replaces the member's earlier ones."""
    context.actor.require_supervisor()
    member = get_member(context, user_id)
    context.session.refresh(member, with_for_update={"key_share": True})
    detail = f"user_id={user_id}"
    if member.id == context.actor.id:
        # Otherwise an unlocked phone would be enough to replace the password.
        raise ConflictError("own_account", "Change your own password in Settings", detail)
    if not can_hold_member_code(context.session, context.actor, member):
        raise build_member_not_managed_error(context.actor, member)
    if not member.active:
        raise ConflictError("member_deactivated", f"Reactivate {member.name} first", detail)
    if purpose == "invitation" and not member.is_invitation_pending:
        raise ConflictError("invitation_accepted", f"{member.name} has already joined", detail)
    if purpose == "password_reset" and member.is_invitation_pending:
        raise ConflictError(
            "invitation_pending", f"{member.name} has not joined. Send a new invitation.", detail
        )
    expire_codes(context, member.id)
    return issue_code(context, member, purpose)


def set_member_regions(
    context: UserWriteContext, member: User, region_ids: Collection[UUID]
) -> None:
    """The actor must manage each region that is added or removed."""
    for region_id in set(region_ids) ^ set(member.region_ids):
        get_managed_region(context, region_id)
    member.region_ids = list(dict.fromkeys(region_ids))


def validate_member(member: User) -> None:
    if member.is_admin and member.role != "supervisor":
        raise InvalidInputError(
            "admin_must_be_supervisor",
            "Only a supervisor can be an administrator",
            f"is_admin=True with role={member.role!r}",
        )
    if not member.is_admin and not member.region_ids:
        raise InvalidInputError(
            "region_required", "Choose at least one region", "region_ids is empty"
        )


def require_other_admin(context: UserWriteContext, admin: User) -> None:
    """Refuse unless an administrator other than `admin` can sign in. Needs `lock_team`."""
    other_admins = select(User.id).where(
        User.org_id == context.org_id,
        User.id != admin.id,
        col(User.is_admin),
        col(User.active),
        col(User.password_hash).is_not(None),
    )
    if context.session.exec(other_admins).first() is None:
        raise ConflictError(
            "last_admin",
            f"{admin.name} is the only administrator. Make someone else an administrator first.",
            f"user_id={admin.id} is the last active user with is_admin=True",
        )
