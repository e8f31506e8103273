"""Estimates an interpolated trigram model and writes it in the ARPA format."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from math import log10
from typing import NamedTuple

ORDER = 3
# The probability that each order leaves to the next lower one.
BACKOFF_WEIGHT = 0.2
# The share of general English in the unigram probabilities.
GENERAL_WEIGHT = 0.5

Ngram = tuple[str, ...]


class Sentence(NamedTuple):
    words: list[str]
    weight: float


def build_arpa_model(
    sentences: Iterable[Sentence],
    general_probabilities: Mapping[str, float],
    member_probabilities: Mapping[str, float],
) -> str:
    """General words let unrelated speech decode as itself instead of as the nearest command.

    A class word such as {load} is scaled by its entry in `member_probabilities`.
    """
    probabilities = _estimate_probabilities(sentences, general_probabilities)
    lines_by_order = defaultdict(list)
    for ngram, probability in probabilities.items():
        log_probability = log10(probability * member_probabilities.get(ngram[-1], 1))
        backoff = f" {log10(BACKOFF_WEIGHT):.4f}" if len(ngram) < ORDER else ""
        lines_by_order[len(ngram)].append(f"{log_probability:.4f} {' '.join(ngram)}{backoff}")

    lines = ["\\data\\"]
    lines += [f"ngram {order}={len(entries)}" for order, entries in lines_by_order.items()]
    for order, entries in lines_by_order.items():
        lines += ["", f"\\{order}-grams:", *entries]
    return "\n".join([*lines, "", "\\end\\", ""])


def _estimate_probabilities(
    sentences: Iterable[Sentence], general_probabilities: Mapping[str, float]
) -> dict[Ngram, float]:
    counts = _count_ngrams(sentences)
    context_counts: dict[Ngram, float] = defaultdict(float)
    for ngram, count in counts.items():
        context_counts[ngram[:-1]] += count

    probabilities: dict[Ngram, float] = {
        (word,): GENERAL_WEIGHT * probability for word, probability in general_probabilities.items()
    }
    for ngram in sorted(counts, key=len):
        frequency = counts[ngram] / context_counts[ngram[:-1]]
        if len(ngram) == 1:
            probabilities[ngram] = (1 - GENERAL_WEIGHT) * frequency + probabilities.get(ngram, 0)
        else:
            backoff_probability = BACKOFF_WEIGHT * probabilities[ngram[1:]]
            probabilities[ngram] = (1 - BACKOFF_WEIGHT) * frequency + backoff_probability
    return probabilities


def _count_ngrams(sentences: Iterable[Sentence]) -> dict[Ngram, float]:
    counts: dict[Ngram, float] = defaultdict(float)
    for words, weight in sentences:
        tokens = ("<s>", *words, "</s>")
        for order in range(1, ORDER + 1):
            for start in range(len(tokens) - order + 1):
                counts[tokens[start : start + order]] += weight
    return counts
