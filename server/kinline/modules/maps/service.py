"""The street archives in the operator's map directory."""

from pathlib import Path
from urllib.parse import quote

import structlog
from pmtiles.tile import deserialize_header

from kinline.context import get_config
from kinline.errors import NotFoundError
from kinline.modules.maps.schemas import MapArchiveResponse

HEADER_BYTES = 127
COORDINATE_SCALE = 10_000_000

logger = structlog.get_logger()


def list_archives() -> list[MapArchiveResponse]:
    archives = []
    for path in _list_archive_paths():
        try:
            archives.append(_describe_archive(path))
        except Exception:
            # One unreadable or half-copied file must not hide the other archives.
            logger.exception("map_archive_unreadable", file_name=path.name)
    return archives


def get_archive_path(file_name: str) -> Path:
    for path in _list_archive_paths():
        if path.name == file_name:
            return path
    raise NotFoundError("map archive not found")


def _list_archive_paths() -> list[Path]:
    map_directory = get_config().map_directory
    return sorted(map_directory.absolute().glob("*.pmtiles")) if map_directory else []


def _describe_archive(path: Path) -> MapArchiveResponse:
    with path.open("rb") as file:
        header = deserialize_header(file.read(HEADER_BYTES))
    return MapArchiveResponse(
        url=f"/maps/{quote(path.name)}",
        west=header["min_lon_e7"] / COORDINATE_SCALE,
        south=header["min_lat_e7"] / COORDINATE_SCALE,
        east=header["max_lon_e7"] / COORDINATE_SCALE,
        north=header["max_lat_e7"] / COORDINATE_SCALE,
    )
