"""Renders paperwork as a PDF or a photo, and stores it as an upload would be stored."""

from datetime import datetime
from io import BytesIO
from uuid import uuid4

import pypdfium2
from fpdf import FPDF
from PIL import Image, ImageChops, ImageOps

from dev.demo_data.documents import DOCUMENT_BUILDERS, Document
from dev.demo_data.loads import build_load_records
from dev.demo_data.people import get_user
from dev.demo_data.transcript import TranscriptFile
from outgate.files.models import FileRecord
from outgate.files.uploads import store_file

HEADER_COLOR = (30, 48, 80)
SIGNATURE_COLOR = (28, 52, 150)
BACKGROUND_COLOR = "#5b5148"


def store_paperwork(entry: TranscriptFile, uploader_id: str, created_at: datetime) -> FileRecord:
    load = next(load for load in build_load_records() if load.reference == entry.load)
    pdf = _render_pdf(DOCUMENT_BUILDERS[entry.document](load))
    content = _render_photo(pdf) if entry.name.endswith(".jpg") else pdf
    file = store_file(
        get_user(uploader_id), BytesIO(content), client_id=uuid4().hex, name=entry.name
    )
    file.created_at = created_at
    return file


def _render_pdf(document: Document) -> bytes:
    pdf = FPDF(format="letter")
    pdf.set_margin(20)
    pdf.add_page()
    pdf.set_text_color(*HEADER_COLOR)
    pdf.set_font("Helvetica", "B", 26)
    pdf.write(12, f"{document.title}\n")
    pdf.set_font("Helvetica", size=14)
    pdf.write(8, f"{document.issuer}\n\n")

    pdf.set_text_color(0)
    pdf.set_draw_color(190)
    with pdf.table(
        borders_layout="HORIZONTAL_LINES",
        col_widths=(1, 2),
        first_row_as_headings=False,
        line_height=12,
        text_align="LEFT",
    ) as table:
        for label, value in document.fields.items():
            table.row([label, value])
    pdf.write(8, f"\n{document.note}\n\n\n")

    with pdf.local_context(text_color=SIGNATURE_COLOR), pdf.rotation(3):
        pdf.set_font("Times", "I", 26)
        pdf.write(12, "R. Alvarez\n")
    pdf.line(pdf.x, pdf.y, pdf.x + 80, pdf.y)
    pdf.write(8, document.signer_role)
    return bytes(pdf.output())


def _render_photo(pdf: bytes) -> bytes:
    """Return a JPEG of the first page, askew and unevenly lit."""
    with pypdfium2.PdfDocument(pdf) as document:
        page = document[0].render(scale=2).to_pil().convert("RGB")
    scene = ImageOps.expand(page, border=70, fill=BACKGROUND_COLOR).rotate(
        1.5, Image.Resampling.BICUBIC, fillcolor=BACKGROUND_COLOR
    )
    lighting = ImageOps.colorize(Image.linear_gradient("L"), "#faf6ec", "#c4c0b8")
    output = BytesIO()
    ImageChops.multiply(scene, lighting.resize(scene.size)).save(output, "JPEG", quality=80)
    return output.getvalue()
