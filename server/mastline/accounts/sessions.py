"""Session tokens. A token is a signed reference to a row, so deleting the row revokes it."""

from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from sqlalchemy import text, update
from sqlmodel import Session, col, delete, func, select

from mastline.changes.actor import Actor
from mastline.changes.context import LIVE_CHANNEL
from mastline.core.clock import get_now
from mastline.core.errors import UnauthenticatedError
from mastline.core.settings import get_settings
from mastline.models.accounts import AuthSession

SESSION_LIFETIME = timedelta(days=30)
RENEWAL_INTERVAL = timedelta(hours=1)
TOKEN_ALGORITHM = "HS256"

SELECT_SESSION_USER = text("""
    SELECT org_id, name, role, is_admin, region_ids, active, expires_at
    FROM user_account
    LEFT JOIN auth_session ON user_id = user_account.id AND auth_session.id = :auth_session_id
    WHERE user_account.id = :user_id
""")


@cache
def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def create_session_token(session: Session, user_id: UUID) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_now() + SESSION_LIFETIME)
    session.add(auth_session)
    claims = {"sub": str(user_id), "sid": str(auth_session.id)}
    return jwt.encode(claims, load_signing_key(), TOKEN_ALGORITHM)


def authenticate_token(session: Session, token: str) -> Actor:
    """Return the token's user, and renew its session."""
    try:
        claims = jwt.decode(token, load_signing_key(), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise build_session_expired_error("token is invalid") from error
    user_id, auth_session_id = UUID(claims["sub"]), UUID(claims["sid"])

    parameters = {"user_id": user_id, "auth_session_id": auth_session_id}
    row = session.connection().execute(SELECT_SESSION_USER, parameters).first()
    now = get_now()
    if row is not None and not row.active:
        raise build_user_deactivated_error(user_id)
    if row is None or row.expires_at is None or row.expires_at <= now:
        raise build_session_expired_error("session is expired or revoked")

    if row.expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        session.exec(
            update(AuthSession)
            .where(col(AuthSession.id) == auth_session_id)
            .values(expires_at=now + SESSION_LIFETIME)
        )
        session.commit()
    return Actor(
        id=user_id,
        org_id=row.org_id,
        auth_session_id=auth_session_id,
        name=row.name,
        role=row.role,
        is_admin=row.is_admin,
        region_ids=row.region_ids,
    )


def revoke_sessions(session: Session, user_id: UUID, auth_session_id: UUID | None = None) -> None:
    """Revoke one session of the user, or all of them. Their live connections close on commit."""
    statement = delete(AuthSession).where(col(AuthSession.user_id) == user_id)
    if auth_session_id is not None:
        statement = statement.where(col(AuthSession.id) == auth_session_id)
    session.exec(statement)
    session.exec(select(func.pg_notify(LIVE_CHANNEL, str(user_id))))


def build_session_expired_error(detail: str) -> UnauthenticatedError:
    return UnauthenticatedError("session_expired", "Sign in again to continue", detail)


def build_user_deactivated_error(user_id: UUID) -> UnauthenticatedError:
    return UnauthenticatedError(
        "user_deactivated",
        "This account has been deactivated. Ask your supervisor.",
        f"user_id={user_id} has active=False",
    )
