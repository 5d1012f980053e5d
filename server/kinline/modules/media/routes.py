from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request, send_from_directory

from kinline.db import commit_transaction
from kinline.modules.accounts.auth import (
    account_auth,
    get_account_rate_limit_key,
    get_current_account,
)
from kinline.modules.devices.auth import authenticate_principal, device_auth, get_bearer_token
from kinline.modules.media import service
from kinline.modules.media.authorization import get_readable_media_file
from kinline.modules.media.processing import MAX_PHOTO_BYTES
from kinline.modules.media.schemas import MediaResponse, UploadRequest
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import CAREGIVER_ROLES
from kinline.rate_limits import limiter

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = APIBlueprint("media", __name__)
limit_uploads = limiter.shared_limit(
    "120/hour", scope="uploads", key_func=get_account_rate_limit_key
)


def accept_upload(view: Callable[..., Any]) -> Callable[..., Any]:
    """Raise the body limit, and hold no lock or database connection while the body arrives."""

    @wraps(view)
    def call_view(**view_arguments: Any) -> Any:
        request.max_content_length = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
        commit_transaction()
        return view(**view_arguments)

    return call_view


@blueprint.post("/phones/<uuid:phone_id>/media")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@accept_upload
@blueprint.input(UploadRequest, location="files", arg_name="body")
@blueprint.output(MediaResponse, status_code=201)
@limit_uploads
def upload_phone_media(access: PhoneAccess, body: UploadRequest) -> MediaResponse:
    """Upload a photo (20 MB, 100 megapixels) or an audio clip (5 MB, 60 seconds)."""
    return MediaResponse.from_row(service.store_upload(body.file, access.account, access.phone.id))


@blueprint.post("/account/media")
@blueprint.auth_required(account_auth)
@accept_upload
@blueprint.input(UploadRequest, location="files", arg_name="body")
@blueprint.output(MediaResponse, status_code=201)
@limit_uploads
def upload_account_media(body: UploadRequest) -> MediaResponse:
    return MediaResponse.from_row(service.store_upload(body.file, get_current_account(), None))


@blueprint.get("/media/<uuid:media_id>")
@blueprint.doc(security=[account_auth.name, device_auth.name])
@blueprint.output(FileSchema(), content_type="application/octet-stream")
def download_media(media_id: UUID) -> Response:
    media_file = get_readable_media_file(authenticate_principal(get_bearer_token()), media_id)
    path = service.get_media_path(media_id)
    response = send_from_directory(path.parent, path.name, mimetype=media_file.content_type)
    response.cache_control.private = True
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
