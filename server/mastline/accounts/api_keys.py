"""API keys of integration systems."""

import hashlib
import secrets
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, select

from mastline.changes.context import WriteContext
from mastline.core.errors import NotFoundError, UnauthenticatedError
from mastline.models.accounts import ApiKey

KEY_PREFIX = "mlk_"
SELECT_KEY_ORG_ID = text(
    "SELECT org_id FROM api_key WHERE key_hash = :key_hash AND revoked_at IS NULL"
)


def hash_api_key(key: str) -> str:
    # A key has 256 random bits, so a fast hash is enough.
    return hashlib.sha256(key.encode()).hexdigest()


def create_api_key(context: WriteContext, name: str) -> tuple[ApiKey, str]:
    """Return the stored row and the key itself, which is not stored."""
    key = KEY_PREFIX + secrets.token_urlsafe(32)
    api_key = ApiKey(
        org_id=context.org_id, name=name, key_hash=hash_api_key(key), created_at=context.now
    )
    context.session.add(api_key)
    context.record_change("organisation", context.org_id, context.org_id)
    return api_key, key


def list_api_keys(session: Session, org_id: UUID) -> list[ApiKey]:
    statement = select(ApiKey).where(ApiKey.org_id == org_id)
    return list(session.exec(statement.order_by(col(ApiKey.created_at).desc())))


def revoke_api_key(context: WriteContext, api_key_id: UUID) -> None:
    api_key = context.session.get(ApiKey, api_key_id)
    if api_key is None or api_key.org_id != context.org_id:
        raise NotFoundError(
            "api_key_not_found", "This API key no longer exists", f"api_key_id={api_key_id}"
        )
    api_key.revoked_at = api_key.revoked_at or context.now
    context.record_change("organisation", context.org_id, context.org_id)


def authenticate_api_key(session: Session, key: str) -> UUID:
    """Return the id of the key's organisation."""
    org_id: UUID | None = session.connection().scalar(
        SELECT_KEY_ORG_ID, {"key_hash": hash_api_key(key)}
    )
    if org_id is None:
        raise UnauthenticatedError("invalid_api_key", "The API key is unknown or revoked")
    return org_id


def begin_integration_write(session: Session, key: str) -> WriteContext:
    return WriteContext(session=session, org_id=authenticate_api_key(session, key))
