"""Writes a file's thumbnail and, for a HEIC photo, its full-size JPEG preview."""

import logging
from dataclasses import dataclass

from PIL import Image
from pypdfium2 import PdfDocument, PdfiumError
from pypdfium2.raw import FPDF_ERR_PASSWORD

from outgate.files.images import decode_photo, render_pdf_page
from outgate.files.models import HEIC_MIME, PDF_MIME, FileRecord, PreviewState, Variant
from outgate.files.storage import get_variant_path

logger = logging.getLogger(__name__)

THUMBNAIL_EDGE_PIXELS = 640
PREVIEW_EDGE_PIXELS = 4096
JPEG_QUALITY = 80


@dataclass(frozen=True)
class PreviewResult:
    state: PreviewState
    width: int | None = None
    height: int | None = None
    page_count: int | None = None


def write_previews(file: FileRecord) -> PreviewResult:
    if file.mime != PDF_MIME:
        return _write_photo_previews(file)
    try:
        return _write_pdf_thumbnail(file)
    except PdfiumError as error:
        if error.err_code == FPDF_ERR_PASSWORD:
            return PreviewResult(PreviewState.PASSWORD_PROTECTED)
        logger.warning("Cannot render file_id=%s: %s", file.id, error)
        return PreviewResult(PreviewState.UNAVAILABLE)


def _write_photo_previews(file: FileRecord) -> PreviewResult:
    path = get_variant_path(file.storage_key, Variant.ORIGINAL)
    if file.mime == HEIC_MIME:
        photo = decode_photo(path, PREVIEW_EDGE_PIXELS)
        _write_jpeg(file, Variant.PREVIEW, photo)
        photo.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    else:
        photo = decode_photo(path, THUMBNAIL_EDGE_PIXELS)
    _write_jpeg(file, Variant.THUMBNAIL, photo)
    return PreviewResult(PreviewState.READY, file.width, file.height, page_count=1)


def _write_pdf_thumbnail(file: FileRecord) -> PreviewResult:
    with PdfDocument(get_variant_path(file.storage_key, Variant.ORIGINAL)) as document:
        first_page = document[0]
        _write_jpeg(file, Variant.THUMBNAIL, render_pdf_page(first_page, THUMBNAIL_EDGE_PIXELS))
        width, height = first_page.get_size()
        return PreviewResult(PreviewState.READY, round(width), round(height), len(document))


def _write_jpeg(file: FileRecord, variant: Variant, image: Image.Image) -> None:
    image.save(get_variant_path(file.storage_key, variant), "JPEG", quality=JPEG_QUALITY)
