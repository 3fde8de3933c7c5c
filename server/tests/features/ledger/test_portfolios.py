import pytest

from tests.support.api_user import build_trade_body, get_refusal


@pytest.mark.parametrize(
    ("kind", "expected"), [("real", True), ("simulated", False), ("other", False)]
)
def test_only_real_portfolios_start_in_the_tax_scope(user, kind, expected):
    assert user.post_json("/portfolios", {"name": "A", "kind": kind})["includeInTax"] is expected


def test_explicit_tax_inclusion_overrides_the_default(user):
    body = {"name": "A", "kind": "other", "includeInTax": True}

    assert user.post_json("/portfolios", body)["includeInTax"] is True


@pytest.mark.parametrize("name", ["", "   ", "x" * 41, "a\x00b"])
def test_invalid_name_is_refused(user, name):
    response = user.post("/portfolios", json={"name": name, "kind": "real"})

    assert get_refusal(response) == (422, "invalid_request")


def test_portfolio_can_be_renamed(user, portfolio_id):
    user.put(f"/portfolios/{portfolio_id}", json={"name": "Renamed", "kind": "real"})

    assert user.get_json(f"/portfolios/{portfolio_id}")["name"] == "Renamed"


def test_deleting_a_portfolio_deletes_its_transactions(user, portfolio_id, sale_id):
    user.delete(f"/portfolios/{portfolio_id}")

    assert user.get_json("/transactions")["items"] == []


def test_second_portfolio_requires_pro(user, portfolio_id):
    response = user.post("/portfolios", json={"name": "Second", "kind": "real"})

    assert get_refusal(response) == (403, "pro_required")


def test_second_portfolio_is_read_only_after_a_lapse(user, second_portfolio_id, asset_id):
    user.set_plan("free")
    body = build_trade_body("buy", asset_id, "2025-03-01", "1", "1")

    assert get_refusal(user.post_transaction(second_portfolio_id, body)) == (403, "pro_required")


def test_first_portfolio_stays_editable_after_a_lapse(
    user, portfolio_id, second_portfolio_id, asset_id
):
    user.set_plan("free")
    body = build_trade_body("buy", asset_id, "2025-03-01", "1", "1")

    assert user.post_transaction(portfolio_id, body).status_code == 201
