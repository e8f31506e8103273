"""Builds the parts of an action's card."""

from collections.abc import Sequence

from outgate.operators.schemas import (
    ActionColumnSchema,
    ActionRowSchema,
    ActionStepSchema,
    ActionTableSchema,
    StepState,
)

MAX_TABLE_ROWS = 20


def build_step(title: str, detail: str | None = None) -> ActionStepSchema:
    return ActionStepSchema(title=title, detail=detail)


def build_warning(title: str, detail: str | None = None) -> ActionStepSchema:
    """A warning that first appears at approval stops the action; see `execution.py`."""
    return ActionStepSchema(title=title, detail=detail, state=StepState.WARNING)


def list_warning_titles(steps: Sequence[ActionStepSchema]) -> list[str]:
    return [step.title for step in steps if step.state == StepState.WARNING]


def build_pending_step(title: str) -> ActionStepSchema:
    return ActionStepSchema(title=title, state=StepState.PENDING)


def build_table(
    titles: Sequence[str], rows: Sequence[ActionRowSchema], *, ends_with_number: bool = True
) -> ActionTableSchema | None:
    if not rows:
        return None
    columns = [ActionColumnSchema(title=title) for title in titles]
    columns[-1].is_numeric = ends_with_number
    return ActionTableSchema(
        columns=columns, rows=rows[:MAX_TABLE_ROWS], omitted_row_count=len(rows[MAX_TABLE_ROWS:])
    )
