"""Tells the fuel analysis which sites have new data."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import text

from mastline.changes.context import WriteContext

UPSERT_REQUESTS = text("""
    INSERT INTO analysis_request (site_id, earliest_at, is_routine)
    SELECT requested.*, :is_routine
    FROM unnest(CAST(:site_ids AS uuid[]), CAST(:times AS timestamptz[])) AS requested
    ON CONFLICT (site_id) DO UPDATE SET
        earliest_at = least(analysis_request.earliest_at, excluded.earliest_at),
        is_routine = analysis_request.is_routine AND excluded.is_routine
""")


def request_analysis(
    context: WriteContext, earliest_times: Mapping[UUID, datetime], *, is_routine: bool = False
) -> None:
    """`earliest_times` maps the id of each locked site to the event time of its oldest change."""
    context.session.connection().execute(
        UPSERT_REQUESTS,
        {
            "site_ids": list(earliest_times),
            "times": list(earliest_times.values()),
            "is_routine": is_routine,
        },
    )
