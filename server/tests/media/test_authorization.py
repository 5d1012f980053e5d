from io import BytesIO

import pytest

from tests.support.audio import build_wav
from tests.support.clients import DeviceClient, pair_phone
from tests.support.factories import build_image
from tests.support.resources import get_field_errors, post_contact, put_changes


@pytest.fixture
def photo_url(owner_client, phone):
    return owner_client.upload_file(phone, build_image()).json["url"]


@pytest.fixture
def other_device_client(stranger_client):
    return pair_phone(stranger_client).device_client


@pytest.fixture
def unpaired_device_client(app):
    return DeviceClient(app)


@pytest.mark.parametrize(
    ("client_name", "status_code"),
    [
        ("owner_client", 200),
        ("comanager_client", 200),
        ("device_client", 200),
        ("contact_client", 404),
        ("stranger_client", 404),
        ("other_device_client", 404),
        ("unpaired_device_client", 404),
        ("anonymous_client", 401),
    ],
)
def test_phone_media_is_for_its_caregivers_and_device(request, photo_url, client_name, status_code):
    client = request.getfixturevalue(client_name)

    assert client.get(photo_url, buffered=True).status_code == status_code


@pytest.mark.parametrize(
    ("client_name", "status_code"),
    [
        ("owner_client", 200),
        ("comanager_client", 200),
        ("contact_client", 404),
        ("stranger_client", 404),
        ("unpaired_device_client", 404),
    ],
)
def test_account_photo_is_for_the_other_caregivers(request, owner_client, client_name, status_code):
    upload = {"file": (BytesIO(build_image()), "photo.jpg")}
    url = owner_client.post("/account/media", data=upload).json["url"]
    client = request.getfixturevalue(client_name)

    assert client.get(url, buffered=True).status_code == status_code


def test_contact_role_downloads_the_photo_of_the_senior(
    owner_client, contact_client, phone, photo_url
):
    put_changes(owner_client, phone.path, photoUrl=photo_url)

    assert contact_client.get(photo_url, buffered=True).status_code == 200


def test_removed_member_cannot_download_their_own_upload(owner_client, comanager_client, phone):
    url = comanager_client.upload_file(phone, build_image()).json["url"]

    owner_client.delete(f"{phone.path}/members/{comanager_client.account_id}")

    assert comanager_client.get(url).status_code == 404


def test_download_forbids_shared_caching(owner_client, photo_url):
    assert owner_client.get(photo_url, buffered=True).cache_control.private


def test_contact_cannot_use_the_photo_of_another_phone(owner_client, photo_url):
    response = post_contact(owner_client, pair_phone(owner_client), photoUrl=photo_url)

    assert get_field_errors(response) == (422, {"photoUrl": "mediaNotFound"})


def test_contact_cannot_use_a_clip_as_its_photo(owner_client, phone):
    url = owner_client.upload_file(phone, build_wav(1)).json["url"]

    response = post_contact(owner_client, phone, photoUrl=url)

    assert get_field_errors(response) == (422, {"photoUrl": "mediaNotFound"})
