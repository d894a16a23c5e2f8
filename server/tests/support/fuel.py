"""Factories for fills, readings and tank telemetry."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import numpy as np

from mastline.core.database import open_session
from mastline.fuel.jobs import analyse_fuel


def get_hours_ago(hours):
    return datetime.now(UTC) - timedelta(hours=hours)


def build_fill(site, **fields):
    return {
        "id": str(uuid4()),
        "siteId": site["id"],
        "litres": 300,
        "levelBeforePct": 20,
        "levelAfterPct": 50,
        "hourMeter": 1000,
        "receiptPhotoId": str(uuid4()),
        **fields,
    }


def create_fill(device, site, at=None, **fields):
    """Return the fill's create payload."""
    fill = build_fill(site, **fields)
    device.apply("fuelFill.create", fill, occurredAt=at or datetime.now(UTC))
    return fill


def list_flag_codes(record):
    return [flag["code"] for flag in record["flags"]]


def build_reading(site, at, **measures):
    return {"siteCode": site["code"], "at": at, **measures}


def post_readings(integration_client, readings):
    response = integration_client.post("/integration/readings", {"readings": readings})
    assert response.status_code == 200, response.text
    return response.json()["results"]


def build_trace_readings(site, trace):
    telemetry = trace.build_telemetry()
    return [
        build_reading(site, datetime.fromtimestamp(at_s, UTC), fuelLevelPct=level, dgRunHours=hours)
        for at_s, level, hours in np.column_stack(
            [telemetry.times_s, telemetry.levels_pct, telemetry.run_hours]
        ).tolist()
    ]


def run_fuel_analysis(now=None):
    with open_session() as session:
        analyse_fuel(session, now or datetime.now(UTC))
