"""Shrinks a photo to its stored size without a second copy at full size."""

from math import ceil

from PIL import Image

STORED_PHOTO_SIDE = 800
# As in `Image.thumbnail`: reduce by a whole factor to twice the final size, then resample.
REDUCING_GAP = 2
REDUCED_ROWS_PER_STRIP = 32
PREMULTIPLIED_MODES = {"RGBA": "RGBa", "LA": "La"}


def shrink_photo(image: Image.Image) -> Image.Image:
    """Return `image`, with its metadata, at `STORED_PHOTO_SIDE` or less. May modify `image`."""
    # Pillow copies the whole image to premultiply an alpha channel before it resizes.
    if image.mode in PREMULTIPLIED_MODES and min(image.size) > STORED_PHOTO_SIDE * REDUCING_GAP:
        return _shrink_in_strips(image)
    image.thumbnail((STORED_PHOTO_SIDE, STORED_PHOTO_SIDE), reducing_gap=REDUCING_GAP)
    return image


def _shrink_in_strips(image: Image.Image) -> Image.Image:
    width, height = image.size
    factor = max(width, height) // (STORED_PHOTO_SIDE * REDUCING_GAP)
    strip_height = REDUCED_ROWS_PER_STRIP * factor
    premultiplied_mode = PREMULTIPLIED_MODES[image.mode]
    reduced_image = Image.new(premultiplied_mode, (ceil(width / factor), ceil(height / factor)))
    for top in range(0, height, strip_height):
        strip = image.crop((0, top, width, min(top + strip_height, height)))
        reduced_image.paste(strip.convert(premultiplied_mode).reduce(factor), (0, top // factor))
    reduced_image.info = image.info

    scale = STORED_PHOTO_SIDE / max(width, height)
    stored_size = (round(width * scale), round(height * scale))
    source_box = (0, 0, width / factor, height / factor)
    return reduced_image.resize(stored_size, box=source_box).convert(image.mode)
