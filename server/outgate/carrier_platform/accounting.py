"""The client for the contract's optional accounting part; see docs/platform-accounting.md."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cached_property
from http import HTTPStatus

from outgate.carrier_platform.accounting_records import (
    BillDecision,
    Charge,
    ChargeRequest,
    CustomerTerms,
    EquipmentTerms,
    Invoice,
    InvoiceEmail,
    InvoiceRequest,
    VendorBill,
)
from outgate.carrier_platform.client import PlatformClient, PlatformError, build_org_path
from outgate.carrier_platform.records import Record, RecordType, parse_records


class AccountingUnsupportedError(PlatformError):
    """The platform does not implement the accounting endpoint."""


class WriteRefusedError(PlatformError):
    """The platform understood a write and did not apply it."""


class AccountingClient:
    """One org's accounting data. Create one for each request, because it caches two lists."""

    def __init__(self, platform: PlatformClient, org_id: str) -> None:
        self._platform = platform
        self._org_id = org_id

    @cached_property
    def current_invoices(self) -> list[Invoice]:
        """Unpaid invoices, and those paid in the last 90 days."""
        return self._list_records(Invoice, "invoices")

    @cached_property
    def current_bills(self) -> list[VendorBill]:
        """Unpaid vendor bills, and those paid in the last 90 days."""
        return self._list_records(VendorBill, "vendor-bills")

    def list_customer_terms(self) -> list[CustomerTerms]:
        return self._list_records(CustomerTerms, "customer-terms")

    def find_customer_terms(self, customer_id: str) -> CustomerTerms | None:
        terms = self._list_records(CustomerTerms, "customer-terms", customerId=customer_id)
        return next(iter(terms), None)

    def list_equipment_terms(self, load_id: str) -> list[EquipmentTerms]:
        return self._list_records(EquipmentTerms, "equipment-terms", loadId=load_id)

    def list_load_charges(self, load_id: str) -> list[Charge]:
        return self._list_records(Charge, "charges", loadId=load_id)

    def list_unbilled_charges(self) -> list[Charge]:
        return self._list_records(Charge, "charges")

    def list_load_invoices(self, load_id: str) -> list[Invoice]:
        """Return the oldest first."""
        return self._list_records(Invoice, "invoices", loadId=load_id)

    def download_invoice_pdf(self, invoice_id: str) -> bytes:
        with _classify_errors():
            return self._platform.download_content(self._build_path("invoices", invoice_id, "pdf"))

    def add_charge(self, charge: ChargeRequest, idempotency_key: str) -> Charge:
        return self._post_record(Charge, ["charges"], charge, idempotency_key)

    def issue_invoice(self, invoice: InvoiceRequest, idempotency_key: str) -> Invoice:
        return self._post_record(Invoice, ["invoices"], invoice, idempotency_key)

    def record_invoice_email(self, email: InvoiceEmail, idempotency_key: str) -> None:
        self._post_record(Record, ["invoice-emails"], email, idempotency_key)

    def decide_bill(self, bill_id: str, decision: BillDecision, idempotency_key: str) -> VendorBill:
        segments = ["vendor-bills", bill_id, "decision"]
        return self._post_record(VendorBill, segments, decision, idempotency_key)

    def _build_path(self, *segments: str) -> str:
        return build_org_path(self._org_id, "accounting", *segments)

    def _list_records(
        self, record_type: type[RecordType], segment: str, **filters: str
    ) -> list[RecordType]:
        path = self._build_path(segment)
        with _classify_errors():
            raw_records = self._platform.list_records(path, **filters)
        records = parse_records(record_type, raw_records)
        # Skipping a record would give a wrong total.
        if len(records) < len(raw_records):
            raise PlatformError(f"GET {path} returned an invalid record")
        return records

    def _post_record(
        self, response_type: type[RecordType], segments: list[str], record: Record, key: str
    ) -> RecordType:
        with _classify_errors():
            return self._platform.send_request(
                response_type,
                "POST",
                self._build_path(*segments),
                body=record.model_dump(mode="json"),
                headers={"Idempotency-Key": key},
            )


@contextmanager
def _classify_errors() -> Iterator[None]:
    try:
        yield
    except PlatformError as error:
        if error.response_status in (HTTPStatus.NOT_FOUND, HTTPStatus.NOT_IMPLEMENTED):
            raise AccountingUnsupportedError(str(error)) from error
        if error.response_status in (HTTPStatus.CONFLICT, HTTPStatus.UNPROCESSABLE_ENTITY):
            raise WriteRefusedError(str(error)) from error
        raise
