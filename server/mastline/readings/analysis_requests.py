"""Tells the fuel analysis which sites have new data."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import text

from mastline.changes.context import WriteContext
from mastline.core.database import encode_rows

UPSERT_REQUESTS = text("""
    INSERT INTO analysis_request (site_id, earliest_at, is_routine)
    SELECT requested.*, :is_routine
    FROM json_to_recordset(CAST(:rows AS json)) AS requested (site_id uuid, at timestamptz)
    ON CONFLICT (site_id) DO UPDATE SET
        earliest_at = least(analysis_request.earliest_at, excluded.earliest_at),
        is_routine = analysis_request.is_routine AND excluded.is_routine
""")


def request_analysis(
    context: WriteContext, earliest_times: Mapping[UUID, datetime], *, is_routine: bool = False
) -> None:
    """`earliest_times` maps the id of each locked site to the event time of its oldest change."""
    rows = [{"site_id": site_id, "at": at} for site_id, at in earliest_times.items()]
    context.session.connection().execute(
        UPSERT_REQUESTS, {"rows": encode_rows(rows), "is_routine": is_routine}
    )
