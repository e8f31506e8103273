"""Chooses the page of a file that a result shows."""

from collections.abc import Sequence

from outgate.files.models import FilePage
from outgate.search.folding import fold_characters
from outgate.search.highlights import build_snippet
from outgate.search.plan import QueryPlan
from outgate.search.schemas import HighlightedTextSchema

# Tokenizing every page of a long file is slow, so only the likeliest pages are tried.
MAX_TOKENIZED_PAGE_COUNT = 10
NUMBER_SEPARATORS = str.maketrans("", "", " -,()")


def find_page_snippet(
    pages: Sequence[FilePage], plan: QueryPlan
) -> tuple[int, HighlightedTextSchema] | tuple[None, None]:
    """Return the number and snippet of the matching page that has the most of the typed text."""
    # The expanded patterns must not order the pages, because they can include private words.
    typed_texts = {token.text for item in plan.terms for token in item.term.tokens}

    def count_typed_texts(page: FilePage) -> int:
        page_text = fold_characters(page.text).casefold().translate(NUMBER_SEPARATORS)
        return sum(typed_text in page_text for typed_text in typed_texts)

    for page in sorted(pages, key=count_typed_texts, reverse=True)[:MAX_TOKENIZED_PAGE_COUNT]:
        snippet = build_snippet(page.text, plan.highlight_patterns)
        if snippet.highlights:
            return page.page_number, snippet
    return None, None
