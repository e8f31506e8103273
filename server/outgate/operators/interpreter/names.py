"""Finds customers, vendors and people in a request, allowing for typos."""

import re
from collections import defaultdict

from rapidfuzz import process
from rapidfuzz.distance import OSA

from outgate.operators.interpreter.entities import (
    EntityKind,
    KnownEntities,
    Mention,
    compact_identifier,
)
from outgate.operators.interpreter.example_phrases import count_example_words
from outgate.operators.interpreter.identifiers import WORD, list_word_windows
from outgate.text import fold_text

ADDRESSING_VERB = re.compile(r"(?:\b(?:tell|message|msg|text|dm|ping|ask|let|notify) |@)$", re.I)


def find_names(text: str, entities: KnownEntities) -> list[Mention]:
    """Return candidates in priority order: long and exact matches first."""
    aliases = list(entities.names_by_alias)
    scored_mentions = []
    for start, end in list_word_windows(text):
        words = WORD.findall(fold_text(text[start:end]))
        is_vocabulary = all(word in count_example_words() for word in words)
        # "price" or "bill" alone is a name only where the sentence marks it as one.
        if is_vocabulary and len(words) == 1 and not _is_marked_as_name(text, start, end):
            continue
        typed_alias = compact_identifier("".join(words))
        max_distance = 0 if is_vocabulary else _get_max_distance(typed_alias)
        matches = [
            (alias, distance)
            for alias, distance, _ in process.extract(
                typed_alias, aliases, scorer=OSA.distance, score_cutoff=max_distance
            )
            if alias[:1] == typed_alias[:1]
        ]
        if not matches:
            continue
        best_alias, best_distance = matches[0]
        names_by_kind: dict[EntityKind, set[str]] = defaultdict(set)
        for alias in (alias for alias, distance in matches if distance == best_distance):
            for kind, name in entities.names_by_alias[alias]:
                names_by_kind[kind].add(name)
        scored_mentions += [
            (len(best_alias) - 1.5 * best_distance, Mention(kind, start, end, tuple(sorted(names))))
            for kind, names in names_by_kind.items()
        ]
    return [mention for _, mention in sorted(scored_mentions, key=lambda pair: -pair[0])]


def _get_max_distance(typed_alias: str) -> int:
    return min(len(typed_alias) // 4, 2)


def _is_marked_as_name(text: str, start: int, end: int) -> bool:
    is_mid_sentence = text[:start].rstrip()[-1:].isalnum()
    is_capitalized = is_mid_sentence and text[start:end].istitle()
    is_whole_text = end - start == len(text)
    return (
        is_capitalized
        or is_whole_text
        or bool(ADDRESSING_VERB.search(text, max(start - 10, 0), start))
    )
