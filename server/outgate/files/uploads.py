"""Stores new files, whether a user uploaded them or an operator generated them."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from typing import IO
from uuid import uuid4

from flask import request
from sqlalchemy import select
from werkzeug.exceptions import RequestEntityTooLarge

from outgate.conversations.access import Reader
from outgate.extensions import db
from outgate.files import storage
from outgate.files.models import FileKind, FileRecord, Variant
from outgate.files.names import guess_file_kind, normalize_file_name
from outgate.files.validation import MAX_FILE_BYTES, FileTooLargeError, validate_content
from outgate.jobs.service import schedule_job
from outgate.operators.models import Operator
from outgate.transaction import acquire_advisory_lock, commit_transaction, run_after_commit

MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024


@contextmanager
def accept_file_body() -> Iterator[None]:
    """Decorate a route, above its `input`, so that Werkzeug spools a whole file to disk."""
    request.max_content_length = MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES
    # Releases the connection that authentication took, which a slow upload would hold for minutes.
    commit_transaction()
    try:
        with storage.report_full_disk():
            yield
    except RequestEntityTooLarge as error:
        raise FileTooLargeError(request.content_length) from error


def store_file(
    uploader: Reader | Operator,
    stream: IO[bytes],
    *,
    client_id: str,
    name: str,
    kind: FileKind | None = None,
) -> FileRecord:
    """Store an unattached file. A repeated `client_id` returns the stored record."""
    content = validate_content(stream)
    if stored_file := _lock_client_id(uploader.id, client_id):
        return stored_file

    normalized_name = normalize_file_name(name)
    file = FileRecord(
        org_id=uploader.org_id,
        uploaded_by=uploader.id,
        client_id=client_id,
        name=normalized_name,
        kind=kind or guess_file_kind(normalized_name),
        mime=content.mime,
        size_bytes=content.size_bytes,
        width=content.width,
        height=content.height,
    )
    return _insert_file(file, stream)


def copy_file(user: Reader, source: FileRecord) -> FileRecord:
    """Store an unattached copy. The content was validated at its upload."""
    copy = FileRecord(
        org_id=source.org_id,
        uploaded_by=user.id,
        client_id=uuid4().hex,
        name=source.name,
        kind=source.kind,
        mime=source.mime,
        size_bytes=source.size_bytes,
        width=source.width,
        height=source.height,
        source_file_id=source.id,
    )
    with storage.get_variant_path(source.storage_key, Variant.ORIGINAL).open("rb") as stream:
        return _insert_file(copy, stream)


def _insert_file(file: FileRecord, stream: IO[bytes]) -> FileRecord:
    file.storage_key = storage.create_storage_key()
    file.pages = []
    db.session.add(file)
    db.session.flush()
    storage.write_original(file.storage_key, stream)
    run_after_commit(partial(storage.clear_pending_marker, file.storage_key))
    schedule_job("files.create_previews", file_id=str(file.id))
    return file


def _lock_client_id(uploader_id: str, client_id: str) -> FileRecord | None:
    """Wait until a concurrent upload of `client_id` has committed, then return its record."""
    acquire_advisory_lock(f"files:{uploader_id}:{client_id}")
    return db.session.scalar(
        select(FileRecord).filter_by(uploaded_by=uploader_id, client_id=client_id)
    )
