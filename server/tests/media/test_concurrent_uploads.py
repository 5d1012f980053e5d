"""What waits, and what does not, while a large photo is being decoded."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event, Semaphore

import pytest

from kinline.modules.media.processing import process_upload
from tests.support.factories import build_image

LARGE_PHOTO = build_image((2001, 2000))
TIMEOUT_SECONDS = 10


@pytest.fixture
def executor(app):
    """Depends on `app`, so that every upload finishes before the stores are emptied."""
    with ThreadPoolExecutor() as executor:
        yield executor


@pytest.fixture(autouse=True)
def large_decode_starts(executor, owner_client, phone, monkeypatch):
    """Blocks one large decode until the test ends. Each further one releases the semaphore."""
    decode_starts = Semaphore(0)
    test_ended = Event()

    def block_large_photo(content):
        if content == LARGE_PHOTO:
            decode_starts.release()
            test_ended.wait()
        return process_upload(content)

    monkeypatch.setattr("kinline.modules.media.service.process_upload", block_large_photo)
    executor.submit(owner_client.upload_file, phone, LARGE_PHOTO)
    try:
        assert decode_starts.acquire(timeout=TIMEOUT_SECONDS)
        yield decode_starts
    finally:
        test_ended.set()


def test_second_large_photo_waits(executor, owner_client, phone, large_decode_starts):
    upload = executor.submit(owner_client.upload_file, phone, LARGE_PHOTO)

    assert not large_decode_starts.acquire(timeout=1)
    assert upload.running()


def test_ordinary_photo_does_not_wait(executor, owner_client, phone):
    upload = executor.submit(owner_client.upload_file, phone, build_image((800, 800)))

    assert upload.result(TIMEOUT_SECONDS).status_code == 201
