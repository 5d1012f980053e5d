from kinline.schemas import Schema


class MapArchiveResponse(Schema):
    """A PMTiles archive of streets. The bounds are in degrees."""

    url: str
    west: float
    south: float
    east: float
    north: float


class MapArchiveListResponse(Schema):
    items: list[MapArchiveResponse]
