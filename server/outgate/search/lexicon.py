"""Expands query words to the indexed words that they match.

The lexicon includes the words of conversations that the reader cannot read. An expansion is
therefore never truncated or ranked: an extra word can only match documents that contain it.
"""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass

from sqlalchemy import text

from outgate.extensions import db
from outgate.search.patterns import Slot
from outgate.search.spelling import list_correction_stems
from outgate.search.tokenizer import stem_word

# A prefix with more completions is matched by tsquery's `:*`, which finds the same documents.
MAX_COMPLETION_COUNT = 3

SELECT_WORDS = text("""
    SELECT false AS is_completion, stem AS key, word
    FROM search_words
    WHERE org_id = :org_id AND stem = ANY(string_to_array(:stems, ' '))
    UNION ALL
    SELECT true, prefix, word
    FROM unnest(string_to_array(:prefixes, ' ')) AS prefix, LATERAL (
        SELECT word FROM search_words
        WHERE org_id = :org_id AND word >= prefix AND word < prefix || chr(1114111)
        ORDER BY word LIMIT :completion_limit
    ) AS completions
""")


@dataclass(frozen=True, slots=True)
class Expansion:
    """Matches any of `lexemes`, and any lexeme that starts with `prefix`."""

    lexemes: frozenset[str]
    prefix: str | None = None

    def filter_lexemes(self, lexemes: Collection[str]) -> frozenset[str]:
        """Return those of `lexemes` that match."""
        matches = self.lexemes.intersection(lexemes)
        if prefix := self.prefix:
            return matches.union([lexeme for lexeme in lexemes if lexeme.startswith(prefix)])
        return matches


def expand_slots(org_id: str, slots: Iterable[Slot]) -> dict[Slot, Expansion]:
    """Expand `slots` with at most one statement. A slot that nothing can match is left out."""
    expansions = {}
    stems_by_slot = {}
    for slot in set(slots):
        if slot.is_word:
            stems_by_slot[slot] = _list_stems(slot)
        elif slot.allows_prefix:
            expansions[slot] = Expansion(frozenset(), slot.text)
        else:
            expansions[slot] = Expansion(frozenset([slot.text]))
    return expansions | (_expand_words(org_id, stems_by_slot) if stems_by_slot else {})


def _list_stems(slot: Slot) -> list[str]:
    return list(list_correction_stems(slot.text)) if slot.allows_typo else [stem_word(slot.text)]


def _expand_words(org_id: str, stems_by_slot: dict[Slot, list[str]]) -> dict[Slot, Expansion]:
    parameters = {
        "org_id": org_id,
        "stems": " ".join({stem for stems in stems_by_slot.values() for stem in stems}),
        "prefixes": " ".join({slot.text for slot in stems_by_slot if slot.allows_prefix}),
        "completion_limit": MAX_COMPLETION_COUNT + 1,
    }
    forms: dict[str, list[str]] = defaultdict(list)
    completions: dict[str, list[str]] = defaultdict(list)
    for is_completion, key, word in db.session.connection().execute(SELECT_WORDS, parameters).all():
        (completions if is_completion else forms)[key].append(word)

    expansions = {}
    for slot, stems in stems_by_slot.items():
        words = {word for stem in stems for word in forms.get(stem, [])}
        prefix = None
        if not slot.allows_forms:
            words &= {slot.text}
        if slot.allows_prefix and len(completions[slot.text]) > MAX_COMPLETION_COUNT:
            prefix = slot.text
        elif slot.allows_prefix:
            words.update(completions[slot.text])
        if words or prefix:
            expansions[slot] = Expansion(frozenset(words), prefix)
    return expansions
