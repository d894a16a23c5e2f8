"""The fuel side of audits: each is reconciled against the site's previous one."""

from collections.abc import Sequence
from datetime import datetime
from itertools import pairwise
from uuid import UUID

from sqlmodel import col, select

from mastline.changes.context import WriteContext
from mastline.fuel.rules.reconciliation import compute_balance, convert_to_litres
from mastline.fuel.schemas import AuditLedger, LedgerFill, LedgerResult
from mastline.models.fuel import FuelAudit, FuelFill
from mastline.models.sites import Site
from mastline.readings.analysis_requests import request_analysis


def record_fuel_audit(
    context: WriteContext,
    *,
    task_id: UUID,
    site: Site,
    at: datetime,
    fuel_level_pct: float,
    hour_meter: float,
) -> FuelAudit:
    """Store an audit's readings and its ledger. The caller has locked `site`."""
    audit = FuelAudit(
        site_id=site.id,
        task_id=task_id,
        user_id=context.actor_id,
        at=at,
        fuel_level_pct=fuel_level_pct,
        hour_meter=hour_meter,
        tank_capacity_l=site.tank_capacity_l,
    )
    context.session.add(audit)
    context.record_change("fuelAudit", audit.id, site.id)
    reconcile_audits(context, site, at)
    request_analysis(context, {site.id: at})
    return audit


def reconcile_audits(context: WriteContext, site: Site, from_at: datetime) -> None:
    """Recompute the ledgers from `from_at` onwards, and those that waited for a burn rate."""
    audits = context.session.exec(
        select(FuelAudit)
        .where(FuelAudit.site_id == site.id)
        .order_by(col(FuelAudit.at), col(FuelAudit.id))
    ).all()
    periods = [
        (opening, closing)
        for opening, closing in pairwise(audits)
        if closing.at >= from_at or (site.burn_rate_lph is not None and _lacks_burn_rate(closing))
    ]
    if not periods:
        return
    fills = context.session.exec(
        select(FuelFill)
        .where(
            FuelFill.site_id == site.id,
            FuelFill.at > periods[0][0].at,
            FuelFill.validation != "rejected",
        )
        .order_by(col(FuelFill.at), col(FuelFill.id))
    ).all()
    for opening, closing in periods:
        period_fills = [fill for fill in fills if opening.at < fill.at <= closing.at]
        ledger = _build_ledger(opening, closing, period_fills, site.burn_rate_lph)
        stored_ledger = ledger.model_dump(mode="json")
        if stored_ledger != closing.ledger:
            closing.ledger = stored_ledger
            context.record_change("fuelAudit", closing.id, site.id)


def _lacks_burn_rate(audit: FuelAudit) -> bool:
    return (
        audit.ledger is not None
        and AuditLedger.model_validate(audit.ledger).missing_input == "no_burn_rate"
    )


def _build_ledger(
    opening: FuelAudit, closing: FuelAudit, fills: Sequence[FuelFill], burn_rate_lph: float | None
) -> AuditLedger:
    lines = [
        LedgerFill(
            id=fill.id,
            user_id=fill.user_id,
            at=fill.at,
            litres=fill.litres,
            is_approved=fill.validation == "approved",
        )
        for fill in fills
    ]
    opening_l = convert_to_litres(opening.fuel_level_pct, opening.tank_capacity_l)
    closing_l = convert_to_litres(closing.fuel_level_pct, closing.tank_capacity_l)
    filled_l = sum(line.litres for line in lines if line.is_approved)
    run_hours = closing.hour_meter - opening.hour_meter
    ledger = AuditLedger(
        opening_at=opening.at,
        opening_litres=round(opening_l, 1),
        opening_hour_meter=opening.hour_meter,
        fills=lines,
        filled_litres=round(filled_l, 1),
        closing_litres=round(closing_l, 1),
        consumed_litres=round(opening_l + filled_l - closing_l, 1),
        run_hours=round(run_hours, 2),
        result=None,
        missing_input=None,
        is_provisional=not all(line.is_approved for line in lines),
    )
    if opening.tank_capacity_l <= 0 or closing.tank_capacity_l <= 0:
        ledger.missing_input = "no_tank"
    elif run_hours < 0:
        ledger.missing_input = "hour_meter_unusable"
    elif burn_rate_lph is None:
        ledger.missing_input = "no_burn_rate"
    else:
        balance = compute_balance(
            opening_l=opening_l,
            filled_l=filled_l,
            closing_l=closing_l,
            run_hours=run_hours,
            burn_rate_lph=burn_rate_lph,
            tank_capacity_l=closing.tank_capacity_l,
        )
        ledger.result = LedgerResult(
            burn_rate_lph=burn_rate_lph,
            expected_burn_litres=round(balance.expected_burn_l, 1),
            expected_closing_litres=round(balance.expected_closing_l, 1),
            unexplained_litres=round(balance.unexplained_l, 1),
            tolerance_litres=round(balance.tolerance_l, 1),
            is_finding=balance.is_finding,
        )
    return ledger
