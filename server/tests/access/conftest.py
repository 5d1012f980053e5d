from uuid import uuid4

import pytest

from tests.support.alerting import list_alerts
from tests.support.clients import AccountClient, add_member, pair_phone
from tests.support.device_calls import dial_emergency_number
from tests.support.factories import (
    ContactBodyFactory,
    GeofenceBodyFactory,
    ReminderBodyFactory,
    build_image,
)
from tests.support.resources import put_settings


@pytest.fixture
def invited_client(app):
    return AccountClient(app)


@pytest.fixture
def invite(owner_client, phone, invited_client):
    body = {"email": invited_client.email, "role": "comanager"}
    return owner_client.post(f"{phone.path}/invites", json=body).json


@pytest.fixture
def removed_client(app, owner_client, phone):
    client = add_member(owner_client, phone, AccountClient(app))
    owner_client.delete(f"{phone.path}/members/{client.account_id}")
    return client


@pytest.fixture
def stranger_phone(stranger_client):
    return pair_phone(stranger_client, "Walter")


@pytest.fixture
def clients_by_caller(request, invite, stranger_phone):
    callers = ["owner", "comanager", "contact", "invited", "removed", "stranger", "device"]
    return {caller: request.getfixturevalue(f"{caller}_client") for caller in callers}


@pytest.fixture
def path_arguments(app, owner_client, phone, invite):
    """A row of `phone` for each path parameter."""

    def create_row(resource, body):
        return owner_client.post(f"{phone.path}/{resource}", json=body).json["id"]

    dial_emergency_number(phone)
    put_settings(owner_client, phone, ringVolume=3)
    audit_event = owner_client.get(f"{phone.path}/audit-events").json["items"][0]
    media_url = owner_client.upload_file(phone, build_image()).json["url"]
    listed_number = {"number": "+12025550150", "listType": "blocklist"}
    return {
        "account_id": add_member(owner_client, phone, AccountClient(app)).account_id,
        "alert_id": list_alerts(owner_client)[0]["id"],
        "audit_event_id": audit_event["id"],
        "call_id": uuid4(),
        "command_id": create_row("commands", {"kind": "locate"}),
        "contact_id": create_row("contacts", ContactBodyFactory()),
        "file_name": "helsinki.pmtiles",
        "geofence_id": create_row("geofences", GeofenceBodyFactory()),
        "invite_id": invite["id"],
        "listed_number_id": create_row("listed-numbers", listed_number),
        "media_id": media_url.removeprefix("/media/"),
        "phone_id": phone.id,
        "reminder_id": create_row("reminders", ReminderBodyFactory()),
    }
