"""Matches the rows of one file against the transactions that a portfolio already holds.

Matching counts occurrences: a transaction is the duplicate of at most one row of a file. The rules
run from the strictest to the loosest, so that a loose match never takes an exact one's transaction.
"""

from collections import defaultdict
from collections.abc import Callable, Collection, Hashable, Iterable, Iterator, Reversible, Sequence
from decimal import Decimal
from uuid import UUID

from plusvalo.features.imports.duplicates.daily_totals import match_daily_totals
from plusvalo.features.imports.duplicates.fingerprints import CASH_TYPES, Fingerprint
from plusvalo.features.imports.duplicates.records import Candidate, Duplicate, RowQuery
from plusvalo.features.imports.values import Report

# What a row can be when its file states no direction.
_DIRECTIONAL_TYPES = ("buy", "sell", "fund_transfer")
_ANY_PRICE = "any"
# Bounds the work on a file that repeats one date, type and quantity thousands of times.
_MAX_COMPARISON_COUNT = 50
# One report may state the gross value and another the cash, which includes the commission.
_VALUE_TOLERANCE_RATE = Decimal("0.05")
_VALUE_TOLERANCE_AMOUNT = 5


def find_duplicates(
    queries: Sequence[RowQuery],
    report: Report,
    candidates: Sequence[Candidate],
    asset_ids_with_isin: Collection[UUID],
) -> dict[int, Duplicate]:
    """Return the duplicates among `queries`, the rows of one file, by row index."""
    if not candidates:
        return {}
    matcher = _Matcher(queries, report, candidates)
    matcher.match_by_daily_total()
    matcher.match_within_report()
    matcher.match_by_fingerprint()
    matcher.match_across_reports()
    matcher.match_across_currencies()
    matcher.match_without_isin(asset_ids_with_isin)
    matcher.match_by_gross_amount()
    return matcher.duplicates


class _Matcher:
    def __init__(
        self, queries: Sequence[RowQuery], report: Report, candidates: Sequence[Candidate]
    ) -> None:
        self.duplicates: dict[int, Duplicate] = {}
        self._queries = queries
        self._report = report
        self._candidates = candidates
        self._matched_ids: set[UUID] = set()
        self._ids_in_same_report = {item.transaction_id for item in self._list_same_report()}
        self._ids_with_row_id = {
            item.transaction_id for item in self._list_same_report() if item.fingerprint.row_id
        }

    def match_by_daily_total(self) -> None:
        """Match operations that another of the broker's reports divides differently."""
        tolerance_by_id = {
            candidate.transaction_id: report.date_tolerance_days
            for candidate in self._candidates
            if (report := candidate.report)
            and report.broker == self._report.broker
            and report.kind != self._report.kind
        }
        if not tolerance_by_id:
            return
        candidates = (item for item in self._candidates if item.transaction_id in tolerance_by_id)
        tolerance_days = max(self._report.date_tolerance_days, *tolerance_by_id.values())
        for row_index, ids in match_daily_totals(self._queries, candidates, tolerance_days).items():
            self._matched_ids.update(ids)
            self.duplicates[row_index] = Duplicate(ids[0], None, regrouped_ids=ids)

    def match_within_report(self) -> None:
        """Match identical rows, then equal row ids. Brokers reuse an id on another day."""

        def get_fingerprint_keys(item: Candidate | RowQuery) -> Iterator[Hashable]:
            yield item.fingerprint

        def get_row_id_keys(item: Candidate | RowQuery) -> Iterator[Hashable]:
            if item.fingerprint.row_id:
                yield item.fingerprint.row_id, item.fingerprint.trade_date, item.fingerprint.type

        for get_keys in (get_fingerprint_keys, get_row_id_keys):
            self._match_by_keys(self._list_same_report(), get_keys, get_keys)

    def match_by_fingerprint(self) -> None:
        """Match date, asset, type, size and price, unless row ids have decided.

        Then match without the price where either side has none.
        """

        def get_candidate_keys(candidate: Candidate) -> Iterator[Hashable]:
            has_row_id = candidate.transaction_id in self._ids_with_row_id
            for base_key in _list_base_keys(candidate):
                yield base_key, candidate.fingerprint.unit_price, has_row_id
                yield base_key, _ANY_PRICE, has_row_id

        def get_query_keys(query: RowQuery, price: Hashable) -> Iterator[Hashable]:
            for base_key in _list_base_keys(query):
                yield base_key, price, False
                if query.fingerprint.row_id is None:
                    yield base_key, price, True

        def get_priced_keys(query: RowQuery) -> Iterator[Hashable]:
            return get_query_keys(query, query.fingerprint.unit_price)

        def get_unpriced_keys(query: RowQuery) -> Iterator[Hashable]:
            has_price = query.fingerprint.unit_price is not None
            return get_query_keys(query, None if has_price else _ANY_PRICE)

        self._match_by_keys(
            self._candidates, get_candidate_keys, get_priced_keys, get_unpriced_keys
        )

    def match_across_reports(self) -> None:
        """Match the broker's other reports, which may round the price or date a trade otherwise."""
        tolerance_by_candidate = {
            candidate: max(report.date_tolerance_days, self._report.date_tolerance_days)
            for candidate in self._list_other_reports()
            if (report := candidate.report) and report.broker == self._report.broker
        }
        for day_count in range(max(tolerance_by_candidate.values(), default=-1) + 1):

            def get_shifted_keys(item: Candidate, distance: int = day_count) -> Iterator[Hashable]:
                is_trade = item.fingerprint.type in _DIRECTIONAL_TYPES
                if distance == 0 or (is_trade and distance <= tolerance_by_candidate[item]):
                    for day_offset in {distance, -distance}:
                        yield from _list_base_keys(item, day_offset)

            self._match_by_keys(tolerance_by_candidate, get_shifted_keys, _list_base_keys)

    def match_across_currencies(self) -> None:
        """Match cash that one of the broker's reports converts to the account's base currency."""
        candidates = [
            candidate
            for candidate in self._list_other_reports()
            if candidate.report
            and candidate.report.broker == self._report.broker
            and candidate.fingerprint.type in CASH_TYPES
        ]
        currencies = dict.fromkeys(candidate.fingerprint.currency for candidate in candidates)

        def build_key(item: Candidate | RowQuery, currency: str | None) -> Hashable:
            return item.fingerprint.trade_date, item.asset_id, item.fingerprint.type, currency

        def get_candidate_keys(candidate: Candidate) -> Iterator[Hashable]:
            yield build_key(candidate, candidate.fingerprint.currency)

        def get_query_keys(query: RowQuery) -> Iterator[Hashable]:
            own_currency = query.fingerprint.currency
            return (build_key(query, other) for other in currencies if other != own_currency)

        self._match_by_keys(candidates, get_candidate_keys, get_query_keys)

    def match_without_isin(self, asset_ids_with_isin: Collection[UUID]) -> None:
        """Match another report by date, type, size and value where either side has no ISIN."""
        candidates_by_key: defaultdict[Hashable, list[Candidate]] = defaultdict(list)
        for candidate in self._list_other_reports():
            for key in _list_base_keys(candidate._replace(asset_id=None)):
                candidates_by_key[key].append(candidate)
        for query in self._iterate_unmatched_queries() if candidates_by_key else ():
            has_isin = query.asset_id in asset_ids_with_isin
            matches = [
                candidate
                for key in _list_base_keys(query._replace(asset_id=None))
                for candidate in candidates_by_key[key][:_MAX_COMPARISON_COUNT]
                if not (has_isin and candidate.asset_id in asset_ids_with_isin)
                and _are_values_compatible(query.fingerprint, candidate.fingerprint)
            ]
            unmatched = [item for item in matches if item.transaction_id not in self._matched_ids]
            if unmatched:
                is_ambiguous = len({candidate.asset_id for candidate in matches}) > 1
                match = unmatched[0]._replace(asset_id=None) if is_ambiguous else unmatched[0]
                self._record_match(query, match)

    def match_by_gross_amount(self) -> None:
        """Match income whose withholding was corrected, and mark every match that differs in it."""

        def get_key(item: Candidate | RowQuery, has_row_id: bool) -> Hashable:
            fingerprint = item.fingerprint
            gross_size = fingerprint.gross_amount, fingerprint.currency
            return fingerprint.trade_date, item.asset_id, fingerprint.type, gross_size, has_row_id

        def get_candidate_keys(candidate: Candidate) -> Iterator[Hashable]:
            yield get_key(candidate, candidate.transaction_id in self._ids_with_row_id)

        def get_query_keys(query: RowQuery) -> Iterator[Hashable]:
            yield get_key(query, has_row_id=False)
            if query.fingerprint.row_id is None:
                yield get_key(query, has_row_id=True)

        payments = [item for item in self._candidates if item.fingerprint.gross_amount]
        self._match_by_keys(payments, get_candidate_keys, get_query_keys)
        net_amounts: defaultdict[Hashable, set[Decimal | None]] = defaultdict(set)
        for transaction_id, _, fingerprint, _ in payments:
            net_amounts[transaction_id, fingerprint.gross_amount].add(fingerprint.amount)
        for row_index, _, fingerprint in self._queries:
            if fingerprint.gross_amount and (duplicate := self.duplicates.get(row_index)):
                known_amounts = net_amounts[duplicate.transaction_id, fingerprint.gross_amount]
                is_different = bool(known_amounts) and fingerprint.amount not in known_amounts
                self.duplicates[row_index] = duplicate._replace(has_other_withholding=is_different)

    def _match_by_keys(
        self,
        candidates: Reversible[Candidate],
        get_candidate_keys: Callable[[Candidate], Iterable[Hashable]],
        *query_key_functions: Callable[[RowQuery], Iterable[Hashable]],
    ) -> None:
        """Give each unmatched row the first unmatched candidate that shares one of its keys."""
        if not any(self._iterate_unmatched_queries()):
            return
        stack_by_key: defaultdict[Hashable, list[Candidate]] = defaultdict(list)
        for candidate in reversed(candidates):
            if candidate.transaction_id not in self._matched_ids:
                for key in get_candidate_keys(candidate):
                    stack_by_key[key].append(candidate)
        for get_query_keys in query_key_functions if stack_by_key else ():
            for query in self._iterate_unmatched_queries():
                stacks = filter(None, map(stack_by_key.get, get_query_keys(query)))
                if match := next(filter(None, map(self._pop_unmatched, stacks)), None):
                    self._record_match(query, match)

    def _pop_unmatched(self, stack: list[Candidate]) -> Candidate | None:
        while stack:
            candidate = stack.pop()
            if candidate.transaction_id not in self._matched_ids:
                return candidate
        return None

    def _record_match(self, query: RowQuery, candidate: Candidate) -> None:
        self._matched_ids.add(candidate.transaction_id)
        self.duplicates[query.row_index] = Duplicate(candidate.transaction_id, candidate.asset_id)

    def _iterate_unmatched_queries(self) -> Iterator[RowQuery]:
        return (query for query in self._queries if query.row_index not in self.duplicates)

    def _list_same_report(self) -> list[Candidate]:
        kind = self._report.kind
        return [item for item in self._candidates if item.report and item.report.kind == kind]

    def _list_other_reports(self) -> list[Candidate]:
        """Return the rows of the broker's other reports. A file read by AI may be any broker's."""
        broker = self._report.broker
        return [
            candidate
            for candidate in self._candidates
            if candidate.report
            and candidate.transaction_id not in self._ids_in_same_report
            and (candidate.report.broker == broker or "ai" in (candidate.report.broker, broker))
        ]


def _list_base_keys(item: Candidate | RowQuery, day_offset: int = 0) -> list[Hashable]:
    """Return (date, asset, type, size) for each type that `item` can have."""
    fingerprint = item.fingerprint
    if fingerprint.trade_date is None:
        return []
    day_number = fingerprint.trade_date.toordinal() + day_offset
    if fingerprint.type:
        return [(day_number, item.asset_id, fingerprint.type, fingerprint.get_size())]
    # A candidate with no type is a row as parsed; its corrected record carries the type.
    types = _DIRECTIONAL_TYPES if isinstance(item, RowQuery) else ()
    return [(day_number, item.asset_id, row_type, fingerprint.get_size()) for row_type in types]


def _get_value(fingerprint: Fingerprint) -> Decimal | None:
    if fingerprint.quantity and fingerprint.unit_price:
        return fingerprint.quantity * fingerprint.unit_price
    return fingerprint.amount


def _are_values_compatible(first: Fingerprint, second: Fingerprint) -> bool:
    first_value, second_value = _get_value(first), _get_value(second)
    if first_value is None or second_value is None or first.currency != second.currency:
        return True
    tolerance = first_value * _VALUE_TOLERANCE_RATE + _VALUE_TOLERANCE_AMOUNT
    return abs(first_value - second_value) <= tolerance
