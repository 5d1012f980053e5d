"""Renders e-mails in plain text and branded HTML."""

from flask import render_template

from kinline.gateways.mail import Email
from kinline.localization import Language
from kinline.schemas import normalize_text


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
