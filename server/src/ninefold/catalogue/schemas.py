from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, StringConstraints

from ninefold.catalogue.apps import AppCategory, AppId, ItemType
from ninefold.schemas import ApiModel, Link, Sanitised, WebUrl, validate_deep_link


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


def build_launch_url(scheme_or_link: str) -> str:
    return scheme_or_link if ":" in scheme_or_link else f"{scheme_or_link}://"


def validate_scheme_or_link(scheme_or_link: str) -> str:
    validate_deep_link(build_launch_url(scheme_or_link))
    return scheme_or_link


SchemeOrLink = Annotated[Link, AfterValidator(validate_scheme_or_link)]
# TOML has no null.
EmptyAsNone = BeforeValidator(lambda value: None if value == "" else value)


class AppLinks(BaseModel):
    """One app's table in the catalogue file."""

    model_config = ConfigDict(extra="forbid", from_attributes=True)

    name: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40), Sanitised
    ]
    deep_link_scheme: Annotated[SchemeOrLink | None, EmptyAsNone]
    ios_store_url: Annotated[WebUrl | None, EmptyAsNone]
    android_store_url: Annotated[WebUrl | None, EmptyAsNone]
    web_url: WebUrl


class SuiteApp(ApiModel):
    id: AppId
    name: str
    category: AppCategory
    icon_key: str
    deep_link_scheme: str | None
    launch_url: str | None
    store_url: str | None
    web_url: str
    admin_only: bool
    item_types: list[ItemType]
