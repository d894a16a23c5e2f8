"""Recording a fill, receiving its receipt, and deciding on it."""

from sqlmodel import func, select

from mastline.changes.context import UserWriteContext, WriteContext
from mastline.changes.mutations import require_unused_id
from mastline.core.geometry import compute_distance_m
from mastline.fuel.evaluation import evaluate_fills
from mastline.fuel.schemas import (
    FuelFillApproveMutation,
    FuelFillCreateMutation,
    FuelFillRejectMutation,
)
from mastline.models.fuel import FuelFill
from mastline.models.photos import Photo
from mastline.notifications.service import NotificationEvent, notify_users
from mastline.readings.analysis_requests import request_analysis
from mastline.readings.review import apply_decision, lock_for_review
from mastline.readings.schemas import RejectPayload
from mastline.sites.lookup import lock_site_for_evidence, lock_sites


def create_fill(context: UserWriteContext, mutation: FuelFillCreateMutation) -> None:
    payload = mutation.payload
    location = mutation.require_location()
    site = lock_site_for_evidence(context, payload.site_id)
    require_unused_id(context.session, FuelFill, payload.id)
    fill = FuelFill(
        **payload.model_dump(by_alias=False),
        org_id=context.org_id,
        user_id=context.actor.id,
        lat=location.lat,
        lng=location.lng,
        accuracy_m=location.accuracy_m,
        is_location_mocked=location.is_mocked,
        at=mutation.compute_effective_time(context.now),
        received_at=context.now,
        tank_capacity_l=site.tank_capacity_l,
        distance_m=round(compute_distance_m(site.lat, site.lng, location.lat, location.lng), 1),
        was_site_archived=site.archived_at is not None,
        validation="pending",
        checks=[],
    )
    context.session.add(fill)
    # A photo that already exists belongs to another record, and will not be uploaded again.
    reused_photo = context.session.get(Photo, fill.receipt_photo_id)
    if reused_photo is not None and reused_photo.org_id == context.org_id:
        fill.receipt_sha256 = reused_photo.sha256
        fill.is_receipt_duplicate = True
    evaluate_fills(context, site, fill.at)
    request_analysis(context, {site.id: fill.at})


def attach_receipt(context: WriteContext, photo: Photo) -> None:
    """Re-evaluate the fill that owns a newly stored `photo`, if the photo is its receipt."""
    site = lock_sites(context.session, [photo.site_id])[photo.site_id]
    fill = context.session.get_one(FuelFill, photo.owner_id, populate_existing=True)
    if fill.receipt_photo_id != photo.id or fill.receipt_sha256 is not None:
        return
    # Orders concurrent uploads of one image for different sites, so the second sees the first.
    context.session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(photo.sha256, 0))))
    earlier_fill_id = context.session.exec(
        select(FuelFill.id)
        .where(FuelFill.org_id == fill.org_id, FuelFill.receipt_sha256 == photo.sha256)
        .limit(1)
    ).first()
    fill.receipt_sha256 = photo.sha256
    fill.is_receipt_duplicate = earlier_fill_id is not None
    evaluate_fills(context, site, fill.at)


def decide_fill(
    context: UserWriteContext, mutation: FuelFillApproveMutation | FuelFillRejectMutation
) -> None:
    payload = mutation.payload
    fill, site = lock_for_review(context, FuelFill, payload.id)
    reject_reason = payload.reason if isinstance(payload, RejectPayload) else None
    decided_at = mutation.compute_effective_time(context.now)
    if not apply_decision(context, fill, reject_reason=reject_reason, decided_at=decided_at):
        return
    context.record_change("fuelFill", fill.id, site.id)
    evaluate_fills(context, site, fill.at)
    request_analysis(context, {site.id: fill.at})
    if reject_reason is not None:
        event = NotificationEvent(
            kind="fill_rejected",
            title=f"Fuel fill rejected at {site.code}",
            body=reject_reason,
            site_id=site.id,
            target_entity="fuelFill",
            target_id=fill.id,
            recipients=[fill.user_id],
        )
        notify_users(context, [event])
