"""Starts and reports calls as a managed phone does."""

from datetime import datetime, timedelta

from tests.support.factories import CallBodyFactory

# In the time zone of the `phone` fixture.
LOCAL_NOON = datetime.fromisoformat("2026-06-10T12:00-04:00")


def format_instant_after_noon(**offset):
    return (LOCAL_NOON + timedelta(**offset)).isoformat()


def start_call(phone, **fields):
    """Return the server's decision."""
    return phone.device_client.post("/device/calls", json=CallBodyFactory(**fields)).json


def dial_emergency_number(phone, **fields):
    return start_call(phone, **{"direction": "out", "number": "911", **fields})


def report_call(phone, **fields):
    body = CallBodyFactory(**{"outcome": "answered", **fields})
    return phone.device_client.put(f"/device/calls/{body['id']}", json=body)
