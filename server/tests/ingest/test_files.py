import tempfile
from datetime import timedelta

import pytest

from ninefold.media.limits import MAX_FILE_BYTES
from tests.fixtures.items import DEFAULT_MODIFIED_AT
from tests.fixtures.media import build_file_item, build_png


def test_name_is_searchable_before_extraction(put_file, search_titles):
    put_file("Q3_budget-final.txt")

    assert search_titles("budget") == ["Q3_budget-final.txt"]


def test_text_is_searchable_after_extraction(put_file, run_queued_jobs, search_titles):
    put_file("notes.txt", b"quarterly forecast")

    run_queued_jobs()

    assert search_titles("forecast") == ["notes.txt"]


def test_item_may_be_a_file_part(client, source_headers):
    item_json = build_file_item().model_dump_json(by_alias=True)
    files = {"item": ("item.json", item_json, "application/json"), "file": ("notes.txt", b"text")}

    assert client.put("/ingest/files", files=files, headers=source_headers).status_code == 200


@pytest.mark.parametrize("part_name", ["blob", "upload.tmp"])
def test_title_gives_the_format_of_a_part_without_a_known_extension(
    client, source_headers, run_queued_jobs, search_titles, part_name
):
    data = {"item": build_file_item("notes.txt").model_dump_json(by_alias=True)}
    files = {"file": (part_name, b"forecast")}
    client.put("/ingest/files", data=data, files=files, headers=source_headers)

    run_queued_jobs()

    assert search_titles("forecast") == ["notes.txt"]


def test_invalid_item_gives_422_naming_the_field(client, source_headers):
    response = client.put(
        "/ingest/files", data={"item": "{}"}, files={"file": b"text"}, headers=source_headers
    )

    assert (response.status_code, response.json()["errors"][0]["path"]) == (422, "item.externalId")


def test_file_one_byte_over_the_limit_gives_413(put_file):
    assert put_file("video.mp4", bytes(MAX_FILE_BYTES + 1)).status_code == 413


def test_unchanged_file_is_not_extracted_again(put_file, run_queued_jobs, job_queue):
    put_file()
    run_queued_jobs()

    put_file()

    assert job_queue.job_keys == []


def test_renamed_file_keeps_its_text(put_file, run_queued_jobs, search_titles):
    put_file("draft.txt", b"forecast")
    run_queued_jobs()

    put_file("final.txt", b"forecast")

    assert search_titles("forecast") == ["final.txt"]


def test_corrected_extension_is_extracted(put_file, run_queued_jobs, search_titles):
    put_file("notes.pdf", b"forecast")
    run_queued_jobs()

    put_file("notes.txt", b"forecast")
    run_queued_jobs()

    assert search_titles("forecast") == ["notes.txt"]


def test_stale_upload_leaves_the_newer_text(put_file, run_queued_jobs, search_titles):
    put_file(content=b"newer")

    put_file(content=b"older", modified_at=DEFAULT_MODIFIED_AT - timedelta(days=1))
    run_queued_jobs()

    assert search_titles("newer") == ["notes.txt"]


def test_delete_removes_the_media(
    client, source_headers, put_file, run_queued_jobs, list_media_files
):
    put_file("logo.png", build_png(), external_id="logo")
    run_queued_jobs()

    client.delete("/ingest/items?externalId=logo", headers=source_headers)

    assert list_media_files() == []


def test_item_pushed_without_its_file_loses_the_media(put_file, put_items, list_media_files):
    put_file()

    put_items(build_file_item())

    assert list_media_files() == []


def test_unwritable_media_directory_gives_503(config, put_file):
    (config.media_directory / "uploads").touch()

    response = put_file()

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


def test_unwritable_media_directory_writes_no_item(config, put_file, search_titles):
    (config.media_directory / "uploads").touch()

    put_file("notes.txt")

    assert search_titles("notes") == []


def test_unwritable_temporary_directory_gives_503(put_file, monkeypatch, tmp_path):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path / "missing"))

    assert put_file(content=bytes(2 * 2**20)).status_code == 503
