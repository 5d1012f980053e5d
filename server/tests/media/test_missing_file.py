import shutil

from tests.support.factories import build_image


def test_media_whose_file_is_missing_is_not_found(owner_client, phone, config):
    url = owner_client.upload_file(phone, build_image()).json["url"]
    shutil.rmtree(config.media_directory)

    assert owner_client.get(url).status_code == 404
