import shutil

import pytest

ARCHIVE_URL = "/maps/helsinki.pmtiles"


def test_archive_is_listed_with_its_bounds(owner_client):
    [archive] = owner_client.get("/maps").json["items"]

    assert archive["url"] == ARCHIVE_URL
    assert archive["south"] < 60.1671 < archive["north"]
    assert archive["west"] < 24.9401 < archive["east"]


def test_archive_is_served_in_ranges(owner_client):
    response = owner_client.get(ARCHIVE_URL, headers={"Range": "bytes=0-6"}, buffered=True)

    assert (response.status_code, response.data) == (206, b"PMTiles")


def test_range_beyond_the_end_is_refused(owner_client):
    assert owner_client.get(ARCHIVE_URL, headers={"Range": "bytes=99999999-"}).status_code == 416


@pytest.mark.parametrize("file_name", ["missing.pmtiles", "..%2Fconfig.py", "%00"])
def test_only_listed_archives_are_served(file_name, owner_client):
    assert owner_client.get(f"/maps/{file_name}").status_code == 404


def test_corrupt_archive_does_not_hide_the_others(owner_client, config, tmp_path, monkeypatch):
    shutil.copy(config.map_directory / "helsinki.pmtiles", tmp_path)
    (tmp_path / "corrupt.pmtiles").write_bytes(b"PM")
    monkeypatch.setattr(config, "map_directory", tmp_path)

    assert [item["url"] for item in owner_client.get("/maps").json["items"]] == [ARCHIVE_URL]


def test_list_is_empty_without_a_map_directory(owner_client, config, monkeypatch):
    monkeypatch.setattr(config, "map_directory", None)

    assert owner_client.get("/maps").json["items"] == []
