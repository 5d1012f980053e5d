from uuid import uuid4

import pytest

from kinline.modules.geofences.rules import Fix, GeofenceArea, compute_distance_m
from kinline.modules.geofences.service import MAX_GEOFENCE_COUNT
from tests.support.alerting import (
    list_active_alert_kinds,
    list_alerts,
    list_sent_channels,
    send_telemetry,
)
from tests.support.factories import GeofenceBodyFactory

# 1,112 m north of the default geofence's centre.
OUTSIDE_LAT = 60.1771


def create_geofence(client, phone, **fields):
    return client.post(f"{phone.path}/geofences", json=GeofenceBodyFactory(**fields)).json


@pytest.fixture
def geofence(owner_client, phone):
    send_telemetry(phone)
    return create_geofence(owner_client, phone)


def test_exit_raises_one_alert(owner_client, phone, geofence, outbox):
    send_telemetry(phone, lat=OUTSIDE_LAT)
    send_telemetry(phone, lat=OUTSIDE_LAT + 0.01)

    assert list_active_alert_kinds(owner_client) == ["geofenceExit"]
    assert list_sent_channels(outbox) == ["email", "push"]


def test_fix_that_overlaps_the_boundary_raises_no_alert(owner_client, phone, geofence):
    send_telemetry(phone, lat=OUTSIDE_LAT, accuracyM=950)

    assert list_alerts(owner_client) == []


def test_fix_that_overlaps_the_boundary_resolves_no_alert(owner_client, phone, geofence):
    send_telemetry(phone, lat=OUTSIDE_LAT)

    send_telemetry(phone, accuracyM=500)

    assert list_active_alert_kinds(owner_client) == ["geofenceExit"]


def test_fix_inside_another_geofence_raises_no_alert(owner_client, phone, geofence):
    create_geofence(owner_client, phone, name="Clinic", lat=OUTSIDE_LAT)

    send_telemetry(phone, lat=OUTSIDE_LAT)

    assert list_alerts(owner_client) == []


def test_older_fix_raises_no_alert(owner_client, phone, geofence):
    send_telemetry(phone, lat=OUTSIDE_LAT, at="2020-01-01T00:00:00Z")

    assert list_alerts(owner_client) == []


def test_return_resolves_and_rearms_the_alert(owner_client, phone, geofence):
    send_telemetry(phone, lat=OUTSIDE_LAT)

    send_telemetry(phone)
    send_telemetry(phone, lat=OUTSIDE_LAT)

    assert [alert["resolvedAt"] is None for alert in list_alerts(owner_client)] == [True, False]


def test_deleting_the_last_geofence_resolves_the_alert(owner_client, phone, geofence):
    send_telemetry(phone, lat=OUTSIDE_LAT)

    owner_client.delete(f"{phone.path}/geofences/{geofence['id']}")

    assert list_alerts(owner_client)[0]["resolvedAt"] is not None


def test_creating_a_distant_geofence_raises_no_alert(owner_client, phone):
    send_telemetry(phone)

    create_geofence(owner_client, phone, lat=OUTSIDE_LAT)
    send_telemetry(phone)

    assert list_alerts(owner_client) == []


def test_phone_reports_the_nearest_geofence(owner_client, phone, geofence):
    send_telemetry(phone, lat=OUTSIDE_LAT)

    nearest = owner_client.get(phone.path).json["nearestGeofence"]
    assert nearest == {"name": "Home", "distanceM": 1112, "inside": False}


def test_update_rejects_stale_version(owner_client, phone, geofence):
    path = f"{phone.path}/geofences/{geofence['id']}"

    assert owner_client.put(path, json={**geofence, "radiusM": 300}).json["radiusM"] == 300
    assert owner_client.put(path, json=geofence).status_code == 409


def test_repeated_create_makes_one_geofence(owner_client, phone):
    geofence_id = str(uuid4())

    create_geofence(owner_client, phone, id=geofence_id)
    repeated = create_geofence(owner_client, phone, id=geofence_id)

    assert owner_client.get(f"{phone.path}/geofences").json["items"] == [repeated]


def test_geofence_count_is_limited(owner_client, phone):
    for _ in range(MAX_GEOFENCE_COUNT):
        create_geofence(owner_client, phone)

    assert create_geofence(owner_client, phone)["code"] == "itemLimitReached"


def test_distance_spans_the_antimeridian():
    assert (
        round(compute_distance_m(Fix(0, 179.999, 0), GeofenceArea("Home", 0, -179.999, 0))) == 222
    )
