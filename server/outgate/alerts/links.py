"""The deep links that the app opens; see docs/navigation.md."""

from urllib.parse import quote
from uuid import UUID


def build_load_link(load_id: str) -> str:
    return f"outgate://loads/{quote(load_id, safe='')}"


def build_message_link(conversation_id: UUID, parent_id: UUID | None, message_id: UUID) -> str:
    thread_path = f"/threads/{parent_id}" if parent_id else ""
    return f"outgate://conversations/{conversation_id}{thread_path}?messageId={message_id}"
