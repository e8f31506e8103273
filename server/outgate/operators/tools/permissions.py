"""Who may call a tool, and where."""

from outgate.accounts.models import Role
from outgate.operators.catalog import TOOLS, ToolName
from outgate.operators.models import OperatorDomain
from outgate.operators.tools.context import ToolContext

ORG_WIDE_REPORTS = {
    ToolName.LIST_UNBILLED_LOADS,
    ToolName.LIST_VENDOR_BILLS,
    ToolName.GET_AGING_REPORT,
    ToolName.LIST_OVERDUE_INVOICES,
}


def is_money_tool(tool: ToolName) -> bool:
    return TOOLS[tool].operator != OperatorDomain.COMMAND


def can_report_money(context: ToolContext) -> bool:
    """Whether a reply may hold accounting data that the request did not name."""
    return not any(find_refusal(context, tool) for tool in ORG_WIDE_REPORTS)


def find_refusal(context: ToolContext, tool: ToolName) -> str | None:
    """Return the reason, in the user's words, why the asker cannot call `tool` here."""
    if not context.asker.active:
        return f"The account of {context.asker.display_name} is no longer active."
    if is_money_tool(tool) and context.asker.role == Role.DRIVER:
        return "Billing, payables and collections are for office staff. Ask your dispatcher."
    if tool == ToolName.SEND_CUSTOMER_UPDATE and context.asker.role == Role.DRIVER:
        return "Only office staff can email a customer. Ask your dispatcher."
    if tool in ORG_WIDE_REPORTS and context.conversation.is_public:
        return (
            f"Everyone at {context.asker.org.name} can read this channel. "
            "Ask me for that report in a direct message or a private channel."
        )
    return None
