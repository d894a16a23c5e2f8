"""Resolves the asset and alarm ids that a payload names, within one site."""

from uuid import UUID

from sqlmodel import Session, select

from mastline.core.errors import NotFoundError
from mastline.models.alarms import Alarm, AlarmAlias
from mastline.models.assets import Asset, AssetEvent


def require_site_asset(session: Session, site_id: UUID, asset_id: UUID | None) -> None:
    """Also admit an asset that has moved away, because an offline device still shows it there."""
    if asset_id is None:
        return
    asset = session.get(Asset, asset_id)
    if asset is None or (
        asset.site_id != site_id and not _was_moved_from_site(session, asset_id, site_id)
    ):
        raise NotFoundError(
            "asset_not_found",
            "Choose an asset at this site",
            f"asset_id={asset_id} does not belong to site_id={site_id}",
        )


def _was_moved_from_site(session: Session, asset_id: UUID, site_id: UUID) -> bool:
    statement = select(AssetEvent.id).where(
        AssetEvent.asset_id == asset_id, AssetEvent.from_site_id == site_id
    )
    return session.exec(statement).first() is not None


def find_alarm(session: Session, alarm_id: UUID) -> Alarm | None:
    """Find an alarm by its id or by an alias, without a scope check."""
    alias = session.get(AlarmAlias, alarm_id)
    return session.get(Alarm, alias.alarm_id if alias else alarm_id)


def get_site_alarm(session: Session, site_id: UUID, alarm_id: UUID) -> Alarm:
    alarm = find_alarm(session, alarm_id)
    if alarm is None or alarm.site_id != site_id:
        raise build_alarm_not_found_error(alarm_id)
    return alarm


def build_alarm_not_found_error(alarm_id: UUID) -> NotFoundError:
    return NotFoundError(
        "alarm_not_found",
        "This alarm is no longer available",
        f"alarm_id={alarm_id} does not exist or is out of scope",
    )
