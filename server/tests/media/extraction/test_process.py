import os
import zipfile

import pytest
from PIL import Image

from ninefold.media.extraction.process import extract_in_subprocess
from ninefold.media.extraction.result import FailureReason
from ninefold.media.limits import MAX_UNPACKED_BYTES


@pytest.fixture
def path(tmp_path):
    return tmp_path / "file"


def test_text_is_returned_from_the_subprocess(path):
    path.write_text("Réunion 预算 🎉", encoding="utf-8")

    assert extract_in_subprocess("txt", path).text == "Réunion 预算 🎉"


@pytest.mark.parametrize("extractor", ["docx", "xlsx", "xls", "pptx", "odf", "ods", "pdf", "image"])
def test_corrupt_file_is_reported_as_corrupt(path, extractor):
    path.write_bytes(b"not the format that its name says")

    assert extract_in_subprocess(extractor, path).failure_reason == FailureReason.CORRUPT


def test_extraction_that_hangs_is_ended_by_the_timeout(path):
    os.mkfifo(path)

    extraction = extract_in_subprocess("txt", path, timeout_seconds=0.2)

    assert extraction.failure_reason == FailureReason.TIMEOUT


def test_extraction_over_the_memory_limit_is_ended(path):
    Image.new("1", (10_000, 10_000)).save(path, "BMP")

    extraction = extract_in_subprocess("image", path, memory_bytes=200 * 2**20)

    assert extraction.failure_reason == FailureReason.MEMORY


def test_archive_over_the_unpacked_size_limit_is_refused(path):
    with zipfile.ZipFile(path, "w") as archive:
        archive.writestr("content.xml", "")
        archive.getinfo("content.xml").file_size = MAX_UNPACKED_BYTES + 1

    assert extract_in_subprocess("odf", path).failure_reason == FailureReason.UNPACKED_SIZE
