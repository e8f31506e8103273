from dataclasses import dataclass

from outgate.loads.models import Load, LoadStatus


@dataclass(frozen=True, slots=True)
class LoadChange:
    """The previous values are None for a new load."""

    load: Load
    previous_status: LoadStatus | None
    previous_at_risk: bool | None
    is_first_import: bool
