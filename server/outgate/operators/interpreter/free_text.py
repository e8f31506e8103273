"""Separates a command from the text that it carries: a message, a reason or a search query."""

import re

from outgate.operators.catalog import ToolDefinition
from outgate.operators.interpreter.entities import EntityKind
from outgate.operators.interpreter.keywords import remove_keywords
from outgate.operators.interpreter.parser import ParsedText

FREE_TEXT_ARGUMENTS = ("message", "reason", "query")

# The patterns match `_mask_mentions` output, where a run of N is a name and a run of R a reference.
MASK_CHARACTERS = {
    EntityKind.PERSON: "N",
    EntityKind.CUSTOMER: "N",
    EntityKind.LOAD: "R",
    EntityKind.CONTAINER: "R",
    EntityKind.BILL: "R",
}
DELIMITER = re.compile(r'[^a-z]*[a-z].*?(: |(?<= )")')
ADDRESSEE = re.compile(
    r"(?:N+|\b(?:driver|dispatcher|customer|cust|client|consignee|shipper|receiver|them|him|her)\b"
    r"|(?:(?<=\btell )|(?<=\blet ))(?!the\b|my\b|our\b)[a-z]+)"
    r"(?: (?:and )?N+| know\b| posted\b| in(?= on )| up to date\b"
    r"| (?:an? |the )?(?:quick |status |eta )?(?:update|message|note|text|dm|email|heads up)\b"
    r"| (?:on|for|about|of|re) (?:load )?(?:R+|this(?: load| one)?\b)| (?:please|pls)$)*"
    r"[\s,:;.?!-]*(?:(?:and (?:say|tell \w+|let \w+ know)|saying|to say|that|to) )*"
)
# "with the new ETA" describes the update instead of dictating it.
UPDATE_TOPIC = re.compile(
    r"(?:about|with|on|where|of|re)\b"
    r"|(?:the|an?) (?:\w+ ){0,2}(?:eta|status|latest|time)(?: (?:on|for) .*)?$",
    re.IGNORECASE,
)
REASON_SEPARATOR = re.compile(
    r"[,;.] | - | (?:because|since|cause|cuz|bc|due to) "
    r"| (?=they\b|we\b)| for (?!R|N|me\b|this\b|load\b)"
)
# The record in "escalate 1004 driver broke down".
UNPUNCTUATED_SUBJECT = re.compile(
    r" (?:(?:load |bill )?R+|this load|it)(?: to N+)? "
    r"(?!(?:because|since|cause|cuz|bc|due|for|to|up|with|from|back|as|right|please)\b)(?=\w\S* \S)"
)
REASON_VERB = re.compile(
    r"\b(?:es[ck]\w+|disp[ut]\w+|contest|challenge|fight|push|flag|raise|kick|bump|reject)\b"
)
QUERY_PREFIX = re.compile(
    r"(?:(?:can|could|you|please|pls|i|need|search|find|look|lookup|locate|pull|dig|show|get|up"
    r"|for|me|the|an?|any\w*|some\w*|everything|all|that|where(?:'?s)?|is|are|was|what|who|did|do"
    r"|we|have|in|through|about|with|of|on|from|named|called|containing|regarding|records|number"
    r"|there)\b[\s,]*)*",
    re.IGNORECASE,
)
QUERY_SUFFIX = re.compile(r"(?: (?:in|the|our|please|pls|for me))*[ ?.()]*$", re.IGNORECASE)


def split_free_text(tool: ToolDefinition, parsed: ParsedText) -> tuple[ParsedText, str]:
    """Return the command and the tool's free text as typed, which may be empty."""
    if tool.accepts_argument("message"):
        command, text = _split_message(parsed)
        is_topic = (
            not tool.requires_argument("message")
            and ":" not in command.text
            and UPDATE_TOPIC.match(text)
        )
        return (parsed, "") if is_topic else (command, text)
    if tool.accepts_argument("reason"):
        return split_at_delimiter(parsed) or _split_reason(parsed)
    if tool.accepts_argument("query"):
        return split_at_delimiter(parsed) or (parsed, _extract_query(parsed.text))
    return parsed, ""


def split_at_delimiter(parsed: ParsedText) -> tuple[ParsedText, str] | None:
    """Split at a colon or an opening quote that follows a command word."""
    match = DELIMITER.match(_mask_mentions(parsed))
    if not match:
        return None
    return _split_at(parsed, match.start(1) if match[1] == '"' else match.end())


def _split_message(parsed: ParsedText) -> tuple[ParsedText, str]:
    match = ADDRESSEE.search(_mask_mentions(parsed))
    delimited = split_at_delimiter(parsed)
    if delimited and (not match or len(delimited[0].text) <= match.end()):
        return delimited
    return _split_at(parsed, match.end()) if match else (parsed, "")


def _split_reason(parsed: ParsedText) -> tuple[ParsedText, str]:
    masked_text = _mask_mentions(parsed)
    verb = REASON_VERB.search(masked_text)
    offset = verb.end() if verb else 0
    subject = UNPUNCTUATED_SUBJECT.match(masked_text, offset)
    separator = subject or REASON_SEPARATOR.search(masked_text, offset)
    if separator:
        return _split_at(parsed, separator.end())
    # The reason may come first: "driver broke down, escalate this".
    leading_clause = re.match(r"(.+ .+)(?:[,;.] | - )", parsed.text[: verb.start() if verb else 0])
    return parsed, leading_clause[1] if leading_clause else ""


def _extract_query(text: str) -> str:
    """Drop the request's wording, and its record type unless that is the only search term."""
    for candidate in (" ".join(remove_keywords("record_type", text).split()), text):
        if query := QUERY_SUFFIX.sub("", QUERY_PREFIX.sub("", candidate, count=1)):
            return query
    return ""


def _split_at(parsed: ParsedText, index: int) -> tuple[ParsedText, str]:
    return parsed.truncate_at(index), re.sub(r'^"([^"]*)"?$', r"\1", parsed.text[index:].strip())


def _mask_mentions(parsed: ParsedText) -> str:
    """Return lowercase text of the same length, with names and references masked."""
    characters = [character.lower()[0] for character in parsed.text]
    for kind, start, end, _ in parsed.list_mentions(*MASK_CHARACTERS):
        characters[start:end] = MASK_CHARACTERS[kind] * (end - start)
    return "".join(characters)
