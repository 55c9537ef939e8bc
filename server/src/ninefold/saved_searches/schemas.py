from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from ninefold.contacts.schemas import Contact
from ninefold.schemas import ApiModel, ClientDatetime, Sanitised
from ninefold.search.schemas import QueryText, SearchFilters

MAX_NAME_LENGTH = 60

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    Sanitised,
]


class SavedSearchCreate(ApiModel):
    name: Name
    query: QueryText
    filters: SearchFilters = Field(default_factory=SearchFilters)
    created_at: ClientDatetime | None = Field(None, description="Given to undo a deletion.")
    last_run_at: ClientDatetime | None = None


class SavedSearchUpdate(ApiModel):
    name: Name | None = None
    last_run_at: ClientDatetime | None = None
    mark_as_run: bool = Field(False, description="Sets `lastRunAt` to the server's current time.")


class SavedSearch(ApiModel):
    id: UUID
    user_id: UUID
    name: str
    query: str
    filters: SearchFilters
    contacts: list[Contact] = Field([], description="The people in `filters.contactIds`.")
    created_at: datetime
    last_run_at: datetime | None


class NewMatchCount(ApiModel):
    saved_search_id: UUID
    new_match_count: int = Field(description="Exact up to 99; 100 means more.")
