import hmac
from base64 import b64encode
from datetime import timedelta
from uuid import UUID

from kinline.clock import get_current_time
from kinline.context import get_config
from kinline.modules.video.schemas import IceServer

TURN_CREDENTIAL_LIFETIME = timedelta(hours=6)


def list_ice_servers(call_id: UUID) -> list[IceServer]:
    """TURN credentials follow the TURN REST scheme, which coturn calls `use-auth-secret`."""
    config = get_config()
    servers = []
    if config.stun_urls:
        servers.append(IceServer(urls=config.stun_urls, username="", credential=""))
    if config.turn_urls and config.turn_secret:
        expires_at = get_current_time() + TURN_CREDENTIAL_LIFETIME
        username = f"{int(expires_at.timestamp())}:{call_id}"
        secret = config.turn_secret.get_secret_value().encode()
        credential = b64encode(hmac.digest(secret, username.encode(), "sha1")).decode()
        servers.append(IceServer(urls=config.turn_urls, username=username, credential=credential))
    return servers
