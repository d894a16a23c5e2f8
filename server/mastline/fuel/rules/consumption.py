"""Daily consumption, from a tank sensor or from the levels that people recorded."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta, tzinfo

import numpy as np

from mastline.fuel.rules.series import SECONDS_PER_HOUR, FloatArray, Series
from mastline.fuel.rules.steps import LEVEL_SAMPLES, Step, accumulate_steps

# A midnight inside a longer interval between two samples is interpolated.
MAX_MEASURED_INTERVAL_S = 2 * SECONDS_PER_HOUR


@dataclass(frozen=True)
class DayFigures:
    """`litres` includes `lost_l`. `coverage` is the fraction of the day that is accounted for."""

    day: date
    litres: float
    coverage: float
    is_estimated: bool
    filled_l: float = 0.0
    lost_l: float = 0.0
    run_hours: float = 0.0


@dataclass(frozen=True)
class KnownLevel:
    """A level that a person read. For a fill, it is the level after `filled_l` was delivered."""

    at_s: float
    volume_l: float
    filled_l: float = 0.0


def compute_sensor_days(
    series: Series, measured_fills: Sequence[Step], losses: Sequence[Step], zone: tzinfo
) -> list[DayFigures]:
    if len(series) < LEVEL_SAMPLES:
        return []
    days, boundaries_s, coverages = _split_into_days(series.times_s[0], series.times_s[-1], zone)
    filled_l = accumulate_steps(series, measured_fills)
    lost_l = accumulate_steps(series, losses)
    # The median is taken without burn and steps, which would bias it; both are added back.
    residuals_l = series.compensated_l - filled_l + lost_l
    levels = [_estimate_level(series.times_s, residuals_l, at_s) for at_s in boundaries_s]

    def compute_daily_change(values: FloatArray) -> FloatArray:
        return np.diff(np.interp(boundaries_s, series.times_s, values))

    daily_lost_l = compute_daily_change(lost_l)
    daily_run_hours = compute_daily_change(series.run_hours)
    daily_litres = (
        compute_daily_change(series.burn_l) + daily_lost_l - np.diff([level for level, _ in levels])
    )
    daily_filled_l = sum_by_day(((step.ended_s, step.litres) for step in measured_fills), zone)
    return [
        DayFigures(
            day=day,
            litres=round(float(daily_litres[index]), 1),
            coverage=coverages[index],
            is_estimated=levels[index][1] or levels[index + 1][1],
            filled_l=round(daily_filled_l.get(day, 0.0), 1),
            lost_l=round(float(daily_lost_l[index]), 1),
            run_hours=round(float(daily_run_hours[index]), 2),
        )
        for index, day in enumerate(days)
        if coverages[index] > 0
    ]


def compute_recorded_days(levels: Sequence[KnownLevel], zone: tzinfo) -> list[DayFigures]:
    """Spread the consumption between consecutive `levels` evenly over the time between them."""
    if len(levels) < 2:
        return []
    times_s = [level.at_s for level in levels]
    consumed_l = np.cumsum([level.filled_l for level in levels]) - np.array(
        [level.volume_l for level in levels]
    )
    days, boundaries_s, coverages = _split_into_days(times_s[0], times_s[-1], zone)
    daily_litres = np.diff(np.interp(boundaries_s, times_s, consumed_l)).tolist()
    return [
        DayFigures(day, round(litres, 1), coverage, is_estimated=True)
        for day, litres, coverage in zip(days, daily_litres, coverages, strict=True)
        if coverage > 0
    ]


def merge_days(
    preferred_days: Iterable[DayFigures], other_days: Iterable[DayFigures]
) -> list[DayFigures]:
    """Return one entry per day, in order: the preferred one, unless the other covers more."""
    merged = {figures.day: figures for figures in preferred_days}
    for figures in other_days:
        preferred = merged.get(figures.day)
        if preferred is None or figures.coverage > preferred.coverage:
            merged[figures.day] = figures
    return [merged[day] for day in sorted(merged)]


def get_local_day(at_s: float, zone: tzinfo) -> date:
    return datetime.fromtimestamp(at_s, zone).date()


def get_midnight(day: date, zone: tzinfo) -> datetime:
    return datetime.combine(day, time(), zone)


def sum_by_day(amounts: Iterable[tuple[float, float]], zone: tzinfo) -> dict[date, float]:
    totals: dict[date, float] = {}
    for at_s, litres in amounts:
        day = get_local_day(at_s, zone)
        totals[day] = totals.get(day, 0.0) + litres
    return totals


def _split_into_days(
    start_s: float, end_s: float, zone: tzinfo
) -> tuple[list[date], FloatArray, list[float]]:
    """Return the local days of a period, their boundaries within it, and their coverage."""
    first_day = get_local_day(start_s, zone)
    day_count = (get_local_day(end_s, zone) - first_day).days + 1
    days = [first_day + timedelta(days=offset) for offset in range(day_count + 1)]
    midnights_s = np.array([get_midnight(day, zone).timestamp() for day in days])
    boundaries_s = np.clip(midnights_s, start_s, end_s)
    coverages = np.round(np.diff(boundaries_s) / np.diff(midnights_s), 3)
    return days[:-1], boundaries_s, coverages.tolist()


def _estimate_level(times_s: FloatArray, values_l: FloatArray, at_s: float) -> tuple[float, bool]:
    """Return the level at `at_s`, and whether it was interpolated across an outage."""
    index = int(np.searchsorted(times_s, at_s))
    if times_s[index] == at_s or times_s[index] - times_s[index - 1] <= MAX_MEASURED_INTERVAL_S:
        start = min(max(0, index - LEVEL_SAMPLES // 2), len(times_s) - LEVEL_SAMPLES)
        return float(np.median(values_l[start : start + LEVEL_SAMPLES])), False
    before_l = np.median(values_l[max(0, index - LEVEL_SAMPLES) : index])
    after_l = np.median(values_l[index : index + LEVEL_SAMPLES])
    return float(np.interp(at_s, times_s[index - 1 : index + 1], [before_l, after_l])), True
