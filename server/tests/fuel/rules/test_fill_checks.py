import json
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest

from mastline.fuel.rules.fill_checks import FillClaim, FillEvidence, SensorEvidence, check_fill

VECTORS = json.loads((Path(__file__).parents[2] / "vectors" / "fill_checks.json").read_text())
SHARED_CODES = {"level_mismatch", "hour_meter_decreased", "distance_exceeded"}

CLAIM = FillClaim(
    at=datetime(2026, 3, 10, tzinfo=UTC),
    litres=300,
    level_before_pct=20,
    level_after_pct=50,
    hour_meter=1100,
)
PREVIOUS = replace(CLAIM, at=CLAIM.at - timedelta(hours=200), level_after_pct=45, hour_meter=1000)


def run_checks(claim=CLAIM, **overrides):
    evidence = FillEvidence(**{"tank_capacity_l": 1000, "distance_m": 20, **overrides})
    return {check.code: check for check in check_fill(claim, evidence)}


def list_failures(checks):
    return [code for code, check in checks.items() if check.outcome == "failed"]


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_checks_that_the_app_repeats_match_the_vectors(vector):
    claim = FillClaim(
        CLAIM.at,
        vector["litres"],
        vector["levelBeforePct"],
        vector["levelAfterPct"],
        vector["hourMeter"],
    )
    previous_meter = vector["previousHourMeter"]
    previous = None if previous_meter is None else replace(PREVIOUS, hour_meter=previous_meter)

    checks = run_checks(
        claim,
        tank_capacity_l=vector["tankCapacityL"],
        distance_m=vector["distanceM"],
        previous_fill=previous,
    )

    shared_failures = [code for code in list_failures(checks) if code in SHARED_CODES]
    assert shared_failures == vector["expectedFlags"]


def test_consistent_fill_passes_every_check():
    checks = run_checks(previous_fill=PREVIOUS, burn_rate_lph=2.5, sensor=SensorEvidence(298, 40))

    assert {check.outcome for check in checks.values()} == {"passed"}


def test_passed_check_keeps_its_arithmetic():
    check = run_checks(replace(CLAIM, level_after_pct=45))["level_mismatch"]

    assert (check.outcome, check.observed, check.expected, check.tolerance) == (
        "passed",
        25,
        30,
        10,
    )


@pytest.mark.parametrize(
    ("evidence", "code"),
    [
        ({"is_location_mocked": True}, "location_mocked"),
        ({"is_site_archived": True}, "site_archived"),
        ({"is_receipt_duplicate": True}, "duplicate_receipt"),
        ({"has_receipt": False, "is_receipt_overdue": True}, "receipt_missing"),
        ({"tank_capacity_l": 0}, "exceeds_capacity"),
        ({"sensor": SensorEvidence(measured_l=200, tolerance_l=40)}, "sensor_mismatch"),
    ],
)
def test_adverse_evidence_fails_its_own_check_only(evidence, code):
    assert list_failures(run_checks(**evidence)) == [code]


@pytest.mark.parametrize(("litres", "outcome"), [(880, "passed"), (881, "failed")])
def test_litres_may_exceed_the_free_space_by_8_percent_of_capacity(litres, outcome):
    assert run_checks(replace(CLAIM, litres=litres))["exceeds_capacity"].outcome == outcome


@pytest.mark.parametrize(("hour_meter", "outcome"), [(1201, "passed"), (1201.1, "failed")])
def test_hour_meter_may_exceed_the_clock_by_one_hour(hour_meter, outcome):
    checks = run_checks(replace(CLAIM, hour_meter=hour_meter), previous_fill=PREVIOUS)

    assert checks["hour_meter_exceeds_elapsed"].outcome == outcome


def test_decreased_hour_meter_is_not_compared_with_the_clock():
    checks = run_checks(replace(CLAIM, hour_meter=900), previous_fill=PREVIOUS)

    assert checks["hour_meter_exceeds_elapsed"].skip_reason == "hour_meter_unusable"


def test_opening_level_below_the_expected_burn_fails():
    claim = replace(CLAIM, level_before_pct=10)

    check = run_checks(claim, previous_fill=PREVIOUS, burn_rate_lph=2.5)["opening_level_mismatch"]

    assert (check.outcome, check.observed, check.expected) == ("failed", 100, 200)
    assert check.tolerance == 92.77


def test_opening_level_check_names_the_missing_burn_rate():
    check = run_checks(previous_fill=PREVIOUS)["opening_level_mismatch"]

    assert (check.outcome, check.skip_reason) == ("skipped", "no_burn_rate")


def test_receipt_check_waits_for_the_timeout():
    assert run_checks(has_receipt=False)["receipt_missing"].skip_reason == "awaiting_receipt"
