"""Brings fuel figures up to date. Each site has its own transaction, so locks stay short."""

import logging
from collections.abc import Callable, Iterable
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlmodel import Session, col, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from mastline.changes.context import WriteContext
from mastline.core.jobs import Job
from mastline.core.limits import RETENTION_PERIOD
from mastline.fuel.evaluation import evaluate_fills
from mastline.fuel.rules.fill_checks import RECEIPT_TIMEOUT
from mastline.fuel.sensor_analysis import analyse_sensor
from mastline.fuel.summary import update_summary
from mastline.models.accounts import Region
from mastline.models.fuel import FuelAnalysis, FuelFill
from mastline.models.readings import AnalysisRequest
from mastline.models.sites import Site
from mastline.sites.lookup import get_site_time_zone, lock_sites

logger = logging.getLogger(__name__)


def analyse_fuel(session: Session, now: datetime) -> None:
    """Flag overdue receipts, and analyse every site with new data or changed tank settings."""
    overdue_site_ids = [fill.site_id for fill in session.exec(_select_overdue_fills(now))]
    _process_sites(session, now, overdue_site_ids, _flag_overdue_receipts)
    requested_site_ids = session.exec(select(AnalysisRequest.site_id)).all()
    _process_sites(
        session, now, [*requested_site_ids, *_list_reconfigured_site_ids(session)], _analyse_site
    )


def analyse_field_work(session: Session, now: datetime) -> None:
    """Analyse the sites where a person waits for the result of what they entered."""
    requested_site_ids = session.exec(
        select(AnalysisRequest.site_id).where(~col(AnalysisRequest.is_routine))
    ).all()
    _process_sites(
        session, now, [*requested_site_ids, *_list_reconfigured_site_ids(session)], _analyse_site
    )


def _process_sites(
    session: Session,
    now: datetime,
    site_ids: Iterable[UUID],
    process_site: Callable[[WriteContext, Site], None],
) -> None:
    """Attempt every site, then raise if any failed; its work stays due for the next run."""
    failed_site_ids = []
    for site_id in dict.fromkeys(site_ids):
        session.expunge_all()
        try:
            site = lock_sites(session, [site_id])[site_id]
            context = WriteContext(session=session, org_id=site.org_id, now=now)
            process_site(context, site)
            context.commit()
        except Exception:
            session.rollback()
            logger.exception("fuel analysis failed for site_id=%s", site_id)
            failed_site_ids.append(site_id)
    if failed_site_ids:
        raise RuntimeError(f"fuel analysis failed for site_count={len(failed_site_ids)}")


def _list_reconfigured_site_ids(session: Session) -> Iterable[UUID]:
    return session.exec(
        select(FuelAnalysis.site_id)
        .join(Site, col(Site.id) == FuelAnalysis.site_id)
        .join(Region, col(Region.id) == Site.region_id)
        .where(
            or_(
                Site.tank_capacity_l != FuelAnalysis.tank_capacity_l,
                col(Site.burn_rate_lph).is_distinct_from(FuelAnalysis.burn_rate_lph),
                Region.time_zone != FuelAnalysis.time_zone,
            )
        )
    ).all()


def _analyse_site(context: WriteContext, site: Site) -> None:
    session = context.session
    zone = get_site_time_zone(session, site)
    settings: dict[str, Any] = {
        "tank_capacity_l": site.tank_capacity_l,
        "burn_rate_lph": site.burn_rate_lph,
        "time_zone": zone.key,
    }
    request = session.get(AnalysisRequest, site.id)
    analysis = session.get(FuelAnalysis, site.id)
    start_times = []
    if request is not None:
        start_times.append(request.earliest_at)
        session.delete(request)
    if analysis is None:
        analysis = FuelAnalysis(site_id=site.id, **settings)
        session.add(analysis)
    elif analysis.model_dump(include=set(settings)) != settings:
        analysis.sqlmodel_update(settings)
        start_times.append(context.now - RETENTION_PERIOD)
        evaluate_fills(context, site, context.now - RETENTION_PERIOD)
    if not start_times:
        return
    analyse_sensor(context, site, analysis, zone, min(start_times))
    is_routine = request is not None and request.is_routine
    update_summary(context, analysis, zone, min(start_times), is_routine=is_routine)


def _select_overdue_fills(now: datetime) -> SelectOfScalar[FuelFill]:
    return select(FuelFill).where(
        col(FuelFill.receipt_sha256).is_(None),
        ~col(FuelFill.is_receipt_overdue),
        FuelFill.received_at <= now - RECEIPT_TIMEOUT,
    )


def _flag_overdue_receipts(context: WriteContext, site: Site) -> None:
    fills = context.session.exec(
        _select_overdue_fills(context.now).where(FuelFill.site_id == site.id)
    ).all()
    for fill in fills:
        fill.is_receipt_overdue = True
    if fills:
        evaluate_fills(context, site, min(fill.at for fill in fills))


JOBS = [
    Job("analyse-fuel", timedelta(minutes=15), analyse_fuel),
    Job("analyse-field-work", timedelta(seconds=10), analyse_field_work),
]
