from collections import Counter

import pytest

from benchmarks.operators.sample_org import TODAY, build_sample_entities
from benchmarks.operators.scoring import CASES_DIRECTORY, read_cases
from outgate.operators.catalog import ToolName
from outgate.operators.interpreter.classifier import TOKEN
from outgate.operators.interpreter.example_phrases import load_example_phrases
from outgate.operators.interpreter.parser import parse_text

ENTITIES = build_sample_entities()
PHRASES = [phrase for phrases in load_example_phrases().values() for phrase in phrases]
PLAIN_TOOL_NAMES = {name.replace("_", " ") for name in ToolName}


def normalize_phrase(text):
    """Ignore letter case, punctuation and which records the text names."""
    return " ".join(TOKEN.findall(parse_text(text, ENTITIES, TODAY).template))


@pytest.mark.parametrize("path", sorted(CASES_DIRECTORY.iterdir()), ids=lambda path: path.name)
def test_no_example_equals_a_benchmark_case(path):
    case_texts = {normalize_phrase(case.text) for case in read_cases(path)}

    assert case_texts.intersection(map(normalize_phrase, PHRASES)) - PLAIN_TOOL_NAMES == set()


def test_no_example_is_repeated():
    assert [phrase for phrase, count in Counter(PHRASES).items() if count > 1] == []
