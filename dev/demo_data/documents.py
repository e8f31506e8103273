"""The text of each kind of paperwork, filled in from its load's record."""

from collections.abc import Callable
from datetime import datetime
from typing import NamedTuple

from dev.demo_data.clock import TIME_ZONE
from dev.demo_data.customers import NAMES_BY_ID
from outgate.carrier_platform.records import LoadRecord

CARRIER_NAME = "Baymark Drayage"

CARGO_BY_CUSTOMER_ID = {
    "bluefin": "22 pallets of frozen shrimp",
    "kestrel": "410 cartons of patio furniture",
    "marlow": "20 pallets of porcelain tile",
    "northgate-apparel": "960 cartons of knit sweaters",
}


class Document(NamedTuple):
    issuer: str
    title: str
    fields: dict[str, str]
    note: str
    signer_role: str


def _format_time(time: datetime | None) -> str:
    return time.astimezone(TIME_ZONE).strftime("%m/%d/%Y %I:%M %p") if time else "To be scheduled"


def _describe_load(load: LoadRecord) -> dict[str, str]:
    origin, destination = load.lane.split("-")
    return {
        "Load": load.reference,
        "Container": f"{load.container[:4]} {load.container[4:10]} {load.container[10]}",
        "Pickup": f"Marine terminal, {origin}",
        "Consignee": f"{NAMES_BY_ID[load.customer_id]}, {destination}",
        "Cargo": CARGO_BY_CUSTOMER_ID[load.customer_id],
    }


def _build_bill_of_lading(load: LoadRecord) -> Document:
    return Document(
        issuer="Bluewater Lines",
        title="Bill of Lading",
        fields={
            "Bill of lading no.": "4471",
            **_describe_load(load),
            "Seal": "88213",
            "Gross weight": "41,360 lb",
            "Vessel and voyage": "Meridian Star, 114W",
        },
        note="Shipper's load, stow and count. Keep at minus 10 F. Freight prepaid.",
        signer_role="Agent for the carrier",
    )


def _build_rate_confirmation(load: LoadRecord) -> Document:
    return Document(
        issuer=NAMES_BY_ID[load.customer_id],
        title="Rate Confirmation",
        fields={
            "Carrier": CARRIER_NAME,
            **_describe_load(load),
            "Appointment": _format_time(load.appointment_at),
            "Line haul": "Contract rate for the lane, plus fuel surcharge",
            "Detention": "2 hours free, then $85.00 an hour",
        },
        note="Send the signed POD with your invoice. Detention needs in and out times.",
        signer_role="Logistics manager",
    )


def _build_proof_of_delivery(load: LoadRecord) -> Document:
    return Document(
        issuer=CARRIER_NAME,
        title="Proof of Delivery",
        fields={
            **_describe_load(load),
            "Time in": _format_time(load.arrived_at),
            "Time out": _format_time(load.departed_at),
            "Door": "14",
        },
        note="Received in good order with the seal intact. No shortage or damage.",
        signer_role="Receiver",
    )


def _build_trouble_ticket(load: LoadRecord) -> Document:
    return Document(
        issuer="Kill Van Marine Terminal",
        title="Trouble Ticket",
        fields={
            "Ticket no.": "T-58302",
            "Trucker": CARRIER_NAME,
            **_describe_load(load),
            "Reason": "Customs hold. Container is not released",
        },
        note="Pickup refused. Make a new appointment after the hold is removed.",
        signer_role="Clerk, window 3",
    )


def _build_delivery_order(load: LoadRecord) -> Document:
    return Document(
        issuer="Alder Customs Brokers",
        title="Delivery Order",
        fields={"Release to": CARRIER_NAME, **_describe_load(load), "Pickup no.": "PU-730915"},
        note="Call the consignee one hour before arrival. Return the empty to the same terminal.",
        signer_role="Broker",
    )


DOCUMENT_BUILDERS: dict[str, Callable[[LoadRecord], Document]] = {
    "bol": _build_bill_of_lading,
    "delivery_order": _build_delivery_order,
    "pod": _build_proof_of_delivery,
    "rate_con": _build_rate_confirmation,
    "trouble_ticket": _build_trouble_ticket,
}
