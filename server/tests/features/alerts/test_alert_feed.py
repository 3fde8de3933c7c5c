import pytest

from plusvalo.features.alerts.feed import delete_old_alerts
from tests.support.api_user import ApiUser, get_refusal


@pytest.fixture
def alert_ids(investor):
    """Two alerts' ids, newest first."""
    investor.create_price_rule("120")
    investor.evaluate_sessions("121", "119", "122")
    return [alert["id"] for alert in investor.evaluate_feed()]


def get_unread_count(user):
    return user.get_json("/alerts/status")["unreadCount"]


def test_one_alert_is_marked_as_read(investor, alert_ids):
    investor.user.post("/alerts/read", json={"alertId": alert_ids[0]})

    assert [alert["isRead"] for alert in investor.evaluate_feed()] == [True, False]
    assert get_unread_count(investor.user) == 1


def test_all_alerts_are_marked_as_read(pro_user, alert_ids):
    pro_user.post("/alerts/read", json={})

    assert get_unread_count(pro_user) == 0


def test_another_user_cannot_see_or_mark_alerts(pro_user, other_user, alert_ids):
    other_user.post("/alerts/read", json={})
    response = other_user.post("/alerts/read", json={"alertId": alert_ids[0]})

    assert get_refusal(response) == (404, "not_found")
    assert other_user.get_json("/alerts")["items"] == []
    assert get_unread_count(pro_user) == 2


def test_feed_is_paged_newest_first(pro_user, alert_ids):
    first_page = pro_user.get_json("/alerts", limit=1)
    last_page = pro_user.get_json("/alerts", limit=1, cursor=first_page["nextCursor"])

    alerts = first_page["items"] + last_page["items"]
    assert [alert["eventDate"] for alert in alerts] == ["2026-12-18", "2026-12-16"]
    assert last_page["nextCursor"] is None


def test_alerts_are_deleted_after_450_days(investor, context, alert_ids):
    investor.advance_days(449)

    delete_old_alerts(context)

    # The first session has expired by now.
    new_device = ApiUser(investor.user.client, context, investor.user.email)
    assert [alert["id"] for alert in new_device.get_json("/alerts")["items"]] == alert_ids[:1]
