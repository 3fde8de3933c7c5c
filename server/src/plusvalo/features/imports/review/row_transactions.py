"""Builds the transactions that a row would write, or the error that prevents it."""

from collections.abc import Iterable, Iterator
from dataclasses import replace
from datetime import date, time
from itertools import count
from uuid import UUID, uuid4

from plusvalo.core.errors import ApiError
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.transactions import Transaction
from plusvalo.features.imports.review.asset_matching import AssetMatcher
from plusvalo.features.imports.review.reviewed_row import ReviewedRow
from plusvalo.features.imports.values import ErrorDetails, RowContent
from plusvalo.features.ledger.validation import validate_details, validate_transfer
from plusvalo.statements.details import build_details
from plusvalo.statements.errors import InvalidRowError, RowErrorCode
from plusvalo.statements.rows import StatementRow


def list_opening_rows(content: RowContent) -> list[StatementRow]:
    """Return the opening lots of a corrected row as purchases of its asset."""
    if content.correction is None:
        return []
    row = content.correction.row
    return [
        StatementRow(
            line_number=row.line_number,
            type="buy",
            trade_date=lot.trade_date,
            # A lot bought on the row's own day must still sort before it.
            execution_time=time.min if lot.trade_date == row.trade_date else None,
            asset=row.asset,
            quantity=lot.quantity,
            amount=lot.cost,
            currency=lot.currency,
        )
        for lot in content.correction.opening_lots
    ]


def build_transactions(
    items: Iterable[ReviewedRow],
    ledger: Ledger,
    matcher: AssetMatcher,
    *,
    batch_id: UUID,
    portfolio_id: UUID,
    today: date,
) -> None:
    """Set either `transactions` or `error` on each of `items`."""
    sequences = count(ledger.get_next_sequence())
    ledger = replace(ledger, assets=matcher.assets)

    def build_transaction(
        transaction_id: UUID, row: StatementRow, target_portfolio_id: UUID | None = None
    ) -> Transaction:
        asset_ids = matcher.get_asset_id(row.asset), matcher.get_asset_id(row.target_asset)
        details = build_details(row, *asset_ids, target_portfolio_id)
        transaction = Transaction(transaction_id, portfolio_id, next(sequences), details, batch_id)
        validate_details(ledger, details, today)
        validate_transfer(ledger, transaction)
        return transaction

    def generate_transactions(item: ReviewedRow) -> Iterator[Transaction]:
        for opening_row in list_opening_rows(item.content):
            yield build_transaction(uuid4(), opening_row)
        yield build_transaction(item.transaction_id, item.row, _find_target_portfolio(item, ledger))

    for item in items:
        if item.row.error:
            item.error = ErrorDetails(item.row.error.code, item.row.error.params)
        if item.error:
            continue
        try:
            item.transactions = list(generate_transactions(item))
        except InvalidRowError as exception:
            item.error = ErrorDetails(exception.error.code, exception.error.params)
        except ApiError as error:
            params = {name: str(value) for name, value in error.params.items()}
            item.error = ErrorDetails(error.code, params)


def _find_target_portfolio(item: ReviewedRow, ledger: Ledger) -> UUID | None:
    """Return the portfolio that the user chose, else the only one with the name in the file."""
    if item.row.type != "custody_transfer":
        return None
    correction = item.content.correction
    if correction and correction.target_portfolio_id in ledger.portfolios:
        return correction.target_portfolio_id
    name = (item.row.target_portfolio_name or "").casefold()
    matches = [other.id for other in ledger.portfolios.values() if other.name.casefold() == name]
    if len(matches) != 1:
        raise InvalidRowError(RowErrorCode.DESTINATION_REQUIRED)
    return matches[0]
