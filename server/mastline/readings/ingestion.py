"""Checks and stores readings. One reading and a thousand take the same statements."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlmodel import col, select

from mastline.changes.context import WriteContext
from mastline.core.database import encode_rows, insert_rows, match_any
from mastline.core.schemas import MIN_TIMESTAMP
from mastline.models.readings import PowerReading, ReadingSource
from mastline.readings.analysis_requests import request_analysis
from mastline.readings.batches import create_batch
from mastline.readings.lookup import Period, load_latest_values
from mastline.readings.rules import (
    COUNTERS,
    CounterValue,
    Flag,
    Measure,
    Observation,
    check_reading,
    list_discredited_measures,
)

SELECT_STORED_INDICES = text("""
    SELECT incoming.ordinality - 1
    FROM ROWS FROM (
        json_to_recordset(CAST(:keys AS json)) AS (site_id uuid, asset_id uuid, at timestamptz)
    ) WITH ORDINALITY AS incoming, LATERAL (
        SELECT FROM power_reading
        WHERE site_id = incoming.site_id AND at = incoming.at AND source = :source
            AND asset_id IS NOT DISTINCT FROM incoming.asset_id
        LIMIT 1
    ) AS stored
""")

ADVANCE_LAST_DATA_TIMES = text("""
    UPDATE site SET last_data_at = latest.at
    FROM json_to_recordset(CAST(:rows AS json)) AS latest (site_id uuid, at timestamptz)
    WHERE site.id = ANY(CAST(:site_ids AS uuid[])) AND site.id = latest.site_id
        AND (site.last_data_at IS NULL OR site.last_data_at < latest.at)
    RETURNING site.id
""")

MeterKey = tuple[UUID, UUID | None]


@dataclass(slots=True, kw_only=True)
class IncomingReading:
    site_id: UUID
    observation: Observation
    id: UUID = field(default_factory=uuid4)
    asset_id: UUID | None = None
    lat: float | None = None
    lng: float | None = None

    @property
    def meter_key(self) -> MeterKey:
        return self.site_id, self.asset_id


def ingest_readings(
    context: WriteContext, readings: Iterable[IncomingReading], source: ReadingSource
) -> None:
    """Store the `readings` that are not replays. The caller has locked their sites."""
    new_readings = _discard_replays(context, readings, source)
    if not new_readings:
        return
    batch_id = create_batch(context)
    rows = [
        _build_row(reading, flags, source, batch_id, context.actor_id)
        for reading, flags in zip(new_readings, _check_readings(context, new_readings), strict=True)
    ]
    if source == "integration":
        _group_flagged_rows(context, [row for row in rows if row["flags"]])
    insert_rows(context.session, PowerReading, rows)
    for row in rows:
        if row["is_replicated"]:
            context.record_change("powerReading", row["id"], row["site_id"])

    is_routine = source == "integration"
    _advance_last_data_times(context, new_readings, is_routine)
    earliest_times = {reading.site_id: reading.observation.at for reading in reversed(new_readings)}
    request_analysis(context, earliest_times, is_routine=is_routine)


def _discard_replays(
    context: WriteContext, readings: Iterable[IncomingReading], source: ReadingSource
) -> list[IncomingReading]:
    """Return the first of each event that is not stored yet, in time order."""
    events: dict[tuple[MeterKey, datetime], IncomingReading] = {}
    for reading in sorted(readings, key=lambda reading: reading.observation.at):
        events.setdefault((reading.meter_key, reading.observation.at), reading)
    keys = [
        {"site_id": site_id, "asset_id": asset_id, "at": at} for (site_id, asset_id), at in events
    ]
    stored_indices = set(
        context.session.connection().scalars(
            SELECT_STORED_INDICES, {"keys": encode_rows(keys), "source": source}
        )
    )
    return [reading for index, reading in enumerate(events.values()) if index not in stored_indices]


def _check_readings(context: WriteContext, readings: Sequence[IncomingReading]) -> list[list[Flag]]:
    stored_baselines = {
        counter: _load_stored_baselines(context, readings, counter) for counter in COUNTERS
    }
    meter_baselines: dict[MeterKey, dict[Measure, CounterValue]] = {}
    results = []
    for index, reading in enumerate(readings):
        observation = reading.observation
        baselines = meter_baselines.setdefault(reading.meter_key, {})
        for counter in COUNTERS:
            if stored_baseline := stored_baselines[counter].get(index):
                baselines[counter] = stored_baseline
        flags = check_reading(observation, baselines, context.now)
        discredited_measures = list_discredited_measures(flags)
        for counter in COUNTERS:
            if counter in observation.values and counter not in discredited_measures:
                baselines[counter] = CounterValue(observation.values[counter], observation.at)
        results.append(flags)
    return results


def _load_stored_baselines(
    context: WriteContext, readings: Sequence[IncomingReading], counter: Measure
) -> Mapping[int, CounterValue | None]:
    """Look back from each reading only as far as the one before it, so no row is read twice."""
    previous_times: dict[MeterKey, datetime] = {}
    periods: dict[int, Period] = {}
    for index, reading in enumerate(readings):
        if counter in reading.observation.values:
            periods[index] = {
                "site_id": reading.site_id,
                "asset_id": reading.asset_id,
                "start_at": previous_times.get(reading.meter_key, MIN_TIMESTAMP),
                "end_at": reading.observation.at,
            }
            previous_times[reading.meter_key] = reading.observation.at
    values = load_latest_values(context.session, counter, list(periods.values()))
    return dict(zip(periods, values, strict=True))


def _build_row(
    reading: IncomingReading,
    flags: list[Flag],
    source: ReadingSource,
    batch_id: UUID,
    user_id: UUID | None,
) -> dict[str, Any]:
    return {
        "id": reading.id,
        "batch_id": batch_id,
        "site_id": reading.site_id,
        "asset_id": reading.asset_id,
        "user_id": user_id,
        "source": source,
        "at": reading.observation.at,
        **{str(measure): value for measure, value in reading.observation.values.items()},
        "lat": reading.lat,
        "lng": reading.lng,
        "distance_m": reading.observation.distance_m,
        "validation": "flagged" if flags else "approved",
        "has_been_approved": not flags,
        "flags": [flag._asdict() for flag in flags] or None,
        "excluded_measures": list_discredited_measures(flags) or None,
        "is_replicated": source == "manual",
        "repeat_count": 0,
    }


def _group_flagged_rows(context: WriteContext, rows: Sequence[dict[str, Any]]) -> None:
    """Keep one undecided queue entry per site and set of failed rules; the rest are its repeats."""
    if not rows:
        return
    stored_entries = {
        _build_queue_key(entry.site_id, entry.flags or []): entry
        for entry in context.session.exec(
            select(PowerReading).where(
                match_any(PowerReading.site_id, {row["site_id"] for row in rows}),
                col(PowerReading.is_replicated),
                PowerReading.source == "integration",
                PowerReading.validation == "flagged",
            )
        )
    }
    groups: dict[tuple[UUID, frozenset[str]], list[dict[str, Any]]] = {}
    for row in rows:
        groups.setdefault(_build_queue_key(row["site_id"], row["flags"]), []).append(row)

    for key, group in groups.items():
        latest_at = group[-1]["at"]
        if entry := stored_entries.get(key):
            entry_id, repeats = entry.id, group
            entry.repeat_count += len(repeats)
            entry.last_repeated_at = max(latest_at, entry.last_repeated_at or entry.at)
            context.record_change("powerReading", entry.id, entry.site_id, is_routine=True)
        else:
            entry_id, repeats = group[0]["id"], group[1:]
            group[0].update(
                is_replicated=True,
                repeat_count=len(repeats),
                last_repeated_at=latest_at if repeats else None,
            )
        for row in repeats:
            row["queue_entry_id"] = entry_id


def _build_queue_key(site_id: UUID, flags: list[dict[str, Any]]) -> tuple[UUID, frozenset[str]]:
    return site_id, frozenset(flag["code"] for flag in flags)


def _advance_last_data_times(
    context: WriteContext, readings: Sequence[IncomingReading], is_routine: bool
) -> None:
    latest_times = {
        reading.site_id: min(reading.observation.at, context.now) for reading in readings
    }
    rows = [{"site_id": site_id, "at": at} for site_id, at in latest_times.items()]
    for site_id in context.session.connection().scalars(
        ADVANCE_LAST_DATA_TIMES, {"site_ids": list(latest_times), "rows": encode_rows(rows)}
    ):
        context.record_change("site", site_id, site_id, is_routine=is_routine)
