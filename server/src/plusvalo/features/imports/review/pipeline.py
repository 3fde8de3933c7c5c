"""Decides what each pending row of a batch would do to the ledger. Nothing here does I/O."""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import date
from uuid import UUID

from plusvalo.domain.fx_rates import FxRateTable
from plusvalo.domain.holdings import find_shortfalls, remove_repeated_splits
from plusvalo.domain.ledger import Ledger
from plusvalo.domain.ordering import merge_transactions
from plusvalo.domain.transactions import Transaction, get_asset_ids
from plusvalo.features.imports.review.asset_matching import AssetMatcher
from plusvalo.features.imports.review.duplicate_check import list_stored_candidates, mark_duplicates
from plusvalo.features.imports.review.holdings_check import check_holdings
from plusvalo.features.imports.review.market_values import FindPriceEur, apply_market_values
from plusvalo.features.imports.review.reviewed_row import ReviewedRow
from plusvalo.features.imports.review.row_transactions import build_transactions
from plusvalo.features.imports.review.transfer_legs import mark_incoming_legs
from plusvalo.features.imports.values import (
    ImportFile,
    ImportRowStatus,
    Report,
    RowContent,
    TransactionLink,
)
from plusvalo.features.tax.service import find_deferring_purchases
from plusvalo.statements.rows import AssetReference


@dataclass(frozen=True, kw_only=True)
class ReviewInputs:
    """`links` belong to the portfolio's committed batches, and `own_links` to this one.

    `repurchase_indexes`, if an earlier review of the same ledger found them, saves a tax replay.
    """

    batch_id: UUID
    portfolio_id: UUID
    files: Sequence[ImportFile]
    asset_choices: Mapping[str, AssetReference]
    ledger: Ledger
    links: Sequence[tuple[Report, TransactionLink]]
    own_links: Sequence[TransactionLink]
    repurchase_indexes: Collection[int] | None
    fx_rates: FxRateTable
    find_price_eur: FindPriceEur
    today: date


@dataclass(frozen=True)
class Review:
    """`completed_transactions` are stored ones with the details of the rows that complete them."""

    items: list[ReviewedRow]
    matcher: AssetMatcher
    completed_transactions: dict[UUID, Transaction]


def review_rows(content_by_index: Mapping[int, RowContent], inputs: ReviewInputs) -> Review:
    ledger = inputs.ledger
    all_items = [
        ReviewedRow.from_content(inputs.batch_id, index, content)
        for index, content in content_by_index.items()
    ]
    items = [item for item in all_items if item.row.skip_reason is None]
    stored = [item for item in ledger.transactions if item.portfolio_id == inputs.portfolio_id]

    matcher = AssetMatcher(inputs.batch_id, ledger.assets)
    matcher.match_rows((item.row for item in items), inputs.asset_choices)
    apply_market_values(items, inputs.find_price_eur)
    candidates = list_stored_candidates(stored, inputs.links)
    mark_duplicates(items, inputs.files, candidates, inputs.own_links, matcher)
    build_transactions(
        items,
        ledger,
        matcher,
        batch_id=inputs.batch_id,
        portfolio_id=inputs.portfolio_id,
        today=inputs.today,
    )
    mark_incoming_legs(items, ledger.transactions, inputs.portfolio_id, matcher)
    transactions = check_holdings(items, ledger, inputs.portfolio_id)
    completed_transactions = _mark_completions(items, transactions, inputs)
    _mark_repurchases(items, replace(ledger, assets=matcher.assets), inputs)
    return Review(all_items, matcher, completed_transactions)


def _mark_completions(
    items: Sequence[ReviewedRow], transactions: Sequence[Transaction], inputs: ReviewInputs
) -> dict[UUID, Transaction]:
    """Let a main report replace the unedited transactions that only secondary reports supplied.

    The tax then does not depend on the order in which the reports were imported.
    """
    secondary_ids = {link.transaction_id for report, link in inputs.links if report.is_secondary}
    if not secondary_ids:
        return {}
    secondary_ids -= {
        link.transaction_id for report, link in inputs.links if not report.is_secondary
    }
    replaceable = {
        item.id: item
        for item in transactions
        if item.id in secondary_ids and item.import_batch_id and item.original_details is None
    }
    completed: dict[UUID, Transaction] = {}
    for item in items:
        stored = replaceable.get(item.duplicated_id) if item.duplicated_id else None
        report = inputs.files[item.content.file_index].get_report()
        if stored and item.transactions and not item.regrouped_ids and report.is_main_report():
            details = item.transactions[-1].details
            if details != stored.details and get_asset_ids(details) == get_asset_ids(
                stored.details
            ):
                completed[stored.id] = replace(stored, details=details)
    unchanged = [item for item in transactions if item.id not in completed]
    result = merge_transactions(unchanged, list(completed.values()))
    if find_shortfalls(remove_repeated_splits(result)):
        return {}
    for item in items:
        item.completes_existing = item.duplicated_id in completed
    return completed


def _mark_repurchases(items: Sequence[ReviewedRow], ledger: Ledger, inputs: ReviewInputs) -> None:
    new_items = [item for item in items if item.status is ImportRowStatus.NEW]
    if inputs.repurchase_indexes is not None:
        for item in new_items:
            item.is_repurchase = item.index in inputs.repurchase_indexes
    elif any(item.row.type == "buy" for item in new_items):
        added = [transaction for item in new_items for transaction in item.transactions]
        repurchase_ids = find_deferring_purchases(ledger, added, inputs.fx_rates, inputs.today)
        for item in new_items:
            item.is_repurchase = item.transaction_id in repurchase_ids
