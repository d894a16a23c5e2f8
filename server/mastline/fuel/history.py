"""What the replica does not hold: older fills, and the sensor's trace around a fill."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import literal, tuple_
from sqlmodel import Session, col

from mastline.changes.access import has_site_access
from mastline.changes.actor import Actor
from mastline.core.errors import NotFoundError
from mastline.fuel.fill_records import read_fill_records, select_fills
from mastline.fuel.rules.reconciliation import convert_to_litres
from mastline.fuel.schemas import FillTrace, FuelFillPage, TracePoint
from mastline.fuel.telemetry import load_telemetry
from mastline.models.fuel import FuelFill
from mastline.sites.lookup import get_readable_site

TRACE_MARGIN = timedelta(hours=4)


def read_fill_page(
    session: Session, actor: Actor, site_id: UUID, before_id: UUID | None, limit: int
) -> FuelFillPage:
    get_readable_site(session, actor, site_id)
    selection = (
        select_fills()
        .where(FuelFill.site_id == site_id)
        .order_by(col(FuelFill.at).desc(), col(FuelFill.id).desc())
        .limit(limit + 1)
    )
    if before_id is not None:
        last_fill = _get_readable_fill(session, actor, before_id)
        selection = selection.where(
            tuple_(col(FuelFill.at), col(FuelFill.id))
            < tuple_(literal(last_fill.at), literal(last_fill.id))
        )
    records = read_fill_records(session, actor, selection)
    return FuelFillPage(items=records[:limit], has_more=len(records) > limit)


def read_fill_trace(session: Session, actor: Actor, fill_id: UUID) -> FillTrace:
    actor.require_supervisor()
    fill = _get_readable_fill(session, actor, fill_id)
    telemetry = load_telemetry(
        session, fill.site_id, fill.at - TRACE_MARGIN, fill.at + TRACE_MARGIN, context_count=0
    )
    before_l = convert_to_litres(fill.level_before_pct, fill.tank_capacity_l)
    return FillTrace(
        points=[
            TracePoint(
                at=datetime.fromtimestamp(at_s, UTC),
                litres=round(convert_to_litres(level_pct, fill.tank_capacity_l), 1),
            )
            for at_s, level_pct in zip(telemetry.times_s, telemetry.levels_pct, strict=True)
        ],
        recorded_at=fill.at,
        recorded_before_litres=round(before_l, 1),
        recorded_after_litres=round(before_l + fill.litres, 1),
    )


def _get_readable_fill(session: Session, actor: Actor, fill_id: UUID) -> FuelFill:
    fill = session.get(FuelFill, fill_id)
    if fill is None or not has_site_access(session, actor.id, fill.site_id):
        raise NotFoundError(
            "fill_not_found",
            "This fuel fill is not available to you",
            f"fill_id={fill_id} does not exist or is out of scope",
        )
    return fill
