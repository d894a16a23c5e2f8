import asyncio

import pytest

from mastline.integration.group_commit import GroupCommitter

pytestmark = pytest.mark.anyio


@pytest.fixture
def anyio_backend():
    return "asyncio"


class BlockingStore:
    """Blocks each commit until `release` is set, and returns the items as their own results."""

    def __init__(self):
        self.commits = []
        self.started = asyncio.Event()
        self.release = asyncio.Event()

    async def commit_items(self, api_key, items):
        self.commits.append((api_key, list(items)))
        self.started.set()
        await self.release.wait()
        if "invalid" in items:
            raise RuntimeError("commit failed")
        return list(items)


async def submit_during_commit(requests, first_items=("first",)):
    """Submit `requests` while a first one is committing. Return the store and the tasks."""
    store = BlockingStore()
    committer = GroupCommitter(store.commit_items)
    tasks = [asyncio.create_task(committer.submit_items("key", first_items))]
    await store.started.wait()
    tasks += [asyncio.create_task(committer.submit_items(*request)) for request in requests]
    await asyncio.sleep(0)
    return store, tasks


async def finish_requests(store, tasks):
    store.release.set()
    return await asyncio.gather(*tasks, return_exceptions=True)


async def test_requests_that_arrive_during_a_commit_share_the_next():
    store, tasks = await submit_during_commit([("key", ["a"]), ("key", ["b", "c"])])

    await finish_requests(store, tasks)

    assert store.commits == [("key", ["first"]), ("key", ["a", "b", "c"])]


async def test_each_request_gets_the_results_of_its_own_items():
    store, tasks = await submit_during_commit([("key", ["a"]), ("key", ["b", "c"])])

    assert await finish_requests(store, tasks) == [["first"], ["a"], ["b", "c"]]


async def test_requests_with_different_keys_never_share_a_commit():
    store, tasks = await submit_during_commit([("key", ["a"]), ("other", ["b"])])

    await finish_requests(store, tasks)

    assert sorted(store.commits) == [("key", ["a"]), ("key", ["first"]), ("other", ["b"])]


async def test_large_request_commits_alone():
    store, tasks = await submit_during_commit([("key", ["a"]), ("key", ["b"] * 11)])

    await finish_requests(store, tasks)

    assert sorted(len(items) for _, items in store.commits) == [1, 1, 11]


async def test_failed_commit_fails_every_request_of_its_group():
    store, tasks = await submit_during_commit([("key", ["a"]), ("key", ["invalid"])])

    results = await finish_requests(store, tasks)

    assert [type(result) for result in results] == [list, RuntimeError, RuntimeError]


async def test_failed_commit_does_not_fail_the_next_group():
    store, tasks = await submit_during_commit([("key", ["a"])], first_items=["invalid"])

    assert (await finish_requests(store, tasks))[1] == ["a"]


async def test_cancelled_request_does_not_cancel_its_group():
    store, tasks = await submit_during_commit([("key", ["a"]), ("key", ["b"])])

    tasks[1].cancel()

    assert (await finish_requests(store, tasks))[2] == ["b"]
