"""Applies the asset check of a site audit."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists
from sqlmodel import Session, col, or_, select

from mastline.assets.history import build_asset_event, save_asset_events
from mastline.assets.schemas import AssetCheck, AuditedAsset
from mastline.assets.serials import find_duplicate_site_codes
from mastline.assets.service import change_asset_statuses
from mastline.changes.context import WriteContext
from mastline.core.database import match_any
from mastline.models.assets import Asset, AssetEvent
from mastline.models.sites import Site


def record_asset_checks(
    context: WriteContext, site: Site, checks: Sequence[AssetCheck], *, task_id: UUID, at: datetime
) -> tuple[list[AuditedAsset], list[Asset]]:
    """Return the audit's results, and the assets that are missing from the locked `site`.

    An asset that has since been moved or deleted keeps its result and is otherwise left alone.
    An id that never belonged to the site is dropped.
    """
    assets = _load_present_and_former_assets(
        context.session, site, [check.asset_id for check in checks]
    )
    duplicate_site_codes = find_duplicate_site_codes(context.session, context.org_id, assets)
    results = [
        AuditedAsset(
            **assets[check.asset_id].model_dump(),
            asset_id=check.asset_id,
            result=check.result,
            duplicate_site_code=duplicate_site_codes.get(check.asset_id),
        )
        for check in checks
        if check.asset_id in assets
    ]

    events, faulty_assets, missing_assets = [], [], []
    for audited_asset in results:
        asset = assets[audited_asset.asset_id]
        if asset.site_id != site.id or asset.deleted_at is not None:
            continue
        events.append(
            build_asset_event(
                context,
                asset,
                site,
                "audited",
                at,
                audit_result=audited_asset.result,
                task_id=task_id,
                duplicate_site_code=audited_asset.duplicate_site_code,
            )
        )
        if audited_asset.result != "missing":
            asset.last_audited_at = max(at, asset.last_audited_at or at)
            context.record_change("asset", asset.id, site.id)
        elif asset.status != "removed":
            missing_assets.append(asset)
        if audited_asset.result == "faulty":
            faulty_assets.append(asset)
    save_asset_events(context, events)
    change_asset_statuses(context, faulty_assets, site, "faulty", at)
    return results, missing_assets


def _load_present_and_former_assets(
    session: Session, site: Site, asset_ids: Collection[UUID]
) -> dict[UUID, Asset]:
    has_left_site = exists().where(
        col(AssetEvent.asset_id) == Asset.id, col(AssetEvent.from_site_id) == site.id
    )
    statement = select(Asset).where(
        match_any(Asset.id, asset_ids), or_(Asset.site_id == site.id, has_left_site)
    )
    return {asset.id: asset for asset in session.exec(statement)}
