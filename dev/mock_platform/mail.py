"""Sends customer replies to the server, and lists the email that the server has sent."""

from email import message_from_bytes, policy
from email.message import EmailMessage
from uuid import uuid4

from flask import Blueprint, redirect, render_template, request, url_for
from werkzeug import Response

from dev.mock_platform.config import get_mock_settings
from dev.mock_platform.seeding import FIELDS_ADAPTER, DeliveryResponse, build_delivery_response
from dev.mock_platform.store import JsonObject, get_store
from dev.mock_platform.webhook import send_event
from outgate.carrier_platform.schemas import CustomerRepliedEvent

MAX_LISTED_EMAILS = 50

blueprint = Blueprint("mail", __name__)


@blueprint.get("/mail")
def show_mail() -> str:
    return render_template("mail.html", emails=read_recent_emails())


@blueprint.post("/control/<org_id>/customer-replies")
def submit_reply(org_id: str) -> Response:
    customer = get_store().get_org(org_id).customers[request.form["customerId"]]
    defaults = {"id": uuid4().hex, "fromEmail": customer.email or "contact@customer.example"}
    fields = {name: value for name, value in request.form.items() if value}
    result = "delivered" if send_reply(org_id, defaults | fields) else "reply_undelivered"
    return redirect(url_for("control.show_org", org_id=org_id, result=result))


@blueprint.put("/dev/orgs/<org_id>/customer-replies/<reply_id>")
def put_reply(org_id: str, reply_id: str) -> DeliveryResponse:
    fields = FIELDS_ADAPTER.validate_json(request.get_data())
    return build_delivery_response(send_reply(org_id, fields | {"id": reply_id}))


def send_reply(org_id: str, reply: JsonObject) -> bool:
    return send_event(CustomerRepliedEvent.model_validate({"orgId": org_id, "reply": reply}))


def read_recent_emails() -> list[EmailMessage]:
    """Read the mail sink's Maildir, newest first."""
    directory = get_mock_settings().mock_platform_mail_directory
    paths = list(directory.glob("new/*")) if directory else []
    paths.sort(key=lambda path: path.stat().st_mtime, reverse=True)
    return [
        message_from_bytes(path.read_bytes(), policy=policy.default)
        for path in paths[:MAX_LISTED_EMAILS]
    ]
