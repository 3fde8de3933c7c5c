import csv
import io
import re

import pytest

from tests.support.broker_reports import CSV_REPORTS
from tests.support.statement_files import build_workbook, format_fields, get_statuses, parse_rows

FIELDS = (
    "type trade_date quantity unit_price amount currency fees "
    "spanish_withholding foreign_withholding error skip_reason"
)
DECIMAL_PATTERN = re.compile(r"-?\d+[.,]\d+")


def read_cells(content):
    text = content.decode()
    return list(csv.reader(io.StringIO(text), delimiter=";" if ";" in text else ","))


def write_cells(rows, delimiter=",", encoding="utf-8"):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter).writerows(rows)
    return output.getvalue().encode(encoding)


def map_cells(rows, convert_cell):
    return [[convert_cell(cell) for cell in cells] for cells in rows]


def convert_to_spanish_locale(cell):
    if DECIMAL_PATTERN.fullmatch(cell):
        return cell.replace(".", ",")
    cell = re.sub(r"^(\d\d)[-.](\d\d)[-.](\d{4})", r"\1/\2/\3", cell)
    return re.sub(r"^(\d{4})-(\d\d)-(\d\d)(?= |$)", r"\3/\2/\1", cell)


def convert_to_workbook_value(cell):
    return float(cell.replace(",", ".")) if DECIMAL_PATTERN.fullmatch(cell) else cell


SAVE_FUNCTIONS = {
    "spanish_excel": lambda rows: write_cells(
        map_cells(rows, convert_to_spanish_locale), ";", "cp1252"
    ),
    "byte_order_mark": lambda rows: write_cells(rows, encoding="utf-8-sig"),
    "unicode_text": lambda rows: write_cells(rows, "\t", "utf-16"),
    "upper_case": lambda rows: write_cells(map_cells(rows, str.upper)),
    "lower_case": lambda rows: write_cells(map_cells(rows, str.lower)),
    "padded_cells": lambda rows: write_cells(map_cells(rows, lambda cell: f" {cell}\xa0")),
    "minus_sign": lambda rows: write_cells(map_cells(rows, lambda cell: re.sub("^-", "−", cell))),
    "title_and_blank_rows": lambda rows: write_cells([["Mis datos, 2025"], [], *rows, ["", ""]]),
    "single_column": lambda rows: write_cells(
        [[line] for line in write_cells(rows).decode().splitlines()], ";"
    ),
    "workbook": lambda rows: build_workbook(map_cells(rows, convert_to_workbook_value)),
}


@pytest.mark.parametrize("kind", CSV_REPORTS)
@pytest.mark.parametrize("variant", SAVE_FUNCTIONS)
def test_resaved_file_gives_the_same_rows(kind, variant):
    content = CSV_REPORTS[kind]
    resaved_content = SAVE_FUNCTIONS[variant](read_cells(content))
    assert [format_fields(row, FIELDS) for row in parse_rows(resaved_content)] == [
        format_fields(row, FIELDS) for row in parse_rows(content)
    ]


def test_concatenated_exports_give_the_rows_of_both():
    content = CSV_REPORTS["degiro_transactions"]
    assert get_statuses(content + b"\n" + content) == ["buy", "buy", "sell", "sell"]
