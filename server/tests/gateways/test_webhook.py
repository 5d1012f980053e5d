import socket

import pytest

from kinline.gateways.errors import GatewayError
from kinline.gateways.webhook import WebhookClient


@pytest.mark.parametrize(("token", "expected_header"), [("abc", "Bearer abc"), (None, None)])
def test_request_carries_the_configured_token(token, expected_header, httpserver):
    httpserver.expect_request("/").respond_with_data()

    WebhookClient(httpserver.url_for("/"), token).post_json({})

    [(request, _)] = httpserver.log
    assert request.headers.get("Authorization") == expected_header


@pytest.mark.parametrize("status", [302, 400, 503])
def test_unsuccessful_status_is_a_gateway_error(status, httpserver):
    httpserver.expect_request("/").respond_with_data(status=status)

    with pytest.raises(GatewayError, match=f"status={status}"):
        WebhookClient(httpserver.url_for("/"), None).post_json({})


def test_refused_connection_is_a_gateway_error_without_the_url(unused_port):
    with pytest.raises(GatewayError, match=r"^webhook request failed: ConnectError$"):
        WebhookClient(f"http://127.0.0.1:{unused_port}/?key=secret", None).post_json({})


def test_unresponsive_server_is_a_gateway_error(monkeypatch):
    monkeypatch.setattr("kinline.gateways.webhook.WEBHOOK_TIMEOUT_SECONDS", 0.05)

    with socket.create_server(("127.0.0.1", 0)) as listener:
        client = WebhookClient(f"http://127.0.0.1:{listener.getsockname()[1]}", None)
        with pytest.raises(GatewayError, match="Timeout"):
            client.post_json({})
