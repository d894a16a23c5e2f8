from datetime import datetime

import pytest

from mastline.core.geometry import MAX_SITE_DISTANCE_M, compute_distance_m
from mastline.sites.rules import compute_health_score
from tests.support.vectors import parametrize_vectors


@parametrize_vectors("health")
def test_health_score(case):
    counts = {severity: case[f"{severity}Count"] for severity in ("critical", "major", "minor")}
    last_data_at = datetime.fromisoformat(case["lastDataAt"] or case["createdAt"])

    score = compute_health_score(counts, last_data_at, datetime.fromisoformat(case["now"]))

    assert score == case["expectedScore"]


@parametrize_vectors("distance")
def test_distance(case):
    origin, destination = case["origin"], case["destination"]

    distance_m = compute_distance_m(
        origin["lat"], origin["lng"], destination["lat"], destination["lng"]
    )

    assert distance_m == pytest.approx(case["expectedDistanceM"], abs=case["toleranceM"])
    assert (distance_m > MAX_SITE_DISTANCE_M) == case["expectedIsFar"]
