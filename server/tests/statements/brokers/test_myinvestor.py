import pytest

from tests.support.broker_reports import (
    CSV_REPORTS,
    HTML_REPORTS,
    build_myinvestor_movements,
    build_myinvestor_operations,
)
from tests.support.statement_files import (
    build_html,
    build_text,
    format_fields,
    get_statuses,
    parse_rows,
    parse_valid_row,
)


def build_operation(number, label, isin, units, amount, price="1.0", currency="EUR"):
    return (
        f"2025-03-17|2025-03-19| {number}|FONDOS|{label}|{isin}|FONDO|{units}|"
        f"{currency}|{price}|{amount}"
    )


def test_operations_list_is_read_from_html():
    rows = parse_rows(HTML_REPORTS["myinvestor_operations"])
    assert [
        format_fields(row, "type trade_date asset.type quantity amount currency error")
        for row in rows
    ] == [
        "buy 2025-03-17 fund 12.345 150.24 EUR None",
        "buy 2025-04-15 share 20 1100 USD None",
    ]


def test_row_id_is_the_operation_number_wherever_the_row_is():
    first, second = (
        build_operation(number, "SUSCRIPCION", "IE0000000011", 5, 50) for number in (71, 72)
    )
    assert [row.row_id for row in parse_rows(build_myinvestor_operations(first, second))] == [
        "71",
        "72",
    ]
    assert parse_valid_row(build_myinvestor_operations(second)).row_id == "72"


def test_transfer_legs_are_paired_by_amount_and_not_by_price():
    content = build_myinvestor_operations(
        build_operation(71, "SUSCR.POR TRASPASO I", "IE0000000022", 4, 100, price="27.0"),
        build_operation(72, "REEMB.POR TRASPASO I", "IE0000000011", 10, 100, price="9.5"),
    )
    assert (
        format_fields(parse_valid_row(content), "type quantity target_quantity market_value_eur")
        == "fund_transfer 10 4 100"
    )


def test_transfers_with_other_institutions_are_not_paired_with_each_other():
    content = build_myinvestor_operations(
        build_operation(71, "REEMB.POR TRASPASO E", "IE0000000011", 10, 100),
        build_operation(72, "SUSCR.POR TRASPASO E", "IE0000000022", 4, 100),
    )
    assert get_statuses(content) == ["transfer_target_missing", "transfer_source_missing"]


def test_reverse_split_rows_are_one_split():
    content = build_myinvestor_operations(
        build_operation(71, "CONTRASPLIT-BAJA", "ES0111111014", 100, 0),
        build_operation(72, "CONTRASPLIT-ALTA", "ES0111111014", 20, 0),
    )
    assert format_fields(parse_valid_row(content), "type new_units old_units") == "split 1 5"


@pytest.mark.parametrize(
    ("label", "currency", "expected"),
    [
        ("REEMBOLSO", "EUR", "sell"),
        ("VENTA", "EUR", "sell"),
        ("SUSCRIPCION LIBERADA", "EUR", "bonus_shares"),
        ("DEVOL.PRIMA EMISION", "EUR", "capital_return"),
        ("TRASPASO P.P. ENTRADA", "EUR", "pension_plan"),
        ("DIVIDENDO", "EUR", "gross_amount_required"),
        ("DIVIDENDO", "USD", "gross_amount_required"),
        ("SUSCRIPCION ESPECIAL", "EUR", "unknown_type"),
    ],
)
def test_operation_classification(label, currency, expected):
    line = build_operation(71, label, "ES0111111014", 10, 100, currency=currency)
    assert get_statuses(build_myinvestor_operations(line)) == [expected]


def test_order_has_a_decimal_point_in_its_amount_and_a_comma_in_its_units():
    row = parse_valid_row(CSV_REPORTS["myinvestor_orders"])
    assert format_fields(row, "type quantity amount currency") == "buy 12.345 150.25 EUR"


def test_five_column_orders_need_a_direction():
    content = build_text(
        "Fecha de la orden;ISIN;Importe estimado;Nº de participaciones;Estado",
        "15/03/2025;IE0000000011;50 EUR;;Rechazada",
        "14/03/2025;IE0000000011;50 EUR;4,5;Finalizada",
    )
    assert get_statuses(content) == ["direction_required", "not_executed"]


def test_share_movement_is_a_trade_named_without_an_isin():
    row = parse_valid_row(HTML_REPORTS["myinvestor_movements"])
    assert format_fields(row, "type asset.name quantity amount") == "buy NUBE INC 20 1003"


def test_seven_cell_movements_leave_fund_rows_to_the_operations_list():
    content = build_html(
        "<tr><th>Fecha operación<th>FECHA VALOR<th>Tipo de operación<th>Concepto"
        '<th colspan="2">Cargo/Abono<br>Importe<th>Saldo</tr>',
        "01/03/2025|Saldo Inicio|900,00",
        "17/03/2025|19/03/2025|SUSCRIPCION IIC|FONDO A|C|-150,00|750,00",
        "01/04/2025|01/04/2025|LIQUIDAC. INTERESES|Intereses|A|+10,00|760,00",
        "01/04/2025|01/04/2025|CARGO RETENCION A CUENTA|IRPF|C|-1,90|758,10",
    )
    assert get_statuses(content) == ["in_trade_report", "interest", "merged"]
    assert format_fields(parse_valid_row(content), "amount spanish_withholding") == "10 1.9"


def test_units_of_a_concept_cut_at_30_characters_need_review():
    line = "15/04/2025|17/04/2025|VENTA DE VALORES|NUBE INTERNATIONAL HOLDIN @ 12|EUR|+900,00"
    assert get_statuses(build_myinvestor_movements(line)) == ["quantity_truncated"]


def test_card_payment_is_a_withdrawal_with_no_merchant():
    line = "15/04/2025|15/04/2025|COMPRA COMERCIO O/L|FARMACIA SOL|EUR|-9,50"
    row = parse_valid_row(build_myinvestor_movements(line))
    assert row.type == "withdrawal"
    assert "FARMACIA" not in repr(row)
