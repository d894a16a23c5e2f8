"""Finds serials across the whole organisation, whatever sites the caller can see."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import aliased
from sqlmodel import Session, and_, col, func, select

from mastline.assets.schemas import SerialMatch
from mastline.core.database import match_any
from mastline.models.assets import Asset
from mastline.models.sites import Site

MAX_SERIAL_MATCH_COUNT = 20


def find_serial_matches(session: Session, org_id: UUID, serial: str) -> list[SerialMatch]:
    statement = (
        select(Asset, col(Site.code))
        .join(Site, col(Site.id) == Asset.site_id)
        .where(_match_installed_serial(org_id, serial))
        .order_by(col(Site.code), col(Asset.id))
        .limit(MAX_SERIAL_MATCH_COUNT)
    )
    return [
        SerialMatch(**asset.model_dump(), asset_id=asset.id, site_code=site_code)
        for asset, site_code in session.exec(statement)
    ]


def find_duplicate_site_codes(
    session: Session, org_id: UUID, asset_ids: Collection[UUID]
) -> dict[UUID, str]:
    """Map each asset whose serial is also installed at another site to that site's code."""
    requested_asset = aliased(Asset)
    statement = (
        select(col(requested_asset.id), func.min(Site.code))
        .join(Asset, _match_installed_serial(org_id, requested_asset.serial))
        .join(Site, col(Site.id) == Asset.site_id)
        .where(
            match_any(requested_asset.id, asset_ids),
            requested_asset.serial != "",
            Asset.site_id != requested_asset.site_id,
        )
        .group_by(col(requested_asset.id))
    )
    return dict(session.exec(statement).all())


def _match_installed_serial(org_id: UUID, serial: str) -> ColumnElement[bool]:
    return and_(
        Asset.org_id == org_id,
        func.lower(Asset.serial) == func.lower(serial),
        Asset.status != "removed",
        col(Asset.deleted_at).is_(None),
    )
