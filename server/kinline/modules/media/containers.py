"""The checks of an audio container that tinytag lacks: it trusts headers and ignores video."""

from collections.abc import Iterator
from typing import NamedTuple

from tinytag import TinyTag

MP4_HEADER_BYTES = 8
MP4_LARGE_HEADER_BYTES = 16
RIFF_HEADER_BYTES = 8
# An MP3 file declares its length only in an optional Xing or VBRI header. Without one, tinytag
# estimates the duration from the file's size, and can exceed it slightly.
MIN_MP3_SIZE_RATIO = 0.9


class _Mp4Box(NamedTuple):
    box_type: bytes
    payload: memoryview
    is_complete: bool


def is_truncated(content: bytes, content_type: str, audio: TinyTag) -> bool:
    """Return whether `content` is shorter than its headers declare."""
    match content_type:
        case "audio/mp4":
            return not all(box.is_complete for box in _iterate_boxes(memoryview(content)))
        case "audio/wav":
            return len(content) < RIFF_HEADER_BYTES + int.from_bytes(content[4:8], "little")
        case "audio/mpeg" if audio.bitrate and audio.duration:
            declared_bytes = audio.duration * audio.bitrate * 1000 / 8
            return len(content) < declared_bytes * MIN_MP3_SIZE_RATIO
        case _:
            return False


def has_video_track(content: bytes, content_type: str) -> bool:
    # Only a video track has a `vmhd` box (ISO/IEC 14496-12).
    path = [b"moov", b"trak", b"mdia", b"minf", b"vmhd"]
    return content_type == "audio/mp4" and _has_box(memoryview(content), path)


def _has_box(data: memoryview, path: list[bytes]) -> bool:
    return not path or any(
        box.box_type == path[0] and _has_box(box.payload, path[1:]) for box in _iterate_boxes(data)
    )


def _iterate_boxes(data: memoryview) -> Iterator[_Mp4Box]:
    while len(data) >= MP4_HEADER_BYTES:
        # Size 0 extends to the end of the file; size 1 is followed by a 64-bit size.
        size = int.from_bytes(data[:4]) or len(data)
        header_size = MP4_HEADER_BYTES
        if size == 1:
            size, header_size = int.from_bytes(data[8:16]), MP4_LARGE_HEADER_BYTES
        yield _Mp4Box(bytes(data[4:8]), data[header_size:size], header_size <= size <= len(data))
        data = data[max(size, header_size) :]
