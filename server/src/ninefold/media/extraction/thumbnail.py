"""Thumbnail encoding, for images and rendered pages."""

from io import BytesIO

from PIL import Image, ImageOps

THUMBNAIL_PIXELS = 1024


def encode_thumbnail(image: Image.Image) -> bytes:
    """Return `image` upright on white, as a JPEG of at most `THUMBNAIL_PIXELS` a side.

    The JPEG has none of the original's metadata, such as a photograph's location.
    """
    if image.mode.startswith("I;16"):
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.convert("I").point(lambda sample: sample / 256).convert("L")
    elif image.mode in ("1", "P"):
        # Pillow resizes these modes without antialiasing.
        image = image.convert("RGBA")
    image.thumbnail((THUMBNAIL_PIXELS, THUMBNAIL_PIXELS))
    foreground = ImageOps.exif_transpose(image).convert("RGBA")
    thumbnail = Image.new("RGB", foreground.size, "white")
    thumbnail.paste(foreground, mask=foreground)
    output = BytesIO()
    thumbnail.save(output, "JPEG", quality=80)
    return output.getvalue()
