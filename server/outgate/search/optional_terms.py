"""Finds the words of a spoken query that a record need not contain: "the POD for 1012"."""

from collections.abc import Sequence

from outgate.search.models import SearchType
from outgate.search.parser import Term

ARTICLES = {"a", "an", "the", "all", "any"}
# `s` is the second token of "where's".
QUESTION_WORDS = {"where", "wheres", "what", "whats", "is", "s", "are", "show", "find", "me"}
# Optional only between two terms, because they carry the meaning of "in gate" and "on hold".
CONNECTING_WORDS = {"about", "and", "at", "by", "for", "from", "in", "of", "on", "to", "with"}
TYPE_NAMES = {
    SearchType.MESSAGES: {"message", "messages"},
    SearchType.FILES: {"file", "files", "doc", "docs", "document", "documents", "paperwork"},
    SearchType.LOADS: {"load", "loads", "box", "boxes", "container", "containers"},
    SearchType.ACTIONS: {"action", "actions"},
}


def list_required_indexes(
    terms: Sequence[Term], search_type: SearchType | None = None
) -> list[int]:
    """Return every index if all of `terms` would be optional."""
    words = [term.word for term in terms]
    opening_words = ARTICLES | QUESTION_WORDS

    def is_optional(index: int) -> bool:
        if search_type and words[index] in TYPE_NAMES[search_type]:
            return True
        # The last word can be the start of a longer one.
        if index == len(words) - 1:
            return False
        is_connecting = index > 0 and words[index] in CONNECTING_WORDS | ARTICLES
        return is_connecting or opening_words.issuperset(words[: index + 1])

    indexes = range(len(terms))
    return [index for index in indexes if not is_optional(index)] or list(indexes)
