import json
import os
import socket
import subprocess
import sys

import pytest
from websockets.sync.client import connect

from dev.databases import SERVER_DIRECTORY
from plusvalo.core.clock import Clock
from tests.support.api_user import ApiUser

TIMEOUT_SECONDS = 120


@pytest.fixture
def second_process_port(database_url):
    """Serve the test's database from another API process, on a loopback port."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        process = subprocess.Popen(
            [sys.executable, "-m", "tests.support.api_process", str(descriptor)],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, "DATABASE_URL": database_url},
            pass_fds=[descriptor],
        )
        port = listener.getsockname()[1]
    with process:
        yield port
        process.terminate()


def test_write_through_one_process_reaches_a_socket_on_another(
    client, context, second_process_port
):
    # The second process checks the session against the real time.
    context.clock.now = Clock().get_now()
    user = ApiUser(client, context, "ana@example.com")
    url = f"ws://127.0.0.1:{second_process_port}/events"

    with connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS) as connection:
        connection.send(json.dumps({"token": user.token}))
        assert json.loads(connection.recv(TIMEOUT_SECONDS)) == {"topic": "ready"}

        user.create_portfolio()

        assert json.loads(connection.recv(TIMEOUT_SECONDS)) == {"topic": "ledger"}
