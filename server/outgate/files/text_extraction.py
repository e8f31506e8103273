"""Extracts a file's text by page."""

import logging
import time
from collections.abc import Iterator
from pathlib import Path

from pypdfium2 import PdfDocument, PdfiumError, PdfPage
from pypdfium2.raw import FPDF_PAGEOBJ_TEXT

from outgate.files.images import decode_photo, render_pdf_page
from outgate.files.models import PDF_MIME, FilePage, FileRecord, Variant
from outgate.files.ocr import OCR_EDGE_PIXELS, recognize_text
from outgate.files.storage import get_variant_path
from outgate.schemas import UNSTORABLE_CHARACTER

logger = logging.getLogger(__name__)

MAX_TEXT_PAGE_COUNT = 100
MAX_OCR_PAGE_COUNT = 20
MAX_OCR_SECONDS = 120
MAX_PAGE_TEXT_LENGTH = 20_000
# A scan's text layer is empty, or holds only a fax header or the scanner app's stamp.
MIN_TEXT_LAYER_LENGTH = 200


def extract_pages(file: FileRecord) -> list[FilePage]:
    path = get_variant_path(file.storage_key, Variant.ORIGINAL)
    if file.mime == PDF_MIME:
        texts = list(_read_pdf_pages(path))
    else:
        texts = [recognize_text(decode_photo(path, OCR_EDGE_PIXELS))]
    return [
        FilePage(page_number=page_number, text=text)
        for page_number, text in enumerate(map(_normalize_text, texts), start=1)
        if text
    ]


def _read_pdf_pages(path: Path) -> Iterator[str]:
    ocr_deadline = time.monotonic() + MAX_OCR_SECONDS
    with PdfDocument(path) as document:
        for page_index in range(min(len(document), MAX_TEXT_PAGE_COUNT)):
            allow_ocr = page_index < MAX_OCR_PAGE_COUNT and time.monotonic() < ocr_deadline
            try:
                yield _read_pdf_page(document[page_index], allow_ocr=allow_ocr)
            except PdfiumError as error:
                logger.warning("Cannot read page_index=%s of path=%s: %s", page_index, path, error)
                yield ""


def _read_pdf_page(page: PdfPage, *, allow_ocr: bool) -> str:
    layer_text: str = page.get_textpage().get_text_bounded()
    if allow_ocr and len(layer_text) < MIN_TEXT_LAYER_LENGTH and _has_graphics(page):
        return f"{recognize_text(render_pdf_page(page, OCR_EDGE_PIXELS))} {layer_text}"
    return layer_text


def _has_graphics(page: PdfPage) -> bool:
    return any(page_object.type != FPDF_PAGEOBJ_TEXT for page_object in page.get_objects())


def _normalize_text(text: str) -> str:
    return " ".join(UNSTORABLE_CHARACTER.sub(" ", text).split())[:MAX_PAGE_TEXT_LENGTH]
