from typing import Protocol, TypeVar

from mastline.changes.context import WriteContext
from mastline.integration.batches import ItemBatch
from mastline.models.sites import build_code_key
from mastline.sites.lookup import SiteSummary, build_unknown_site_code_error, lock_site_summaries


class HasSiteCode(Protocol):
    @property
    def site_code(self) -> str: ...


SiteItem = TypeVar("SiteItem", bound=HasSiteCode)


def lock_item_sites(
    context: WriteContext, batch: ItemBatch[SiteItem]
) -> list[tuple[SiteSummary, SiteItem]]:
    """Pair each valid item with its locked site. An item for an unknown site fails."""
    sites = lock_site_summaries(context, [item.site_code for item in batch.items.values()])
    pairs = []
    for index, item in batch.items.items():
        site = sites.get(build_code_key(item.site_code))
        if site is None:
            batch.fail(index, build_unknown_site_code_error(item.site_code))
        else:
            pairs.append((site, item))
    return pairs
