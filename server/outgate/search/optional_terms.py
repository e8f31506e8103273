"""Finds the words of a spoken query that a record need not contain: "the POD for 1012"."""

from collections.abc import Sequence

from outgate.search.folding import compact_text
from outgate.search.models import SearchType
from outgate.search.terms import Term

FUNCTION_WORDS = """
    a all an any anybody anyone anything every everything some somebody someone something
    that the these this those one ones there
    he her him his i it its me my our she their them they us we you your
    are be been being can could did do does had has have is should was were will would
    arent cant didnt doesnt dont hasnt havent isnt wasnt wont
    how what whats when where wheres which who whos whose why many much
    and but if or so
"""
REQUEST_WORDS = """
    find get gets give got know look looking need see search show tell want
    ask asked happen happened happening mention mentioned said say says talked talking told wrote
    details info information news stuff thing update updates
    again already currently earlier just last latest now recent right still yesterday yet
    hey hi like oh ok okay please thanks uh um
"""
# Required as the first term, because they carry the meaning of "in gate" and "on hold".
CONNECTING_WORDS = """
    about at by for from in into of on out over regarding to up with
    came come coming go goes going headed heading went
    number dash dot slash
"""
# A record has a symbol in their place, or nothing: "$225.00", "40HC".
UNIT_WORDS = "buck bucks dollar dollars usd percent degrees foot footer"
# Words that say what the user is looking for, which its record rarely contains.
TYPE_NAMES = {
    SearchType.MESSAGES: "chat conversation message messages text thread",
    SearchType.FILES: """
        attachment copy doc docs document documents file files image paperwork pdf
        photo photos pic pics picture pictures scan
    """,
    SearchType.LOADS: "box boxes container containers eta load loads shipment shipments status",
    SearchType.ACTIONS: "action actions operator",
}
MAX_UNFINISHED_WORD_LENGTH = 4

OPTIONAL_FIRST_WORDS = {*FUNCTION_WORDS.split(), *REQUEST_WORDS.split()}
OPTIONAL_LATER_WORDS = {*OPTIONAL_FIRST_WORDS, *CONNECTING_WORDS.split(), *UNIT_WORDS.split()}


def list_required_indexes(
    terms: Sequence[Term], search_type: SearchType | None = None
) -> list[int]:
    """Return every index if all of `terms` would be optional."""
    indexes = range(len(terms))
    optional_indexes = {
        index
        for index, term in enumerate(terms)
        if not term.is_quoted
        and compact_text(term.text) in (OPTIONAL_LATER_WORDS if index else OPTIONAL_FIRST_WORDS)
    }
    # "chassis in" is not a sentence, so its last word is probably the start of a longer one.
    if optional_indexes == {len(terms) - 1} and len(terms[-1].text) <= MAX_UNFINISHED_WORD_LENGTH:
        optional_indexes.clear()
    type_names = TYPE_NAMES[search_type].split() if search_type else []
    optional_indexes.update(index for index in indexes if terms[index].word in type_names)
    return [index for index in indexes if index not in optional_indexes] or list(indexes)
