from datetime import timedelta
from io import BytesIO

import pytest

from kinline.clock import get_current_time
from kinline.modules.maintenance.tasks import delete_unreferenced_media
from tests.support.audio import build_wav
from tests.support.factories import build_image
from tests.support.resources import post_contact, post_reminder, put_changes, put_contact


@pytest.mark.parametrize(("age_hours", "file_count"), [(23, 1), (24, 0)])
def test_unreferenced_file_is_deleted_after_a_day(
    owner_client, phone, config, time_machine, age_hours, file_count
):
    owner_client.upload_file(phone, build_image())
    time_machine.move_to(get_current_time() + timedelta(hours=age_hours))

    delete_unreferenced_media()

    assert len(list(config.media_directory.iterdir())) == file_count


def test_photo_removed_from_a_contact_is_deleted(owner_client, phone, time_machine):
    url = owner_client.upload_file(phone, build_image()).json["url"]
    contact = post_contact(owner_client, phone, photoUrl=url).json
    put_contact(owner_client, phone, contact, photoUrl=None)
    time_machine.move_to(get_current_time() + timedelta(days=2))

    delete_unreferenced_media()

    assert owner_client.get(url).status_code == 404


def test_referenced_files_are_kept(owner_client, phone, config, time_machine):
    def upload_content(content):
        return owner_client.upload_file(phone, content).json["url"]

    upload = {"file": (BytesIO(build_image()), "photo.jpg")}
    account_photo_url = owner_client.post("/account/media", data=upload).json["url"]
    put_changes(owner_client, "/account", photoUrl=account_photo_url)
    put_changes(owner_client, phone.path, photoUrl=upload_content(build_image()))
    post_contact(owner_client, phone, photoUrl=upload_content(build_image()))
    post_reminder(owner_client, phone, mode="noteAudio", audioUrl=upload_content(build_wav(1)))
    time_machine.move_to(get_current_time() + timedelta(days=2))

    delete_unreferenced_media()

    assert len(list(config.media_directory.iterdir())) == 4
