from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, ValidationInfo, field_validator, model_validator

from ninefold.catalogue.apps import AppId, ItemType
from ninefold.contacts.schemas import Contact
from ninefold.items.schemas import SearchItem
from ninefold.schemas import ApiModel, Sanitised, TimeZoneName
from ninefold.search_index.query import MAX_QUERY_LENGTH, MIN_QUERY_LENGTH

MAX_LIMIT = 50
MAX_OFFSET = 10_000
MAX_FILTER_CONTACT_COUNT = 50

QueryText = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH
    ),
    Sanitised,
]
AppIds = Annotated[list[AppId], Field(max_length=len(AppId))]
ContactIds = Annotated[list[UUID], Field(max_length=MAX_FILTER_CONTACT_COUNT)]


class DateRange(StrEnum):
    ANY = "any"
    LAST_7_DAYS = "d7"
    LAST_30_DAYS = "d30"
    CUSTOM = "custom"


class SortOrder(StrEnum):
    RELEVANCE = "relevance"
    NEWEST = "newest"


class CustomDates(ApiModel):
    """The first and last day of a custom range. Either may be left out."""

    from_date: date | None = Field(None, alias="from")
    to_date: date | None = Field(None, alias="to")

    @field_validator("to_date")
    @classmethod
    def validate_date_order(cls, to_date: date | None, info: ValidationInfo) -> date | None:
        from_date = info.data.get("from_date")
        if from_date is not None and to_date is not None and from_date > to_date:
            raise ValueError("must not be earlier than from")
        return to_date


class SearchFilters(CustomDates):
    """An item has to pass every filter, by matching any one of its values."""

    app_ids: AppIds = Field([])
    contact_ids: ContactIds = Field([])
    date_range: DateRange = DateRange.ANY
    item_type: ItemType | None = None
    owned_by_me: bool = False


class SearchRequest(CustomDates):
    q: QueryText
    org_id: str | None = Field(None, description="If given, it must be the token's organisation.")
    apps: AppIds = Field([])
    contacts: ContactIds = Field([])
    range: DateRange = Field(DateRange.CUSTOM, description="Only `custom` uses `from` and `to`.")
    type: ItemType | None = None
    mine: bool = False
    limit: int = Field(5, ge=1, le=MAX_LIMIT, description="Applies to each app.")
    offset: int = Field(0, ge=0, le=MAX_OFFSET, description="Applies to each app.")
    time_zone: TimeZoneName = "UTC"
    sort: SortOrder = SortOrder.RELEVANCE

    @model_validator(mode="before")
    @classmethod
    def drop_empty_parameters(cls, parameters: dict[str, object]) -> dict[str, object]:
        """Treat `&type=` and `&apps=` as if they were left out."""
        return {name: value for name, value in parameters.items() if value not in ("", [""])}

    @property
    def filters(self) -> SearchFilters:
        return SearchFilters(
            app_ids=self.apps,
            contact_ids=self.contacts,
            date_range=self.range,
            from_date=self.from_date,
            to_date=self.to_date,
            item_type=self.type,
            owned_by_me=self.mine,
        )


class SearchGroup(ApiModel):
    app_id: AppId
    match_count: int = Field(description="Exact up to 99; 100 means more.")
    has_more: bool
    items: list[SearchItem]


class SearchResponse(ApiModel):
    groups: list[SearchGroup]
    contacts: list[Contact] = Field(description="The owners and participants of the items.")
    corrected_query: str | None = Field(description="What was searched for in place of `q`.")
