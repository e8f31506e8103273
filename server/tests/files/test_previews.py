from io import BytesIO

import pytest
from PIL import Image

from tests.support.documents import build_pdf, draw_marked_image, encode_image
from tests.support.jobs import run_pending_jobs


def assert_upright_jpeg(response):
    image = Image.open(BytesIO(response.data))
    quarters = image.convert("L").resize((2, 2), Image.Resampling.BOX).tobytes()
    assert (response.mimetype, image.format) == ("image/jpeg", "JPEG")
    assert image.width < image.height
    assert [brightness < 128 for brightness in quarters] == [True, False, False, False]
    assert not image.getexif()


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize("orientation", range(1, 9))
def test_thumbnail_is_upright(upload_file, download_thumbnail, image_format, orientation):
    file = upload_file(encode_image(draw_marked_image(), image_format, orientation)).json

    run_pending_jobs()

    assert (file["width"], file["height"]) == (600, 800)
    assert_upright_jpeg(download_thumbnail(file))


@pytest.mark.parametrize("mode", ["1", "L", "LA", "P", "RGBA"])
def test_png_thumbnail_is_upright_in_each_color_mode(upload_file, download_thumbnail, mode):
    file = upload_file(encode_image(draw_marked_image().convert(mode), "PNG", orientation=6)).json

    run_pending_jobs()

    assert_upright_jpeg(download_thumbnail(file))


@pytest.mark.parametrize(
    ("mode", "color", "expected_pixel"),
    [("RGBA", (0, 0, 0, 0), (255, 255, 255)), ("I;16", 32768, (128, 128, 128))],
)
def test_thumbnail_keeps_the_visible_color(
    upload_file, download_thumbnail, mode, color, expected_pixel
):
    file = upload_file(encode_image(Image.new(mode, (50, 50), color), "PNG")).json

    run_pending_jobs()

    assert Image.open(BytesIO(download_thumbnail(file).data)).getpixel((0, 0)) == expected_pixel


@pytest.mark.parametrize("orientation", range(1, 9))
def test_heic_photo_is_viewed_as_an_upright_jpeg(client, upload_file, get_file, orientation):
    file = upload_file(encode_image(draw_marked_image(), "HEIF", orientation), "IMG_1.HEIC").json

    run_pending_jobs()

    assert_upright_jpeg(client.get(get_file(file)["viewUrl"]))


def test_heic_photo_has_no_view_url_before_its_preview(upload_file, get_file):
    file = upload_file(encode_image(draw_marked_image(), "HEIF")).json

    assert get_file(file)["viewUrl"] is None


def test_ready_preview_is_published_with_its_message(send_file, socket, channel):
    send_file(channel, build_pdf("First page", "Second page"))

    run_pending_jobs()

    file = socket.list_payloads("message:update")[0]["files"][0]
    expected = {"previewState": "ready", "pageCount": 2, "width": 612, "height": 792}
    assert expected.items() <= file.items()


def test_pdf_thumbnail_has_the_shape_of_the_first_page(upload_file, download_thumbnail):
    file = upload_file(build_pdf()).json

    run_pending_jobs()

    assert Image.open(BytesIO(download_thumbnail(file).data)).size == (495, 640)


@pytest.mark.parametrize(
    ("content", "expected_state"),
    [(build_pdf(is_encrypted=True), "password_protected"), (b"%PDF-1.4\ndamaged", "unavailable")],
    ids=["encrypted", "damaged"],
)
def test_pdf_that_cannot_be_rendered_is_stored_and_listed(
    client, headers, send_file, get_file, channel, load, content, expected_state
):
    send_file(channel, content, loadId=load.id)

    run_pending_jobs()

    [file] = client.get(f"/loads/{load.id}", headers=headers).json["files"]
    assert file["previewState"] == expected_state
    assert client.get(get_file(file)["url"]).data == content
