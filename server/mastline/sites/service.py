from mastline.accounts.lookup import get_assignable_technician, get_managed_region
from mastline.changes.context import UserWriteContext
from mastline.changes.mutations import require_unused_id
from mastline.core.database import flush_unique
from mastline.core.errors import ConflictError
from mastline.models.accounts import Organisation, User
from mastline.models.sites import Site, build_code_key
from mastline.sites.lookup import lock_site
from mastline.sites.renaming import LABEL_FIELDS, resend_labelled_records
from mastline.sites.rules import validate_site_position
from mastline.sites.schemas import SiteCreateMutation, SiteUpdateMutation


def create_site(context: UserWriteContext, mutation: SiteCreateMutation) -> None:
    context.actor.require_supervisor()
    payload = mutation.payload
    get_managed_region(context, payload.region_id)
    if payload.technician_id is not None:
        get_assignable_technician(context, payload.technician_id)
    # Sites, users and organisations are the scopes of the change log. A site that shared its id
    # with another scope would receive that scope's records.
    for scope_table in (Site, User, Organisation):
        require_unused_id(context.session, scope_table, payload.id)
    site = Site(**payload.model_dump(by_alias=False), org_id=context.org_id, created_at=context.now)
    _save_site(context, site)


def update_site(context: UserWriteContext, mutation: SiteUpdateMutation) -> None:
    context.actor.require_supervisor()
    site = lock_site(context, mutation.payload.id)
    changed_fields = mutation.payload.get_changed_fields()
    if "region_id" in changed_fields:
        get_managed_region(context, mutation.payload.region_id)
    if mutation.payload.technician_id is not None:
        get_assignable_technician(context, mutation.payload.technician_id)
    if not LABEL_FIELDS.isdisjoint(changed_fields):
        resend_labelled_records(context, [site.id])
    site.sqlmodel_update(changed_fields)
    _save_site(context, site)


def _save_site(context: UserWriteContext, site: Site) -> None:
    validate_site_position(site.lat, site.lng)
    code = site.code
    site.code_key = build_code_key(code)
    context.session.add(site)
    conflict = ConflictError(
        "site_code_in_use", f"Another site already has the code {code}", f"code={code!r}"
    )
    flush_unique(context.session, conflict)
    context.record_change("site", site.id, site.id)
    context.invalidate_site_access(site.id)
