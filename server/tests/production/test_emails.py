"""A senior's name with markup and a line break, as the SMTP server receives it."""

import pytest


@pytest.fixture
def message(deployment, family):
    client = family.owner_client
    phone = client.request_json("GET", family.phone_path)
    client.request_json(
        "PUT", family.phone_path, phone | {"seniorName": "<b>Rose</b>\r\nX-Added: 1"}
    )
    invite = {"email": "daniel@example.com", "role": "comanager"}
    client.request_json("POST", f"{family.phone_path}/invites", invite)
    return deployment.smtp_sink.list_messages(invite["email"])[-1]


def test_line_break_adds_no_header(message):
    assert "X-Added" not in message
    assert "<b>Rose</b> X-Added: 1" in message["Subject"]


def test_markup_is_escaped(message):
    html = message.get_body(["html"]).get_content()

    assert "&lt;b&gt;Rose" in html
    assert "<b>Rose" not in html
