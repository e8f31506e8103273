"""An energy-based voice activity detector. pocketsphinx's Endpointer splits speech in noise."""

from collections import deque

import numpy as np

from outgate.voice.recognition.interface import BYTES_PER_SECOND, SAMPLE_RATE_HZ

FRAME_MS = 30
FRAME_BYTES = BYTES_PER_SECOND * FRAME_MS // 1000

OPENING_FRAME_COUNT = 2
CLOSING_FRAME_COUNT = 690 // FRAME_MS
NOISE_WINDOW_FRAME_COUNT = 10_000 // FRAME_MS
NOISE_PERCENTILE = 20
SPEECH_PERCENTILE = 75
SPEECH_MARGIN_DB = 7
# Without a minimum, any sound after digital silence would count as speech.
MIN_LEVEL_DB = 25
# Engine and road noise is strongest, and fluctuates most, below this frequency.
MIN_FREQUENCY_HZ = 150


def compute_level_db(pcm: bytes) -> float:
    """Return the mean power above MIN_FREQUENCY_HZ in decibels, relative to a sample of 1."""
    samples = np.frombuffer(pcm, "<i2")
    first_bin = len(samples) * MIN_FREQUENCY_HZ // SAMPLE_RATE_HZ
    power = 2 * np.sum(np.abs(np.fft.rfft(samples, norm="forward")[first_bin:]) ** 2)
    return max(float(10 * np.log10(power + 1)), MIN_LEVEL_DB)


class VoiceActivityDetector:
    def __init__(self) -> None:
        self._levels_db: deque[float] = deque(maxlen=NOISE_WINDOW_FRAME_COUNT)
        self._speech_frame_count = 0
        self.silent_frame_count = 0

    @property
    def noise_level_db(self) -> float:
        return sorted(self._levels_db)[len(self._levels_db) * NOISE_PERCENTILE // 100]

    @property
    def has_speech_started(self) -> bool:
        return self._speech_frame_count >= OPENING_FRAME_COUNT

    @property
    def has_speech_ended(self) -> bool:
        return self.silent_frame_count >= CLOSING_FRAME_COUNT

    def estimate_snr_db(self, utterance_frames: list[bytes]) -> float:
        levels_db = list(map(compute_level_db, utterance_frames))
        return float(np.percentile(levels_db, SPEECH_PERCENTILE)) - self.noise_level_db

    def add_frame(self, frame: bytes) -> None:
        level_db = compute_level_db(frame)
        self._levels_db.append(level_db)
        is_speech = level_db >= self.noise_level_db + SPEECH_MARGIN_DB
        self._speech_frame_count = self._speech_frame_count + 1 if is_speech else 0
        self.silent_frame_count = 0 if self.has_speech_started else self.silent_frame_count + 1
