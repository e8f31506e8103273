import pytest
from hypothesis import given, settings, strategies

from outgate.files.names import MAX_NAME_LENGTH, guess_file_kind, normalize_file_name


@pytest.mark.parametrize(
    ("name", "expected_kind"),
    [
        ("POD DR-1023.jpg", "pod"),
        ("signedPOD.HEIC", "pod"),
        ("P.O.D..pdf", "pod"),
        ("proof_of_delivery.pdf", "pod"),
        ("BOL4471.pdf", "bol"),
        ("BoL 4471.pdf", "bol"),
        ("BillOfLading.pdf", "bol"),
        ("RateCon.pdf", "rate_con"),
        ("rate-confirmation (2).pdf", "rate_con"),
        ("INV-20318.pdf", "invoice"),
        ("inventory.pdf", "other"),
        ("bolt seal.jpg", "other"),
        ("tripod.png", "other"),
    ],
)
def test_kind_is_guessed_from_the_name(name, expected_kind):
    assert guess_file_kind(name) == expected_kind


def test_long_name_keeps_its_extension():
    assert normalize_file_name("a" * 300 + ".pdf") == "a" * (MAX_NAME_LENGTH - 4) + ".pdf"


@settings(derandomize=True, database=None, deadline=None)
@given(strategies.text(max_size=300))
def test_normalized_name_is_one_bounded_line_without_separators(name):
    normalized_name = normalize_file_name(name)

    assert 0 < len(normalized_name) <= MAX_NAME_LENGTH
    assert not set(normalized_name) & set("/\\\r\n\0")
