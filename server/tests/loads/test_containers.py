import pytest
from hypothesis import given, settings, strategies

from outgate.loads.containers import extract_container_keys, find_load_id_by_container
from tests.support.factories import create_load, create_org


@pytest.mark.parametrize(
    "text",
    [
        "Container OOLU1050567 received",
        "oolu 105056-7",
        "OOLU - 105056 - 7",
        "00LU IO5OS6 7",
        "OOLU 105056",
        "OOLU 105056 seal 88213",
        "OOLU 105056 is empty",
        "OOLU1050567 40HC",
        "TGHU8802143 and OOLU1050567",
    ],
)
def test_container_is_found_however_it_is_printed_or_misread(org, text):
    load = create_load(org, container="OOLU1050567")

    assert find_load_id_by_container(org.id, text) == load.id


@pytest.mark.parametrize("text", ["", "OOLU1050568", "OOLU105056789", "Invoice 1050567"])
def test_similar_number_matches_no_load(org, text):
    create_load(org, container="OOLU1050567")

    assert find_load_id_by_container(org.id, text) is None


def test_reused_container_matches_its_open_load(org):
    open_load = create_load(org, status="moving")
    create_load(org, status="delivered")

    assert find_load_id_by_container(org.id, open_load.container) == open_load.id


def test_container_of_another_org_is_unknown(org):
    load = create_load(create_org())

    assert find_load_id_by_container(org.id, load.container) is None


@settings(derandomize=True, database=None, deadline=None)
@given(
    container=strategies.from_regex(r"[A-Z]{3}U[0-9]{7}", fullmatch=True),
    word=strategies.from_regex(r"[A-Za-z]{1,8}", fullmatch=True),
    separator=strategies.sampled_from(["", " ", "-"]),
)
def test_spacing_and_adjacent_words_do_not_change_the_key(container, word, separator):
    spaced_container = separator.join([container[:4], container[4:10], container[10]])

    [expected_key] = extract_container_keys(container)

    assert expected_key in extract_container_keys(f"{word} {spaced_container} {word}")
