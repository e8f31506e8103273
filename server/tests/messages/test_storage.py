import pytest

from outgate.extensions import db
from outgate.messages.schemas import MessageSchema
from outgate.operators.posting import post_operator_message
from tests.support.factories import create_channel, create_message, get_operator


@pytest.mark.parametrize("body", ["Empty is in", 'Peña said "gate\\2" 🚚\n{NULL} :words %s'])
def test_stored_row_equals_the_published_message(user, body):
    suggestions = [{"label": body, "text": body}]
    message = create_message(
        create_channel(user), user, body, mention_ids=[body], suggestions=suggestions
    )
    published_message = MessageSchema.model_validate(message)

    db.session.expire_all()

    assert MessageSchema.model_validate(message) == published_message


def test_message_in_a_rolled_back_savepoint_uses_no_revision(org, user):
    channel = create_channel(user)
    expected_revision = channel.revision + 1
    with db.session.begin_nested() as savepoint:
        post_operator_message(get_operator(org, "billing").id, channel.id, "Invoice sent")
        savepoint.rollback()

    assert create_message(channel, user).revision == expected_revision
