"""Decrypted ledgers and the results computed from them, held in memory."""

from dataclasses import dataclass, field
from threading import Lock
from uuid import UUID
from weakref import WeakValueDictionary

from cachetools import LRUCache

from plusvalo.core.result_cache import ResultCache
from plusvalo.domain.ledger import Ledger, TaxScope
from plusvalo.domain.tax.asset_groups import GroupResult

_RESULTS_PER_SNAPSHOT = 64
# The memory of a snapshot without transactions, expressed as a transaction count.
_SNAPSHOT_BASE_SIZE = 200


@dataclass(frozen=True)
class LedgerSnapshot:
    """A user's ledger at `revision`. `results` is discarded with it on the next write.

    `group_results` holds each scope's latest tax replay, and passes to the next snapshot.
    """

    user_id: UUID
    revision: int
    ledger: Ledger
    results: ResultCache = field(default_factory=lambda: ResultCache(_RESULTS_PER_SNAPSHOT))
    group_results: dict[UUID | None, list[GroupResult]] = field(default_factory=dict)

    def get_scope(self, scope_id: UUID | None) -> TaxScope:
        return self.results.get_or_compute(
            ("scope", scope_id), lambda: self.ledger.build_scope(scope_id)
        )


class LedgerCache:
    """Each user's latest snapshot, up to `max_transaction_count` transactions in total."""

    def __init__(self, max_transaction_count: int) -> None:
        def get_size(snapshot: LedgerSnapshot) -> int:
            size = _SNAPSHOT_BASE_SIZE + len(snapshot.ledger.transactions)
            return min(size, max_transaction_count)

        self._snapshots = LRUCache[UUID, LedgerSnapshot](max_transaction_count, get_size)
        self._load_locks: WeakValueDictionary[UUID, Lock] = WeakValueDictionary()
        self._lock = Lock()

    def get_load_lock(self, user_id: UUID) -> Lock:
        """Return the lock that makes a user's concurrent requests load one shared snapshot."""
        with self._lock:
            return self._load_locks.setdefault(user_id, Lock())

    def get_snapshot(self, user_id: UUID) -> LedgerSnapshot | None:
        with self._lock:
            return self._snapshots.get(user_id)

    def store_snapshot(self, snapshot: LedgerSnapshot) -> None:
        with self._lock:
            self._snapshots[snapshot.user_id] = snapshot

    def list_user_ids(self) -> list[UUID]:
        with self._lock:
            return list(self._snapshots)

    def remove_snapshot(self, user_id: UUID) -> None:
        with self._lock:
            self._snapshots.pop(user_id, None)

    def clear_snapshots(self) -> None:
        with self._lock:
            self._snapshots.clear()
