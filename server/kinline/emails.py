"""E-mails, in plain text and branded HTML."""

from flask import render_template

from kinline.context import get_gateways
from kinline.db import commit_transaction
from kinline.errors import ErrorCode, ServiceUnavailableError
from kinline.gateways.errors import GatewayError
from kinline.gateways.mail import Email
from kinline.localization import Language
from kinline.schemas import normalize_text


def commit_and_send_email(email: Email) -> None:
    """Send an e-mail whose failure the caller must see, holding no lock or connection meanwhile."""
    commit_transaction()
    try:
        get_gateways().mail.send(email)
    except GatewayError as error:
        raise ServiceUnavailableError(str(error), code=ErrorCode.MAIL_UNAVAILABLE) from error


def render_email(
    *, to: str, language: Language, subject: str, paragraphs: list[str], code: str | None = None
) -> Email:
    """`code` is shown in large type above `paragraphs`. All values are escaped as text."""
    # "=?" opens an RFC 2047 encoded word. Folding decodes it, and a line break in it would
    # start a new header.
    subject = normalize_text(subject).replace("=?", "= ?")
    html = render_template(
        "email.html", language=language, subject=subject, paragraphs=paragraphs, code=code
    )
    blocks = [subject, code, *paragraphs] if code else [subject, *paragraphs]
    return Email(to=to, subject=subject, text="\n\n".join(blocks), html=html)
