"""Reads files in child processes, because a file can exhaust memory or abort the interpreter."""

import gc
import multiprocessing
import sys
from collections.abc import Callable
from threading import Lock
from typing import TypeVar

from pebble import ProcessExpired, ProcessPool
from pydantic import TypeAdapter

from plusvalo.statements.errors import StatementError, StatementErrorCode
from plusvalo.statements.parse import extract_text_lines, parse_statement
from plusvalo.statements.rows import Broker, ParsedStatement

ResultT = TypeVar("ResultT")

PARSER_PROCESS_COUNT = 2
_TIMEOUT_SECONDS = 180
_MEMORY_LIMIT_BYTES = 1024**3
# Rows stay alive until the file is read, so frequent collections would only rescan them.
_GARBAGE_COLLECTION_THRESHOLD = 100_000

# JSON crosses the process boundary several times faster than pickled dataclasses.
_STATEMENT_ADAPTER = TypeAdapter(ParsedStatement)


class ParserPool:
    """Long-lived child processes, so that no upload waits for an interpreter to start."""

    def __init__(
        self,
        timeout_seconds: float = _TIMEOUT_SECONDS,
        memory_limit_bytes: int = _MEMORY_LIMIT_BYTES,
        process_count: int = PARSER_PROCESS_COUNT,
    ) -> None:
        self._timeout_seconds = timeout_seconds
        self._memory_limit_bytes = memory_limit_bytes
        self._process_count = process_count
        self._pool: ProcessPool | None = None
        self._lock = Lock()

    def start_processes(self) -> ProcessPool:
        """Return the running pool. A pool breaks when an idle child is killed, and is replaced."""
        with self._lock:
            if self._pool is None or not self._pool.active:
                self.stop_processes()
                self._pool = ProcessPool(
                    self._process_count,
                    initializer=_initialize_process,
                    initargs=[self._memory_limit_bytes],
                    # A fork would copy the API's threads, connections and decrypted data.
                    context=multiprocessing.get_context("spawn"),
                )
                # Pebble starts its processes with the first task.
                self._pool.schedule(int)
            return self._pool

    def stop_processes(self) -> None:
        if self._pool is not None:
            self._pool.stop()  # type: ignore[no-untyped-call]  # Pebble omits the annotation.
            self._pool.join()

    def parse_statement(self, content: bytes, broker: Broker | None) -> ParsedStatement:
        return _STATEMENT_ADAPTER.validate_json(self.run_function(_parse_to_json, content, broker))

    def extract_text_lines(self, content: bytes) -> list[str]:
        return self.run_function(extract_text_lines, content)

    def run_function(self, function: Callable[..., ResultT], *arguments: object) -> ResultT:
        """Return `function(*arguments)` from a child process, or raise `StatementError`."""
        future = self.start_processes().schedule(function, arguments, timeout=self._timeout_seconds)
        try:
            return future.result()
        except TimeoutError:
            message = f"Reading the file took longer than {self._timeout_seconds} seconds"
            raise StatementError(StatementErrorCode.PARSE_TIMEOUT, message) from None
        except (MemoryError, ProcessExpired):
            message = f"Reading the file needs more than {self._memory_limit_bytes} bytes of memory"
            raise StatementError(StatementErrorCode.PARSE_MEMORY_EXCEEDED, message) from None


def _initialize_process(memory_limit_bytes: int) -> None:
    gc.set_threshold(_GARBAGE_COLLECTION_THRESHOLD)
    if sys.platform == "linux":
        import resource

        resource.setrlimit(resource.RLIMIT_DATA, (memory_limit_bytes, memory_limit_bytes))


def _parse_to_json(content: bytes, broker: Broker | None) -> bytes:
    return _STATEMENT_ADAPTER.dump_json(parse_statement(content, broker), exclude_none=True)


# One pool serves the whole process. Pebble stops it when the interpreter exits.
PARSER_POOL = ParserPool()
