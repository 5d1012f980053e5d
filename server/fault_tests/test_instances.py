"""A family's requests go to one instance, and a socket is connected to the other."""

from uuid import uuid4

from fault_tests.actions import (
    dial_emergency,
    report_low_battery,
    request_location,
    wait_for_recovery,
)
from tests.support.concurrency import wait_until


def test_alert_reaches_the_app(cluster, family, connect_socket):
    socket = connect_socket(cluster.other_url, family.owner_client)

    dial_emergency(family)

    assert wait_until(lambda: socket.list_payloads("alert"))[0]["kind"] == "emergency"


def test_alert_raised_by_the_worker_reaches_the_app(cluster, family, connect_socket):
    socket = connect_socket(cluster.other_url, family.owner_client)

    report_low_battery(family)

    assert wait_for_recovery(lambda: socket.list_payloads("alert"))[0]["kind"] == "lowBattery"


def test_command_reaches_the_device(cluster, family, connect_socket):
    socket = connect_socket(cluster.other_url, family.device_client)

    command = request_location(family)

    assert wait_until(lambda: socket.list_payloads("command")) == [command]


def test_operator_command_notifies_the_device_before_it_exits(cluster, family, connect_socket):
    socket = connect_socket(cluster.other_url, family.device_client)

    cluster.deployment.run_command(
        "kinline", "subscription", "activate", family.phone_id, "+12025550142"
    )

    assert wait_until(lambda: socket.list_payloads("command"))[0]["kind"] == "syncSettings"


def test_sign_out_disconnects_the_socket(cluster, family, connect_socket):
    socket = connect_socket(cluster.other_url, family.owner_client)

    family.owner_client.request_json("POST", "/auth/logout")

    assert wait_until(lambda: not socket.client.connected)


def test_video_signals_arrive_in_order(cluster, family, connect_socket):
    caller = connect_socket(cluster.url, family.owner_client)
    device = connect_socket(cluster.other_url, family.device_client)
    call = {"callId": str(uuid4())}
    caller.send_event("video:start", {**call, "phoneId": family.phone_id})
    wait_until(lambda: device.list_payloads("video:incoming"))
    device.send_event("video:answer", call)
    wait_until(lambda: caller.list_payloads("video:answer"))
    candidates = [f"candidate:{index}" for index in range(20)]

    for candidate in candidates:
        caller.client.emit("video:signal", {**call, "candidate": {"candidate": candidate}})

    wait_until(lambda: len(device.list_payloads("video:signal")) == len(candidates))
    signals = device.list_payloads("video:signal")
    assert [signal["candidate"]["candidate"] for signal in signals] == candidates
