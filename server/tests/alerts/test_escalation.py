from datetime import timedelta

import pytest

from kinline.modules.alerts.tasks import escalate_emergency_alerts
from tests.support.alerting import list_alerts, send_telemetry
from tests.support.concurrency import run_concurrently
from tests.support.device_calls import dial_emergency_number
from tests.support.resources import (
    put_emergency_config,
)


def test_unacknowledged_emergency_goes_once_more_to_every_caregiver(
    owner_client, comanager_client, phone, outbox, time_machine
):
    recipient_ids = [owner_client.account_id]
    put_emergency_config(owner_client, phone, notifyAccountIds=recipient_ids)
    dial_emergency_number(phone)
    time_machine.shift(timedelta(minutes=5))

    run_concurrently([escalate_emergency_alerts] * 2)
    escalate_emergency_alerts()

    assert len(outbox.list_messages(owner_client.account_id)) == 2
    [push] = outbox.list_messages(comanager_client.account_id)
    assert push.text.startswith("Nobody has responded yet: Rose made an emergency call")


def test_emergency_is_not_escalated_early(owner_client, alert_path, time_machine):
    time_machine.shift(timedelta(minutes=4))

    escalate_emergency_alerts()

    assert list_alerts(owner_client)[0]["escalatedAt"] is None


@pytest.mark.parametrize(
    ("action", "is_escalated"), [("read", True), ("acknowledge", False), ("resolve", False)]
)
def test_only_a_response_prevents_escalation(
    action, is_escalated, owner_client, alert_path, time_machine
):
    owner_client.post(f"{alert_path}/{action}")
    time_machine.shift(timedelta(minutes=5))

    escalate_emergency_alerts()

    assert (list_alerts(owner_client)[0]["escalatedAt"] is not None) is is_escalated


def test_other_kinds_are_not_escalated(owner_client, phone, time_machine):
    send_telemetry(phone, batteryPct=10)
    time_machine.shift(timedelta(minutes=5))

    escalate_emergency_alerts()

    assert list_alerts(owner_client)[0]["escalatedAt"] is None


def test_emergency_escalates_once_the_acknowledging_caregiver_is_removed(
    owner_client, comanager_client, phone, alert_path, time_machine
):
    comanager_client.post(f"{alert_path}/acknowledge")
    owner_client.delete(f"{phone.path}/members/{comanager_client.account_id}")
    time_machine.shift(timedelta(minutes=5))

    escalate_emergency_alerts()

    assert list_alerts(owner_client)[0]["escalatedAt"] is not None
