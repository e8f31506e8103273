import socket

import pytest

from outgate import mail
from outgate.mail import Attachment, Email, MailError, send_email


def build_email(**fields):
    defaults = {"recipient": "ap@bluefin.example", "subject": "Invoice", "body": "Attached."}
    return Email(**defaults | fields)


def test_attachment_arrives_with_its_name_and_content(mail_sink):
    send_email(build_email(attachments=[Attachment("Peña POD.pdf", "application/pdf", b"%PDF")]))

    [attachment] = mail_sink.messages[0].iter_attachments()
    assert (attachment.get_filename(), attachment.get_content()) == ("Peña POD.pdf", b"%PDF")


def test_accented_text_arrives_unchanged(mail_sink):
    subject = "Factura de Peña Produce, " * 5 + "gracias"

    send_email(build_email(subject=subject, sender_name="Peña, Inc.", body="Señor Peña"))

    [message] = mail_sink.messages
    assert message["Subject"] == subject
    assert message["From"].addresses[0].display_name == "Peña, Inc."
    assert message.get_content().strip() == "Señor Peña"


def test_line_break_in_subject_stays_in_the_subject(mail_sink):
    send_email(build_email(subject="Late\r\nCc: other@carrier.example"))

    assert mail_sink.messages[0]["Subject"] == "Late Cc: other@carrier.example"


def test_long_line_is_delivered(mail_sink):
    send_email(build_email(body="chassis " * 500))

    assert mail_sink.messages[0].get_content().split() == ["chassis"] * 500


@pytest.mark.parametrize("recipient", ["", "bluefin", "ap@", "a@b.example, c@d.example"])
def test_malformed_recipient_raises_mail_error(mail_sink, recipient):
    with pytest.raises(MailError):
        send_email(build_email(recipient=recipient))


def test_rejected_email_raises_mail_error(mail_sink):
    mail_sink.is_rejecting = True

    with pytest.raises(MailError):
        send_email(build_email())


def test_credentials_are_not_sent_without_tls(mail_sink, settings, monkeypatch):
    monkeypatch.setattr(settings, "mail_username", "outgate")

    with pytest.raises(MailError) as error:
        send_email(build_email())

    assert "STARTTLS" in str(error.value.__cause__)


def test_silent_server_raises_mail_error_after_the_timeout(mail_sink, settings, monkeypatch):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.05)

    with socket.create_server(("127.0.0.1", 0)) as server:
        monkeypatch.setattr(settings, "mail_port", server.getsockname()[1])
        with pytest.raises(MailError):
            send_email(build_email())
