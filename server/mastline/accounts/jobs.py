from datetime import datetime, timedelta

from sqlmodel import Session, col, delete

from mastline.core.jobs import Job
from mastline.core.limits import RETENTION_PERIOD
from mastline.models.accounts import AccountCode, AttemptCounter, AuthSession


def purge_expired_credentials(session: Session, now: datetime) -> None:
    for statement in (
        delete(AuthSession).where(col(AuthSession.expires_at) <= now),
        delete(AttemptCounter).where(col(AttemptCounter.expires_at) <= now),
        # Kept for a while, so that an old code is refused as expired or used, not as mistyped.
        delete(AccountCode).where(col(AccountCode.expires_at) <= now - RETENTION_PERIOD),
    ):
        session.exec(statement)
        session.commit()


JOBS = [Job("purge-credentials", timedelta(hours=1), purge_expired_credentials)]
