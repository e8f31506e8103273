"""Reads the text of a photographed or scanned page with Tesseract."""

import logging
import os
import re
import time
from dataclasses import dataclass

import numpy
import pytesseract
from PIL import Image, ImageFilter, ImageOps

logger = logging.getLogger(__name__)

OCR_EDGE_PIXELS = 2048
PAGE_TIMEOUT_SECONDS = 60
PAGE_ANGLES = (0, 90, 270, 180)
BACKGROUND_BLUR_RADIUS = 30
SKEW_SAMPLE_EDGE_PIXELS = 600
# Ordered by magnitude, so that a tie leaves the page unrotated.
SKEW_ANGLES = sorted((step / 2 for step in range(-20, 21)), key=abs)
# Mode 11 finds sparse text in any order, which suits forms.
TESSERACT_OPTIONS = "--psm 11"

HIGH_CONFIDENCE = 80
LOW_CONFIDENCE = 50
MIN_LEGIBLE_WORD_COUNT = 5
CODE_PATTERN = re.compile(r"[A-Z]{3}|[0-9]")

# Tesseract's own threads would compete with the other worker processes.
os.environ.setdefault("OMP_THREAD_LIMIT", "1")


@dataclass(frozen=True)
class Word:
    text: str
    # From 0 to 100.
    confidence: float


def recognize_text(image: Image.Image) -> str:
    """Read a page, trying each quarter turn until one is legible.

    A phone that is held flat over paper cannot sense which way is up, so EXIF is often wrong.
    """
    deadline = time.monotonic() + PAGE_TIMEOUT_SECONDS
    page = _remove_shadows(image.convert("L"))
    best_words: list[Word] = []
    try:
        for angle in PAGE_ANGLES:
            words = _run_tesseract(_correct_skew(page.rotate(angle, expand=True)), deadline)
            best_words = max(best_words, words, key=_count_confident_words)
            if _is_legible(words):
                break
    except TimeoutError as error:
        logger.warning("OCR stopped: %s", error)
    return " ".join(word.text for word in best_words if not _is_noise(word))


def _run_tesseract(page: Image.Image, deadline: float) -> list[Word]:
    # pytesseract passes the page in this format, which takes no time to compress.
    page.format = "BMP"
    try:
        columns = pytesseract.image_to_data(
            page,
            config=TESSERACT_OPTIONS,
            output_type=pytesseract.Output.DICT,
            timeout=deadline - time.monotonic(),
        )
    except pytesseract.TesseractError:
        raise
    except RuntimeError as error:
        # pytesseract reports a timeout with the base class of TesseractError.
        raise TimeoutError(
            f"The page exceeded PAGE_TIMEOUT_SECONDS={PAGE_TIMEOUT_SECONDS}"
        ) from error
    return [word for word in map(Word, columns["text"], columns["conf"]) if word.text.strip()]


def _count_confident_words(words: list[Word]) -> int:
    """Short words do not count, because stray marks are read as one or two characters."""
    return sum(len(word.text) > 2 and word.confidence >= HIGH_CONFIDENCE for word in words)


def _is_legible(words: list[Word]) -> bool:
    return _count_confident_words(words) >= max(MIN_LEGIBLE_WORD_COUNT, len(words) / 3)


def _is_noise(word: Word) -> bool:
    """Codes in capitals and digits are kept, because they score low even when they are right."""
    return word.confidence < LOW_CONFIDENCE and not CODE_PATTERN.search(word.text)


def _remove_shadows(page: Image.Image) -> Image.Image:
    """Divide the page by a blurred copy, which estimates the lighting."""
    background = numpy.asarray(page.filter(ImageFilter.BoxBlur(BACKGROUND_BLUR_RADIUS)))
    brightness = numpy.asarray(page, dtype=numpy.float32) / numpy.maximum(background, 1)
    return Image.fromarray((brightness.clip(0, 1) * 255).astype(numpy.uint8))


def _correct_skew(page: Image.Image) -> Image.Image:
    # The margins are left out, because a dark edge of the frame would outweigh the text.
    sample = ImageOps.invert(ImageOps.crop(page, border=min(page.size) // 10))
    sample.thumbnail((SKEW_SAMPLE_EDGE_PIXELS, SKEW_SAMPLE_EDGE_PIXELS))
    angle = max(SKEW_ANGLES, key=lambda candidate: _measure_row_contrast(sample.rotate(candidate)))
    return page.rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor="white")


def _measure_row_contrast(sample: Image.Image) -> float:
    """The difference between adjacent pixel rows is greatest when the text lines are level."""
    row_sums = numpy.asarray(sample).sum(axis=1, dtype=numpy.float64)
    return float(numpy.square(numpy.diff(row_sums)).sum())
