from datetime import timedelta

import pytest

from kinline.modules.monitoring.tasks import check_call_inactivity
from tests.support.alerting import list_active_alert_kinds, list_alerts, list_sent_channels
from tests.support.clients import pair_phone
from tests.support.concurrency import run_concurrently
from tests.support.device_calls import report_call
from tests.support.resources import put_settings


@pytest.fixture
def idle_phone(phone, time_machine):
    time_machine.shift(timedelta(days=3, minutes=1))
    return phone


def test_count_starts_no_calls_days_after_pairing(owner_client, phone, time_machine):
    time_machine.shift(timedelta(days=2, hours=23))

    check_call_inactivity()

    assert list_alerts(owner_client) == []


def test_repeated_sweeps_send_one_push_and_one_email(idle_phone, outbox):
    run_concurrently([check_call_inactivity] * 3)
    check_call_inactivity()

    assert list_sent_channels(outbox) == ["email", "push"]


@pytest.mark.parametrize(
    ("call", "is_counted"),
    [
        ({"outcome": "answered"}, True),
        ({"outcome": "autoAnswered"}, True),
        ({"outcome": "missed", "direction": "out"}, True),
        ({"outcome": "missed"}, False),
        ({"outcome": "quiet", "direction": "out"}, False),
        ({"outcome": "emergency", "direction": "out", "number": "911"}, False),
    ],
)
def test_only_counted_calls_prevent_the_alert(call, is_counted, owner_client, idle_phone):
    assert report_call(idle_phone, **call).status_code == 204

    check_call_inactivity()

    assert ("noCalls" not in list_active_alert_kinds(owner_client)) is is_counted


def test_call_of_another_phone_does_not_count(owner_client, idle_phone):
    report_call(pair_phone(owner_client))

    check_call_inactivity()

    assert list_active_alert_kinds(owner_client) == ["noCalls"]


def test_call_resolves_the_alert(owner_client, idle_phone):
    check_call_inactivity()

    report_call(idle_phone)

    assert list_alerts(owner_client)[0]["resolvedAt"] is not None


def test_period_longer_than_the_pairing_age_resolves_the_alert(owner_client, idle_phone):
    check_call_inactivity()
    put_settings(owner_client, idle_phone, noCallsDays=7)

    check_call_inactivity()

    assert list_alerts(owner_client)[0]["resolvedAt"] is not None
