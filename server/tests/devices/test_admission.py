"""Routine device requests share a few slots, which calls and caregivers do not need."""

from threading import Semaphore

import pytest
from sqlalchemy import select

from kinline.modules.devices import admission
from kinline.modules.phones.models import ManagedPhone
from tests.support.alerting import list_active_alert_kinds, send_telemetry
from tests.support.clients import TokenClient
from tests.support.device_calls import dial_emergency_number, report_call


@pytest.fixture
def set_free_slot_count(phone, monkeypatch):
    monkeypatch.setattr(admission, "SLOT_TIMEOUT_SECONDS", 0)
    return lambda slot_count: monkeypatch.setattr(
        admission, "_routine_slots", Semaphore(slot_count)
    )


def test_routine_request_without_a_slot_can_be_retried(phone, set_free_slot_count):
    set_free_slot_count(0)

    assert phone.device_client.get("/device/config").status_code == 503


def test_emergency_dial_needs_no_slot(owner_client, phone, set_free_slot_count):
    set_free_slot_count(0)

    dial_emergency_number(phone)

    assert list_active_alert_kinds(owner_client) == ["emergency"]


def test_late_emergency_upload_needs_no_slot(owner_client, phone, set_free_slot_count):
    set_free_slot_count(0)

    report_call(phone, direction="out", number="911", outcome="emergency")

    assert list_active_alert_kinds(owner_client) == ["emergency"]


def test_telemetry_alert_needs_no_slot(owner_client, phone, set_free_slot_count):
    set_free_slot_count(0)

    send_telemetry(phone, batteryPct=5)

    assert list_active_alert_kinds(owner_client) == ["lowBattery"]


def test_socket_of_an_app_needs_no_slot(owner_client, connect_socket, set_free_slot_count):
    set_free_slot_count(0)

    assert connect_socket(owner_client).client.connected


def test_heartbeat_waits_for_a_locked_phone_only_in_a_slot(phone, database, set_free_slot_count):
    set_free_slot_count(0)
    database.execute(select(ManagedPhone.id).with_for_update(key_share=True))

    assert phone.device_client.post("/device/heartbeat").status_code == 503


def test_refused_request_releases_its_slot(app, phone, set_free_slot_count):
    set_free_slot_count(1)

    TokenClient(app, "unknown").get("/device/config")

    assert phone.device_client.get("/device/config").status_code == 200


def test_open_socket_holds_no_slot(phone, connect_socket, set_free_slot_count):
    set_free_slot_count(1)

    connect_socket(phone.device_client)

    assert phone.device_client.get("/device/config").status_code == 200
