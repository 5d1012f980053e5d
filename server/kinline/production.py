"""Builds the app from the environment, with the production gateways."""

import structlog
from apiflask import APIFlask
from pydantic import ValidationError

from kinline.app import create_app
from kinline.config import Config
from kinline.gateways import Gateways
from kinline.gateways.mail import SmtpMailGateway
from kinline.gateways.push import WebhookPushGateway
from kinline.gateways.sms import WebhookSmsGateway
from kinline.gateways.webhook import WebhookClient
from kinline.logs import configure_logging

logger = structlog.get_logger()


def create_production_app() -> APIFlask:
    configure_logging()
    config = _load_config()
    return create_app(config, create_gateways(config))


def create_gateways(config: Config) -> Gateways:
    token = config.gateway_token.get_secret_value() if config.gateway_token else None
    push_url, sms_url = config.push_gateway_url, config.sms_gateway_url
    return Gateways(
        mail=SmtpMailGateway(),
        push=WebhookPushGateway(WebhookClient(str(push_url), token)) if push_url else None,
        sms=WebhookSmsGateway(WebhookClient(str(sms_url), token)) if sms_url else None,
    )


def _load_config() -> Config:
    try:
        return Config()
    except ValidationError as error:
        # The log omits the message of an exception, so name each variable here.
        for detail in error.errors():
            variable = str(detail["loc"][0]).upper()
            logger.error("invalid_configuration", variable=variable, reason=detail["msg"])
        raise
