"""Keeps each file and its previews in one directory under `FILE_DIRECTORY`."""

import errno
import logging
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from pathlib import Path
from typing import IO
from uuid import uuid4

from gevent import get_hub

from outgate.config import get_settings
from outgate.errors import ErrorCode, UnavailableError
from outgate.files.models import Variant

logger = logging.getLogger(__name__)

# Holds an empty marker for each directory whose FileRecord may not have been committed.
MARKER_DIRECTORY_NAME = "pending"


def create_storage_key() -> str:
    return _build_storage_key(uuid4().hex)


def get_variant_path(storage_key: str, variant: Variant) -> Path:
    return _get_directory(storage_key) / variant


def write_original(storage_key: str, stream: IO[bytes]) -> None:
    """Copy `stream` to the disk in chunks. A failure leaves no partial file."""
    path = get_variant_path(storage_key, Variant.ORIGINAL)
    stream.seek(0)
    with report_full_disk():
        try:
            _create_pending_marker(storage_key)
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
    clear_pending_marker(storage_key)


def clear_pending_marker(storage_key: str) -> None:
    _get_marker_path(storage_key).unlink(missing_ok=True)


def list_pending_keys(created_before: datetime) -> list[str]:
    return [
        _build_storage_key(marker.name)
        for marker in _get_directory(MARKER_DIRECTORY_NAME).glob("[0-9a-f]*")
        if marker.stat().st_mtime < created_before.timestamp()
    ]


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


def _build_storage_key(name: str) -> str:
    return f"{name[:2]}/{name}"


def _create_pending_marker(storage_key: str) -> None:
    path = _get_marker_path(storage_key)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.touch()


def _get_marker_path(storage_key: str) -> Path:
    return _get_directory(MARKER_DIRECTORY_NAME) / Path(storage_key).name


def _get_directory(relative_path: str) -> Path:
    return get_settings().file_directory.absolute() / relative_path
