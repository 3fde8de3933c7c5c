import json

from websockets.sync.client import connect

from plusvalo.core.clock import Clock
from tests.support.api_user import ApiUser
from tests.support.live_api import TIMEOUT_SECONDS


def test_write_through_one_process_reaches_a_socket_on_another(client, context, start_production):
    # The second process checks the session against the real time.
    context.clock.now = Clock().get_now()
    user = ApiUser(client, context, "ana@example.com")
    url = f"ws://127.0.0.1:{start_production().connect_client().base_url.port}/events"

    with connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS) as connection:
        connection.send(json.dumps({"token": user.token}))
        assert json.loads(connection.recv(TIMEOUT_SECONDS)) == {"topic": "ready"}

        user.create_portfolio()

        assert json.loads(connection.recv(TIMEOUT_SECONDS)) == {"topic": "ledger"}
