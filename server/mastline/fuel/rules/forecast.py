"""How long the fuel lasts, how much to bring, and the burn rate that history suggests."""

from collections.abc import Sequence
from statistics import fmean, median

from mastline.fuel.rules.consumption import DayFigures

RESERVE_FRACTION = 0.05
REFILL_FRACTION = 0.95
MEAN_DAY_COUNTS = (3, 7)
# Less than this is rounding error, and dividing by it can overflow.
MIN_DAILY_MEAN_L = 0.05

SUGGESTION_MIN_DAYS = 3
SUGGESTION_MIN_DAILY_RUN_HOURS = 4.0


def compute_daily_mean(days: Sequence[DayFigures]) -> float | None:
    """Return the larger of the means of the last 3 and 7 complete days, without sudden losses."""
    used_l = [figures.litres - figures.lost_l for figures in days if figures.coverage == 1]
    if not used_l:
        return None
    return max(0.0, *(fmean(used_l[-day_count:]) for day_count in MEAN_DAY_COUNTS))


def compute_days_to_empty(
    volume_l: float, tank_capacity_l: float, daily_mean_l: float | None
) -> float | None:
    usable_l = volume_l - RESERVE_FRACTION * tank_capacity_l
    if usable_l <= 0:
        return 0.0
    if daily_mean_l is None or daily_mean_l < MIN_DAILY_MEAN_L:
        return None
    return usable_l / daily_mean_l


def compute_litres_to_bring(volume_l: float, tank_capacity_l: float) -> float:
    return max(0.0, REFILL_FRACTION * tank_capacity_l - volume_l)


def suggest_burn_rate(days: Sequence[DayFigures]) -> float | None:
    """Return the median of the daily litres per generator hour, which ignores unusual days."""
    rates_lph = [
        (figures.litres - figures.lost_l) / figures.run_hours
        for figures in days
        if not figures.is_estimated and figures.run_hours >= SUGGESTION_MIN_DAILY_RUN_HOURS
    ]
    if len(rates_lph) < SUGGESTION_MIN_DAYS:
        return None
    rate_lph = round(median(rates_lph), 1)
    return rate_lph if rate_lph > 0 else None
