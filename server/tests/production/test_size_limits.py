"""Oversized input, sent to an API process whose memory is capped."""

import gzip
import json
import struct
import sys
from contextlib import closing, contextmanager
from http.client import HTTPConnection
from io import BytesIO
from itertools import repeat

import psutil
import pytest
import websocket
from PIL import Image

from dev.cluster.clients import create_family

MEGABYTE = 1024 * 1024
MEMORY_HEADROOM_BYTES = 128 * MEGABYTE
INPUT_MEGABYTES = 256
MULTIPART_HEADER = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

parametrize_bodies = pytest.mark.parametrize(
    ("path", "content_type", "prefix", "max_bytes"),
    [
        ("/auth/code", "application/json", b'{"email": "a@example.com"}', 256 * 1024),
        ("/account/media", "multipart/form-data; boundary=x", MULTIPART_HEADER, 20 * MEGABYTE),
    ],
    ids=["json", "upload"],
)
pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit exists on Linux only")


@contextmanager
def run_capped_api(deployment, headroom_bytes):
    api = deployment.start_api()
    with api.process:
        _, worker = api.process.list_processes()
        limit = worker.memory_info().data + headroom_bytes
        worker.rlimit(psutil.RLIMIT_DATA, (limit, limit))
        yield api


@pytest.fixture(scope="module")
def api(deployment):
    with run_capped_api(deployment, MEMORY_HEADROOM_BYTES) as api:
        yield api


def post_unfinished_body(client, path, headers, data):
    """Return the status and error code that arrive while the rest of the body is outstanding."""
    with closing(
        HTTPConnection(client.base_url.host, client.base_url.port, timeout=30)
    ) as connection:
        connection.request(
            "POST", path, headers={"Authorization": f"Bearer {client.token}", **headers}
        )
        connection.send(data)
        response = connection.getresponse()
        return response.status, json.load(response)["code"]


@parametrize_bodies
def test_oversized_content_length_is_refused_at_once(family, path, content_type, prefix, max_bytes):
    headers = {"Content-Type": content_type, "Content-Length": max_bytes + MEGABYTE}

    result = post_unfinished_body(family.owner_client, path, headers, prefix)

    assert result == (413, "payloadTooLarge")


@parametrize_bodies
def test_chunked_body_is_refused_at_the_limit(family, path, content_type, prefix, max_bytes):
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
    chunk_header = b"%x\r\n" % (INPUT_MEGABYTES * MEGABYTE)
    data = chunk_header + prefix.ljust(max_bytes + MEGABYTE)

    result = post_unfinished_body(family.owner_client, path, headers, data)

    assert result == (413, "payloadTooLarge")


def test_compressed_body_is_not_inflated(client):
    content = gzip.compress(b" " * 8 * MEGABYTE) * 24
    headers = {"Content-Type": "application/json", "Content-Encoding": "gzip"}

    assert client.post("/auth/code", content=content, headers=headers).status_code == 422


def test_photo_with_too_many_pixels_is_not_decoded(family):
    photo = BytesIO()
    Image.new("1", (16_000, 16_000)).save(photo, "PNG")

    response = family.owner_client.post("/account/media", files={"file": photo.getvalue()})

    assert (response.status_code, response.json()["code"]) == (413, "photoTooLarge")


@pytest.mark.parametrize("side", [16_000, 65_535])
def test_gif_that_declares_too_many_pixels_is_not_allocated(family, side):
    photo = BytesIO()
    # With disposal method 2, Pillow allocates the frame's background while it reads the header.
    Image.new("P", (8, 8)).save(photo, "GIF", disposal=2)
    content = photo.getvalue().replace(struct.pack("<HH", 8, 8), struct.pack("<HH", side, side))

    response = family.owner_client.post("/account/media", files={"file": content})

    assert (response.status_code, response.json()["code"]) == (413, "photoTooLarge")


def test_photo_with_transparency_is_not_copied_at_full_size(deployment):
    photo = BytesIO()
    Image.new("RGBA", (8192, 8192)).save(photo, "PNG")

    # The pixels take 256 MB, so the headroom holds one copy but not two.
    with run_capped_api(deployment, headroom_bytes=480 * MEGABYTE) as api:
        client = create_family(api.url, deployment.smtp_sink).owner_client
        response = client.post("/account/media", files={"file": photo.getvalue()})

    assert response.status_code == 201


def test_endless_websocket_message_ends_the_connection(api):
    connection = websocket.create_connection(api.websocket_url, timeout=10)
    opcodes = [websocket.ABNF.OPCODE_BINARY, *repeat(websocket.ABNF.OPCODE_CONT, INPUT_MEGABYTES)]

    def send_fragments():
        for opcode in opcodes:
            connection.send_frame(websocket.ABNF.create_frame(bytes(MEGABYTE), opcode, fin=0))

    with pytest.raises(ConnectionError):
        send_fragments()
    assert "MemoryError" not in api.process.log_path.read_text()


def test_websocket_compression_is_declined(api):
    header = {"Sec-WebSocket-Extensions": "permessage-deflate"}

    connection = websocket.create_connection(api.websocket_url, header=header)
    connection.shutdown()

    assert "sec-websocket-extensions" not in connection.headers
