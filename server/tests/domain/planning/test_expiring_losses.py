from decimal import Decimal

from plusvalo.domain.planning.expiring_losses import list_expiring_losses
from tests.support.tax_history import HistoryBuilder


def test_required_gain_first_covers_this_years_loss():
    history = HistoryBuilder()
    history.add_filed_loss(2022, "gains", 500)
    history.add_gain(2026, -100)

    (loss,) = list_expiring_losses(history.assess_year(2026))

    assert (loss.amount_eur, loss.required_gain_eur) == (500, 600)


def test_income_loss_requires_four_times_its_amount_in_gains():
    history = HistoryBuilder()
    history.add_filed_loss(2022, "income", 500)

    (loss,) = list_expiring_losses(history.assess_year(2026))

    # 25% of 1,999.98 is 499.995, which rounds to 500.
    assert loss.required_gain_eur == Decimal("1999.98")
