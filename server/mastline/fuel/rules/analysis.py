"""The analysis of one window of a site's telemetry.

A window holds every sample from the earliest new one onwards, and the `CONTEXT_SAMPLES` before
it. Each result depends only on samples near it, so the order of arrival does not matter.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, tzinfo

import numpy as np

from mastline.fuel.rules.consumption import (
    DayFigures,
    KnownLevel,
    compute_sensor_days,
    get_local_day,
    get_midnight,
)
from mastline.fuel.rules.fill_checks import SensorEvidence
from mastline.fuel.rules.matching import RecordedFill, match_fills
from mastline.fuel.rules.series import (
    SECONDS_PER_HOUR,
    SensorFault,
    Series,
    Tank,
    Telemetry,
    split_telemetry,
)
from mastline.fuel.rules.steps import (
    LEVEL_SAMPLES,
    Step,
    accumulate_steps,
    find_measured_fills,
    find_sudden_losses,
)

# New samples can revise the results of a day and a half before them. The rest of the context is
# the remainder of that day, and the samples for its noise estimate.
REVISED_SAMPLES = 144
CONTEXT_SAMPLES = 672

# Two analyses that date a loss within this interval of each other have found the same loss.
SAME_LOSS_INTERVAL_S = SECONDS_PER_HOUR
LATEST_LEVEL_INTERVAL_S = 2 * SECONDS_PER_HOUR


@dataclass(frozen=True)
class WindowAnalysis:
    """Results that replace all stored ones from `revised_from_s`, a local midnight, onwards."""

    revised_from_s: float
    losses: list[Step]
    days: list[DayFigures]
    # Keyed by index in `recorded_fills`; a fill before `revised_from_s` has no entry.
    fill_evidence: dict[int, SensorEvidence | None]
    faults: list[SensorFault]
    level: KnownLevel | None


def analyse_window(
    telemetry: Telemetry,
    *,
    new_data_from_s: float,
    recorded_fills: Sequence[RecordedFill],
    tank: Tank,
    zone: tzinfo,
) -> WindowAnalysis:
    revised_from_s = _get_revision_start(telemetry, new_data_from_s, zone)
    periods, faults = split_telemetry(telemetry, tank)
    losses: list[Step] = []
    days: dict[date, DayFigures] = {}
    fill_evidence: dict[int, SensorEvidence | None] = {
        index: None for index, fill in enumerate(recorded_fills) if fill.at_s >= revised_from_s
    }
    level = None
    for series in periods:
        measured_fills = find_measured_fills(series, tank)
        series_losses = find_sudden_losses(series, tank, measured_fills)
        losses += series_losses
        for figures in compute_sensor_days(series, measured_fills, series_losses, zone):
            days[figures.day] = _combine_day(days.get(figures.day), figures)
        for index, evidence in enumerate(match_fills(recorded_fills, series, measured_fills, tank)):
            if evidence is not None and index in fill_evidence:
                fill_evidence[index] = evidence
        level = _estimate_latest_level(series, measured_fills, tank)

    return WindowAnalysis(
        revised_from_s=revised_from_s,
        losses=[loss for loss in losses if loss.ended_s >= revised_from_s],
        days=[
            figures
            for day, figures in days.items()
            if get_midnight(day, zone).timestamp() >= revised_from_s
        ],
        fill_evidence=fill_evidence,
        faults=faults,
        level=level,
    )


def is_same_loss(loss: Step, started_s: float, ended_s: float) -> bool:
    return (
        loss.started_s < ended_s + SAME_LOSS_INTERVAL_S
        and started_s < loss.ended_s + SAME_LOSS_INTERVAL_S
    )


def _get_revision_start(telemetry: Telemetry, new_data_from_s: float, zone: tzinfo) -> float:
    context_count = int(np.searchsorted(telemetry.times_s, new_data_from_s))
    if context_count < CONTEXT_SAMPLES:
        return -math.inf
    revised_s = telemetry.times_s[context_count - REVISED_SAMPLES]
    return get_midnight(get_local_day(revised_s, zone), zone).timestamp()


def _combine_day(earlier: DayFigures | None, later: DayFigures) -> DayFigures:
    """Join the parts of a day before and after a sensor fault."""
    if earlier is None:
        return later
    return replace(
        later,
        litres=earlier.litres + later.litres,
        coverage=earlier.coverage + later.coverage,
        is_estimated=True,
        filled_l=earlier.filled_l + later.filled_l,
        lost_l=earlier.lost_l + later.lost_l,
        run_hours=earlier.run_hours + later.run_hours,
    )


def _estimate_latest_level(
    series: Series, measured_fills: Sequence[Step], tank: Tank
) -> KnownLevel:
    offsets_l = series.burn_l - accumulate_steps(series, measured_fills)
    is_recent = series.times_s > series.times_s[-1] - LATEST_LEVEL_INTERVAL_S
    recent_l = (series.volumes_l + offsets_l)[is_recent][-LEVEL_SAMPLES:]
    volume_l = float(np.clip(np.median(recent_l) - offsets_l[-1], 0, tank.capacity_l))
    return KnownLevel(at_s=float(series.times_s[-1]), volume_l=volume_l)
