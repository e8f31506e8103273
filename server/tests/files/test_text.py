import pytest
from PIL import Image, ImageChops

from outgate.extensions import db
from outgate.files.models import FileRecord
from outgate.files.text_extraction import MAX_TEXT_PAGE_COUNT
from tests.support.documents import build_pdf, draw_page, encode_image
from tests.support.jobs import run_pending_jobs

POD_LINES = ("PROOF OF DELIVERY", "Container MSKU 123456 7", "Received in good order, door 14")


@pytest.fixture
def extract_texts(upload_file):
    def upload_and_process(content):
        file_id = upload_file(content).json["id"]
        run_pending_jobs()
        return {page.page_number: page.text for page in db.session.get(FileRecord, file_id).pages}

    return upload_and_process


def test_pdf_text_is_stored_by_page(extract_texts):
    content = build_pdf("Bill of lading 4471", "", "Seal 88213")

    assert extract_texts(content) == {1: "Bill of lading 4471", 3: "Seal 88213"}


def test_pages_beyond_the_limit_are_not_read(extract_texts):
    content = build_pdf(*["Terms"] * (MAX_TEXT_PAGE_COUNT + 1))

    assert len(extract_texts(content)) == MAX_TEXT_PAGE_COUNT


def test_scanned_pdf_is_read_with_ocr(extract_texts):
    content = encode_image(draw_page(*POD_LINES), "PDF")

    assert "good order" in extract_texts(content)[1]


@pytest.mark.parametrize("angle", [90, 180, 270])
def test_turned_page_without_an_exif_orientation_is_read(extract_texts, angle):
    content = encode_image(draw_page(*POD_LINES).rotate(angle, expand=True))

    assert "good order" in extract_texts(content)[1]


def test_rotated_and_skewed_photo_with_a_shadow_is_read(extract_texts):
    page = draw_page(*POD_LINES).rotate(7, Image.Resampling.BICUBIC, fillcolor="white")
    shadow = Image.linear_gradient("L").resize(page.size).convert("RGB")
    content = encode_image(ImageChops.multiply(page, shadow), orientation=6)

    assert "good order" in extract_texts(content)[1]


@pytest.mark.parametrize(
    "limit_name", ["ocr.PAGE_TIMEOUT_SECONDS", "text_extraction.MAX_OCR_SECONDS"]
)
def test_ocr_stops_at_its_time_limit(extract_texts, monkeypatch, limit_name):
    monkeypatch.setattr(f"outgate.files.{limit_name}", 1e-9)

    assert extract_texts(encode_image(draw_page(*POD_LINES), "PDF")) == {}


def test_photo_that_names_a_container_suggests_its_load_without_linking(
    send_file, socket, channel, load
):
    send_file(channel, encode_image(draw_page(*POD_LINES)))

    run_pending_jobs()

    file = socket.list_payloads("message:update")[-1]["files"][0]
    assert (file["suggestedLoadId"], file["loadId"]) == (load.id, None)


def test_text_alone_publishes_no_second_update(send_file, socket, channel):
    send_file(channel)

    run_pending_jobs()

    assert len(socket.list_payloads("message:update")) == 1


def test_file_with_a_load_gets_no_suggestion(send_file, get_file, channel, load):
    file = send_file(channel, build_pdf(load.container), loadId=load.id)

    run_pending_jobs()

    assert get_file(file)["suggestedLoadId"] is None


def test_sending_with_a_load_removes_an_earlier_suggestion(upload_file, socket, channel, load):
    file_ids = [upload_file(build_pdf(load.container)).json["id"]]
    run_pending_jobs()

    ack = socket.send_message(channel, fileIds=file_ids, loadId=load.id)

    assert ack["message"]["files"][0]["suggestedLoadId"] is None


def search_file_ids(client, headers, query):
    response = client.get("/search", query_string={"q": query, "type": "files"}, headers=headers)
    return [item["id"] for item in response.json["items"]]


@pytest.mark.parametrize("is_read_before_sending", [True, False])
def test_text_is_searchable(client, headers, upload_file, socket, channel, is_read_before_sending):
    file_ids = [upload_file(build_pdf("Seal 88213")).json["id"]]
    if is_read_before_sending:
        run_pending_jobs()

    socket.send_message(channel, fileIds=file_ids)
    run_pending_jobs()

    assert search_file_ids(client, headers, "88213") == file_ids


@pytest.mark.parametrize("query", ["Peña", "提单", "4471"])
def test_each_part_of_the_name_is_searchable(client, headers, send_file, channel, query):
    file = send_file(channel, name="Peña 提单 4471.pdf")

    assert search_file_ids(client, headers, query) == [file["id"]]
