from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest

from kinline.modules.monitoring.tasks import check_all_batteries, check_low_battery
from tests.support.alerting import (
    list_active_alert_kinds,
    list_alerts,
    list_sent_channels,
    send_telemetry,
)
from tests.support.concurrency import run_concurrently
from tests.support.resources import (
    put_settings,
)


@pytest.mark.parametrize(("battery_pct", "expected_count"), [(21, 0), (20, 1), (0, 1)])
def test_alert_is_raised_at_the_threshold(battery_pct, expected_count, owner_client, phone):
    send_telemetry(phone, batteryPct=battery_pct)

    assert list_active_alert_kinds(owner_client) == ["lowBattery"] * expected_count


@pytest.mark.parametrize(
    ("battery_pct", "charging", "expected_count"),
    [(18, False, 1), (25, True, 1), (26, False, 1), (26, True, 2)],
)
def test_alert_rearms_only_when_charging_above_the_margin(
    battery_pct, charging, expected_count, owner_client, phone
):
    send_telemetry(phone, batteryPct=19)

    send_telemetry(phone, batteryPct=battery_pct, charging=charging)
    send_telemetry(phone, batteryPct=17)

    assert len(list_alerts(owner_client)) == expected_count


def test_charge_while_switched_off_resolves_the_alert(owner_client, phone, time_machine):
    send_telemetry(phone, batteryPct=3)
    time_machine.shift(timedelta(hours=3))
    phone.device_client.post("/device/heartbeat")

    send_telemetry(phone, batteryPct=90)

    assert list_active_alert_kinds(owner_client) == []


def test_reading_queued_before_shutdown_does_not_prevent_rearming(
    owner_client, phone, time_machine
):
    send_telemetry(phone, batteryPct=3)
    queued_at = owner_client.get(phone.path).json["lastSeenAt"]
    time_machine.shift(timedelta(hours=3))

    send_telemetry(phone, batteryPct=1, at=queued_at)
    send_telemetry(phone, batteryPct=90)

    assert list_active_alert_kinds(owner_client) == []


def test_simultaneous_readings_raise_one_alert(owner_client, phone, outbox):
    responses = run_concurrently([partial(send_telemetry, phone, batteryPct=10)] * 20)

    assert {response.status_code for response in responses} == {204}
    assert len(list_alerts(owner_client)) == 1
    assert list_sent_channels(outbox) == ["email", "push", "sms"]


def test_sweep_finds_a_lost_check_once(owner_client, phone, monkeypatch):
    monkeypatch.setattr(check_low_battery, "delay", Mock(side_effect=ConnectionError))
    send_telemetry(phone, batteryPct=10)
    assert list_alerts(owner_client) == []

    run_concurrently([check_all_batteries] * 2)

    assert [alert["batteryPct"] for alert in list_alerts(owner_client)] == [10]


def test_unknown_values_do_not_discard_the_reading(owner_client, phone):
    send_telemetry(phone, batteryPct=5, charging=None, signalBars=-1, accuracyM=-1)

    assert list_active_alert_kinds(owner_client) == ["lowBattery"]


def test_lowered_threshold_raises_its_own_alert(owner_client, phone):
    send_telemetry(phone, batteryPct=19)
    put_settings(owner_client, phone, lowBatteryPct=10)

    send_telemetry(phone, batteryPct=9)

    assert [alert["batteryPct"] for alert in list_alerts(owner_client)] == [9, 19]
