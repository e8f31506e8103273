"""Decodes photos and renders PDF pages as upright RGB images."""

from pathlib import Path
from typing import IO

from PIL import ExifTags, Image, ImageOps
from pillow_heif import register_heif_opener
from pypdfium2 import PdfPage

MAX_PIXEL_COUNT = 100_000_000
IMAGE_FORMATS = ("JPEG", "PNG", "HEIF")
SIDEWAYS_ORIENTATIONS = (5, 6, 7, 8)
# Pillow and libheif have no common exception type for corrupt data.
DECODE_ERRORS = (EOFError, OSError, RuntimeError, SyntaxError, ValueError)

Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT
register_heif_opener(thumbnails=False)

Size = tuple[int, int]


def open_image(source: Path | IO[bytes]) -> Image.Image:
    return Image.open(source, formats=IMAGE_FORMATS)


def get_upright_size(image: Image.Image) -> Size:
    is_sideways = image.getexif().get(ExifTags.Base.Orientation) in SIDEWAYS_ORIENTATIONS
    return (image.height, image.width) if is_sideways else image.size


def decode_photo(path: Path, max_edge_pixels: int) -> Image.Image:
    with open_image(path) as image:
        # Pillow resizes palette and 1-bit images without smoothing, which breaks small print.
        photo = image if image.mode in ("L", "RGB") else _flatten_on_white(image)
        photo.thumbnail((max_edge_pixels, max_edge_pixels))
        return ImageOps.exif_transpose(photo).convert("RGB")


def render_pdf_page(page: PdfPage, max_edge_pixels: int) -> Image.Image:
    bitmap = page.render(scale=max_edge_pixels / max(page.get_size()))
    image: Image.Image = bitmap.to_pil().convert("RGB")
    return image


def _flatten_on_white(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Conversion clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256)
    foreground = image.convert("RGBA")
    flattened = Image.new("RGB", image.size, "white")
    flattened.paste(foreground, mask=foreground)
    flattened.info["exif"] = image.getexif().tobytes()
    return flattened
