from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import Session, col, func, select

from mastline.core.jobs import Job
from mastline.erp.exports import process_export, request_export
from mastline.erp.parts import delete_expired_parts
from mastline.erp.schedule import compute_latest_run_time
from mastline.models.accounts import Organisation
from mastline.models.erp import ErpDestination, ErpExport


def run_due_exports(session: Session, now: datetime) -> None:
    """Run each nightly export that is due, once, however many nights were missed."""
    for org_id in _list_due_org_ids(session, now):
        request_export(session, org_id, "nightly", now)
    _process_pending_exports(session, now)


def run_all_exports(session: Session, now: datetime) -> None:
    for org_id in session.exec(
        select(Organisation.id).where(Organisation.erp_export_enabled)
    ).all():
        request_export(session, org_id, "manual", now)
    _process_pending_exports(session, now)


def _list_due_org_ids(session: Session, now: datetime) -> list[UUID]:
    last_nightly_at = (
        select(func.max(ErpExport.at))
        .where(ErpExport.org_id == Organisation.id, ErpExport.trigger == "nightly")
        .scalar_subquery()
    )
    rows = session.exec(
        select(
            Organisation.id,
            Organisation.time_zone,
            func.greatest(ErpDestination.enabled_at, last_nightly_at),
        )
        .join(ErpDestination)
        .where(Organisation.erp_export_enabled)
    )
    return [
        org_id
        for org_id, time_zone, covered_until in rows
        if covered_until < compute_latest_run_time(now, ZoneInfo(time_zone))
    ]


def _process_pending_exports(session: Session, now: datetime) -> None:
    """Also resumes an export whose process exited."""
    delete_expired_parts(session, now)
    export_ids = session.exec(
        select(ErpExport.id).where(ErpExport.status == "pending").order_by(col(ErpExport.at))
    ).all()
    session.commit()
    for export_id in export_ids:
        process_export(export_id)


JOBS = [Job("export-erp", timedelta(minutes=1), run_due_exports, run_on_demand=run_all_exports)]
