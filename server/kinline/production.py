"""Builds the app from the environment, with the production gateways."""

from apiflask import APIFlask

from kinline.app import create_app
from kinline.config import Config
from kinline.gateways import Gateways
from kinline.gateways.mail import SmtpMailGateway
from kinline.gateways.push import WebhookPushGateway
from kinline.gateways.sms import WebhookSmsGateway
from kinline.gateways.webhook import WebhookClient


def create_production_app() -> APIFlask:
    config = Config()
    return create_app(config, create_gateways(config))


def create_gateways(config: Config) -> Gateways:
    token = config.gateway_token.get_secret_value() if config.gateway_token else None
    push_url, sms_url = config.push_gateway_url, config.sms_gateway_url
    return Gateways(
        mail=SmtpMailGateway(),
        push=WebhookPushGateway(WebhookClient(str(push_url), token)) if push_url else None,
        sms=WebhookSmsGateway(WebhookClient(str(sms_url), token)) if sms_url else None,
    )
