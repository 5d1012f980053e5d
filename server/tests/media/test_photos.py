from io import BytesIO

import pytest
from PIL import ExifTags, Image

from kinline.modules.media.processing import MAX_PHOTO_BYTES, PHOTO_FORMATS
from tests.support.factories import build_image
from tests.support.resources import get_field_errors


def store_and_download(client, phone, content, file_name="photo.jpg"):
    url = client.upload_file(phone, content, file_name).json["url"]
    return Image.open(BytesIO(client.get(url, buffered=True).data))


@pytest.mark.parametrize("image_format", PHOTO_FORMATS)
def test_photo_is_identified_by_its_bytes_and_stored_as_jpeg(owner_client, phone, image_format):
    content = build_image((64, 48), image_format)

    image = store_and_download(owner_client, phone, content, "clip.m4a")

    assert (image.format, image.size) == ("JPEG", (64, 48))


def test_large_photo_is_resized(owner_client, phone):
    assert store_and_download(owner_client, phone, build_image((1600, 1200))).size == (800, 600)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_rotated_photo_is_stored_upright(owner_client, phone, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = build_image((1000, 100), image_format, exif=exif.tobytes())

    assert store_and_download(owner_client, phone, content).size == (80, 800)


def test_16_bit_grey_photo_keeps_its_brightness(owner_client, phone):
    content = BytesIO()
    Image.new("I;16", (2000, 2000), 100 * 256).save(content, "PNG")

    image = store_and_download(owner_client, phone, content.getvalue())

    assert image.getpixel((0, 0)) == (100, 100, 100)


def test_stored_photo_has_no_metadata(owner_client, phone):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (60.0, 10.0, 1.0)}
    content = build_image(exif=exif, comment="At home", xmp=b"<city>Helsinki</city>")

    image = store_and_download(owner_client, phone, content)

    assert [segment for segment, _ in image.applist] == ["APP0"]


def test_transparent_pixels_become_white(owner_client, phone):
    output = BytesIO()
    Image.new("RGBA", (8, 8)).save(output, "PNG")

    image = store_and_download(owner_client, phone, output.getvalue())

    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_empty_file_is_refused(owner_client, phone):
    assert get_field_errors(owner_client.upload_file(phone, b"")) == (422, {"file": "mediaEmpty"})


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
@pytest.mark.parametrize("line_count", [1, 1000])
def test_text_named_as_a_photo_is_refused(owner_client, phone, encoding, line_count):
    content = ("Shopping list\n" * line_count).encode(encoding)

    response = owner_client.upload_file(phone, content, "photo.jpg")

    assert get_field_errors(response) == (422, {"file": "mediaUnsupported"})


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF", "GIF", "BMP"])
def test_truncated_photo_is_refused(owner_client, phone, image_format):
    content = build_image((200, 200), image_format)

    response = owner_client.upload_file(phone, content[: len(content) // 2])

    assert get_field_errors(response) == (422, {"file": "photoCorrupt"})


@pytest.mark.parametrize(("excess_bytes", "status_code"), [(0, 201), (1, 413), (1024 * 1024, 413)])
def test_photo_is_limited_to_20_megabytes(owner_client, phone, excess_bytes, status_code):
    content = build_image().ljust(MAX_PHOTO_BYTES + excess_bytes, b"\0")

    assert owner_client.upload_file(phone, content).status_code == status_code


def test_photo_is_limited_to_100_megapixels(owner_client, phone):
    output = BytesIO()
    Image.new("1", (10_001, 10_000)).save(output, "PNG")

    response = owner_client.upload_file(phone, output.getvalue())

    assert get_field_errors(response) == (413, {"file": "photoTooLarge"})


def test_upload_requires_a_file(owner_client, phone):
    response = owner_client.post(f"{phone.path}/media", data={})

    assert get_field_errors(response) == (422, {"file": "invalidInput"})
