"""Checks a file's size and real type before it is stored."""

import os
from dataclasses import dataclass
from http import HTTPStatus
from threading import BoundedSemaphore
from typing import IO

import magic
from gevent import get_hub
from PIL import Image

from outgate.errors import ApiError, ErrorCode, InvalidRequestError
from outgate.files.images import DECODE_ERRORS, MAX_PIXEL_COUNT, Size, get_upright_size, open_image
from outgate.files.models import HEIC_MIME, JPEG_MIME, PDF_MIME, PNG_MIME

MAX_FILE_BYTES = 25 * 1024 * 1024
SIGNATURE_BYTES = 4096

STORED_MIMES_BY_DETECTED_MIME = {
    PDF_MIME: PDF_MIME,
    JPEG_MIME: JPEG_MIME,
    PNG_MIME: PNG_MIME,
    HEIC_MIME: HEIC_MIME,
    "image/heic-sequence": HEIC_MIME,
    "image/heif": HEIC_MIME,
    "image/heif-sequence": HEIC_MIME,
}

# Bounds a process's memory, since a decoded image takes four bytes a pixel.
decode_semaphore = BoundedSemaphore(2)


class FileTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self, size_bytes: int | None) -> None:
        message = f"size_bytes={size_bytes} exceeds MAX_FILE_BYTES={MAX_FILE_BYTES}"
        super().__init__(ErrorCode.FILE_TOO_LARGE, message)


@dataclass(frozen=True)
class FileContent:
    mime: str
    size_bytes: int
    width: int | None = None
    height: int | None = None


def validate_content(stream: IO[bytes]) -> FileContent:
    """Accept a PDF by its signature alone, because another viewer may open what PDFium cannot."""
    size_bytes = _validate_size(stream)
    mime = _detect_mime(stream)
    if mime == PDF_MIME:
        return FileContent(mime, size_bytes)

    # The decoders release the GIL, so in a native thread they do not delay this process's sockets.
    with decode_semaphore:
        result = get_hub().threadpool.apply(_decode_image, (stream,))
    if isinstance(result, InvalidRequestError):
        raise result
    return FileContent(mime, size_bytes, *result)


def _validate_size(stream: IO[bytes]) -> int:
    size_bytes = stream.seek(0, os.SEEK_END)
    if size_bytes == 0:
        raise InvalidRequestError(ErrorCode.FILE_EMPTY, "file has size_bytes=0")
    if size_bytes > MAX_FILE_BYTES:
        raise FileTooLargeError(size_bytes)
    return size_bytes


def _detect_mime(stream: IO[bytes]) -> str:
    stream.seek(0)
    detected_mime = magic.from_buffer(stream.read(SIGNATURE_BYTES), mime=True)
    if detected_mime not in STORED_MIMES_BY_DETECTED_MIME:
        raise InvalidRequestError(
            ErrorCode.FILE_TYPE_UNSUPPORTED, f"mime={detected_mime} is not PDF, JPEG, PNG or HEIC"
        )
    return STORED_MIMES_BY_DETECTED_MIME[detected_mime]


def _decode_image(stream: IO[bytes]) -> Size | InvalidRequestError:
    """Return the error instead of raising it, because gevent logs a thread's exceptions."""
    too_large_error = InvalidRequestError(
        ErrorCode.IMAGE_TOO_LARGE, f"The image exceeds MAX_PIXEL_COUNT={MAX_PIXEL_COUNT}"
    )
    try:
        with open_image(stream) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                return too_large_error
            size = get_upright_size(image)
            # A JPEG then decodes at one eighth of its size, which still reads all of its data.
            image.draft("RGB", (1, 1))
            image.load()
            return size
    except Image.DecompressionBombError:
        return too_large_error
    except DECODE_ERRORS as error:
        return InvalidRequestError(
            ErrorCode.IMAGE_DAMAGED, f"Decoding the image raised {type(error).__name__}"
        )
