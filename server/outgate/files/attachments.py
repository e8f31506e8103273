"""Hands uploads to messages, and deletes the files that no message holds."""

from collections.abc import Collection, Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from outgate.conversations.access import Reader
from outgate.database import get_utc_now
from outgate.errors import ConflictError, ErrorCode
from outgate.extensions import db
from outgate.files import storage
from outgate.files.models import FileRecord
from outgate.jobs.service import schedule_job

UNATTACHED_FILE_LIFETIME = timedelta(hours=24)


def lock_unattached_files(uploader: Reader, file_ids: Collection[UUID]) -> list[FileRecord]:
    """Return the uploads for a new message, in upload order."""
    if not file_ids:
        return []
    files = db.session.scalars(
        select(FileRecord)
        .where(FileRecord.id.in_(file_ids), FileRecord.uploaded_by == uploader.id)
        .order_by(FileRecord.created_at)
        .with_for_update()
    ).all()
    # Another user's file gets the same error, so that its existence stays hidden.
    if missing_ids := set(file_ids) - {file.id for file in files}:
        raise ConflictError(
            ErrorCode.FILE_EXPIRED, f"file_ids={sorted(map(str, missing_ids))} were not found"
        )
    if attached_ids := [str(file.id) for file in files if file.message_id]:
        raise ConflictError(
            ErrorCode.FILE_ALREADY_ATTACHED, f"file_ids={attached_ids} are in another message"
        )
    return list(files)


def delete_files(files: Iterable[FileRecord]) -> None:
    """Delete the records now and their data after the commit."""
    for file in files:
        db.session.delete(file)
        schedule_job("files.delete_variants", storage_key=file.storage_key)


def delete_expired_uploads() -> None:
    is_expired = FileRecord.created_at < get_utc_now() - UNATTACHED_FILE_LIFETIME
    statement = select(FileRecord).where(FileRecord.message_id.is_(None), is_expired)
    delete_files(db.session.scalars(statement.with_for_update(skip_locked=True)).all())


def delete_uncommitted_uploads() -> None:
    """Delete the data that a crash or a rollback left without a record."""
    for storage_key in storage.list_pending_keys(get_utc_now() - UNATTACHED_FILE_LIFETIME):
        if db.session.scalar(select(FileRecord.id).filter_by(storage_key=storage_key)):
            storage.clear_pending_marker(storage_key)
        else:
            storage.delete_variants(storage_key)
