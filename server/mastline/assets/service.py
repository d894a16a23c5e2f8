from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from mastline.assets.history import (
    build_asset_event,
    find_assets_with_later_status,
    list_event_ids,
    save_asset_events,
)
from mastline.assets.schemas import AssetCreateMutation, AssetDeleteMutation, AssetUpdateMutation
from mastline.assets.serials import find_duplicate_site_codes
from mastline.changes.access import has_recent_site_access, has_site_access
from mastline.changes.actor import Actor
from mastline.changes.context import UserWriteContext, WriteContext
from mastline.changes.mutations import require_unused_id
from mastline.core.errors import ConflictError, NotFoundError
from mastline.models.assets import Asset, AssetStatus
from mastline.models.sites import Site
from mastline.sites.field_reports import lock_site_for_report
from mastline.sites.lookup import get_readable_site, lock_site, lock_site_for_evidence, lock_sites


def create_asset(context: UserWriteContext, mutation: AssetCreateMutation) -> None:
    payload = mutation.payload
    if payload.status == "removed":
        context.actor.require_supervisor()
    # An audit that a technician did offline may depend on this asset, so it counts as evidence.
    lock = lock_site if context.actor.is_supervisor else lock_site_for_evidence
    site = lock(context, payload.site_id)
    require_unused_id(context.session, Asset, payload.id)
    asset = Asset(
        **payload.model_dump(by_alias=False),
        org_id=context.org_id,
        created_at=context.now,
        deleted_at=site.archived_at,
    )
    context.session.add(asset)
    duplicate_site_codes = find_duplicate_site_codes(context.session, context.org_id, [asset.id])
    event = build_asset_event(
        context,
        asset,
        site,
        "created",
        mutation.compute_effective_time(context.now),
        status_to=asset.status,
        duplicate_site_code=duplicate_site_codes.get(asset.id),
    )
    save_asset_events(context, [event])
    context.record_change("asset", asset.id, site.id)


def update_asset(context: UserWriteContext, mutation: AssetUpdateMutation) -> None:
    changed_fields = mutation.payload.get_changed_fields()
    status: AssetStatus | None = changed_fields.pop("status", None)
    asset, site, destination = _lock_asset(
        context, mutation.payload.id, changed_fields.get("site_id")
    )
    # A technician may only report that an installed asset is faulty or works again.
    if changed_fields or "removed" in (status, asset.status):
        context.actor.require_supervisor()

    at = mutation.compute_effective_time(context.now)
    asset.sqlmodel_update(changed_fields)
    if destination.id != site.id:
        _record_move(context, asset, site, destination, at)
    if status is not None:
        change_asset_statuses(context, [asset], destination, status, at)
    context.record_change("asset", asset.id, destination.id)


def delete_asset(context: UserWriteContext, mutation: AssetDeleteMutation) -> None:
    context.actor.require_supervisor()
    asset, site, _ = _lock_asset(context, mutation.payload.id)
    _delete_assets(context, [asset], site.id)


def delete_site_assets(context: WriteContext, site_id: UUID) -> None:
    """The caller holds the site's lock."""
    statement = select(Asset).where(Asset.site_id == site_id, col(Asset.deleted_at).is_(None))
    _delete_assets(context, context.session.exec(statement).all(), site_id)


def change_asset_statuses(
    context: WriteContext, assets: Sequence[Asset], site: Site, status: AssetStatus, at: datetime
) -> None:
    """Set `status` on assets of the locked `site`, except where it changed after `at`."""
    skipped_ids = find_assets_with_later_status(context.session, [asset.id for asset in assets], at)
    events = []
    for asset in assets:
        if asset.status != status and asset.id not in skipped_ids:
            asset.status = status
            events.append(
                build_asset_event(context, asset, site, "status_changed", at, status_to=status)
            )
            context.record_change("asset", asset.id, site.id)
    save_asset_events(context, events)


def get_readable_asset(session: Session, actor: Actor, asset_id: UUID) -> Asset:
    asset = session.get(Asset, asset_id)
    if (
        asset is None
        or asset.deleted_at is not None
        or not has_site_access(session, actor.id, asset.site_id)
    ):
        raise _build_asset_not_found_error(asset_id)
    return asset


def _build_asset_not_found_error(asset_id: UUID) -> NotFoundError:
    return NotFoundError(
        "asset_not_found",
        "This asset has been deleted or is not at one of your sites",
        f"asset_id={asset_id} does not exist or is out of scope",
    )


def _get_writable_asset(context: UserWriteContext, asset_id: UUID) -> Asset:
    """A technician's status report is also accepted after a recent revocation."""
    session, actor = context.session, context.actor
    if actor.is_supervisor:
        return get_readable_asset(session, actor, asset_id)
    asset = session.get(Asset, asset_id)
    if (
        asset is None
        or asset.deleted_at is not None
        or not has_recent_site_access(session, actor.id, asset.site_id, context.now)
    ):
        raise _build_asset_not_found_error(asset_id)
    return asset


def _lock_asset(
    context: UserWriteContext, asset_id: UUID, destination_id: UUID | None = None
) -> tuple[Asset, Site, Site]:
    """Return the asset, its site and the destination, which by default is the same site."""
    asset = _get_writable_asset(context, asset_id)
    site_id = asset.site_id
    if destination_id is not None:
        get_readable_site(context.session, context.actor, destination_id)
    sites = lock_sites(context.session, [site_id, destination_id or site_id])
    context.session.refresh(asset)
    if asset.site_id != site_id or asset.deleted_at is not None:
        raise ConflictError(
            "asset_changed",
            "Someone has just moved or deleted this asset",
            f"asset_id={asset_id} left site_id={site_id} during the request",
        )
    # Both sites are already locked, in id order; this call refuses an archived destination.
    return asset, sites[site_id], lock_site_for_report(context, destination_id or site_id)


def _record_move(
    context: WriteContext, asset: Asset, origin: Site, destination: Site, at: datetime
) -> None:
    context.record_removal("asset", asset.id, origin.id)
    for event_id in list_event_ids(context.session, [asset.id]):
        context.record_removal("assetEvent", event_id, origin.id)
        context.record_change("assetEvent", event_id, destination.id)
    event = build_asset_event(
        context, asset, destination, "moved", at, from_site_id=origin.id, from_site_code=origin.code
    )
    save_asset_events(context, [event])


def _delete_assets(context: WriteContext, assets: Sequence[Asset], site_id: UUID) -> None:
    """Keep the rows, which tickets, alarms, readings and the ERP export still refer to."""
    for asset in assets:
        asset.deleted_at = context.now
        context.record_removal("asset", asset.id, site_id)
    for event_id in list_event_ids(context.session, [asset.id for asset in assets]):
        context.record_removal("assetEvent", event_id, site_id)
