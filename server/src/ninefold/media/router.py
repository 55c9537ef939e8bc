from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from ninefold.auth.dependencies import ActiveMember
from ninefold.dependencies import DatabaseSession
from ninefold.errors import NotFoundError
from ninefold.items.access import get_readable_item
from ninefold.media.dependencies import AppStorage
from ninefold.media.queue import JobKey
from ninefold.media.storage import MediaKind
from ninefold.schemas import describe_errors

router = APIRouter(tags=["items"])

_THUMBNAIL_MIME_TYPE = "image/jpeg"


@router.get(
    "/items/{id}/thumbnail",
    response_class=Response,
    responses={200: {"content": {_THUMBNAIL_MIME_TYPE: {}}}, **describe_errors(404)},
)
def get_thumbnail(
    item_id: Annotated[str, Path(alias="id")],
    caller: ActiveMember,
    session: DatabaseSession,
    storage: AppStorage,
) -> Response:
    """Return an image, or the first page of a PDF, as a JPEG."""
    item = get_readable_item(session, caller, item_id)
    if item.thumbnail_key:
        job_key = JobKey(item.organisation_id, UUID(item.thumbnail_key))
        # A concurrent write may have replaced the item's file.
        with suppress(FileNotFoundError):
            thumbnail = storage.get_path(MediaKind.THUMBNAIL, job_key).read_bytes()
            return Response(thumbnail, media_type=_THUMBNAIL_MIME_TYPE)
    raise NotFoundError("This item has no thumbnail.")
