"""Each process is killed and restarted once under traffic; the tests examine what is left."""

import pytest

from dev.cluster.clients import apply_commands, create_family
from fault_tests.actions import list_pushes, wait_for_recovery
from fault_tests.traffic import run_traffic, wait_for_increase

FAMILY_COUNT = 3


@pytest.fixture(scope="module", params=["api", "worker", "beat", "redis", "postgres"])
def streams(request, session_cluster):
    process = session_cluster.processes[request.param]
    smtp_sink = session_cluster.deployment.smtp_sink
    families = [create_family(session_cluster.url, smtp_sink) for _ in range(FAMILY_COUNT)]
    with run_traffic(families) as streams:
        wait_for_increase(streams, lambda stream: len(stream.emergency_call_ids), 5)
        process.kill()
        wait_for_increase(streams, lambda stream: stream.iteration_count, 10)
        process.start()
        wait_for_increase(streams, lambda stream: len(stream.emergency_call_ids), 5)
    return streams


def list_ids(family, path):
    return {item["id"] for item in family.owner_client.list_items(path)}


def test_no_request_hangs_or_fails_unexpectedly(streams):
    assert [error for stream in streams for error in stream.unexpected_errors] == []


def test_acknowledged_edits_reach_the_device(streams):
    for stream in streams:
        commands = stream.family.device_client.list_items("/device/commands")
        config = apply_commands(stream.family.device_client)

        # After a lost edit, the next one would have been given the same version.
        assert len(set(stream.settings_versions)) == len(stream.settings_versions)
        assert config["settings"]["version"] == stream.settings_versions[-1]
        assert len(commands) >= len(stream.settings_versions)


def test_acknowledged_dials_are_in_the_call_history(streams):
    for stream in streams:
        call_ids = list_ids(stream.family, f"{stream.family.phone_path}/calls")

        assert call_ids >= set(stream.emergency_call_ids)


def test_every_stored_dial_has_one_alert(streams):
    for stream in streams:
        call_ids = list_ids(stream.family, f"{stream.family.phone_path}/calls")

        assert len(list_ids(stream.family, "/alerts")) == len(call_ids)


def test_every_alert_is_pushed(cluster, streams):
    families = [stream.family for stream in streams]
    alert_ids = {alert_id for family in families for alert_id in list_ids(family, "/alerts")}

    def list_pushed_ids():
        pushes = (push for family in families for push in list_pushes(cluster, family, "emergency"))
        return {push["alertId"] for push in pushes}

    assert wait_for_recovery(lambda: list_pushed_ids() == alert_ids)
