from hypothesis import given, settings
from hypothesis import strategies as st

from outgate.messages.schemas import MAX_BODY_LENGTH
from outgate.voice.recognition.interface import ResultKind
from outgate.voice.transcript_messages import HEADING, build_message_bodies
from tests.support.factories import build_auth_headers


def test_partial_text_is_emitted_but_not_posted(voice):
    voice.recognizer.emit_result(ResultKind.PARTIAL, "What's")

    [payload] = voice.socket.list_payloads("voice:transcript")
    assert (payload["text"], payload["isFinal"]) == ("What's", False)
    assert voice.socket.list_payloads("message:new") == []


def test_final_text_is_posted_as_the_users_message(voice, user):
    voice.recognizer.emit_result(ResultKind.FINAL, "What's stuck?")

    [message] = voice.socket.list_payloads("message:new")
    assert (message["authorId"], message["body"]) == (user.id, "What's stuck?")


def test_utterance_without_words_is_not_posted(voice):
    voice.recognizer.emit_result(ResultKind.FINAL, "")

    assert voice.socket.list_payloads("message:new") == []


def test_end_saves_the_utterance_in_progress(voice, list_transcripts):
    voice.emit_event("voice:end")
    voice.recognizer.emit_result(ResultKind.FINAL, "What's stuck?")
    voice.recognizer.emit_result(ResultKind.CLOSED)

    assert list_transcripts() == ["Voice transcript\nYou: What's stuck?"]


def test_utterance_decoded_after_the_next_start_is_saved(
    voice, start_voice, user, list_transcripts
):
    voice.emit_event("voice:end")
    start_voice(user)

    voice.recognizer.emit_result(ResultKind.FINAL, "What's stuck?")
    voice.recognizer.emit_result(ResultKind.CLOSED)

    assert list_transcripts() == ["Voice transcript\nYou: What's stuck?"]


def test_utterance_decoded_after_the_next_start_continues_the_saved_transcript(
    voice, start_voice, user, list_transcripts
):
    voice.recognizer.emit_result(ResultKind.FINAL, "What's stuck?")
    voice.emit_event("voice:end")
    start_voice(user)

    voice.recognizer.emit_result(ResultKind.FINAL, "What's at risk?")

    assert list_transcripts() == [
        "Voice transcript\nYou: What's stuck?",
        "Voice transcript, continued\nYou: What's at risk?",
    ]


def test_repeated_end_saves_the_transcript_once(voice, list_transcripts):
    voice.recognizer.emit_result(ResultKind.FINAL, "What's stuck?")
    voice.end_session()

    voice.emit_event("voice:end")

    assert len(list_transcripts()) == 1


def test_empty_transcript_is_not_saved(voice, list_transcripts):
    voice.end_session()

    assert list_transcripts() == []


def test_saved_transcript_is_searchable(voice, client, user):
    voice.recognizer.emit_result(ResultKind.FINAL, "Where is DR-1004?")
    voice.end_session()

    response = client.get(
        "/search?q=transcript dr1004&type=messages", headers=build_auth_headers(user)
    )

    transcript_message = voice.socket.list_payloads("message:new")[-1]
    assert [item["id"] for item in response.json["items"]] == [transcript_message["id"]]


def test_long_transcript_is_split_between_entries(voice, list_transcripts):
    for letter in "ab":
        voice.recognizer.emit_result(ResultKind.FINAL, letter * 2500)

    voice.end_session()

    assert list_transcripts() == [
        f"Voice transcript\nYou: {'a' * 2500}",
        f"Voice transcript, continued\nYou: {'b' * 2500}",
    ]


@settings(derandomize=True, deadline=None, max_examples=30)
@given(word_counts=st.lists(st.integers(1, 1100), max_size=6))
def test_bodies_keep_every_word_within_the_length_limit(word_counts):
    lines = ["DR-1004 " * word_count for word_count in word_counts]

    bodies = build_message_bodies(lines, HEADING)

    assert all(len(body) <= MAX_BODY_LENGTH for body in bodies)
    assert sum(body.count("DR-1004") for body in bodies) == sum(word_counts)
