"""A loopback SMTP server."""

import asyncio
import email.policy
import re
import socket
from contextlib import contextmanager
from threading import Event

from aiosmtpd.controller import Controller

from tests.support.live_api import TIMEOUT_SECONDS


class Mailbox:
    """Keeps each message and answers `reply`. It hangs while `resume_event` is cleared."""

    def __init__(self):
        self.port = None
        self.messages = []
        self.reply = "250 OK"
        self.resume_event = Event()
        self.resume_event.set()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        while not self.resume_event.is_set():
            await asyncio.sleep(0.01)
        return self.reply

    def get_last_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content()).group()


@contextmanager
def run_smtp_server(**smtp_options):
    mailbox = Mailbox()
    # aiosmtpd cannot listen on port 0.
    with socket.create_server(("127.0.0.1", 0)) as probe:
        mailbox.port = probe.getsockname()[1]
    controller = Controller(
        mailbox,
        "127.0.0.1",
        mailbox.port,
        server_hostname="localhost",
        ready_timeout=TIMEOUT_SECONDS,
        **smtp_options,
    )
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
