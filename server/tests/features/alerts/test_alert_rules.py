from uuid import uuid4

import pytest

from plusvalo.features.alerts import rules
from tests.support.api_user import get_refusal


def list_rules(user):
    return user.get_json("/alert-rules")["items"]


def test_created_rule_is_listed_with_its_asset(investor):
    rule_id = investor.create_price_rule("120.50")

    assert list_rules(investor.user) == [
        {
            "id": rule_id,
            "kind": "price_above",
            "assetId": investor.asset_id,
            "portfolioId": None,
            "subjectName": "Example SA",
            "threshold": "120.50",
            "currency": "EUR",
            "isActive": True,
            "lastFiredDate": None,
        }
    ]


def test_repeated_request_creates_one_rule(investor):
    headers = {"Idempotency-Key": str(uuid4())}

    for _ in range(2):
        investor.user.post("/alert-rules", json=investor.build_price_rule(), headers=headers)

    assert len(list_rules(investor.user)) == 1


def test_free_user_cannot_create_a_rule(free_investor):
    response = free_investor.user.post("/alert-rules", json=free_investor.build_price_rule())

    assert get_refusal(response) == (403, "pro_required")


def test_rules_are_read_only_after_a_lapse(investor):
    path = f"/alert-rules/{investor.create_price_rule()}"
    investor.user.set_plan("free")

    responses = [
        investor.user.put(path, json=investor.build_price_rule("130")),
        investor.user.patch(path, json={"isActive": False}),
        investor.user.put("/anomaly-feed", json={"isActive": False}),
    ]

    assert set(map(get_refusal, responses)) == {(403, "pro_required")}
    assert [rule["threshold"] for rule in list_rules(investor.user)] == ["120"]


def test_rule_can_be_deleted_after_a_lapse(investor):
    rule_id = investor.create_price_rule()
    investor.user.set_plan("free")

    investor.user.delete(f"/alert-rules/{rule_id}")

    assert list_rules(investor.user) == []


def test_another_users_rule_asset_and_portfolio_are_not_found(investor, other_user):
    path = f"/alert-rules/{investor.create_price_rule()}"
    other_user.set_plan("pro")
    drop_rule = {"kind": "portfolio_drop", "threshold": "0.05"}

    responses = [
        other_user.put(path, json=drop_rule),
        other_user.patch(path, json={"isActive": False}),
        other_user.delete(path),
        other_user.post("/alert-rules", json=investor.build_price_rule()),
        other_user.post("/alert-rules", json={**drop_rule, "portfolioId": investor.portfolio_id}),
    ]

    assert set(map(get_refusal, responses)) == {(404, "not_found")}
    assert list_rules(other_user) == []


@pytest.mark.parametrize(
    "body",
    [
        {"kind": "portfolio_drop", "threshold": "0"},
        {"kind": "portfolio_drop", "threshold": "5"},
        {"kind": "price_above", "threshold": "120"},
    ],
)
def test_invalid_rule_is_refused(pro_user, body):
    assert get_refusal(pro_user.post("/alert-rules", json=body)) == (422, "invalid_request")


def test_rule_count_is_limited(investor, monkeypatch):
    monkeypatch.setattr(rules, "MAX_RULE_COUNT", 1)
    investor.create_price_rule()

    response = investor.user.post("/alert-rules", json=investor.build_price_rule())

    assert get_refusal(response) == (422, "too_many_alert_rules")


def test_merge_moves_rules_and_alerts_to_the_remaining_asset(investor):
    investor.create_price_rule("120")
    investor.evaluate_sessions("125")
    target_id = investor.user.create_asset(name="Target SA")

    investor.user.post_json(f"/assets/{investor.asset_id}/merge", {"targetAssetId": target_id})

    assert [rule["assetId"] for rule in list_rules(investor.user)] == [target_id]
    assert [alert["assetId"] for alert in investor.evaluate_feed()] == [target_id]


def test_rule_is_deleted_with_its_portfolio(investor):
    body = {"kind": "portfolio_drop", "portfolioId": investor.portfolio_id, "threshold": "0.05"}
    investor.user.post_json("/alert-rules", body)

    investor.user.delete(f"/portfolios/{investor.portfolio_id}")

    assert list_rules(investor.user) == []
