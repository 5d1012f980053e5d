import os
from pathlib import Path

import click
from pydantic import SecretStr
from sqlalchemy import make_url

from kinline.config import Config

DEV_DIRECTORY = Path(__file__).parent
DEFAULT_DATABASE_URL = "postgresql:///kinline_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"


def load_dev_config() -> Config:
    database_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    preview_port = os.environ.get("PREVIEW_PORT", "8081")
    api_port = os.environ.get("API_PORT", "8000")
    # A native app sends the API's own address as its origin; 10.0.2.2 is the Android emulator's.
    hosts = {"localhost", "127.0.0.1", "10.0.2.2", os.environ.get("API_HOST", "127.0.0.1")}
    return Config(
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        database_url=database_url,
        redis_url=os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        media_directory=get_data_directory(database_url) / "media",
        map_directory=DEV_DIRECTORY / "maps",
        socket_allowed_origins=[
            f"http://{host}:{port}" for host in hosts for port in (preview_port, api_port)
        ],
        mail_server="localhost",
        mail_sender="Kinline <hello@kinline.example>",
    )


def get_data_directory(database_url: str) -> Path:
    """Return the directory of one database's files. Like the database, it outlives a checkout."""
    return Path(click.get_app_dir("kinline-dev")) / str(make_url(database_url).database)
