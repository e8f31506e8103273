"""Text normalization for comparisons."""

import unicodedata


def fold_text(text: str) -> str:
    """Remove differences in letter case, accents and spacing."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(unaccented.split())
