"""Reads the model-labelled training phrases: one file per tool, one phrase per line.

A phrase may contain {load}, {bill}, {customer}, {vendor}, {person}, {amount}, {hours}, {days},
{date}, {time} and {number}. {load} also stands for a container or a customer invoice's number.
{hours} and {days} include their unit.
"""

import re
from collections import Counter
from functools import cache
from pathlib import Path

from outgate.operators.catalog import ToolName

EXAMPLES_DIRECTORY = Path(__file__).parent / "examples"


@cache
def load_example_phrases() -> dict[ToolName | None, list[str]]:
    """Return each tool's phrases. The key None holds the phrases that call no tool."""
    return {
        tool: (EXAMPLES_DIRECTORY / f"{tool or 'no_tool'}.txt").read_text("utf-8").splitlines()
        for tool in [*ToolName, None]
    }


@cache
def count_example_words() -> Counter[str]:
    phrases = (phrase for group in load_example_phrases().values() for phrase in group)
    return Counter(re.findall(r"[a-z]+", " ".join(phrases)))
