import pickle

import pytest

from plusvalo.statements.limits import MAX_FILE_BYTES, MAX_PAGE_COUNT, MAX_ROW_COUNT
from plusvalo.statements.rows import Broker
from tests.support.broker_reports import CSV_REPORTS, build_degiro_transactions, build_template
from tests.support.statement_files import (
    build_pdf,
    build_text,
    build_workbook,
    format_fields,
    get_rejection,
    get_statuses,
    parse_rows,
)


@pytest.mark.parametrize(
    ("build_content", "expected"),
    [
        (lambda: b"", "empty_file"),
        (lambda: b"\xef\xbb\xbf \r\n\r\n", "empty_file"),
        (lambda: build_workbook([]), "empty_file"),
        (lambda: b"x" * (MAX_FILE_BYTES + 1), "file_too_large"),
        (lambda: build_template(*["2025-03-14;Ingreso"] * (MAX_ROW_COUNT + 1)), "too_many_rows"),
        (lambda: build_pdf(*[[]] * (MAX_PAGE_COUNT + 1)), "too_many_pages"),
        (lambda: build_pdf([]), "scanned_pdf"),
        (lambda: build_pdf(["Extracto"], password="secret"), "password_protected"),
        (
            lambda: b"\xd0\xcf\x11\xe0" + "EncryptedPackage".encode("utf-16-le"),
            "password_protected",
        ),
        (lambda: build_pdf(["Extracto"])[:300], "corrupt_file"),
        (lambda: build_workbook([["Fecha"]])[:900], "corrupt_file"),
        (lambda: build_template('2025-03-14;"Compra', "2025-03-15;Venta"), "corrupt_file"),
        (lambda: b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR", "unsupported_file_type"),
        (lambda: build_text("nombre,edad", "Ana,30"), "unknown_format"),
        (lambda: build_pdf(["Factura de la luz"]), "unknown_format"),
        (build_degiro_transactions, "no_transactions"),
    ],
)
def test_rejection_names_the_cause(build_content, expected):
    assert get_rejection(build_content()).code == expected


def test_rejection_survives_a_process_boundary():
    error = get_rejection(CSV_REPORTS["kraken_ledger"], Broker.XTB)
    copy = pickle.loads(pickle.dumps(error))
    assert (copy.code, copy.params, str(copy)) == (error.code, error.params, str(error))


def test_unreadable_cell_keeps_the_rest_of_its_row_and_file():
    content = build_template(
        "2025-03-14;Compra;ES0111111014;;10;diez;;EUR;", "2025-03-15;Ingreso;;;;;5;EUR;"
    )
    assert get_statuses(content) == ["invalid_number", "deposit"]
    assert format_fields(parse_rows(content)[0], "line_number type quantity") == "2 buy 10"


def test_unquoted_decimal_comma_is_not_read_as_two_cells():
    content = build_text("Date,Type,Currency,Amount", "2025-03-14,Deposit,EUR,12,50")
    assert get_statuses(content) == ["unreadable_row"]
