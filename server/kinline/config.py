"""Typed configuration, read from environment variables."""

from pathlib import Path
from typing import Literal

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

# Senders that wait on hung gateways hold up to 9 connections.
MIN_DATABASE_POOL_SIZE = 10


class Config(BaseSettings):
    """A field without a default is required: the server does not start without it."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    secret_key: SecretStr = Field(min_length=32)
    database_url: str
    database_pool_size: int = Field(default=16, ge=MIN_DATABASE_POOL_SIZE)
    redis_url: str
    media_directory: Path
    map_directory: Path | None = None
    trusted_proxy_count: int = Field(default=0, ge=0)
    socket_async_mode: Literal["gevent", "threading"] = "gevent"
    # None accepts same-origin sockets only.
    socket_allowed_origins: list[str] | None = None

    mail_server: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str

    push_gateway_url: HttpUrl | None = None
    sms_gateway_url: HttpUrl | None = None
    gateway_token: SecretStr | None = None

    stun_urls: list[str] = []
    turn_urls: list[str] = []
    turn_secret: SecretStr | None = None

    @property
    def redis_key_prefix(self) -> str:
        """Namespace that separates deployments sharing one Redis server."""
        return f"{make_url(self.database_url).database}:"
