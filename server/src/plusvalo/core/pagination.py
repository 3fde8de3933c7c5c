from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Depends, Query

from plusvalo.core.schemas import ApiModel

ItemT = TypeVar("ItemT")
SourceT = TypeVar("SourceT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    offset: int
    limit: int

    def get_next_cursor(self, total_count: int) -> str | None:
        next_offset = self.offset + self.limit
        return str(next_offset) if next_offset < total_count else None

    def build_page(
        self, sources: Sequence[SourceT], build_item: Callable[[SourceT], ItemT]
    ) -> Page[ItemT]:
        """Return the requested slice of `sources`, converted by `build_item`."""
        items = [build_item(source) for source in sources[self.offset : self.offset + self.limit]]
        return Page(items=items, next_cursor=self.get_next_cursor(len(sources)))


async def _get_page_request(
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,9}$")] = None,
    limit: Annotated[int, Query(ge=1, le=1000)] = 100,
) -> PageRequest:
    return PageRequest(offset=int(cursor or 0), limit=limit)


PageDependency = Annotated[PageRequest, Depends(_get_page_request)]
