from dataclasses import dataclass

from outgate.loads.models import Load, LoadStatus


@dataclass(frozen=True, slots=True)
class LoadChange:
    """The previous values are None or empty for a new load."""

    load: Load
    previous_status: LoadStatus | None
    previous_at_risk: bool | None
    previous_assignee_ids: frozenset[str | None]
    is_first_import: bool
