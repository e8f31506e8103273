"""The indexed forms of container numbers, phone numbers, amounts and references."""

import re

from stdnum import iso6346

from outgate.search.tokens import Token

SERIAL_LENGTH = 6
PHONE_LENGTH = 10
MIN_SUFFIX_LENGTH = 4
MAX_SUFFIX_LENGTH = 7
MAX_REFERENCE_LETTERS = 4
MIN_REFERENCE_DIGITS = 3
# Marks a serial that was written without its check digit.
NO_CHECK_DIGIT = "?"
REFERENCE_MARKER = "#"

DIGIT_GROUP = re.compile(r"[0-9]+")


def build_serial_token(owner_code: str, written: str, start: int) -> Token:
    """Build the token of a container's six-digit serial and optional check digit."""
    groups = DIGIT_GROUP.findall(written)
    digits = "".join(groups)
    serial = digits[:SERIAL_LENGTH]
    aliases = [serial, *groups, *_list_suffixes(serial), *_list_suffixes(digits)]
    aliases.append(format_reference_lexeme(owner_code, digits))
    # In "MSKU123456 2 pallets" the last digit is probably not a check digit.
    if digits == serial or (written[-2] == " " and not iso6346.is_valid(owner_code + digits)):
        last_four_digits = serial[-3:] + iso6346.calc_check_digit(owner_code + serial)
        aliases += [serial + NO_CHECK_DIGIT, last_four_digits]
    end = start + len(written)
    return Token(digits, start, end, tuple(aliases), is_number=True, is_container_serial=True)


def build_phone_token(written: str, start: int) -> Token:
    groups = DIGIT_GROUP.findall(written)
    digits = "".join(groups)[-PHONE_LENGTH:]
    aliases = (*groups, digits[:3], digits[3:6], *_list_suffixes(digits))
    return Token(digits, start, start + len(written), aliases, is_number=True)


def build_amount_token(written: str, start: int) -> Token:
    """`1,250.00` becomes `1250`, and `2,480.50` becomes `2480.5`, which `2480` also finds."""
    whole, _, fraction = written.replace(",", "").partition(".")
    text = f"{whole}.{fraction.rstrip('0')}".removesuffix(".")
    return Token(text, start, start + len(written), (whole,), is_number=True)


def build_number_token(written: str, start: int) -> Token:
    """Build the token of a run of digits, or of a long number that is grouped by dashes."""
    groups = written.split("-")
    digits = "".join(groups)
    aliases = [*groups, digits.lstrip("0") or "0"]
    # Suffixes of shorter numbers, such as references, would bury the containers that end alike.
    if len(digits) > SERIAL_LENGTH:
        aliases += _list_suffixes(digits)
    return Token(digits, start, start + len(written), tuple(aliases), is_number=True)


def build_reference_lexeme(letters: str, digits: str) -> str | None:
    """Join the parts of a reference such as DR-1001 into one lexeme, or return None.

    One rare lexeme is faster to look up than a phrase. A phrase can also miss in a long file,
    because a tsvector keeps only the first 256 positions of a lexeme.
    """
    if len(letters) > MAX_REFERENCE_LETTERS or len(digits) < MIN_REFERENCE_DIGITS:
        return None
    return format_reference_lexeme(letters, digits)


def format_reference_lexeme(letters: str, digits: str) -> str:
    return f"{REFERENCE_MARKER}{letters}{digits.lstrip('0')}"


def _list_suffixes(digits: str) -> list[str]:
    lengths = range(MIN_SUFFIX_LENGTH, min(len(digits), MAX_SUFFIX_LENGTH + 1))
    return [digits[-length:] for length in lengths]
