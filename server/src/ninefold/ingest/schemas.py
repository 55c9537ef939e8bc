from pydantic import Field

from ninefold.items.schemas import IngestItem, WriteStatus
from ninefold.schemas import ApiModel, Email

MAX_BATCH_ITEM_COUNT = 500
MAX_GROUP_MEMBER_COUNT = 100_000


class ItemBatch(ApiModel):
    # Validation stops at the first invalid item: listing every error could take gigabytes.
    items: list[IngestItem] = Field(max_length=MAX_BATCH_ITEM_COUNT, fail_fast=True)


class IngestResult(ApiModel):
    external_id: str
    status: WriteStatus
    is_truncated: bool = Field(description="Only the start of `body` was indexed.")


class IngestResponse(ApiModel):
    results: list[IngestResult]


class GroupMembers(ApiModel):
    emails: list[Email] = Field(max_length=MAX_GROUP_MEMBER_COUNT)
