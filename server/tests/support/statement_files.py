"""Builders of CSV, HTML, Excel and PDF files, and accessors for the rows parsed from them."""

import io
from decimal import Decimal
from operator import attrgetter

import openpyxl
import pytest
from reportlab.pdfgen.canvas import Canvas

from plusvalo.statements.details import find_row_error
from plusvalo.statements.errors import StatementError
from plusvalo.statements.parse import parse_statement


def build_text(*lines):
    return "\n".join(lines).encode()


def build_html(header_markup, *rows):
    """Return an ISO-8859-1 table. The cells of each of `rows` are separated by `|`."""
    body = "".join(f"<tr><td>{row.replace('|', '&nbsp;</td><td>')}</td></tr>\n" for row in rows)
    return f"<html><body><table border=1>{header_markup}\n{body}</table>".encode("latin-1")


def build_workbook(*sheets):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_pdf(*pages, password=None):
    """Return a PDF. A page is a list of lines and table rows.

    A table row maps each cell's x coordinate to its text, whose lines are centred vertically.
    """
    line_height = 9
    output = io.BytesIO()
    canvas = Canvas(output, pagesize=(842, 595), encrypt=password, invariant=True)
    for page in pages:
        canvas.setFont("Helvetica", 7)
        top = 570
        for item in page:
            text_by_left = {20: item} if isinstance(item, str) else item
            row_line_count = max(text.count("\n") + 1 for text in text_by_left.values())
            for left, text in text_by_left.items():
                lines = text.split("\n")
                padding = (row_line_count - len(lines)) / 2
                for index, line in enumerate(lines):
                    canvas.drawString(left, top - (padding + index) * line_height, line)
            top -= row_line_count * line_height + 3
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def parse_rows(content):
    """Return the rows, each with the error that a review would show for its own fields."""
    rows = parse_statement(content).rows
    for row in rows:
        if row.skip_reason is None:
            row.error = row.error or find_row_error(row)
    return rows


def parse_active_rows(content):
    """Return the rows that are not skipped."""
    return [row for row in parse_rows(content) if row.skip_reason is None]


def parse_valid_row(content):
    [row] = parse_active_rows(content)
    assert row.error is None
    return row


def get_statuses(content):
    """Return each row's skip reason, else its error code, else its type."""
    rows = parse_rows(content)
    return [row.skip_reason or (row.error and row.error.code) or row.type for row in rows]


def get_rejection(content, broker=None):
    with pytest.raises(StatementError) as exception_info:
        parse_statement(content, broker)
    return exception_info.value


def format_fields(row, names):
    """Return the values of the space-separated attribute `names`, also separated by spaces."""
    values = (attrgetter(name)(row) for name in names.split())
    return " ".join(
        f"{value.normalize():f}" if isinstance(value, Decimal) else str(value) for value in values
    )
