"""Commits the items of `POST /integration/alarms`, for one request or a group of them."""

from asyncio import Semaphore
from collections.abc import Sequence

from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from mastline.accounts.api_keys import begin_integration_write
from mastline.core.database import acquire_session
from mastline.core.schemas import ItemResult
from mastline.integration.batches import ItemBatch
from mastline.integration.group_commit import GroupCommitter
from mastline.integration.schemas import IntegrationAlarm
from mastline.integration.service import ingest_alarms
from mastline.integration.sites import lock_item_sites


def create_alarm_committer(session_semaphore: Semaphore) -> GroupCommitter:
    async def commit_items(api_key: str, items: Sequence[object]) -> list[ItemResult]:
        async with acquire_session(session_semaphore) as session:
            return await run_in_threadpool(_commit_alarms, session, api_key, items)

    return GroupCommitter(commit_items)


def _commit_alarms(session: Session, api_key: str, items: Sequence[object]) -> list[ItemResult]:
    context = begin_integration_write(session, api_key)
    batch = ItemBatch(IntegrationAlarm, items)
    ingest_alarms(context, lock_item_sites(context, batch))
    context.commit()
    return batch.results
