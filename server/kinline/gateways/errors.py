class GatewayError(Exception):
    """The remote system did not accept the message. Sending it again may succeed."""
