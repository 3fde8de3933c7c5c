"""The built-in formats, in detection order."""

from collections.abc import Mapping, Sequence

from plusvalo.statements.brokers import degiro, plusvalo
from plusvalo.statements.formats import ReportFormat
from plusvalo.statements.rows import Broker

FORMATS_BY_BROKER: Mapping[Broker, Sequence[ReportFormat]] = {
    Broker.DEGIRO: degiro.FORMATS,
    # Last, because several brokers' files also have the template's required headers.
    Broker.PLUSVALO: plusvalo.FORMATS,
}
