"""Runs the production entry points as child processes, with the commands of the manual."""

import os
import re
import signal
import subprocess
import sys
from contextlib import contextmanager, suppress

from tests.support.importer import wait_until
from tests.support.live_api import TIMEOUT_SECONDS, create_loopback_client

API_COMMAND = ["uvicorn", "--factory", "plusvalo.main:create_production_app", "--port", "0"]


class ProductionProcess(subprocess.Popen):
    def __init__(self, command, environment, log_path):
        self.log_path = log_path
        with log_path.open("w") as log_file:
            super().__init__(
                [sys.executable, "-m", *command],
                env=environment,
                cwd=log_path.parent,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def read_log(self):
        return self.log_path.read_text()

    def connect_client(self):
        """Wait until the API listens, and return a client of it."""

        def find_port():
            assert self.poll() is None, self.read_log()
            return re.search(r"running on http://127\.0\.0\.1:(\d+)", self.read_log())

        return create_loopback_client(wait_until(find_port).group(1))

    def stop_process(self):
        self.terminate()
        return self.wait(TIMEOUT_SECONDS)


def build_environment(settings, smtp_port, ecb_url):
    """Return a complete environment, so that no service configured in the shell is contacted."""
    inherited = {
        name: value for name, value in os.environ.items() if name.startswith(("PG", "HOME", "PATH"))
    }
    return inherited | {
        "DATABASE_URL": settings.database_url,
        "SESSION_SECRET": settings.session_secret.get_secret_value(),
        "ENCRYPTION_KEYS": ",".join(key.get_secret_value() for key in settings.encryption_keys),
        "LOOKUP_KEY": settings.lookup_key.get_secret_value(),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "Plusvalo <codes@plusvalo.test>",
        "ECB_RATES_URL": ecb_url,
    }


@contextmanager
def run_production_process(command, environment, log_path):
    with ProductionProcess(command, environment, log_path) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
