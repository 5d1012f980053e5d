"""Another transaction changes the phone between a message's snapshot and its write."""

from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from sqlalchemy import select, update

from kinline.modules.monitoring.tasks import check_all_batteries, check_low_battery
from kinline.modules.phones.models import ManagedPhone, Membership, MembershipStatus, Role
from kinline.modules.telemetry import routes
from tests.support.alerting import list_active_alert_kinds, send_telemetry
from tests.support.clients import DeviceClient
from tests.support.factories import GeofenceBodyFactory
from tests.support.row_locks import wait_for_blocked_query


@pytest.fixture
def run_after_snapshot(monkeypatch):
    """The function runs `action` once, as soon as the next message has read its snapshot."""
    load_snapshot = routes.load_snapshot

    def schedule_action(action):
        def load_snapshot_then_act(token):
            monkeypatch.setattr(routes, "load_snapshot", load_snapshot)
            snapshot = load_snapshot(token)
            with ThreadPoolExecutor() as executor:
                executor.submit(action).result()
            return snapshot

        monkeypatch.setattr(routes, "load_snapshot", load_snapshot_then_act)

    return schedule_action


def test_newer_message_is_not_overwritten(owner_client, phone, run_after_snapshot):
    run_after_snapshot(lambda: send_telemetry(phone, batteryPct=70))

    send_telemetry(phone, batteryPct=71)

    assert owner_client.get(phone.path).json["batteryPct"] == 70


def test_heartbeat_does_not_discard_the_message(owner_client, phone, run_after_snapshot):
    run_after_snapshot(lambda: phone.device_client.post("/device/heartbeat"))

    send_telemetry(phone, batteryPct=71)

    assert owner_client.get(phone.path).json["batteryPct"] == 71


def test_replaced_device_is_refused(app, owner_client, phone, run_after_snapshot):
    body = {"code": DeviceClient(app).pairing_code}
    run_after_snapshot(lambda: owner_client.post(f"{phone.path}/replace", json=body))

    assert send_telemetry(phone).status_code == 401


def test_charging_resolves_an_alert_that_the_snapshot_missed(
    owner_client, phone, run_after_snapshot, monkeypatch
):
    monkeypatch.setattr(check_low_battery, "delay", Mock())
    send_telemetry(phone, batteryPct=10)
    run_after_snapshot(check_all_batteries)

    send_telemetry(phone, batteryPct=90, charging=True)

    assert list_active_alert_kinds(owner_client) == []


def test_fix_is_not_judged_by_a_deleted_geofence(owner_client, phone, run_after_snapshot):
    path = f"{phone.path}/geofences"
    owner_client.post(path, json=GeofenceBodyFactory())
    park = owner_client.post(path, json=GeofenceBodyFactory(name="Park", lat=61)).json
    send_telemetry(phone)
    run_after_snapshot(lambda: owner_client.delete(f"{path}/{park['id']}"))

    send_telemetry(phone, lat=park["lat"])

    assert list_active_alert_kinds(owner_client) == ["geofenceExit"]


def test_removed_member_gets_no_location(
    owner_client, comanager_client, phone, connect_socket, run_after_snapshot
):
    socket = connect_socket(comanager_client)
    member_path = f"{phone.path}/members/{comanager_client.account_id}"
    run_after_snapshot(lambda: owner_client.delete(member_path))

    send_telemetry(phone)

    assert socket.list_payloads("telemetry") == []


def test_member_whose_removal_holds_the_lock_gets_no_location(
    comanager_client, phone, connect_socket, database
):
    socket = connect_socket(comanager_client)
    database.execute(select(ManagedPhone.id).with_for_update(key_share=True))
    database.execute(
        update(Membership).filter_by(role=Role.COMANAGER).values(status=MembershipStatus.REMOVED)
    )

    with ThreadPoolExecutor() as executor:
        response = executor.submit(send_telemetry, phone)
        wait_for_blocked_query(database)
        database.commit()

    assert response.result().status_code == 204
    assert socket.list_payloads("telemetry") == []
