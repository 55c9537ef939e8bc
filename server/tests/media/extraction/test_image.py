from io import BytesIO

import pytest
from PIL import ExifTags, Image

from ninefold.media.extraction.image import extract_file
from ninefold.media.extraction.result import ExtractionError, FailureReason


@pytest.fixture
def create_thumbnail(tmp_path):
    def extract_saved_image(image, image_format, **options):
        image.save(tmp_path / "file", image_format, **options)
        return Image.open(BytesIO(extract_file(tmp_path / "file").thumbnail))

    return extract_saved_image


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


def test_large_image_is_scaled_in_proportion(create_thumbnail):
    assert create_thumbnail(Image.new("RGB", (4096, 2048)), "JPEG").size == (1024, 512)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "TIFF"])
def test_rotated_photograph_is_turned_upright(create_thumbnail, image_format):
    exif = build_exif(ExifTags.Base.Orientation, 6)

    assert create_thumbnail(Image.new("RGB", (20, 30)), image_format, exif=exif).size == (30, 20)


def test_thumbnail_has_no_exif_data(create_thumbnail):
    exif = build_exif(ExifTags.Base.Artist, "Pat Quinn")

    assert not create_thumbnail(Image.new("RGB", (8, 8)), "JPEG", exif=exif).getexif()


def test_transparent_pixels_are_white(create_thumbnail):
    thumbnail = create_thumbnail(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert thumbnail.getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_grey_keeps_its_brightness(create_thumbnail):
    thumbnail = create_thumbnail(Image.new("I;16", (8, 8), 0x8000), "PNG")

    assert thumbnail.getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(("mode", "image_format"), [("CMYK", "JPEG"), ("P", "GIF"), ("1", "TIFF")])
def test_other_colour_modes_give_an_rgb_thumbnail(create_thumbnail, mode, image_format):
    assert create_thumbnail(Image.new(mode, (8, 8)), image_format).mode == "RGB"


def test_image_over_the_pixel_limit_is_refused(create_thumbnail):
    with pytest.raises(ExtractionError, match=FailureReason.PIXEL_COUNT):
        create_thumbnail(Image.new("1", (12_000, 10_001)), "BMP")
