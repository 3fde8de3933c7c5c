"""The inputs and the result of duplicate matching."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from plusvalo.features.imports.duplicates.fingerprints import Fingerprint
from plusvalo.features.imports.values import Report


class Candidate(NamedTuple):
    """One record of a transaction: its details (`report` is None), or a row that reported it."""

    transaction_id: UUID
    asset_id: UUID | None
    fingerprint: Fingerprint
    report: Report | None


class RowQuery(NamedTuple):
    """One record of a row to match. A corrected row has two: as parsed and as corrected."""

    row_index: int
    asset_id: UUID | None
    fingerprint: Fingerprint


class Duplicate(NamedTuple):
    """`asset_id` is the transaction's asset, or None if the row fits several assets.

    `regrouped_ids` are the transactions that hold the row's units in other quantities.
    """

    transaction_id: UUID
    asset_id: UUID | None
    regrouped_ids: Sequence[UUID] = ()
    has_other_withholding: bool = False
