"""Keyset paging for `{items, nextCursor}` lists."""

from collections.abc import Callable, Sequence
from typing import Generic, Self, TypeVar

from pydantic import Field, field_validator

from outgate.schemas import Identifier, InputSchema, OutputSchema

Item = TypeVar("Item")


class PageSizeQuery(InputSchema):
    limit: int = Field(default=100, ge=1, le=500)

    @field_validator("cursor", "status", mode="before", check_fields=False)
    @classmethod
    def ignore_empty_parameter(cls, value: object) -> object:
        return None if value == "" else value

    @property
    def row_limit(self) -> int:
        """One row more than the page holds, which shows whether another page follows."""
        return self.limit + 1


class PageQuery(PageSizeQuery):
    cursor: Identifier | None = None


class Page(OutputSchema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None

    @classmethod
    def from_items(
        cls, items: Sequence[Item], query: PageSizeQuery, get_cursor: Callable[[Item], object]
    ) -> Self:
        """Build a page from at most `query.row_limit` items."""
        page_items = list(items[: query.limit])
        next_cursor = str(get_cursor(page_items[-1])) if len(items) > query.limit else None
        return cls(items=page_items, next_cursor=next_cursor)
