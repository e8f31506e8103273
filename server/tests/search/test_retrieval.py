"""Paging through more documents than the scan of the newest ones covers."""

from datetime import timedelta
from random import Random

import pytest

from outgate.search.documents import Document
from outgate.search.index import write_documents
from outgate.search.lexemes import quote_lexeme
from outgate.search.models import SearchType
from outgate.search.periods import PERIOD_LENGTHS, PERIOD_ORIGIN
from outgate.search.ranking import Hit, Rank
from outgate.search.retrieval import START_CURSOR, find_hits
from outgate.search.scope import Scope
from outgate.search.statements import MAX_SCAN_SIZE
from tests.support.factories import create_channel, create_user

PERIOD_START = PERIOD_ORIGIN + 3280 * PERIOD_LENGTHS[SearchType.MESSAGES]


def list_all_hits(user, word, page_size):
    tsqueries = {Rank.WORD: quote_lexeme(user.org_id, word)}
    hits = [START_CURSOR]
    while page := find_hits(Scope(user), SearchType.MESSAGES, tsqueries, page_size, hits[-1]):
        hits += page
    return hits[1:]


@pytest.mark.parametrize(
    "hours",
    [range(1), range(300), range(-600, 3), range(-5000, 3)],
    ids=["one instant", "one period", "three periods", "many periods"],
)
def test_pages_of_a_frequent_word_list_each_readable_match_once_in_order(user, channel, hours):
    rng = Random(len(hours))
    private_channel = create_channel(create_user(user.org), visibility="private")
    documents = [
        Document(
            org_id=user.org_id,
            type=SearchType.MESSAGES,
            source_id=str(index),
            conversation_id=rng.choice([channel.id, private_channel.id]),
            load_id=None,
            occurred_at=PERIOD_START + timedelta(hours=rng.choice(hours)),
            texts=[rng.choice(["chassis", "gate"])],
            tags=[],
        )
        for index in range(2 * MAX_SCAN_SIZE)
    ]
    write_documents(user.org_id, documents)

    # A quarter of the documents match, so the first page continues past the scan.
    hits = list_all_hits(user, "chassis", page_size=MAX_SCAN_SIZE // 3)

    expected = [
        Hit(Rank.WORD, document.occurred_at, document.source_id)
        for document in documents
        if document.texts == ["chassis"] and document.conversation_id == channel.id
    ]
    assert hits == sorted(expected, reverse=True)
