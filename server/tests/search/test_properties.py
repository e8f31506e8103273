import unicodedata

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from outgate.search.folding import fold_characters
from outgate.search.highlights import build_snippet, highlight_text
from outgate.search.lexicon import Expansion
from outgate.search.models import SearchType
from outgate.search.parser import FilterName, parse_query
from outgate.search.ranking import CURSOR_PATTERN
from outgate.search.time_formats import list_time_formats
from outgate.search.tokenizer import tokenize_text
from outgate.voice.recognition.spoken_forms import spell_cardinal, spell_characters
from tests.support.factories import create_load, create_message
from tests.support.search import create_indexed_file, list_highlighted_parts

property_settings = settings(
    max_examples=150,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)

SYNTAX = [*"\"'“”-—\\:*&|!()%_#@$,./ ", "<->", " -", ":*"]
WORDS = [
    "chassis",
    "chasis",
    "B/L",
    "DR-1001",
    "MSKU",
    "123456",
    "7",
    "1,250.00",
    "提单",
    "ﬁ",
    "İ",
    "½",
    "a ",
    "oh ",
    "double ",
    "twenty ",
    "hundred ",
    "pm",
]
fragments = st.sampled_from(SYNTAX + WORDS) | st.text(max_size=4)
texts = st.lists(fragments, max_size=10).map("".join)
storable_texts = texts.filter(lambda text: "\x00" not in text)
filters = st.builds("{}:{}".format, st.sampled_from(FilterName), texts)
queries = st.lists(texts | filters, max_size=3).map(" ".join)

CAMION_PATTERNS = frozenset([(Expansion(frozenset(["camion"])),)])
camion_spellings = st.sampled_from(
    ["camion", "CAMIÓN", "camio\u0301n", "camion\u0303\u0301", "𝐜amion"]
)
separators = st.lists(
    st.sampled_from(["🚛", "👩🏽‍🔧", "🇺🇸", "❤️", " e\u0301 ", " ß ", " ﬁ ", "提", ", "]),
    min_size=1,
    max_size=8,
).map("".join)


def test_no_query_causes_a_server_error(search, channel, user):
    for _ in range(4):
        create_message(channel, user, " ".join(WORDS))
    create_indexed_file(channel, user, "B-L.pdf", WORDS)
    create_load(user.org)
    paths = st.sampled_from(["/search", "/search/counts", "/search/suggestions"])

    @settings(property_settings, max_examples=400)
    @given(queries, st.sampled_from(SearchType), paths)
    def check_query(query, search_type, path):
        assert search.get_response(query, search_type, path).status_code in (200, 422)

    check_query()


@settings(property_settings, max_examples=50)
@given(st.from_regex(CURSOR_PATTERN) | st.text())
def test_no_cursor_causes_a_server_error(search, cursor):
    assert search.get_response("4471", cursor=cursor).status_code in (200, 422)


@property_settings
@given(storable_texts.filter(lambda text: tokenize_text(fold_characters(text))))
def test_any_text_is_found_by_quoting_it(search, channel, user, text):
    body = "".join(character for character in text if character not in '"“”„‟«»＂')
    message = create_message(channel, user, body)

    assert str(message.id) in search.list_ids(f'"{body}"', limit=100)


@property_settings
@given(st.from_regex(r"[a-z]{3}u", fullmatch=True), st.from_regex(r"[0-9]{4,7}", fullmatch=True))
def test_spelled_container_is_read_as_its_owner_code_and_digits(owner_code, digits):
    terms = parse_query(spell_characters(owner_code + digits)).terms

    assert [term.text for term in terms] == [owner_code, digits]


@property_settings
@given(st.integers(100, 99_999), st.sampled_from(["", "and"]))
def test_spoken_cardinal_is_read_as_its_digits(number, conjunction):
    terms = parse_query(spell_cardinal(number, conjunction)).terms

    assert [term.text for term in terms] == [str(number)]


@property_settings
@given(st.times())
def test_twelve_hour_time_has_its_twenty_four_hour_format(time):
    assert (f"{time:%H}", f"{time:%M}") in list_time_formats([f"{time:%I:%M}", f"{time:%p}"])


@property_settings
@given(st.lists(st.tuples(separators, camion_spellings), min_size=1, max_size=5))
def test_offsets_select_exactly_the_matches_in_utf16(parts):
    text = "".join(separator + spelling for separator, spelling in parts)

    highlighted = highlight_text(text, CAMION_PATTERNS).model_dump()

    assert list_highlighted_parts(highlighted) == [spelling for _, spelling in parts]


@property_settings
@given(separators, camion_spellings, st.integers(1, 40))
def test_offsets_stay_right_when_a_snippet_is_cut(separator, spelling, repeat_count):
    text = separator * repeat_count + spelling + separator * repeat_count

    assert list_highlighted_parts(build_snippet(text, CAMION_PATTERNS).model_dump()) == [spelling]


@property_settings
@given(texts)
def test_highlights_are_ordered_and_never_separate_an_accent(text):
    patterns = [
        (Expansion(frozenset([token.text])),) for token in tokenize_text(fold_characters(text))
    ]

    highlights = highlight_text(text, frozenset(patterns)).highlights

    offsets = [offset for highlight in highlights for offset in (highlight.start, highlight.end)]
    remainders = [text.encode("utf-16-le")[2 * offset :].decode("utf-16-le") for offset in offsets]
    assert offsets == sorted(set(offsets))
    assert not any(unicodedata.combining(remainder[0]) for remainder in remainders if remainder)


@property_settings
@given(texts)
def test_words_get_the_same_highlights_when_the_whole_text_is_tokenized(text):
    phrase = (Expansion(frozenset(["b"])), Expansion(frozenset(["l"])))
    word_patterns = frozenset([phrase, (Expansion(frozenset(), prefix="chas"),)])
    absent_number = (Expansion(frozenset(["#absent1"])),)

    expected = highlight_text(text, word_patterns | {absent_number})

    assert highlight_text(text, word_patterns) == expected
