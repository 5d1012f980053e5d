from datetime import timedelta
from functools import partial

import pytest

from tests.support.clients import DeviceClient
from tests.support.concurrency import run_concurrently


@pytest.fixture
def unpaired_device(app):
    return DeviceClient(app, timeZone="Europe/Lisbon", regionCode="pt", number="912 345 678")


def claim_code(client, code):
    return client.post("/phones/pair", json={"code": code, "seniorName": "Rose"})


def test_pairing_makes_the_caller_owner(owner_client, unpaired_device):
    response = claim_code(owner_client, unpaired_device.pairing_code)

    assert (response.status_code, response.json["role"]) == (201, "owner")
    assert owner_client.get("/phones").json["items"] == [response.json]


def test_phone_takes_its_details_from_the_device(owner_client, unpaired_device):
    phone = claim_code(owner_client, unpaired_device.pairing_code).json

    assert phone["timeZone"] == "Europe/Lisbon"
    assert (phone["regionCode"], phone["number"]) == ("PT", "+351912345678")


@pytest.mark.parametrize("separator", ["", " ", "-", " \u2013 ", "\u200b"])
def test_code_ignores_case_and_separators(separator, owner_client, unpaired_device):
    code = unpaired_device.pairing_code.lower()

    assert claim_code(owner_client, f" {code[:4]}{separator}{code[4:]}\n").status_code == 201


@pytest.mark.parametrize("code", ["", "--", "\x00", "AAAAAAAA"])
def test_unknown_code_is_refused(code, owner_client, phone):
    response = claim_code(owner_client, code)

    assert (response.status_code, response.json["code"]) == (422, "pairingCodeInvalid")


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 201), (15, 422)])
def test_code_lasts_15_minutes(
    minutes, expected_status, owner_client, unpaired_device, time_machine
):
    time_machine.shift(timedelta(minutes=minutes))

    assert claim_code(owner_client, unpaired_device.pairing_code).status_code == expected_status


def test_code_is_single_use(stranger_client, device_client):
    assert claim_code(stranger_client, device_client.pairing_code).status_code == 422


def test_simultaneous_claims_have_one_winner(owner_client, stranger_client, unpaired_device):
    claim = partial(claim_code, code=unpaired_device.pairing_code)

    responses = run_concurrently([partial(claim, owner_client), partial(claim, stranger_client)])

    assert sorted(response.status_code for response in responses) == [201, 422]


def test_renewed_code_replaces_the_old_one(owner_client, unpaired_device):
    new_code = unpaired_device.post("/device/pairing-code").json["pairingCode"]

    assert claim_code(owner_client, unpaired_device.pairing_code).status_code == 422
    assert claim_code(owner_client, new_code).status_code == 201


def test_connected_device_is_told_to_sync(owner_client, unpaired_device, connect_socket):
    socket = connect_socket(unpaired_device)

    claim_code(owner_client, unpaired_device.pairing_code)

    kinds = {command["kind"] for command in socket.list_payloads("command")}
    assert kinds == {"syncSettings", "syncContacts", "syncReminders"}
