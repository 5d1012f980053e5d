import gc
from string import Formatter

from kinline.localization import LocalizedText
from kinline.modules.alerts.messages import BODIES, TITLES
from kinline.modules.alerts.models import AlertKind
from tests.support.device_calls import dial_emergency_number
from tests.support.resources import put_changes


def list_placeholders(template):
    return sorted(name for _, name, _, _ in Formatter().parse(template) if name is not None)


def test_every_text_has_the_same_placeholders_in_both_languages(app):
    texts = [value for value in gc.get_objects() if type(value) is LocalizedText]

    assert TITLES[AlertKind.EMERGENCY] in texts
    for text in texts:
        assert list_placeholders(text.pt) == list_placeholders(text.en), text


def test_every_alert_kind_has_a_title_and_a_body():
    assert set(TITLES) == set(BODIES) == set(AlertKind)


def test_each_caregiver_is_notified_in_their_language(
    owner_client, comanager_client, phone, outbox
):
    put_changes(comanager_client, "/account", language="pt")

    dial_emergency_number(phone)

    assert "Rose made an emergency call" in outbox.list_messages(owner_client.email)[0].text
    for address in (comanager_client.email, comanager_client.account_id):
        assert "Rose fez uma chamada de emergência" in outbox.list_messages(address)[0].text


def test_message_states_the_time_in_the_zone_of_the_phone(phone, outbox, time_machine):
    time_machine.move_to("2025-01-15T03:30:00+00:00", tick=False)

    dial_emergency_number(phone)

    assert "January 14 at 10:30 PM" in outbox.list_messages()[0].text


def test_braces_in_a_name_stay_text(owner_client, phone, outbox):
    put_changes(owner_client, phone.path, seniorName="{name} {")

    dial_emergency_number(phone)

    assert "{name} { made an emergency call" in outbox.list_messages()[0].text
