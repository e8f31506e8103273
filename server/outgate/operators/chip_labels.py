"""Labels the chips that offer a tool's next step."""

from outgate.files.models import FileKind
from outgate.operators.catalog import TOOLS, ChargeType, ToolName
from outgate.operators.document_requests import DOCUMENT_NAMES
from outgate.operators.interpreter.interface import ToolCall
from outgate.operators.tools.billing.charge_pricing import get_charge_name


def format_chip_label(call: ToolCall) -> str:
    match call.tool, call.arguments:
        case ToolName.SEND_INVOICE, {"load_reference": reference}:
            return f"Invoice {reference}"
        case ToolName.ADD_CHARGE, {"charge_type": str(charge_type)}:
            return f"Add {get_charge_name(ChargeType(charge_type))}"
        case ToolName.REQUEST_DOCUMENT, {"document_kind": str(kind)}:
            return f"Request the {DOCUMENT_NAMES[FileKind(kind)]}"
        case ToolName.LIST_LOADS, {"filter": str(load_filter)}:
            return load_filter.replace("_", " ").capitalize()
        case _:
            return TOOLS[call.tool].label
