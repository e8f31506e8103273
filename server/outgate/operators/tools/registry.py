"""The function that implements each tool of the catalog."""

from collections.abc import Callable

from outgate.operators.catalog import ToolName
from outgate.operators.tools.billing.add_charge import add_charge
from outgate.operators.tools.billing.calculate_detention import calculate_detention
from outgate.operators.tools.billing.get_invoice_status import get_invoice_status
from outgate.operators.tools.billing.list_unbilled_loads import list_unbilled_loads
from outgate.operators.tools.billing.request_document import request_document
from outgate.operators.tools.billing.send_invoice import send_invoice
from outgate.operators.tools.collections.get_aging_report import get_aging_report
from outgate.operators.tools.collections.get_customer_balance import get_customer_balance
from outgate.operators.tools.collections.get_payment_status import get_payment_status
from outgate.operators.tools.collections.list_overdue_invoices import list_overdue_invoices
from outgate.operators.tools.collections.send_payment_reminder import send_payment_reminder
from outgate.operators.tools.command.escalate_load import escalate_load
from outgate.operators.tools.command.get_daily_summary import get_daily_summary
from outgate.operators.tools.command.get_load_status import get_load_status
from outgate.operators.tools.command.list_loads import list_loads
from outgate.operators.tools.command.search_records import search_records
from outgate.operators.tools.command.send_customer_update import send_customer_update
from outgate.operators.tools.command.send_team_message import send_team_message
from outgate.operators.tools.payables.approve_vendor_bill import approve_vendor_bill
from outgate.operators.tools.payables.audit_vendor_bill import audit_vendor_bill
from outgate.operators.tools.payables.calculate_equipment_charges import calculate_equipment_charges
from outgate.operators.tools.payables.dispute_vendor_bill import dispute_vendor_bill
from outgate.operators.tools.payables.get_vendor_bill import get_vendor_bill
from outgate.operators.tools.payables.list_vendor_bills import list_vendor_bills
from outgate.operators.tools.result import ToolResult

# Each takes a ToolContext and an instance of the tool's arguments model.
TOOL_FUNCTIONS: dict[ToolName, Callable[..., ToolResult]] = {
    ToolName.GET_INVOICE_STATUS: get_invoice_status,
    ToolName.LIST_UNBILLED_LOADS: list_unbilled_loads,
    ToolName.CALCULATE_DETENTION: calculate_detention,
    ToolName.ADD_CHARGE: add_charge,
    ToolName.SEND_INVOICE: send_invoice,
    ToolName.REQUEST_DOCUMENT: request_document,
    ToolName.LIST_VENDOR_BILLS: list_vendor_bills,
    ToolName.GET_VENDOR_BILL: get_vendor_bill,
    ToolName.CALCULATE_EQUIPMENT_CHARGES: calculate_equipment_charges,
    ToolName.AUDIT_VENDOR_BILL: audit_vendor_bill,
    ToolName.APPROVE_VENDOR_BILL: approve_vendor_bill,
    ToolName.DISPUTE_VENDOR_BILL: dispute_vendor_bill,
    ToolName.GET_AGING_REPORT: get_aging_report,
    ToolName.GET_CUSTOMER_BALANCE: get_customer_balance,
    ToolName.LIST_OVERDUE_INVOICES: list_overdue_invoices,
    ToolName.GET_PAYMENT_STATUS: get_payment_status,
    ToolName.SEND_PAYMENT_REMINDER: send_payment_reminder,
    ToolName.GET_LOAD_STATUS: get_load_status,
    ToolName.LIST_LOADS: list_loads,
    ToolName.GET_DAILY_SUMMARY: get_daily_summary,
    ToolName.SEARCH_RECORDS: search_records,
    ToolName.ESCALATE_LOAD: escalate_load,
    ToolName.SEND_TEAM_MESSAGE: send_team_message,
    ToolName.SEND_CUSTOMER_UPDATE: send_customer_update,
}
