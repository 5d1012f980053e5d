from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from sqlalchemy import select

from kinline.modules.accounts.models import AuthSession
from tests.support.alerting import list_alerts
from tests.support.clients import pair_phone
from tests.support.device_calls import dial_emergency_number
from tests.support.factories import build_image
from tests.support.resources import put_changes
from tests.support.row_locks import wait_for_blocked_query


def test_update_parses_a_national_number_with_its_region(owner_client):
    put_changes(owner_client, "/account", phoneNumber="912 345 678", regionCode="PT")

    assert owner_client.get("/account").json["phoneNumber"] == "+351912345678"


def test_update_rejects_a_national_number_without_a_region(owner_client):
    response = put_changes(owner_client, "/account", phoneNumber="912345678", regionCode=None)

    assert response.json["fields"] == {"phoneNumber": "numberMissingCountryCode"}


def test_new_number_is_synced_to_the_device(owner_client, device_client):
    put_changes(owner_client, "/account", phoneNumber="+12025550177")

    commands = device_client.get("/device/commands").json["items"]
    assert [command["kind"] for command in commands] == ["syncSettings"]
    assert "+12025550177" in device_client.get("/device/config").text


def test_update_rejects_the_photo_of_a_phone(owner_client, phone):
    url = owner_client.upload_file(phone, build_image()).json["url"]

    assert put_changes(owner_client, "/account", photoUrl=url).json["code"] == "mediaNotFound"


def test_delete_revokes_the_token(comanager_client):
    assert comanager_client.delete("/account").status_code == 204
    assert comanager_client.get("/account").status_code == 401


def test_delete_removes_the_emergency_recipient(owner_client, comanager_client, phone):
    comanager_client.delete("/account")

    emergency = owner_client.get(f"{phone.path}/emergency").json
    assert emergency["notifyAccountIds"] == [owner_client.account_id]


def test_delete_keeps_the_alerts_that_it_acknowledged(owner_client, comanager_client, phone):
    dial_emergency_number(phone)
    comanager_client.post(f"/alerts/{list_alerts(owner_client)[0]['id']}/acknowledge")

    comanager_client.delete("/account")

    assert [alert["acknowledgedBy"] for alert in list_alerts(owner_client)] == [None]


def test_refused_delete_keeps_every_membership(comanager_client):
    pair_phone(comanager_client, "Walter")

    response = comanager_client.delete("/account")

    assert (response.json["code"], response.json["params"]) == ("lastOwner", {"name": "Walter"})
    assert len(comanager_client.get("/phones").json["items"]) == 2


def test_phone_paired_during_delete_keeps_its_owner(owner_client, database):
    # Holds the deletion at the point where it has already left the account's phones.
    is_own_session = AuthSession.account_id == UUID(owner_client.account_id)
    database.execute(select(AuthSession.id).where(is_own_session).with_for_update())

    with ThreadPoolExecutor() as executor:
        executor.submit(owner_client.delete, "/account")
        wait_for_blocked_query(database)
        phone = pair_phone(owner_client)
        database.rollback()

    assert owner_client.get(phone.path).status_code == 200
