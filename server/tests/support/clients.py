"""HTTP clients for each kind of caller, around one phone in America/New_York, region US."""

from dataclasses import dataclass
from io import BytesIO

import pytest
from flask.testing import FlaskClient

from kinline.db import db
from kinline.modules.accounts.sessions import create_auth_session, encode_token
from tests.support.factories import AccountFactory, ContactBodyFactory


class TokenClient(FlaskClient):
    def __init__(self, app, token):
        super().__init__(app, app.response_class, use_cookies=False)
        self.token = token
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"


class AccountClient(TokenClient):
    """Creates an account and signs it in."""

    def __init__(self, app, **account_fields):
        with app.app_context():
            auth_session = create_auth_session(AccountFactory(**account_fields))
            db.session.commit()
            super().__init__(app, encode_token(auth_session))
        self.account_id = str(auth_session.account_id)
        self.email = auth_session.account.email

    def upload_file(self, phone, content, file_name="upload"):
        return self.post(f"{phone.path}/media", data={"file": (BytesIO(content), file_name)})


class DeviceClient(TokenClient):
    """Registers an unpaired device."""

    def __init__(self, app, **registration):
        body = {"timeZone": "America/New_York", "regionCode": "US", **registration}
        response = app.test_client().post("/device/register", json=body)
        super().__init__(app, response.json["deviceToken"])
        self.pairing_code = response.json["pairingCode"]

    def acknowledge_commands(self, status="applied"):
        for command in self.get("/device/commands").json["items"]:
            self.put(f"/device/commands/{command['id']}", json={"status": status})


@dataclass
class PairedPhone:
    id: str
    device_client: DeviceClient

    @property
    def path(self):
        return f"/phones/{self.id}"


def pair_phone(owner_client, senior_name="Rose", **registration):
    device_client = DeviceClient(owner_client.application, **registration)
    body = {"code": device_client.pairing_code, "seniorName": senior_name}
    phone_id = owner_client.post("/phones/pair", json=body).json["id"]
    device_client.acknowledge_commands()
    return PairedPhone(phone_id, device_client)


def add_member(inviter_client, phone, member_client, role="comanager", contact_id=None):
    body = {"email": member_client.email, "role": role, "contactId": contact_id}
    invite = inviter_client.post(f"{phone.path}/invites", json=body).json
    member_client.post(f"/invites/{invite['id']}/accept")
    return member_client


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def owner_client(app):
    return AccountClient(app, display_name="Maya", phone_number="+12025550111")


@pytest.fixture
def stranger_client(app):
    return AccountClient(app, display_name="Stranger")


@pytest.fixture
def phone(owner_client):
    return pair_phone(owner_client)


@pytest.fixture
def device_client(phone):
    return phone.device_client


@pytest.fixture
def comanager_client(app, owner_client, phone):
    return add_member(owner_client, phone, AccountClient(app, display_name="Daniel"))


@pytest.fixture
def video_contact(owner_client, phone):
    body = ContactBodyFactory(name="Leo", videoAllowed=True)
    return owner_client.post(f"{phone.path}/contacts", json=body).json


@pytest.fixture
def contact_client(app, owner_client, phone, video_contact):
    member_client = AccountClient(app, display_name="Leo")
    return add_member(owner_client, phone, member_client, "contact", video_contact["id"])
