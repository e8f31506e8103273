"""Sends plain-text email through the configured SMTP server."""

import logging
import smtplib
import ssl
import textwrap
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from email.errors import HeaderParseError
from email.headerregistry import Address
from urllib.parse import urlsplit

import flask_mail

from outgate.config import get_settings
from outgate.extensions import mail

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 20
# SMTP limits a line to 998 bytes, and a character takes at most 4.
MAX_LINE_LENGTH = 240


class MailError(Exception):
    """The mail server did not accept the email."""


@dataclass(frozen=True)
class Attachment:
    name: str
    mime: str
    content: bytes


@dataclass(frozen=True, kw_only=True)
class Email:
    recipient: str
    subject: str
    body: str
    sender_name: str = "Outgate"
    reply_to: str | None = None
    attachments: Sequence[Attachment] = ()
    # Becomes the Message-ID, with which a mailbox can discard a repeated delivery.
    idempotency_key: str | None = None


class SmtpConnection(flask_mail.Connection):
    """Adds a timeout and certificate verification, for which Flask-Mail has no settings."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        server, port = settings.mail_server, settings.mail_port
        if not server:
            raise ValueError("MAIL_SERVER is not set")
        host: smtplib.SMTP
        if port == smtplib.SMTP_SSL_PORT:
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(server, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(server, port, timeout=SMTP_TIMEOUT_SECONDS)
            host.ehlo()
            # starttls raises if the server lacks it, so credentials are never sent unencrypted.
            if host.has_extn("starttls") or settings.mail_username:
                host.starttls(context=ssl.create_default_context())
        if settings.mail_username:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host

    def __exit__(self, *_exception: object) -> None:
        # A failed QUIT must not report an accepted email as failed.
        if self.host:
            with suppress(OSError):
                self.host.quit()


def send_email(email: Email) -> None:
    """Return once the mail server has accepted `email`, or raise MailError. Call it in a job."""
    try:
        message = _build_message(email)
        with SmtpConnection(mail) as connection:
            connection.send(message)
    # SMTPException is an OSError. The other types report a malformed address.
    except (OSError, ValueError, IndexError, HeaderParseError) as error:
        logger.warning("Email was not sent: %r", error)
        raise MailError(f"Email to recipient={email.recipient!r} was not sent") from error


def _build_message(email: Email) -> flask_mail.Message:
    settings = get_settings()
    sender_address = settings.mail_sender or f"no-reply@{urlsplit(settings.public_url).hostname}"
    sender = Address(_sanitize_header(email.sender_name), addr_spec=sender_address)
    message = flask_mail.Message(
        subject=_sanitize_header(email.subject),
        sender=str(sender),
        recipients=[_validate_address(email.recipient)],
        reply_to=email.reply_to and _validate_address(email.reply_to),
        body="\n".join(textwrap.fill(line, MAX_LINE_LENGTH) for line in email.body.splitlines()),
    )
    if email.idempotency_key:
        message.msgId = f"<{email.idempotency_key}@{sender.domain}>"
    for attachment in email.attachments:
        message.attach(_sanitize_header(attachment.name), attachment.mime, attachment.content)
    return message


def _sanitize_header(text: str) -> str:
    """Remove line breaks, and the `=?` that starts an RFC 2047 encoded word."""
    return " ".join(text.split()).replace("=?", "= ?")


def _validate_address(address: str) -> str:
    return Address(addr_spec=address.strip()).addr_spec
