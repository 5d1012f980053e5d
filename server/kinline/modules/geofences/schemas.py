from uuid import UUID

from pydantic import Field

from kinline.schemas import CreateRequest, Latitude, Longitude, Name, Schema


class GeofenceValues(Schema):
    name: Name
    lat: Latitude
    lng: Longitude
    radius_m: int = Field(ge=50, le=10_000)


class GeofenceCreateRequest(GeofenceValues, CreateRequest):
    pass


class GeofenceUpdateRequest(GeofenceValues):
    version: int


class GeofenceResponse(GeofenceValues):
    id: UUID
    version: int


class GeofenceListResponse(Schema):
    items: list[GeofenceResponse]


class NearestGeofence(Schema):
    """`distanceM` is from the last fix to the geofence's centre."""

    name: str
    distance_m: int
    inside: bool
