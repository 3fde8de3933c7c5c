import pytest

from plusvalo.domain.tax.filing import build_filing_guide
from tests.support.tax_history import HistoryBuilder


def list_rows(history, year=2025):
    return [
        (row.section, row.proceeds_eur, row.cost_eur, row.has_repurchase_mark)
        for row in build_filing_guide(history.calculate_tax(), year).list_rows()
    ]


def get_amount_by_box(history, year=2025):
    guide = build_filing_guide(history.calculate_tax(), year)
    return {value.box: value.amount_eur for value in [*guide.income_values, *guide.closing_values]}


@pytest.fixture
def repurchased_loss():
    history = HistoryBuilder()
    history.add_purchase("2020-01-10", 100, 10)
    history.add_sale("2025-05-10", 100, 8)
    history.add_purchase("2025-06-10", 30, 8)
    return history


@pytest.mark.parametrize(
    ("asset_type", "expected"),
    [
        ("share", ("0328", "0331", "0327")),
        ("etf", ("2227", "2229", None)),
        ("fund", ("0312", "0315", None)),
        ("crypto", ("1804", "1806", None)),
    ],
)
def test_asset_type_selects_the_boxes(asset_type, expected):
    history = HistoryBuilder(asset_type)
    history.add_purchase("2020-01-10", 1, 10)
    history.add_sale("2026-05-10", 1, 12)

    guide = build_filing_guide(history.calculate_tax(), 2026)

    assert (guide.form_year, guide.sections[0].boxes) == (2025, expected)


def test_rights_have_their_own_section():
    history = HistoryBuilder()
    history.add_transaction("rights_sale", "2025-02-10", amount=40)

    assert list_rows(history) == [("rights", 40, 0, False)]


@pytest.mark.parametrize(
    ("asset_type", "expected"),
    [
        ("share", [("listed_shares", 1100, 1000, False), ("other_assets", 1000, 800, False)]),
        ("fund", [("funds", 1100, 800, False)]),
    ],
)
def test_exchange_difference_is_a_separate_row_except_for_funds_and_crypto(asset_type, expected):
    history = HistoryBuilder(asset_type)
    history.add_purchase("2020-01-10", 10, 100, currency="USD", eur_rate="1.25")
    history.add_sale("2025-05-10", 10, 110, currency="USD", eur_rate=1)

    assert list_rows(history) == expected


def test_fees_above_the_price_become_cost():
    history = HistoryBuilder()
    history.add_purchase("2020-01-10", 1, 100)
    history.add_sale("2025-05-10", 1, 1, fees=3)

    assert list_rows(history) == [("listed_shares", 0, 102, False)]


def test_partly_deferred_sale_is_two_rows(repurchased_loss):
    assert list_rows(repurchased_loss) == [
        ("listed_shares", 560, 700, False),
        ("listed_shares", 240, 300, True),
    ]


def test_wholly_deferred_sale_is_one_marked_row(repurchased_loss):
    repurchased_loss.add_purchase("2025-06-11", 70, 8)

    assert list_rows(repurchased_loss) == [("listed_shares", 800, 1000, True)]


def test_loss_released_in_its_own_year_has_no_mark(repurchased_loss):
    repurchased_loss.add_sale("2025-11-10", 30, 8)

    assert list_rows(repurchased_loss)[0] == ("listed_shares", 800, 1000, False)
    assert "0395" not in get_amount_by_box(repurchased_loss)


def test_loss_released_in_a_later_year_has_its_own_box(repurchased_loss):
    repurchased_loss.add_sale("2026-11-10", 30, 8)

    assert get_amount_by_box(repurchased_loss, 2026)["0395"] == 60


def test_income_and_withholding_boxes():
    history = HistoryBuilder(isin="US0000000001")
    withholdings = {"foreign_withholding": 150, "spanish_withholding": 160}
    history.add_transaction("dividend", "2025-03-10", amount=1000, **withholdings)
    history.add_transaction("interest", "2025-03-10", amount=40, asset_id=None)
    history.add_transaction("fee", "2025-03-10", amount=10, kind="custody")
    history.add_transaction("rights_sale", "2025-03-10", amount=100, spanish_withholding=19)

    assert list(get_amount_by_box(history).items()) == [
        ("0027", 40),
        ("0029", 1000),
        ("0037", 10),
        ("0460", 1130),
        ("0588", 150),
        ("0597", 160),
        ("0603", 19),
    ]
