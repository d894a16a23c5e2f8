"""Creates and updates sites from rows. A site is identified by its code."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import insert

from mastline.accounts.lookup import (
    get_assignable_technician,
    get_managed_region,
    list_active_technicians,
    list_managed_regions,
)
from mastline.changes.context import UserWriteContext
from mastline.core.errors import InvalidInputError
from mastline.imports.batches import (
    Outcomes,
    Values,
    describe_changes,
    drop_missing_values,
    find_changed_values,
    validate_values,
)
from mastline.imports.lookup import load_sites_by_code
from mastline.imports.reading.cells import normalise_name, quote_value
from mastline.imports.reading.errors import InvalidValueError
from mastline.imports.reading.rows import RowMessage
from mastline.imports.reading.site_rows import SiteRow
from mastline.imports.schemas import ImportedRow, SiteImportOptions
from mastline.models.sites import Site, build_code_key
from mastline.sites.renaming import LABEL_FIELDS, resend_labelled_records
from mastline.sites.rules import validate_site_position
from mastline.sites.schemas import SiteCreatePayload, SiteUpdatePayload

FIELD_LABELS = {
    "name": "name",
    "lat": "position",
    "lng": "position",
    "region_id": "region",
    "tank_capacity_l": "tank capacity",
    "burn_rate_lph": "burn rate",
    "technician_id": "technician",
}
ACCESS_FIELDS = frozenset({"region_id", "technician_id"})


class SiteImport:
    """One run. Defaults apply to new sites only, and a blank cell leaves a stored value alone."""

    def __init__(self, context: UserWriteContext, options: SiteImportOptions) -> None:
        self.context = context
        self.options = options
        regions = list_managed_regions(context.session, context.actor)
        self.region_ids = {normalise_name(region.name): region.id for region in regions}
        self.default_region_id = regions[0].id if len(regions) == 1 else None
        if options.default_region_id is not None:
            self.default_region_id = get_managed_region(context, options.default_region_id).id
        technicians = list_active_technicians(context.session, context.org_id)
        # By case-folded email address and by case-folded name.
        self.technician_ids: dict[str, list[UUID]] = defaultdict(list)
        for user in technicians:
            for key in {user.email.casefold(), user.name.casefold()}:
                self.technician_ids[key].append(user.id)
        self.first_row_numbers: dict[str, int] = {}
        self.outcomes = Outcomes()

    def import_batch(self, rows: Sequence[SiteRow]) -> None:
        stored_sites, accessible_ids = load_sites_by_code(
            self.context, [row.code for row in rows], should_lock=not self.options.dry_run
        )
        new_sites: list[Values] = []
        changes: list[tuple[Site, Values]] = []
        for row in rows:
            code_key = build_code_key(row.code)
            site = stored_sites.get(code_key)
            try:
                values = self._resolve_values(row, code_key)
                if site is None:
                    new_sites.append(self._plan_creation(row, values, code_key))
                elif site.id not in accessible_ids:
                    raise InvalidValueError(
                        f"Site code {quote_value(row.code)} is in use outside your regions."
                    )
                elif changed_values := self._plan_update(row, values, site):
                    changes.append((site, changed_values))
            except InvalidValueError as error:
                self.outcomes.errors.append(RowMessage(row.row_number, str(error)))
        if not self.options.dry_run:
            self._lock_references([*new_sites, *(values for _, values in changes)])
            self._insert_sites(new_sites)
            self._update_sites(changes)

    def _resolve_values(self, row: SiteRow, code_key: str) -> Values:
        first_row_number = self.first_row_numbers.setdefault(code_key, row.row_number)
        if first_row_number != row.row_number:
            raise InvalidValueError(
                f"Site code {quote_value(row.code)} is already on row {first_row_number}."
            )
        try:
            validate_site_position(row.lat, row.lng)
        except InvalidInputError as error:
            raise InvalidValueError(f"{error.body.message}.") from None
        return drop_missing_values(
            {
                "name": row.name,
                "lat": row.lat,
                "lng": row.lng,
                "region_id": self._find_region_id(row.region_name),
                "tank_capacity_l": row.tank_capacity_l,
                "burn_rate_lph": row.burn_rate_lph,
                "technician_id": self._find_technician_id(row.technician),
            }
        )

    def _find_region_id(self, region_name: str | None) -> UUID | None:
        if region_name is None:
            return None
        region_id = self.region_ids.get(normalise_name(region_name))
        if region_id is None:
            raise InvalidValueError(
                f"Region {quote_value(region_name)} is not one of your regions. "
                "Add it in the app, or leave the column unmatched and choose a default region."
            )
        return region_id

    def _find_technician_id(self, name_or_email: str | None) -> UUID | None:
        if name_or_email is None:
            return None
        technician_ids = self.technician_ids.get(name_or_email.casefold())
        if not technician_ids:
            raise InvalidValueError(
                f"No active technician has the name or email {quote_value(name_or_email)}. "
                "Invite them in the app, or leave the column unmatched."
            )
        if len(technician_ids) > 1:
            raise InvalidValueError(
                f"Several technicians are called {quote_value(name_or_email)}. "
                "Write the email address instead."
            )
        return technician_ids[0]

    def _plan_creation(self, row: SiteRow, values: Values, code_key: str) -> Values:
        site = {
            "id": uuid4(),
            "org_id": self.context.org_id,
            "code": row.code,
            "code_key": code_key,
            "name": row.code,
            "region_id": self.default_region_id,
            "tank_capacity_l": self.options.default_tank_capacity_l,
            "burn_rate_lph": None,
            "technician_id": None,
            "created_at": self.context.now,
            **values,
        }
        if site["region_id"] is None:
            raise InvalidValueError("Region is missing. Choose a default region.")
        validate_values(SiteCreatePayload, site, FIELD_LABELS)
        name = f" · {row.name}" if row.name else ""
        description = f"{row.code}{name} at {row.lat:.5f}, {row.lng:.5f}"
        self.outcomes.created.append(ImportedRow(row.row_number, description))
        return site

    def _plan_update(self, row: SiteRow, values: Values, site: Site) -> Values:
        changed_values = find_changed_values(values, site)
        if changed_values:
            validate_values(SiteUpdatePayload, {"id": site.id, **changed_values}, FIELD_LABELS)
            description = f"{site.code}: {describe_changes(changed_values, FIELD_LABELS)}"
            self.outcomes.updated.append(ImportedRow(row.row_number, description))
        else:
            self.outcomes.unchanged_count += 1
        return changed_values

    def _lock_references(self, site_values: Sequence[Values]) -> None:
        """Order the write against a region's deletion and a technician's deactivation."""
        for region_id in {values.get("region_id") for values in site_values}:
            if region_id is not None:
                get_managed_region(self.context, region_id)
        for technician_id in {values.get("technician_id") for values in site_values}:
            if technician_id is not None:
                get_assignable_technician(self.context, technician_id)

    def _insert_sites(self, sites: list[Values]) -> None:
        if sites:
            self.context.session.connection().execute(insert(Site), sites)
        for site in sites:
            self.context.record_change("site", site["id"], site["id"])
            self.context.invalidate_site_access(site["id"])

    def _update_sites(self, changes: Sequence[tuple[Site, Values]]) -> None:
        for site, changed_values in changes:
            site.sqlmodel_update(changed_values)
            self.context.record_change("site", site.id, site.id)
            if not ACCESS_FIELDS.isdisjoint(changed_values):
                self.context.invalidate_site_access(site.id)
        renamed_ids = [site.id for site, values in changes if not LABEL_FIELDS.isdisjoint(values)]
        resend_labelled_records(self.context, renamed_ids)
