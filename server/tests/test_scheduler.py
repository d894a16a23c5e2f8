import threading
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlmodel import select

from mastline.core.jobs import Job
from mastline.core.settings import get_settings
from mastline.main import run_lifespan
from mastline.models.jobs import JobRun
from mastline.scheduler import JOBS, run_job_if_due, run_job_now
from tests.support.server import TIMEOUT_S, wait_until

START = datetime(2027, 3, 1, 12, 0, tzinfo=UTC)
HOUR = timedelta(hours=1)

pytestmark = pytest.mark.usefixtures("clean_database")


def poll_job(elapsed_minutes, *, is_failing=False):
    """Poll an hourly job at each time, and return the times at which it ran."""
    run_minutes = []

    def run(_session, now):
        run_minutes.append((now - START) // timedelta(minutes=1))
        if is_failing:
            raise RuntimeError("job failed")

    for minutes in elapsed_minutes:
        run_job_if_due(Job("test", HOUR, run), START + timedelta(minutes=minutes))
    return run_minutes


@pytest.fixture
def enable_scheduler(database_url, monkeypatch):
    monkeypatch.setenv("SCHEDULER_ENABLED", "true")
    get_settings.cache_clear()
    yield
    get_settings.cache_clear()


def test_job_runs_once_per_interval():
    assert poll_job([0, 1, 59, 61, 62, 120]) == [0, 61, 120]


def test_job_catches_up_with_one_run_after_downtime():
    assert poll_job([0, 610, 611]) == [0, 610]


def test_failed_job_is_retried_after_five_minutes():
    assert poll_job([0, 4, 5], is_failing=True) == [0, 5]


def test_running_job_is_not_started_again_even_after_it_commits():
    has_started, may_finish, run_times = threading.Event(), threading.Event(), []

    def run(session, now):
        run_times.append(now)
        session.commit()
        has_started.set()
        may_finish.wait(TIMEOUT_S)

    job = Job("test", HOUR, run)
    with ThreadPoolExecutor(1) as executor:
        executor.submit(run_job_if_due, job, START)
        has_started.wait(TIMEOUT_S)
        run_job_if_due(job, START + HOUR)
        may_finish.set()

    assert run_times == [START]


def test_concurrent_polls_run_a_job_once():
    with ThreadPoolExecutor(6) as executor:
        runs = executor.map(poll_job, [[0]] * 6)

    assert sum(map(len, runs)) == 1


def test_manual_run_prefers_the_on_demand_function():
    calls = []
    job = Job("test", HOUR, lambda *_: calls.append("run"), lambda *_: calls.append("on_demand"))

    run_job_now(job)

    assert calls == ["on_demand"]


def test_enabled_scheduler_runs_every_job_at_startup(enable_scheduler, db_session):
    def load_results():
        return dict(db_session.exec(select(JobRun.name, JobRun.is_successful)).all())

    with TestClient(FastAPI(lifespan=run_lifespan)):
        wait_until(lambda: len(load_results()) == len(JOBS))

    assert load_results() == dict.fromkeys(JOBS, True)


def test_disabled_scheduler_starts_no_thread():
    with TestClient(FastAPI(lifespan=run_lifespan)):
        assert "APScheduler" not in [thread.name for thread in threading.enumerate()]
