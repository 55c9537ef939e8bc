"""The push API, through which suite apps write their items."""

from collections.abc import Iterable
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Form, Query, UploadFile
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from ninefold.dependencies import DatabaseSession
from ninefold.errors import ContentTooLargeError
from ninefold.groups.service import replace_source_group
from ninefold.ingest.dependencies import (
    AuthenticatedSource,
    SourceKeyRoute,
    create_write_limit,
    limit_concurrent_writes,
)
from ninefold.ingest.schemas import (
    MAX_BATCH_ITEM_COUNT,
    GroupMembers,
    IngestResponse,
    IngestResult,
    ItemBatch,
)
from ninefold.items.schemas import ExternalId, GroupName, IngestItem
from ninefold.items.service import WriteResult
from ninefold.media.dependencies import AppJobQueue, AppStorage
from ninefold.media.formats import has_known_extension
from ninefold.media.limits import MAX_FILE_BYTES
from ninefold.media.service import delete_items_with_media, store_file, store_items

router = APIRouter(
    prefix="/ingest",
    tags=["ingest"],
    route_class=SourceKeyRoute,
    lifespan=create_write_limit,
    dependencies=[Depends(limit_concurrent_writes, scope="function")],
)


def parse_item_part(
    item: Annotated[str | UploadFile, Form(description="An IngestItem, as JSON.")],
) -> IngestItem:
    """Accept a file part too, which is how many clients send JSON in a multipart body."""
    try:
        return IngestItem.model_validate_json(item if isinstance(item, str) else item.file.read())
    except ValidationError as validation_error:
        raise RequestValidationError(
            [{**error, "loc": ("item", *error["loc"])} for error in validation_error.errors()]
        ) from None


@router.put("/items")
def put_items(
    batch: ItemBatch, source: AuthenticatedSource, session: DatabaseSession, storage: AppStorage
) -> IngestResponse:
    """Upsert items by `externalId`, all or none."""
    return _build_response(store_items(session, storage, source, batch.items))


@router.put("/files")
def put_file(
    item: Annotated[IngestItem, Depends(parse_item_part)],
    file: UploadFile,
    source: AuthenticatedSource,
    session: DatabaseSession,
    storage: AppStorage,
    job_queue: AppJobQueue,
    background_tasks: BackgroundTasks,
) -> IngestResponse:
    """Upsert one file. Its title is searchable at once, and its text and thumbnail follow."""
    if (file.size or 0) > MAX_FILE_BYTES:
        raise ContentTooLargeError(f"The file is larger than {MAX_FILE_BYTES // 2**20} MiB.")
    file_name = (
        file.filename if file.filename and has_known_extension(file.filename) else item.title
    )
    stored_file = store_file(
        session, storage, source, item, file_name, file.file, declared_mime_type=file.content_type
    )
    if stored_file.job_key:
        # Background tasks run after the commit.
        background_tasks.add_task(job_queue.enqueue_extraction, stored_file.job_key)
    return _build_response([stored_file.write_result])


@router.delete("/items", status_code=HTTPStatus.NO_CONTENT)
def delete_items(
    external_ids: Annotated[
        list[ExternalId], Query(alias="externalId", min_length=1, max_length=MAX_BATCH_ITEM_COUNT)
    ],
    source: AuthenticatedSource,
    session: DatabaseSession,
    storage: AppStorage,
) -> None:
    """Delete items and their media. An unknown `externalId` is ignored."""
    delete_items_with_media(session, storage, source, external_ids)


@router.put("/groups/{name:path}", status_code=HTTPStatus.NO_CONTENT)
def put_group(
    name: GroupName, members: GroupMembers, source: AuthenticatedSource, session: DatabaseSession
) -> None:
    """Replace the members of one of the source's own groups."""
    replace_source_group(session, source, name, members.emails)


def _build_response(results: Iterable[WriteResult]) -> IngestResponse:
    return IngestResponse(
        results=[IngestResult.model_validate(result, from_attributes=True) for result in results]
    )
