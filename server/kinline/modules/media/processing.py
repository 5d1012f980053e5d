"""Identifies an upload by its bytes, enforces its limits and prepares it for storage."""

import warnings
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener
from tinytag import TinyTag, TinyTagException

from kinline.errors import ErrorCode, InvalidInputError, PayloadTooLargeError
from kinline.modules.media.containers import has_video_track, is_truncated
from kinline.modules.media.models import MediaKind
from kinline.modules.media.resizing import shrink_photo

MAX_PHOTO_BYTES = 20 * 1024 * 1024
MAX_PHOTO_PIXELS = 100_000_000
# Decoding takes up to 13 bytes per pixel. The app's own uploads have 640,000 pixels at most.
LARGE_PHOTO_PIXELS = 4_000_000
PHOTO_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF", "AVIF", "GIF", "BMP")
AUDIO_CONTENT_TYPES = ("audio/mp4", "audio/mpeg", "audio/wav")
MAX_AUDIO_BYTES = 5 * 1024 * 1024
MAX_AUDIO_SECONDS = 60
# A recorder that stops at the limit still flushes a few more frames.
AUDIO_TOLERANCE_SECONDS = 0.5
MIN_AUDIO_SECONDS = 0.1

PIXEL_LIMIT_ERRORS = (Image.DecompressionBombError, Image.DecompressionBombWarning)
IMAGE_DATA_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)

register_heif_opener()
# `Image.open` allocates a GIF's frame before `_process_photo` can check its size, so Pillow's own
# limit stays on. It is doubled because Pillow allows an AVIF image only half of it.
Image.MAX_IMAGE_PIXELS = 2 * MAX_PHOTO_PIXELS
warnings.simplefilter("error", Image.DecompressionBombWarning)


@dataclass(frozen=True)
class ProcessedMedia:
    kind: MediaKind
    content_type: str
    content: bytes
    duration_sec: float | None = None


def is_large_photo(content: bytes) -> bool:
    """Read the header only. A file whose header `process_upload` refuses is not large."""
    try:
        with Image.open(BytesIO(content), formats=PHOTO_FORMATS) as image:
            return LARGE_PHOTO_PIXELS < image.width * image.height <= MAX_PHOTO_PIXELS
    except (*PIXEL_LIMIT_ERRORS, *IMAGE_DATA_ERRORS):
        return False


def process_upload(content: bytes) -> ProcessedMedia:
    if not content:
        raise InvalidInputError("file has 0 bytes", code=ErrorCode.MEDIA_EMPTY, field="file")
    try:
        return _process_photo(content)
    except UnidentifiedImageError:
        return _process_audio(content)
    except PIXEL_LIMIT_ERRORS as error:
        raise _create_photo_too_large_error() from error
    except IMAGE_DATA_ERRORS as error:
        raise InvalidInputError(
            "image data is truncated or corrupt", code=ErrorCode.PHOTO_CORRUPT, field="file"
        ) from error


def _process_photo(content: bytes) -> ProcessedMedia:
    with Image.open(BytesIO(content), formats=PHOTO_FORMATS) as image:
        pixel_count = image.width * image.height
        if len(content) > MAX_PHOTO_BYTES or pixel_count > MAX_PHOTO_PIXELS:
            raise _create_photo_too_large_error()
        small_image = shrink_photo(_reduce_bit_depth(image))
        upright_image = ImageOps.exif_transpose(small_image).convert("RGBA")

    # A new image carries over pixels only: no EXIF position, no comment, no transparency.
    stored_image = Image.new("RGB", upright_image.size, "white")
    stored_image.paste(upright_image, mask=upright_image)
    output = BytesIO()
    stored_image.save(output, "JPEG", quality=85)
    return ProcessedMedia(MediaKind.PHOTO, "image/jpeg", output.getvalue())


def _reduce_bit_depth(image: Image.Image) -> Image.Image:
    """Scanners write 16-bit grey, whose values `convert` clips to white instead of scaling."""
    return image.point(lambda value: value / 256).convert("L") if image.mode == "I;16" else image


def _process_audio(content: bytes) -> ProcessedMedia:
    try:
        audio = TinyTag.get(file_obj=BytesIO(content), tags=False)
    except TinyTagException as error:
        raise _create_unsupported_error() from error
    # The codecs parameter is copied from the file, so it must not reach a response header.
    content_type = (audio.mime_type or "").partition(";")[0]
    if content_type not in AUDIO_CONTENT_TYPES or has_video_track(content, content_type):
        raise _create_unsupported_error()
    duration_sec = audio.duration or 0
    # The byte order mark of a UTF-16 text file matches the MP3 signature.
    if duration_sec < MIN_AUDIO_SECONDS and content_type == "audio/mpeg":
        raise _create_unsupported_error()
    if duration_sec < MIN_AUDIO_SECONDS or is_truncated(content, content_type, audio):
        raise InvalidInputError(
            "audio is truncated or has no samples", code=ErrorCode.AUDIO_EMPTY, field="file"
        )
    is_too_long = duration_sec > MAX_AUDIO_SECONDS + AUDIO_TOLERANCE_SECONDS
    if is_too_long or len(content) > MAX_AUDIO_BYTES:
        raise PayloadTooLargeError(
            f"audio exceeds {MAX_AUDIO_SECONDS} seconds or {MAX_AUDIO_BYTES} bytes",
            code=ErrorCode.AUDIO_TOO_LARGE,
            field="file",
        )
    return ProcessedMedia(MediaKind.AUDIO, content_type, content, duration_sec)


def _create_photo_too_large_error() -> PayloadTooLargeError:
    return PayloadTooLargeError(
        f"photo exceeds {MAX_PHOTO_BYTES} bytes or {MAX_PHOTO_PIXELS} pixels",
        code=ErrorCode.PHOTO_TOO_LARGE,
        field="file",
    )


def _create_unsupported_error() -> InvalidInputError:
    return InvalidInputError(
        "file is not a supported image or audio format",
        code=ErrorCode.MEDIA_UNSUPPORTED,
        field="file",
    )
