from datetime import timedelta
from uuid import UUID

from outgate.files import attachments, processing, storage
from outgate.jobs.decorators import register_job, register_periodic_task


@register_job("files.create_previews")
def create_previews(file_id: UUID) -> None:
    processing.create_previews(file_id)


@register_job("files.extract_text")
def extract_text(file_id: UUID) -> None:
    processing.extract_text(file_id)


@register_job("files.delete_variants")
def delete_variants(storage_key: str) -> None:
    storage.delete_variants(storage_key)


@register_periodic_task("files.delete_expired_uploads", timedelta(hours=1))
def delete_expired_uploads() -> None:
    attachments.delete_expired_uploads()
    attachments.delete_uncommitted_uploads()
