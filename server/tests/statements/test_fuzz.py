import random
import re
from uuid import uuid4

import pytest

from plusvalo.statements.details import build_details
from plusvalo.statements.errors import StatementError
from tests.support.broker_pdfs import PDF_PAGES
from tests.support.broker_reports import CSV_REPORTS, HTML_REPORTS
from tests.support.statement_files import build_pdf, build_workbook, parse_rows

TOKENS = [
    *("", "0", "-0", "-1", "0.0000000000000000001", "9" * 15, "9" * 40, "1e-99", "1E+400", "NaN"),
    *(
        "1.234",
        "1,234",
        "1,2,3",
        "٣",
        "²",
        "31/02/2025",
        "9999-12-31",
        "0001-01-01",
        "99999",
        "25:61",
    ),
    *("EUR", "GBX", "€", "@", '"', ";", ",", "\n", "<tr>", "(", "Total", "x" * 300),
]
TOKEN_PATTERN = re.compile(r"([,;\n<> ])")
TEXT_REPORTS = {
    **{kind: content.decode() for kind, content in CSV_REPORTS.items()},
    **{kind: content.decode("latin-1") for kind, content in HTML_REPORTS.items()},
}


def mutate_text(text, generator):
    tokens = TOKEN_PATTERN.split(text)
    for _ in range(generator.randint(1, 3)):
        tokens[generator.randrange(len(tokens))] = generator.choice(
            generator.choice([TOKENS, tokens])
        )
    return "".join(tokens)


def mutate_report(text, generator):
    lines = text.split("\n")
    lines += generator.choices(lines[1:], k=generator.randint(0, 2))
    return mutate_text("\n".join(lines), generator).encode()


def mutate_page(page, generator):
    items = [{20: item} if isinstance(item, str) else dict(item) for item in page]
    for item in generator.choices(items, k=3):
        left = generator.choice(list(item))
        item[left] = mutate_text(item[left], generator)
    return build_pdf(items)


def mutate_bytes(content, generator):
    mutated = bytearray(content)
    for _ in range(generator.randint(1, 8)):
        mutated[generator.randrange(len(mutated))] = generator.randrange(256)
    return bytes(mutated)


def assert_rows_or_rejection(content):
    try:
        rows = parse_rows(content)
    except StatementError:
        return
    assert rows
    for row in rows:
        if row.error is None and row.skip_reason is None:
            assert build_details(row, uuid4(), uuid4(), uuid4()).type == row.type


@pytest.mark.parametrize("kind", TEXT_REPORTS)
def test_mutated_table(kind):
    generator = random.Random(kind)
    for _ in range(150):
        assert_rows_or_rejection(mutate_report(TEXT_REPORTS[kind], generator))


@pytest.mark.parametrize("kind", PDF_PAGES)
def test_mutated_pdf_text(kind):
    generator = random.Random(kind)
    for _ in range(20):
        assert_rows_or_rejection(mutate_page(PDF_PAGES[kind], generator))


@pytest.mark.parametrize(
    "content",
    [
        CSV_REPORTS["degiro_account"],
        build_pdf(PDF_PAGES["ing_notice"]),
        build_workbook([["Fecha", "Tipo", "Divisa"], [1, 2, 3]]),
    ],
    ids=["csv", "pdf", "workbook"],
)
def test_mutated_bytes(content):
    generator = random.Random(1)
    for _ in range(40):
        assert_rows_or_rejection(mutate_bytes(content, generator))
