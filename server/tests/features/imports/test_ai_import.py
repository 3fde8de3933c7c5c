from datetime import timedelta

import pytest

from dev.statement_extractor import RuleBasedExtractor
from plusvalo.providers.errors import ProviderError
from plusvalo.providers.statement_extractor import ExtractedRow
from tests.support.api_user import get_refusal, parse_success
from tests.support.importer import ISIN, build_csv, wait_until

HEADER = "Día;Movimiento;Valor;Títulos;Cambio;Gastos;Neto"
LINE = f"03/03/2025;Compra;{ISIN};10;1.234,50;2,00;12.347,00"
STATEMENT = build_csv(HEADER, LINE)
TWO_CHUNK_STATEMENT = build_csv(HEADER, *[LINE] * 79)


def build_extracted_row(**fields):
    defaults = {
        "line_number": 2,
        "confidence": 0.8,
        "type": "buy",
        "trade_date": "2025-03-03",
        "isin": ISIN,
        "quantity": "10",
        "unit_price": "1234.5",
        "fees": "2",
        "currency": "EUR",
    }
    return ExtractedRow(**defaults | fields)


@pytest.fixture
def paused_batch(importer, extractor):
    """A batch whose job waits in its second chunk."""
    extractor.rows = [build_extracted_row()]
    extractor.resume_event.clear()
    batch = importer.start_batch(TWO_CHUNK_STATEMENT, broker="ai")
    wait_until(lambda: len(extractor.chunks) == 2)
    return batch


@pytest.mark.parametrize(
    ("fields", "expected_flag"),
    [
        ({}, None),
        ({"confidence": 0.79}, "low_confidence"),
        ({"confidence": 1, "unit_price": "1243.5"}, "figures_not_in_source"),
        ({"confidence": 1, "unit_price": "123450"}, "figures_not_in_source"),
        ({"confidence": 1, "line_number": 1}, "figures_not_in_source"),
    ],
)
def test_doubtful_rows_are_flagged_and_unselected(importer, extractor, fields, expected_flag):
    extractor.rows = [build_extracted_row(**fields)]

    batch = importer.upload_files(STATEMENT, broker="ai")

    assert batch.list_values("flag", "isSelected") == [(expected_flag, expected_flag is None)]


def test_sale_that_needs_a_flagged_purchase_is_unselected_too(importer, extractor):
    extractor.rows = [
        build_extracted_row(confidence=0.5),
        build_extracted_row(type="sell", trade_date="2025-04-01"),
    ]

    batch = importer.upload_files(STATEMENT, broker="ai")

    assert batch.list_values("flag", "isSelected")[1] == ("depends_on_flagged_row", False)


def test_flagged_row_is_written_only_on_confirmation(importer, extractor):
    extractor.rows = [build_extracted_row(confidence=0.5)]
    batch = importer.upload_files(STATEMENT, broker="ai")
    assert importer.list_transactions() == []

    parse_success(batch.post_commit([0]))

    assert [item["unitPrice"] for item in importer.list_transactions()] == ["1234.5"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"quantity": "NaN"}, "invalid_number"),
        ({"trade_date": "March"}, "invalid_date"),
        ({"currency": "€"}, "invalid_value"),
        ({"type": "other"}, "missing_value"),
    ],
)
def test_malformed_model_output_is_a_row_error(importer, extractor, fields, expected_code):
    extractor.rows = [build_extracted_row(**fields)]

    assert importer.upload_files(STATEMENT, broker="ai").list_values("errorCode") == [expected_code]


def test_total_that_includes_the_fees_is_not_taken_as_gross(importer, extractor):
    extractor.rows = [build_extracted_row(amount="12347")]

    assert importer.upload_files(STATEMENT, broker="ai").list_values("grossAmount") == ["12345.00"]


def test_each_chunk_has_40_numbered_lines_and_the_header(importer, extractor):
    importer.upload_files(TWO_CHUNK_STATEMENT, broker="ai")

    assert [(min(lines), max(lines)) for lines, _ in extractor.chunks] == [(1, 40), (41, 80)]
    assert all("Movimiento" in header_lines[0] for _, header_lines in extractor.chunks)


def test_progress_is_reported_while_the_model_works(paused_batch):
    summary = paused_batch.get_summary()

    assert (summary["status"], summary["broker"], summary["progress"]) == ("parsing", "ai", 0.5)


def test_more_than_2000_rows_fail_before_the_model_is_called(importer, extractor):
    summary = importer.upload_files(build_csv(HEADER, *[LINE] * 2001), broker="ai").get_summary()

    assert (summary["status"], summary["errorCode"]) == ("failed", "too_many_rows")
    assert extractor.chunks == []


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [(ProviderError("HTTP 503"), "extraction_failed"), (KeyError("1234.5"), "import_failed")],
)
def test_failure_marks_the_batch_failed(importer, extractor, caplog, error, expected_code):
    extractor.error = error

    summary = importer.upload_files(STATEMENT, broker="ai").get_summary()

    assert (summary["status"], summary["errorCode"]) == ("failed", expected_code)
    assert "1234.5" not in summary["errorMessage"] + caplog.text


def test_batch_of_a_killed_process_fails_when_its_lease_expires(
    paused_batch, api, clock, monkeypatch
):
    monkeypatch.setattr(api.state.import_worker, "renew_leases", lambda: None)

    clock.advance_time(timedelta(seconds=16))

    summary = paused_batch.get_summary()
    assert (summary["status"], summary["errorCode"]) == ("failed", "import_interrupted")


def test_batch_of_a_live_process_outlasts_its_first_lease(paused_batch, api, clock, extractor):
    clock.advance_time(timedelta(seconds=16))
    api.state.import_worker.renew_leases()
    assert paused_batch.get_summary()["status"] == "parsing"

    extractor.resume_event.set()
    paused_batch.wait_until_read()

    assert paused_batch.get_summary()["status"] == "review"


def test_shutdown_fails_the_unfinished_batches(paused_batch, api):
    api.state.import_worker.stop_processing()

    assert paused_batch.get_summary()["errorCode"] == "import_interrupted"


@pytest.mark.parametrize("extractor", [None])
def test_ai_is_unavailable_without_a_configured_model(importer, user):
    assert not user.get_json("/upload-settings")["isAiAvailable"]
    assert get_refusal(importer.post_files(STATEMENT, broker="ai")) == (
        503,
        "ai_import_unavailable",
    )


@pytest.mark.parametrize("extractor", [RuleBasedExtractor()])
def test_development_extractor_reads_a_simple_statement(importer):
    batch = importer.upload_files(STATEMENT, broker="ai")

    assert batch.list_values("type", "tradeDate", "quantity", "unitPrice", "isSelected") == [
        ("buy", "2025-03-03", "10", "1234.50", True)
    ]


@pytest.mark.parametrize(("withholding", "expected"), [("19", ("19", None)), ("28", (None, "28"))])
def test_withholding_on_interest_is_spanish_only_at_the_spanish_rate(
    importer, extractor, withholding, expected
):
    extractor.rows = [build_extracted_row(type="interest", amount="100", withholding=withholding)]

    batch = importer.upload_files(STATEMENT, broker="ai")

    assert batch.list_values("spanishWithholding", "foreignWithholding") == [expected]
