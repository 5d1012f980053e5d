"""A phone with one of every resource, and an accepted body for each route that takes one."""

import re
from uuid import uuid4

from kinline.clock import get_current_time
from tests.support.clients import DeviceClient
from tests.support.factories import (
    CallBodyFactory,
    ContactBodyFactory,
    ReminderBodyFactory,
    TelemetryBodyFactory,
    build_image,
)

PASSWORD = "correct horse battery staple"
PHONE = "/phones/{phone_id}"


class Scenario:
    def __init__(self, owner_client, comanager_client, phone, outbox):
        self.owner_client = owner_client
        self.device_client = phone.device_client
        self.phone = phone
        self.outbox = outbox
        call = CallBodyFactory(direction="out", number="911")
        self.device_client.post("/device/calls", json=call)
        self.path_values = {
            "phone_id": phone.id,
            "account_id": comanager_client.account_id,
            "call_id": call["id"],
            "alert_id": owner_client.get("/alerts").json["items"][0]["id"],
            "command_id": self._create_item("commands"),
            "contact_id": self._create_item("contacts"),
            "geofence_id": self._create_item("geofences"),
            "invite_id": self._create_item("invites"),
            "listed_number_id": self._create_item("listed-numbers"),
            "reminder_id": self._create_item("reminders"),
            "audit_event_id": self.list_items("audit-events")[0]["id"],
            "media_id": owner_client.upload_file(phone, build_image()).json["url"].split("/")[-1],
            "file_name": "helsinki.pmtiles",
        }

    def get_resource(self, suffix=""):
        return self.owner_client.get(f"{self.phone.path}{suffix}").json

    def list_items(self, collection):
        return self.get_resource(f"/{collection}")["items"]

    def request_code(self, email):
        self.owner_client.post("/auth/code", json={"email": email})
        text = self.outbox.list_messages(email)[0].text
        return {"email": email, "code": re.search(r"\b\d{6}\b", text)[0]}

    def create_pairing_code(self):
        return DeviceClient(self.owner_client.application).pairing_code

    def _create_item(self, collection):
        body = BODY_BUILDERS[f"POST {PHONE}/{collection}"](self)
        return self.owner_client.post(f"{self.phone.path}/{collection}", json=body).json["id"]


def generate_email():
    return f"{uuid4().hex}@example.com"


BODY_BUILDERS = {
    "POST /auth/code": lambda _: {"email": generate_email()},
    "POST /auth/login": lambda scenario: scenario.request_code(scenario.owner_client.email),
    "POST /auth/password-reset": lambda scenario: (
        scenario.request_code(scenario.owner_client.email) | {"password": PASSWORD}
    ),
    "POST /auth/register": lambda scenario: (
        scenario.request_code(generate_email()) | {"displayName": "Sam"}
    ),
    "PUT /account": lambda scenario: scenario.owner_client.get("/account").json,
    "PUT /account/password": lambda _: {"currentPassword": PASSWORD, "newPassword": PASSWORD},
    "POST /account/push-tokens": lambda _: {"token": "token", "platform": "ios"},
    "POST /device/register": lambda _: {"timeZone": "Europe/Lisbon", "regionCode": "PT"},
    "POST /device/calls": lambda _: CallBodyFactory(),
    "PUT /device/calls/{call_id}": lambda _: CallBodyFactory(outcome="answered"),
    "PUT /device/commands/{command_id}": lambda _: {"status": "applied"},
    "POST /device/reminders/{reminder_id}/occurrences": lambda _: {
        "occurrenceAt": get_current_time().isoformat(),
        "status": "shown",
    },
    "POST /device/telemetry": lambda _: TelemetryBodyFactory(),
    "POST /phones/pair": lambda scenario: {
        "code": scenario.create_pairing_code(),
        "seniorName": "Walter",
    },
    f"PUT {PHONE}": lambda scenario: scenario.get_resource(),
    f"POST {PHONE}/commands": lambda _: {"kind": "locate"},
    f"PUT {PHONE}/contact-order": lambda scenario: {
        "contactIds": [scenario.path_values["contact_id"]]
    },
    f"POST {PHONE}/contacts": lambda _: ContactBodyFactory(),
    f"PUT {PHONE}/contacts/{{contact_id}}": lambda scenario: scenario.list_items("contacts")[0],
    f"PUT {PHONE}/emergency": lambda scenario: scenario.get_resource("/emergency"),
    f"POST {PHONE}/geofences": lambda _: {"name": "Home", "lat": 60.1, "lng": 24.9, "radiusM": 200},
    f"PUT {PHONE}/geofences/{{geofence_id}}": lambda scenario: scenario.list_items("geofences")[0],
    f"POST {PHONE}/invites": lambda _: {"email": generate_email(), "role": "comanager"},
    f"POST {PHONE}/listed-numbers": lambda _: {
        "number": ContactBodyFactory()["number"],
        "listType": "blocklist",
    },
    f"PUT {PHONE}/members/{{account_id}}": lambda _: {"role": "owner"},
    f"POST {PHONE}/reminders": lambda _: ReminderBodyFactory(repeat="none"),
    f"PUT {PHONE}/reminders/{{reminder_id}}": lambda scenario: scenario.list_items("reminders")[0],
    f"POST {PHONE}/replace": lambda scenario: {"code": scenario.create_pairing_code()},
    f"PUT {PHONE}/settings": lambda scenario: scenario.get_resource("/settings"),
}
