"""Pages through the finished records of a site or an asset, newest first."""

from typing import Annotated, Any, Self, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field, model_validator
from sqlmodel import Session, col, select, tuple_

from mastline.changes.access import select_accessible_site_ids
from mastline.changes.actor import Actor
from mastline.core.schemas import ApiModel, Timestamp
from mastline.models.alarms import Alarm
from mastline.models.tickets import Ticket
from mastline.sites.lookup import get_readable_site

Row = TypeVar("Row", Alarm, Ticket)


class HistoryParameters(ApiModel):
    """`before` and `beforeId` are the end time and the id of the previous page's last record."""

    site_id: UUID | None = None
    asset_id: UUID | None = None
    before: Timestamp | None = None
    before_id: UUID = UUID(int=0)
    limit: Annotated[int, Field(ge=1, le=200)] = 50

    @model_validator(mode="after")
    def require_subject(self) -> Self:
        if self.site_id is None and self.asset_id is None:
            raise ValueError("siteId or assetId is required")
        return self


HistoryQuery = Annotated[HistoryParameters, Query()]


def load_history_page(
    session: Session,
    actor: Actor,
    table: type[Row],
    end_time_column: Any,  # noqa: ANN401
    query: HistoryParameters,
) -> tuple[list[Row], bool]:
    """Return the page's rows and whether more follow."""
    statement = select(table).where(
        col(end_time_column).is_not(None),
        col(table.site_id).in_(select_accessible_site_ids(actor.id)),
    )
    if query.site_id is not None:
        site = get_readable_site(session, actor, query.site_id)
        statement = statement.where(table.site_id == site.id)
    if query.asset_id is not None:
        statement = statement.where(table.asset_id == query.asset_id)
    if query.before is not None:
        statement = statement.where(
            tuple_(end_time_column, col(table.id)) < (query.before, query.before_id)
        )
    rows = session.exec(
        statement.order_by(col(end_time_column).desc(), col(table.id).desc()).limit(query.limit + 1)
    ).all()
    return list(rows[: query.limit]), len(rows) > query.limit
