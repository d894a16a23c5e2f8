"""Builds the record of a fill for one reader."""

from sqlmodel import Session, col, select
from sqlmodel.sql.expression import Select

from mastline.changes.actor import Actor
from mastline.fuel.schemas import FillFlag, FuelFillRecord
from mastline.models.fuel import FuelFill
from mastline.models.sites import Site

FillSelection = Select[FuelFill, str, str]


def select_fills() -> FillSelection:
    return select(FuelFill, col(Site.code), col(Site.name)).join(
        Site, col(Site.id) == FuelFill.site_id
    )


def read_fill_records(
    session: Session, actor: Actor, selection: FillSelection
) -> list[FuelFillRecord]:
    return [
        _build_record(fill, site_code, site_name, actor)
        for fill, site_code, site_name in session.exec(selection)
    ]


def _build_record(fill: FuelFill, site_code: str, site_name: str, actor: Actor) -> FuelFillRecord:
    """A technician learns which checks failed, but not the values that would have passed."""
    flags = [
        FillFlag(
            code=check["code"],
            observed=check["observed"],
            expected=check["expected"] if actor.is_supervisor else None,
        )
        for check in fill.checks
        if check["outcome"] == "failed"
    ]
    fields = fill.model_dump() | {"site_code": site_code, "site_name": site_name, "flags": flags}
    if not actor.is_supervisor:
        fields |= {"checks": [], "measured_litres": None}
    return FuelFillRecord.model_validate(fields)
