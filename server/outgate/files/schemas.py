from datetime import datetime
from uuid import UUID

from outgate.files.models import FileKind
from outgate.schemas import OutputSchema


class FileRecordSchema(OutputSchema):
    id: UUID
    org_id: str
    load_id: str | None
    message_id: UUID | None
    kind: FileKind
    name: str
    mime: str
    size_bytes: int
    storage_key: str
    uploaded_by: str
    created_at: datetime
