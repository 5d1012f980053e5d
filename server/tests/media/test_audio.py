import pytest

from tests.support.audio import build_wav, read_media_fixture
from tests.support.resources import get_field_errors

AAC_CLIP = read_media_fixture("clip.m4a")
MP3_CLIP = read_media_fixture("clip.mp3")


def test_aac_clip_is_identified_by_its_bytes(owner_client, phone):
    media = owner_client.upload_file(phone, AAC_CLIP, "photo.jpg").json

    assert (media["kind"], media["durationSec"]) == ("audio", 1)


def test_clip_with_a_64_bit_box_size_is_accepted(owner_client, phone):
    # ffmpeg reserves an 8-byte `free` box before `mdat`, to be overwritten by the longer header.
    start = AAC_CLIP.index(b"free") - 4
    size = AAC_CLIP.index(b"moov") - 4 - start
    header = (1).to_bytes(4) + b"mdat" + size.to_bytes(8)
    content = AAC_CLIP[:start] + header + AAC_CLIP[start + len(header) :]

    assert owner_client.upload_file(phone, content).status_code == 201


@pytest.mark.parametrize("file_name", ["clip.mp3", "clip_without_length.mp3"])
def test_complete_mp3_clip_is_accepted(owner_client, phone, file_name):
    assert owner_client.upload_file(phone, read_media_fixture(file_name)).status_code == 201


def test_device_downloads_the_clip_unchanged(owner_client, phone):
    url = owner_client.upload_file(phone, AAC_CLIP).json["url"]

    response = phone.device_client.get(url, buffered=True)

    assert (response.content_type, response.data) == ("audio/mp4", AAC_CLIP)


def test_download_supports_range_requests(owner_client, phone):
    url = owner_client.upload_file(phone, AAC_CLIP).json["url"]

    response = owner_client.get(url, headers={"Range": "bytes=0-1"}, buffered=True)

    assert (response.status_code, response.data) == (206, AAC_CLIP[:2])


@pytest.mark.parametrize(
    "content", [read_media_fixture("empty.m4a"), build_wav(0)], ids=["m4a", "wav"]
)
def test_clip_without_samples_is_refused(owner_client, phone, content):
    response = owner_client.upload_file(phone, content)

    assert get_field_errors(response) == (422, {"file": "audioEmpty"})


@pytest.mark.parametrize(
    "content",
    [AAC_CLIP, read_media_fixture("clip_header_first.m4a"), build_wav(1), MP3_CLIP],
    ids=["m4a", "m4a-header-first", "wav", "mp3"],
)
def test_truncated_clip_is_refused(owner_client, phone, content):
    response = owner_client.upload_file(phone, content[: len(content) // 2])

    assert get_field_errors(response) == (422, {"file": "audioEmpty"})


def test_video_is_refused(owner_client, phone):
    response = owner_client.upload_file(phone, read_media_fixture("video.mp4"), "clip.m4a")

    assert get_field_errors(response) == (422, {"file": "mediaUnsupported"})


def test_clip_stopped_at_the_time_limit_is_accepted(owner_client, phone):
    assert owner_client.upload_file(phone, build_wav(60.2)).status_code == 201


@pytest.mark.parametrize(
    ("duration_sec", "sample_rate"), [(61, 8000), (30, 96_000)], ids=["seconds", "bytes"]
)
def test_oversized_clip_is_refused(owner_client, phone, duration_sec, sample_rate):
    response = owner_client.upload_file(phone, build_wav(duration_sec, sample_rate))

    assert get_field_errors(response) == (413, {"file": "audioTooLarge"})
