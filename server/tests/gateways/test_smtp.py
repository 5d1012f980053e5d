import pytest

from kinline.emails import render_email
from kinline.gateways.errors import GatewayError
from kinline.gateways.mail import SmtpMailGateway
from kinline.localization import Language

# Long enough for the header to be folded.
SUBJECT_SUFFIX = (
    " enviou-lhe um convite para ajudar com o telemóvel de Maria da Conceição Gonçalves"
)


def send_email(subject="Subject", paragraph="Paragraph"):
    email = render_email(
        to="maya@example.com", language=Language.ENGLISH, subject=subject, paragraphs=[paragraph]
    )
    SmtpMailGateway().send(email)


def test_html_in_a_name_stays_text_in_both_parts(smtp_server):
    send_email(subject="<b>Rose</b>", paragraph="<b>Rose</b>")

    [message] = smtp_server.messages
    html = message.get_body(["html"]).get_content()
    assert "&lt;b&gt;Rose&lt;/b&gt;" in html
    assert "<b>" not in html
    assert "<b>Rose</b>" in message.get_body(["plain"]).get_content()


def test_long_accented_subject_arrives_intact(smtp_server):
    send_email(subject=f"João{SUBJECT_SUFFIX}")

    assert smtp_server.messages[0]["Subject"] == f"João{SUBJECT_SUFFIX}"


@pytest.mark.parametrize("suffix", ["", SUBJECT_SUFFIX, " invited you" * 8])
@pytest.mark.parametrize(
    "name", ["Rose\r\nX-Name: 1", "Rose\u2028X-Name: 1", "=?utf-8?q?Rose=0D=0AX-Name:_1?="]
)
def test_line_break_in_a_name_leaves_the_subject_one_line(name, suffix, smtp_server):
    send_email(subject=name + suffix)

    [message] = smtp_server.messages
    assert "X-Name" not in message
    assert len(message["Subject"].splitlines()) == 1


def test_rejected_message_is_a_gateway_error(smtp_server):
    smtp_server.data_reply = "451 Try again later"

    with pytest.raises(GatewayError):
        send_email()


def test_disconnect_after_acceptance_is_not_a_failure(smtp_server):
    smtp_server.disconnects_on_quit = True

    send_email()

    assert len(smtp_server.messages) == 1


def test_nothing_is_sent_in_plaintext_when_tls_is_required(app, smtp_server, monkeypatch):
    monkeypatch.setattr(app.extensions["mail"], "use_tls", True)

    with pytest.raises(GatewayError):
        send_email()

    assert smtp_server.messages == []
