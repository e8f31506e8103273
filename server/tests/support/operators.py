"""An org on the mock platform, and a client that talks to its operators."""

from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4
from zoneinfo import ZoneInfo

from tests.support.documents import build_pdf
from tests.support.factories import build_auth_headers
from tests.support.jobs import run_pending_jobs
from tests.support.mock_platform import build_load_record


def get_date(day_offset):
    return (datetime.now(ZoneInfo("America/New_York")).date() + timedelta(day_offset)).isoformat()


def build_loads(driver_id):
    delivered = {
        "status": "delivered",
        "driverId": driver_id,
        "appointmentAt": "2025-03-04T06:00:00-05:00",
        "arrivedAt": "2025-03-04T06:10:00-05:00",
        "departedAt": "2025-03-04T10:10:00-05:00",
        "outGateAt": "2025-03-03T15:20:00-05:00",
        "inGateAt": "2025-03-06T14:10:00-05:00",
    }
    stuck = {"status": "stuck", "stuckReason": "Customs hold", "lastFreeDay": get_date(0)}
    updated_at = datetime.now(UTC).isoformat()
    return [
        build_load_record(id="L1", reference="DR-1001", **delivered),
        build_load_record(id="L2", reference="DR-1002", container="BWLU4821936", **stuck),
        build_load_record(
            id="L3",
            reference="DR-1003",
            container="PMRU9162040",
            status="delivered",
            updatedAt=updated_at,
        ),
    ]


def build_invoice(number, amount_cents, due_day, **fields):
    return {
        "id": number,
        "number": number,
        "loadId": "archived",
        "customerId": "C9",
        "amountCents": amount_cents,
        "issuedOn": get_date(due_day - 30),
        "dueOn": get_date(due_day),
    } | fields


def build_accounting():
    detention = {"freeMinutes": 120, "hourlyRateCents": 8500, "incrementMinutes": 15}
    linehaul = {"type": "linehaul", "description": "Linehaul", "amountCents": 65000}
    chassis = {"loadId": "L1", "kind": "chassis", "vendorName": "Tidewell Chassis"}
    per_diem = {"loadId": "L1", "kind": "per_diem", "vendorName": "Bluewake Lines"}
    payment = {"amountCents": 30000, "receivedOn": get_date(-5)}
    return {
        "customerTerms": [
            {
                "customerId": "C9",
                "billingEmail": "ap@bluefin.example",
                "paymentDays": 30,
                "detention": detention,
                "ratesCents": {"chassis_split": 9500, "storage": 5000},
            }
        ],
        "equipmentTerms": [
            chassis | {"dailyRateCents": 3200},
            per_diem | {"dailyRateCents": 15000, "freeDays": 3},
        ],
        "charges": [linehaul | {"id": "1", "loadId": "L1"}],
        "invoices": [
            build_invoice("INV-2003", 80000, -45, loadId="L3", payments=[payment]),
            build_invoice("INV-2004", 20000, -10, disputed=True),
            build_invoice("INV-2005", 40000, 12),
        ],
        "vendorBills": [
            chassis
            | {
                "id": "B1",
                "number": "TC-88213",
                "vendorEmail": "billing@tidewell.example",
                "description": "Chassis rental",
                "status": "open",
                "billedDays": 7,
                "dailyRateCents": 3200,
                "amountCents": 22400,
                "issuedOn": get_date(-20),
                "dueOn": get_date(-2),
            }
        ],
    }


def list_detention_amounts(ledger):
    return [charge.amount_cents for charge in ledger.charges if charge.type == "detention"]


class OperatorClient:
    """Acts as one user in one conversation. Methods run the jobs unless they say otherwise."""

    def __init__(self, http_client, socket, user, conversation):
        self.socket = socket
        self.conversation = conversation
        self._http_client = http_client
        self._headers = build_auth_headers(user)

    def send_request(self, body, **fields):
        """Send a message without running the jobs, and return it."""
        return self.socket.send_message(self.conversation, body, **fields)["message"]

    def request_reply(self, body, **fields):
        self.send_request(body, **fields)
        return self.list_replies()[-1]

    def request_action(self, body, **fields):
        [action] = self.request_reply(body, **fields)["operatorActions"]
        return action

    def list_replies(self):
        run_pending_jobs()
        replies = self.socket.list_payloads("operator:reply")
        return [reply for reply in replies if reply["conversationId"] == str(self.conversation.id)]

    def post_decision(self, action, decision="approved"):
        """Return the HTTP response without running the jobs."""
        return self.send_http_request(
            "POST", f"/operator-actions/{action['id']}/decision", json={"decision": decision}
        )

    def approve_action(self, action):
        self.post_decision(action)
        return self.get_updated_action(action)

    def retry_action(self, action):
        self.send_http_request("POST", f"/operator-actions/{action['id']}/retry")
        return self.get_updated_action(action)

    def get_updated_action(self, action):
        return self.get_updated_message(action["messageId"])["operatorActions"][0]

    def get_updated_message(self, message_id):
        run_pending_jobs()
        updates = self.socket.list_payloads("message:update")
        return [message for message in updates if message["id"] == message_id][-1]

    def delete_message(self, message):
        self.send_http_request("DELETE", f"/messages/{message['id']}")
        run_pending_jobs()

    def send_file(self, name="POD.pdf", **fields):
        data = {"file": (BytesIO(build_pdf()), name), "clientId": uuid4().hex}
        file = self.send_http_request("POST", "/files", data=data).json
        self.send_request("", fileIds=[file["id"]], **fields)
        return file

    def get_json(self, path):
        return self.send_http_request("GET", path).json

    def send_http_request(self, method, path, **options):
        return self._http_client.open(path, method=method, headers=self._headers, **options)
