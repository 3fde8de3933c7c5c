from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from threading import Event
from unittest.mock import AsyncMock, patch
from uuid import uuid4

import pytest

from dev.summarizer import RuleBasedSummarizer
from plusvalo.features.summaries import generation, router, service
from plusvalo.providers.language_model import LanguageModelError
from tests.support.api_user import build_trade_body, get_refusal


@pytest.fixture
def summarizer(providers):
    return providers.summarizer


@pytest.fixture
def holder(user):
    """A free user whose 10 shares cost 1,000 EUR and are worth 1,234.50 EUR."""
    portfolio_id = user.create_portfolio(name="Ahorros de Ana")
    asset_id = user.create_asset(name="Talleres García")
    user.create_transaction(
        portfolio_id, build_trade_body("buy", asset_id, "2026-01-05", "10", "100")
    )
    user.put(f"/assets/{asset_id}/manual-prices/2026-12-15", json={"value": "123.45"})
    return user


def get_state(user):
    return user.get_json("/summaries/latest")


def generate_summaries(user, count=1):
    """The test client returns after the background task, so the summaries are finished."""
    for _ in range(count):
        user.post_json("/summaries")
    return get_state(user)


def test_new_user_has_three_summaries_left(user):
    assert get_state(user) == {
        "summary": None,
        "status": None,
        "remainingCount": 3,
        "monthlyLimit": 3,
        "renewalDate": "2027-01-01",
        "isAvailable": True,
    }


def test_response_does_not_wait_for_the_model(holder):
    response = holder.post("/summaries")

    assert (response.status_code, response.json()["status"]) == (202, "pending")


def test_placeholders_become_the_servers_figures(holder, summarizer):
    summarizer.template = "Vale {total_value}.\n\n{largest_holding}: {unrealised_gain_rate}"

    assert generate_summaries(holder)["summary"]["paragraphs"] == [
        [
            {"type": "text", "value": "Vale "},
            {"type": "amount", "value": "1234.50"},
            {"type": "text", "value": "."},
        ],
        [
            {"type": "asset_name", "value": "Talleres García"},
            {"type": "text", "value": ": "},
            {"type": "percent_change", "value": "0.2345"},
        ],
    ]


def test_model_gets_no_email_name_or_amount(holder, summarizer):
    generate_summaries(holder)

    [(figures, _)] = summarizer.calls
    assert {figure.name: figure.hint for figure in figures}["share_weight"] == "100.0%"
    for private_text in (holder.email, "Ahorros", "García", "1234", "234.5"):
        assert private_text not in repr(figures)


def test_model_is_asked_for_the_users_language(holder, summarizer):
    holder.patch("/account", json={"language": "eu"})

    generate_summaries(holder)

    assert [language for _, language in summarizer.calls] == ["eu"]


def test_summary_states_the_years_result_and_the_open_window(holder, summarizer):
    portfolio_id = holder.get_json("/portfolios")["items"][0]["id"]
    asset_id = holder.get_json("/assets")["items"][0]["id"]
    holder.create_transaction(
        portfolio_id, build_trade_body("sell", asset_id, "2026-12-10", "5", "80")
    )
    summarizer.template = "{realised_gain}{loss_at_stake}{next_window_end}"

    [segments] = generate_summaries(holder)["summary"]["paragraphs"]

    assert [segment["value"] for segment in segments] == ["-100.00", "100.00", "2027-02-10"]


def test_tax_is_omitted_while_an_exchange_rate_is_missing(holder, summarizer):
    portfolio_id = holder.get_json("/portfolios")["items"][0]["id"]
    asset_id = holder.get_json("/assets")["items"][0]["id"]
    dividend = {"type": "dividend", "assetId": asset_id, "tradeDate": "2026-06-01", "amount": "50"}
    for currency in ("EUR", "TWD"):
        holder.create_transaction(portfolio_id, {**dividend, "currency": currency})

    generate_summaries(holder)

    [(figures, _)] = summarizer.calls
    assert "estimated_tax" not in [figure.name for figure in figures]


def test_fourth_summary_of_a_month_is_refused(holder):
    assert generate_summaries(holder, 3)["remainingCount"] == 0

    assert get_refusal(holder.post("/summaries")) == (403, "summary_quota_exceeded")


def test_concurrent_requests_cannot_exceed_the_quota(holder, summarizer):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(holder.post, ["/summaries"] * 8))

    assert sorted(response.status_code for response in responses) == [202] * 3 + [403] * 5
    assert len(summarizer.calls) == 3


def test_quota_renews_at_midnight_in_madrid(holder, clock):
    generate_summaries(holder, 3)
    clock.now = datetime(2026, 12, 31, 22, 59, tzinfo=UTC)
    assert get_state(holder)["remainingCount"] == 0

    clock.advance_time(timedelta(minutes=1))

    assert get_state(holder)["remainingCount"] == 3


def test_pro_is_unlimited(holder):
    holder.set_plan("pro")

    state = generate_summaries(holder, 4)

    assert (state["status"], state["remainingCount"]) == ("completed", None)


def test_repeated_request_costs_one_summary(holder):
    headers = {"Idempotency-Key": str(uuid4())}

    for _ in range(2):
        holder.post("/summaries", headers=headers)

    assert get_state(holder)["remainingCount"] == 2


def test_failure_costs_nothing_and_keeps_the_last_summary(holder, summarizer):
    previous_state = generate_summaries(holder)
    summarizer.error = LanguageModelError("The service answered HTTP 500")

    assert generate_summaries(holder) == {**previous_state, "status": "failed"}


def test_text_with_the_models_own_number_is_a_failure(holder, summarizer):
    summarizer.template = "Vale {total_value}, unos 1.200 euros."

    state = generate_summaries(holder)

    assert (state["status"], state["summary"], state["remainingCount"]) == ("failed", None, 3)


def test_summary_of_a_stopped_process_costs_nothing(holder, clock):
    with patch.object(router, "generate_summary", AsyncMock()):
        assert generate_summaries(holder)["remainingCount"] == 2

    clock.advance_time(service.LEASE_DURATION)

    state = get_state(holder)
    assert (state["status"], state["remainingCount"]) == ("failed", 3)


def test_model_slower_than_the_lease_still_completes(holder, summarizer, clock, monkeypatch):
    end_time = clock.get_now() + service.LEASE_DURATION * 2
    is_renewed = Event()

    def renew_lease(context, summary_id):
        has_time_passed = clock.get_now() == end_time
        service.renew_lease(context, summary_id)
        if has_time_passed:
            is_renewed.set()

    def write_template(figures, language):
        clock.now = end_time
        is_renewed.wait(timeout=30)
        get_state(holder)
        return summarizer.template

    monkeypatch.setattr(generation, "LEASE_RENEWAL_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(generation, "renew_lease", renew_lease)
    monkeypatch.setattr(summarizer, "write_template", write_template)

    assert generate_summaries(holder)["status"] == "completed"


def test_another_user_does_not_see_the_summary(holder, other_user):
    generate_summaries(holder)

    assert get_state(other_user)["summary"] is None


def test_user_without_transactions_is_refused(user):
    assert get_refusal(user.post("/summaries")) == (422, "summary_without_data")


def test_server_without_a_model_reports_it(holder, api, context):
    api.state.context = replace(context, providers=replace(context.providers, summarizer=None))

    assert get_state(holder)["isAvailable"] is False
    assert get_refusal(holder.post("/summaries")) == (503, "summary_unavailable")


@pytest.mark.parametrize(("language", "start"), [("es", "Tu cartera"), ("en", "Your portfolio")])
def test_development_summarizer_writes_a_valid_text(holder, summarizer, language, start):
    summarizer.write_template = RuleBasedSummarizer().write_template
    holder.patch("/account", json={"language": language})

    paragraphs = generate_summaries(holder)["summary"]["paragraphs"]

    assert paragraphs[0][0]["value"].startswith(start)
