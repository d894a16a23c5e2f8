from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from mastline.fuel.days import FuelHistory
from mastline.fuel.rules.consumption import KnownLevel

START_AT = datetime(2026, 3, 1, tzinfo=UTC)
END_AT = datetime(2026, 4, 1, tzinfo=UTC)


def build_history(*month_days):
    """Each fill restores 900 L, so its litres are the consumption since the one before."""
    levels = [
        KnownLevel(datetime(2026, month, day, 6, tzinfo=UTC).timestamp(), 900, 100 * month + day)
        for month, day in month_days
    ]
    return FuelHistory(sensor_days=[], known_levels=levels)


def list_march_days(history, zone):
    days = history.compute_days(zone)
    return [figures for figures in days if date(2026, 3, 1) <= figures.day < date(2026, 4, 1)]


@pytest.mark.parametrize("zone_name", ["Pacific/Kiritimati", "UTC", "Pacific/Pago_Pago"])
def test_narrowing_a_history_keeps_the_days_of_the_period(zone_name):
    history = build_history((1, 5), (2, 10), (2, 28), (3, 15), (4, 1), (4, 20), (5, 9))
    zone = ZoneInfo(zone_name)

    narrowed = history.narrow_to_period(START_AT, END_AT)

    assert list_march_days(narrowed, zone) == list_march_days(history, zone)


def test_narrowing_a_history_drops_distant_levels():
    history = build_history((1, 5), (2, 10), (3, 15), (4, 20), (5, 9))

    narrowed = history.narrow_to_period(START_AT, END_AT)

    assert [level.filled_l for level in narrowed.known_levels] == [210, 315, 420]
