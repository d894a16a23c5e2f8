"""A real SMTP server on loopback, which the server under test is configured to use."""

import asyncio
import re
import threading
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from mastline.core.settings import get_settings
from tests.support.server import find_free_port


class Inbox:
    def __init__(self):
        self.messages = []
        # Maps an address to the SMTP reply that refuses it.
        self.refusals = {}
        # While this is cleared, the SMTP server stalls before it accepts a message.
        self.is_accepting = threading.Event()
        self.is_accepting.set()

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        if address in self.refusals:
            return self.refusals[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        await asyncio.to_thread(self.is_accepting.wait)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_recipients(self):
        return [message["To"].addresses[0].addr_spec for message in self.messages]

    def get_last_body(self):
        return self.messages[-1].get_body().get_content()

    def get_last_code(self):
        return re.search(r"\w{4}-\w{4}-\w{4}", self.get_last_body()).group()


@pytest.fixture
def smtp_port(database_url, monkeypatch):
    """Point the settings at a port on which nothing listens yet."""
    port = find_free_port()
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_PORT", str(port))
    monkeypatch.setenv("SMTP_SECURITY", "none")
    monkeypatch.setenv("SMTP_FROM", "mastline@example.com")
    get_settings.cache_clear()
    yield port
    get_settings.cache_clear()


@pytest.fixture
def inbox(smtp_port):
    controller = Controller(Inbox(), hostname="127.0.0.1", port=smtp_port, ready_timeout=30)
    controller.start()
    yield controller.handler
    controller.handler.is_accepting.set()
    controller.stop()
