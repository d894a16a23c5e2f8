"""What submitting an audit does beyond its checklist."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from mastline.assets.audits import record_asset_checks
from mastline.changes.context import UserWriteContext
from mastline.core.errors import InvalidInputError
from mastline.fuel.audits import record_fuel_audit
from mastline.models.assets import Asset
from mastline.models.sites import Site
from mastline.models.tasks import ScheduledTask, TaskSubmission
from mastline.tasks.schemas import AuditInput, SubmittedAudit
from mastline.tickets.creation import NewTicket, create_tickets

MAX_LISTED_ASSET_COUNT = 15
TANK_FIELDS = ("fuel_level_pct", "hour_meter")


def validate_audit(task: ScheduledTask, site: Site, audit: AuditInput | None) -> None:
    detail = f"task_id={task.id} has type={task.type!r} and tank_capacity_l={site.tank_capacity_l}"
    if task.type != "audit":
        if audit is not None:
            raise InvalidInputError("not_an_audit", "This task is not an audit", detail)
        return
    if audit is None:
        raise InvalidInputError("audit_required", "Check the site's assets", detail)
    # The tank may have been added while the auditor was offline, and their form had no such fields.
    if all(name in audit.model_fields_set and getattr(audit, name) is None for name in TANK_FIELDS):
        return
    if site.tank_capacity_l > 0 and audit.fuel_level_pct is None:
        raise InvalidInputError("fuel_level_required", "Enter the tank level", detail)
    if site.tank_capacity_l > 0 and audit.hour_meter is None:
        raise InvalidInputError("hour_meter_required", "Enter the generator hour meter", detail)


def record_audit(
    context: UserWriteContext,
    task: ScheduledTask,
    site: Site,
    audit: AuditInput,
    *,
    at: datetime,
    earlier_submissions: Sequence[TaskSubmission],
) -> SubmittedAudit:
    results, missing_assets = record_asset_checks(
        context, site, audit.assets, task_id=task.id, at=at
    )
    reported_ids = _collect_missing_asset_ids(earlier_submissions)
    unreported_assets = [asset for asset in missing_assets if asset.id not in reported_ids]
    ticket_id = _raise_ticket(context, site, unreported_assets) if unreported_assets else None

    fuel_level_pct = audit.fuel_level_pct if site.tank_capacity_l > 0 else None
    # A second submission would add a period of minutes and hide the ledger that matters.
    if fuel_level_pct is not None and audit.hour_meter is not None and not earlier_submissions:
        record_fuel_audit(
            context,
            task_id=task.id,
            site=site,
            at=at,
            fuel_level_pct=fuel_level_pct,
            hour_meter=audit.hour_meter,
        )
    return SubmittedAudit(
        fuel_level_pct=fuel_level_pct,
        hour_meter=audit.hour_meter,
        assets=results,
        missing_asset_ticket_id=ticket_id,
    )


def _collect_missing_asset_ids(submissions: Sequence[TaskSubmission]) -> set[UUID]:
    return {
        asset.asset_id
        for submission in submissions
        for asset in SubmittedAudit.model_validate(submission.audit).assets
        if asset.result == "missing"
    }


def _raise_ticket(context: UserWriteContext, site: Site, assets: Sequence[Asset]) -> UUID:
    lines = [f"{context.actor.name} could not find these during the audit:"]
    lines += [f"• {_describe_asset(asset)}" for asset in assets[:MAX_LISTED_ASSET_COUNT]]
    if len(assets) > MAX_LISTED_ASSET_COUNT:
        lines.append(f"The audit lists {len(assets) - MAX_LISTED_ASSET_COUNT} more.")
    is_single_asset = len(assets) == 1
    subject = assets[0].type if is_single_asset else f"{len(assets)} assets"
    ticket = NewTicket(
        site_id=site.id,
        title=f"{subject} missing at audit",
        description="\n".join(lines),
        severity="major",
        asset_id=assets[0].id if is_single_asset else None,
    )
    create_tickets(context, [ticket])
    return ticket.id


def _describe_asset(asset: Asset) -> str:
    parts = [asset.type, asset.make, f"serial {asset.serial}" if asset.serial else ""]
    return ", ".join(part for part in parts if part)
