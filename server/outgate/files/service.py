"""Reads one file, and changes its kind or load."""

from uuid import UUID

from outgate.conversations.access import Reader
from outgate.conversations.models import LinkType
from outgate.conversations.service import validate_link
from outgate.errors import ErrorCode, InvalidRequestError
from outgate.files import downloads
from outgate.files.access import can_share_file, find_file_message, get_readable_file
from outgate.files.changes import edit_file
from outgate.files.models import HEIC_MIME, JPEG_MIME, FileKind, FileRecord, PreviewState, Variant
from outgate.files.schemas import FileDetailSchema, FileRecordSchema
from outgate.messages.models import Message


def get_file_detail(reader: Reader, file_id: UUID) -> FileDetailSchema:
    file = get_readable_file(reader, file_id)
    message = find_file_message(file_id)
    return FileDetailSchema(
        **dict(FileRecordSchema.model_validate(file)),
        conversation_id=message.conversation_id if message else None,
        parent_id=message.parent_id if message else None,
        can_change_load=_allows_load_change(message),
        can_share=can_share_file(file),
        url=downloads.create_file_url(file.id, Variant.ORIGINAL),
        view_url=_create_view_url(file),
        view_mime=JPEG_MIME if file.mime == HEIC_MIME else file.mime,
        expires_in_seconds=downloads.FILE_URL_LIFETIME_SECONDS,
    )


def set_file_kind(user: Reader, file_id: UUID, kind: FileKind) -> FileRecord:
    with edit_file(get_readable_file(user, file_id).id) as file:
        file.kind = kind
    return file


def set_file_load(user: Reader, file_id: UUID, load_id: str | None) -> FileRecord:
    with edit_file(get_readable_file(user, file_id).id) as file:
        if not _allows_load_change(find_file_message(file_id)):
            raise InvalidRequestError(
                ErrorCode.INVALID_REQUEST,
                f"file_id={file_id} must be in a message that has no load_id",
            )
        if load_id:
            validate_link(user.org_id, LinkType.LOAD, load_id)
        file.set_load(load_id)
    return file


def _allows_load_change(message: Message | None) -> bool:
    return message is not None and message.load_id is None


def _create_view_url(file: FileRecord) -> str | None:
    if file.mime != HEIC_MIME:
        return downloads.create_file_url(file.id, Variant.ORIGINAL)
    if file.preview_state == PreviewState.READY:
        return downloads.create_file_url(file.id, Variant.PREVIEW)
    return None
