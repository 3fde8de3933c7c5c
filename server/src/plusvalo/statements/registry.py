"""The built-in formats, in detection order."""

from collections.abc import Mapping, Sequence

from plusvalo.statements.brokers import (
    bbva,
    degiro,
    indexa_capital,
    ing,
    interactive_brokers,
    kraken,
    myinvestor,
    plusvalo,
    revolut,
    trade_republic,
    trading212,
    xtb,
)
from plusvalo.statements.formats import ReportFormat
from plusvalo.statements.rows import Broker

FORMATS_BY_BROKER: Mapping[Broker, Sequence[ReportFormat]] = {
    Broker.DEGIRO: degiro.FORMATS,
    Broker.MYINVESTOR: myinvestor.FORMATS,
    Broker.TRADE_REPUBLIC: trade_republic.FORMATS,
    Broker.XTB: xtb.FORMATS,
    Broker.ING: ing.FORMATS,
    Broker.BBVA: bbva.FORMATS,
    Broker.INDEXA_CAPITAL: indexa_capital.FORMATS,
    Broker.TRADING212: trading212.FORMATS,
    Broker.REVOLUT: revolut.FORMATS,
    Broker.INTERACTIVE_BROKERS: interactive_brokers.FORMATS,
    Broker.KRAKEN: kraken.FORMATS,
    # Last, because several brokers' files also have the template's required headers.
    Broker.PLUSVALO: plusvalo.FORMATS,
}
