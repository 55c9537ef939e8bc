from datetime import UTC, datetime, timedelta
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    BeforeValidator,
    ConfigDict,
    Field,
    StrictBool,
    StringConstraints,
    ValidationInfo,
    field_validator,
    model_validator,
)

from ninefold.catalogue.apps import ITEM_TYPES_BY_APP, AppId, ItemType
from ninefold.schemas import ApiModel, DeepLink, Email, Sanitised, Text, UtcDatetime, WebUrl

MAX_EXTERNAL_ID_LENGTH = 2_000
MAX_GROUP_NAME_LENGTH = 200
MAX_TITLE_LENGTH = 1_000
MAX_PERSON_NAME_LENGTH = 300
MAX_PARTICIPANT_COUNT = 5_000
MAX_ACL_ENTRY_COUNT = 5_000
MAX_COMMENT_COUNT = 2**31 - 1
MAX_CLOCK_SKEW = timedelta(minutes=5)

# An identifier is refused rather than sanitised, so that two of them never become one.
_Identifier = Annotated[str, StringConstraints(min_length=1, pattern=r"^[^\x00]*$")]
ExternalId = Annotated[_Identifier, StringConstraints(max_length=MAX_EXTERNAL_ID_LENGTH)]
GroupName = Annotated[_Identifier, StringConstraints(max_length=MAX_GROUP_NAME_LENGTH)]
Title = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH),
    Sanitised,
]
PersonName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_PERSON_NAME_LENGTH),
    Sanitised,
]
# Some JSON encoders, such as Go's, write an empty list as null.
_NullAsEmpty = BeforeValidator(lambda value: [] if value is None else value)
_AclEmails = Annotated[list[Email], Field(max_length=MAX_ACL_ENTRY_COUNT), _NullAsEmpty]
_AclGroups = Annotated[list[GroupName], Field(max_length=MAX_ACL_ENTRY_COUNT), _NullAsEmpty]


class Person(ApiModel):
    name: PersonName
    email: Email | None = None


_Participants = Annotated[list[Person], Field(max_length=MAX_PARTICIPANT_COUNT), _NullAsEmpty]


class Acl(ApiModel):
    """Who may read an item. Nobody else can, its owner included."""

    # A misspelt field would silently hide the item from the people it names.
    model_config = ConfigDict(extra="forbid")

    emails: _AclEmails = Field([])
    source_groups: _AclGroups = Field([])
    directory_groups: _AclGroups = Field([])
    organisation: StrictBool = False

    @model_validator(mode="after")
    def validate_entry_count(self) -> Self:
        entry_count = len(self.emails) + len(self.source_groups) + len(self.directory_groups)
        if entry_count > MAX_ACL_ENTRY_COUNT:
            raise ValueError(f"must have at most {MAX_ACL_ENTRY_COUNT} entries, not {entry_count}")
        return self


class IngestItem(ApiModel):
    """An item as a source writes it."""

    external_id: ExternalId
    app_id: AppId
    type: ItemType
    title: Title
    body: Text | None = None
    owner: Person
    participants: _Participants = Field([])
    modified_at: UtcDatetime
    web_url: WebUrl | None = None
    deep_link: DeepLink | None = None
    comment_count: int | None = Field(None, ge=0, le=MAX_COMMENT_COUNT)
    acl: Acl

    @field_validator("type")
    @classmethod
    def validate_type(cls, item_type: ItemType, info: ValidationInfo) -> ItemType:
        app_id = info.data.get("app_id")
        if app_id is not None and item_type not in ITEM_TYPES_BY_APP[app_id]:
            raise ValueError(f"must be {' or '.join(ITEM_TYPES_BY_APP[app_id])} for {app_id}")
        return item_type

    @field_validator("modified_at")
    @classmethod
    def validate_modified_at(cls, modified_at: datetime) -> datetime:
        if modified_at > datetime.now(UTC) + MAX_CLOCK_SKEW:
            raise ValueError("must not be more than 5 minutes in the future")
        return modified_at


class WriteStatus(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    STALE = "stale"


class Highlight(ApiModel):
    """A range of code points. `end` is exclusive."""

    start: int
    end: int


class SearchItem(ApiModel):
    """An item as a member reads it."""

    id: UUID
    org_id: UUID
    app_id: AppId
    type: ItemType
    title: str
    title_highlights: list[Highlight]
    snippet: str
    snippet_highlights: list[Highlight]
    owner_id: str
    owner_name: str
    participant_ids: list[str]
    modified_at: datetime
    deep_link: str | None
    web_url: str | None
    previewable: bool
    file_size: int | None
    mime_type: str | None
    thumbnail_key: str | None
    comment_count: int | None


class ItemPreview(ApiModel):
    item: SearchItem
    body: str
    body_highlights: list[Highlight]
    is_truncated: bool
