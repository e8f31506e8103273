"""The interpreter's input and output. Every output is a Pydantic model that round-trips as JSON."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Literal, Protocol

from pydantic import BaseModel, Field, TypeAdapter

from outgate.operators.catalog import ToolName
from outgate.operators.interpreter.entities import KnownEntities
from outgate.operators.models import OperatorDomain

Arguments = dict[str, str | bool | int | float]


class ToolCall(BaseModel):
    """As a result, `arguments` is valid for the tool's model. Inside another, it may be partial."""

    kind: Literal["tool_call"] = "tool_call"
    tool: ToolName
    arguments: Arguments = {}


class Choice(BaseModel):
    """A chip that shows `label` and sends `text`."""

    label: str
    text: str
    call: ToolCall


class QuestionReason(StrEnum):
    MISSING = auto()
    AMBIGUOUS = auto()
    UNKNOWN = auto()


class Question(BaseModel):
    """Asks for one argument of `call`. The next message completes it."""

    kind: Literal["question"] = "question"
    reason: QuestionReason
    argument: str
    prompt: str
    call: ToolCall
    choices: list[Choice] = []


class Choices(BaseModel):
    """The most probable tools, when none is probable enough to call."""

    kind: Literal["choices"] = "choices"
    choices: list[Choice]


class Referral(BaseModel):
    """The tool belongs to `operator`, which understands `text`."""

    kind: Literal["referral"] = "referral"
    operator: OperatorDomain
    text: str
    call: ToolCall


class NoToolReason(StrEnum):
    OUT_OF_SCOPE = auto()
    ACKNOWLEDGEMENT = auto()
    NEGATED = auto()
    # A request to undo finished work, for which no tool exists.
    REVERSAL = auto()
    # A credit, a discount or a partial payment, for which no tool exists.
    REDUCTION = auto()
    # A greeting or a request for help.
    GREETING = auto()
    CONDITIONAL = auto()
    POSTPONED = auto()
    # A question or a statement about a write, such as "I already sent it".
    NOT_A_COMMAND = auto()
    # "yes" or "approve" after a proposed write, which only the Approve button decides.
    TYPED_APPROVAL = auto()


class NoTool(BaseModel):
    kind: Literal["no_tool"] = "no_tool"
    reason: NoToolReason


Interpretation = ToolCall | Question | Choices | Referral | NoTool

# Restores a result that was stored with `model_dump(mode="json")`.
INTERPRETATION_ADAPTER: TypeAdapter[Interpretation] = TypeAdapter(
    Annotated[Interpretation, Field(discriminator="kind")]
)


@dataclass(frozen=True)
class InterpreterRequest:
    text: str
    operator: OperatorDomain
    entities: KnownEntities
    # In the org's time zone.
    today: date
    conversation_load_reference: str | None = None
    # The thread's latest result.
    previous: Interpretation | None = None

    @property
    def previous_call(self) -> ToolCall | None:
        if isinstance(self.previous, Question | Referral):
            return self.previous.call
        return self.previous if isinstance(self.previous, ToolCall) else None

    @property
    def has_unknown_record(self) -> bool:
        """Whether "it" refers to a record that the previous request failed to find."""
        return (
            isinstance(self.previous, Question) and self.previous.reason is QuestionReason.UNKNOWN
        )


class Interpreter(Protocol):
    def interpret_request(self, request: InterpreterRequest) -> Interpretation: ...
