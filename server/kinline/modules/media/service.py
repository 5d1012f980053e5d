import os
from collections.abc import Iterable
from functools import partial
from pathlib import Path
from threading import BoundedSemaphore
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from werkzeug.datastructures import FileStorage

from kinline.context import get_config
from kinline.db import db, run_after_commit
from kinline.errors import ErrorCode, InvalidInputError
from kinline.modules.accounts.models import Account
from kinline.modules.media.models import MEDIA_URL_PREFIX, MediaFile, MediaKind
from kinline.modules.media.processing import ProcessedMedia, is_large_photo, process_upload
from kinline.threads import run_in_native_thread

# A large photo takes seconds and up to 1.3 GB. One is decoded at a time, and no other upload waits.
_large_photo_slot = BoundedSemaphore(1)
_ordinary_upload_slot = BoundedSemaphore(1)


def get_media_path(media_id: UUID) -> Path:
    return get_config().media_directory.absolute() / str(media_id)


def store_upload(file: FileStorage, uploader: Account, phone_id: UUID | None) -> MediaFile:
    processed = _process_file(file)
    media_file = MediaFile(
        phone_id=phone_id,
        uploader_id=uploader.id,
        kind=processed.kind,
        content_type=processed.content_type,
        duration_sec=processed.duration_sec,
    )
    db.session.add(media_file)
    db.session.flush()
    run_in_native_thread(partial(_write_file, get_media_path(media_file.id), processed.content))
    return media_file


def find_media_files(urls: Iterable[str | None]) -> dict[str | None, MediaFile]:
    media_ids = [UUID(url.removeprefix(MEDIA_URL_PREFIX)) for url in urls if url]
    if not media_ids:
        return {}
    media_files = db.session.scalars(select(MediaFile).where(MediaFile.id.in_(media_ids)))
    return {media_file.url: media_file for media_file in media_files}


def check_media_url(url: str | None, kind: MediaKind, *, owner_id: UUID) -> None:
    """Raise unless `url` is None or an upload of `kind` for the phone or account `owner_id`."""
    if url is None:
        return
    media_file = find_media_files([url]).get(url)
    if (
        media_file is None
        or media_file.kind != kind
        or (media_file.phone_id or media_file.uploader_id) != owner_id
    ):
        raise InvalidInputError(
            f"url is not an upload of kind={kind} for this resource",
            code=ErrorCode.MEDIA_NOT_FOUND,
            field=f"{kind}Url",
        )


def delete_media_files(*conditions: ColumnElement[bool]) -> None:
    statement = delete(MediaFile).where(*conditions).returning(MediaFile.id)
    for media_id in db.session.scalars(statement):
        run_after_commit(partial(get_media_path(media_id).unlink, missing_ok=True))


def _process_file(file: FileStorage) -> ProcessedMedia:
    """`file` is read inside a slot each time, so a waiting upload stays on disk."""
    with _ordinary_upload_slot:
        is_large = run_in_native_thread(partial(is_large_photo, file.read()))
    file.seek(0)
    with _large_photo_slot if is_large else _ordinary_upload_slot:
        return run_in_native_thread(partial(process_upload, file.read()))


def _write_file(path: Path, content: bytes) -> None:
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
