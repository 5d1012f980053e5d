"""A phone returns after two days, and repeats its upload as if every response had been lost."""

from datetime import timedelta

import psycopg
import pytest

from dev.cluster.clients import ApiClient, apply_commands
from fault_tests.actions import request_location, update_settings
from kinline.clock import get_current_time
from tests.support.factories import CallBodyFactory, TelemetryBodyFactory

OFFLINE_HOURS = 48


def format_hours_ago(hours):
    return (get_current_time() - timedelta(hours=hours)).isoformat()


@pytest.fixture(autouse=True)
def simulate_offline_period(cluster, family):
    for ring_volume in (1, 2, 3):
        update_settings(family, ringVolume=ring_volume)
    request_location(family)
    parameters = [format_hours_ago(OFFLINE_HOURS), family.phone_id]
    with psycopg.connect(cluster.deployment.environment["DATABASE_URL"]) as connection:
        connection.execute("UPDATE phones SET last_seen_at = %s WHERE id = %s", parameters)
        connection.execute("UPDATE commands SET created_at = %s WHERE phone_id = %s", parameters)


def upload_to_both_instances(cluster, family, calls):
    for url in (cluster.url, cluster.other_url):
        with ApiClient(url, family.device_client.token) as client:
            for call in calls:
                client.request_json("PUT", f"/device/calls/{call['id']}", call)


def test_each_call_is_stored_once(cluster, family):
    calls = [
        CallBodyFactory(startedAt=format_hours_ago(hours), outcome="answered")
        for hours in range(OFFLINE_HOURS)
    ]

    upload_to_both_instances(cluster, family, calls)

    stored_calls = family.owner_client.list_items(f"{family.phone_path}/calls")
    assert [call["id"] for call in stored_calls] == [call["id"] for call in calls]


def test_late_emergency_dial_raises_one_alert(cluster, family):
    call = CallBodyFactory(
        direction="out", number="911", startedAt=format_hours_ago(30), outcome="emergency"
    )

    upload_to_both_instances(cluster, family, [call])

    kinds = [alert["kind"] for alert in family.owner_client.list_items("/alerts")]
    assert kinds.count("emergency") == 1


def test_old_readings_do_not_replace_the_current_one(family):
    current_reading = TelemetryBodyFactory(batteryPct=90)
    old_reading = TelemetryBodyFactory(batteryPct=3, at=format_hours_ago(40))

    for reading in (current_reading, old_reading):
        family.device_client.request_json("POST", "/device/telemetry", reading)

    assert family.owner_client.request_json("GET", family.phone_path)["batteryPct"] == 90


def test_one_fetch_brings_the_newest_configuration(family):
    config = apply_commands(family.device_client)

    assert config["settings"]["ringVolume"] == 3
    assert family.device_client.list_items("/device/commands") == []


def test_expired_location_request_is_not_offered(family):
    commands = family.device_client.list_items("/device/commands")

    assert {command["kind"] for command in commands} == {"syncSettings"}
