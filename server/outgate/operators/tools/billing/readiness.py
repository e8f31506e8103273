"""Decides whether a load's invoice can be sent."""

from dataclasses import dataclass
from functools import partial

from outgate.carrier_platform.accounting_records import Charge, CustomerTerms, Invoice
from outgate.files.models import FileKind, FileRecord
from outgate.loads.models import Load, LoadStatus
from outgate.operators.catalog import ChargeType, ToolName
from outgate.operators.formatting import format_money
from outgate.operators.interpreter.interface import ToolCall
from outgate.operators.rules.detention import calculate_detention
from outgate.operators.schemas import ActionRowSchema, ActionTableSchema
from outgate.operators.sharing import list_shareable_files
from outgate.operators.tools.cards import build_table
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.emails import find_billing_email
from outgate.operators.tools.result import build_call


@dataclass(frozen=True)
class BillingState:
    load: Load
    charges: list[Charge]
    invoices: list[Invoice]
    pods: list[FileRecord]
    recipient: str | None
    terms: CustomerTerms | None = None

    @property
    def issued_invoice(self) -> Invoice | None:
        """The invoice to resend. None while a charge still needs a new invoice."""
        is_fully_billed = all(charge.invoice_id for charge in self.charges)
        return self.invoices[-1] if self.invoices and is_fully_billed else None

    @property
    def invoice_charges(self) -> list[Charge]:
        invoice_id = self.issued_invoice.id if self.issued_invoice else None
        return [charge for charge in self.charges if charge.invoice_id == invoice_id]

    @property
    def amount_cents(self) -> int:
        if self.issued_invoice:
            return self.issued_invoice.amount_cents
        return sum(charge.amount_cents for charge in self.invoice_charges)

    @property
    def uncharged_detention_cents(self) -> int:
        load, terms = self.load, self.terms.detention if self.terms else None
        if not (terms and load.appointment_at and load.arrived_at and load.departed_at):
            return 0
        if self.issued_invoice or any(item.type == ChargeType.DETENTION for item in self.charges):
            return 0
        times = (load.appointment_at, load.arrived_at, load.departed_at)
        return calculate_detention(terms, *times).amount_cents

    def list_warnings(self) -> list[str]:
        cents = self.uncharged_detention_cents
        return [f"{format_money(cents)} of billable detention isn't added yet"] if cents else []

    def list_blockers(self) -> list[str]:
        """Each blocker is the predicate of a sentence about the load."""
        conditions = {
            "is cancelled": self.load.status == LoadStatus.CANCELLED,
            "isn't delivered": self.load.status in (LoadStatus.MOVING, LoadStatus.STUCK),
            "has no POD": not self.pods,
            "has no charges": self.amount_cents <= 0,
            "has no billing email": not self.recipient,
        }
        return [blocker for blocker, is_blocking in conditions.items() if is_blocking]

    def list_next_calls(self) -> list[ToolCall]:
        build_load_call = partial(build_call, load_reference=self.load.reference)
        calls = []
        if self.uncharged_detention_cents:
            calls.append(
                build_load_call(ToolName.ADD_CHARGE, charge_type=ChargeType.DETENTION.value)
            )
        if not self.list_blockers():
            calls.append(build_load_call(ToolName.SEND_INVOICE))
        if not self.pods and self.load.driver_id:
            calls.append(
                build_load_call(ToolName.REQUEST_DOCUMENT, document_kind=FileKind.POD.value)
            )
        return calls

    def build_charge_table(self) -> ActionTableSchema | None:
        rows = [
            ActionRowSchema(cells=[charge.description, format_money(charge.amount_cents)])
            for charge in self.invoice_charges
        ]
        return build_table(["Charge", "Amount"], rows)


def fetch_billing_state(context: ToolContext, load: Load) -> BillingState:
    terms = context.accounting.find_customer_terms(load.customer_id)
    return BillingState(
        load=load,
        charges=context.accounting.list_load_charges(load.id),
        invoices=context.accounting.list_load_invoices(load.id),
        pods=list_shareable_files(context.conversation, [load.id], FileKind.POD),
        recipient=find_billing_email(context, load.customer_id, terms),
        terms=terms,
    )
