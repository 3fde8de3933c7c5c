"""Serves the API over a loopback socket. Unlike TestClient, it answers before background tasks."""

import socket
from contextlib import contextmanager
from threading import Thread

import httpx2
import uvicorn

from tests.support.importer import wait_until

# Only a fault reaches this limit. It is long so that a slow machine does not.
TIMEOUT_SECONDS = 120


def create_loopback_client(port):
    return httpx2.Client(
        base_url=f"http://127.0.0.1:{port}",
        timeout=TIMEOUT_SECONDS,
        limits=httpx2.Limits(max_keepalive_connections=0),
        trust_env=False,
    )


@contextmanager
def serve_in_thread(app):
    """Yield a client of `app`."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=10))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            wait_until(lambda: server.started)
            with create_loopback_client(port) as client:
                yield client
        finally:
            server.should_exit = True
            thread.join()
