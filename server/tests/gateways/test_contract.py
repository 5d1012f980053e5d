"""What every implementation of a gateway does, fake or production."""

from uuid import uuid4

import pytest

from kinline.gateways.mail import Email
from kinline.gateways.push import PushAlert, PushTarget
from kinline.gateways.sms import SmsMessage
from kinline.production import create_gateways


class FakeImplementation:
    def __init__(self, gateways, outbox):
        self.gateways = gateways
        self._outbox = outbox

    def list_received(self):
        return [(message.to, message.text) for message in self._outbox.list_messages()]

    def list_registered_tokens(self):
        return [target.token for target in self.gateways.push.registered_tokens]


class ProductionImplementation:
    def __init__(self, config, httpserver, smtp_server):
        urls = {}
        for channel in ("push", "sms"):
            httpserver.expect_request(f"/{channel}", method="POST").respond_with_data(status=202)
            urls[f"{channel}_gateway_url"] = httpserver.url_for(f"/{channel}")
        self.gateways = create_gateways(config.model_copy(update=urls))
        self._httpserver = httpserver
        self._emails = smtp_server.messages

    def list_received(self):
        pushes = self._list_bodies("/push")
        return [
            *((push["accountId"], f"{push['title']}\n{push['body']}") for push in pushes),
            *((sms["to"], sms["text"]) for sms in self._list_bodies("/sms")),
            *((email["To"], email.get_body(["plain"]).get_content()) for email in self._emails),
        ]

    def list_registered_tokens(self):
        return [body["token"] for body in self._list_bodies("/push") if body["type"] == "register"]

    def _list_bodies(self, path):
        return [request.json for request, _ in self._httpserver.log if request.path == path]


@pytest.fixture(params=["fake", "production"])
def implementation(request, config, gateways, outbox, httpserver, smtp_server):
    if request.param == "fake":
        return FakeImplementation(gateways, outbox)
    return ProductionImplementation(config, httpserver, smtp_server)


def test_mail_reaches_its_address(implementation):
    implementation.gateways.mail.send(Email("maya@example.com", "Subject", "Olá", "<p>Olá</p>"))

    assert implementation.list_received() == [("maya@example.com", "Olá")]


def test_sms_reaches_its_number(implementation):
    implementation.gateways.sms.send(SmsMessage(id=uuid4(), to="+12025550111", text="Olá"))

    assert implementation.list_received() == [("+12025550111", "Olá")]


def test_push_reaches_its_account(implementation):
    account_id = uuid4()
    alert = PushAlert(
        id=uuid4(), kind="test", title="Title", body="Olá", alert_id=None, phone_id=None, targets=[]
    )

    implementation.gateways.push.send(account_id, alert)

    assert implementation.list_received() == [(str(account_id), "Title\nOlá")]


def test_push_token_is_registered(implementation):
    token = uuid4().hex

    implementation.gateways.push.register(PushTarget(token=token, platform="ios"))

    assert token in implementation.list_registered_tokens()
