from datetime import datetime
from typing import Any

from sqlalchemy.orm import Mapped, mapped_column

from outgate.database import CreatedAt, Model, UuidPrimaryKey


class Job(Model):
    """Unfinished background work, committed with the change that requires it."""

    __tablename__ = "jobs"

    id: Mapped[UuidPrimaryKey]
    task_name: Mapped[str]
    arguments: Mapped[dict[str, Any]]
    # The job logs under the id of the request that scheduled it.
    request_id: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # None once the job has exhausted its attempts.
    next_enqueue_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
