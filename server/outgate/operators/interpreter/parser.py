"""Finds the entities in a request and replaces them with placeholders."""

import re
import unicodedata
from dataclasses import dataclass
from datetime import date
from functools import cached_property
from itertools import chain

from outgate.operators.interpreter.entities import EntityKind, KnownEntities, Mention
from outgate.operators.interpreter.identifiers import WORD, find_identifiers
from outgate.operators.interpreter.names import find_names
from outgate.operators.interpreter.values import find_values
from outgate.operators.models import OperatorDomain
from outgate.text import fold_text

OPERATOR_MENTION = re.compile(rf"(?<!\w)@(?:{'|'.join(OperatorDomain)})\b[,:]?", re.IGNORECASE)
# Phone keyboards substitute curly quotes and dashes.
ASCII_PUNCTUATION = str.maketrans(
    "\u2018\u2019\u201c\u201d\u2010\u2013\u2014", "''\"\"---", "\u200b"
)
ABBREVIATIONS = {
    "abt": "about",
    "b4": "before",
    "bc": "because",
    "cuz": "because",
    "cust": "customer",
    "dnt": "dont",
    "dotn": "dont",
    "dint": "didnt",
    "inv": "invoice",
    "jk": "kidding",
    "lemme": "let me",
    "gimme": "give me",
    "nevermind": "never mind",
    "nvm": "never mind",
    "nxt": "next",
    "pls": "please",
    "plz": "please",
    "pmt": "payment",
    "req": "request",
    "esc": "escalate",
    "shd": "should",
    "shld": "should",
    "shud": "should",
    "teh": "the",
    "thx": "thanks",
    "ty": "thanks",
    "u": "you",
    "wat": "what",
    "wats": "whats",
    "wen": "when",
    "wht": "what",
    "wk": "week",
}
PLACEHOLDER_KINDS = {
    EntityKind.CONTAINER: EntityKind.LOAD,
    EntityKind.INVOICE: EntityKind.LOAD,
    EntityKind.RATE: EntityKind.AMOUNT,
}


@dataclass(frozen=True)
class ParsedText:
    text: str
    # In text order. Mentions of different kinds may have the same span.
    mentions: list[Mention]

    def list_mentions(self, *kinds: EntityKind) -> list[Mention]:
        return [mention for mention in self.mentions if mention.kind in kinds]

    def list_values(self, *kinds: EntityKind) -> list[str]:
        return [value for mention in self.list_mentions(*kinds) for value in mention.values]

    def truncate_at(self, end: int) -> "ParsedText":
        return ParsedText(self.text[:end], [item for item in self.mentions if item.end <= end])

    @cached_property
    def template(self) -> str:
        """The folded text with placeholders and without apostrophes: "wheres {load}?"."""
        parts = []
        offset = 0
        for mention in self.mentions:
            if mention.start >= offset:
                kind = PLACEHOLDER_KINDS.get(mention.kind, mention.kind)
                parts += [self.text[offset : mention.start], f"{{{kind}}}"]
                offset = mention.end
        template = fold_text("".join(parts) + self.text[offset:])
        template = template.replace("}'s", "}").replace("'", "")
        return WORD.sub(lambda word: ABBREVIATIONS.get(word[0], word[0]), template)


def normalize_text(text: str) -> str:
    text = unicodedata.normalize("NFKC", text).translate(ASCII_PUNCTUATION)
    return " ".join(OPERATOR_MENTION.sub("", text).split())


def parse_text(text: str, entities: KnownEntities, today: date) -> ParsedText:
    text = normalize_text(text)
    mentions: list[Mention] = []
    for candidate in chain(
        find_values(text, today), find_identifiers(text, entities), find_names(text, entities)
    ):
        if not any(_is_conflicting(candidate, mention) for mention in mentions):
            mentions.append(candidate)
    return ParsedText(text, sorted(mentions, key=lambda mention: mention.start))


def _is_conflicting(candidate: Mention, accepted: Mention) -> bool:
    """Overlapping mentions conflict, unless one span names known records of two kinds."""
    if (candidate.start, candidate.end) == (accepted.start, accepted.end):
        return candidate.kind in (accepted.kind, EntityKind.NUMBER) or not candidate.values
    return candidate.start < accepted.end and accepted.start < candidate.end
