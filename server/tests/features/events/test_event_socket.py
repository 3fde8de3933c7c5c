from contextlib import contextmanager
from datetime import timedelta

from sqlalchemy import text

from plusvalo.core.events import EventTopic, publish_event
from plusvalo.features.auth.sessions import SESSION_LIFETIME
from plusvalo.features.events import hub, router
from tests.support.api_user import ApiUser


@contextmanager
def open_socket(user):
    with user.client.websocket_connect("/events") as socket:
        socket.send_json({"token": user.token})
        assert socket.receive_json() == {"topic": "ready"}
        yield socket


def receive_close_code(socket):
    while (message := socket.receive())["type"] != "websocket.close":
        assert message["text"] == '{"topic":"ready"}'
    return message["code"]


def commit_event(context, topic, user_id):
    with context.session_factory.begin() as session:
        publish_event(session, topic, user_id)


def terminate_listeners(context):
    """End the LISTEN connections to this test's database, and return their count."""
    query = text("""
        SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = :name
    """)
    with context.engine.begin() as connection:
        return connection.scalar(query, {"name": hub.LISTENER_APPLICATION_NAME})


def test_write_reaches_the_users_other_device(user, client, context):
    with open_socket(ApiUser(client, context, user.email)) as socket:
        user.create_portfolio()

        assert socket.receive_json() == {"topic": "ledger"}


def test_socket_gets_broadcasts_but_no_event_of_another_user(user, other_user, context):
    with open_socket(user) as socket:
        other_user.create_portfolio()
        commit_event(context, EventTopic.PRICES, user_id=None)

        assert socket.receive_json() == {"topic": "prices"}


def test_broadcast_is_staggered_without_delaying_a_users_own_event(
    user, other_user, context, monkeypatch
):
    monkeypatch.setattr(hub, "BROADCAST_INTERVAL_SECONDS", 3600)
    with open_socket(user) as first_socket, open_socket(other_user) as second_socket:
        commit_event(context, EventTopic.PRICES, user_id=None)
        assert first_socket.receive_json() == {"topic": "prices"}

        other_user.create_portfolio()

        assert second_socket.receive_json() == {"topic": "ledger"}


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": "invalid"})

        assert socket.receive()["code"] == 4401


def test_malformed_first_message_closes_the_socket(client):
    with client.websocket_connect("/events") as socket:
        socket.send_bytes(b"\xff")

        assert socket.receive()["code"] == 1008


def test_socket_without_a_token_times_out(client, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/events") as socket:
        assert socket.receive()["code"] == 1008


def test_sign_out_closes_only_that_sessions_socket(user, client, context):
    second_device = ApiUser(client, context, user.email)
    with open_socket(user) as socket, open_socket(second_device) as second_socket:
        user.delete("/auth/session")
        second_device.create_portfolio()

        assert socket.receive()["code"] == 4401
        assert second_socket.receive_json() == {"topic": "ledger"}


def test_socket_closes_when_its_session_expires(user, client, clock):
    clock.advance_time(SESSION_LIFETIME - timedelta(milliseconds=50))

    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": user.token})

        assert receive_close_code(socket) == 4401


def test_account_deletion_closes_the_socket(user):
    with open_socket(user) as socket:
        user.delete("/account")

        assert socket.receive()["code"] == 4401


def test_end_of_all_sessions_evicts_the_cached_ledger(user, other_user, context):
    user.get_json("/assets")
    with open_socket(other_user) as socket:
        commit_event(context, EventTopic.SESSION_ENDED, user.id)
        commit_event(context, EventTopic.PRICES, user_id=None)
        socket.receive_json()

    assert context.ledger_cache.get_snapshot(user.id) is None


def test_sockets_share_one_listener_that_survives_a_lost_connection(user, other_user, context):
    with open_socket(user) as socket, open_socket(other_user):
        assert terminate_listeners(context) == 1
        assert socket.receive_json() == {"topic": "ready"}

        user.create_portfolio()

        assert socket.receive_json() == {"topic": "ledger"}


def test_sign_out_missed_during_a_lost_connection_closes_the_socket(user, context):
    with open_socket(user) as socket:
        with context.engine.begin() as connection:
            connection.execute(text("DELETE FROM auth_sessions"))

        terminate_listeners(context)

        assert socket.receive()["code"] == 4401
