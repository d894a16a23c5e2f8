"""Finds the latest valid value of a measure."""

from collections.abc import Sequence
from datetime import datetime
from typing import TypedDict
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import Session

from mastline.readings.rules import CounterValue, Measure

# The scan stops at the first valid row, or at the first row before the period. With BETWEEN, the
# planner expects few rows, and sorts the site's whole history instead of following the index.
SELECT_LATEST_VALUES = """
    SELECT latest.value, latest.at
    FROM ROWS FROM (
        json_to_recordset(CAST(:periods AS json))
            AS (site_id uuid, asset_id uuid, start_at timestamptz, end_at timestamptz)
    ) WITH ORDINALITY AS period
    LEFT JOIN LATERAL (
        SELECT {measure} AS value, at
        FROM power_reading
        WHERE site_id = period.site_id AND at <= period.end_at AND (
            at < period.start_at
            OR (:is_any_asset OR asset_id IS NOT DISTINCT FROM period.asset_id)
                AND {measure} IS NOT NULL
                AND array_position(excluded_measures, '{measure}') IS NULL
        )
        ORDER BY at DESC
        LIMIT 1
    ) AS latest ON latest.at >= period.start_at
    ORDER BY period.ordinality
"""


class Period(TypedDict):
    site_id: UUID
    asset_id: UUID | None
    start_at: datetime
    end_at: datetime


def load_latest_values(
    session: Session, measure: Measure, periods: Sequence[Period], *, is_any_asset: bool = False
) -> list[CounterValue | None]:
    """Return the latest valid value within each of `periods`, in one query."""
    if not periods:
        return []
    rows = session.connection().execute(
        text(SELECT_LATEST_VALUES.format(measure=measure)),
        {"periods": to_json(periods).decode(), "is_any_asset": is_any_asset},
    )
    return [None if at is None else CounterValue(value, at) for value, at in rows]
