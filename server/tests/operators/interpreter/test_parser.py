from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.operators.sample_org import TODAY, build_sample_entities
from outgate.operators.interpreter.entities import EntityKind, KnownEntities, KnownLoad
from outgate.operators.interpreter.parser import parse_text

ENTITIES = build_sample_entities()
seeded = settings(derandomize=True, deadline=None, database=None)


def list_values(text, kind, entities=ENTITIES, today=TODAY):
    return parse_text(text, entities, today).list_values(kind)


@seeded
@given(
    st.integers(1001, 1040),
    st.sampled_from(["DR-", "dr", "Dr ", "dr–", "dr #", "#", "load ", ""]),
    st.sampled_from(["", "?", ".", ", thanks", "'s eta"]),
)
def test_load_is_found_in_any_typed_form(number, prefix, suffix):
    assert list_values(f"check {prefix}{number}{suffix}", EntityKind.LOAD) == [f"DR-{number}"]


@seeded
@given(st.integers(1041, 999_999), st.sampled_from(["DR-", "dr", "dr ", "load "]))
def test_nonexistent_load_has_no_value(number, prefix):
    mentions = parse_text(f"check {prefix}{number}", ENTITIES, TODAY).mentions

    assert [(mention.kind, mention.values) for mention in mentions] == [(EntityKind.LOAD, ())]


@seeded
@given(st.from_regex(r"([A-Z]{1,3}[-/]?)?(2[0-9]-)?[1-9][0-9]{3,6}(-[A-C])?", fullmatch=True))
def test_reference_of_any_carrier_is_found_without_its_separators(reference):
    entities = KnownEntities(loads=[KnownLoad(reference)])
    typed_text = "".join(filter(str.isalnum, reference)).lower()

    assert list_values(f"where is {typed_text}", EntityKind.LOAD, entities) == [reference]


@seeded
@given(st.integers(1, 99_999_999), st.sampled_from(["${:,.2f}", "$ {:.2f}", "{:.2f} dollars"]))
def test_amount_is_parsed_to_exact_cents(cents, pattern):
    assert list_values(f"add {pattern.format(cents / 100)}.", EntityKind.AMOUNT) == [str(cents)]


@seeded
@given(st.sampled_from(["Harborline Imports", "Bluefin Foods", "Marlow Tile"]), st.integers(1, 4))
def test_customer_is_found_with_transposed_letters(name, index):
    word = name.split()[0].lower()
    typo = word[:index] + word[index + 1] + word[index] + word[index + 2 :]

    assert list_values(f"what does {typo} owe", EntityKind.CUSTOMER) == [name]


@seeded
@given(st.dates(date(2020, 1, 1), date(2040, 1, 1)))
def test_weekday_is_its_next_occurrence(today):
    [value] = list_values("due friday", EntityKind.DATE, today=today)

    assert date.fromisoformat(value).isoweekday() == 5
    assert 0 <= (date.fromisoformat(value) - today).days < 7


@pytest.mark.parametrize(
    ("text", "kind", "expected"),
    [
        ("bwlu 482193-6", EntityKind.CONTAINER, "BWLU4821936"),
        ("box ending 1936", EntityKind.CONTAINER, "BWLU4821936"),
        ("ten oh four", EntityKind.LOAD, "DR-1004"),
        ("d r one zero zero four", EntityKind.LOAD, "DR-1004"),
        ("one thousand and twenty three", EntityKind.LOAD, "DR-1023"),
        ("tc 5521", EntityKind.BILL, "TC-5521"),
        ("pena", EntityKind.CUSTOMER, "Peña Produce"),
        ("blue fin", EntityKind.CUSTOMER, "Bluefin Foods"),
        ("ask ortega", EntityKind.PERSON, "Luis Ortega"),
        ("2.5 hrs", EntityKind.HOURS, "2.5"),
        ("an hour and a half", EntityKind.HOURS, "1.5"),
        ("90 min", EntityKind.HOURS, "1.5"),
        ("twenty one days", EntityKind.DAYS, "21.0"),
        ("tmrw", EntityKind.DATE, "2027-01-07"),
        ("dec 28", EntityKind.DATE, "2026-12-28"),
    ],
)
def test_entity_is_found_as_typed(text, kind, expected):
    assert list_values(text, kind) == [expected]


def test_common_word_is_not_a_person():
    entities = KnownEntities(people=["Bill Price"])

    assert list_values("Bill this load at that price", EntityKind.PERSON, entities) == []
