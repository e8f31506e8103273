"""Generates the PDFs and photos that tests upload."""

from io import BytesIO

from PIL import ExifTags, Image, ImageDraw, ImageFont

# The transform that a camera's sensor applies for each EXIF orientation.
SENSOR_TRANSFORMS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}
# A standard security handler whose hashes do not match the empty password.
ENCRYPTION_ENTRIES = (
    f"/Encrypt <</Filter /Standard /V 1 /R 2 /P -4 /O <{'ab' * 32}> /U <{'cd' * 32}>>>"
    f" /ID [<{'01' * 16}> <{'01' * 16}>]"
)


def build_pdf(*page_texts, is_encrypted=False):
    page_texts = page_texts or ["Proof of delivery"]
    page_references = " ".join(f"{4 + 2 * index} 0 R" for index in range(len(page_texts)))
    objects = [
        "<</Type /Catalog /Pages 2 0 R>>",
        f"<</Type /Pages /Kids [{page_references}] /Count {len(page_texts)}>>",
        "<</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>",
    ]
    for text in page_texts:
        content = f"BT /F1 12 Tf 72 720 Td ({text}) Tj ET"
        objects += [
            "<</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792]"
            f" /Resources <</Font <</F1 3 0 R>>>> /Contents {len(objects) + 2} 0 R>>",
            f"<</Length {len(content)}>>\nstream\n{content}\nendstream",
        ]

    body = "%PDF-1.4\n"
    offset_table = f"xref\n0 {len(objects) + 1}\n0000000000 65535 f \n"
    for number, definition in enumerate(objects, start=1):
        offset_table += f"{len(body):010} 00000 n \n"
        body += f"{number} 0 obj\n{definition}\nendobj\n"
    encryption = ENCRYPTION_ENTRIES if is_encrypted else ""
    trailer = f"trailer\n<</Size {len(objects) + 1} /Root 1 0 R {encryption}>>\n"
    return f"{body}{offset_table}{trailer}startxref\n{len(body)}\n%%EOF\n".encode()


def draw_marked_image():
    """Draw a white portrait image whose top left quarter is black."""
    image = Image.new("RGB", (600, 800), "white")
    image.paste("black", (0, 0, 300, 400))
    return image


def draw_page(*lines):
    page = Image.new("RGB", (900, 1200), "white")
    font = ImageFont.load_default(34)
    ImageDraw.Draw(page).multiline_text((90, 200), "\n".join(lines), "black", font, spacing=30)
    return page


def encode_image(image, image_format="JPEG", orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    if orientation in SENSOR_TRANSFORMS:
        image = image.transpose(SENSOR_TRANSFORMS[orientation])
    stream = BytesIO()
    image.save(stream, image_format, exif=exif.tobytes())
    return stream.getvalue()
