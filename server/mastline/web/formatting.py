from datetime import datetime, timedelta
from zoneinfo import ZoneInfo


def format_count(count: int, noun: str = "") -> str:
    """Format as "1 site" or "1,500 sites"."""
    plural_suffix = "s" if noun and count != 1 else ""
    return f"{count:,} {noun}{plural_suffix}".strip()


def format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(max(1, duration // timedelta(minutes=1)), 60)
    if hours >= 48:
        return f"{hours // 24} days"
    return " ".join(f"{value} {unit}" for value, unit in ((hours, "h"), (minutes, "min")) if value)


def format_local_time(moment: datetime, time_zone: str) -> str:
    local_time = moment.astimezone(ZoneInfo(time_zone))
    return f"{local_time.day} {local_time:%b %Y, %H:%M}"
