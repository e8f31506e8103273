"""Finds the words of a spoken query that a record need not contain: "the POD for 1012"."""

from collections.abc import Sequence

from outgate.search.models import SearchType
from outgate.search.parser import Term

# `s` is the second token of "where's" and "Bluefin's".
FILLER_WORDS = {"a", "an", "the", "all", "any", "is", "are", "was", "s", "show", "find", "me"}
QUESTION_WORDS = {"what", "whats", "when", "where", "wheres", "which", "who"}
# Required as the first term, because they carry the meaning of "in gate" and "on hold".
PREPOSITIONS = {"about", "at", "by", "for", "from", "in", "of", "on", "to", "with"}
OPTIONAL_FIRST_WORDS = FILLER_WORDS | QUESTION_WORDS
OPTIONAL_INNER_WORDS = OPTIONAL_FIRST_WORDS | PREPOSITIONS | {"and", "going", "number"}
# Words that say what the user is looking for, which its record rarely contains.
TYPE_NAMES = {
    SearchType.MESSAGES: {"message", "messages"},
    SearchType.FILES: {
        "file",
        "files",
        "doc",
        "docs",
        "document",
        "documents",
        "paperwork",
        "photo",
        "picture",
    },
    SearchType.LOADS: {"load", "loads", "box", "boxes", "container", "containers", "status", "eta"},
    SearchType.ACTIONS: {"action", "actions"},
}


def list_required_indexes(
    terms: Sequence[Term], search_type: SearchType | None = None
) -> list[int]:
    """Return every index if all of `terms` would be optional."""

    def is_optional(index: int) -> bool:
        word = terms[index].word
        if search_type and word in TYPE_NAMES[search_type]:
            return True
        optional_words = OPTIONAL_INNER_WORDS if index > 0 else OPTIONAL_FIRST_WORDS
        # The last word can be the start of a longer one.
        return word in optional_words and index < len(terms) - 1

    indexes = range(len(terms))
    return [index for index in indexes if not is_optional(index)] or list(indexes)
