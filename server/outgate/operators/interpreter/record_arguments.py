"""Resolves record arguments from the text, else the thread, else the conversation's load."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from outgate.operators.catalog import ToolDefinition
from outgate.operators.interpreter.entities import EntityKind, KnownLoad, Mention
from outgate.operators.interpreter.example_phrases import count_example_words
from outgate.operators.interpreter.guards import is_question
from outgate.operators.interpreter.interface import Arguments, InterpreterRequest
from outgate.operators.interpreter.parser import ParsedText
from outgate.operators.interpreter.spelling import correct_spelling
from outgate.operators.interpreter.values import MONTH_NAME
from outgate.text import fold_text

LOAD_KINDS = (EntityKind.LOAD, EntityKind.CONTAINER, EntityKind.INVOICE)
RECORD_ARGUMENTS = (
    "load_reference",
    "customer",
    "vendor",
    "bill_number",
    "driver",
    "recipient",
    "assignee",
)
MIN_IDENTIFIER_DIGITS = 3
# "audit a bill" does not mean the previous request's bill.
INDEFINITE_RECORD = re.compile(r"\b(?:an?|another) (?:invoice|bill|load)\W*$")
LOAD_PRONOUN = re.compile(r"\b(?:its?|this|(?:that|the) (?:one|load|box|container))\b")
NAME_POSITION = re.compile(
    r"\b(?:(?:does|is|has|for|to|from|with|remind|chase|nudge|send|email|ask|tell) "
    r"|the (?=\w+ (?:bill|invoice))|^(?=\w+ balance))(?=([a-z]{3,}))"
)
FILTER_NAME = rf"(?!(?:{MONTH_NAME}|every\w+|any\w+|altogether|\w+ly|\w+day)\b)([a-z]{{3,}})"
# The name that ends a request for a report: "aging for Zenith Foods".
FILTER_POSITION = re.compile(rf"\b(?:for|from|owe) {FILTER_NAME}(?: [a-z]+){{0,2}}\W*$")
POSSESSIVE_NAME = re.compile(rf"\b{FILTER_NAME}'s\b")


class Resolution(NamedTuple):
    candidates: Sequence[str] = ()
    # The typed identifier that matches no record.
    unknown_text: str | None = None

    @property
    def is_empty(self) -> bool:
        return not self.candidates and not self.unknown_text


@dataclass(frozen=True)
class RecordResolver:
    tool: ToolDefinition
    request: InterpreterRequest
    parsed: ParsedText
    # `parsed` without its free text.
    command: ParsedText
    # The arguments that earlier messages supplied.
    partial_arguments: Arguments

    def resolve_argument(self, name: str) -> Resolution:
        match name:
            case "load_reference":
                return self._resolve_load()
            case "bill_number":
                return self._resolve_bill()
            case "customer":
                return self._resolve_customer()
            case "vendor":
                return self._resolve_filter(EntityKind.VENDOR)
            case _:
                return self._resolve_person()

    def _resolve_load(self) -> Resolution:
        if not (named := self._resolve_named_load()).is_empty:
            return named
        reference = self._get_previous_value("load_reference")
        if self._is_unrelated_message(self.request.entities.find_load(reference)):
            reference = None
        load = self.request.entities.find_load(
            reference or self.request.conversation_load_reference
        )
        customers = self.command.list_values(EntityKind.CUSTOMER)
        if "customer" in self.partial_arguments:
            customers = [str(self.partial_arguments["customer"])]
        if not customers and not reference and (customer := self._get_previous_value("customer")):
            customers = [customer]
        if not load or self.request.has_unknown_record:
            return Resolution()
        # A named customer excludes another customer's load, and widens an optional load to all.
        if customers and (
            load.customer not in customers or not self.tool.requires_argument("load_reference")
        ):
            return Resolution()
        return Resolution([load.reference])

    def _is_unrelated_message(self, load: KnownLoad | None) -> bool:
        """Whether a team message neither refers to `load` nor goes to someone who works on it."""
        people = self.command.list_values(EntityKind.PERSON)
        if not (load and people and self.tool.accepts_argument("recipient")):
            return False
        works_on_load = load.driver in people or load.dispatcher in people
        return not works_on_load and not LOAD_PRONOUN.search(self.parsed.template)

    def _resolve_named_load(self) -> Resolution:
        if mentions := self.command.list_mentions(*LOAD_KINDS):
            return self._resolve_mentions(mentions)
        if not self.tool.accepts_argument("amount_cents"):
            for number in self.command.list_values(EntityKind.NUMBER):
                if len(number) >= MIN_IDENTIFIER_DIGITS:
                    return Resolution(unknown_text=number)
        if mentions := self.command.list_mentions(EntityKind.BILL):
            return self._resolve_bill_load(mentions[0])
        mentions = self.parsed.list_mentions(*LOAD_KINDS)
        if not self.tool.requires_argument("load_reference"):
            # A number in a dictated message may be a gate code or a booking.
            mentions = [mention for mention in mentions if len(mention.values) == 1][:1]
        return self._resolve_mentions(mentions)

    def _resolve_bill_load(self, mention: Mention) -> Resolution:
        references = [
            bill.load_reference
            for bill in self.request.entities.bills
            if bill.number in mention.values and bill.load_reference
        ]
        typed_text = self.parsed.text[mention.start : mention.end]
        return Resolution(references, None if references else f"a load for {typed_text}")

    def _resolve_bill(self) -> Resolution:
        if mentions := self.command.list_mentions(EntityKind.BILL):
            return self._resolve_mentions(mentions)
        vendors = self.command.list_values(EntityKind.VENDOR)
        named_load = self._resolve_named_load()
        if named_load.unknown_text:
            return named_load
        if not vendors and named_load.is_empty:
            if unknown_name := self._find_unknown_name():
                return Resolution(unknown_text=unknown_name)
            if previous_number := self._get_previous_value("bill_number"):
                return Resolution([previous_number])
        bills = [
            bill for bill in self.request.entities.bills if not vendors or bill.vendor in vendors
        ]
        references = self._resolve_load().candidates
        load_bills = [bill for bill in bills if bill.load_reference in references]
        if named_load.candidates and not load_bills:
            return Resolution(unknown_text=f"a bill for {' or '.join(named_load.candidates)}")
        if load_bills or not vendors:
            return Resolution([bill.number for bill in load_bills])
        open_bills = [bill for bill in bills if bill.is_open]
        return Resolution([bill.number for bill in open_bills or bills])

    def _resolve_customer(self) -> Resolution:
        if not self.tool.requires_argument("customer"):
            return self._resolve_filter(EntityKind.CUSTOMER)
        if mentions := self.command.list_mentions(EntityKind.CUSTOMER):
            return self._resolve_mentions(mentions)
        if self._resolve_named_load().is_empty:
            if unknown_name := self._find_unknown_name():
                return Resolution(unknown_text=unknown_name)
            if previous_customer := self._get_previous_value("customer"):
                return Resolution([previous_customer])
        load = self._find_load()
        return Resolution([load.customer] if load and load.customer else [])

    def _resolve_filter(self, kind: EntityKind) -> Resolution:
        """Ignoring an unknown name would answer with the whole org's figures."""
        mentions = self.command.list_mentions(kind)
        if mentions or self.tool.accepts_argument("bill_number"):
            return self._resolve_mentions(mentions)
        name = self._find_unknown_name(FILTER_POSITION) or self._find_unknown_possessive()
        return Resolution(unknown_text=name)

    def _resolve_person(self) -> Resolution:
        if mentions := self.command.list_mentions(EntityKind.PERSON):
            return self._resolve_mentions(mentions)
        is_team_message = self.tool.accepts_argument("recipient")
        roles = "dispatch|dispatcher|driver" if is_team_message else "dispatcher"
        role = re.search(rf"\b(?:{roles})\b", self.command.template)
        if role and (load := self._find_load()):
            person = load.driver if role[0] == "driver" else load.dispatcher
            return Resolution([person] if person else [])
        return Resolution(unknown_text=self._find_unknown_name() if self.tool.is_write else None)

    def _resolve_mentions(self, mentions: list[Mention]) -> Resolution:
        candidates: list[str] = []
        for mention in mentions:
            if not mention.values:
                return Resolution(unknown_text=self.parsed.text[mention.start : mention.end])
            candidates += self._list_candidates(mention)
        return Resolution(list(dict.fromkeys(candidates)))

    def _list_candidates(self, mention: Mention) -> Sequence[str]:
        """A container or an invoice number identifies its load."""
        entities = self.request.entities
        if mention.kind is EntityKind.CONTAINER:
            return [load.reference for load in entities.loads if load.container in mention.values]
        if mention.kind is EntityKind.INVOICE:
            return [
                item.load_reference for item in entities.invoices if item.number in mention.values
            ]
        return mention.values

    def _find_unknown_name(self, position: re.Pattern[str] = NAME_POSITION) -> str | None:
        """Return a word that stands where a name would and that is not in the vocabulary."""
        words: list[str] = position.findall(correct_spelling(self.command.template))
        return next((word.title() for word in words if word not in count_example_words()), None)

    def _find_unknown_possessive(self) -> str | None:
        """Return the name in "Zenith's bills", which the template spells "zeniths"."""
        vocabulary = count_example_words()
        unknown_words = set(self.command.template.split()) - vocabulary.keys()
        names: list[str] = POSSESSIVE_NAME.findall(fold_text(self.command.text))
        for name in names:
            if f"{name}s" in unknown_words and name not in vocabulary:
                return name.title()
        return None

    def _find_load(self) -> KnownLoad | None:
        references = self._resolve_load().candidates
        return self.request.entities.find_load(references[0]) if len(references) == 1 else None

    def _get_previous_value(self, name: str) -> str | None:
        if INDEFINITE_RECORD.search(self.command.template) and not is_question(
            self.command.template
        ):
            return None
        call = self.request.previous_call
        return str(call.arguments[name]) if call and name in call.arguments else None
