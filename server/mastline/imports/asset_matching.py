"""Finds the stored asset that a row describes.

An asset is identified by its site and serial or, without a serial, by its site, type and make.
A column that the file lacks is left out of the comparison.
"""

from collections import defaultdict
from collections.abc import Sequence, Set
from uuid import UUID

from sqlmodel import Session

from mastline.imports.batches import Values, find_changed_values
from mastline.imports.lookup import list_site_assets
from mastline.imports.reading.asset_rows import MAKE, SERIAL, AssetRow
from mastline.imports.reading.cells import quote_value
from mastline.imports.reading.errors import InvalidValueError
from mastline.models.assets import Asset
from mastline.models.sites import Site

# The site's id, then the case-folded serial, or the case-folded type and make.
AssetKey = tuple[UUID, str] | tuple[UUID, str, str]


class AssetMatcher:
    """Matches each stored asset to at most one row of a run."""

    def __init__(self, matched_field_names: Set[str]) -> None:
        self.has_serial_column = SERIAL.name in matched_field_names
        self.has_make_column = MAKE.name in matched_field_names
        self.excluded_ids: set[UUID] = set()
        self.candidates: dict[AssetKey, list[Asset]] = {}
        # Keys whose assets differ in a serial or make that the file lacks.
        self.ambiguous_keys: set[AssetKey] = set()

    def load_candidates(
        self, session: Session, site_ids: Set[UUID], rows: Sequence[AssetRow]
    ) -> None:
        serials = {row.serial or "" for row in rows} if self.has_serial_column else None
        assets_by_key = defaultdict(list)
        for asset in list_site_assets(session, site_ids, serials):
            assets_by_key[self._build_key(asset.site_id, asset)].append(asset)
        self.ambiguous_keys = {
            key
            for key, assets in assets_by_key.items()
            if len({(asset.serial.casefold(), asset.make.casefold()) for asset in assets}) > 1
        }
        self.candidates = {
            key: [asset for asset in assets if asset.id not in self.excluded_ids]
            for key, assets in assets_by_key.items()
        }

    def take_match(self, row: AssetRow, site: Site, values: Values) -> Asset | None:
        """Among several candidates, prefer one that already has `values`."""
        key = self._build_key(site.id, row)
        candidates = self.candidates.get(key)
        if not candidates:
            return None
        exact_indexes = (
            index
            for index, asset in enumerate(candidates)
            if not find_changed_values(values, asset)
        )
        exact_index = next(exact_indexes, None)
        if exact_index is None and not row.serial and key in self.ambiguous_keys:
            raise InvalidValueError(
                f"{site.code} has several assets of type {quote_value(row.type)}. "
                "Add the Serial and Make columns to say which one this is."
            )
        asset = candidates.pop(exact_index or 0)
        self.exclude_asset(asset.id)
        return asset

    def exclude_asset(self, asset_id: UUID) -> None:
        self.excluded_ids.add(asset_id)

    def _build_key(self, site_id: UUID, asset: Asset | AssetRow) -> AssetKey:
        if self.has_serial_column and asset.serial:
            return site_id, asset.serial.casefold()
        make = asset.make if self.has_make_column else None
        return site_id, asset.type.casefold(), (make or "").casefold()
