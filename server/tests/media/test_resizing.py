import pytest
from PIL import ExifTags, Image

from kinline.modules.media.resizing import shrink_photo


@pytest.mark.parametrize("mode", ["RGBA", "LA"])
@pytest.mark.parametrize("size", [(3301, 1703), (1703, 3301)], ids=["landscape", "portrait"])
def test_large_photo_with_an_alpha_channel_matches_its_pillow_thumbnail(mode, size):
    image = Image.effect_noise(size, 50).convert(mode)
    image.putalpha(Image.effect_noise(size, 50))
    expected_image = image.copy()
    expected_image.thumbnail((800, 800))

    assert shrink_photo(image) == expected_image


def test_large_photo_with_an_alpha_channel_keeps_its_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    image = Image.new("RGBA", (3300, 1700))
    image.info["exif"] = exif.tobytes()

    assert shrink_photo(image).getexif()[ExifTags.Base.Orientation] == 6
