from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel import Session


@dataclass(frozen=True)
class Job:
    """Background work. `run(session, now)` commits its own work, is idempotent, and catches up
    on whatever became due while no server was running.
    """

    name: str
    interval: timedelta
    run: Callable[[Session, datetime], None]
    # What `run-job` calls instead of `run`, for a job whose `run` waits for a time of day.
    run_on_demand: Callable[[Session, datetime], None] | None = None
