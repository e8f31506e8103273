"""Runs synthesized speech through the real child process."""

from queue import Queue

import pytest

from benchmarks.voice.audio import build_recording, synthesize_speech
from outgate.voice.recognition import process
from outgate.voice.recognition.interface import (
    BYTES_PER_SECOND,
    RecognitionResult,
    RecognizerOverloadError,
    ResultKind,
    Vocabulary,
)
from outgate.voice.recognition.process import MAX_QUEUED_COMMANDS, ProcessRecognizer

RESULT_TIMEOUT_SECONDS = 120
PIPE_OVERFLOW_BYTES = 2 * 1024 * 1024
VOCABULARY = Vocabulary(
    phrases=[],
    load_references=[f"DR-{number}" for number in range(1001, 1041)],
    containers=[],
    customers=["Bluefin Foods"],
    people=[],
)


@pytest.fixture
def results():
    return Queue()


@pytest.fixture
def unresponsive_recognizer(results, monkeypatch):
    monkeypatch.setattr(process, "EXIT_TIMEOUT_SECONDS", 0)
    recognizer = ProcessRecognizer(VOCABULARY, results.put, "tests.voice.unresponsive_worker")
    yield recognizer
    recognizer.close()


def recognize_audio(pcm, vocabulary=VOCABULARY):
    results = Queue()
    recognizer = ProcessRecognizer(vocabulary, results.put)
    recognizer.add_audio(pcm)
    recognizer.close()
    return list_final_texts(results)


def list_final_texts(results):
    last_result = RecognitionResult(ResultKind.CLOSED)
    received_results = iter(lambda: results.get(timeout=RESULT_TIMEOUT_SECONDS), last_result)
    return [result.text for result in received_results if result.kind == ResultKind.FINAL]


def record_speech(text):
    return build_recording(synthesize_speech(text))


@pytest.mark.parametrize(
    ("speech", "expected_text"),
    [
        ("where is load ten twenty three", "Where is load DR-1023?"),
        ("where is load ten seventy two", "Where is load 1072?"),
        ("how much does bluefin foods owe", "How much does Bluefin Foods owe?"),
    ],
)
def test_speech_is_transcribed_in_written_form(speech, expected_text):
    assert recognize_audio(record_speech(speech)) == [expected_text]


def test_close_finishes_the_utterance_in_progress():
    pcm_without_trailing_silence = record_speech("what's at risk")[:-BYTES_PER_SECOND]

    assert recognize_audio(pcm_without_trailing_silence) == ["What's at risk?"]


def test_org_without_records_is_transcribed():
    texts = recognize_audio(record_speech("what's stuck"), Vocabulary([], [], [], [], []))

    assert texts == ["What's stuck?"]


@pytest.mark.parametrize("offset", [0, BYTES_PER_SECOND], ids=["before_speech", "during_speech"])
def test_added_vendor_is_recognized_in_the_next_utterance(results, offset):
    pcm = record_speech("what's at risk") + record_speech("approve the tidewell chassis bill")
    vocabulary = VOCABULARY._replace(phrases=["approve the {vendor} bill"])
    recognizer = ProcessRecognizer(vocabulary, results.put)

    recognizer.add_audio(pcm[:offset])
    recognizer.add_vendors(["Bluewake Lines", "Tidewell Chassis", "海运"])
    recognizer.add_audio(pcm[offset:])
    recognizer.close()

    assert list_final_texts(results) == ["What's at risk?", "Approve the Tidewell Chassis bill"]


def test_crash_is_reported_as_closed(results):
    ProcessRecognizer(VOCABULARY, results.put, worker_module="outgate.voice.missing_module")

    assert results.get(timeout=RESULT_TIMEOUT_SECONDS).kind == ResultKind.CLOSED


def test_close_kills_a_child_that_does_not_read_its_input(unresponsive_recognizer, results):
    unresponsive_recognizer.add_audio(bytes(PIPE_OVERFLOW_BYTES))

    unresponsive_recognizer.close()

    assert results.get(timeout=RESULT_TIMEOUT_SECONDS).kind == ResultKind.CLOSED


def test_audio_past_the_queue_limit_is_refused(unresponsive_recognizer):
    chunks = [bytes(BYTES_PER_SECOND // 10)] * MAX_QUEUED_COMMANDS * 10

    with pytest.raises(RecognizerOverloadError):
        list(map(unresponsive_recognizer.add_audio, chunks))
