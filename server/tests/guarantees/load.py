"""Writers that, like a phone, repeat a write until it is acknowledged and never after that."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from itertools import cycle
from threading import Event
from uuid import uuid4

import httpx

from tests.guarantees.mutations import build_sync_arguments
from tests.guarantees.sending import get_outcome, send_request
from tests.support.device import BearerClient, build_mutation
from tests.support.server import POLL_INTERVAL_S, TIMEOUT_S, wait_until
from tests.support.tickets import build_ticket

MAX_WRITE_COUNT_PER_WRITER = 2_000


def build_phone_write(site, title):
    mutation = build_mutation("ticket.create", build_ticket(site, title=title))
    return "POST /sync", build_sync_arguments([mutation])


def build_integration_write(site, title):
    ticket = {"siteCode": site["code"], "title": title, "severity": "minor", "externalId": title}
    return "POST /integration/tickets", {"json": {"tickets": [ticket]}}


class Load:
    """Each write creates a ticket with a title of its own. Attempts alternate between servers."""

    def __init__(self, http_clients, site):
        self.http_clients = http_clients
        self.site = site
        self.acknowledged_titles = []
        self.failed_attempt_count = 0
        self.stop_event = Event()

    def write_until_stopped(self, token, build_write):
        callers = cycle(BearerClient(http_client, token) for http_client in self.http_clients)
        for _ in range(MAX_WRITE_COUNT_PER_WRITER):
            if self.stop_event.is_set():
                return
            title = uuid4().hex
            self.repeat_until_acknowledged(callers, *build_write(self.site, title))
            self.acknowledged_titles.append(title)

    def repeat_until_acknowledged(self, callers, route, arguments):
        deadline = time.monotonic() + TIMEOUT_S
        while time.monotonic() < deadline:
            with suppress(httpx.TransportError):
                outcome = get_outcome(send_request(next(callers), route, arguments))
                if outcome == 200:
                    return
                assert outcome >= 500, f"{route} was refused with status_code={outcome}"
            self.failed_attempt_count += 1
            time.sleep(POLL_INTERVAL_S)
        raise TimeoutError(f"{route} was not acknowledged within {TIMEOUT_S} s")

    def wait_for_writes(self, write_count):
        expected_count = len(self.acknowledged_titles) + write_count
        wait_until(lambda: len(self.acknowledged_titles) >= expected_count)


@contextmanager
def run_load(http_clients, site, *, session_token, api_key):
    load = Load(http_clients, site)
    writers = [(session_token, build_phone_write), (api_key, build_integration_write)] * 2
    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(load.write_until_stopped, *writer) for writer in writers]
        try:
            yield load
        finally:
            load.stop_event.set()
        for future in futures:
            future.result()
