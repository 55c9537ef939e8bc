"""The shapes of the demo's data files."""

from datetime import time

from pydantic import BaseModel, ConfigDict

from ninefold.catalogue.apps import ItemType
from ninefold.items.schemas import Acl
from ninefold.search.schemas import SearchFilters


class DataModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class DemoPerson(BaseModel):
    name: str
    email: str

    @property
    def handle(self) -> str:
        """The local part of the email address, by which the data files refer to this person."""
        return self.email.partition("@")[0]


class DemoSavedSearch(DataModel):
    name: str
    query: str
    filters: SearchFilters = SearchFilters()
    contacts: list[str] = []
    last_run_days_ago: int = 0


class DemoOrganisation(DataModel):
    name: str
    domain: str
    colleagues: list[DemoPerson]
    external_contacts: list[DemoPerson]
    directory_groups: dict[str, list[str]]
    source_groups: dict[str, list[str]]
    saved_searches: list[DemoSavedSearch]


class RelativeTime(DataModel):
    days_ago: int
    time: time


class Report(DataModel):
    summary: str
    chart: dict[str, float] = {}
    table: dict[str, str]
    sections: dict[str, str] = {}


class DemoItem(DataModel):
    title: str
    type: ItemType
    owner: str
    participants: list[str] = []
    modified: RelativeTime
    # The readers in addition to the owner and the participants.
    acl: Acl = Acl()
    comment_count: int | None = None
    has_links: bool = True
    paragraphs: list[str] = []
    report: Report | None = None
    illustration: str | None = None
