"""An export's life: requested, built into parts, then sent part by part."""

import logging
from datetime import datetime
from threading import Thread
from uuid import UUID

from sqlmodel import Session, col, func, select

from mastline.core.clock import get_now
from mastline.core.database import get_engine, open_session
from mastline.core.errors import ConflictError
from mastline.erp.delivery import DeliveryError, post_part
from mastline.erp.destinations import lock_organisation
from mastline.erp.parts import load_part_body, store_parts
from mastline.erp.records import iterate_changed_records
from mastline.models.accounts import Organisation
from mastline.models.changes import ChangeCounter
from mastline.models.erp import ErpDestination, ErpExport, ErpExportTrigger

RUN_NOW_WAIT_SECONDS = 8

logger = logging.getLogger(__name__)


def request_export(
    session: Session, org_id: UUID, trigger: ErpExportTrigger, now: datetime
) -> ErpExport:
    """Commit a pending export of everything since the last sent one, or return the pending one."""
    organisation = lock_organisation(session, org_id)
    if not organisation.erp_export_enabled:
        raise ConflictError(
            "erp_export_disabled",
            "Turn the ERP export on first",
            f"org_id={org_id} has erp_export_enabled=False",
        )
    newest_first = (
        select(ErpExport)
        .where(ErpExport.org_id == org_id)
        .order_by(col(ErpExport.number).desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )
    export = session.exec(newest_first).first()
    if export is None or export.status != "pending":
        last_sent = session.exec(newest_first.where(ErpExport.status == "sent")).first()
        export = ErpExport(
            org_id=org_id,
            number=export.number + 1 if export else 1,
            trigger=trigger,
            from_at=last_sent.at if last_sent else organisation.created_at,
            from_sequence=last_sent.to_sequence if last_sent else 0,
            # Sequence order is commit order, so a later commit falls into the next export.
            to_sequence=session.exec(
                select(ChangeCounter.sequence).where(ChangeCounter.org_id == org_id)
            ).one(),
            at=now,
        )
        session.add(export)
    session.commit()
    return export


def run_export_now(session: Session, org_id: UUID) -> ErpExport:
    """Return the finished export, or the pending one if it outlasts `RUN_NOW_WAIT_SECONDS`."""
    export = request_export(session, org_id, "manual", get_now())
    # If the process exits first, the scheduled job resumes the export.
    thread = Thread(target=process_export, args=[export.id], daemon=True)
    thread.start()
    thread.join(RUN_NOW_WAIT_SECONDS)
    session.refresh(export)
    return export


def process_export(export_id: UUID) -> None:
    """Build and send a pending export from where it stopped, unless another process is doing so."""
    try_lock = select(func.pg_try_advisory_xact_lock(func.hashtextextended(str(export_id), 0)))
    with get_engine().connect() as lock_connection, open_session() as session:
        if not lock_connection.scalar(try_lock):
            return
        export = session.get_one(ErpExport, export_id)
        if export.status != "pending":
            return
        try:
            if export.part_count == 0:
                store_parts(session, export, iterate_changed_records(session, export))
                session.commit()
            while export.sent_part_count < export.part_count:
                _send_next_part(session, export)
            export.status = "sent"
        except DeliveryError as error:
            logger.warning(
                "export_id=%s was not delivered: %r", export_id, error.__cause__ or error
            )
            export.status, export.failure_reason = "failed", str(error)
        except Exception:
            logger.exception("export_id=%s failed", export_id)
            session.rollback()
            export.status, export.failure_reason = "failed", "The server had a problem."
        export.finished_at = get_now()
        session.commit()


def _send_next_part(session: Session, export: ErpExport) -> None:
    # Read for each part, so that turning the export off stops a run.
    url, signing_secret, is_enabled = session.exec(
        select(ErpDestination.url, ErpDestination.signing_secret, Organisation.erp_export_enabled)
        .join(Organisation)
        .where(Organisation.id == export.org_id)
    ).one()
    if not is_enabled or url is None:
        raise DeliveryError("The export was turned off before it finished.")
    part_number = export.sent_part_count + 1
    body = load_part_body(session, export, part_number)
    session.commit()
    post_part(url, signing_secret, f"{export.id}:{part_number}", body)
    export.sent_part_count = part_number
    session.commit()
