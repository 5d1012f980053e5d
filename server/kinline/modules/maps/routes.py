from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file

from kinline.modules.accounts.auth import account_auth
from kinline.modules.maps import service
from kinline.modules.maps.schemas import MapArchiveListResponse

blueprint = APIBlueprint("maps", __name__)


@blueprint.get("/maps")
@blueprint.auth_required(account_auth)
@blueprint.output(MapArchiveListResponse)
def list_map_archives() -> MapArchiveListResponse:
    return MapArchiveListResponse(items=service.list_archives())


@blueprint.get("/maps/<file_name>")
@blueprint.auth_required(account_auth)
@blueprint.output(FileSchema(), content_type="application/vnd.pmtiles")
def download_map_archive(file_name: str) -> Response:
    """Serve an archive, with support for range requests."""
    response = send_file(service.get_archive_path(file_name), mimetype="application/vnd.pmtiles")
    response.cache_control.private = True
    return response
