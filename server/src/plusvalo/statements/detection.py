"""Detection of a document's broker and report from its content."""

from plusvalo.statements.errors import StatementError, StatementErrorCode
from plusvalo.statements.fields.layouts import build_missing_columns_error
from plusvalo.statements.formats import ReportFormat, SheetFormat, TableFormat
from plusvalo.statements.readers.document import Document
from plusvalo.statements.registry import FORMATS_BY_BROKER
from plusvalo.statements.rows import Broker

# A header that lacks at most this fraction of a format's required columns is a damaged copy of it.
_MAX_MISSING_FRACTION = 0.34


def detect_format(
    document: Document, selected_broker: Broker | None
) -> tuple[Broker, ReportFormat]:
    """Return the broker and the supported format of `document`, or raise `StatementError`."""
    if match := _find_format(document, is_supported=True):
        _check_broker(match[0], selected_broker)
        return match
    if match := _find_format(document, is_supported=False):
        broker, report_format = match
        _check_broker(broker, selected_broker)
        raise StatementError(
            StatementErrorCode.WRONG_REPORT,
            f"The {report_format.kind} report of {broker} cannot support a tax calculation",
            {"broker": broker.value},
        )
    _check_missing_columns(document, selected_broker)
    raise StatementError(StatementErrorCode.UNKNOWN_FORMAT, "The file matches no built-in format")


def _find_format(document: Document, is_supported: bool) -> tuple[Broker, ReportFormat] | None:
    for broker, report_formats in FORMATS_BY_BROKER.items():
        for report_format in report_formats:
            if report_format.is_supported == is_supported and report_format.matches_document(
                document
            ):
                return broker, report_format
    return None


def _check_broker(broker: Broker, selected_broker: Broker | None) -> None:
    if selected_broker not in (None, broker):
        raise StatementError(
            StatementErrorCode.WRONG_BROKER,
            f"broker is {selected_broker}, but the file is a report of {broker}",
            {"selectedBroker": str(selected_broker), "detectedBroker": broker.value},
        )


def _check_missing_columns(document: Document, selected_broker: Broker | None) -> None:
    candidates: list[tuple[float, Broker, list[str]]] = []
    # The template's required headers are too generic to identify it.
    brokers = [selected_broker] if selected_broker else set(FORMATS_BY_BROKER) - {Broker.PLUSVALO}
    for broker in brokers:
        for report_format in FORMATS_BY_BROKER[broker]:
            if (
                isinstance(report_format, TableFormat | SheetFormat)
                and report_format.is_supported
                and (layout := report_format.layout)
            ):
                for columns in map(layout.find_missing_columns, document.sheets):
                    candidates.append((len(columns) / len(layout.required), broker, columns))
    candidates = [entry for entry in candidates if 0 < entry[0] <= _MAX_MISSING_FRACTION]
    if candidates:
        _, broker, columns = min(candidates)
        raise build_missing_columns_error(broker, columns)
