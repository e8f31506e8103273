"""The control page, where a developer changes a load or deactivates an account."""

from datetime import datetime

from flask import Blueprint, redirect, render_template, request, url_for
from werkzeug import Response

from dev.mock_platform import changes
from dev.mock_platform.store import get_store
from outgate.carrier_platform.records import LoadRecord, Record, parse_records
from outgate.loads.models import LoadStatus

blueprint = Blueprint("control", __name__)


class LoadForm(Record):
    status: LoadStatus
    at_risk: bool = False
    eta: datetime | None = None
    stuck_reason: str | None = None


@blueprint.get("/")
def show_orgs() -> str:
    return render_template("orgs.html", orgs=get_store().list_orgs())


@blueprint.get("/control/<org_id>")
def show_org(org_id: str) -> str:
    org = get_store().get_org(org_id)
    loads = parse_records(LoadRecord, [load.record for load in org.loads.values()])
    return render_template("org.html", org=org, loads=loads, statuses=list(LoadStatus))


@blueprint.post("/control/<org_id>/loads/<load_id>")
def submit_load(org_id: str, load_id: str) -> Response:
    form = LoadForm.model_validate({name: value for name, value in request.form.items() if value})
    if form.eta:
        form.eta = form.eta.replace(tzinfo=get_store().get_org(org_id).time_zone)
    if form.status != LoadStatus.STUCK:
        form.stuck_reason = None
    is_delivered = changes.update_load(org_id, load_id, form.model_dump(mode="json"))
    return redirect_to_org(org_id, is_delivered)


@blueprint.post("/control/<org_id>/users/<user_id>")
def submit_user(org_id: str, user_id: str) -> Response:
    is_delivered = changes.update_user(org_id, user_id, {"active": request.form["active"]})
    return redirect_to_org(org_id, is_delivered)


def redirect_to_org(org_id: str, is_delivered: bool) -> Response:
    result = "delivered" if is_delivered else "undelivered"
    return redirect(url_for("control.show_org", org_id=org_id, result=result))
