from tests.support.alerting import send_telemetry
from tests.support.factories import GeofenceBodyFactory


def test_coarse_fix_names_no_geofence(owner_client, phone):
    geofence = owner_client.post(f"{phone.path}/geofences", json=GeofenceBodyFactory()).json

    send_telemetry(phone, lat=geofence["lat"], lng=geofence["lng"], accuracyM=5000)

    assert owner_client.get(phone.path).json["nearestGeofence"] is None


def test_smallest_of_concentric_geofences_is_named(owner_client, phone):
    for name, radius_m in [("Town", 2000), ("Home", 200)]:
        owner_client.post(
            f"{phone.path}/geofences", json=GeofenceBodyFactory(name=name, radiusM=radius_m)
        )

    send_telemetry(phone)

    assert owner_client.get(phone.path).json["nearestGeofence"]["name"] == "Home"
