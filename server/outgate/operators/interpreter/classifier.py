"""Ranks the tools for a request template: TF-IDF features and logistic regression."""

import re
from datetime import date
from itertools import pairwise

from sklearn.feature_extraction.text import TfidfVectorizer
from sklearn.linear_model import LogisticRegression
from sklearn.pipeline import make_pipeline, make_union
from threadpoolctl import threadpool_limits

from outgate.operators.catalog import ToolName
from outgate.operators.interpreter.entities import KnownEntities
from outgate.operators.interpreter.example_phrases import load_example_phrases
from outgate.operators.interpreter.guards import QUESTION
from outgate.operators.interpreter.keywords import KEYWORD_PATTERNS, find_keyword
from outgate.operators.interpreter.parser import parse_text
from outgate.operators.interpreter.spelling import correct_spelling

INVERSE_REGULARIZATION = 30

TOKEN = re.compile(r"\{\w+\}|[^\W_]+")
COURTESY = re.compile(
    r"\b(?:please|kindly|for me|real quick|asap|(?:can|could|would|will) you|go ahead and)\b"
    r"|^(?:hey|yo|alright)\b"
)


def list_training_examples() -> list[tuple[str, ToolName | None]]:
    """Return each example phrase as a template, with its tool."""
    entities = KnownEntities()
    return [
        (parse_text(phrase, entities, date.min).template, tool)
        for tool, phrases in load_example_phrases().items()
        for phrase in phrases
    ]


class ToolClassifier:
    def __init__(self) -> None:
        self._tools = list(load_example_phrases())
        self._pipeline = make_pipeline(
            make_union(
                TfidfVectorizer(analyzer=_extract_word_features, sublinear_tf=True),
                TfidfVectorizer(
                    analyzer="char_wb",
                    ngram_range=(3, 4),
                    preprocessor=_remove_placeholders,
                    min_df=2,
                    sublinear_tf=True,
                ),
            ),
            LogisticRegression(C=INVERSE_REGULARIZATION, solver="newton-cg"),
        )
        templates, tools = zip(*list_training_examples(), strict=True)
        # On a matrix this small, additional BLAS threads only contend for cores.
        with threadpool_limits(limits=1):
            self._pipeline.fit(templates, [self._tools.index(tool) for tool in tools])

    def predict_probabilities(self, template: str) -> dict[ToolName | None, float]:
        """Return each tool's probability. The key None stands for no tool."""
        probabilities = self._pipeline.predict_proba([correct_spelling(template)])[0].tolist()
        return dict(zip(self._tools, probabilities, strict=True))


def _remove_placeholders(template: str) -> str:
    return " ".join(token for token in TOKEN.findall(COURTESY.sub("", template)) if token.isalpha())


def _extract_word_features(template: str) -> list[str]:
    tokens = TOKEN.findall(COURTESY.sub("", template))
    bigrams = [" ".join(pair) for pair in pairwise(tokens)]
    # The opening words distinguish a command from a question and from a dictated message.
    openings = [f"^{' '.join(tokens[:length])}" for length in (1, 2)]
    keywords = [f"<{name}>" for name in KEYWORD_PATTERNS if find_keyword(name, template)]
    is_question = QUESTION.match(template) or ("?" in template and not COURTESY.search(template))
    return tokens + bigrams + openings + keywords + (["<question>"] if is_question else [])
