"""Lets concurrent small requests share one transaction, whose fixed cost outweighs their items."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass, field

from mastline.core.schemas import ItemResult

# Larger requests gain nothing, and would delay the small ones queued behind them.
MAX_GROUPED_ITEM_COUNT = 10

ItemCommitter = Callable[[str, Sequence[object]], Awaitable[list[ItemResult]]]


@dataclass
class Group:
    task: asyncio.Task[list[ItemResult]] = field(init=False)
    items: list[object] = field(default_factory=list)
    is_started: bool = False


class GroupCommitter:
    """Requests that arrive while a group with their API key is committing form the next group.

    No request waits for a timer, and none is answered before its group has committed.
    """

    def __init__(self, commit_items: ItemCommitter) -> None:
        self._commit_items = commit_items
        self._latest_groups: dict[str, Group] = {}

    async def submit_items(self, api_key: str, items: Sequence[object]) -> list[ItemResult]:
        if len(items) > MAX_GROUPED_ITEM_COUNT:
            return await self._commit_items(api_key, items)

        group = self._latest_groups.get(api_key)
        if group is None or group.is_started:
            previous_group = group
            group = self._latest_groups[api_key] = Group()
            group.task = asyncio.create_task(self._commit_group(api_key, group, previous_group))
        start_index = len(group.items)
        group.items.extend(items)
        # Cancelling one request must not cancel the commit for the others.
        results = await asyncio.shield(group.task)
        return results[start_index : start_index + len(items)]

    async def _commit_group(
        self, api_key: str, group: Group, previous_group: Group | None
    ) -> list[ItemResult]:
        try:
            if previous_group is not None:
                await asyncio.wait([previous_group.task])
            group.is_started = True
            return await self._commit_items(api_key, group.items)
        finally:
            if self._latest_groups[api_key] is group:
                del self._latest_groups[api_key]
