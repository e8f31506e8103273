"""Builds the text of the query that a fallback or a partial match ran in place of the typed one."""

import re
from collections import Counter

from rapidfuzz.distance import OSA

from outgate.search.folding import fold_characters
from outgate.search.plan import QueryPlan
from outgate.search.schemas import SearchResultSchema
from outgate.search.spelling import list_correction_stems
from outgate.search.synonyms import list_trade_term_corrections
from outgate.search.tokenizer import stem_word

WORD = re.compile(r"[A-Z]?[a-z]+|[^\W\d_]+")


def correct_query(
    query_text: str, plan: QueryPlan, results: list[SearchResultSchema]
) -> str | None:
    """Return None if `results` match `query_text` as it was typed."""
    typed_text = fold_characters(query_text)
    text = " ".join(item.term.text for item in plan.terms) if plan.is_partial else typed_text
    for word in plan.mistyped_words:
        if correction := _find_correction(word, results):
            text = re.sub(rf"(?<![^\W_]){word}(?![^\W_])", correction, text, flags=re.IGNORECASE)
    return None if text == typed_text else text


def _find_correction(typed_word: str, results: list[SearchResultSchema]) -> str | None:
    """Choose among the words that `results` show, because the lexicon has private words."""
    texts = (item.text for result in results for item in (result.title, result.snippet) if item)
    word_counts = Counter(map(str.casefold, WORD.findall(fold_characters(" ".join(texts)))))
    stems = list_correction_stems(typed_word)
    words = [*word_counts, *list_trade_term_corrections(typed_word)]
    return min(
        (word for word in words if stem_word(word) in stems),
        key=lambda word: (OSA.distance(typed_word, word), -word_counts[word], word),
        default=None,
    )
