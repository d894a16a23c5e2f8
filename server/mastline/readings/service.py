"""Manual readings, and decisions on readings."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlmodel import col, select

from mastline.changes.context import UserWriteContext
from mastline.changes.mutations import require_unused_id
from mastline.core.errors import NotFoundError
from mastline.core.geometry import compute_distance_m
from mastline.models.readings import PowerReading
from mastline.notifications.service import NotificationEvent, notify_users
from mastline.readings.analysis_requests import request_analysis
from mastline.readings.batches import create_batch
from mastline.readings.ingestion import IncomingReading, ingest_readings
from mastline.readings.review import apply_decision, lock_for_review
from mastline.readings.rules import MEASURES, Flag, Observation, list_discredited_measures
from mastline.readings.schemas import (
    PowerReadingApproveMutation,
    PowerReadingCreateMutation,
    PowerReadingRejectMutation,
    RejectPayload,
)
from mastline.sites.lookup import lock_site_for_evidence
from mastline.sites.references import require_site_asset

# A phone's time is not clamped to the server's, so that a wrong clock is flagged.
MAX_STORED_TIME_AHEAD = timedelta(days=1)


def create_reading(context: UserWriteContext, mutation: PowerReadingCreateMutation) -> None:
    payload = mutation.payload
    location = mutation.require_location()
    site = lock_site_for_evidence(context, payload.site_id)
    require_unused_id(context.session, PowerReading, payload.id)
    require_site_asset(context.session, site.id, payload.asset_id)
    at = mutation.compute_effective_time(context.now + MAX_STORED_TIME_AHEAD)
    observation = Observation(
        at=_find_unused_time(context, site.id, at),
        values=payload.get_values(),
        distance_m=round(compute_distance_m(site.lat, site.lng, location.lat, location.lng), 1),
    )
    reading = IncomingReading(
        id=payload.id,
        site_id=site.id,
        asset_id=payload.asset_id,
        observation=observation,
        lat=location.lat,
        lng=location.lng,
    )
    ingest_readings(context, [reading], "manual")


def decide_reading(
    context: UserWriteContext, mutation: PowerReadingApproveMutation | PowerReadingRejectMutation
) -> None:
    payload = mutation.payload
    reading, site = lock_for_review(context, PowerReading, payload.id)
    if not reading.is_replicated:
        raise NotFoundError(
            "record_not_found",
            "This reading is not in the validation queue",
            f"reading_id={reading.id} has is_replicated=False",
        )
    reject_reason = payload.reason if isinstance(payload, RejectPayload) else None
    decided_at = mutation.compute_effective_time(context.now)
    if not apply_decision(context, reading, reject_reason=reject_reason, decided_at=decided_at):
        return
    reading.batch_id = create_batch(context)
    reading.excluded_measures = _list_excluded_measures(reading)
    _copy_decision_to_repeats(context, reading)
    context.record_change("powerReading", reading.id, site.id)
    if reject_reason is not None and reading.user_id is not None:
        event = NotificationEvent(
            kind="reading_rejected",
            title=f"Reading rejected at {site.code}",
            body=reject_reason,
            site_id=site.id,
            target_entity="powerReading",
            target_id=reading.id,
            recipients=[reading.user_id],
        )
        notify_users(context, [event])


def _find_unused_time(context: UserWriteContext, site_id: UUID, at: datetime) -> datetime:
    """Ingestion takes an equal time for a replay, but a manual reading with a new id is none."""
    statement = select(PowerReading.id).where(
        PowerReading.site_id == site_id, PowerReading.source == "manual"
    )
    while context.session.exec(statement.where(PowerReading.at == at)).first() is not None:
        at += timedelta.resolution
    return at


def _list_excluded_measures(reading: PowerReading) -> list[str] | None:
    if reading.validation == "approved":
        return None
    if reading.source == "manual":
        return list(MEASURES)
    return list(list_discredited_measures([Flag(**flag) for flag in reading.flags or []]))


def _copy_decision_to_repeats(context: UserWriteContext, entry: PowerReading) -> None:
    repeat_times = context.session.connection().scalars(
        update(PowerReading)
        .where(col(PowerReading.queue_entry_id) == entry.id)
        .values(
            batch_id=entry.batch_id,
            validation=entry.validation,
            reject_reason=entry.reject_reason,
            decided_by=entry.decided_by,
            decided_at=entry.decided_at,
            has_been_approved=entry.has_been_approved,
            excluded_measures=entry.excluded_measures,
        )
        .returning(col(PowerReading.at))
    )
    request_analysis(context, {entry.site_id: min([entry.at, *repeat_times])})
