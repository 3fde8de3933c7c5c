import json

import httpx2
import pytest

from plusvalo.providers.errors import ProviderError
from plusvalo.providers.push import ExpoPushSettings, PushMessage, PushResult, create_push_sender

BASE_URL = "https://push.test/api"


def build_error(code):
    return {"status": "error", "message": "token-0 failed", "details": {"error": code}}


def build_messages(count):
    return [PushMessage(f"token-{index}", "Title", "Body", {"kind": "a"}) for index in range(count)]


def accept_messages(body):
    tickets = [{"status": "ok", "id": f"ticket-of-{message['to']}"} for message in body]
    return httpx2.Response(200, json={"data": tickets})


def create_sender(handle_body):
    """Return a sender whose requests `handle_body` answers, and the list of those requests."""
    requests = []

    def handle_request(request):
        requests.append(request)
        return handle_body(json.loads(request.content))

    client = httpx2.Client(transport=httpx2.MockTransport(handle_request))
    settings = ExpoPushSettings(access_token="secret", base_url=BASE_URL)
    return create_push_sender(client, settings), requests


def test_push_is_off_without_an_access_token():
    assert create_push_sender(httpx2.Client(), ExpoPushSettings(access_token=None)) is None


def test_request_has_the_documented_shape():
    sender, requests = create_sender(accept_messages)

    sender.send_messages(build_messages(1))

    assert requests[0].url == f"{BASE_URL}/send"
    assert requests[0].headers["Authorization"] == "Bearer secret"
    assert json.loads(requests[0].content) == [
        {
            "to": "token-0",
            "title": "Title",
            "body": "Body",
            "data": {"kind": "a"},
            "sound": "default",
            "channelId": "alerts",
            "ttl": 86_400,
        }
    ]


def test_messages_are_sent_in_batches_of_100_and_tickets_keep_their_order():
    sender, requests = create_sender(accept_messages)

    tickets = sender.send_messages(build_messages(250))

    assert [len(json.loads(request.content)) for request in requests] == [100, 100, 50]
    assert tickets == [PushResult(f"ticket-of-token-{index}") for index in range(250)]


def test_ticket_reports_an_unregistered_device():
    reply = {"data": [build_error("DeviceNotRegistered")]}
    sender, _ = create_sender(lambda body: httpx2.Response(200, json=reply))

    assert sender.send_messages(build_messages(1)) == [PushResult(is_device_unregistered=True)]


@pytest.mark.parametrize("ticket", [build_error("InvalidCredentials"), {"status": "error"}])
def test_other_ticket_errors_keep_the_device_and_log_no_token(ticket, caplog):
    sender, _ = create_sender(lambda body: httpx2.Response(200, json={"data": [ticket]}))

    assert sender.send_messages(build_messages(1)) == [PushResult()]
    assert "token-0" not in caplog.text


def test_token_of_another_project_does_not_block_the_batch():
    def handle_body(body):
        tokens = [message["to"] for message in body]
        if "token-1" not in tokens:
            return accept_messages(body)
        details = {"@own/app": ["token-0", "token-2"], "@other/app": ["token-1"]}
        mixed_error = {"code": "PUSH_TOO_MANY_EXPERIENCE_IDS", "details": details}
        error = mixed_error if len(tokens) > 1 else {"code": "UNAUTHORIZED"}
        return httpx2.Response(400, json={"errors": [error]})

    sender, _ = create_sender(handle_body)

    tickets = sender.send_messages(build_messages(3))

    assert [item.ticket_id for item in tickets] == ["ticket-of-token-0", None, "ticket-of-token-2"]


def test_rate_limited_request_is_repeated():
    responses = iter([httpx2.Response(429), accept_messages([{"to": "token-0"}])])
    sender, _ = create_sender(lambda body: next(responses))

    assert sender.send_messages(build_messages(1)) == [PushResult("ticket-of-token-0")]


@pytest.mark.parametrize(
    ("status_code", "content"),
    [(401, '{"errors": [{"code": "UNAUTHORIZED"}]}'), (403, "<html>"), (200, '{"data": []}')],
)
def test_refused_or_malformed_reply_raises(status_code, content):
    sender, _ = create_sender(lambda body: httpx2.Response(status_code, text=content))

    with pytest.raises(ProviderError):
        sender.send_messages(build_messages(1))


def test_receipts_report_unregistered_devices_and_omit_pending_tickets():
    reply = {"data": {"a": {"status": "ok"}, "b": build_error("DeviceNotRegistered")}}
    sender, requests = create_sender(lambda body: httpx2.Response(200, json=reply))

    receipts = sender.fetch_receipts(["a", "b", "c"])

    assert requests[0].url == f"{BASE_URL}/getReceipts"
    assert receipts == {"a": PushResult(), "b": PushResult(is_device_unregistered=True)}


def test_receipts_are_fetched_in_batches_of_300():
    sender, requests = create_sender(lambda body: httpx2.Response(200, json={"data": {}}))

    sender.fetch_receipts([str(index) for index in range(301)])

    assert [len(json.loads(request.content)["ids"]) for request in requests] == [300, 1]
