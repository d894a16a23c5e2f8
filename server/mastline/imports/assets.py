"""Creates and updates assets from rows."""

from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from sqlalchemy import insert

from mastline.assets.schemas import AssetCreatePayload, AssetUpdatePayload
from mastline.changes.context import UserWriteContext
from mastline.imports.asset_matching import AssetMatcher
from mastline.imports.batches import (
    Outcomes,
    Values,
    describe_changes,
    drop_missing_values,
    find_changed_values,
    validate_values,
)
from mastline.imports.lookup import find_installed_serials, load_sites_by_code
from mastline.imports.reading.asset_rows import AssetRow, infer_category
from mastline.imports.reading.cells import quote_value
from mastline.imports.reading.errors import InvalidValueError
from mastline.imports.reading.rows import RowMessage
from mastline.imports.schemas import AssetImportOptions, ImportedRow
from mastline.models.assets import Asset, AssetEvent, AssetEventKind, AssetStatus
from mastline.models.sites import Site, build_code_key

FIELD_LABELS = {
    "type": "type",
    "category": "category",
    "make": "make",
    "installed_on": "install date",
    "status": "status",
}


@dataclass
class AssetBatch:
    installed_serials: Mapping[tuple[str, str], str]
    # Plain values: building an ORM object for each row takes longer than inserting it.
    new_assets: list[Values] = field(default_factory=list)
    events: list[Values] = field(default_factory=list)


class AssetImport:
    """One run. Defaults apply to new assets only, and a blank cell leaves a stored value alone."""

    def __init__(
        self, context: UserWriteContext, options: AssetImportOptions, matched_field_names: Set[str]
    ) -> None:
        self.context = context
        self.options = options
        # By make and serial, and by site code and serial: where each first appears in the file.
        self.first_site_codes: dict[tuple[str, str], str] = {}
        self.first_row_numbers: dict[tuple[str, str], int] = {}
        self.matcher = AssetMatcher(matched_field_names)
        self.outcomes = Outcomes()

    def import_batch(self, rows: Sequence[AssetRow]) -> None:
        sites, accessible_ids = load_sites_by_code(
            self.context, [row.site_code for row in rows], should_lock=not self.options.dry_run
        )
        self.matcher.load_candidates(self.context.session, accessible_ids, rows)
        serials = {row.serial for row in rows if row.serial}
        batch = AssetBatch(find_installed_serials(self.context, serials))
        for row in rows:
            site = sites.get(build_code_key(row.site_code))
            try:
                if site is None or site.id not in accessible_ids:
                    raise InvalidValueError(
                        f"None of your sites has the code {quote_value(row.site_code)}. "
                        "Import the sites first."
                    )
                self._import_row(row, site, batch)
            except InvalidValueError as error:
                self.outcomes.errors.append(RowMessage(row.row_number, str(error)))
        for table, table_rows in ((Asset, batch.new_assets), (AssetEvent, batch.events)):
            if table_rows:
                self.context.session.connection().execute(insert(table), table_rows)

    def _import_row(self, row: AssetRow, site: Site, batch: AssetBatch) -> None:
        if row.serial:
            site_serial = (site.code_key, row.serial.casefold())
            first_row_number = self.first_row_numbers.setdefault(site_serial, row.row_number)
            if first_row_number != row.row_number:
                raise InvalidValueError(
                    f"Serial {quote_value(row.serial)} at {site.code} "
                    f"is already on row {first_row_number}."
                )
        values = drop_missing_values({name: getattr(row, name) for name in FIELD_LABELS})
        if asset := self.matcher.take_match(row, site, values):
            self._update_asset(row, site, asset, find_changed_values(values, asset), batch)
        else:
            self.matcher.exclude_asset(self._create_asset(row, site, values, batch))

    def _create_asset(self, row: AssetRow, site: Site, values: Values, batch: AssetBatch) -> UUID:
        category = row.category or infer_category(row.type) or self.options.default_category
        if category is None:
            raise InvalidValueError(
                "Category is missing. Write Active or Passive, or choose a default category."
            )
        asset_id = uuid4()
        values = {
            "id": asset_id,
            "org_id": self.context.org_id,
            "site_id": site.id,
            "category": category,
            "serial": row.serial or "",
            "make": "",
            "installed_on": None,
            "status": "in_service",
            "created_at": self.context.now,
            **values,
        }
        validate_values(AssetCreatePayload, values, FIELD_LABELS)
        duplicate_site_code = self._warn_of_duplicate(row, site, batch)
        self.outcomes.created.append(ImportedRow(row.row_number, describe_asset(row, site)))
        if not self.options.dry_run:
            batch.new_assets.append(values)
            self.context.record_change("asset", asset_id, site.id)
            batch.events.append(
                self._record_event(asset_id, site, "created", values["status"], duplicate_site_code)
            )
        return asset_id

    def _warn_of_duplicate(self, row: AssetRow, site: Site, batch: AssetBatch) -> str | None:
        """Return the code of another site that has this make and serial."""
        if not row.serial or row.status == "removed":
            return None
        make_serial = ((row.make or "").casefold(), row.serial.casefold())
        first_site_code = self.first_site_codes.setdefault(make_serial, site.code)
        site_code = batch.installed_serials.get(make_serial, first_site_code)
        if site_code == site.code:
            return None
        message = f"Serial {quote_value(row.serial)} of the same make is also at {site_code}."
        self.outcomes.warnings.append(RowMessage(row.row_number, message))
        return site_code

    def _update_asset(
        self, row: AssetRow, site: Site, asset: Asset, changed_values: Values, batch: AssetBatch
    ) -> None:
        if not changed_values:
            self.outcomes.unchanged_count += 1
            return
        validate_values(AssetUpdatePayload, {"id": asset.id, **changed_values}, FIELD_LABELS)
        changes = describe_changes(changed_values, FIELD_LABELS)
        description = f"{describe_asset(row, site)}: {changes}"
        self.outcomes.updated.append(ImportedRow(row.row_number, description))
        if self.options.dry_run:
            return
        asset.sqlmodel_update(changed_values)
        self.context.record_change("asset", asset.id, site.id)
        if "status" in changed_values:
            batch.events.append(self._record_event(asset.id, site, "status_changed", asset.status))

    def _record_event(
        self,
        asset_id: UUID,
        site: Site,
        kind: AssetEventKind,
        status: AssetStatus,
        duplicate_site_code: str | None = None,
    ) -> Values:
        """Log the change of a new history entry, and return the row to insert for it."""
        event_id = uuid4()
        self.context.record_change("assetEvent", event_id, site.id)
        return {
            "id": event_id,
            "asset_id": asset_id,
            "kind": kind,
            "at": self.context.now,
            "user_id": self.context.actor.id,
            "event_site_id": site.id,
            "event_site_code": site.code,
            "status_to": status,
            "duplicate_site_code": duplicate_site_code,
        }


def describe_asset(row: AssetRow, site: Site) -> str:
    return f"{' '.join(filter(None, (row.make, row.type, row.serial)))} at {site.code}"
