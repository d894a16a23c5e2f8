"""Regions, which only an administrator changes."""

from uuid import UUID

from sqlmodel import col, func, literal, select

from mastline.accounts.lookup import get_managed_region, select_regions
from mastline.accounts.members import lock_team
from mastline.accounts.schemas import RegionCreateRequest, RegionUpdateRequest
from mastline.changes.context import UserWriteContext
from mastline.core.errors import ConflictError
from mastline.models.accounts import Region, User
from mastline.models.sites import Site


def create_region(context: UserWriteContext, request: RegionCreateRequest) -> Region:
    context.actor.require_admin()
    lock_team(context)
    region = Region(org_id=context.org_id, name=request.name, time_zone=request.time_zone)
    _save_region(context, region)
    return region


def update_region(
    context: UserWriteContext, region_id: UUID, request: RegionUpdateRequest
) -> Region:
    context.actor.require_admin()
    lock_team(context)
    region = get_managed_region(context, region_id)
    region.sqlmodel_update(request.model_dump(exclude_unset=True, by_alias=False))
    _save_region(context, region)
    return region


def delete_region(context: UserWriteContext, region_id: UUID) -> None:
    context.actor.require_admin()
    lock_team(context)
    region = get_managed_region(context, region_id)
    # Waits for any transaction that is adding a site to the region.
    context.session.refresh(region, with_for_update=True)
    members = context.session.exec(
        select(User).where(
            User.org_id == context.org_id, literal(region.id) == func.any(col(User.region_ids))
        )
    ).all()
    _require_deletable(context, region, has_members=any(map(_is_regional_member, members)))

    for member in members:
        member.region_ids = [other_id for other_id in member.region_ids if other_id != region.id]
        context.record_change("user", member.id, context.org_id)
    region.archived_at = context.now
    context.record_removal("region", region.id, context.org_id)


def _is_regional_member(user: User) -> bool:
    return user.active and not user.is_admin


def _require_deletable(context: UserWriteContext, region: Region, *, has_members: bool) -> None:
    detail = f"region_id={region.id}"
    sites = select(Site.id).where(Site.region_id == region.id, col(Site.archived_at).is_(None))
    if context.session.exec(sites.limit(1)).first() is not None:
        raise ConflictError(
            "region_has_sites", f"Move the sites of {region.name} to another region first", detail
        )
    if has_members:
        raise ConflictError(
            "region_has_members",
            f"Move the team members of {region.name} to another region first",
            detail,
        )
    if not _list_other_regions(context, region):
        raise ConflictError("last_region", "Add another region before deleting this one", detail)


def _save_region(context: UserWriteContext, region: Region) -> None:
    other_names = {other.name.casefold() for other in _list_other_regions(context, region)}
    if region.name.casefold() in other_names:
        raise ConflictError(
            "region_name_in_use",
            f"Another region is already called {region.name}",
            f"name={region.name!r}",
        )
    context.session.add(region)
    context.record_change("region", region.id, context.org_id)


def _list_other_regions(context: UserWriteContext, region: Region) -> list[Region]:
    return list(context.session.exec(select_regions(context.org_id).where(Region.id != region.id)))
