"""The backup and restore procedure of docs/deployment.md."""

import shutil
import subprocess

from dev.cluster.clients import ApiClient
from dev.cluster.stores import find_postgres_program, run_postgres, run_redis
from tests.support.factories import ContactBodyFactory, build_image


def run_postgres_program(name, *arguments):
    subprocess.run([find_postgres_program(name), *arguments], check=True)


def test_restored_server_serves_the_same_device_and_media(cluster, family, tmp_path):
    upload = family.owner_client.post(f"{family.phone_path}/media", files={"file": build_image()})
    photo_url = upload.json()["url"]
    contact = ContactBodyFactory(photoUrl=photo_url)
    family.owner_client.request_json("POST", f"{family.phone_path}/contacts", contact)
    dump_path = tmp_path / "kinline.dump"
    database_url = cluster.deployment.environment["DATABASE_URL"]
    run_postgres_program("pg_dump", "--format=custom", f"--file={dump_path}", database_url)
    media_directory = shutil.copytree(cluster.deployment.directory / "media", tmp_path / "media")

    with run_postgres() as postgres, run_redis() as redis:
        run_postgres_program(
            "pg_restore",
            "--no-owner",
            "--single-transaction",
            f"--dbname={postgres.url}",
            dump_path,
        )
        api = cluster.deployment.start_api(
            DATABASE_URL=postgres.url, REDIS_URL=redis.url, MEDIA_DIRECTORY=str(media_directory)
        )
        with api.process, ApiClient(api.url, family.device_client.token) as client:
            restored_config = client.request_json("GET", "/device/config")
            restored_photo = client.get(photo_url).raise_for_status().content

    assert restored_config == family.device_client.request_json("GET", "/device/config")
    assert restored_photo == family.device_client.get(photo_url).content
