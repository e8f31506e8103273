"""Chooses the page of a file that a result shows."""

import re
from collections.abc import Sequence
from functools import lru_cache

from outgate.files.models import FilePage
from outgate.search.folding import compact_text
from outgate.search.highlights import Patterns, build_snippet
from outgate.search.plan import ExpandedPattern
from outgate.search.schemas import HighlightedTextSchema
from outgate.search.tokenizer import repair_misread_digits

MAX_SNIPPET_PAGE_COUNT = 5


def find_page_snippet(
    pages: Sequence[FilePage], patterns: Patterns
) -> tuple[int, HighlightedTextSchema] | tuple[None, None]:
    """Tokenizing every page is slow, so substring tests choose the pages to try."""
    likely_pages = sorted(pages, key=lambda page: -_count_likely_matches(page.text, patterns))
    for page in likely_pages[:MAX_SNIPPET_PAGE_COUNT]:
        snippet = build_snippet(page.text, patterns)
        if snippet.highlights:
            return page.page_number, snippet
    return None, None


def _count_likely_matches(text: str, patterns: Patterns) -> int:
    compacted_text = compact_text(repair_misread_digits(text))
    return sum(bool(_compile_pattern(pattern).search(compacted_text)) for pattern in patterns)


@lru_cache(maxsize=256)
def _compile_pattern(pattern: ExpandedPattern) -> re.Pattern[str]:
    """Compile a regular expression that finds `pattern` in a compacted text."""
    groups = (
        "|".join(map(compact_text, filter(None, [*expansion.lexemes, expansion.prefix])))
        for expansion in pattern
    )
    return re.compile("".join(f"(?:{group})" for group in groups))
