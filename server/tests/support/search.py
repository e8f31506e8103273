"""A client for the search routes, and factories for indexed files and operator actions."""

from uuid import uuid4

from outgate.files.models import FileKind, FilePage, FileRecord
from outgate.operators.models import ActionResult, OperatorAction, OperatorDomain
from tests.support.factories import build_auth_headers, create_message, get_operator


class SearchClient:
    def __init__(self, client, user):
        self._client = client
        self._headers = build_auth_headers(user)

    def get_response(self, query, search_type="messages", path="/search", **parameters):
        query_string = {"q": query, "type": search_type, **parameters}
        return self._client.get(path, query_string=query_string, headers=self._headers)

    def get_page(self, query, search_type="messages", **parameters):
        response = self.get_response(query, search_type, **parameters)
        assert response.status_code == 200, response.json
        return response.json

    def list_ids(self, query, search_type="messages", **parameters):
        """List the ids on every page."""
        page = self.get_page(query, search_type, **parameters)
        ids = [item["id"] for item in page["items"]]
        if page["nextCursor"]:
            ids += self.list_ids(query, search_type, **parameters | {"cursor": page["nextCursor"]})
        return ids

    def get_first_item(self, query, search_type="messages"):
        return self.get_page(query, search_type)["items"][0]

    def get_counts(self, query):
        return self.get_page(query, path="/search/counts")

    def get_suggestions(self, query):
        return self.get_page(query, path="/search/suggestions")


def list_record_ids(*records):
    return [str(record.id) for record in records]


def list_highlighted_parts(highlighted_text):
    """Slice by UTF-16 code units, as JavaScript does."""
    code_units = highlighted_text["text"].encode("utf-16-le")
    return [
        code_units[2 * highlight["start"] : 2 * highlight["end"]].decode("utf-16-le")
        for highlight in highlighted_text["highlights"]
    ]


def create_indexed_file(conversation, author, name, page_texts=(), kind=FileKind.OTHER, **fields):
    file = FileRecord(
        org_id=conversation.org_id,
        client_id=uuid4().hex,
        kind=kind,
        name=name,
        mime="application/pdf",
        size_bytes=1000,
        storage_key=uuid4().hex,
        uploaded_by=author.id,
        pages=[
            FilePage(page_number=number, text=text) for number, text in enumerate(page_texts, 1)
        ],
        **fields,
    )
    create_message(conversation, author, body="", files=[file])
    return file


def create_indexed_action(conversation, requester, summary, result=ActionResult.DONE, **fields):
    operator = get_operator(requester.org, OperatorDomain.BILLING)
    action = OperatorAction(
        operator_id=operator.id, requested_by=requester.id, summary=summary, result=result, **fields
    )
    create_message(conversation, operator, body="Finished.", operator_actions=[action])
    return action
