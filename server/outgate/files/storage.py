"""Keeps each file and its previews in one directory under `FILE_DIRECTORY`."""

import errno
import logging
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import IO
from uuid import uuid4

from gevent import get_hub

from outgate.config import get_settings
from outgate.errors import ErrorCode, UnavailableError
from outgate.files.models import Variant

logger = logging.getLogger(__name__)


def create_storage_key() -> str:
    name = uuid4().hex
    return f"{name[:2]}/{name}"


def get_variant_path(storage_key: str, variant: Variant) -> Path:
    return _get_directory(storage_key) / variant


def write_original(storage_key: str, stream: IO[bytes]) -> None:
    """Copy `stream` to the disk in chunks. A failure leaves no partial file."""
    path = get_variant_path(storage_key, Variant.ORIGINAL)
    stream.seek(0)
    with report_full_disk():
        try:
            path.parent.mkdir(parents=True)
            with path.open("wb") as destination:
                shutil.copyfileobj(stream, destination)
                destination.flush()
                # The phone deletes its copy after the response, so the data must be durable.
                get_hub().threadpool.apply(os.fsync, (destination.fileno(),))
        except OSError:
            delete_variants(storage_key)
            raise


def delete_variants(storage_key: str) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(_get_directory(storage_key))


@contextmanager
def report_full_disk() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        message = "FILE_DIRECTORY or the temporary directory has no free space"
        logger.error(message)
        raise UnavailableError(ErrorCode.STORAGE_FULL, message) from error


def _get_directory(storage_key: str) -> Path:
    return get_settings().file_directory.absolute() / storage_key
