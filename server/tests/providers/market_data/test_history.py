from datetime import date
from decimal import Decimal

import pytest

from plusvalo.providers.errors import ProviderError
from plusvalo.providers.market_data.endpoint import RequestLimiter
from plusvalo.providers.market_data.protocol import Listing

LISTING = Listing(quote_source_id="main:BRK/B.US", name="Example", currency="USD")
ROWS = [{"date": "2025-03-03", "close": 10.1}, {"date": "2025-03-04", "close": 10.25}]
EXPECTED_CLOSES = {date(2025, 3, 3): Decimal("10.1"), date(2025, 3, 4): Decimal("10.25")}
# 2025-03-03, 2025-03-04 and 2025-03-05 at 00:00 UTC.
EPOCH_SECONDS = [1_740_960_000, 1_741_046_400, 1_741_132_800]

RESPONSE_SHAPES = {
    "array of rows": ({}, [{**row, "adjusted_close": 5} for row in ROWS]),
    "wrapped rows": (
        {"dates_path": "map(&datetime, values)", "closes_path": "map(&close, values)"},
        {
            "values": [
                {"datetime": "2025-03-04", "close": "10.25000"},
                {"datetime": "2025-03-03", "close": "10.10000"},
            ]
        },
    ),
    "columns": (
        {"dates_path": "t", "closes_path": "c", "date_format": "epoch_seconds"},
        {"s": "ok", "t": EPOCH_SECONDS[:2], "c": [10.1, 10.25]},
    ),
    "pairs": (
        {
            "dates_path": "map(&[0], prices)",
            "closes_path": "map(&[1], prices)",
            "date_format": "epoch_milliseconds",
            "midnight_is_previous_close": True,
        },
        {
            "prices": [
                [EPOCH_SECONDS[1] * 1000, 10.1],
                [(EPOCH_SECONDS[1] + 3600) * 1000, 99],
                [EPOCH_SECONDS[2] * 1000, 10.25],
            ]
        },
    ),
    "keyed by date": (
        {
            "dates_path": 'keys("Time Series (Daily)")',
            "closes_path": 'map(&"4. close", values("Time Series (Daily)"))',
        },
        {
            "Time Series (Daily)": {
                "2025-03-04": {"4. close": "10.25"},
                "2025-03-03": {"4. close": "10.10"},
            }
        },
    ),
}


def fetch_march_closes(provider):
    return provider.fetch_closes(LISTING, date(2025, 3, 1), date(2025, 3, 31))


@pytest.mark.parametrize(("history", "body"), RESPONSE_SHAPES.values(), ids=RESPONSE_SHAPES)
def test_each_response_shape_yields_the_same_closes(server, create_provider, history, body):
    server.queue_response(body)

    assert fetch_march_closes(create_provider(history)) == EXPECTED_CLOSES


def test_request_has_the_key_and_encoded_placeholders(server, create_provider):
    server.queue_response(ROWS)

    fetch_march_closes(create_provider())

    (request,) = server.requests
    assert request.path == "/eod/BRK%2FB.US?from=2025-03-01&to=2025-03-31"
    assert request.headers["Authorization"] == "Bearer secret-key"


def test_timestamp_is_dated_in_the_time_zone_of_the_source(server, create_provider):
    server.queue_response([{"date": "2025-03-02T15:00:00Z", "close": 7}])

    closes = fetch_march_closes(create_provider({"timezone": "Asia/Tokyo"}))

    assert closes == {date(2025, 3, 3): 7}


@pytest.mark.parametrize("close", [None, 0, -1, "", "NaN", "1e400"])
def test_missing_or_impossible_close_is_skipped(server, create_provider, close):
    server.queue_response([{"date": "2025-03-02", "close": close}, *ROWS])

    assert fetch_march_closes(create_provider()) == EXPECTED_CLOSES


def test_backfill_reads_windows_until_the_history_ends(server, create_provider):
    for body in ([], ROWS, []):
        server.queue_response(body)
    provider = create_provider({"max_days_per_request": 30})

    closes = provider.fetch_closes(LISTING, None, date(2025, 4, 30))

    assert closes == EXPECTED_CLOSES
    assert [request.path.partition("?")[2] for request in server.requests] == [
        "from=2025-04-01&to=2025-04-30",
        "from=2025-03-02&to=2025-03-31",
        "from=2025-01-31&to=2025-03-01",
    ]


def test_response_that_matches_empty_path_has_no_closes(server, create_provider):
    server.queue_response({"s": "no_data"})

    assert fetch_march_closes(create_provider({"empty_path": "s == 'no_data'"})) == {}


@pytest.mark.parametrize("status_code", [429, 503])
def test_temporary_failure_is_retried(server, create_provider, status_code):
    server.queue_response("", status_code, {"Retry-After": "0"})
    server.queue_response(ROWS)

    assert fetch_march_closes(create_provider()) == EXPECTED_CLOSES


@pytest.mark.parametrize(("status_code", "request_count"), [(429, 3), (500, 3), (401, 1), (404, 1)])
def test_lasting_failure_names_its_status(server, create_provider, status_code, request_count):
    server.queue_response("", status_code)

    with pytest.raises(ProviderError, match=f"HTTP {status_code}"):
        fetch_march_closes(create_provider())
    assert len(server.requests) == request_count


@pytest.mark.parametrize(
    ("error_path", "body"),
    [
        ("status == 'error' && message", {"status": "error", "message": "Bad secret-key"}),
        ("Information", {"Information": "secret-key is over its rate limit"}),
    ],
)
def test_error_in_a_200_response_fails_without_the_key(server, create_provider, error_path, body):
    server.queue_response(body)

    with pytest.raises(ProviderError, match="error_path") as error:
        fetch_march_closes(create_provider(error_path=error_path))
    assert "secret-key" not in str(error.value)


@pytest.mark.parametrize(
    ("history", "body", "expected_message"),
    [
        ({}, "<html>", "not JSON"),
        ({}, {"rows": []}, "dates_path does not fit"),
        (
            {"closes_path": "[*].close"},
            [{"date": "2025-03-05"}, *ROWS],
            "3 values and closes_path 2",
        ),
        ({}, [{"date": "3 March", "close": 1}], "not iso"),
        ({}, [{"date": "2025-03-03", "close": "1,5"}], "not a number"),
    ],
)
def test_malformed_response_names_the_cause(
    server, create_provider, history, body, expected_message
):
    server.queue_response(body)

    with pytest.raises(ProviderError, match=expected_message):
        fetch_march_closes(create_provider(history))


def test_limiter_delays_the_requests_past_the_limit():
    limiter = RequestLimiter(requests_per_minute=2)

    delays = [limiter.reserve_request(now, can_wait=True) for now in (0, 10, 20, 20, 200)]

    assert delays == [0, 0, 40, 50, 0]
