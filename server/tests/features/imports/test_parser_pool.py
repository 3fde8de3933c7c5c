import os
import sys
import time

import pytest

from plusvalo.features.imports.parsing.parser_pool import ParserPool
from plusvalo.statements.errors import StatementError


@pytest.fixture(scope="module")
def pool():
    parser_pool = ParserPool(process_count=1)
    yield parser_pool
    parser_pool.stop_processes()


def get_error_code(pool, function, *arguments):
    with pytest.raises(StatementError) as error_info:
        pool.run_function(function, *arguments)
    return error_info.value.code


def test_slow_parser_is_stopped():
    pool = ParserPool(timeout_seconds=0.1, process_count=1)
    try:
        assert get_error_code(pool, time.sleep, 600) == "parse_timeout"
    finally:
        pool.stop_processes()


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces the memory limit")
def test_parser_cannot_allocate_more_than_one_gigabyte(pool):
    assert get_error_code(pool, bytes, 1024**3) == "parse_memory_exceeded"


def test_pool_works_after_a_parser_ends_its_process(pool):
    assert get_error_code(pool, os._exit, 1) == "parse_memory_exceeded"
    assert pool.run_function(len, b"abc") == 3
