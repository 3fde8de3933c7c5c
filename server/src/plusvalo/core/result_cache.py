from collections.abc import Callable, Hashable
from threading import Lock
from typing import TypeVar, cast

from cachetools import LRUCache

ResultT = TypeVar("ResultT")


class _Entry:
    def __init__(self) -> None:
        self.lock = Lock()
        self.result_by_version: dict[Hashable, object] = {}


class ResultCache:
    """A bounded, thread-safe cache that keeps one version of each key."""

    def __init__(self, max_entry_count: int) -> None:
        self._entries: LRUCache[Hashable, _Entry] = LRUCache(max_entry_count)
        self._lock = Lock()

    def get_or_compute(
        self, key: Hashable, compute_result: Callable[[], ResultT], version: Hashable = None
    ) -> ResultT:
        """Return the result for `key` and `version`. Concurrent callers compute it once."""
        with self._lock:
            entry = self._entries.setdefault(key, _Entry())
        with entry.lock:
            if version not in entry.result_by_version:
                entry.result_by_version.clear()
                entry.result_by_version[version] = compute_result()
            return cast(ResultT, entry.result_by_version[version])

    def clear_results(self) -> None:
        with self._lock:
            self._entries.clear()
