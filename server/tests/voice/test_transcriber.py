import numpy as np
import pytest

from outgate.voice.recognition.interface import SAMPLE_RATE_HZ, ResultKind
from outgate.voice.recognition.transcriber import Transcriber

NOISE_DB = 40
SPEECH_DB = 70


class FakeDecoder:
    def decode_partial(self, pcm):
        return "What's"

    def end_utterance(self):
        pass

    def decode_final(self, pcm):
        return "What's stuck?"


def generate_sound(seconds, level_db):
    samples = np.random.default_rng(0).standard_normal(int(seconds * SAMPLE_RATE_HZ))
    return (samples * 10 ** (level_db / 20)).astype("<i2").tobytes()


@pytest.fixture
def result_kinds():
    return []


@pytest.fixture
def transcriber(result_kinds):
    transcriber = Transcriber(FakeDecoder(), lambda result: result_kinds.append(result.kind))
    transcriber.add_audio(generate_sound(1, NOISE_DB))
    return transcriber


def test_steady_noise_starts_no_utterance(transcriber, result_kinds):
    transcriber.add_audio(generate_sound(5, NOISE_DB))
    transcriber.finish_utterance()

    assert result_kinds == []


def test_silence_after_speech_finishes_the_utterance(transcriber, result_kinds):
    transcriber.add_audio(generate_sound(1, SPEECH_DB) + generate_sound(0.8, NOISE_DB))

    assert result_kinds == [ResultKind.PARTIAL, ResultKind.FINAL]


def test_short_pause_does_not_finish_the_utterance(transcriber, result_kinds):
    transcriber.add_audio(2 * (generate_sound(1, SPEECH_DB) + generate_sound(0.5, NOISE_DB)))

    assert result_kinds == [ResultKind.PARTIAL]


def test_utterance_is_finished_at_its_maximum_length(transcriber, result_kinds):
    transcriber.add_audio(22 * (generate_sound(0.7, SPEECH_DB) + generate_sound(0.3, NOISE_DB)))

    assert result_kinds.count(ResultKind.FINAL) == 1


@pytest.mark.parametrize(("snr_db", "is_too_noisy"), [(11, True), (19, False)])
def test_noise_is_reported_below_15_db(transcriber, result_kinds, snr_db, is_too_noisy):
    transcriber.add_audio(generate_sound(1, NOISE_DB + snr_db))

    transcriber.finish_utterance()

    assert (ResultKind.TOO_NOISY in result_kinds) == is_too_noisy
