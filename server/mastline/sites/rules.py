from collections.abc import Mapping
from datetime import datetime, timedelta

from mastline.core.errors import InvalidInputError
from mastline.models.base import Severity

ALARM_DEDUCTIONS: Mapping[Severity, int] = {"critical": 25, "major": 10, "minor": 3}
NO_DATA_DEDUCTION = 20
NO_DATA_PERIOD = timedelta(hours=6)


def compute_health_score(
    open_alarm_counts: Mapping[Severity, int], last_data_at: datetime, now: datetime
) -> int:
    """`last_data_at` is the site's creation time while it has sent no data."""
    deduction = sum(
        ALARM_DEDUCTIONS[severity] * count for severity, count in open_alarm_counts.items()
    )
    if now - last_data_at >= NO_DATA_PERIOD:
        deduction += NO_DATA_DEDUCTION
    return max(0, 100 - deduction)


def validate_site_position(lat: float, lng: float) -> None:
    if lat == 0 and lng == 0:
        raise InvalidInputError(
            "invalid_position", "Enter the site's position; 0, 0 is not a site", "lat=0 and lng=0"
        )
