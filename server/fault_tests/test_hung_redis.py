"""Redis accepts connections and answers nothing."""

import pytest

from dev.cluster.clients import PASSWORD
from fault_tests.actions import (
    DEVICE_TIMEOUT_SECONDS,
    dial_emergency,
    is_receiving_telemetry,
    list_pushes,
    report_low_battery,
    wait_for_recovery,
)
from tests.support.concurrency import run_concurrently, wait_until

# Several times the size of the database pool and of Celery's producer pool.
CONCURRENT_REQUEST_COUNT = 80


@pytest.fixture(autouse=True)
def suspend_redis(cluster, family):
    cluster.processes["redis"].suspend()


def log_in(client, family):
    return client.post("/auth/login", json={"email": family.email, "password": PASSWORD})


def test_dials_are_answered_before_the_device_gives_up(family, anonymous_client):
    # From its first failure on, the rate limiter probes Redis during later requests.
    log_in(anonymous_client, family)

    responses = [dial_emergency(family, timeout=DEVICE_TIMEOUT_SECONDS) for _ in range(15)]

    assert {response.status_code for response in responses} == {200}


def test_emergency_is_delivered_after_a_burst_of_requests(cluster, family):
    run_concurrently([lambda: report_low_battery(family)] * CONCURRENT_REQUEST_COUNT)

    dial_emergency(family, timeout=DEVICE_TIMEOUT_SECONDS)

    assert wait_until(lambda: list_pushes(cluster, family, "emergency"))


def test_caregiver_can_sign_in(family, anonymous_client):
    assert log_in(anonymous_client, family).status_code == 200


def test_alerts_are_delivered_once_redis_resumes(cluster, family):
    report_low_battery(family)

    cluster.processes["redis"].resume()

    assert wait_for_recovery(lambda: list_pushes(cluster, family, "lowBattery"))


def test_events_cross_instances_once_redis_resumes(cluster, family, connect_socket):
    socket = connect_socket(cluster.other_url, family.owner_client)

    cluster.processes["redis"].resume()

    assert wait_for_recovery(lambda: is_receiving_telemetry(family, socket))
