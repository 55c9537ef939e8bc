import pytest

from ninefold.media.extraction.result import FailureReason
from ninefold.media.limits import MAX_FILE_BYTES
from ninefold.media.service import delete_items_with_media, store_file
from tests.fixtures.media import build_file_item


@pytest.fixture
def oversized_file(session, storage, source, tmp_path):
    with (tmp_path / "scan.pdf").open("w+b") as content:
        content.truncate(MAX_FILE_BYTES + 1)
        item = build_file_item("scan.pdf")
        stored_file = store_file(session, storage, source, item, "scan.pdf", content)
    session.commit()
    return stored_file


def test_oversized_file_is_found_by_name(oversized_file, search_titles):
    assert search_titles("scan") == ["scan.pdf"]


def test_oversized_file_has_its_reason_recorded(oversized_file):
    assert oversized_file.failure_reason == FailureReason.FILE_SIZE


def test_file_without_an_extractor_is_not_stored(put_file, list_media_files):
    put_file("town hall.mp4", b"video").raise_for_status()

    assert list_media_files() == []


def test_rolled_back_deletion_keeps_the_media(session, storage, source, put_file, list_media_files):
    put_file(external_id="notes")

    delete_items_with_media(session, storage, source, ["notes"])
    session.rollback()
    session.commit()

    assert len(list_media_files()) == 1
