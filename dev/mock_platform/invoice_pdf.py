"""Renders an invoice as a PDF with a text layer. Lengths are in points."""

from datetime import date

from fpdf import FPDF, FontFace

from dev.mock_platform.store import MockOrg
from outgate.carrier_platform.accounting_records import Charge, Invoice
from outgate.operators.formatting import format_date, format_money

MARGIN = 54
BANNER_HEIGHT = 112
BRAND_COLOR = (23, 47, 94)
TEXT_COLOR = (17, 24, 39)
LABEL_COLOR = (100, 110, 128)
FILL_COLOR = (236, 240, 247)
WHITE = (255, 255, 255)
LABEL_STYLE = FontFace(emphasis="BOLD", size_pt=8, color=LABEL_COLOR)


def render_invoice(org: MockOrg, invoice: Invoice, charges: list[Charge]) -> bytes:
    load = org.loads[invoice.load_id].record
    customer = org.customers.get(invoice.customer_id)
    pdf = FPDF(unit="pt", format="letter")
    pdf.set_title(f"Invoice {invoice.number}")
    pdf.set_margin(MARGIN)
    pdf.add_page()
    _draw_banner(pdf, org.name, invoice.number)
    _draw_fields(
        pdf,
        {
            "BILL TO": customer.name if customer else invoice.customer_id,
            "INVOICE DATE": _format_full_date(invoice.issued_on),
            "DUE DATE": _format_full_date(invoice.due_on),
        },
    )
    _draw_fields(
        pdf, {"LOAD": load["reference"], "CONTAINER": load["container"], "LANE": load["lane"]}
    )
    _draw_charges(pdf, invoice, charges)
    pdf.ln(32)
    pdf.set_text_color(*LABEL_COLOR)
    pdf.cell(
        text=f"Please include {invoice.number} with your payment. Thank you for your business."
    )
    return bytes(pdf.output())


def _draw_banner(pdf: FPDF, org_name: str, invoice_number: str) -> None:
    pdf.set_fill_color(*BRAND_COLOR)
    pdf.rect(0, 0, pdf.w, BANNER_HEIGHT, style="F")
    pdf.set_text_color(*WHITE)
    for top, style, size, left_text, right_text in [
        (38, "B", 22, org_name, "INVOICE"),
        (68, "", 11, "Container drayage", invoice_number),
    ]:
        pdf.set_font("helvetica", style, size)
        pdf.set_y(top)
        pdf.cell(text=_encode_text(left_text))
        pdf.cell(0, text=right_text, align="R")
    pdf.set_fill_color(*WHITE)
    pdf.set_text_color(*TEXT_COLOR)
    pdf.set_y(BANNER_HEIGHT + 36)


def _draw_fields(pdf: FPDF, values_by_label: dict[str, str]) -> None:
    with pdf.table(borders_layout="NONE", headings_style=LABEL_STYLE, line_height=16) as table:
        table.row(list(values_by_label))
        table.row([_encode_text(value) for value in values_by_label.values()])
    pdf.ln(22)


def _draw_charges(pdf: FPDF, invoice: Invoice, charges: list[Charge]) -> None:
    pdf.set_draw_color(*FILL_COLOR)
    with pdf.table(
        borders_layout="HORIZONTAL_LINES",
        col_widths=(3, 1),
        headings_style=LABEL_STYLE,
        line_height=16,
        padding=(8, 3),
        text_align=("LEFT", "RIGHT"),
    ) as table:
        table.row(["DESCRIPTION", "AMOUNT"])
        for charge in charges:
            table.row([_encode_text(charge.description), format_money(charge.amount_cents)])
        for payment in invoice.payments:
            description = f"Payment received {_format_full_date(payment.received_on)}"
            table.row([description, format_money(-payment.amount_cents)])
        style = FontFace(emphasis="BOLD", size_pt=13, color=BRAND_COLOR, fill_color=FILL_COLOR)
        table.row(["Total due", format_money(invoice.balance_cents)], style=style)


def _format_full_date(day: date) -> str:
    return f"{format_date(day)}, {day.year}"


def _encode_text(text: str) -> str:
    """The built-in fonts cover only Latin-1."""
    return text.encode("latin-1", "replace").decode("latin-1")
