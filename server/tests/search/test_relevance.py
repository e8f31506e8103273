"""Model-labelled queries. Documents are listed oldest first."""

import json
from functools import cache
from pathlib import Path

import pytest

from outgate.messages.service import delete_message
from tests.support.factories import (
    create_channel,
    create_customer,
    create_load,
    create_message,
    create_org,
    create_user,
    save_record,
)
from tests.support.search import SearchClient, create_indexed_action, create_indexed_file

CASE_DIRECTORY = Path(__file__).parent / "cases"
COLLECTION_NAMES = ["core", "extended", "dispatcher", "phone", "west_coast"]
LOAD_FIELD_NAMES = ["id", "reference", "container", "lane", "status", "stuck_reason"]


def read_json_lines(name):
    lines = (CASE_DIRECTORY / f"{name}.jsonl").read_text(encoding="utf-8").splitlines()
    return [json.loads(line) for line in lines]


def build_case_parameter(name, case):
    marks = pytest.mark.xfail("known_miss" in case, reason=case.get("known_miss", ""), strict=True)
    case_id = f"{name}-{case['category']}-{case['type']}-{case['query']}"
    return pytest.param(name, case, id=case_id, marks=marks)


def create_load_record(document, org):
    fields = {name: document.get(name) for name in LOAD_FIELD_NAMES}
    if "customer" in document:
        create_customer(org, id=document["id"], name=document["customer"])
    return create_load(org, customer_id=document["id"], **fields)


def create_record(document, channel, author):
    match document["type"]:
        case "files":
            name, kind, pages = document["name"], document["kind"], document.get("pages", [])
            load_id = document.get("load")
            return create_indexed_file(channel, author, name, pages, kind, load_id=load_id)
        case "loads":
            return create_load_record(document, author.org)
        case "actions":
            return create_indexed_action(channel, author, document["summary"])
    message = create_message(channel, author, document["body"])
    return save_record(delete_message(author, message.id)) if "deleted" in document else message


@pytest.fixture(scope="module")
def load_collection(app):
    @cache
    def create_collection(name):
        with app.app_context():
            author = create_user(create_org())
            public_channel = create_channel(author)
            private_channel = create_channel(author, visibility="private")
            labels_by_id = {}
            for document in read_json_lines(f"{name}_documents"):
                channel = private_channel if "private" in document else public_channel
                labels_by_id[str(create_record(document, channel, author).id)] = document["id"]
            return SearchClient(app.test_client(), create_user(author.org)), labels_by_id

    return create_collection


@pytest.mark.usefixtures("app_context")
@pytest.mark.parametrize(
    ("collection_name", "case"),
    [
        build_case_parameter(name, case)
        for name in COLLECTION_NAMES
        for case in read_json_lines(f"{name}_queries")
    ],
)
def test_query_ranks_expected_records_in_the_top_three_and_omits_forbidden_ones(
    load_collection, collection_name, case
):
    search, labels_by_id = load_collection(collection_name)

    labels = [labels_by_id[item] for item in search.list_ids(case["query"], case["type"])]

    assert set(case["expected"]) <= set(labels[:3])
    assert set(case["forbidden"]).isdisjoint(labels)
