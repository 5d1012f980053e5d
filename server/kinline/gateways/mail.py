import smtplib
import ssl
from contextlib import closing, suppress
from dataclasses import dataclass
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Message

from kinline.gateways.errors import GatewayError

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Email:
    to: str
    subject: str
    text: str
    html: str


class MailGateway(Protocol):
    def send(self, email: Email) -> None:
        """Send `email` or raise `GatewayError`."""


class _SmtpConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        """Add what Flask-Mail's connection lacks: a timeout and certificate verification."""
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username and self.mail.password:
            host.login(self.mail.username, self.mail.password)
        return host

    def __exit__(self, *exception_info: object) -> None:
        """A failed QUIT is ignored: a retry would duplicate a message that was accepted."""
        if self.host is not None:
            with closing(self.host), suppress(OSError):
                self.host.quit()


class SmtpMailGateway:
    """Sends through the SMTP server in the application's Flask-Mail configuration."""

    def send(self, email: Email) -> None:
        message = Message(email.subject, recipients=[email.to], body=email.text, html=email.html)
        try:
            with _SmtpConnection(current_app.extensions["mail"]) as connection:
                connection.send(message)
        except (OSError, UnicodeError) as error:
            raise GatewayError(f"SMTP delivery failed: {type(error).__name__}") from error
