"""Contract routes of the optional accounting part."""

from collections.abc import Callable, Iterable
from datetime import UTC, datetime, timedelta
from functools import wraps
from http import HTTPStatus
from typing import TypeVar
from uuid import uuid4

from flask import Blueprint, Response, abort, request

from dev.mock_platform.contract import CONTRACT_PREFIX, build_page
from dev.mock_platform.invoice_pdf import render_invoice
from dev.mock_platform.ledger import DEFAULT_PAYMENT_DAYS, Ledger
from dev.mock_platform.store import JsonObject, get_store
from outgate.carrier_platform import accounting_records as records
from outgate.carrier_platform.records import Record, RecordReference

blueprint = Blueprint(
    "accounting", __name__, url_prefix=f"{CONTRACT_PREFIX}/orgs/<org_id>/accounting"
)

FIRST_INVOICE_NUMBER = 3001

Item = TypeVar("Item", bound=RecordReference)


def get_ledger(org_id: str) -> Ledger:
    return get_store().get_org(org_id).accounting or abort(HTTPStatus.NOT_IMPLEMENTED)


@blueprint.before_request
def add_default_records() -> None:
    org = get_store().get_org((request.view_args or {})["org_id"])
    if org.accounting and org.accounting.has_default_records:
        with get_store().edit_state():
            customer_ids = [str(load.record.get("customerId")) for load in org.loads.values()]
            org.accounting.add_default_records(org.loads, customer_ids)


def apply_once(write: Callable[..., Record]) -> Callable[..., JsonObject]:
    """Answer a repeated Idempotency-Key with the first response."""

    @wraps(write)
    def handle_request(org_id: str, **path_arguments: str) -> JsonObject:
        key = f"{request.path} {request.headers['Idempotency-Key']}"
        with get_store().edit_state():
            responses = get_ledger(org_id).responses
            if key not in responses:
                responses[key] = write(org_id, **path_arguments).model_dump(mode="json")
            return responses[key]

    return handle_request


def build_filtered_page(items: Iterable[Record]) -> JsonObject:
    for parameter, field_name in {"loadId": "load_id", "customerId": "customer_id"}.items():
        if value := request.args.get(parameter):
            items = [item for item in items if getattr(item, field_name) == value]
    return build_page([item.model_dump(mode="json") for item in items])


def get_record(items: Iterable[Item], record_id: str) -> Item:
    record = next((item for item in items if item.id == record_id), None)
    return record or abort(HTTPStatus.UNPROCESSABLE_ENTITY, f"Unknown id={record_id}")


@blueprint.get("/customer-terms")
def list_customer_terms(org_id: str) -> JsonObject:
    return build_filtered_page(get_ledger(org_id).customer_terms)


@blueprint.get("/equipment-terms")
def list_equipment_terms(org_id: str) -> JsonObject:
    return build_filtered_page(get_ledger(org_id).equipment_terms)


@blueprint.get("/charges")
def list_charges(org_id: str) -> JsonObject:
    charges = get_ledger(org_id).charges
    if "loadId" not in request.args:
        charges = [charge for charge in charges if not charge.invoice_id]
    return build_filtered_page(charges)


@blueprint.get("/invoices")
def list_invoices(org_id: str) -> JsonObject:
    return build_filtered_page(get_ledger(org_id).invoices)


@blueprint.get("/vendor-bills")
def list_vendor_bills(org_id: str) -> JsonObject:
    return build_filtered_page(get_ledger(org_id).vendor_bills)


@blueprint.get("/invoices/<invoice_id>/pdf")
def get_invoice_pdf(org_id: str, invoice_id: str) -> Response:
    ledger = get_ledger(org_id)
    invoice = get_record(ledger.invoices, invoice_id)
    charges = [charge for charge in ledger.charges if charge.invoice_id == invoice_id]
    content = render_invoice(get_store().get_org(org_id), invoice, charges)
    return Response(content, mimetype="application/pdf")


@blueprint.post("/charges")
@apply_once
def add_charge(org_id: str) -> records.Charge:
    body = records.ChargeRequest.model_validate_json(request.get_data())
    key = request.headers["Idempotency-Key"]
    charge = records.Charge(id=uuid4().hex, idempotency_key=key, **dict(body))
    get_ledger(org_id).charges.append(charge)
    return charge


@blueprint.post("/invoices")
@apply_once
def issue_invoice(org_id: str) -> records.Invoice:
    body = records.InvoiceRequest.model_validate_json(request.get_data())
    org, ledger = get_store().get_org(org_id), get_ledger(org_id)
    charges = [get_record(ledger.charges, charge_id) for charge_id in body.charge_ids]
    if any(charge.invoice_id for charge in charges):
        abort(HTTPStatus.CONFLICT, "A charge is already invoiced")
    if sum(charge.amount_cents for charge in charges) != body.amount_cents:
        abort(HTTPStatus.CONFLICT, "amountCents is not the total of the charges")

    customer_id = str(org.loads[body.load_id].record["customerId"])
    payment_days = {terms.customer_id: terms.payment_days for terms in ledger.customer_terms}
    today = datetime.now(org.time_zone).date()
    invoice = records.Invoice(
        id=uuid4().hex,
        number=f"INV-{FIRST_INVOICE_NUMBER + len(ledger.invoices)}",
        load_id=body.load_id,
        customer_id=customer_id,
        amount_cents=body.amount_cents,
        issued_on=today,
        due_on=today + timedelta(payment_days.get(customer_id, DEFAULT_PAYMENT_DAYS)),
    )
    ledger.invoices.append(invoice)
    for charge in charges:
        charge.invoice_id = invoice.id
    return invoice


@blueprint.post("/invoice-emails")
@apply_once
def record_invoice_email(org_id: str) -> records.InvoiceEmail:
    email = records.InvoiceEmail.model_validate_json(request.get_data())
    for invoice_id in email.invoice_ids:
        invoice = get_record(get_ledger(org_id).invoices, invoice_id)
        if email.kind == records.EmailKind.INVOICE:
            invoice.last_sent_at = datetime.now(UTC)
        else:
            invoice.last_reminder_at = datetime.now(UTC)
    return email


@blueprint.post("/vendor-bills/<bill_id>/decision")
@apply_once
def decide_vendor_bill(org_id: str, bill_id: str) -> records.VendorBill:
    decision = records.BillDecision.model_validate_json(request.get_data())
    bill = get_record(get_ledger(org_id).vendor_bills, bill_id)
    if bill.status in (records.BillStatus.PAID, decision.status):
        abort(HTTPStatus.CONFLICT, f"The bill has status={bill.status}")
    if bill.amount_cents != decision.amount_cents:
        abort(HTTPStatus.CONFLICT, "amountCents is not the bill's amount")
    bill.status = decision.status
    bill.idempotency_key = request.headers["Idempotency-Key"]
    return bill
