"""Finds the load whose container number appears in a document's text."""

import re

from sqlalchemy import func, select

from outgate.extensions import db
from outgate.loads.models import Load
from outgate.loads.predicates import is_open

# OCR confuses these letters and digits, so both sides of a comparison use the digits.
CONFUSED_LETTERS = "ois"
CONFUSED_DIGITS = "015"
# The owner code and serial number, without the check digit that documents often omit.
PREFIX_LENGTH = 10
MAX_CANDIDATE_COUNT = 200

# The lookahead lets matches overlap, so that a false match cannot hide the number after it.
CONTAINER_PATTERN = re.compile(
    r"""(?=(
        [a-z015]{3}[a-z] [ .-]{0,3}       # owner code
        [0-9ois]{3} [ ]? [0-9ois]{3}      # serial number
        (?: [ ./-]{0,3} [0-9ois] )? \b    # check digit
    ))""",
    re.VERBOSE,
)


def extract_container_keys(text: str) -> list[str]:
    """Return the distinct container numbers of `text` in order, in their comparison form."""
    translation = str.maketrans(CONFUSED_LETTERS, CONFUSED_DIGITS, " ./-")
    matches = CONTAINER_PATTERN.findall(text.lower())
    return list(dict.fromkeys(match.translate(translation) for match in matches))


def find_load_id_by_container(org_id: str, text: str) -> str | None:
    """Match the first known container. Containers are reused, so its open or latest load wins."""
    text_keys = extract_container_keys(text)[:MAX_CANDIDATE_COUNT]
    load_key = func.translate(Load.container_key, CONFUSED_LETTERS, CONFUSED_DIGITS)
    prefixes = [key[:PREFIX_LENGTH] for key in text_keys]
    loads = db.session.execute(
        select(Load.id, load_key)
        .where(Load.org_id == org_id, func.left(load_key, PREFIX_LENGTH).in_(prefixes))
        .order_by(is_open().desc(), Load.updated_at.desc())
    ).all()
    matching_ids = (
        load_id
        for text_key in text_keys
        for load_id, container_key in loads
        if container_key.startswith(text_key) or text_key.startswith(container_key)
    )
    return next(matching_ids, None)
