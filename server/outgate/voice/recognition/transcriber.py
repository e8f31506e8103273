"""Splits an audio stream into utterances and reports their partial and final text."""

from collections import deque
from typing import Protocol

from outgate.voice.recognition.activity import (
    FRAME_BYTES,
    FRAME_MS,
    VoiceActivityDetector,
)
from outgate.voice.recognition.interface import RecognitionResult, ResultKind, ResultListener

# The silence kept before and after speech, which holds its quiet first and last sounds.
PADDING_FRAME_COUNT = 300 // FRAME_MS
MAX_UTTERANCE_FRAME_COUNT = 20_000 // FRAME_MS
MIN_SNR_DB = 15


class UtteranceDecoder(Protocol):
    is_load_expected: bool

    def add_vendors(self, names: list[str]) -> None: ...

    def decode_partial(self, pcm: bytes) -> str:
        """Append audio to the current utterance and return its text so far."""

    def decode_final(self, pcm: bytes) -> str:
        """Decode a whole utterance, independently of its partial text."""

    def end_utterance(self) -> None: ...


class Transcriber:
    def __init__(self, decoder: UtteranceDecoder, listener: ResultListener) -> None:
        self._decoder = decoder
        self._listener = listener
        self._detector = VoiceActivityDetector()
        self._unframed_pcm = b""
        self._leading_frames: deque[bytes] = deque(maxlen=PADDING_FRAME_COUNT)
        self._utterance_frames: list[bytes] = []
        self._partial_text = ""
        self._final_text: str | None = None

    def add_audio(self, pcm: bytes) -> None:
        self._unframed_pcm += pcm
        while len(self._unframed_pcm) >= FRAME_BYTES:
            self._add_frame(self._unframed_pcm[:FRAME_BYTES])
            self._unframed_pcm = self._unframed_pcm[FRAME_BYTES:]

    def finish_utterance(self) -> None:
        if not self._utterance_frames:
            return
        text = self._decode_final_text()
        frames, self._utterance_frames = self._utterance_frames, []
        self._partial_text = ""
        self._decoder.end_utterance()
        if text and self._detector.estimate_snr_db(frames) < MIN_SNR_DB:
            self._listener(RecognitionResult(ResultKind.TOO_NOISY))
        self._listener(RecognitionResult(ResultKind.FINAL, text))

    def _add_frame(self, frame: bytes) -> None:
        self._detector.add_frame(frame)
        if not self._utterance_frames:
            self._leading_frames.append(frame)
            if self._detector.has_speech_started:
                self._extend_utterance(list(self._leading_frames))
                self._leading_frames.clear()
        elif (
            self._detector.has_speech_ended
            or len(self._utterance_frames) >= MAX_UTTERANCE_FRAME_COUNT
        ):
            self.finish_utterance()
        elif self._detector.silent_frame_count <= PADDING_FRAME_COUNT:
            self._extend_utterance([frame])
        else:
            # Decoding during the closing silence keeps its duration out of the latency.
            self._decode_final_text()

    def _decode_final_text(self) -> str:
        if self._final_text is None:
            self._final_text = self._decoder.decode_final(b"".join(self._utterance_frames))
        return self._final_text

    def _extend_utterance(self, frames: list[bytes]) -> None:
        self._utterance_frames += frames
        self._final_text = None
        text = self._decoder.decode_partial(b"".join(frames))
        if text and text != self._partial_text:
            self._partial_text = text
            self._listener(RecognitionResult(ResultKind.PARTIAL, text))
