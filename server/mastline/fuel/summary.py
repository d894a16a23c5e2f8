"""Builds a site's `siteConsumption` record."""

from collections.abc import Mapping, Sequence
from datetime import UTC, date, datetime, timedelta, tzinfo

from mastline.changes.context import WriteContext
from mastline.core.schemas import MIN_TIMESTAMP
from mastline.fuel.days import load_fuel_histories
from mastline.fuel.rules.consumption import KnownLevel, get_midnight
from mastline.fuel.rules.forecast import (
    compute_daily_mean,
    compute_days_to_empty,
    compute_litres_to_bring,
    suggest_burn_rate,
)
from mastline.fuel.schemas import DayAmount, LatestValue, SiteConsumptionRecord, TankLevel
from mastline.models.fuel import FuelAnalysis
from mastline.readings.lookup import Period, load_latest_values
from mastline.readings.rules import MAX_TIME_AHEAD, Measure

CHART_DAY_COUNT = 30
# The sensor's level is a median of recent samples, so it trails a fill for this long.
SENSOR_LEVEL_DELAY = timedelta(hours=2)


def update_summary(
    context: WriteContext,
    analysis: FuelAnalysis,
    zone: tzinfo,
    new_data_from: datetime,
    *,
    is_routine: bool,
) -> None:
    record = _build_record(context, analysis, zone, new_data_from).model_dump(mode="json")
    if record != analysis.consumption:
        analysis.consumption = record
        context.record_change(
            "siteConsumption", analysis.site_id, analysis.site_id, is_routine=is_routine
        )


def _build_record(
    context: WriteContext, analysis: FuelAnalysis, zone: tzinfo, new_data_from: datetime
) -> SiteConsumptionRecord:
    site_id = analysis.site_id
    first_day = context.now.astimezone(zone).date() - timedelta(days=CHART_DAY_COUNT - 1)
    chart_days = [first_day + timedelta(days=index) for index in range(CHART_DAY_COUNT)]
    history = load_fuel_histories(
        context.session, [site_id], get_midnight(first_day, zone), context.now
    )[site_id]
    days = history.compute_days(zone)
    figures_by_day = {figures.day: figures for figures in days}
    chart = [figures_by_day.get(day) for day in chart_days]

    level = _choose_tank_level(analysis, history.known_levels)
    daily_mean_l = compute_daily_mean(days)
    days_to_empty = litres_to_bring = None
    if level is not None:
        days_to_empty = compute_days_to_empty(level.litres, analysis.tank_capacity_l, daily_mean_l)
        litres_to_bring = round(compute_litres_to_bring(level.litres, analysis.tank_capacity_l))

    previous = (
        SiteConsumptionRecord.model_validate(analysis.consumption) if analysis.consumption else None
    )

    def find_latest_value(measure: Measure) -> LatestValue | None:
        known: LatestValue | None = getattr(previous, measure) if previous else None
        # New data may be the rejection of the known value; its predecessor can be of any age.
        is_in_doubt = known is not None and known.at >= new_data_from
        period = Period(
            site_id=site_id,
            asset_id=None,
            start_at=MIN_TIMESTAMP if is_in_doubt else new_data_from,
            end_at=context.now + MAX_TIME_AHEAD,
        )
        [latest] = load_latest_values(context.session, measure, [period], is_any_asset=True)
        if latest is None:
            return None if is_in_doubt else known
        return LatestValue(value=latest.value, at=latest.at)

    return SiteConsumptionRecord(
        id=site_id,
        site_id=site_id,
        first_day=first_day,
        daily_litres=[figures.litres if figures else None for figures in chart],
        estimated_day_indices=[
            index for index, figures in enumerate(chart) if figures and figures.is_estimated
        ],
        fills=_list_amounts(chart_days, history.compute_filled_litres(zone)),
        losses=_list_amounts(
            chart_days, {figures.day: figures.lost_l for figures in history.sensor_days}
        ),
        tank_level=level,
        daily_mean_litres=None if daily_mean_l is None else round(daily_mean_l, 1),
        days_to_empty=None if days_to_empty is None else round(days_to_empty, 1),
        litres_to_bring=litres_to_bring,
        suggested_burn_rate_lph=suggest_burn_rate(days),
        sensor_fault_since=analysis.sensor_fault_since,
        grid_kwh=find_latest_value("grid_kwh"),
        dg_run_hours=find_latest_value("dg_run_hours"),
        battery_v=find_latest_value("battery_v"),
    )


def _choose_tank_level(
    analysis: FuelAnalysis, known_levels: Sequence[KnownLevel]
) -> TankLevel | None:
    if analysis.tank_capacity_l <= 0:
        return None
    level = None
    if analysis.sensor_level_l is not None and analysis.sensor_level_at is not None:
        level = TankLevel(
            litres=analysis.sensor_level_l, at=analysis.sensor_level_at, source="sensor"
        )
    if known_levels:
        recorded_at = datetime.fromtimestamp(known_levels[-1].at_s, UTC)
        if level is None or recorded_at > level.at - SENSOR_LEVEL_DELAY:
            recorded_l = round(known_levels[-1].volume_l, 1)
            level = TankLevel(litres=recorded_l, at=recorded_at, source="recorded")
    return level


def _list_amounts(days: Sequence[date], litres_by_day: Mapping[date, float]) -> list[DayAmount]:
    return [
        DayAmount(day_index=index, litres=round(litres_by_day[day], 1))
        for index, day in enumerate(days)
        if litres_by_day.get(day, 0) > 0
    ]
