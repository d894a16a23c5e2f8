"""Analyses a site's new tank telemetry and stores the results in place of the earlier ones."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import UTC, date, datetime, tzinfo
from typing import Any

import numpy as np
from sqlalchemy import delete, insert
from sqlmodel import col, select

from mastline.changes.context import WriteContext
from mastline.core.database import match_any
from mastline.core.schemas import MIN_TIMESTAMP
from mastline.fuel.alarms import clear_fault_alarm, raise_fault_alarm, raise_loss_alarm
from mastline.fuel.days import load_sensor_days
from mastline.fuel.evaluation import evaluate_fills
from mastline.fuel.rules.analysis import (
    CONTEXT_SAMPLES,
    WindowAnalysis,
    analyse_window,
    is_same_loss,
)
from mastline.fuel.rules.consumption import DayFigures
from mastline.fuel.rules.matching import MATCH_WINDOW_S, RecordedFill
from mastline.fuel.rules.series import Tank, Telemetry
from mastline.fuel.rules.steps import Step
from mastline.fuel.telemetry import load_telemetry
from mastline.models.fuel import FuelAnalysis, FuelFill, FuelLoss, SensorDay
from mastline.models.sites import Site
from mastline.readings.rules import MAX_TIME_AHEAD


def analyse_sensor(
    context: WriteContext, site: Site, analysis: FuelAnalysis, zone: tzinfo, new_data_from: datetime
) -> None:
    if site.tank_capacity_l <= 0:
        _store_fault(context, site, analysis, fault_since=None)
        return
    telemetry = load_telemetry(
        context.session, site.id, new_data_from, context.now + MAX_TIME_AHEAD, CONTEXT_SAMPLES
    )
    if len(telemetry.times_s) == 0:
        return
    fills = context.session.exec(
        select(FuelFill)
        .where(
            FuelFill.site_id == site.id,
            FuelFill.at >= _convert_to_time(telemetry.times_s[0] - MATCH_WINDOW_S),
        )
        .order_by(col(FuelFill.at), col(FuelFill.id))
    ).all()
    window = analyse_window(
        telemetry,
        new_data_from_s=new_data_from.timestamp(),
        recorded_fills=[
            RecordedFill(fill.at.timestamp(), fill.litres, fill.validation == "rejected")
            for fill in fills
        ],
        tank=Tank(site.tank_capacity_l, site.burn_rate_lph),
        zone=zone,
    )

    revised_from = _convert_to_time(max(window.revised_from_s, MIN_TIMESTAMP.timestamp()))
    _store_days(context, site, window.days, revised_from.astimezone(zone).date())
    _store_losses(context, site, window.losses, revised_from, zone)
    _store_fill_evidence(context, site, fills, window)
    _store_fault(context, site, analysis, _get_fault_start(analysis, telemetry, window))
    if window.level is not None:
        analysis.sensor_level_l = round(window.level.volume_l, 1)
        analysis.sensor_level_at = _convert_to_time(window.level.at_s)


def _convert_to_time(epoch_s: float) -> datetime:
    return datetime.fromtimestamp(epoch_s, UTC)


def _store_days(
    context: WriteContext, site: Site, days: Sequence[DayFigures], first_day: date
) -> None:
    stored_days = set(load_sensor_days(context.session, [site.id], first_day, date.max)[site.id])
    connection = context.session.connection()
    if outdated_days := [figures.day for figures in stored_days.difference(days)]:
        connection.execute(
            delete(SensorDay).where(
                col(SensorDay.site_id) == site.id, match_any(SensorDay.day, outdated_days)
            )
        )
    if new_days := [figures for figures in days if figures not in stored_days]:
        connection.execute(
            insert(SensorDay), [{"site_id": site.id, **asdict(figures)} for figures in new_days]
        )


def _store_losses(
    context: WriteContext, site: Site, steps: Sequence[Step], revised_from: datetime, zone: tzinfo
) -> None:
    """A loss that is found again keeps its record; one that new data explains is withdrawn."""
    unmatched_losses = {
        loss.id: loss
        for loss in context.session.exec(
            select(FuelLoss)
            .where(FuelLoss.site_id == site.id, FuelLoss.ended_at >= revised_from)
            .order_by(col(FuelLoss.ended_at))
        )
    }
    for step in steps:
        figures: dict[str, Any] = {
            "litres": round(step.litres, 1),
            "started_at": _convert_to_time(step.started_s),
            "ended_at": _convert_to_time(step.ended_s),
        }
        matches = [
            loss
            for loss in unmatched_losses.values()
            if is_same_loss(step, loss.started_at.timestamp(), loss.ended_at.timestamp())
        ]
        if matches:
            loss = unmatched_losses.pop(matches[0].id)
            if loss.model_dump(include=set(figures)) == figures:
                continue
            loss.sqlmodel_update(figures)
        else:
            loss = FuelLoss(site_id=site.id, detected_at=context.now, **figures)
            context.session.add(loss)
            raise_loss_alarm(context, site, loss, zone)
        context.record_change("fuelLoss", loss.id, site.id)

    for loss in unmatched_losses.values():
        context.session.delete(loss)
        context.record_removal("fuelLoss", loss.id, site.id)


def _store_fill_evidence(
    context: WriteContext, site: Site, fills: Sequence[FuelFill], window: WindowAnalysis
) -> None:
    changed_times = []
    for index, evidence in window.fill_evidence.items():
        fill = fills[index]
        figures = (evidence.measured_l, evidence.tolerance_l) if evidence else (None, None)
        if figures != (fill.measured_litres, fill.sensor_tolerance_litres):
            fill.measured_litres, fill.sensor_tolerance_litres = figures
            changed_times.append(fill.at)
    if changed_times:
        evaluate_fills(context, site, min(changed_times))


def _get_fault_start(
    analysis: FuelAnalysis, telemetry: Telemetry, window: WindowAnalysis
) -> datetime | None:
    if window.faults and window.faults[-1].recovered_s is None:
        started_at = _convert_to_time(window.faults[-1].started_s)
        return min(started_at, analysis.sensor_fault_since or started_at)
    # The generator's runs have left the window, but the level still has not moved.
    return analysis.sensor_fault_since if np.ptp(telemetry.levels_pct) == 0 else None


def _store_fault(
    context: WriteContext, site: Site, analysis: FuelAnalysis, fault_since: datetime | None
) -> None:
    if fault_since is not None and analysis.sensor_fault_since is None:
        raise_fault_alarm(context, site)
    elif fault_since is None and analysis.sensor_fault_since is not None:
        clear_fault_alarm(context, site)
    analysis.sensor_fault_since = fault_since
