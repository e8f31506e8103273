"""The text form of tsvector and tsquery values.

Every lexeme starts with a short hash of its org and the key of its period, so a lookup reads only
that part of the GIN index. The hash is not an access check: queries also compare `org_id`.
"""

from base64 import b64encode
from collections import defaultdict
from collections.abc import Iterable
from enum import StrEnum, auto
from functools import lru_cache
from hashlib import blake2b

from outgate.search.tokens import Token

# PostgreSQL's limits are 16,383 for a position and 1 MB for a tsvector.
MAX_POSITION = 16_383
MAX_VECTOR_BYTES = 900_000
MAX_TAG_VALUE_LENGTH = 255
ORG_HASH_LENGTH = 3
# Stands for the period's key in a quoted lexeme. No token or tag contains it.
PERIOD_PLACEHOLDER = "\x1f"


class Tag(StrEnum):
    """A property of a document, indexed as a lexeme so that GIN intersects it with the words."""

    AUTHOR = "from"
    CONVERSATION = "in"
    FLAG = auto()
    # A whole identifier or name. A query that equals one ranks the document first.
    KEY = auto()
    KIND = auto()
    LOAD = auto()
    STATUS = auto()


def build_tag(tag: Tag, value: object) -> str:
    return f"@{tag}:{str(value)[:MAX_TAG_VALUE_LENGTH]}".replace(PERIOD_PLACEHOLDER, "")


ANY_DOCUMENT_TAG = build_tag(Tag.FLAG, "any")
NO_DOCUMENT_TAG = build_tag(Tag.FLAG, "none")
HAS_FILE_TAG = build_tag(Tag.FLAG, "file")
IS_THREAD_TAG = build_tag(Tag.FLAG, "thread")
AT_RISK_TAG = build_tag(Tag.STATUS, "at_risk")


def quote_lexeme(org_id: str, lexeme: str) -> str:
    escaped_lexeme = lexeme.replace("\\", "\\\\").replace("'", "''")
    return f"'{_hash_org_id(org_id)}{PERIOD_PLACEHOLDER}{escaped_lexeme}'"


def collect_positions(fields: Iterable[list[Token]]) -> dict[str, list[str]]:
    """Map each lexeme to its positions. A gap keeps phrases from spanning two fields."""
    positions = defaultdict(list)
    index = 0
    for tokens in fields:
        for token in tokens:
            # Wrapping around keeps neighbors adjacent in a text that exceeds MAX_POSITION.
            position = str(index % MAX_POSITION + 1)
            for lexeme in {token.text, *token.aliases}:
                positions[lexeme].append(position)
            index += 1
        index += 1
    return positions


def format_vector(
    org_id: str, period_key: str, tags: Iterable[str], positions: dict[str, list[str]]
) -> str:
    """Lexemes that first occur after MAX_VECTOR_BYTES is reached are left out."""
    entries = [quote_lexeme(org_id, tag) for tag in tags]
    entries += [
        f"{quote_lexeme(org_id, lexeme)}:{','.join(lexeme_positions)}"
        for lexeme, lexeme_positions in positions.items()
    ]
    vector = "\n".join(entries).replace(PERIOD_PLACEHOLDER, period_key).encode()
    if len(vector) > MAX_VECTOR_BYTES:
        vector = vector[: vector.rindex(b"\n", 0, MAX_VECTOR_BYTES)]
    return vector.decode()


def join_with_or(expressions: Iterable[str]) -> str:
    """Ignore empty expressions, and return "" if no other remains."""
    alternatives = " | ".join(filter(None, expressions))
    return f"({alternatives})" if alternatives else ""


def format_any_lexeme(org_id: str, lexemes: Iterable[str]) -> str:
    return join_with_or(quote_lexeme(org_id, lexeme) for lexeme in lexemes)


@lru_cache(maxsize=1024)
def _hash_org_id(org_id: str) -> str:
    return b64encode(blake2b(org_id.encode()).digest()).decode()[:ORG_HASH_LENGTH]
