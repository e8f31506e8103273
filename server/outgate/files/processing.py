"""The background work on a new file. It takes no lock until its result is ready."""

from uuid import UUID

from outgate.extensions import db
from outgate.files.changes import edit_file
from outgate.files.models import FileRecord, PreviewState
from outgate.files.previews import write_previews
from outgate.files.text_extraction import extract_pages
from outgate.jobs.service import schedule_job
from outgate.loads.containers import find_load_id_by_container


def create_previews(file_id: UUID) -> None:
    if not (file := db.session.get(FileRecord, file_id)):
        return
    result = write_previews(file)
    with edit_file(file_id) as file:
        file.preview_state = result.state
        file.width = result.width
        file.height = result.height
        file.page_count = result.page_count
    if result.state == PreviewState.READY:
        schedule_job("files.extract_text", file_id=str(file_id))


def extract_text(file_id: UUID) -> None:
    if not (file := db.session.get(FileRecord, file_id)):
        return
    pages = extract_pages(file)
    load_id = find_load_id_by_container(file.org_id, "\n".join(page.text for page in pages))
    with edit_file(file_id) as file:
        file.pages = pages
        if file.load_id is None:
            file.suggested_load_id = load_id
