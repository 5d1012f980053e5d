from apiflask.fields import UploadFile

from kinline.modules.media.models import MediaKind
from kinline.schemas import Schema


class UploadRequest(Schema):
    file: UploadFile


class MediaResponse(Schema):
    url: str
    kind: MediaKind
    duration_sec: float | None
