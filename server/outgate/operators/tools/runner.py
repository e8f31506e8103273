"""Calls a tool, and reports every failure as a ToolError."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager

from outgate.carrier_platform.accounting import AccountingUnsupportedError, WriteRefusedError
from outgate.carrier_platform.client import PlatformError
from outgate.operators.catalog import TOOLS
from outgate.operators.interpreter.interface import ToolCall
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.permissions import find_refusal
from outgate.operators.tools.registry import TOOL_FUNCTIONS
from outgate.operators.tools.result import ToolError, ToolResult
from outgate.transaction import open_savepoint

logger = logging.getLogger(__name__)


def call_tool(context: ToolContext, call: ToolCall) -> ToolResult:
    """Run a read, or prepare a write without executing it."""
    if refusal := find_refusal(context, call.tool):
        raise ToolError(refusal, can_retry=False)
    with convert_errors():
        arguments = TOOLS[call.tool].arguments_model.model_validate(call.arguments)
        return TOOL_FUNCTIONS[call.tool](context, arguments)


@contextmanager
def convert_errors() -> Iterator[None]:
    """If the block fails, undo its database changes and raise ToolError."""
    try:
        with open_savepoint():
            yield
    except ToolError:
        raise
    except AccountingUnsupportedError as error:
        reason = "Your platform doesn't provide that accounting data."
        raise ToolError(reason, can_retry=False) from error
    except WriteRefusedError as error:
        raise ToolError("The platform refused the change. Its records may have changed.") from error
    except PlatformError as error:
        raise ToolError("The platform isn't answering right now.") from error
    except Exception as error:
        logger.exception("An operator failed unexpectedly")
        raise ToolError("Something went wrong on my side.") from error
