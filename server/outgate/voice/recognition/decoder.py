"""Decodes utterances with pocketsphinx and an org's language model."""

from pathlib import Path
from tempfile import TemporaryDirectory

from pocketsphinx import Decoder

from outgate.operators.interpreter.entities import IdentifierIndex
from outgate.voice.recognition.interface import Vocabulary
from outgate.voice.recognition.model_files import write_model_files
from outgate.voice.recognition.pronunciations import pronounce_phrase
from outgate.voice.recognition.word_classes import WordClass, build_name_class
from outgate.voice.recognition.written_text import add_question_mark, format_words

REQUEST_SEARCH = "request"
LOAD_ANSWER_SEARCH = "load_answer"
FINAL_OPTIONS = {"loglevel": "FATAL", "fwdflat": False, "maxhmmpf": 5000}
# One pass over fewer hypotheses, since the final text replaces the partial text.
PARTIAL_OPTIONS = FINAL_OPTIONS | {"bestpath": False, "maxhmmpf": 1000, "topn": 2}


class OrgDecoder:
    """Final text has its own decoder, which normalizes each utterance by its own cepstral mean."""

    def __init__(self, vocabulary: Vocabulary) -> None:
        self.is_load_expected = False
        self._is_in_utterance = False
        self._pending_vendors: WordClass = {}
        self._loads = IdentifierIndex(vocabulary.load_references)
        with TemporaryDirectory() as directory:
            files = write_model_files(vocabulary, Path(directory))
            self._text_by_entry = files.text_by_entry
            self._partial_decoder = Decoder(
                dict=str(files.dictionary_path), lm=str(files.request_model_path), **PARTIAL_OPTIONS
            )
            self._final_decoder = Decoder(dict=str(files.dictionary_path), lm=None, **FINAL_OPTIONS)
            self._final_decoder.add_lm_file(REQUEST_SEARCH, str(files.request_model_path))
            self._final_decoder.add_lm_file(LOAD_ANSWER_SEARCH, str(files.load_answer_model_path))

    def add_vendors(self, names: list[str]) -> None:
        self._pending_vendors = build_name_class(names)
        if not self._is_in_utterance:
            self._add_pending_vendors()

    def decode_partial(self, pcm: bytes) -> str:
        if not self._is_in_utterance:
            self._partial_decoder.start_utt()
            self._is_in_utterance = True
        self._partial_decoder.process_raw(pcm)
        return self._read_text(self._partial_decoder)

    def end_utterance(self) -> None:
        self._partial_decoder.end_utt()
        self._is_in_utterance = False
        self._add_pending_vendors()

    def decode_final(self, pcm: bytes) -> str:
        decoder = self._final_decoder
        decoder.activate_search(LOAD_ANSWER_SEARCH if self.is_load_expected else REQUEST_SEARCH)
        decoder.start_utt()
        decoder.process_raw(pcm, full_utt=True)
        decoder.end_utt()
        self._partial_decoder.set_cmn(decoder.get_cmn())
        return add_question_mark(self._read_text(decoder))

    def _add_pending_vendors(self) -> None:
        """Adding the last word rebuilds each decoder's search, which an utterance must not use."""
        spoken_forms = list(filter(None, self._pending_vendors))
        for number, spoken in enumerate(spoken_forms, start=2):
            entry = f"{{vendor}}({number})"
            self._text_by_entry[entry] = self._pending_vendors[spoken]
            for decoder in (self._partial_decoder, self._final_decoder):
                decoder.add_word(entry, pronounce_phrase(spoken), update=spoken == spoken_forms[-1])
        self._pending_vendors = {}

    def _read_text(self, decoder: Decoder) -> str:
        entries = [segment.word for segment in decoder.seg() or []]
        words = [self._text_by_entry[entry] for entry in entries if entry in self._text_by_entry]
        return format_words(words, self._loads)
