"""Sends telemetry, and reads the alerts and messages that result."""

from tests.support.factories import TelemetryBodyFactory


def send_telemetry(phone, **fields):
    return phone.device_client.post("/device/telemetry", json=TelemetryBodyFactory(**fields))


def list_alerts(client):
    return client.get("/alerts").json["items"]


def list_active_alert_kinds(client):
    return [alert["kind"] for alert in client.get("/alerts?resolved=false").json["items"]]


def list_sent_channels(outbox):
    return sorted(message.channel for message in outbox.list_messages())
