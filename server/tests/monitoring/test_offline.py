from datetime import timedelta

import pytest

from kinline.db import commit_transaction
from kinline.modules.monitoring.tasks import check_offline_phones
from kinline.modules.monitoring.uptime import MIN_PHONES_FOR_OUTAGE, record_api_uptime
from tests.support.alerting import list_active_alert_kinds, list_alerts, list_sent_channels
from tests.support.clients import pair_phone
from tests.support.concurrency import run_concurrently


@pytest.fixture
def run_api(app, time_machine):
    """Advance the clock while the API reports that it is up."""

    def advance_clock(minutes):
        for _ in range(minutes):
            time_machine.shift(timedelta(minutes=1))
            with app.app_context():
                record_api_uptime()
                commit_transaction()

    return advance_clock


@pytest.mark.parametrize(("minutes", "expected_kinds"), [(58, []), (61, ["offline"])])
def test_alert_is_raised_after_60_minutes(minutes, expected_kinds, owner_client, phone, run_api):
    run_api(minutes)

    check_offline_phones()

    assert list_active_alert_kinds(owner_client) == expected_kinds


def test_repeated_sweeps_send_one_push_and_one_email(phone, run_api, outbox):
    run_api(minutes=61)

    run_concurrently([check_offline_phones] * 3)
    check_offline_phones()

    assert list_sent_channels(outbox) == ["email", "push"]


def test_device_request_resolves_the_alert(owner_client, device_client, run_api):
    run_api(minutes=61)
    check_offline_phones()

    device_client.post("/device/heartbeat")

    assert list_alerts(owner_client)[0]["resolvedAt"] is not None


@pytest.mark.parametrize(("minutes_up", "expected_kinds"), [(0, []), (2, []), (7, ["offline"])])
def test_phones_get_time_to_reconnect_after_an_api_outage(
    minutes_up, expected_kinds, owner_client, phone, run_api, time_machine
):
    run_api(minutes=1)
    time_machine.shift(timedelta(hours=2))
    run_api(minutes_up)

    check_offline_phones()

    assert list_active_alert_kinds(owner_client) == expected_kinds


def test_outage_in_front_of_the_api_raises_no_alerts(owner_client, run_api):
    for _ in range(MIN_PHONES_FOR_OUTAGE):
        pair_phone(owner_client)
    run_api(minutes=61)

    check_offline_phones()

    assert list_alerts(owner_client) == []


def test_phones_that_stay_silent_together_raise_alerts_in_the_end(owner_client, run_api):
    for _ in range(MIN_PHONES_FOR_OUTAGE):
        pair_phone(owner_client)
    run_api(minutes=6 * 60 + 1)

    check_offline_phones()

    assert len(list_alerts(owner_client)) == MIN_PHONES_FOR_OUTAGE
