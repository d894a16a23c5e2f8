"""Fixed-window rate limits, kept in PostgreSQL so that all server processes share them."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, select

from mastline.accounts.digests import compute_keyed_digest
from mastline.core.clock import get_now
from mastline.core.errors import ApiError, RateLimitedError
from mastline.models.accounts import AttemptCounter

WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_attempt_count: int

    def compute_key_hash(self) -> str:
        return compute_keyed_digest(f"{self.name}:{self.subject}")


def build_password_limits(email: str, client_address: str) -> list[RateLimit]:
    # The first limit is the lowest, so that one address cannot lock an account for everyone.
    return [
        RateLimit("password_per_email_and_address", f"{client_address} {email}", 10),
        RateLimit("password_per_email", email, 50),
        RateLimit("password_per_address", client_address, 200),
    ]


def build_code_limits(client_address: str) -> list[RateLimit]:
    return [RateLimit("code_per_address", client_address, 30)]


def build_reset_request_limits(email: str, client_address: str) -> list[RateLimit]:
    return [
        RateLimit("reset_per_email", email, 3),
        RateLimit("reset_per_address", client_address, 100),
    ]


@contextmanager
def limit_failures(session: Session, limits: Sequence[RateLimit]) -> Iterator[None]:
    """Count an `ApiError` from the block against `limits`; a success is not counted.

    The limits are checked again after the block. Of many concurrent guesses, those that finish
    past a limit therefore get the same 429 whether they were right or wrong.
    """
    _require_remaining_attempts(session, limits)
    try:
        yield
    except ApiError:
        session.rollback()
        count_attempt(session, limits)
        raise
    _require_remaining_attempts(session, limits)


def count_attempt(session: Session, limits: Sequence[RateLimit]) -> None:
    """Count one attempt and commit. Past a limit, count nothing and raise `RateLimitedError`."""
    now = get_now()
    is_window_open = col(AttemptCounter.expires_at) > now
    for limit in limits:
        statement = (
            insert(AttemptCounter)
            .values(key_hash=limit.compute_key_hash(), attempt_count=1, expires_at=now + WINDOW)
            .on_conflict_do_update(
                index_elements=["key_hash"],
                set_={
                    "attempt_count": case(
                        (is_window_open, col(AttemptCounter.attempt_count) + 1), else_=1
                    ),
                    "expires_at": case(
                        (is_window_open, col(AttemptCounter.expires_at)), else_=now + WINDOW
                    ),
                },
            )
            .returning(col(AttemptCounter.attempt_count), col(AttemptCounter.expires_at))
        )
        attempt_count, expires_at = session.connection().execute(statement).one()
        if attempt_count > limit.max_attempt_count:
            session.rollback()
            raise _build_rate_limited_error(limit, expires_at, now)
    session.commit()


def _require_remaining_attempts(session: Session, limits: Sequence[RateLimit]) -> None:
    now = get_now()
    for limit in limits:
        expires_at = session.exec(
            select(AttemptCounter.expires_at).where(
                AttemptCounter.key_hash == limit.compute_key_hash(),
                AttemptCounter.attempt_count >= limit.max_attempt_count,
                AttemptCounter.expires_at > now,
            )
        ).first()
        if expires_at is not None:
            raise _build_rate_limited_error(limit, expires_at, now)


def _build_rate_limited_error(
    limit: RateLimit, expires_at: datetime, now: datetime
) -> RateLimitedError:
    minute_count = ceil((expires_at - now) / timedelta(minutes=1))
    delay = "a minute" if minute_count == 1 else f"{minute_count} minutes"
    return RateLimitedError(
        "too_many_attempts",
        f"Too many attempts. Try again in {delay}.",
        f"limit={limit.name} allows {limit.max_attempt_count} attempts "
        f"until {expires_at.isoformat()}",
    )
