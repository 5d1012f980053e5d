"""The HTTP transport of the production push and SMS gateways."""

import httpx

from kinline.gateways.errors import GatewayError

WEBHOOK_TIMEOUT_SECONDS = 5


class WebhookClient:
    def __init__(self, url: str, bearer_token: str | None) -> None:
        headers = {"Authorization": f"Bearer {bearer_token}"} if bearer_token else {}
        self._url = url
        self._client = httpx.Client(headers=headers, timeout=WEBHOOK_TIMEOUT_SECONDS)

    def post_json(self, body: dict[str, object]) -> None:
        # Messages omit the URL, which may hold a credential.
        try:
            response = self._client.post(self._url, json=body)
        except httpx.HTTPError as error:
            raise GatewayError(f"webhook request failed: {type(error).__name__}") from error
        if not response.is_success:
            raise GatewayError(f"webhook request failed: status={response.status_code}")
