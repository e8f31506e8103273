from dataclasses import dataclass

from outgate.loads.models import Load, LoadStatus


@dataclass(frozen=True, slots=True)
class LoadChange:
    """The previous values are None for a new load."""

    load: Load
    is_first_import: bool
    previous_status: LoadStatus | None = None
    previous_at_risk: bool | None = None
    previous_dispatcher_id: str | None = None
    previous_driver_id: str | None = None

    @property
    def new_assignee_ids(self) -> set[str]:
        return self.load.assignee_ids - {self.previous_dispatcher_id, self.previous_driver_id}
