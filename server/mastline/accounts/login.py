"""Signing in and out, and changing a known password."""

from sqlmodel import Session, select

from mastline.accounts.codes import expire_codes
from mastline.accounts.passwords import hash_password, verify_password
from mastline.accounts.rate_limits import build_password_limits, limit_failures
from mastline.accounts.schemas import ChangePasswordRequest, LoginRequest, LoginResponse, UserRecord
from mastline.accounts.sessions import (
    build_user_deactivated_error,
    create_session_token,
    revoke_sessions,
)
from mastline.changes.actor import Actor
from mastline.changes.context import UserWriteContext, WriteContext
from mastline.core.errors import InvalidInputError, UnauthenticatedError
from mastline.models.accounts import User


def sign_in(session: Session, request: LoginRequest, client_address: str) -> LoginResponse:
    """Start a session and commit."""
    with limit_failures(session, build_password_limits(request.email, client_address)):
        # The shared lock keeps a concurrent password change from missing the new session.
        user = session.exec(
            select(User).where(User.email == request.email).with_for_update(read=True)
        ).first()
        is_correct = verify_password(request.password, user.password_hash if user else None)
        if user is None or not is_correct:
            raise UnauthenticatedError("wrong_credentials", "Wrong email or password")
    if not user.active:
        raise build_user_deactivated_error(user.id)
    response = start_user_session(session, user)
    session.commit()
    return response


def sign_out(session: Session, actor: Actor) -> None:
    """Revoke the actor's current session and commit."""
    revoke_sessions(session, actor.id, actor.auth_session_id)
    session.commit()


def change_password(
    context: UserWriteContext, request: ChangePasswordRequest, client_address: str
) -> LoginResponse:
    user = context.session.get_one(User, context.actor.id, with_for_update={"key_share": True})
    with limit_failures(context.session, build_password_limits(user.email, client_address)):
        if not verify_password(request.current_password, user.password_hash):
            # Not a 401, which would tell the app that its session has ended.
            raise InvalidInputError("wrong_password", "Your current password is not right")
    return replace_password(context, user, request.new_password)


def replace_password(context: WriteContext, user: User, password: str) -> LoginResponse:
    """Set the locked user's password, end their sessions and codes, and start a new session."""
    if not user.active:
        raise build_user_deactivated_error(user.id)
    if user.is_invitation_pending:
        context.record_change("user", user.id, user.org_id)
    user.password_hash = hash_password(password)
    revoke_sessions(context.session, user.id)
    expire_codes(context, user.id)
    return start_user_session(context.session, user)


def start_user_session(session: Session, user: User) -> LoginResponse:
    return LoginResponse(
        token=create_session_token(session, user.id),
        role=user.role,
        region_ids=user.region_ids,
        user=UserRecord.model_validate(user),
    )
