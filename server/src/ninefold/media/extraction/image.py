"""Raster images, which have a thumbnail and no text."""

import warnings
from pathlib import Path

from PIL import Image

from ninefold.media.extraction.result import Extraction, ExtractionError, FailureReason
from ninefold.media.extraction.thumbnail import encode_thumbnail
from ninefold.media.limits import MAX_IMAGE_PIXELS

# Pillow detects the format from the content, and its EPS decoder runs an external program.
_DECODERS = ("JPEG", "PNG", "GIF", "BMP", "WEBP", "TIFF")


def extract_file(path: Path) -> Extraction:
    Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS
    try:
        with (
            warnings.catch_warnings(action="error", category=Image.DecompressionBombWarning),
            Image.open(path, formats=_DECODERS) as image,
        ):
            return Extraction(thumbnail=encode_thumbnail(image))
    except (Image.DecompressionBombWarning, Image.DecompressionBombError) as error:
        raise ExtractionError(FailureReason.PIXEL_COUNT) from error
