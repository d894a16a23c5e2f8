from uuid import UUID

from sqlmodel import Session, col, select

from mastline.core.errors import NotFoundError
from mastline.erp.schemas import ErpExportPage, ErpExportSummary
from mastline.models.erp import ErpExport

PAGE_SIZE = 30


def get_export(session: Session, org_id: UUID, export_id: UUID) -> ErpExport:
    export = session.get(ErpExport, export_id)
    if export is None or export.org_id != org_id:
        raise NotFoundError(
            "erp_export_not_found", "This export does not exist", f"export_id={export_id}"
        )
    return export


def list_exports(session: Session, org_id: UUID, before_number: int | None) -> ErpExportPage:
    statement = select(ErpExport).where(ErpExport.org_id == org_id)
    if before_number is not None:
        statement = statement.where(ErpExport.number < before_number)
    exports = session.exec(
        statement.order_by(col(ErpExport.number).desc()).limit(PAGE_SIZE + 1)
    ).all()
    return ErpExportPage(
        exports=[summarise_export(export) for export in exports[:PAGE_SIZE]],
        next_before=exports[PAGE_SIZE - 1].number if len(exports) > PAGE_SIZE else None,
    )


def summarise_export(export: ErpExport) -> ErpExportSummary:
    return ErpExportSummary(**export.model_dump(), to=export.at)
