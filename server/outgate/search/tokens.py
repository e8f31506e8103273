from dataclasses import dataclass

# The texts of adjacent tokens.
Phrase = tuple[str, ...]


@dataclass(slots=True)
class Token:
    """A word or number with its span in the folded text."""

    text: str
    start: int
    end: int
    # Other lexemes that find this token. They are indexed at the token's position.
    aliases: tuple[str, ...] = ()
    is_number: bool = False
    # True for the digits of a container number, whose owner code is the previous token.
    is_container_serial: bool = False
