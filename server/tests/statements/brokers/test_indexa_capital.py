from tests.support.broker_reports import CSV_REPORTS, build_indexa_transactions
from tests.support.statement_files import format_fields, get_statuses, parse_valid_row


def test_redemption_for_a_transfer_is_not_a_sale():
    assert get_statuses(CSV_REPORTS["indexa_capital_transactions"]) == [
        "buy",
        "fund_transfer",
        "merged",
    ]


def test_redemption_has_its_withholding_and_the_earlier_date():
    content = build_indexa_transactions(
        "04/03/2025;2025-03-06;Fondo A;IE0000000011;REEMBOLSO;2,500000;1.250,00 €;19,00 €;"
    )
    assert (
        format_fields(
            parse_valid_row(content), "type trade_date quantity amount spanish_withholding fees"
        )
        == "sell 2025-03-04 2.5 1250 19 None"
    )
