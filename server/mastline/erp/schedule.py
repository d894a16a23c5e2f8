from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

RUN_TIME = time(2, 0)
ONE_DAY = timedelta(days=1)


def compute_latest_run_time(now: datetime, zone: ZoneInfo) -> datetime:
    """Return the latest nightly run time that is not after `now`."""
    today = now.astimezone(zone).date()
    run_time = _compute_run_time(today, zone)
    return run_time if run_time <= now else _compute_run_time(today - ONE_DAY, zone)


def compute_next_run_time(now: datetime, zone: ZoneInfo) -> datetime:
    latest_day = compute_latest_run_time(now, zone).astimezone(zone).date()
    return _compute_run_time(latest_day + ONE_DAY, zone)


def _compute_run_time(day: date, zone: ZoneInfo) -> datetime:
    # In UTC, 02:00 is one instant even on a night when daylight saving skips or repeats it.
    return datetime.combine(day, RUN_TIME, zone).astimezone(UTC)
