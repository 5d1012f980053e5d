from dataclasses import replace
from datetime import timedelta
from unittest.mock import Mock

import pytest

from kinline.modules.accounts.sessions import SESSION_LIFETIME
from tests.support.alerting import list_sent_channels, send_telemetry
from tests.support.device_calls import dial_emergency_number
from tests.support.factories import GeofenceBodyFactory
from tests.support.resources import put_changes, put_settings

PUSH_TOKEN = {"token": "token-1", "platform": "ios"}


@pytest.fixture
def collect_push_tokens(owner_client, phone, gateways, monkeypatch):
    """Registers the owner's token; the function returns the tokens that an alert then goes to."""
    owner_client.post("/account/push-tokens", json=PUSH_TOKEN)
    monkeypatch.setattr(gateways.push, "send", Mock())

    def collect_tokens():
        dial_emergency_number(phone)
        _, alert = gateways.push.send.call_args.args
        return [target.token for target in alert.targets]

    return collect_tokens


@pytest.mark.parametrize("is_enabled", [True, False])
def test_low_battery_sms_follows_its_setting(is_enabled, owner_client, phone, outbox):
    put_settings(owner_client, phone, lowBatterySms=is_enabled)

    send_telemetry(phone, batteryPct=10)

    assert ("sms" in list_sent_channels(outbox)) is is_enabled


def test_email_switch_silences_all_but_emergencies(owner_client, phone, outbox):
    put_changes(owner_client, "/account", emailAlertsEnabled=False)

    send_telemetry(phone, batteryPct=10)
    dial_emergency_number(phone)

    [email] = outbox.list_messages(owner_client.email)
    assert email.text.startswith("Rose made an emergency call")


def test_no_message_holds_a_location(owner_client, phone, outbox):
    owner_client.post(f"{phone.path}/geofences", json=GeofenceBodyFactory(name="Elm Street"))

    send_telemetry(phone, batteryPct=10, lat=61.9876, lng=87.6543)
    dial_emergency_number(phone)

    texts = [message.text for message in outbox.list_messages()]
    assert len(texts) == 8
    assert [value for value in ("61", "87", "Elm") if value in " ".join(texts)] == []


def test_test_alert_uses_every_channel(owner_client, outbox):
    owner_client.post("/account/test-alert")

    assert list_sent_channels(outbox) == ["email", "push", "sms"]


def test_channels_report_missing_addresses(stranger_client):
    channels = stranger_client.get("/account/channels").json

    assert channels == {"push": "noAddress", "sms": "noAddress", "email": "ready"}


def test_channels_report_a_failing_gateway(owner_client, gateways, monkeypatch):
    monkeypatch.setattr(gateways.sms, "send", Mock(side_effect=ConnectionError))

    owner_client.post("/account/test-alert")

    assert owner_client.get("/account/channels").json["sms"] == "failing"


def test_channel_without_a_gateway_is_off(owner_client, gateways, monkeypatch):
    mail_only = replace(gateways, push=None, sms=None)
    monkeypatch.setattr("kinline.modules.notifications.service.get_gateways", lambda: mail_only)

    channels = owner_client.get("/account/channels").json

    assert channels == {"push": "off", "sms": "off", "email": "ready"}


def test_new_push_token_replaces_the_old_one(owner_client, collect_push_tokens):
    owner_client.post("/account/push-tokens", json={**PUSH_TOKEN, "token": "token-2"})

    assert collect_push_tokens() == ["token-2"]


def test_push_token_moves_to_the_next_account_on_the_device(stranger_client, collect_push_tokens):
    stranger_client.post("/account/push-tokens", json=PUSH_TOKEN)

    assert collect_push_tokens() == []


def test_logout_removes_the_push_token(owner_client, collect_push_tokens):
    owner_client.post("/auth/logout")

    assert collect_push_tokens() == []


def test_push_token_expires_with_its_session(collect_push_tokens, time_machine):
    time_machine.shift(SESSION_LIFETIME + timedelta(minutes=1))

    assert collect_push_tokens() == []
