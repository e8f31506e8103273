"""The recognizer's child process. It reads commands and writes results, one JSON array a line.

The first line of input is the `Vocabulary`. The process exits at the end of its input, which also
happens when its parent dies.
"""

import json
import sys
from base64 import b64decode
from collections.abc import Callable

from outgate.voice.recognition.decoder import OrgDecoder
from outgate.voice.recognition.interface import RecognitionResult, ResultKind, Vocabulary
from outgate.voice.recognition.transcriber import Transcriber, UtteranceDecoder


def run_worker(create_decoder: Callable[[Vocabulary], UtteranceDecoder]) -> None:
    decoder = create_decoder(Vocabulary(*json.loads(sys.stdin.readline())))
    transcriber = Transcriber(decoder, _write_result)
    _write_result(RecognitionResult(ResultKind.READY))
    for line in sys.stdin:
        match json.loads(line):
            case ["add_audio", pcm_base64]:
                transcriber.add_audio(b64decode(pcm_base64))
            case ["add_vendors", names]:
                decoder.add_vendors(names)
            case ["set_load_expected", is_expected]:
                decoder.is_load_expected = is_expected
            case ["finish_utterance"]:
                transcriber.finish_utterance()
    transcriber.finish_utterance()


def _write_result(result: RecognitionResult) -> None:
    sys.stdout.write(f"{json.dumps(result)}\n")
    sys.stdout.flush()


if __name__ == "__main__":
    run_worker(OrgDecoder)
