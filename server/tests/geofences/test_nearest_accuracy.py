from tests.support.alerting import send_telemetry
from tests.support.factories import GeofenceBodyFactory


def test_coarse_fix_names_no_geofence(owner_client, phone):
    geofence = owner_client.post(f"{phone.path}/geofences", json=GeofenceBodyFactory()).json

    send_telemetry(phone, lat=geofence["lat"], lng=geofence["lng"], accuracyM=5000)

    assert owner_client.get(phone.path).json["nearestGeofence"] is None
