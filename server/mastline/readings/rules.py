"""The checks of one power reading, as pure functions."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal, NamedTuple

from mastline.core.geometry import MAX_SITE_DISTANCE_M

RUN_HOURS_SLACK = timedelta(minutes=15)
MAX_BATTERY_V = 70.0
MAX_TIME_AHEAD = timedelta(minutes=10)
# Keeps a value that is exactly on a limit from failing through floating-point error.
EPSILON = 1e-9

Measure = Literal["grid_kwh", "dg_run_hours", "battery_v", "fuel_level_pct"]
MEASURES: tuple[Measure, ...] = ("grid_kwh", "dg_run_hours", "battery_v", "fuel_level_pct")
COUNTERS: tuple[Measure, ...] = ("grid_kwh", "dg_run_hours")

ReadingFlagCode = Literal[
    "grid_kwh_decreased",
    "run_hours_decreased",
    "run_hours_exceed_elapsed",
    "fuel_level_out_of_range",
    "battery_voltage_out_of_range",
    "time_in_future",
    "distance_exceeded",
]

# A flag discredits only the measure that it concerns: one broken probe must not hide the tank.
DISCREDITED_MEASURES: dict[ReadingFlagCode, tuple[Measure, ...]] = {
    "grid_kwh_decreased": ("grid_kwh",),
    "run_hours_decreased": ("dg_run_hours",),
    "run_hours_exceed_elapsed": ("dg_run_hours",),
    "fuel_level_out_of_range": ("fuel_level_pct",),
    "battery_voltage_out_of_range": ("battery_v",),
    "time_in_future": MEASURES,
    "distance_exceeded": MEASURES,
}


class CounterValue(NamedTuple):
    value: float
    at: datetime


class Flag(NamedTuple):
    """`expected` is the limit that `observed` passed."""

    code: ReadingFlagCode
    observed: float
    expected: float


@dataclass(frozen=True, slots=True)
class Observation:
    at: datetime
    values: Mapping[Measure, float]
    distance_m: float | None = None


def check_reading(
    observation: Observation, baselines: Mapping[Measure, CounterValue], now: datetime
) -> list[Flag]:
    """Return the failed checks. `baselines` holds the previous valid value of each counter."""
    flags = _check_counters(observation, baselines)

    level_pct = observation.values.get("fuel_level_pct")
    if level_pct is not None and not 0 <= level_pct <= 100:
        flags.append(Flag("fuel_level_out_of_range", level_pct, 0 if level_pct < 0 else 100))

    battery_v = observation.values.get("battery_v")
    if battery_v is not None and abs(battery_v) > MAX_BATTERY_V:
        flags.append(Flag("battery_voltage_out_of_range", battery_v, MAX_BATTERY_V))

    if observation.at - now > MAX_TIME_AHEAD:
        minute = timedelta(minutes=1)
        minutes_ahead = round((observation.at - now) / minute, 1)
        flags.append(Flag("time_in_future", minutes_ahead, MAX_TIME_AHEAD / minute))

    if observation.distance_m is not None and observation.distance_m > MAX_SITE_DISTANCE_M:
        flags.append(Flag("distance_exceeded", round(observation.distance_m), MAX_SITE_DISTANCE_M))
    return flags


def list_discredited_measures(flags: list[Flag]) -> list[Measure]:
    return sorted({measure for flag in flags for measure in DISCREDITED_MEASURES[flag.code]})


def _check_counters(
    observation: Observation, baselines: Mapping[Measure, CounterValue]
) -> list[Flag]:
    flags = []
    grid_kwh = observation.values.get("grid_kwh")
    grid_baseline = baselines.get("grid_kwh")
    if grid_kwh is not None and grid_baseline and grid_kwh < grid_baseline.value:
        flags.append(Flag("grid_kwh_decreased", grid_kwh, grid_baseline.value))

    run_hours = observation.values.get("dg_run_hours")
    run_baseline = baselines.get("dg_run_hours")
    if run_hours is not None and run_baseline:
        elapsed_hours = (observation.at - run_baseline.at + RUN_HOURS_SLACK) / timedelta(hours=1)
        max_run_hours = run_baseline.value + elapsed_hours
        if run_hours < run_baseline.value:
            flags.append(Flag("run_hours_decreased", run_hours, run_baseline.value))
        elif run_hours > max_run_hours + EPSILON:
            flags.append(Flag("run_hours_exceed_elapsed", run_hours, round(max_run_hours, 2)))
    return flags
