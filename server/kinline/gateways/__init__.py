"""Interfaces to the systems that carry messages to people."""

from dataclasses import dataclass

from kinline.gateways.mail import MailGateway
from kinline.gateways.push import PushGateway
from kinline.gateways.sms import SmsGateway


@dataclass(frozen=True)
class Gateways:
    """A gateway that is None means that its channel is off."""

    mail: MailGateway
    push: PushGateway | None
    sms: SmsGateway | None
