"""A Socket.IO server with no database: it acks messages and answers operator mentions."""

import re
from itertools import count
from uuid import UUID, uuid4

from flask import Flask
from socketio import Server, WSGIApp
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from outgate.database import get_utc_now
from outgate.errors import ErrorCode
from outgate.messages.models import AuthorKind, Message
from outgate.messages.schemas import (
    MessageAckSchema,
    MessageSchema,
    MessageSendRequest,
    ThreadReplyRequest,
)
from outgate.schemas import NO_CONTENT, OutputSchema

CANNED_REPLIES = {
    "billing": "The invoice is ready to send.",
    "collections": "Two invoices are past due.",
    "command": "Four loads are stuck.",
    "payables": "The vendor bill matches the gate times.",
}
OPERATOR_MENTION = re.compile(rf"@({'|'.join(CANNED_REPLIES)})\b")
REFUSAL_CODES = (ErrorCode.INVALID_TOKEN, ErrorCode.SERVICE_UNAVAILABLE)


class EchoServer:
    """A socket's token is its user id. A token in REFUSAL_CODES is refused with that code."""

    def __init__(self) -> None:
        self._revisions = count(1)
        self._server = Server(async_mode="gevent", async_handlers=False, transports=["websocket"])
        self._server.on("connect", self._accept_connection)
        self._server.on("message:send", self._handle_message)
        self._server.on("thread:reply", self._handle_reply)

        control_app = Flask(__name__)
        control_app.post("/disconnect")(self._disconnect_sockets)
        self.wsgi_app = WSGIApp(self._server, control_app)

    def _accept_connection(self, socket_id: str, _environ: object, auth: dict[str, str]) -> None:
        token = auth.get("token") or ErrorCode.INVALID_TOKEN
        if token in REFUSAL_CODES:
            raise SocketRefusedError(token)
        self._server.save_session(socket_id, {"user_id": token})

    def _disconnect_sockets(self) -> tuple[str, int]:
        for socket_id, _ in list(self._server.manager.get_participants("/", None)):
            self._server.disconnect(socket_id)
        return NO_CONTENT, 204

    def _handle_message(self, socket_id: str, payload: object) -> None:
        self._echo_message(socket_id, MessageSendRequest.model_validate(payload), parent_id=None)

    def _handle_reply(self, socket_id: str, payload: object) -> None:
        request = ThreadReplyRequest.model_validate(payload)
        self._echo_message(socket_id, request, request.parent_id)

    def _echo_message(
        self, socket_id: str, request: MessageSendRequest, parent_id: UUID | None
    ) -> None:
        user_id = self._server.get_session(socket_id)["user_id"]
        message = self._build_message(request, user_id, AuthorKind.USER, parent_id)
        ack = MessageAckSchema(client_id=request.client_id, message=message)
        self._emit_event("message:ack", ack, socket_id)
        self._emit_event("message:new", message, socket_id)

        for domain in OPERATOR_MENTION.findall(request.body.lower()):
            reply_request = request.model_copy(
                update={
                    "client_id": str(uuid4()),
                    "body": CANNED_REPLIES[domain],
                    "mention_ids": [],
                }
            )
            thread_id = parent_id or message.id
            reply = self._build_message(reply_request, domain, AuthorKind.OPERATOR, thread_id)
            self._emit_event("message:new", reply, socket_id)
            self._emit_event("operator:reply", reply, socket_id)

    def _build_message(
        self,
        request: MessageSendRequest,
        author_id: str,
        author_kind: AuthorKind,
        parent_id: UUID | None,
    ) -> MessageSchema:
        revision = next(self._revisions)
        message = Message(
            **request.model_dump(exclude={"escalation", "file_ids", "parent_id"}),
            id=uuid4(),
            author_id=author_id,
            author_kind=author_kind,
            parent_id=parent_id,
            sequence=revision,
            revision=revision,
            reply_count=0,
            pending_operator_ids=[],
            suggestions=[],
            created_at=get_utc_now(),
            deleted=False,
        )
        return MessageSchema.model_validate(message)

    def _emit_event(self, event_name: str, payload: OutputSchema, socket_id: str) -> None:
        self._server.emit(event_name, payload.model_dump(mode="json", by_alias=True), to=socket_id)
