"""Limits on one file. A file past any of them is indexed by its name alone."""

MAX_FILE_BYTES = 100 * 2**20
MAX_UNPACKED_BYTES = 2**30
MAX_IMAGE_PIXELS = 120_000_000
EXTRACTION_TIMEOUT_SECONDS = 60
EXTRACTION_MEMORY_BYTES = 2 * 2**30

# Equals `items.models.MAX_TEXT_LENGTH`, whose module is too slow to import once a file.
MAX_TEXT_CHARACTERS = 1_000_000
