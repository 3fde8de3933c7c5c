from collections.abc import Callable


def find_first_integer(lower: int, upper: int, predicate: Callable[[int], bool]) -> int:
    """Return the least integer from `lower` that satisfies `predicate`, or `upper` if none does.

    Unlike `bisect`, this binary search accepts bounds above `sys.maxsize`.
    """
    while lower < upper:
        middle = (lower + upper) // 2
        if predicate(middle):
            upper = middle
        else:
            lower = middle + 1
    return upper
