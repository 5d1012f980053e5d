import signal
import sys
import time
from dataclasses import replace

import pytest

from fault_tests.actions import (
    dial_emergency,
    is_receiving_telemetry,
    list_pushes,
    report_low_battery,
    request_location,
    wait_for_recovery,
)
from kinline.redis_client import REDIS_TIMEOUT_SECONDS
from tests.support.concurrency import run_concurrently, wait_until


@pytest.mark.parametrize("name", ["worker", "redis"])
def test_emergency_is_delivered_during_the_outage(cluster, family, name):
    cluster.processes[name].kill()

    dial_emergency(family)

    assert wait_until(lambda: list_pushes(cluster, family, "emergency"))
    assert wait_until(lambda: "Rose" in cluster.deployment.smtp_sink.list_texts(family.email)[-1])


@pytest.mark.parametrize("name", ["worker", "redis"])
def test_low_battery_is_delivered_after_the_outage(cluster, family, name):
    cluster.processes[name].kill()
    report_low_battery(family)

    cluster.processes[name].start()

    assert wait_for_recovery(lambda: list_pushes(cluster, family, "lowBattery"))


def test_refused_emergency_is_retried_without_the_worker(cluster, family, monkeypatch):
    cluster.processes["worker"].kill()
    monkeypatch.setattr(cluster.deployment.webhook_sink, "response_status", 503)

    dial_emergency(family)

    assert wait_for_recovery(lambda: len(list_pushes(cluster, family, "emergency")) >= 2)


def test_heartbeat_announces_a_command_queued_without_redis(cluster, family):
    cluster.processes["redis"].kill()

    request_location(family)

    heartbeat = family.device_client.request_json("POST", "/device/heartbeat")
    assert heartbeat["pendingCommandCount"] == 1


def test_processes_started_before_redis_begin_to_work_with_it(cluster, anonymous_client):
    cluster.processes["redis"].kill()
    for name in ["beat", "worker", "api"]:
        cluster.processes[name].kill()
        cluster.processes[name].start()

    cluster.processes["redis"].start()

    assert wait_for_recovery(
        lambda: anonymous_client.get("/health/metrics").json()["sweepsRunning"]
    )


def test_event_survives_a_short_redis_stall(cluster, family, connect_socket):
    socket = connect_socket(cluster.other_url, family.owner_client)
    wait_for_recovery(lambda: is_receiving_telemetry(family, socket))
    cluster.processes["redis"].suspend()
    report_low_battery(family)
    dial_emergency(family)
    time.sleep(2.5 * REDIS_TIMEOUT_SECONDS)

    cluster.processes["redis"].resume()

    assert wait_until(
        lambda: "emergency" in [alert["kind"] for alert in socket.list_payloads("alert")]
    )


@pytest.mark.skipif(sys.platform != "linux", reason="needs /dev/full")
def test_emergency_is_delivered_while_the_log_cannot_be_written(cluster, family, tmp_path):
    log_path = tmp_path / "full.log"
    log_path.symlink_to("/dev/full")
    cluster.processes["api"].kill()

    with replace(cluster.processes["api"], log_path=log_path):
        dial_emergency(family).raise_for_status()

        assert wait_until(lambda: list_pushes(cluster, family, "emergency"))


def test_worker_stops_while_redis_is_down(cluster, family):
    report_low_battery(family)
    wait_for_recovery(lambda: list_pushes(cluster, family, "lowBattery"))
    cluster.processes["redis"].kill()

    cluster.processes["worker"].stop(signal.SIGTERM)

    assert not cluster.processes["worker"].is_running()


def test_first_dial_after_a_postgres_restart_succeeds(cluster, family):
    # Fills the pool with connections, which the restart makes stale.
    run_concurrently([lambda: family.owner_client.get("/phones")] * 20)
    cluster.processes["postgres"].kill()
    cluster.processes["postgres"].start()

    assert dial_emergency(family).status_code == 200


def test_first_heartbeat_after_a_postgres_restart_succeeds(cluster, family):
    family.device_client.post("/device/heartbeat")
    cluster.processes["postgres"].kill()
    cluster.processes["postgres"].start()

    assert family.device_client.post("/device/heartbeat").status_code == 200


@pytest.mark.parametrize("name", ["api", "redis", "postgres"])
def test_sockets_on_both_instances_get_events_again(cluster, family, connect_socket, name):
    socket = connect_socket(cluster.url, family.owner_client)
    other_socket = connect_socket(cluster.other_url, family.owner_client)

    cluster.processes[name].kill()
    cluster.processes[name].start()

    assert wait_for_recovery(lambda: is_receiving_telemetry(family, socket))
    assert wait_for_recovery(lambda: is_receiving_telemetry(family, other_socket))


def test_instance_without_postgres_is_live_but_not_ready(cluster, anonymous_client):
    cluster.processes["postgres"].kill()

    assert anonymous_client.get("/health").status_code == 200
    assert anonymous_client.get("/health/ready").status_code == 503


def test_instance_without_redis_stays_ready_and_reports_it(cluster, anonymous_client):
    cluster.processes["redis"].kill()

    assert anonymous_client.get("/health/ready").status_code == 200
    assert anonymous_client.get("/health/metrics").json()["redisAvailable"] is False
