from datetime import date
from decimal import Decimal

import pytest

from plusvalo.domain.fx_rates import FxRate
from plusvalo.features.fx_rates.service import get_rates_revision, refresh_fx_rates


def test_fixing_of_the_day_is_returned_as_published(user, store_rates):
    store_rates("USD", {"2025-03-03": "1.0465"})

    assert user.get_json("/fx", date="2025-03-03", currency="USD") == {
        "date": "2025-03-03",
        "currency": "USD",
        "eurRate": "1.0465",
        "isPreviousBusinessDay": False,
    }


def test_day_without_a_fixing_uses_the_previous_one_and_is_flagged(user, store_rates):
    store_rates("USD", {"2025-04-17": "1.136", "2025-04-22": "1.1476"})

    rate = user.get_json("/fx", date="2025-04-21", currency="USD")

    assert (rate["eurRate"], rate["isPreviousBusinessDay"]) == ("1.136", True)


@pytest.mark.parametrize(("day", "expected_status"), [("2022-03-08", 200), ("2022-03-09", 404)])
def test_fallback_ends_after_seven_days(user, store_rates, day, expected_status):
    store_rates("RUB", {"2022-03-01": "117.201"})

    assert user.get("/fx", params={"date": day, "currency": "RUB"}).status_code == expected_status


def test_pence_rate_is_a_hundred_times_the_pound_rate(user, store_rates):
    store_rates("GBP", {"2025-03-03": "0.8253"})

    rate = user.get_json("/fx", date="2025-03-03", currency="GBX")

    assert Decimal(rate["eurRate"]) == Decimal("82.53")


def test_refresh_corrects_a_cached_fixing(user, context, providers, store_rates):
    store_rates("USD", {"2025-03-03": "1.1"})
    user.get_json("/fx", date="2025-03-03", currency="USD")
    providers.fx_rate_provider.rates = [FxRate(date(2025, 3, 3), "USD", Decimal("1.2"))]

    refresh_fx_rates(context)

    assert user.get_json("/fx", date="2025-03-03", currency="USD")["eurRate"] == "1.2"


def test_refresh_without_changes_keeps_the_revision(context, providers):
    providers.fx_rate_provider.rates = [FxRate(date(2025, 3, 3), "USD", Decimal("1.2"))]

    refresh_fx_rates(context)
    refresh_fx_rates(context)

    with context.session_factory() as session:
        assert get_rates_revision(session) == 1


def test_health_check_fails_until_rates_are_loaded(client, store_rates):
    assert client.get("/health").status_code == 503

    store_rates("USD", {"2025-03-03": "1.1"})

    assert client.get("/health").status_code == 200
