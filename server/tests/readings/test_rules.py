from datetime import UTC, datetime, timedelta

import pytest

from mastline.readings.rules import CounterValue, Observation, check_reading

NOW = datetime(2026, 3, 1, 12, tzinfo=UTC)
BASELINES = {
    "grid_kwh": CounterValue(5000, NOW - timedelta(hours=1)),
    "dg_run_hours": CounterValue(100, NOW - timedelta(hours=1)),
}


def list_codes(observation, baselines=BASELINES):
    return [flag.code for flag in check_reading(observation, baselines, NOW)]


@pytest.mark.parametrize(
    "values",
    [
        {"grid_kwh": 5000},
        {"dg_run_hours": 100},
        {"dg_run_hours": 101.25},
        {"fuel_level_pct": 0},
        {"fuel_level_pct": 100},
        {"battery_v": -70},
    ],
)
def test_value_on_its_limit_passes(values):
    assert list_codes(Observation(NOW, values)) == []


@pytest.mark.parametrize(
    ("values", "code"),
    [
        ({"grid_kwh": 4999.9}, "grid_kwh_decreased"),
        ({"grid_kwh": 0}, "grid_kwh_decreased"),
        ({"dg_run_hours": 99.9}, "run_hours_decreased"),
        ({"dg_run_hours": 101.3}, "run_hours_exceed_elapsed"),
        ({"fuel_level_pct": -1}, "fuel_level_out_of_range"),
        ({"fuel_level_pct": 100.1}, "fuel_level_out_of_range"),
        ({"battery_v": -70.1}, "battery_voltage_out_of_range"),
    ],
)
def test_value_past_its_limit_is_flagged(values, code):
    assert list_codes(Observation(NOW, values)) == [code]


def test_first_counter_value_passes():
    assert list_codes(Observation(NOW, {"grid_kwh": 1, "dg_run_hours": 1}), baselines={}) == []


@pytest.mark.parametrize(("minutes", "codes"), [(10, []), (11, ["time_in_future"])])
def test_time_may_be_10_minutes_ahead(minutes, codes):
    assert list_codes(Observation(NOW + timedelta(minutes=minutes), {"battery_v": 48})) == codes


@pytest.mark.parametrize(("distance_m", "codes"), [(500, []), (501, ["distance_exceeded"])])
def test_manual_reading_may_be_taken_500_m_away(distance_m, codes):
    assert list_codes(Observation(NOW, {"battery_v": 48}, distance_m)) == codes
