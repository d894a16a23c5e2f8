"""Matches recorded fills to the fills that the tank sensor measured."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np

from mastline.fuel.rules.fill_checks import SensorEvidence
from mastline.fuel.rules.series import SECONDS_PER_HOUR, Series, Tank
from mastline.fuel.rules.steps import (
    LEVEL_SAMPLES,
    Step,
    estimate_noise,
    is_measurable,
    measure_rise,
)
from mastline.readings.rules import EPSILON

MATCH_WINDOW_S = 2 * SECONDS_PER_HOUR
DELIVERY_TOLERANCE_FRACTION = 0.03
# Lower than for step detection, which tests every sample where this tests each fill once.
TOLERANCE_SIGMAS = 3.0
# Past this uncertainty, as across a long outage, the rise says nothing about the delivery.
MAX_ALLOWANCE_FRACTION = 0.5


@dataclass(frozen=True)
class RecordedFill:
    at_s: float
    litres: float
    is_rejected: bool = False


def match_fills(
    recorded_fills: Sequence[RecordedFill],
    series: Series,
    measured_fills: Sequence[Step],
    tank: Tank,
) -> list[SensorEvidence | None]:
    """Return the evidence for each of `recorded_fills`, which are in time order.

    A measured litre supports one claim only, so a delivery that is recorded twice fails once.
    """
    unclaimed_l = {step: step.litres for step in measured_fills}
    evidence: list[SensorEvidence | None] = []
    for index, fill in enumerate(recorded_fills):
        steps = [step for step in measured_fills if _is_near(fill, step)]
        if not steps:
            evidence.append(_measure_without_step(fill, series, tank))
            continue
        measured_l = sum(unclaimed_l[step] for step in steps)
        is_shared = any(
            _is_near(later_fill, step) and not later_fill.is_rejected
            for later_fill in recorded_fills[index + 1 :]
            for step in steps
        )
        if is_shared:
            measured_l = min(measured_l, fill.litres)
        if not fill.is_rejected:
            _deduct_litres(unclaimed_l, steps, measured_l)
        noise_l = max(step.noise_l for step in steps)
        allowance_l = sum(step.allowance_l for step in steps)
        evidence.append(_build_evidence(fill, measured_l, noise_l, allowance_l, tank))
    return _share_tolerances(recorded_fills, evidence)


def _share_tolerances(
    recorded_fills: Sequence[RecordedFill], evidence: Sequence[SensorEvidence | None]
) -> list[SensorEvidence | None]:
    """Reduce each tolerance by the shortfalls that passed in the match window before the fill.

    Otherwise a short delivery could be recorded as several fills, each within its tolerance.
    """
    passed_shortfalls: list[tuple[float, float]] = []
    shared_evidence: list[SensorEvidence | None] = []
    for fill, sensor in zip(recorded_fills, evidence, strict=True):
        if sensor is None:
            shared_evidence.append(None)
            continue
        used_l = sum(
            litres for at_s, litres in passed_shortfalls if fill.at_s - at_s <= MATCH_WINDOW_S
        )
        tolerance_l = round(max(0.0, sensor.tolerance_l - used_l), 1)
        shared_evidence.append(replace(sensor, tolerance_l=tolerance_l))
        shortfall_l = fill.litres - sensor.measured_l
        if not fill.is_rejected and 0 < shortfall_l <= tolerance_l + EPSILON:
            passed_shortfalls.append((fill.at_s, shortfall_l))
    return shared_evidence


def _is_near(fill: RecordedFill, step: Step) -> bool:
    return step.started_s - MATCH_WINDOW_S <= fill.at_s <= step.ended_s + MATCH_WINDOW_S


def _deduct_litres(unclaimed_l: dict[Step, float], steps: Sequence[Step], litres: float) -> None:
    for step in steps:
        deducted_l = min(litres, unclaimed_l[step])
        unclaimed_l[step] -= deducted_l
        litres -= deducted_l


def _measure_without_step(fill: RecordedFill, series: Series, tank: Tank) -> SensorEvidence | None:
    """Measure across the whole window, where a small delivery may lie below the step threshold."""
    start_index = int(np.searchsorted(series.times_s, fill.at_s - MATCH_WINDOW_S, "right")) - 1
    end_index = int(np.searchsorted(series.times_s, fill.at_s + MATCH_WINDOW_S))
    if not is_measurable(series, start_index, end_index):
        return None
    values_l = series.compensated_l
    noise_l = estimate_noise(values_l, end_index + LEVEL_SAMPLES, tank)
    return _build_evidence(
        fill,
        max(0.0, measure_rise(values_l, start_index, end_index)),
        noise_l,
        measure_rise(series.allowance_l, start_index, end_index),
        tank,
    )


def _build_evidence(
    fill: RecordedFill, measured_l: float, noise_l: float, allowance_l: float, tank: Tank
) -> SensorEvidence | None:
    if allowance_l > max(tank.min_threshold_l, MAX_ALLOWANCE_FRACTION * fill.litres):
        return None
    tolerance_l = allowance_l + max(
        tank.min_threshold_l, TOLERANCE_SIGMAS * noise_l, DELIVERY_TOLERANCE_FRACTION * fill.litres
    )
    return SensorEvidence(measured_l=round(measured_l, 1), tolerance_l=round(tolerance_l, 1))
