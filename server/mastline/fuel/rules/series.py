"""Turns raw tank telemetry into series of valid samples, split where the sensor was faulty."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]

SECONDS_PER_HOUR = 3600.0

MIN_THRESHOLD_L = 25.0
MIN_THRESHOLD_FRACTION = 0.025
BURN_ALLOWANCE_FRACTION = 0.15

# Upper bound of the burn at a site whose burn rate is not set.
FALLBACK_BURN_FRACTION_PER_HOUR = 0.01
RUN_HOURS_SLACK_HOURS = 1.0

# A series spans shorter outages. A longer one is usually a logger whose clock was reset.
MAX_OUTAGE_S = 30 * 24 * SECONDS_PER_HOUR

FAULT_MIN_SAMPLES = 4
FAULT_MIN_DURATION_HOURS = 6.0
FAULT_RUN_HOURS_WITHOUT_BURN_RATE = 12.0

NEARLY_EMPTY_FRACTION = 0.05
DROPOUT_MAX_HOURS = 24.0
DROPOUT_RECOVERY_FRACTION = 0.1


@dataclass(frozen=True)
class Tank:
    capacity_l: float
    burn_rate_lph: float | None

    @property
    def min_threshold_l(self) -> float:
        return max(MIN_THRESHOLD_L, MIN_THRESHOLD_FRACTION * self.capacity_l)


@dataclass(frozen=True)
class Telemetry:
    """Readings that have a tank level, in time order. A missing `run_hours` value is NaN."""

    times_s: FloatArray
    levels_pct: FloatArray
    run_hours: FloatArray


@dataclass(frozen=True)
class Series:
    """Valid samples of a working sensor.

    `burn_l` is the cumulative expected burn, and `allowance_l` its cumulative uncertainty.
    """

    times_s: FloatArray
    volumes_l: FloatArray
    run_hours: FloatArray
    burn_l: FloatArray
    allowance_l: FloatArray

    def __len__(self) -> int:
        return len(self.times_s)

    @property
    def compensated_l(self) -> FloatArray:
        """Volume plus expected burn: constant at a site where all fuel is accounted for."""
        return self.volumes_l + self.burn_l

    def select(self, indices: NDArray[np.intp]) -> "Series":
        return Series(
            self.times_s[indices],
            self.volumes_l[indices],
            self.run_hours[indices],
            self.burn_l[indices],
            self.allowance_l[indices],
        )


@dataclass(frozen=True)
class SensorFault:
    started_s: float
    recovered_s: float | None


def split_telemetry(telemetry: Telemetry, tank: Tank) -> tuple[list[Series], list[SensorFault]]:
    """Return one series per period with a working sensor, and the faults between the periods.

    No step is measured across a fault, because a repaired sensor may be calibrated differently.
    """
    if len(telemetry.times_s) == 0 or tank.capacity_l <= 0:
        return [], []
    samples = _build_series(telemetry, tank)
    is_valid = ~_find_dropouts(samples, tank)

    periods: list[tuple[int, int]] = []
    faults: list[SensorFault] = []
    period_start = 0
    for start, stop in _find_stuck_ranges(samples, tank):
        recovered_s = float(samples.times_s[stop]) if stop < len(samples) else None
        faults.append(SensorFault(float(samples.times_s[start]), recovered_s))
        periods.append((period_start, start))
        period_start = stop
    periods.append((period_start, len(samples)))

    series = []
    for start, stop in periods:
        indices = start + np.flatnonzero(is_valid[start:stop])
        outages = np.flatnonzero(np.diff(samples.times_s[indices]) > MAX_OUTAGE_S)
        series += [samples.select(part) for part in np.split(indices, outages + 1) if len(part)]
    return series, faults


def find_ranges(mask: NDArray[np.bool_]) -> list[tuple[int, int]]:
    """Return the half-open index range of each sequence of true values."""
    edges = np.flatnonzero(np.diff(mask, prepend=False, append=False)).tolist()
    return list(zip(edges[::2], edges[1::2], strict=True))


def _build_series(telemetry: Telemetry, tank: Tank) -> Series:
    times_s = telemetry.times_s
    elapsed_hours = np.diff(times_s, prepend=times_s[0]) / SECONDS_PER_HOUR
    meter_hours = _interpolate_run_hours(telemetry)
    increments = np.diff(meter_hours, prepend=meter_hours[0])
    # False for NaN, and for the jump of a replaced meter.
    is_known = (increments >= 0) & (increments <= elapsed_hours + RUN_HOURS_SLACK_HOURS)
    known_hours = np.cumsum(np.where(is_known, increments, 0.0))
    unknown_hours = np.cumsum(np.where(is_known, 0.0, elapsed_hours))

    if tank.burn_rate_lph is None:
        burn_l = np.zeros_like(known_hours)
        max_burn_rate_lph = FALLBACK_BURN_FRACTION_PER_HOUR * tank.capacity_l
        allowance_l = max_burn_rate_lph * (known_hours + unknown_hours)
    else:
        burn_l = tank.burn_rate_lph * known_hours
        allowance_l = BURN_ALLOWANCE_FRACTION * burn_l + tank.burn_rate_lph * unknown_hours
    volumes_l = telemetry.levels_pct * tank.capacity_l / 100
    return Series(times_s, volumes_l, known_hours, burn_l, allowance_l)


def _interpolate_run_hours(telemetry: Telemetry) -> FloatArray:
    is_present = ~np.isnan(telemetry.run_hours)
    if not is_present.any():
        return telemetry.run_hours
    return np.asarray(
        np.interp(
            telemetry.times_s,
            telemetry.times_s[is_present],
            telemetry.run_hours[is_present],
            left=np.nan,
            right=np.nan,
        )
    )


def _find_dropouts(samples: Series, tank: Tank) -> NDArray[np.bool_]:
    """Mark the zeros that come from a disconnected sensor, as opposed to an empty tank."""
    is_dropout: NDArray[np.bool_] = samples.volumes_l == 0
    compensated_l = samples.compensated_l
    for start, stop in find_ranges(is_dropout):
        was_nearly_empty = (
            start == 0 or samples.volumes_l[start - 1] <= NEARLY_EMPTY_FRACTION * tank.capacity_l
        )
        duration_hours = (samples.times_s[stop - 1] - samples.times_s[start]) / SECONDS_PER_HOUR
        has_recovered = (
            stop < len(samples)
            and abs(compensated_l[stop] - compensated_l[start - 1])
            <= DROPOUT_RECOVERY_FRACTION * tank.capacity_l
        )
        if was_nearly_empty or (duration_hours >= DROPOUT_MAX_HOURS and not has_recovered):
            is_dropout[start:stop] = False
    return is_dropout


def _find_stuck_ranges(samples: Series, tank: Tank) -> list[tuple[int, int]]:
    """Return the ranges in which the level was constant although the generator burnt fuel."""
    min_run_hours = (
        tank.min_threshold_l / tank.burn_rate_lph
        if tank.burn_rate_lph
        else FAULT_RUN_HOURS_WITHOUT_BURN_RATE
    )
    return [
        (first, last + 1)
        for first, last in find_ranges(np.diff(samples.volumes_l) == 0)
        if last - first + 1 >= FAULT_MIN_SAMPLES
        and samples.run_hours[last] - samples.run_hours[first] >= min_run_hours
        and samples.times_s[last] - samples.times_s[first]
        >= FAULT_MIN_DURATION_HOURS * SECONDS_PER_HOUR
    ]
