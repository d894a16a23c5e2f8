"""Runs the fill checks against the stored evidence, whenever that evidence changes."""

from dataclasses import asdict
from datetime import datetime

from sqlmodel import col, select

from mastline.changes.context import WriteContext
from mastline.fuel.audits import reconcile_audits
from mastline.fuel.rules.fill_checks import (
    CheckResult,
    FillClaim,
    FillEvidence,
    SensorEvidence,
    check_fill,
)
from mastline.models.fuel import FuelFill
from mastline.models.readings import Validation
from mastline.models.sites import Site
from mastline.notifications.service import NotificationEvent, notify_users


def evaluate_fills(context: WriteContext, site: Site, from_at: datetime) -> None:
    """Re-evaluate the locked site's fills and audits from `from_at`: each depends on earlier ones.

    A person's decision stays; only the checks shown beside it change.
    """
    site_fills = select(FuelFill).where(FuelFill.site_id == site.id)
    previous_fill = context.session.exec(
        site_fills.where(FuelFill.at < from_at, FuelFill.validation != "rejected")
        .order_by(col(FuelFill.at).desc(), col(FuelFill.id).desc())
        .limit(1)
    ).first()
    fills = context.session.exec(
        site_fills.where(FuelFill.at >= from_at).order_by(col(FuelFill.at), col(FuelFill.id))
    ).all()

    events = []
    for fill in fills:
        was_flagged = fill.validation == "flagged"
        _apply_checks(
            context,
            fill,
            check_fill(_build_claim(fill), _build_evidence(site, fill, previous_fill)),
        )
        if fill.validation == "flagged" and not was_flagged:
            events.append(_build_flagged_event(site, fill))
        if fill.validation != "rejected":
            previous_fill = fill
    notify_users(context, events)
    reconcile_audits(context, site, from_at)


def _apply_checks(context: WriteContext, fill: FuelFill, checks: list[CheckResult]) -> None:
    stored_checks = [asdict(check) for check in checks]
    if stored_checks == fill.checks:
        return
    fill.checks = stored_checks
    if fill.decided_by is None:
        fill.validation = _derive_validation(fill, checks)
        fill.has_been_approved |= fill.validation == "approved"
    context.record_change("fuelFill", fill.id, fill.site_id)


def _derive_validation(fill: FuelFill, checks: list[CheckResult]) -> Validation:
    if any(check.outcome == "failed" for check in checks):
        return "flagged"
    return "pending" if fill.receipt_sha256 is None else "approved"


def _build_claim(fill: FuelFill) -> FillClaim:
    return FillClaim(
        fill.at, fill.litres, fill.level_before_pct, fill.level_after_pct, fill.hour_meter
    )


def _build_evidence(site: Site, fill: FuelFill, previous_fill: FuelFill | None) -> FillEvidence:
    sensor = None
    if fill.measured_litres is not None and fill.sensor_tolerance_litres is not None:
        sensor = SensorEvidence(fill.measured_litres, fill.sensor_tolerance_litres)
    return FillEvidence(
        tank_capacity_l=fill.tank_capacity_l,
        distance_m=fill.distance_m,
        burn_rate_lph=site.burn_rate_lph,
        previous_fill=_build_claim(previous_fill) if previous_fill else None,
        sensor=sensor,
        is_location_mocked=fill.is_location_mocked,
        is_site_archived=fill.was_site_archived,
        has_receipt=fill.receipt_sha256 is not None,
        is_receipt_overdue=fill.is_receipt_overdue,
        is_receipt_duplicate=fill.is_receipt_duplicate,
    )


def _build_flagged_event(site: Site, fill: FuelFill) -> NotificationEvent:
    return NotificationEvent(
        kind="fill_flagged",
        title=f"Fuel fill to review at {site.code}",
        body=f"A fill of {fill.litres:,.0f}\u00a0L at {site.name} did not pass its checks.",
        site_id=site.id,
        target_entity="fuelFill",
        target_id=fill.id,
        recipients="site_supervisors",
        deduplication_key=f"fill_flagged:{fill.id}",
    )
