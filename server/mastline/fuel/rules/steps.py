"""Finds steps in the tank level: measured fills and sudden losses."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from mastline.fuel.rules.series import FloatArray, Series, Tank, find_ranges

LEVEL_SAMPLES = 8
GAP_SAMPLES = 4
SKIPPED_SAMPLES = 1
CONFIRMATION_SAMPLES = 24
CONFIRMATION_FRACTION = 0.75

NOISE_SAMPLES = 384
NOISE_LAG_SAMPLES = 12
MIN_NOISE_FRACTION = 0.005
MAD_TO_SIGMA = 1.4826
THRESHOLD_SIGMAS = 4.0

MAX_RAMP_SAMPLES = 12
# Cost of each sample of a ramp, so that noise does not widen an instant step.
RAMP_PENALTY_SIGMAS = 0.25


@dataclass(frozen=True)
class Step:
    """A change from the last sample at the old level to the first sample at the new level."""

    start_index: int
    end_index: int
    started_s: float
    ended_s: float
    litres: float
    noise_l: float
    allowance_l: float


def find_measured_fills(series: Series, tank: Tank) -> list[Step]:
    return _find_rises(series.compensated_l, series, tank)


def find_sudden_losses(series: Series, tank: Tank, measured_fills: Sequence[Step]) -> list[Step]:
    deficit_l = accumulate_steps(series, measured_fills) - series.compensated_l
    return [
        step
        for step in _find_rises(deficit_l, series, tank)
        if _is_confirmed(step, deficit_l, series, tank)
    ]


def accumulate_steps(series: Series, steps: Sequence[Step]) -> FloatArray:
    """Return, for each sample, the litres of all `steps` up to it."""
    indices = np.arange(len(series))
    total_l = np.zeros(len(series))
    for step in steps:
        total_l += np.interp(indices, [step.start_index, step.end_index], [0, step.litres])
    return total_l


def estimate_noise(values_l: FloatArray, stop: int, tank: Tank) -> float:
    """Estimate sigma from the samples before `stop` only, so that later data cannot change it."""
    window = values_l[max(0, stop - NOISE_SAMPLES) : stop]
    min_noise_l = MIN_NOISE_FRACTION * tank.capacity_l
    # In a short window most differences span the step itself.
    lag = NOISE_LAG_SAMPLES if len(window) > 4 * NOISE_LAG_SAMPLES else 1
    differences = window[lag:] - window[:-lag]
    deviation = np.median(np.abs(differences - np.median(differences)))
    return max(min_noise_l, MAD_TO_SIGMA * float(deviation) / math.sqrt(2))


def measure_rise(
    values_l: FloatArray, start_index: int, end_index: int, sample_count: int = LEVEL_SAMPLES
) -> float:
    """Return the median after `end_index` minus the median before `start_index`."""
    before_stop = start_index + 1 - SKIPPED_SAMPLES
    after_start = end_index + SKIPPED_SAMPLES
    before = values_l[max(0, before_stop - sample_count) : before_stop]
    after = values_l[after_start : after_start + sample_count]
    return float(np.median(after) - np.median(before))


def is_measurable(series: Series, start_index: int, end_index: int) -> bool:
    margin = LEVEL_SAMPLES + SKIPPED_SAMPLES
    return start_index + 1 >= margin and end_index + margin <= len(series)


def _compute_threshold(noise_l: float, tank: Tank) -> float:
    return max(tank.min_threshold_l, THRESHOLD_SIGMAS * noise_l)


def _find_rises(values_l: FloatArray, series: Series, tank: Tank) -> list[Step]:
    offset = LEVEL_SAMPLES + GAP_SAMPLES
    if len(values_l) < offset + LEVEL_SAMPLES:
        return []
    levels_l = np.median(sliding_window_view(values_l, LEVEL_SAMPLES), axis=1)
    rises_l = levels_l[offset:] - levels_l[:-offset]

    steps: list[Step] = []
    for start, stop in find_ranges(rises_l > tank.min_threshold_l):
        peak = start + int(np.argmax(rises_l[start:stop]))
        window_stop = peak + offset + LEVEL_SAMPLES
        noise_l = estimate_noise(series.compensated_l, window_stop, tank)
        threshold_l = _compute_threshold(noise_l, tank)
        if rises_l[peak] <= threshold_l:
            continue
        ramp_start, ramp_end = _fit_ramp(
            values_l[peak:window_stop], levels_l[peak], levels_l[peak + offset], noise_l
        )
        start_index, end_index = peak + ramp_start, peak + ramp_end
        # Noise can split one range in two; both halves then find the same step.
        is_repeat = bool(steps) and start_index < steps[-1].end_index + GAP_SAMPLES
        if is_repeat or not is_measurable(series, start_index, end_index):
            continue
        litres = measure_rise(values_l, start_index, end_index)
        allowance_l = measure_rise(series.allowance_l, start_index, end_index)
        if litres > threshold_l + allowance_l:
            started_s, ended_s = series.times_s[[start_index, end_index]].tolist()
            steps.append(
                Step(start_index, end_index, started_s, ended_s, litres, noise_l, allowance_l)
            )
    return steps


def _fit_ramp(
    values_l: FloatArray, before_l: float, after_l: float, noise_l: float
) -> tuple[int, int]:
    """Return the start and end index of the ramp with the least absolute deviation."""
    indices = np.arange(len(values_l))
    starts = indices[:, np.newaxis, np.newaxis]
    lengths = np.arange(1, MAX_RAMP_SAMPLES + 1)[:, np.newaxis]
    ramps_l = before_l + (after_l - before_l) * np.clip((indices - starts) / lengths, 0, 1)
    costs = np.abs(values_l - ramps_l).sum(axis=2) + RAMP_PENALTY_SIGMAS * noise_l * lengths.T
    start, length_index = np.unravel_index(np.argmin(costs), costs.shape)
    return int(start), int(start + length_index + 1)


def _is_confirmed(step: Step, deficit_l: FloatArray, series: Series, tank: Tank) -> bool:
    if step.end_index + CONFIRMATION_SAMPLES > len(series):
        return False
    bounds = (step.start_index, step.end_index, CONFIRMATION_SAMPLES)
    allowance_l = measure_rise(series.allowance_l, *bounds)
    threshold_l = CONFIRMATION_FRACTION * _compute_threshold(step.noise_l, tank)
    return measure_rise(deficit_l, *bounds) > threshold_l + allowance_l
