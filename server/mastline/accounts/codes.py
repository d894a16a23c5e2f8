"""Single-use codes for invitations and password resets."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, update

from mastline.accounts.digests import compute_keyed_digest
from mastline.accounts.permissions import can_hold_member_code
from mastline.accounts.sessions import build_user_deactivated_error
from mastline.changes.context import WriteContext
from mastline.core.errors import InvalidInputError
from mastline.models.accounts import AccountCode, CodePurpose, User

# Crockford's base 32, which omits the letters that look like digits. A code has 60 random bits.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_GROUP_COUNT = 3
CODE_GROUP_LENGTH = 4
CODE_NORMALISATION_TABLE = str.maketrans("OIL", "011", "- ")

CODE_LIFETIMES: dict[CodePurpose, timedelta] = {
    "invitation": timedelta(days=7),
    "password_reset": timedelta(hours=1),
}
EXPIRED_CODE_MESSAGES: dict[CodePurpose, str] = {
    "invitation": "This code has expired. Ask your supervisor for a new invitation.",
    "password_reset": "This code has expired. Ask for a new one.",
}


@dataclass(frozen=True)
class IssuedCode:
    user: User
    purpose: CodePurpose
    code: str
    expires_at: datetime


def issue_code(context: WriteContext, user: User, purpose: CodePurpose) -> IssuedCode:
    code = "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH))
        for _ in range(CODE_GROUP_COUNT)
    )
    expires_at = context.now + CODE_LIFETIMES[purpose]
    context.session.add(
        AccountCode(
            code_hash=_hash_code(code),
            user_id=user.id,
            purpose=purpose,
            issued_by=context.actor_id,
            expires_at=expires_at,
        )
    )
    return IssuedCode(user, purpose, code, expires_at)


def consume_code(session: Session, code: str, purpose: CodePurpose, now: datetime) -> User:
    """Mark a valid code as used, and return its user, locked."""
    account_code = session.get(AccountCode, _hash_code(code))
    if account_code is None or account_code.purpose != purpose:
        raise InvalidInputError("code_invalid", "This code is not right. Check it and try again.")

    # The user's lock covers their codes, so of two concurrent uses the second sees the first.
    user = session.get_one(User, account_code.user_id, with_for_update={"key_share": True})
    session.refresh(account_code)
    if account_code.used_at is not None:
        raise InvalidInputError(
            "code_used", "This code has already been used. Sign in with your password."
        )
    if not user.active:
        raise build_user_deactivated_error(user.id)
    if account_code.expires_at <= now or not _is_issuer_authorised(session, account_code, user):
        raise InvalidInputError("code_expired", EXPIRED_CODE_MESSAGES[purpose])
    account_code.used_at = now
    return user


def expire_codes(context: WriteContext, user_id: UUID) -> None:
    # Backdated, so that a concurrent request that read the clock earlier also finds them expired.
    expires_at = context.now - timedelta(minutes=1)
    context.session.exec(
        update(AccountCode)
        .where(col(AccountCode.user_id) == user_id, col(AccountCode.expires_at) > expires_at)
        .values(expires_at=expires_at)
    )


def _hash_code(code: str) -> str:
    return compute_keyed_digest(code.upper().translate(CODE_NORMALISATION_TABLE))


def _is_issuer_authorised(session: Session, account_code: AccountCode, user: User) -> bool:
    """The issuer saw the code, and either user's rights may have changed since."""
    if account_code.issued_by is None:
        return True
    issuer = session.get_one(User, account_code.issued_by)
    return issuer.active and can_hold_member_code(session, issuer, user)
