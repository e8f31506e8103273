"""Gives a running recognizer the org's vendor names, which only the platform stores."""

from contextlib import suppress
from threading import Thread

from flask import Flask

from outgate.accounts.models import Role, User
from outgate.carrier_platform.accounting import AccountingClient
from outgate.carrier_platform.client import INTERACTIVE_POLICY, PlatformError, open_platform_client
from outgate.conversations.access import Identity
from outgate.extensions import db
from outgate.voice.recognition.interface import SpeechRecognizer
from outgate.voice.vocabulary import MAX_NAME_COUNT

THREAD_NAME = "voice-vendors"


def start_loading_vendors(app: Flask, user: Identity, recognizer: SpeechRecognizer) -> None:
    """Return at once, so that a session neither waits for the platform nor fails with it."""
    if db.session.get_one(User, user.id).role != Role.DRIVER:
        arguments = (app, user.org_id, recognizer)
        Thread(target=_load_vendors, args=arguments, name=THREAD_NAME, daemon=True).start()


def _load_vendors(app: Flask, org_id: str, recognizer: SpeechRecognizer) -> None:
    with (
        # The platform client logs the failure.
        suppress(PlatformError),
        app.app_context(),
        open_platform_client(INTERACTIVE_POLICY) as platform,
    ):
        names = {bill.vendor_name for bill in AccountingClient(platform, org_id).current_bills}
        recognizer.add_vendors(sorted(names)[:MAX_NAME_COUNT])
