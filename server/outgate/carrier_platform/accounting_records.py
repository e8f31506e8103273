"""The records of the contract's optional accounting part; see docs/platform-accounting.md."""

from datetime import date
from enum import StrEnum, auto

from pydantic import Field, NonNegativeInt, PositiveInt

from outgate.carrier_platform.records import Record, RecordId, RecordReference, Text, Timestamp


class DetentionTerms(Record):
    free_minutes: NonNegativeInt
    hourly_rate_cents: PositiveInt
    increment_minutes: PositiveInt


class CustomerTerms(Record):
    customer_id: RecordId
    billing_email: Text | None = None
    payment_days: NonNegativeInt
    detention: DetentionTerms | None = None
    # The price of one unit, by charge type.
    rates_cents: dict[str, PositiveInt] = Field(default_factory=dict)


class ChargeRequest(Record):
    load_id: RecordId
    type: Text
    description: Text
    amount_cents: int


class Charge(RecordReference, ChargeRequest):
    invoice_id: RecordId | None = None
    idempotency_key: Text | None = None


class Payment(Record):
    amount_cents: int
    received_on: date


class InvoiceRequest(Record):
    load_id: RecordId
    charge_ids: list[RecordId]
    amount_cents: int


class Invoice(RecordReference):
    number: Text
    load_id: RecordId
    customer_id: RecordId
    amount_cents: int
    issued_on: date
    due_on: date
    disputed: bool = False
    payments: list[Payment] = Field(default_factory=list)
    last_sent_at: Timestamp | None = None
    last_reminder_at: Timestamp | None = None

    @property
    def balance_cents(self) -> int:
        return self.amount_cents - sum(payment.amount_cents for payment in self.payments)


class EmailKind(StrEnum):
    INVOICE = auto()
    REMINDER = auto()


class InvoiceEmail(Record):
    invoice_ids: list[RecordId]
    kind: EmailKind


class CostKind(StrEnum):
    CHASSIS = auto()
    PER_DIEM = auto()
    OTHER = auto()


class EquipmentTerms(Record):
    load_id: RecordId
    kind: CostKind
    vendor_name: Text
    free_days: NonNegativeInt = 0
    daily_rate_cents: NonNegativeInt


class BillStatus(StrEnum):
    OPEN = auto()
    APPROVED = auto()
    DISPUTED = auto()
    PAID = auto()


class BillDecision(Record):
    status: BillStatus
    amount_cents: int
    reason: str | None = None


class VendorBill(RecordReference):
    number: Text
    vendor_name: Text
    vendor_email: Text | None = None
    kind: CostKind
    description: Text
    status: BillStatus
    amount_cents: int
    issued_on: date
    due_on: date
    dispute_by: date | None = None
    load_id: RecordId | None = None
    container: Text | None = None
    billed_days: NonNegativeInt | None = None
    daily_rate_cents: NonNegativeInt | None = None
    idempotency_key: Text | None = None
