import pytest

from outgate.operators.models import OperatorDomain
from outgate.search import routes
from tests.support.factories import (
    create_channel,
    create_dm,
    create_load,
    create_message,
    create_user,
    get_operator,
)
from tests.support.search import (
    SearchClient,
    create_indexed_action,
    create_indexed_file,
    list_highlighted_parts,
)


def test_reply_carries_what_opens_it_in_its_thread(search, channel, user):
    parent = create_message(channel, user, load_id=create_load(user.org, reference="DR-7").id)
    reply = create_message(channel, user, "chassis is ready", parent_id=parent.id)

    item = search.get_first_item("chassis")

    assert item["loadReference"] == "DR-7"
    assert item["source"] == {
        "messageId": str(reply.id),
        "sequence": reply.sequence,
        "parentId": str(parent.id),
        "replyCount": 0,
        "authorId": user.id,
        "authorKind": "user",
        "authorName": "Maria Chen",
        "conversationId": str(channel.id),
        "conversationKind": "channel",
        "conversationVisibility": "public",
        "conversationName": "Dispatch",
    }


def test_dm_is_named_after_the_other_participants(search, user):
    operator = get_operator(user.org, OperatorDomain.BILLING)
    dm = create_dm(user, create_user(user.org, display_name="Luis Ortega"), operator)
    create_message(dm, user, "chassis")

    assert search.get_first_item("chassis")["source"]["conversationName"] == "Luis Ortega, Billing"


@pytest.mark.parametrize(
    ("body", "query", "expected_parts"),
    [
        ("Container CMAU 504471 0 received", "4471", ["4471"]),
        ("Hold on ZRNU 730156 3, sorry", "zrnu7301563", ["ZRNU 730156 3"]),
        ("Cover DR1002 today", "DR-1002", ["DR1002"]),
        ("Call (973) 555-0142 now", "9735550142", ["(973) 555-0142"]),
        ("Out of time: proof of delivery", "POD", ["proof of delivery"]),
        ("Flat rack with a flat tire", '"flat tire"', ["flat tire"]),
        ("🚛🇺🇸 Jose\u0301 has two reefers", "josé reefer", ["Jose\u0301", "reefers"]),
        ("Detention approved", "detension", ["Detention"]),
    ],
)
def test_snippet_highlights_the_match_as_it_was_written(
    search, channel, user, body, query, expected_parts
):
    create_message(channel, user, body)

    assert list_highlighted_parts(search.get_first_item(query)["snippet"]) == expected_parts


def test_long_message_is_cut_around_the_most_matches(search, channel, user):
    create_message(channel, user, f"seal {'waiting ' * 50}broken seal {'waiting ' * 50}")

    snippet = search.get_first_item("broken seal")["snippet"]

    assert list_highlighted_parts(snippet) == ["broken seal"]
    assert snippet["text"].startswith("…waiting")
    assert snippet["text"].endswith("waiting…")


def test_message_without_text_shows_its_file_name(search, channel, user):
    create_indexed_file(channel, user, "scan.pdf")

    assert search.get_first_item("has:file")["snippet"]["text"] == "scan.pdf"


def test_file_shows_the_page_with_the_most_matches(search, channel, user):
    pages = [*["Seal policy"] * 30, "Seal\n88213, 22 pallets", "Terms"]
    create_indexed_file(channel, user, "scan.pdf", pages)

    item = search.get_first_item("seal 88213", "files")

    assert (item["pageNumber"], item["snippet"]["text"]) == (31, "Seal 88213, 22 pallets")


def test_file_that_matches_by_name_has_no_snippet(search, channel, user):
    create_indexed_file(channel, user, "BOL-4471.pdf", ["Terms"])

    item = search.get_first_item("4471", "files")

    assert (list_highlighted_parts(item["title"]), item["snippet"]) == (["4471"], None)


def test_load_highlights_its_container(search, org):
    create_load(org, container="CMAU5044710")

    item = search.get_first_item("4471", "loads")

    assert item["load"]["container"] == "CMAU5044710"
    assert list_highlighted_parts(item["snippet"]) == ["4471"]


def test_action_carries_its_result_and_operator(search, channel, user):
    create_indexed_action(channel, user, "Sent invoice INV-20931")

    item = search.get_first_item("20931", "actions")

    assert (item["action"]["result"], item["source"]["authorName"]) == ("done", "Billing")


@pytest.mark.parametrize("query", ["newark", "#Lane-New", "lane–newark", "lanenewark"])
def test_suggestions_list_matching_channels(search, channel, user, query):
    create_channel(user, name="Lane-Newark", visibility="private")

    assert [item["name"] for item in search.get_suggestions(query)["channels"]] == ["Lane-Newark"]


def test_suggestions_list_active_people_and_operators(search, org):
    create_user(org, display_name="Bill Peña")
    create_user(org, display_name="Bill Former", active=False)

    people = search.get_suggestions("bill")["people"]

    assert [person["name"] for person in people] == ["Bill Peña", "Billing"]


def test_query_of_200_characters_is_accepted(search):
    assert search.get_response("a" * 200).status_code == 200


def test_longer_query_is_refused(search):
    assert search.get_response("a" * 201).json["error"]["code"] == "search_query_too_long"


def test_rate_limit_applies_to_each_user_separately(client, search, org, monkeypatch):
    monkeypatch.setattr(routes, "SEARCH_RATE_LIMIT", "1 per hour")
    searches = [search, search, SearchClient(client, create_user(org))]

    assert [item.get_response("chassis").status_code for item in searches] == [200, 429, 200]
