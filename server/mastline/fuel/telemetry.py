"""Reads a site's tank sensor samples."""

from datetime import datetime
from uuid import UUID

import numpy as np
from sqlalchemy import text
from sqlmodel import Session

from mastline.fuel.rules.series import Telemetry
from mastline.models.readings import IS_SENSOR_SAMPLE

SELECT_SITE_SAMPLES = f"""
    SELECT at, fuel_level_pct, CASE
        WHEN array_position(excluded_measures, 'dg_run_hours') IS NULL THEN dg_run_hours
    END AS run_hours
    FROM power_reading
    WHERE site_id = :site_id AND {IS_SENSOR_SAMPLE}
        AND array_position(excluded_measures, 'fuel_level_pct') IS NULL
"""

SELECT_WINDOW = text(f"""
    SELECT array_agg(date_part('epoch', at)), array_agg(fuel_level_pct), array_agg(run_hours)
    FROM (
        ({SELECT_SITE_SAMPLES} AND at < :start_at ORDER BY at DESC LIMIT :context_count)
        UNION ALL
        ({SELECT_SITE_SAMPLES} AND at BETWEEN :start_at AND :end_at)
        ORDER BY at
    ) AS sample
""")


def load_telemetry(
    session: Session, site_id: UUID, start_at: datetime, end_at: datetime, context_count: int
) -> Telemetry:
    """Load the valid samples from `start_at` to `end_at`, and `context_count` earlier ones."""
    parameters = {
        "site_id": site_id,
        "start_at": start_at,
        "end_at": end_at,
        "context_count": context_count,
    }
    columns = session.connection().execute(SELECT_WINDOW, parameters).one()
    return Telemetry(*(np.array(values or [], dtype=np.float64) for values in columns))
