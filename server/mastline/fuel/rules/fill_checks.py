"""The checks of one recorded fill. Each returns its arithmetic, whether it passes or fails."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Literal

from mastline.core.geometry import MAX_SITE_DISTANCE_M
from mastline.fuel.rules.reconciliation import compute_balance, convert_to_litres
from mastline.readings.rules import EPSILON

LEVEL_TOLERANCE_POINTS = 10.0
OVERFILL_TOLERANCE_FRACTION = 0.08
HOUR_METER_TOLERANCE_HOURS = 1.0
RECEIPT_TIMEOUT = timedelta(hours=72)

FillCheckCode = Literal[
    "level_mismatch",
    "hour_meter_decreased",
    "distance_exceeded",
    "location_mocked",
    "exceeds_capacity",
    "hour_meter_exceeds_elapsed",
    "receipt_missing",
    "site_archived",
    "duplicate_receipt",
    "opening_level_mismatch",
    "sensor_mismatch",
]
CheckOutcome = Literal["passed", "failed", "skipped"]
SkipReason = Literal[
    "no_tank",
    "no_previous_fill",
    "no_burn_rate",
    "hour_meter_unusable",
    "awaiting_receipt",
    "no_sensor_data",
]


@dataclass(frozen=True)
class CheckResult:
    code: FillCheckCode
    outcome: CheckOutcome
    observed: float | None = None
    expected: float | None = None
    tolerance: float | None = None
    skip_reason: SkipReason | None = None
    operands: dict[str, float] = field(default_factory=dict)


@dataclass(frozen=True)
class FillClaim:
    """The values that the technician entered."""

    at: datetime
    litres: float
    level_before_pct: float
    level_after_pct: float
    hour_meter: float


@dataclass(frozen=True)
class SensorEvidence:
    measured_l: float
    tolerance_l: float


@dataclass(frozen=True)
class FillEvidence:
    """Everything that a claim is compared with."""

    tank_capacity_l: float
    distance_m: float
    burn_rate_lph: float | None = None
    previous_fill: FillClaim | None = None
    sensor: SensorEvidence | None = None
    is_location_mocked: bool = False
    is_site_archived: bool = False
    has_receipt: bool = True
    is_receipt_overdue: bool = False
    is_receipt_duplicate: bool = False


def check_fill(claim: FillClaim, evidence: FillEvidence) -> list[CheckResult]:
    return [
        _check_level_rise(claim, evidence.tank_capacity_l),
        _check_hour_meter_order(claim, evidence.previous_fill),
        _build_result(
            "distance_exceeded",
            evidence.distance_m > MAX_SITE_DISTANCE_M + EPSILON,
            observed=evidence.distance_m,
            expected=MAX_SITE_DISTANCE_M,
        ),
        _build_result("location_mocked", evidence.is_location_mocked),
        _check_free_space(claim, evidence.tank_capacity_l),
        _check_hour_meter_rate(claim, evidence.previous_fill),
        _check_receipt_arrival(evidence),
        _build_result("site_archived", evidence.is_site_archived),
        _check_receipt_uniqueness(evidence),
        _check_opening_level(claim, evidence),
        _check_sensor_rise(claim, evidence.sensor),
    ]


def _build_result(
    code: FillCheckCode,
    has_failed: bool,
    *,
    observed: float | None = None,
    expected: float | None = None,
    tolerance: float | None = None,
    operands: dict[str, float] | None = None,
) -> CheckResult:
    return CheckResult(
        code=code,
        outcome="failed" if has_failed else "passed",
        observed=_round_figure(observed),
        expected=_round_figure(expected),
        tolerance=_round_figure(tolerance),
        operands={name: round(value, 2) for name, value in (operands or {}).items()},
    )


def _round_figure(value: float | None) -> float | None:
    return None if value is None else round(value, 2)


def _skip_check(code: FillCheckCode, reason: SkipReason) -> CheckResult:
    return CheckResult(code=code, outcome="skipped", skip_reason=reason)


def _check_level_rise(claim: FillClaim, tank_capacity_l: float) -> CheckResult:
    if tank_capacity_l <= 0:
        return _skip_check("level_mismatch", "no_tank")
    rise_points = claim.level_after_pct - claim.level_before_pct
    expected_points = claim.litres / tank_capacity_l * 100
    return _build_result(
        "level_mismatch",
        abs(rise_points - expected_points) > LEVEL_TOLERANCE_POINTS + EPSILON,
        observed=rise_points,
        expected=expected_points,
        tolerance=LEVEL_TOLERANCE_POINTS,
    )


def _check_hour_meter_order(claim: FillClaim, previous: FillClaim | None) -> CheckResult:
    if previous is None:
        return _skip_check("hour_meter_decreased", "no_previous_fill")
    return _build_result(
        "hour_meter_decreased",
        claim.hour_meter < previous.hour_meter,
        observed=claim.hour_meter,
        expected=previous.hour_meter,
    )


def _check_free_space(claim: FillClaim, tank_capacity_l: float) -> CheckResult:
    free_space_l = convert_to_litres(100 - claim.level_before_pct, tank_capacity_l)
    tolerance_l = OVERFILL_TOLERANCE_FRACTION * tank_capacity_l
    return _build_result(
        "exceeds_capacity",
        tank_capacity_l <= 0 or claim.litres > free_space_l + tolerance_l + EPSILON,
        observed=claim.litres,
        expected=free_space_l,
        tolerance=tolerance_l,
    )


def _check_hour_meter_rate(claim: FillClaim, previous: FillClaim | None) -> CheckResult:
    if previous is None:
        return _skip_check("hour_meter_exceeds_elapsed", "no_previous_fill")
    run_hours = claim.hour_meter - previous.hour_meter
    if run_hours < 0:
        return _skip_check("hour_meter_exceeds_elapsed", "hour_meter_unusable")
    elapsed_hours = (claim.at - previous.at) / timedelta(hours=1)
    return _build_result(
        "hour_meter_exceeds_elapsed",
        run_hours > elapsed_hours + HOUR_METER_TOLERANCE_HOURS + EPSILON,
        observed=run_hours,
        expected=elapsed_hours,
        tolerance=HOUR_METER_TOLERANCE_HOURS,
    )


def _check_receipt_arrival(evidence: FillEvidence) -> CheckResult:
    if not evidence.has_receipt and not evidence.is_receipt_overdue:
        return _skip_check("receipt_missing", "awaiting_receipt")
    return _build_result("receipt_missing", not evidence.has_receipt)


def _check_receipt_uniqueness(evidence: FillEvidence) -> CheckResult:
    if not evidence.has_receipt:
        return _skip_check("duplicate_receipt", "awaiting_receipt")
    return _build_result("duplicate_receipt", evidence.is_receipt_duplicate)


def _check_opening_level(claim: FillClaim, evidence: FillEvidence) -> CheckResult:
    previous = evidence.previous_fill
    if evidence.tank_capacity_l <= 0:
        return _skip_check("opening_level_mismatch", "no_tank")
    if previous is None:
        return _skip_check("opening_level_mismatch", "no_previous_fill")
    if evidence.burn_rate_lph is None:
        return _skip_check("opening_level_mismatch", "no_burn_rate")
    run_hours = claim.hour_meter - previous.hour_meter
    if run_hours < 0:
        return _skip_check("opening_level_mismatch", "hour_meter_unusable")

    previous_level_l = convert_to_litres(previous.level_after_pct, evidence.tank_capacity_l)
    level_before_l = convert_to_litres(claim.level_before_pct, evidence.tank_capacity_l)
    balance = compute_balance(
        opening_l=previous_level_l,
        filled_l=0,
        closing_l=level_before_l,
        run_hours=run_hours,
        burn_rate_lph=evidence.burn_rate_lph,
        tank_capacity_l=evidence.tank_capacity_l,
    )
    return _build_result(
        "opening_level_mismatch",
        balance.is_finding,
        observed=level_before_l,
        expected=balance.expected_closing_l,
        tolerance=balance.tolerance_l,
        operands={
            "previousLevelLitres": previous_level_l,
            "runHours": run_hours,
            "burnRateLph": evidence.burn_rate_lph,
        },
    )


def _check_sensor_rise(claim: FillClaim, sensor: SensorEvidence | None) -> CheckResult:
    if sensor is None:
        return _skip_check("sensor_mismatch", "no_sensor_data")
    return _build_result(
        "sensor_mismatch",
        claim.litres - sensor.measured_l > sensor.tolerance_l + EPSILON,
        observed=sensor.measured_l,
        expected=claim.litres,
        tolerance=sensor.tolerance_l,
    )
