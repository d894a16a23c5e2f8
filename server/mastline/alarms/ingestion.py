"""The one path for raising and clearing alarms.

Its number of statements does not depend on the number of events.
"""

from collections.abc import Iterable, Sequence
from dataclasses import fields
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text

from mastline.alarms.auto_tickets import update_tickets
from mastline.alarms.rules import AlarmEvent, AlarmKey, AlarmOutcome, AlarmState, apply_event
from mastline.changes.context import WriteContext
from mastline.core.database import encode_rows
from mastline.notifications.service import NotificationEvent, notify_users

STATE_COLUMNS = ", ".join(field.name for field in fields(AlarmState))

SELECT_LATEST_ALARMS = text(f"""
    SELECT latest.*
    FROM json_to_recordset(CAST(:keys AS json)) AS key (site_id uuid, code text, asset_id uuid),
    LATERAL (
        SELECT {STATE_COLUMNS} FROM alarm
        WHERE site_id = key.site_id AND code = key.code
            AND asset_id IS NOT DISTINCT FROM key.asset_id
        ORDER BY cleared_at DESC NULLS FIRST LIMIT 1
    ) AS latest
""")

SAVE_ALARMS = text(f"""
    WITH updated_sites AS (
        UPDATE site
        SET last_data_at = greatest(
            last_data_at, CAST(CAST(:data_times AS jsonb) ->> CAST(id AS text) AS timestamptz)
        )
        WHERE id = ANY(CAST(:data_site_ids AS uuid[]))
    )
    INSERT INTO alarm (org_id, {STATE_COLUMNS})
    SELECT :org_id, {STATE_COLUMNS}
    FROM json_populate_recordset(CAST(NULL AS alarm), CAST(:rows AS json))
    ON CONFLICT (id) DO UPDATE SET
        severity = excluded.severity,
        message = excluded.message,
        last_raised_at = excluded.last_raised_at,
        is_raise_time_estimated = excluded.is_raise_time_estimated,
        occurrence_count = excluded.occurrence_count,
        cleared_at = excluded.cleared_at,
        last_cleared_at = excluded.last_cleared_at,
        acknowledged_by = excluded.acknowledged_by,
        acknowledged_at = excluded.acknowledged_at
""")


def ingest_alarm_events(
    context: WriteContext, events: Sequence[AlarmEvent], *, is_site_data: bool = True
) -> list[AlarmOutcome]:
    """Apply `events` in order and return one outcome each. The caller has locked their sites.

    `is_site_data` is false for events that do not show that the site is reporting; they leave
    `last_data_at` as it is.
    """
    if not events:
        return []
    context.session.flush()
    latest_alarms = _load_latest_alarms(context, {event.key for event in events})
    outcomes = []
    for event in events:
        key = event.key
        outcome = apply_event(latest_alarms.get(key), event, context.now)
        latest_alarms[key] = outcome.alarm
        outcomes.append(outcome)

    data_times = _compute_data_times(events, context.now) if is_site_data else {}
    _save_alarms(context, outcomes, data_times)
    _notify_of_critical_alarms(context, outcomes)
    update_tickets(context, outcomes)
    return outcomes


def _load_latest_alarms(
    context: WriteContext, keys: Iterable[AlarmKey]
) -> dict[AlarmKey, AlarmState]:
    key_rows = [
        {"site_id": site_id, "code": code, "asset_id": asset_id} for site_id, code, asset_id in keys
    ]
    rows = context.session.connection().execute(
        SELECT_LATEST_ALARMS, {"keys": encode_rows(key_rows)}
    )
    alarms = [AlarmState(*row) for row in rows.all()]
    return {(alarm.site_id, alarm.code, alarm.asset_id): alarm for alarm in alarms}


def _compute_data_times(events: Sequence[AlarmEvent], now: datetime) -> dict[UUID, datetime]:
    data_times: dict[UUID, datetime] = {}
    for event in events:
        at = event.compute_time(now)
        data_times[event.site.id] = max(at, data_times.get(event.site.id, at))
    return data_times


def _save_alarms(
    context: WriteContext, outcomes: Sequence[AlarmOutcome], data_times: dict[UUID, datetime]
) -> None:
    # In event order, a cleared alarm leaves the unique index before its successor enters it.
    alarms = {outcome.alarm.id: outcome.alarm for outcome in outcomes}
    context.session.connection().execute(
        SAVE_ALARMS,
        {
            "org_id": context.org_id,
            "rows": encode_rows(list(alarms.values())),
            "data_site_ids": list(data_times),
            "data_times": to_json(data_times).decode(),
        },
    )
    for kind, _, alarm in outcomes:
        is_routine = kind in ("repeated", "ignored")
        context.record_change("alarm", alarm.id, alarm.site_id, is_routine=is_routine)
        context.record_change("site", alarm.site_id, alarm.site_id, is_routine=is_routine)


def _notify_of_critical_alarms(context: WriteContext, outcomes: Sequence[AlarmOutcome]) -> None:
    notifications = [
        NotificationEvent(
            kind="critical_alarm",
            title=f"Critical alarm at {event.site.code}",
            body=event.message or event.code,
            site_id=alarm.site_id,
            target_entity="alarm",
            target_id=alarm.id,
            recipients="site_users",
            deduplication_key=f"alarm:{alarm.site_id}:{alarm.code}",
        )
        for kind, event, alarm in outcomes
        if kind in ("raised", "escalated") and event.severity == "critical"
    ]
    notify_users(context, notifications)
