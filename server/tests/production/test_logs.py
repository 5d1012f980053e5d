import json
import socket
from uuid import uuid4

import psycopg
import pytest
import websocket

from dev.cluster.clients import PASSWORD, register_device, request_email_code
from tests.support.concurrency import wait_until
from tests.support.factories import CallBodyFactory, TelemetryBodyFactory


def list_log_records(deployment, **expected_fields):
    records = map(json.loads, deployment.read_logs().splitlines())
    return [record for record in records if expected_fields.items() <= record.items()]


def add_check_constraint(deployment, table, condition):
    """PostgreSQL quotes the whole row in the error for a violated check."""
    with psycopg.connect(deployment.environment["DATABASE_URL"]) as connection:
        connection.execute(f"ALTER TABLE {table} ADD CHECK ({condition})")


def test_request_is_logged_with_the_id_in_its_response(deployment, client):
    response = client.get("/health")

    (record,) = list_log_records(deployment, request_id=response.headers["X-Request-ID"])
    assert (record["method"], record["route"], record["status"]) == ("GET", "/health", 200)


def test_request_id_from_the_proxy_is_kept(client):
    request_id = uuid4().hex

    response = client.get("/health", headers={"X-Request-ID": request_id})

    assert response.headers["X-Request-ID"] == request_id


def test_logs_hold_no_secret_code_or_location(deployment, client, family):
    email_code = request_email_code(client, deployment.smtp_sink, family.email)
    pairing_code = register_device(client)["pairingCode"]
    family.device_client.post("/device/telemetry", json=TelemetryBodyFactory(lat=61.23456))
    family.owner_client.get("/maps/tampere.pmtiles")
    family.device_client.post("/device/calls", json=CallBodyFactory(direction="out", number="911"))
    wait_until(lambda: deployment.webhook_sink.list_bodies(phoneId=family.phone_id))

    private_values = [
        deployment.environment["SECRET_KEY"],
        deployment.environment["GATEWAY_TOKEN"],
        family.owner_client.token,
        family.device_client.token,
        family.email,
        PASSWORD,
        email_code,
        pairing_code,
        "61.23456",
        "tampere",
    ]
    # These two fields may hold the same six digits as the code by chance.
    logs = str(
        [record | {"timestamp": "", "request_id": ""} for record in list_log_records(deployment)]
    )
    assert [value for value in private_values if value in logs] == []


def test_database_error_in_a_request_is_logged_without_the_row(deployment, family):
    add_check_constraint(deployment, "phones", "lat <> 71.98765")

    response = family.device_client.post(
        "/device/telemetry", json=TelemetryBodyFactory(lat=71.98765)
    )

    records = list_log_records(
        deployment, request_id=response.headers["X-Request-ID"], level="error"
    )
    assert records[0]["exceptions"][-1]["type"] == "psycopg.errors.CheckViolation"
    assert "71.98765" not in deployment.read_logs() + response.text


def test_database_error_in_a_task_is_logged_without_the_row(deployment, family):
    add_check_constraint(deployment, "deliveries", f"phone_id <> '{family.phone_id}'")

    with deployment.start_worker():
        family.device_client.post("/device/telemetry", json=TelemetryBodyFactory(batteryPct=5))
        wait_until(lambda: "CheckViolation" in deployment.read_logs(), timeout_seconds=60)

    assert "Rose" not in deployment.read_logs()


def test_malformed_header_is_not_logged(deployment, client):
    with socket.create_connection((client.base_url.host, client.base_url.port)) as connection:
        connection.sendall(b"GET /phones HTTP/1.1\r\nAuthorization Bearer private-token\r\n\r\n")
        status_line = connection.makefile().readline()

    assert "400" in status_line
    assert "private-token" not in deployment.read_logs()


def test_socket_library_logs_json_only(deployment, api):
    with pytest.raises(websocket.WebSocketBadStatusException):
        websocket.create_connection(api.websocket_url, origin="https://other.example")

    assert len(list_log_records(deployment, logger="engineio.server")) == 1
