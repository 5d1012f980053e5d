"""Creates accounts and paired phones through the public API alone."""

import re
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

import httpx

from dev.cluster.sinks import SmtpSink

REQUEST_TIMEOUT_SECONDS = 15
PASSWORD = "correct horse battery staple"


class ApiClient(httpx.Client):
    def __init__(self, url: str, token: str | None = None) -> None:
        super().__init__(
            base_url=url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=REQUEST_TIMEOUT_SECONDS,
            trust_env=False,
        )
        self.token = token

    def request_json(self, method: str, path: str, body: object = None) -> Any:
        """Return the response's body, or raise `httpx.HTTPStatusError`."""
        response = self.request(method, path, json=body).raise_for_status()
        return response.json() if response.content else None

    def list_items(self, path: str) -> list[dict[str, Any]]:
        """Return the items of every page."""
        page = self.request_json("GET", path)
        items = list(page["items"])
        while cursor := page.get("nextCursor"):
            page = self.get(path, params={"cursor": cursor}).raise_for_status().json()
            items += page["items"]
        return items


@dataclass(frozen=True, kw_only=True)
class Family:
    """An owner and the phone that they have paired."""

    email: str
    phone_id: str
    owner_client: ApiClient
    device_client: ApiClient

    @property
    def phone_path(self) -> str:
        return f"/phones/{self.phone_id}"


def request_email_code(client: ApiClient, smtp_sink: SmtpSink, email: str) -> str:
    client.request_json("POST", "/auth/code", {"email": email})
    return read_email_code(smtp_sink, email)


def read_email_code(smtp_sink: SmtpSink, email: str) -> str:
    return str(re.findall(r"\b\d{6}\b", smtp_sink.list_texts(email)[-1])[0])


def register_device(client: ApiClient) -> dict[str, str]:
    body = {"timeZone": "America/New_York", "regionCode": "US"}
    return dict(client.request_json("POST", "/device/register", body))


def apply_commands(device_client: ApiClient) -> dict[str, Any]:
    """Synchronize as a device does, and return the configuration that it then holds."""
    commands = device_client.list_items("/device/commands")
    config = dict(device_client.request_json("GET", "/device/config"))
    for command in commands:
        path = f"/device/commands/{command['id']}"
        device_client.request_json("PUT", path, {"status": "applied"})
    return config


def create_family(url: str, smtp_sink: SmtpSink) -> Family:
    email = f"{uuid4().hex}@example.com"
    with ApiClient(url) as client:
        code = request_email_code(client, smtp_sink, email)
        account = {"email": email, "code": code, "displayName": "Maya", "password": PASSWORD}
        session = client.request_json("POST", "/auth/register", account)
        registration = register_device(client)
    owner_client = ApiClient(url, session["token"])
    device_client = ApiClient(url, registration["deviceToken"])
    push_token = {"token": uuid4().hex, "platform": "ios"}
    owner_client.request_json("POST", "/account/push-tokens", push_token)
    pairing = {"code": registration["pairingCode"], "seniorName": "Rose"}
    phone = owner_client.request_json("POST", "/phones/pair", pairing)
    apply_commands(device_client)
    return Family(
        email=email, phone_id=phone["id"], owner_client=owner_client, device_client=device_client
    )
