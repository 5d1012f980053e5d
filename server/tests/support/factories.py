"""Builders of rows and request bodies. A test overrides only the fields that it is about."""

from io import BytesIO
from uuid import uuid4

import factory
from PIL import Image

from kinline.clock import get_current_time
from kinline.modules.accounts.models import Account

CURRENT_INSTANT = factory.LazyFunction(lambda: get_current_time().isoformat())


class AccountFactory(factory.Factory):
    class Meta:
        model = Account

    email = factory.Sequence(lambda index: f"account{index}@example.com")
    display_name = "Maya"


class ContactBodyFactory(factory.DictFactory):
    name = factory.Sequence(lambda index: f"Contact {index}")
    number = factory.Sequence(lambda index: f"+1301555{index:04d}")


class ReminderBodyFactory(factory.DictFactory):
    text = "Take the blue pill"
    time = "09:00"
    repeat = "daily"


class TelemetryBodyFactory(factory.DictFactory):
    batteryPct = 80
    charging = False
    networkType = "4g"
    signalBars = 3
    lat = 60.1671
    lng = 24.9401
    accuracyM = 20
    at = CURRENT_INSTANT


class GeofenceBodyFactory(factory.DictFactory):
    """Contains the default fix of `TelemetryBodyFactory`."""

    name = "Home"
    lat = 60.1671
    lng = 24.9401
    radiusM = 200


class CallBodyFactory(factory.DictFactory):
    id = factory.LazyFunction(lambda: str(uuid4()))
    direction = "in"
    number = "+12025550199"
    startedAt = CURRENT_INSTANT


def build_image(size=(64, 48), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.effect_noise(size, 50).convert("RGB").save(output, image_format, **save_options)
    return output.getvalue()
