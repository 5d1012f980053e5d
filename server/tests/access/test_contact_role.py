from tests.support.alerting import list_alerts, send_telemetry
from tests.support.clients import pair_phone
from tests.support.device_calls import dial_emergency_number, report_call
from tests.support.factories import build_image
from tests.support.resources import put_changes


def test_contact_sees_only_name_photo_and_online_state(contact_client, phone):
    send_telemetry(phone)
    expected = {
        "id": phone.id,
        "seniorName": "Rose",
        "photoUrl": None,
        "online": True,
        "role": "contact",
    }

    assert contact_client.get(phone.path).json == expected
    assert contact_client.get("/phones").json["items"] == [expected]


def test_contact_can_download_the_senior_photo(owner_client, contact_client, phone):
    url = owner_client.upload_file(phone, build_image()).json["url"]
    put_changes(owner_client, phone.path, photoUrl=url)

    assert contact_client.get(url, buffered=True).status_code == 200


def test_contact_sees_no_voice_calls(contact_client, phone, video_contact):
    report_call(phone)
    report_call(phone, number=video_contact["number"])

    assert contact_client.get(f"{phone.path}/calls").json["items"] == []


def test_contact_is_not_told_of_an_emergency(contact_client, phone, outbox):
    outbox.delete_messages()

    dial_emergency_number(phone)

    assert list_alerts(contact_client) == []
    assert outbox.list_messages(contact_client.email) == []
    assert outbox.list_messages(contact_client.account_id) == []


def test_roles_are_per_phone(contact_client):
    pair_phone(contact_client, "Walter")

    phones = contact_client.get("/phones").json["items"]

    assert {item["role"]: "lat" in item for item in phones} == {"owner": True, "contact": False}
