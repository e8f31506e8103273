"""Cleans file names and guesses a document's kind from its name."""

import re
import unicodedata
from os.path import splitext

from outgate.files.models import FileKind
from outgate.text import fold_text

MAX_NAME_LENGTH = 200
MAX_EXTENSION_LENGTH = 10
DEFAULT_NAME = "Untitled"

# Control characters, and the direction overrides that can disguise an extension.
HIDDEN_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")

# Each group is named after a FileKind.
KIND_PATTERN = re.compile(
    r"\b(?:"
    r"(?P<pod>p ?o ?ds?|proof ?of ?delivery|delivery ?receipt)"
    r"|(?P<bol>b ?o ?ls?|[hm]?bl|bill ?of ?lading)"
    r"|(?P<rate_con>(?:rate|load) ?con(?:f|firmation)?)"
    r"|(?P<invoice>inv|invoices?|factura)"
    r")\b"
)


def normalize_file_name(name: str) -> str:
    """Return the name that users see. It is never part of a path on the server."""
    visible_name = re.sub(r"[/\\]", "-", HIDDEN_CHARACTER.sub("", name))
    # iOS decomposes accents in file names.
    composed_name = unicodedata.normalize("NFC", visible_name).strip()
    if len(composed_name) <= MAX_NAME_LENGTH:
        return composed_name or DEFAULT_NAME
    extension = splitext(composed_name)[1][:MAX_EXTENSION_LENGTH]
    return (composed_name[: MAX_NAME_LENGTH - len(extension)] + extension).strip()


def guess_file_kind(name: str) -> FileKind:
    words = re.findall(r"[a-z]+", fold_text(CAMEL_CASE_BOUNDARY.sub(" ", name)))
    match = KIND_PATTERN.search(" ".join(words))
    return FileKind(match.lastgroup) if match and match.lastgroup else FileKind.OTHER
