"""The members of each placeholder. A member maps its spoken words to its written text."""

import re
from collections.abc import Iterable

from outgate.operators.interpreter.entities import IdentifierIndex
from outgate.spoken_numbers import NUMBER_WORDS
from outgate.text import fold_text
from outgate.voice.recognition.interface import Vocabulary
from outgate.voice.recognition.spoken_forms import (
    list_identifier_forms,
    list_number_forms,
    spell_cardinal,
    spell_characters,
)

WordClass = dict[str, str]

CONTAINER_SUFFIX_LENGTH = 4
MAX_AMOUNT_DOLLARS = 999
WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"]
DATES = ["today", "tomorrow", "this week", "next week", *WEEKDAYS]


def build_word_classes(vocabulary: Vocabulary) -> dict[str, WordClass]:
    """Return the classes that have members, by placeholder."""
    classes = {
        "{load}": _build_load_class(vocabulary.load_references),
        "{container}": _build_container_class(vocabulary.containers),
        "{customer}": build_name_class(vocabulary.customers),
        "{person}": build_name_class(vocabulary.people),
        # The org's vendors arrive later, through `OrgDecoder.add_vendors`.
        "{vendor}": {"vendor": "vendor"},
        "{digit}": {word: word for word in [*NUMBER_WORDS, "oh", "hundred", "thousand"]},
        "{amount}": _build_amount_class(),
        "{hours}": _build_hours_class(),
        "{days}": {f"{spell_cardinal(count)} days": f"{count} days" for count in range(2, 91)},
        "{date}": {date.lower(): date for date in DATES},
        "{time}": _build_time_class(),
    }
    for members in classes.values():
        # A name or reference without Latin letters or digits has no spoken words.
        members.pop("", None)
    return {placeholder: members for placeholder, members in classes.items() if members}


def format_load_number(digits: str, loads: IdentifierIndex) -> str:
    """Return the reference of the only load with this number, else the number."""
    references = loads.by_serial_number.get(digits.lstrip("0"), [])
    return references[0] if len(references) == 1 else digits


def build_name_class(names: Iterable[str]) -> WordClass:
    """A name is said in full or by its leading words."""
    aliases = (
        " ".join(words[:length])
        for words in map(str.split, names)
        for length in range(1, len(words) + 1)
    )
    return {
        " ".join(re.findall("[a-z][a-z']*", fold_text(alias).replace("&", " and "))): alias
        for alias in aliases
    }


def _build_load_class(references: list[str]) -> WordClass:
    loads = IdentifierIndex(references)
    members = {
        form: format_load_number(digits, loads)
        for digits in filter(str.isascii, loads.by_serial_number)
        for form in list_number_forms(digits)
    }
    return members | {
        form: reference for reference in references for form in list_identifier_forms(reference)
    }


def _build_container_class(containers: Iterable[str]) -> WordClass:
    members = {}
    for container in containers:
        members[spell_characters(container)] = container
        if suffix := re.sub("[^0-9]", "", container)[-CONTAINER_SUFFIX_LENGTH:]:
            members |= dict.fromkeys(list_number_forms(suffix), suffix)
    return members


def _build_amount_class() -> WordClass:
    return {
        f"{spell_cardinal(dollars, conjunction)} dollars": f"${dollars}"
        for dollars in range(2, MAX_AMOUNT_DOLLARS + 1)
        for conjunction in ("", "and")
    }


def _build_hours_class() -> WordClass:
    members = {"an hour": "1 hour", "one hour": "1 hour", "an hour and a half": "1.5 hours"}
    for count in range(2, 13):
        members[f"{spell_cardinal(count)} hours"] = f"{count} hours"
        members[f"{spell_cardinal(count)} and a half hours"] = f"{count}.5 hours"
    for count in range(5, 95, 5):
        members[f"{spell_cardinal(count)} minutes"] = f"{count} minutes"
    return members


def _build_time_class() -> WordClass:
    minutes = {"": "00", " fifteen": "15", " thirty": "30", " forty five": "45"}
    return {
        f"{spell_cardinal(hour)}{words} {spell_characters(period)}": f"{hour}:{minute} {period}"
        for hour in range(1, 13)
        for words, minute in minutes.items()
        for period in ("AM", "PM")
    }
