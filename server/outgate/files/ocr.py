"""Reads the text of a photographed or scanned page with Tesseract."""

import logging
import os

import numpy
import pytesseract
from PIL import Image, ImageFilter, ImageOps

logger = logging.getLogger(__name__)

OCR_EDGE_PIXELS = 2048
PAGE_TIMEOUT_SECONDS = 30
BACKGROUND_BLUR_RADIUS = 30
SKEW_SAMPLE_EDGE_PIXELS = 600
# Ordered by magnitude, so that a tie leaves the page unrotated.
SKEW_ANGLES = sorted((step / 2 for step in range(-20, 21)), key=abs)
# Mode 11 finds sparse text in any order, which suits forms.
TESSERACT_OPTIONS = "--psm 11"

# Tesseract's own threads would compete with the other worker processes.
os.environ.setdefault("OMP_THREAD_LIMIT", "1")


def recognize_text(image: Image.Image) -> str:
    """Return an empty string if Tesseract exceeds `PAGE_TIMEOUT_SECONDS`."""
    page = _correct_skew(_remove_shadows(image.convert("L")))
    # pytesseract passes the page in this format, which takes no time to compress.
    page.format = "BMP"
    try:
        text: str = pytesseract.image_to_string(
            page, config=TESSERACT_OPTIONS, timeout=PAGE_TIMEOUT_SECONDS
        )
    except pytesseract.TesseractError:
        raise
    except RuntimeError:
        # pytesseract reports a timeout with the base class of TesseractError.
        logger.warning("OCR exceeded PAGE_TIMEOUT_SECONDS=%s", PAGE_TIMEOUT_SECONDS)
        return ""
    return text


def _remove_shadows(page: Image.Image) -> Image.Image:
    """Divide the page by a blurred copy, which estimates the lighting."""
    background = numpy.asarray(page.filter(ImageFilter.BoxBlur(BACKGROUND_BLUR_RADIUS)))
    brightness = numpy.asarray(page, dtype=numpy.float32) / numpy.maximum(background, 1)
    return Image.fromarray((brightness.clip(0, 1) * 255).astype(numpy.uint8))


def _correct_skew(page: Image.Image) -> Image.Image:
    sample = ImageOps.invert(page)
    sample.thumbnail((SKEW_SAMPLE_EDGE_PIXELS, SKEW_SAMPLE_EDGE_PIXELS))
    angle = max(SKEW_ANGLES, key=lambda candidate: _measure_row_contrast(sample.rotate(candidate)))
    return page.rotate(angle, Image.Resampling.BICUBIC, expand=True, fillcolor="white")


def _measure_row_contrast(sample: Image.Image) -> float:
    """The difference between adjacent pixel rows is greatest when the text lines are level."""
    row_sums = numpy.asarray(sample).sum(axis=1, dtype=numpy.float64)
    return float(numpy.square(numpy.diff(row_sums)).sum())
