"""Marks the rows of a batch that repeat a stored transaction or a row of an earlier file."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date
from itertools import groupby
from uuid import UUID

from plusvalo.domain.transactions import Transaction, get_asset_ids
from plusvalo.features.imports.duplicates.fingerprints import (
    Fingerprint,
    compute_details_fingerprint,
)
from plusvalo.features.imports.duplicates.matching import find_duplicates
from plusvalo.features.imports.duplicates.records import Candidate, Duplicate, RowQuery
from plusvalo.features.imports.review.asset_matching import AssetMatcher
from plusvalo.features.imports.review.reviewed_row import ReviewedRow
from plusvalo.features.imports.values import ErrorDetails, ImportFile, Report, TransactionLink
from plusvalo.statements.details import find_row_error
from plusvalo.statements.errors import RowErrorCode


class CandidateIndex:
    """The records of a portfolio's transactions, by day, so that a file meets only its own days."""

    def __init__(self) -> None:
        self._candidates_by_day: defaultdict[int, list[Candidate]] = defaultdict(list)
        self._max_tolerance_days = 0

    def add_candidates(self, candidates: Iterable[Candidate]) -> None:
        for candidate in candidates:
            self._candidates_by_day[_get_day_number(candidate.fingerprint)].append(candidate)
            if candidate.report and candidate.report.date_tolerance_days > self._max_tolerance_days:
                self._max_tolerance_days = candidate.report.date_tolerance_days

    def list_candidates(self, queries: Sequence[RowQuery], report: Report) -> list[Candidate]:
        tolerance_days = max(self._max_tolerance_days, report.date_tolerance_days)
        day_numbers = {
            day_number + day_offset
            for day_number in {_get_day_number(query.fingerprint) for query in queries}
            for day_offset in range(-tolerance_days, tolerance_days + 1)
        }
        return [
            candidate
            for day_number in sorted(day_numbers)
            for candidate in self._candidates_by_day.get(day_number, ())
        ]


def _get_day_number(fingerprint: Fingerprint) -> int:
    return (fingerprint.trade_date or date.min).toordinal()


def list_stored_candidates(
    transactions: Iterable[Transaction], links: Iterable[tuple[Report, TransactionLink]]
) -> list[Candidate]:
    """Return every record of `transactions`: as imported, as first saved and as edited."""
    candidates: list[Candidate] = []
    asset_id_by_transaction_id: dict[UUID, UUID | None] = {}
    for transaction in transactions:
        for details in filter(None, (transaction.details, transaction.original_details)):
            asset_id = next(iter(get_asset_ids(details)), None)
            asset_id_by_transaction_id[transaction.id] = asset_id
            fingerprint = compute_details_fingerprint(details)
            candidates.append(Candidate(transaction.id, asset_id, fingerprint, None))
    return candidates + [
        Candidate(transaction_id, asset_id_by_transaction_id[transaction_id], fingerprint, report)
        for report, (transaction_id, _, fingerprint) in links
        if transaction_id in asset_id_by_transaction_id
    ]


def mark_duplicates(
    items: Sequence[ReviewedRow],
    files: Sequence[ImportFile],
    stored_candidates: Sequence[Candidate],
    own_links: Sequence[TransactionLink],
    matcher: AssetMatcher,
) -> None:
    """Set `duplicated_id` on `items`. `own_links` are the batch's rows that are already committed.

    A new asset whose duplicate rows all belong to one other asset is that asset under another name.
    """
    duplicates = _match_files(items, files, stored_candidates, own_links, matcher)
    target_ids_by_asset: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for item in items:
        duplicate = duplicates.get(item.index)
        if duplicate and duplicate.asset_id and (asset_id := matcher.get_asset_id(item.row.asset)):
            target_ids_by_asset[asset_id].add(duplicate.asset_id)
    merge_results = [
        matcher.merge_new_asset(asset_id, *target_ids)
        for asset_id, target_ids in target_ids_by_asset.items()
        if len(target_ids) == 1
    ]
    if any(merge_results):
        duplicates = _match_files(items, files, stored_candidates, own_links, matcher)
    for item in items:
        duplicate = duplicates.get(item.index)
        if duplicate and duplicate.has_other_withholding:
            # Neither file says which withholding is the final one.
            item.error = ErrorDetails(RowErrorCode.WITHHOLDING_DIFFERS)
        elif duplicate:
            item.duplicated_id = duplicate.transaction_id
            item.regrouped_ids = duplicate.regrouped_ids


def _match_files(
    items: Sequence[ReviewedRow],
    files: Sequence[ImportFile],
    stored_candidates: Sequence[Candidate],
    own_links: Sequence[TransactionLink],
    matcher: AssetMatcher,
) -> dict[int, Duplicate]:
    index = CandidateIndex()
    index.add_candidates(stored_candidates)
    asset_ids_with_isin = {asset.id for asset in matcher.assets.values() if asset.isin}
    own_ids_by_file: defaultdict[int, set[UUID]] = defaultdict(set)
    for link in own_links:
        own_ids_by_file[link.file_index].add(link.transaction_id)
    duplicates: dict[int, Duplicate] = {}
    for file_index, group in groupby(items, key=lambda item: item.content.file_index):
        report = files[file_index].get_report()
        item_by_index = {item.index: item for item in group}
        queries = [
            RowQuery(item.index, matcher.get_asset_id(item.row.asset), fingerprint)
            for item in item_by_index.values()
            for fingerprint in item.fingerprints
        ]
        candidates = index.list_candidates(queries, report)
        if own_ids := own_ids_by_file[file_index]:
            candidates = [item for item in candidates if item.transaction_id not in own_ids]
        duplicates |= find_duplicates(queries, report, candidates, asset_ids_with_isin)
        if file_index != items[-1].content.file_index:
            # A later file's row must not count as the duplicate of one that cannot be imported.
            index.add_candidates(
                Candidate(item.transaction_id, query.asset_id, query.fingerprint, report)
                for query in queries
                if query.row_index not in duplicates
                and (item := item_by_index[query.row_index]).row.error is None
                and find_row_error(item.row) is None
            )
    return duplicates
