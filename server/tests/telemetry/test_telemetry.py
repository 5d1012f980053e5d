from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from kinline.clock import get_current_time
from tests.support.alerting import list_alerts, send_telemetry


def format_instant(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


def test_reading_is_stored(owner_client, phone):
    reading = {"batteryPct": 55, "charging": True, "networkType": "wifi", "signalBars": 2}
    reading |= {"lat": 38.7, "lng": -9.1, "accuracyM": 12}

    assert send_telemetry(phone, phoneId=phone.id, **reading).status_code == 204
    assert reading.items() <= owner_client.get(phone.path).json.items()


def test_phone_id_of_another_phone_is_forbidden(phone):
    assert send_telemetry(phone, phoneId=str(uuid4())).status_code == 403


def test_older_message_changes_nothing(owner_client, phone):
    send_telemetry(phone, batteryPct=80, lat=60)

    send_telemetry(phone, batteryPct=15, lat=10, at=format_instant(hours=-1))

    details = owner_client.get(phone.path).json
    assert (details["batteryPct"], details["lat"], details["activeAlertCount"]) == (80, 60, 0)


@pytest.mark.parametrize(("lat", "lng"), [(0, 0), (None, None), (10, None)])
def test_missing_fix_keeps_the_previous_fix(lat, lng, owner_client, phone):
    send_telemetry(phone, lat=60, lng=24)

    send_telemetry(phone, batteryPct=55, lat=lat, lng=lng)

    details = owner_client.get(phone.path).json
    assert (details["lat"], details["lng"], details["batteryPct"]) == (60, 24, 55)


def test_fix_on_the_prime_meridian_is_valid(owner_client, phone):
    send_telemetry(phone, lat=51.48, lng=0)

    assert owner_client.get(phone.path).json["lat"] == 51.48


def test_older_fix_in_a_newer_message_is_ignored(owner_client, phone):
    send_telemetry(phone, lat=60)

    send_telemetry(phone, batteryPct=55, lat=10, locatedAt=format_instant(hours=-1))

    details = owner_client.get(phone.path).json
    assert (details["lat"], details["batteryPct"]) == (60, 55)


@pytest.mark.parametrize("field", ["at", "locatedAt"])
def test_future_timestamp_is_clamped(field, owner_client, phone):
    send_telemetry(phone, **{field: format_instant(days=365)})

    located_at = datetime.fromisoformat(owner_client.get(phone.path).json["locatedAt"])
    assert located_at <= get_current_time()


def test_future_timestamp_does_not_block_later_messages(owner_client, phone):
    send_telemetry(phone, at=format_instant(days=365))

    send_telemetry(phone, batteryPct=55)

    assert owner_client.get(phone.path).json["batteryPct"] == 55


@pytest.mark.parametrize("battery_pct", [None, -1])
def test_unknown_battery_is_not_empty(battery_pct, owner_client, phone):
    send_telemetry(phone, batteryPct=80)

    send_telemetry(phone, batteryPct=battery_pct)

    assert owner_client.get(phone.path).json["batteryPct"] is None
    assert list_alerts(owner_client) == []


@pytest.mark.parametrize(
    ("field", "value"),
    [("batteryPct", 101), ("signalBars", 5), ("lat", 91), ("at", "2025-01-01T10:00:00")],
)
def test_invalid_field_is_named(field, value, phone):
    assert list(send_telemetry(phone, **{field: value}).json["fields"]) == [field]


def test_response_with_a_location_forbids_http_caching(owner_client, phone):
    assert owner_client.get(phone.path).headers["Cache-Control"] == "no-store"
