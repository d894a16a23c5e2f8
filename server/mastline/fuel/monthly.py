"""Fuel by site for one calendar month, from daily figures and fills."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import DateTime, cast
from sqlmodel import Session, col, func, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from mastline.core.database import match_any
from mastline.core.months import get_next_month
from mastline.fuel.days import load_fuel_histories
from mastline.fuel.rules.consumption import get_midnight
from mastline.models.accounts import Region
from mastline.models.fuel import FuelFill
from mastline.models.sites import Site

SITES_PER_QUERY = 500


@dataclass(frozen=True)
class MonthlyFuel:
    """Rejected fills are left out. None means that nothing is known, as opposed to 0."""

    site_id: UUID
    site_code: str
    site_name: str
    fill_count: int
    recorded_l: float
    approved_l: float
    measured_l: float | None
    consumed_l: float | None
    lost_l: float | None
    run_hours: float | None
    day_count: int
    estimated_day_count: int


@dataclass(frozen=True)
class FillTotals:
    fill_count: int = 0
    recorded_l: float = 0
    approved_l: float = 0


def summarise_month(
    session: Session, site_ids: SelectOfScalar[UUID], month: date
) -> list[MonthlyFuel]:
    """Return the sites in code order, except those deleted before the month that holds `month`."""
    first_day = month.replace(day=1)
    stop_day = get_next_month(month)
    start_at, end_at = get_midnight(first_day, UTC), get_midnight(stop_day, UTC)
    sites = session.exec(
        select(col(Site.id), col(Site.code), col(Site.name), col(Region.time_zone))
        .join(Region, col(Region.id) == Site.region_id)
        .where(
            col(Site.id).in_(site_ids),
            or_(col(Site.archived_at).is_(None), col(Site.archived_at) >= start_at),
        )
        .order_by(col(Site.code_key), col(Site.id))
    ).all()

    summaries = []
    for offset in range(0, len(sites), SITES_PER_QUERY):
        chunk = sites[offset : offset + SITES_PER_QUERY]
        chunk_ids = [site_id for site_id, *_ in chunk]
        histories = load_fuel_histories(session, chunk_ids, start_at, end_at)
        fill_totals = _load_fill_totals(session, chunk_ids, first_day, stop_day)
        for site_id, code, name, time_zone in chunk:
            history = histories[site_id].narrow_to_period(start_at, end_at)
            totals = fill_totals.get(site_id, FillTotals())
            days = [
                figures
                for figures in history.compute_days(ZoneInfo(time_zone))
                if first_day <= figures.day < stop_day
            ]
            sensor_days = [
                figures for figures in history.sensor_days if first_day <= figures.day < stop_day
            ]
            summaries.append(
                MonthlyFuel(
                    site_id=site_id,
                    site_code=code,
                    site_name=name,
                    fill_count=totals.fill_count,
                    recorded_l=totals.recorded_l,
                    approved_l=totals.approved_l,
                    measured_l=_sum_known([figures.filled_l for figures in sensor_days]),
                    consumed_l=_sum_known([figures.litres for figures in days]),
                    lost_l=_sum_known([figures.lost_l for figures in sensor_days]),
                    run_hours=_sum_known([figures.run_hours for figures in sensor_days]),
                    day_count=len(days),
                    estimated_day_count=sum(figures.is_estimated for figures in days),
                )
            )
    return summaries


def _sum_known(values: Sequence[float]) -> float | None:
    return round(sum(values), 1) if values else None


def _load_fill_totals(
    session: Session, site_ids: Sequence[UUID], first_day: date, stop_day: date
) -> dict[UUID, FillTotals]:
    rows = session.exec(
        select(
            col(FuelFill.site_id),
            func.count(),
            func.sum(FuelFill.litres),
            func.sum(FuelFill.litres).filter(col(FuelFill.validation) == "approved"),
        )
        .join(Site, col(Site.id) == FuelFill.site_id)
        .join(Region, col(Region.id) == Site.region_id)
        .where(
            match_any(FuelFill.site_id, site_ids),
            FuelFill.validation != "rejected",
            FuelFill.at >= func.timezone(Region.time_zone, cast(first_day, DateTime())),
            FuelFill.at < func.timezone(Region.time_zone, cast(stop_day, DateTime())),
        )
        .group_by(col(FuelFill.site_id))
    )
    return {
        site_id: FillTotals(fill_count, round(recorded_l, 1), round(approved_l or 0, 1))
        for site_id, fill_count, recorded_l, approved_l in rows
    }
