"""Which tables are exported, and the state in which each row is."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Row, Select, case, select
from sqlmodel import col

from mastline.erp.payload import ErpAsset, ErpData, ErpEntity, ErpRecord, ErpTicket
from mastline.models.assets import Asset
from mastline.models.sites import Site
from mastline.models.tickets import Ticket


@dataclass(frozen=True)
class RecordSource:
    entity: ErpEntity
    table: Any
    data_model: type[ErpData]
    # Evaluates to an `ErpRecordState`.
    state: ColumnElement[str]

    def select_rows(self) -> Select[Any]:
        names = [name for name in self.data_model.model_fields if name != "site_code"]
        return select(
            self.table.id,
            self.state.label("state"),
            col(Site.code).label("site_code"),
            *(getattr(self.table, name) for name in names),
        ).join_from(self.table, Site, col(Site.id) == self.table.site_id)

    def build_record(self, row: Row[Any]) -> ErpRecord:
        """`row` comes from `select_rows`, with a `version` column added."""
        values = row._asdict()
        data = self.data_model.model_validate(values) if row.state == "current" else None
        return ErpRecord(
            entity=self.entity, id=row.id, version=row.version, state=row.state, data=data
        )


RECORD_SOURCES = [
    RecordSource(
        "asset",
        Asset,
        ErpAsset,
        case((col(Asset.deleted_at).is_(None), "current"), else_="deleted"),
    ),
    RecordSource(
        "ticket",
        Ticket,
        ErpTicket,
        case((col(Ticket.status) == "closed", "current"), else_="withdrawn"),
    ),
]
