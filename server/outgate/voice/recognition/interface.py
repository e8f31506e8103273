"""What a voice session needs from a speech recognizer. Audio is mono, 16-bit little-endian PCM."""

from collections.abc import Callable
from enum import StrEnum, auto
from typing import NamedTuple, Protocol

SAMPLE_RATE_HZ = 16_000
BYTES_PER_SECOND = SAMPLE_RATE_HZ * 2


class Vocabulary(NamedTuple):
    """What users of one org are likely to say. `phrases` contain placeholders such as {load}."""

    phrases: list[str]
    load_references: list[str]
    containers: list[str]
    customers: list[str]
    people: list[str]


class ResultKind(StrEnum):
    READY = auto()
    PARTIAL = auto()
    # Precedes the FINAL of an utterance whose signal-to-noise ratio is too low.
    TOO_NOISY = auto()
    # Its text is empty if the utterance had no words.
    FINAL = auto()
    # The last result, after `close` or a crash.
    CLOSED = auto()


class RecognitionResult(NamedTuple):
    kind: ResultKind
    text: str = ""


class RecognizerOverloadError(Exception):
    """Audio arrives faster than the recognizer decodes it."""


class SpeechRecognizer(Protocol):
    """No method blocks. Results reach the listener in order, on another thread."""

    def add_audio(self, pcm: bytes) -> None: ...

    def add_vendors(self, names: list[str]) -> None:
        """Recognize these names from the next utterance on. Call it at most once."""

    def set_load_expected(self, is_expected: bool) -> None:
        """Favor a load number, as the answer to "Which load?"."""

    def finish_utterance(self) -> None: ...

    def close(self) -> None:
        """Finish the utterance in progress, then release the recognizer."""


ResultListener = Callable[[RecognitionResult], None]
RecognizerFactory = Callable[[Vocabulary, ResultListener], SpeechRecognizer]
