import shutil
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from ninefold.items.service import derive_item_id
from tests.fixtures.media import build_png


@pytest.fixture
def image_id(source, member, put_file):
    put_file("logo.png", build_png((40, 30)), external_id="logo", acl={"emails": [member.email]})
    return derive_item_id(source, "logo")


@pytest.fixture
def get_thumbnail(client, member):
    return lambda item_id, caller=member: client.get(
        f"/items/{item_id}/thumbnail", headers=caller.headers
    )


def test_reader_gets_the_thumbnail(image_id, run_queued_jobs, get_thumbnail):
    run_queued_jobs()

    thumbnail = Image.open(BytesIO(get_thumbnail(image_id).content))

    assert (thumbnail.format, thumbnail.size) == ("JPEG", (40, 30))


def test_thumbnail_is_not_found_before_extraction(image_id, get_thumbnail):
    assert get_thumbnail(image_id).status_code == 404


def test_unreadable_item_answers_as_a_missing_one(
    image_id, run_queued_jobs, get_thumbnail, colleague
):
    run_queued_jobs()

    response = get_thumbnail(image_id, colleague)

    assert (response.status_code, response.json()) == (404, get_thumbnail(uuid4()).json())


def test_thumbnail_lost_from_the_media_directory_is_not_found(
    config, image_id, run_queued_jobs, get_thumbnail
):
    run_queued_jobs()
    shutil.rmtree(config.media_directory)

    assert get_thumbnail(image_id).status_code == 404
