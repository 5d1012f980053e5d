"""Requests carry the headers that a TLS-terminating proxy adds."""

import pytest
import websocket

from dev.cluster.clients import ApiClient

PUBLIC_HOST = "api.kinline.example"


def open_proxied_websocket(api, origin):
    return websocket.create_connection(
        api.websocket_url, host=PUBLIC_HOST, origin=origin, header={"X-Forwarded-Proto": "https"}
    )


def get_remaining_limit(client, forwarded_for):
    response = client.post(
        "/device/register",
        json={"timeZone": "Europe/Lisbon", "regionCode": "PT"},
        headers={"X-Forwarded-For": forwarded_for},
    )
    return int(response.headers["X-RateLimit-Remaining"])


def test_socket_with_the_public_origin_is_accepted(api):
    connection = open_proxied_websocket(api, f"https://{PUBLIC_HOST}")
    connection.shutdown()

    assert connection.status == 101


def test_socket_from_another_origin_is_refused(api):
    with pytest.raises(websocket.WebSocketBadStatusException):
        open_proxied_websocket(api, "https://other.example")


def test_clients_behind_the_proxy_have_separate_limits(client):
    assert get_remaining_limit(client, "192.0.2.1") == get_remaining_limit(client, "192.0.2.2")


def test_address_added_by_the_client_is_ignored(client):
    remaining_count = get_remaining_limit(client, "198.51.100.1, 192.0.2.3")

    assert get_remaining_limit(client, "198.51.100.2, 192.0.2.3") == remaining_count - 1


def test_forwarded_address_is_ignored_by_default(deployment, client):
    api = deployment.start_api()
    with api.process, ApiClient(api.url) as direct_client:
        get_remaining_limit(direct_client, "192.0.2.4")

    assert get_remaining_limit(client, "192.0.2.4") == get_remaining_limit(client, "192.0.2.5")
