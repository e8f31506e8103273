from itertools import islice, product
from string import ascii_lowercase

import pytest
from sqlalchemy import delete, event, text

from outgate.extensions import db
from outgate.files.changes import edit_file
from outgate.files.models import FilePage
from outgate.loads.sync import store_customers, store_loads
from outgate.messages.access import lock_message
from outgate.messages.models import Message
from outgate.messages.schemas import MessageSendRequest
from outgate.messages.send import send_user_message
from outgate.messages.service import record_message_change
from outgate.operators.models import ActionResult
from outgate.search.models import SearchDocument, SearchType
from outgate.transaction import commit_transaction, roll_back_transaction
from tests.support.factories import build_auth_headers, create_channel, create_load, create_message
from tests.support.search import create_indexed_action, create_indexed_file, list_record_ids

LOAD_RECORD = {
    "id": "L1",
    "reference": "DR-1001",
    "container": "MSKU1234567",
    "lane": "Newark-Port",
    "customerId": "C9",
    "status": "moving",
    "atRisk": False,
    "eta": None,
    "updatedAt": "2025-02-28T09:12:00Z",
}


def send_without_commit(sender, conversation_id, body):
    request = MessageSendRequest(
        client_id=str(conversation_id), conversation_id=conversation_id, body=body
    )
    return send_user_message(sender, request)


def test_edit_replaces_the_indexed_text(client, search, channel, user):
    message = create_message(channel, user, "gate 8842")

    client.patch(
        f"/messages/{message.id}", json={"body": "gate 1177"}, headers=build_auth_headers(user)
    )

    assert (search.list_ids("8842"), search.list_ids("1177")) == ([], list_record_ids(message))


def test_delete_removes_the_message_and_its_file(client, search, channel, user):
    file = create_indexed_file(channel, user, "BOL-4471.pdf")

    client.delete(f"/messages/{file.message_id}", headers=build_auth_headers(user))

    counts = search.get_counts("from:me")
    assert (counts["messages"], counts["files"]) == (0, 0)


def test_text_extracted_after_posting_is_indexed(search, channel, user):
    file = create_indexed_file(channel, user, "IMG_0032.jpg")

    with edit_file(file.id) as locked_file:
        locked_file.pages = [FilePage(page_number=1, text="Received in good order")]

    assert search.list_ids("good order", "files") == list_record_ids(file)


def test_changed_action_result_is_indexed(search, channel, user):
    action = create_indexed_action(channel, user, "Send invoice", ActionResult.NEEDS_APPROVAL)
    message = db.session.get(Message, action.message_id)
    conversation = lock_message(message)

    action.result = ActionResult.DONE
    record_message_change(conversation, message)

    assert search.list_ids("status:done", "actions") == list_record_ids(action)


def test_synced_load_change_is_indexed(search, org):
    store_loads(org.id, [LOAD_RECORD])

    store_loads(org.id, [LOAD_RECORD | {"status": "stuck"}])

    assert search.list_ids("status:stuck", "loads") == ["L1"]


def test_customer_that_arrives_after_its_load_is_indexed(search, org):
    store_loads(org.id, [LOAD_RECORD])

    store_customers(org.id, [{"id": "C9", "name": "Kestrel Home"}])

    assert search.list_ids("kestrel", "loads") == ["L1"]


def test_phrase_is_found_past_the_position_limit(search, channel, user):
    file = create_indexed_file(channel, user, "terms.pdf", ["clause " * 17_000, "force majeure"])

    assert search.list_ids('"force majeure"', "files") == list_record_ids(file)


def test_last_reference_of_a_long_statement_is_found(search, channel, user):
    rows = " ".join(f"DR-{number} MSKU{number}000" for number in range(1000, 1400))
    file = create_indexed_file(channel, user, "statement.pdf", [rows])

    assert search.list_ids("DR-1399 MSKU1399000", "files") == list_record_ids(file)


def test_text_past_the_vector_limit_keeps_its_beginning_searchable(search, channel, user):
    words = map("".join, islice(product(ascii_lowercase, repeat=38), 26_000))
    file = create_indexed_file(channel, user, "manifest.pdf", [" ".join(words)])

    assert search.list_ids("manifest", "files") == list_record_ids(file)


def test_send_indexes_with_one_statement(channel, user):
    statements = []
    event.listen(
        db.session.connection(),
        "before_cursor_execute",
        lambda statement, **_: statements.append(statement),
        named=True,
    )

    send_without_commit(user, channel.id, "genset on MSKU1234567")

    assert sum("search_" in statement for statement in statements) == 1


def test_send_does_not_wait_for_an_open_send_of_the_same_new_word(app, search, channel, user):
    other_channel_id = create_channel(user).id
    send_without_commit(user, channel.id, "genset")

    with app.app_context():
        db.session.execute(text("SET LOCAL lock_timeout = '1s'"))
        message = send_without_commit(user, other_channel_id, "genset")
        commit_transaction()
    roll_back_transaction()

    assert search.list_ids("gensets") == list_record_ids(message)


def run_rebuild(app, org_id):
    commit_transaction()
    return app.test_cli_runner().invoke(
        args=["search", "rebuild", "--org-id", org_id], catch_exceptions=False
    )


def test_rebuild_restores_every_type(app, search, channel, user):
    create_load(user.org, reference="DR-4471")
    create_message(channel, user, "4471")
    create_indexed_file(channel, user, "scan.pdf", ["4471"])
    create_indexed_action(channel, user, "4471")
    db.session.execute(delete(SearchDocument).where(SearchDocument.org_id == user.org_id))

    result = run_rebuild(app, user.org_id)

    assert "Indexed 4 messages and loads" in result.output
    assert search.get_counts("4471") == dict.fromkeys(SearchType, 1) | {"maxCount": 100}


def test_rebuild_removes_a_document_without_a_source(app, search, channel, user):
    create_message(channel, user, "chassis").deleted = True

    run_rebuild(app, user.org_id)

    assert search.get_counts("chassis")["messages"] == 0


@pytest.mark.usefixtures("app_context")
def test_rebuild_names_an_unknown_org(app):
    assert "org_id=missing was not found" in run_rebuild(app, "missing").output
