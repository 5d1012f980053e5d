"""What the fault tests do as a device or a caregiver, and what they then wait for."""

from tests.support.concurrency import wait_until
from tests.support.factories import CallBodyFactory, TelemetryBodyFactory

# Covers a restart, the worker's reconnection backoff and the 30-second battery sweep.
RECOVERY_TIMEOUT_SECONDS = 90
# After this long a device stops waiting for the server's decision about a call.
DEVICE_TIMEOUT_SECONDS = 1


def wait_for_recovery(predicate):
    return wait_until(predicate, RECOVERY_TIMEOUT_SECONDS)


def dial_emergency(family, **request_options):
    body = CallBodyFactory(direction="out", number="911")
    return family.device_client.post("/device/calls", json=body, **request_options)


def report_low_battery(family):
    body = TelemetryBodyFactory(batteryPct=9)
    family.device_client.request_json("POST", "/device/telemetry", body)


def request_location(family):
    path = f"{family.phone_path}/commands"
    return family.owner_client.request_json("POST", path, {"kind": "locate"})


def update_settings(family, **values):
    path = f"{family.phone_path}/settings"
    settings = family.owner_client.request_json("GET", path)
    return family.owner_client.request_json("PUT", path, settings | values)


def list_pushes(cluster, family, kind):
    return cluster.deployment.webhook_sink.list_bodies(phoneId=family.phone_id, kind=kind)


def is_receiving_telemetry(family, socket):
    """Send a reading, and return whether `socket` has received one of these."""
    family.device_client.request_json("POST", "/device/telemetry", TelemetryBodyFactory())
    return bool(socket.list_payloads("telemetry"))
