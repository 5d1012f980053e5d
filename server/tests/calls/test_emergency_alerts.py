from functools import partial
from uuid import uuid4

import pytest

from tests.support.alerting import list_active_alert_kinds
from tests.support.concurrency import run_concurrently
from tests.support.device_calls import dial_emergency_number, format_instant_after_noon, report_call
from tests.support.resources import (
    list_values,
    put_emergency_config,
)


def list_alert_kinds(client):
    return [alert["kind"] for alert in client.get("/alerts").json["items"]]


@pytest.mark.parametrize("mode", ["normal", "confirm", "caregiversFirst", "subscription"])
def test_every_dial_raises_its_own_alert(owner_client, phone, mode):
    put_emergency_config(owner_client, phone, mode=mode, maxRepeatPerHour=1)

    for _ in range(3):
        dial_emergency_number(phone)

    assert list_alert_kinds(owner_client) == ["emergency"] * 3


def test_concurrent_requests_about_one_dial_raise_one_alert(owner_client, phone):
    dial = {"id": str(uuid4()), "direction": "out", "number": "911", "outcome": "emergency"}

    run_concurrently(
        [partial(dial_emergency_number, phone, **dial), partial(report_call, phone, **dial)] * 2
    )

    assert list_alert_kinds(owner_client) == ["emergency"]


def test_cancelled_dial_keeps_its_alert_and_outcome(owner_client, phone):
    dial = {"id": str(uuid4()), "direction": "out", "number": "911"}
    dial_emergency_number(phone, **dial)

    report_call(phone, **dial, outcome="missed", putThrough=False)

    assert list_alert_kinds(owner_client) == ["emergency"]
    assert list_values(owner_client, phone, "calls", "outcome") == ["emergency"]


@pytest.mark.parametrize(
    ("number", "outcome"),
    [("911", "emergency"), ("911", "answered"), ("999", "emergency"), (None, "emergency")],
)
def test_late_upload_raises_an_alert_by_number_or_outcome(owner_client, phone, number, outcome):
    started_at = format_instant_after_noon(days=-2)

    report_call(phone, direction="out", number=number, outcome=outcome, startedAt=started_at)

    assert list_alert_kinds(owner_client) == ["emergency"]


@pytest.mark.parametrize("started_at", ["1970-01-01T00:00:05Z", "2099-01-01T00:00:00Z"])
def test_dial_from_a_device_with_a_wrong_clock_raises_an_alert(owner_client, phone, started_at):
    dial_emergency_number(phone, startedAt=started_at)

    assert list_alert_kinds(owner_client) == ["emergency"]


@pytest.mark.parametrize(("duration_sec", "outcome"), [(30, "answered"), (0, "missed")])
def test_call_from_an_emergency_number_is_not_a_dial(owner_client, phone, duration_sec, outcome):
    report_call(phone, direction="in", number="911", outcome="emergency", durationSec=duration_sec)

    assert list_alert_kinds(owner_client) == []
    assert list_values(owner_client, phone, "calls", "outcome") == [outcome]


def test_dial_notifies_the_chosen_caregivers_only(owner_client, comanager_client, phone, outbox):
    put_emergency_config(owner_client, phone, notifyAccountIds=[comanager_client.account_id])
    outbox.delete_messages()

    dial_emergency_number(phone)

    addresses = [message.to for message in outbox.list_messages() if message.channel == "email"]
    assert addresses == [comanager_client.email]


@pytest.mark.parametrize("duration_sec", [1.5, -1, 10**12])
def test_late_dial_with_a_distorted_duration_raises_its_alert(duration_sec, owner_client, phone):
    report_call(phone, direction="out", number="911", durationSec=duration_sec)

    assert list_active_alert_kinds(owner_client) == ["emergency"]
