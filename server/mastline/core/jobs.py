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
