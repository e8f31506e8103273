import errno
import shutil
import sys
import tracemalloc
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from pathlib import Path
from tempfile import SpooledTemporaryFile

import pytest
from PIL import Image
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from outgate.files.routes import MAX_UPLOADS_PER_MINUTE
from outgate.files.validation import MAX_FILE_BYTES
from tests.support.documents import build_pdf, draw_page, encode_image


def test_upload_returns_the_record(upload_file, user):
    content = build_pdf()

    file = upload_file(content, "BOL-4471.pdf").json

    expected = {
        "name": "BOL-4471.pdf",
        "kind": "bol",
        "mime": "application/pdf",
        "sizeBytes": len(content),
        "uploadedBy": user.id,
        "messageId": None,
        "previewState": "pending",
    }
    assert expected.items() <= file.items()


def test_chosen_kind_overrides_the_guess(upload_file):
    assert upload_file(name="BOL-4471.pdf", kind="pod").json["kind"] == "pod"


def test_request_without_a_file_is_refused(client, headers):
    assert client.post("/files", data={"clientId": "1"}, headers=headers).status_code == 422


@pytest.mark.parametrize(
    ("image_format", "expected_mime"),
    [("JPEG", "image/jpeg"), ("PNG", "image/png"), ("HEIF", "image/heic")],
)
def test_type_comes_from_the_content(upload_file, image_format, expected_mime):
    response = upload_file(encode_image(draw_page("POD"), image_format), "scan.pdf")

    assert response.json["mime"] == expected_mime


def test_retry_stores_one_copy(upload_file, list_stored_paths):
    first_file = upload_file(clientId="retry").json

    second_file = upload_file(clientId="retry").json

    assert second_file == first_file
    assert len(list_stored_paths()) == 1


def test_concurrent_retries_store_one_copy(app, upload_file, list_stored_paths):
    def upload_in_thread(_index):
        with app.app_context():
            return upload_file(clientId="retry").json["id"]

    with ThreadPoolExecutor(4) as executor:
        file_ids = set(executor.map(upload_in_thread, range(4)))

    assert len(file_ids) == 1
    assert len(list_stored_paths()) == 1


def test_file_of_exactly_25_mb_is_accepted(upload_file):
    assert upload_file(build_pdf().ljust(MAX_FILE_BYTES)).json["sizeBytes"] == 25 * 1024 * 1024


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 30 * 1024 * 1024])
def test_file_over_25_mb_is_refused(upload_file, list_stored_paths, size_bytes):
    response = upload_file(build_pdf().ljust(size_bytes))

    assert (response.status_code, response.json["error"]["code"]) == (413, "file_too_large")
    assert list_stored_paths() == []


def test_upload_is_not_held_in_memory(client, headers):
    file = FileStorage(BytesIO(build_pdf().ljust(MAX_FILE_BYTES)), "POD.pdf")
    boundary, body = encode_multipart({"clientId": "1", "file": file})
    content_type = f"multipart/form-data; boundary={boundary}"

    tracemalloc.start()
    response = client.post("/files", data=body, content_type=content_type, headers=headers)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == 200
    assert peak_bytes < MAX_FILE_BYTES / 4


def test_empty_file_is_refused(upload_file):
    assert upload_file(b"").json["error"]["code"] == "file_empty"


def test_executable_named_pdf_is_refused(upload_file):
    executable = Path(sys.executable).read_bytes()[:100_000]

    assert upload_file(executable, "POD.pdf").json["error"]["code"] == "file_type_unsupported"


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
@pytest.mark.parametrize("fraction", [0.1, 0.7])
def test_truncated_image_is_refused(upload_file, image_format, fraction):
    content = encode_image(draw_page("Proof of delivery"), image_format)

    response = upload_file(content[: int(len(content) * fraction)])

    assert response.json["error"]["code"] == "image_damaged"


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("height", [10_001, 20_001])
def test_image_over_100_megapixels_is_refused(upload_file, height):
    content = encode_image(Image.new("1", (10_000, height)), "PNG")

    assert upload_file(content).json["error"]["code"] == "image_too_large"


@pytest.mark.parametrize(
    ("owner", "function_name"), [(shutil, "copyfileobj"), (SpooledTemporaryFile, "write")]
)
def test_full_disk_is_reported_and_leaves_no_file(
    upload_file, list_stored_paths, monkeypatch, owner, function_name
):
    def raise_no_space(*_arguments):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(owner, function_name, raise_no_space)

    response = upload_file()

    assert response.json["error"]["code"] == "storage_full"
    assert list_stored_paths() == []


def test_uploads_are_rate_limited_for_each_user(client, headers, teammate_headers):
    for _ in range(MAX_UPLOADS_PER_MINUTE):
        client.post("/files", headers=headers)

    assert client.post("/files", headers=headers).status_code == 429
    assert client.post("/files", headers=teammate_headers).status_code == 422
