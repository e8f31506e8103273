"""Creates a channel of drivers' progress reports, which agree with the loads' recorded times."""

import random
from collections.abc import Iterator
from datetime import datetime
from typing import NamedTuple

from dev.demo_data.clock import NOW
from dev.demo_data.conversations import create_conversation, mark_messages_read
from dev.demo_data.customers import NAMES_BY_ID
from dev.demo_data.loads import build_load_records
from dev.demo_data.messages import post_backdated_message
from dev.demo_data.transcript import Transcript
from outgate.carrier_platform.records import LoadRecord
from outgate.conversations.models import LinkType

CHANNEL = Transcript(
    name="check-calls",
    link_type=LinkType.TEAM,
    link_id="Drivers",
    members=["kevin", "maria", "luis", "darnell", "gurpreet", "tanya", "marek"],
)

OUT_GATE_TEMPLATES = [
    "Out the gate at {origin} with {container}.",
    "Got {reference}. Seal is intact, lights and tires are good.",
    "Picked up the {customer} box, {container}.",
    "{reference} is on my chassis. Leaving {origin} now.",
]
ARRIVAL_TEMPLATES = [
    "At {customer} in {destination}, waiting on a door.",
    "Checked in with the guard for {reference}.",
    "On site in {destination}. Backing in.",
    "Arrived with {container}. Two trucks ahead of me.",
]
DEPARTURE_TEMPLATES = [
    "{reference} is unloaded and the POD is signed.",
    "Done at {customer}. Swept out and heading back.",
    "Empty in {destination}. Where do you want this one?",
    "Leaving {customer} with signed paperwork.",
]
IN_GATE_TEMPLATES = [
    "Returned {container} at {origin}. I have the interchange receipt.",
    "Empty from {reference} is back in the terminal.",
    "Turned in the {customer} empty and the chassis.",
]


class CheckCall(NamedTuple):
    created_at: datetime
    driver_id: str
    load_id: str
    body: str


def create_check_calls() -> None:
    channel = create_conversation(CHANNEL)
    calls = sorted(call for load in build_load_records() for call in _generate_check_calls(load))
    messages = [
        post_backdated_message(channel, driver_id, body, created_at, load_id=load_id)
        for created_at, driver_id, load_id, body in calls
    ]
    channel.created_at = messages[0].created_at
    mark_messages_read(CHANNEL.members, messages, NOW)


def _generate_check_calls(load: LoadRecord) -> Iterator[CheckCall]:
    generator = random.Random(load.reference)
    origin, destination = load.lane.split("-")
    for created_at, templates in [
        (load.out_gate_at, OUT_GATE_TEMPLATES),
        (load.arrived_at, ARRIVAL_TEMPLATES),
        (load.departed_at, DEPARTURE_TEMPLATES),
        (load.in_gate_at, IN_GATE_TEMPLATES),
    ]:
        if created_at and load.driver_id:
            body = generator.choice(templates).format(
                reference=load.reference,
                container=load.container,
                customer=NAMES_BY_ID[load.customer_id],
                origin=origin,
                destination=destination,
            )
            yield CheckCall(created_at, load.driver_id, load.id, body)
