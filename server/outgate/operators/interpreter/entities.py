"""The records of an org that a request can name, with lookup tables built on first use."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cached_property
from typing import NamedTuple

from outgate.text import fold_text

SEPARATORS = re.compile(r"[\W_]+")
# The last run of digits, without leading zeros.
SERIAL_NUMBER = re.compile(r"0*(\d+)\D*$")
LETTER_PREFIX = re.compile(r"[a-z]+")


class EntityKind(StrEnum):
    LOAD = auto()
    BILL = auto()
    INVOICE = auto()
    CONTAINER = auto()
    CUSTOMER = auto()
    VENDOR = auto()
    PERSON = auto()
    AMOUNT = auto()
    RATE = auto()
    HOURS = auto()
    DAYS = auto()
    DATE = auto()
    TIME = auto()
    NUMBER = auto()


class Mention(NamedTuple):
    """A span of a request. No value means an unknown record; several mean an ambiguous one."""

    kind: EntityKind
    start: int
    end: int
    values: tuple[str, ...]


class KnownLoad(NamedTuple):
    reference: str
    container: str = ""
    customer: str | None = None
    driver: str | None = None
    dispatcher: str | None = None


class KnownBill(NamedTuple):
    number: str
    vendor: str
    load_reference: str | None = None
    # Neither approved, disputed nor paid.
    is_open: bool = True


class KnownInvoice(NamedTuple):
    number: str
    load_reference: str


def compact_identifier(text: str) -> str:
    return SEPARATORS.sub("", text).lower()


class IdentifierIndex:
    """Identifiers of one kind, by compact form ("dr1004") and by serial number ("1004")."""

    def __init__(self, identifiers: Iterable[str]) -> None:
        self.by_compact_form = {compact_identifier(value): value for value in identifiers}

    @cached_property
    def by_serial_number(self) -> dict[str, list[str]]:
        index = defaultdict(list)
        for identifier in self.by_compact_form.values():
            if match := SERIAL_NUMBER.search(identifier):
                index[match[1]].append(identifier)
        return dict(index)

    @cached_property
    def serial_number_lengths(self) -> set[int]:
        return set(map(len, self.by_serial_number))

    @cached_property
    def prefixes(self) -> set[str]:
        return {match[0] for match in map(LETTER_PREFIX.match, self.by_compact_form) if match}


@dataclass(frozen=True)
class KnownEntities:
    """References, numbers and names are unique within their kind."""

    loads: Sequence[KnownLoad] = ()
    bills: Sequence[KnownBill] = ()
    invoices: Sequence[KnownInvoice] = ()
    customers: Sequence[str] = ()
    vendors: Sequence[str] = ()
    people: Sequence[str] = ()

    def find_load(self, reference: object) -> KnownLoad | None:
        return next((load for load in self.loads if load.reference == reference), None)

    @cached_property
    def identifiers(self) -> dict[EntityKind, IdentifierIndex]:
        return {
            EntityKind.LOAD: IdentifierIndex(load.reference for load in self.loads),
            EntityKind.BILL: IdentifierIndex(bill.number for bill in self.bills),
            EntityKind.INVOICE: IdentifierIndex(invoice.number for invoice in self.invoices),
            EntityKind.CONTAINER: IdentifierIndex(load.container for load in self.loads),
        }

    @cached_property
    def names_by_alias(self) -> dict[str, list[tuple[EntityKind, str]]]:
        """An alias is a name's leading words without spaces, or a person's last name."""
        index = defaultdict(list)
        for kind, names in (
            (EntityKind.PERSON, self.people),
            (EntityKind.CUSTOMER, self.customers),
            (EntityKind.VENDOR, self.vendors),
        ):
            for name in names:
                words = SEPARATORS.sub(" ", fold_text(name)).split()
                aliases = ["".join(words[: index + 1]) for index in range(len(words))]
                if kind is EntityKind.PERSON:
                    aliases += words[-1:]
                for alias in dict.fromkeys(aliases):
                    index[alias].append((kind, name))
        return dict(index)
