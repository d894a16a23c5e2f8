"""Runs background jobs. Every process polls; the database decides which one runs a job."""

import logging
from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from mastline.accounts import jobs as accounts
from mastline.core.clock import get_now
from mastline.core.database import acquire_advisory_lock, open_session, try_acquire_advisory_lock
from mastline.core.jobs import Job
from mastline.erp import jobs as erp
from mastline.fuel import jobs as fuel
from mastline.models.jobs import JobRun
from mastline.notifications import jobs as notifications
from mastline.sync import jobs as sync
from mastline.tasks import jobs as tasks
from mastline.tickets import jobs as tickets

logger = logging.getLogger(__name__)

JOBS: dict[str, Job] = {
    job.name: job
    for module in (accounts, notifications, tickets, tasks, fuel, erp, sync)
    for job in module.JOBS
}
MAX_POLL_INTERVAL = timedelta(seconds=15)
RETRY_DELAY = timedelta(minutes=5)
# A running job holds up to three connections of the pool's background share.
WORKER_THREAD_COUNT = 3


@contextmanager
def run_scheduler(jobs: Iterable[Job]) -> Iterator[None]:
    # APScheduler warns about each poll that it skips while a long job is still running.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    scheduler = BackgroundScheduler(
        executors={"default": ThreadPoolExecutor(WORKER_THREAD_COUNT)},
        job_defaults={"coalesce": True, "max_instances": 1, "misfire_grace_time": None},
        timezone=UTC,
    )
    for job in jobs:
        scheduler.add_job(
            _poll_job,
            "interval",
            args=[job],
            name=job.name,
            seconds=min(job.interval, MAX_POLL_INTERVAL).total_seconds(),
            next_run_time=get_now(),
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)


def run_job_if_due(job: Job, now: datetime) -> None:
    """Run `job` unless it is running elsewhere or has already run in the current interval."""
    # The job commits as it goes, so its lock lives in a transaction of its own.
    with open_session() as lock_session:
        if not try_acquire_advisory_lock(lock_session, _build_lock_name(job)):
            return
        if not _is_due(job, lock_session.get(JobRun, job.name), now):
            return
        job_run = JobRun(name=job.name, started_at=now, is_successful=True)
        try:
            _run_in_session(job.run, now)
        except Exception:
            logger.exception("job name=%s failed", job.name)
            job_run.is_successful = False
        lock_session.merge(job_run)
        lock_session.commit()


def run_job_now(job: Job) -> None:
    """Run `job` outside its schedule, after any run in progress has ended."""
    with open_session() as lock_session:
        acquire_advisory_lock(lock_session, _build_lock_name(job))
        _run_in_session(job.run_on_demand or job.run, get_now())


def _poll_job(job: Job) -> None:
    try:
        run_job_if_due(job, get_now())
    except OperationalError as error:
        logger.error("job name=%s could not reach the database: %s", job.name, error.orig)


def _is_due(job: Job, last_run: JobRun | None, now: datetime) -> bool:
    if last_run is None:
        return True
    if not last_run.is_successful and now >= last_run.started_at + RETRY_DELAY:
        return True
    return _compute_interval_index(job, now) > _compute_interval_index(job, last_run.started_at)


def _compute_interval_index(job: Job, time: datetime) -> float:
    """Intervals count from the Unix epoch, so polling delays do not add up."""
    return time.timestamp() // job.interval.total_seconds()


def _run_in_session(run: Callable[[Session, datetime], None], now: datetime) -> None:
    with open_session() as session:
        run(session, now)


def _build_lock_name(job: Job) -> str:
    return f"job:{job.name}"
