"""An asset's history, which is replicated at the asset's current site."""

from collections.abc import Collection, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import Session, col, func, select, tuple_
from sqlmodel.sql.expression import SelectOfScalar

from mastline.assets.schemas import AssetEventRecord
from mastline.changes.actor import Actor
from mastline.changes.context import WriteContext
from mastline.changes.entities import read_rows
from mastline.core.database import match_any
from mastline.models.assets import Asset, AssetEvent, AssetEventKind
from mastline.models.sites import Site

REPLICATED_EVENT_COUNT = 10
NEWEST_FIRST = (col(AssetEvent.at).desc(), col(AssetEvent.id).desc())


def build_asset_event(
    context: WriteContext,
    asset: Asset,
    site: Site,
    kind: AssetEventKind,
    at: datetime,
    **fields: object,
) -> AssetEvent:
    """`site` is the asset's current site; `fields` are the columns that belong to `kind`."""
    event = AssetEvent(
        asset_id=asset.id,
        kind=kind,
        at=at,
        user_id=context.actor_id,
        event_site_id=site.id,
        event_site_code=site.code,
    )
    return event.sqlmodel_update(fields)


def save_asset_events(context: WriteContext, events: Sequence[AssetEvent]) -> None:
    context.session.flush()
    context.session.add_all(events)
    for event in events:
        context.record_change("assetEvent", event.id, event.event_site_id)


def list_event_ids(session: Session, asset_ids: Collection[UUID]) -> Sequence[UUID]:
    statement = select(AssetEvent.id).where(match_any(AssetEvent.asset_id, asset_ids))
    return session.exec(statement).all()


def find_assets_with_later_status(
    session: Session, asset_ids: Collection[UUID], at: datetime
) -> set[UUID]:
    """Return the assets whose status changed after `at`: the latest change by time wins."""
    statement = select(AssetEvent.asset_id).where(
        match_any(AssetEvent.asset_id, asset_ids),
        AssetEvent.kind == "status_changed",
        AssetEvent.at > at,
    )
    return set(session.exec(statement))


def list_asset_events(
    session: Session, asset: Asset, *, before_id: UUID | None, limit: int
) -> list[AssetEventRecord]:
    statement = (
        select(AssetEvent)
        .where(AssetEvent.asset_id == asset.id)
        .order_by(*NEWEST_FIRST)
        .limit(limit)
    )
    if before_id is not None:
        position = (col(AssetEvent.at), col(AssetEvent.id))
        last_position = select(*position).where(
            AssetEvent.id == before_id, AssetEvent.asset_id == asset.id
        )
        statement = statement.where(
            tuple_(*position) < last_position.correlate(None).scalar_subquery()
        )
    return [AssetEventRecord(**row, site_id=asset.site_id) for row in read_rows(session, statement)]


def load_event_rows(session: Session, _actor: Actor, ids: list[UUID]) -> list[dict[str, Any]]:
    statement = (
        select(AssetEvent, col(Asset.site_id))
        .join(Asset, col(Asset.id) == AssetEvent.asset_id)
        .where(match_any(AssetEvent.id, ids), col(Asset.deleted_at).is_(None))
    )
    return read_rows(session, statement)


def select_expired_event_ids(_now: datetime) -> SelectOfScalar[UUID]:
    later_event = aliased(AssetEvent)
    later_event_count = (
        select(func.count())
        .where(
            col(later_event.asset_id) == AssetEvent.asset_id,
            tuple_(col(later_event.at), col(later_event.id))
            > tuple_(col(AssetEvent.at), col(AssetEvent.id)),
        )
        .correlate(AssetEvent)
        .scalar_subquery()
    )
    return select(col(AssetEvent.id)).where(later_event_count >= REPLICATED_EVENT_COUNT)
