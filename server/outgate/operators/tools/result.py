"""What a tool returns or raises."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from outgate.files.models import FileRecord
from outgate.operators.catalog import ToolName
from outgate.operators.interpreter.interface import ToolCall
from outgate.operators.schemas import ActionCardSchema


@dataclass(frozen=True)
class Confirmation:
    """A write that the platform or the mail server has accepted."""

    summary: str
    files: Sequence[FileRecord] = ()
    next_calls: Sequence[ToolCall] = ()


@dataclass(frozen=True, kw_only=True)
class ToolResult:
    """The answer of a read, or the proposal of a write, which has `execute`."""

    # Complete without the card, because voice mode speaks it.
    body: str
    # One line for lists and search.
    summary: str
    card: ActionCardSchema
    load_id: str | None = None
    # Offered as chips.
    next_calls: Sequence[ToolCall] = ()
    execute: Callable[[], Confirmation] | None = None


class ToolError(Exception):
    """Fails the action. The user sees `reason`, and then `hint` in the reply."""

    def __init__(
        self,
        reason: str,
        *,
        hint: str = "",
        can_retry: bool = True,
        next_calls: Sequence[ToolCall] = (),
    ) -> None:
        super().__init__(reason)
        self.reason = reason
        self.body = f"{reason} {hint}".strip()
        self.can_retry = can_retry
        self.next_calls = next_calls


class MissingArgumentError(ToolError):
    """The platform's data makes an optional argument necessary, so the operator asks for it."""

    def __init__(self, argument: str, prompt: str) -> None:
        super().__init__(prompt, can_retry=False)
        self.argument = argument


def build_call(tool: ToolName, **arguments: str) -> ToolCall:
    return ToolCall(tool=tool, arguments=arguments)
