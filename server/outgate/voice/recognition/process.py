"""Runs recognition in a child process, because decoding holds the GIL and would stall sockets.

Under gunicorn, gevent makes these threads greenlets and these pipes cooperative.
"""

import json
import os
import subprocess
import sys
from base64 import b64encode
from collections.abc import Sequence
from contextlib import suppress
from pathlib import Path
from queue import Queue
from threading import Thread
from typing import IO

import outgate
from outgate.voice.recognition.interface import (
    RecognitionResult,
    RecognizerOverloadError,
    ResultKind,
    ResultListener,
    Vocabulary,
)

WORKER_MODULE = "outgate.voice.recognition.worker"
# 30 seconds of the app's 100 ms chunks.
MAX_QUEUED_COMMANDS = 300
EXIT_TIMEOUT_SECONDS = 60


class ProcessRecognizer:
    def __init__(
        self, vocabulary: Vocabulary, listener: ResultListener, worker_module: str = WORKER_MODULE
    ) -> None:
        self._listener = listener
        # None ends the child's input.
        self._commands: Queue[Sequence[object] | None] = Queue()
        self._commands.put(vocabulary)
        self._process = subprocess.Popen(
            [sys.executable, "-m", worker_module],
            cwd=Path(outgate.__file__).parents[1],
            # NumPy's BLAS would start one unused thread for each core.
            env=os.environ | {"OPENBLAS_NUM_THREADS": "1"},
            stdin=subprocess.PIPE,
            stdout=subprocess.PIPE,
        )
        Thread(target=self._write_commands, args=[self._process.stdin], daemon=True).start()
        Thread(target=self._read_results, args=[self._process.stdout], daemon=True).start()

    def add_audio(self, pcm: bytes) -> None:
        if self._commands.qsize() >= MAX_QUEUED_COMMANDS:
            raise RecognizerOverloadError(
                f"Queued audio exceeds MAX_QUEUED_COMMANDS={MAX_QUEUED_COMMANDS}"
            )
        self._commands.put(["add_audio", b64encode(pcm).decode()])

    def add_vendors(self, names: list[str]) -> None:
        self._commands.put(["add_vendors", names])

    def set_load_expected(self, is_expected: bool) -> None:
        self._commands.put(["set_load_expected", is_expected])

    def finish_utterance(self) -> None:
        self._commands.put(["finish_utterance"])

    def close(self) -> None:
        self._commands.put(None)
        Thread(target=self._wait_for_exit, daemon=True).start()

    def _write_commands(self, pipe: IO[bytes]) -> None:
        # _read_results reports a child that has exited.
        with suppress(BrokenPipeError), pipe:
            for command in iter(self._commands.get, None):
                pipe.write(f"{json.dumps(command)}\n".encode())
                pipe.flush()

    def _wait_for_exit(self) -> None:
        """Has its own thread, because a child that stops reading blocks _write_commands."""
        try:
            self._process.wait(EXIT_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            self._process.kill()
            self._process.wait()

    def _read_results(self, pipe: IO[bytes]) -> None:
        try:
            with pipe:
                for line in pipe:
                    kind, text = json.loads(line)
                    self._listener(RecognitionResult(ResultKind(kind), text))
        finally:
            self.close()
            self._listener(RecognitionResult(ResultKind.CLOSED))
