from itertools import product
from string import ascii_lowercase

import pytest

from outgate.search.lexicon import MAX_COMPLETION_COUNT
from outgate.search.models import SearchType
from tests.support.factories import (
    build_auth_headers,
    create_channel,
    create_customer,
    create_dm,
    create_load,
    create_message,
    create_org,
    create_user,
)
from tests.support.search import (
    SearchClient,
    create_indexed_action,
    create_indexed_file,
    list_record_ids,
)

# These sort before "settled", so a truncated expansion of "se" would lose that word.
HIDDEN_COMPLETIONS = " ".join(
    f"sea{letter}" for letter in ascii_lowercase[: MAX_COMPLETION_COUNT * 2]
)
HIDDEN_TEXT = f"chassis chasis chases settlement confidential prepull 4471 {HIDDEN_COMPLETIONS}"
QUERIES = [
    "chassis",
    "se",
    "chassis se",
    "sett chassis",
    "settlement",
    "chasis",
    "chasses",
    "confidental",
    "pre pull",
    "447",
    "chassis settlement confidential",
    "chassis settled confidential",
    "confidential 44712",
    "XY-4471",
    "forty four seventy one",
    "chassis -settlement",
    "from:quinn",
    "in:chassis",
    "in:management",
    "load:4471",
    "customer:bluefin",
    "has:file",
    "has:file -confidential",
    "manage",
]


def collect_responses(search):
    requests = [
        *({"search_type": search_type, "limit": 2} for search_type in SearchType),
        {"path": "/search/counts"},
        {"path": "/search/suggestions"},
    ]
    return {
        (query, str(request)): search.get_response(query, **request).json
        for query, request in product(QUERIES, requests)
    }


def create_records(conversation, author, text):
    for _ in range(3):
        create_message(conversation, author, text)
        create_indexed_file(conversation, author, "scan.pdf", [text])
        create_indexed_action(conversation, author, text)


def create_private_content(teammate):
    for name in ("Management", "chassis"):
        create_records(
            create_channel(teammate, name=name, visibility="private"), teammate, HIDDEN_TEXT
        )
    create_records(create_dm(teammate, create_user(teammate.org)), teammate, HIDDEN_TEXT)


def create_other_org_content(_teammate):
    outsider = create_user(create_org(), display_name="Quinn Chassis")
    create_customer(outsider.org, name="Bluefin Foods")
    create_load(outsider.org, reference="DR-4471", stuck_reason=HIDDEN_TEXT)
    for name in ("Management", "chassis"):
        create_records(create_channel(outsider, name=name), outsider, HIDDEN_TEXT)


@pytest.mark.parametrize("create_content", [create_private_content, create_other_org_content])
def test_unreadable_content_changes_no_response(search, org, create_content):
    teammate = create_user(org, display_name="Quinn Adler")
    channel = create_channel(teammate, name="chassis-pool")
    create_records(channel, teammate, "chassis pre-pull settled, BOL 44712")
    responses_before = collect_responses(search)

    create_content(teammate)

    assert collect_responses(search) == responses_before


def test_private_word_does_not_decide_whether_a_file_matches_through_its_load(
    search, channel, user
):
    load = create_load(user.org, reference="DR-1012")
    create_indexed_file(channel, user, "signed.jpg", load_id=load.id)
    page_before = search.get_page("1012 sig", "files")
    owner = create_user(user.org)

    create_message(create_channel(owner, visibility="private"), owner, "sig")

    assert search.get_page("1012 sig", "files") == page_before


@pytest.mark.parametrize("path", ["/search", "/search/counts", "/search/suggestions"])
@pytest.mark.parametrize("template", ["{}", "in:{}"])
def test_private_channel_name_gets_the_response_of_an_unknown_name(search, org, template, path):
    owner = create_user(org)
    create_message(
        create_channel(owner, name="Lane-Newark", visibility="private"), owner, "Newark lane"
    )

    private = search.get_response(template.format("Lane-Newark"), path=path)
    unknown = search.get_response(template.format("Lane-Albany"), path=path)

    assert (private.status_code, private.json) == (unknown.status_code, unknown.json)


def test_private_channel_id_is_an_invalid_filter(search, org):
    channel = create_channel(create_user(org), visibility="private")

    assert search.get_response(f"in:{channel.id}").json["error"]["code"] == "search_in_invalid"


def test_admin_cannot_search_a_private_channel_of_others(client, user):
    create_message(create_channel(user, visibility="private"), user, "chassis")

    assert SearchClient(client, create_user(user.org, role="admin")).list_ids("chassis") == []


def test_new_member_finds_earlier_messages(client, search, user):
    owner = create_user(user.org)
    channel = create_channel(owner, visibility="private")
    message = create_message(channel, owner, "chassis")

    client.post(
        f"/conversations/{channel.id}/members",
        json={"memberIds": [user.id]},
        headers=build_auth_headers(owner),
    )

    assert search.list_ids("chassis") == list_record_ids(message)


def test_removed_member_finds_nothing(client, search, user):
    owner = create_user(user.org)
    channel = create_channel(owner, [user], visibility="private")
    create_message(channel, user, "chassis")

    client.delete(
        f"/conversations/{channel.id}/members/{user.id}", headers=build_auth_headers(owner)
    )

    assert search.list_ids("chassis") == []
