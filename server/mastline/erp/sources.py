"""Which tables are exported, and the state in which each row is."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Row, case
from sqlmodel import col

from mastline.erp.payload import (
    ErpAsset,
    ErpData,
    ErpEntity,
    ErpFuelFill,
    ErpPowerReading,
    ErpRecord,
    ErpTicket,
)
from mastline.models.assets import Asset
from mastline.models.fuel import FuelFill
from mastline.models.readings import PowerReading
from mastline.models.sites import Site
from mastline.models.tickets import Ticket


@dataclass(frozen=True)
class RecordSource:
    entity: ErpEntity
    table: Any
    data_model: type[ErpData]
    # Evaluates to an `ErpRecordState`.
    state: ColumnElement[str]

    def list_columns(self) -> list[Any]:
        """The statement must join `Site`."""
        names = [name for name in self.data_model.model_fields if name != "site_code"]
        return [
            self.table.id,
            self.state.label("state"),
            col(Site.code).label("site_code"),
            *(getattr(self.table, name) for name in names),
        ]

    def build_record(self, row: Row[*tuple[Any, ...]]) -> ErpRecord:
        """`row` has the columns of `list_columns`, and `version`."""
        values = row._asdict()
        data = self.data_model.model_validate(values) if row.state == "current" else None
        # Validating `data` again would try it against each member of the union.
        return ErpRecord.model_construct(
            entity=self.entity, id=row.id, version=row.version, state=row.state, data=data
        )


def _build_validation_state(validation_column: Any) -> ColumnElement[str]:  # noqa: ANN401
    states = {"approved": "current", "rejected": "rejected"}
    return case(states, value=validation_column, else_="withdrawn")


ASSETS = RecordSource(
    "asset", Asset, ErpAsset, case((col(Asset.deleted_at).is_(None), "current"), else_="deleted")
)
TICKETS = RecordSource(
    "ticket",
    Ticket,
    ErpTicket,
    case((col(Ticket.status) == "closed", "current"), else_="withdrawn"),
)
FUEL_FILLS = RecordSource(
    "fuelFill", FuelFill, ErpFuelFill, _build_validation_state(FuelFill.validation)
)
READINGS = RecordSource(
    "powerReading", PowerReading, ErpPowerReading, _build_validation_state(PowerReading.validation)
)
