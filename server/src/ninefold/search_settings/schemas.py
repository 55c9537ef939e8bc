from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, field_validator

from ninefold.catalogue.apps import AppId
from ninefold.schemas import ApiModel, ClientDatetime
from ninefold.search_settings.models import HighlightColour


class SearchSettingsUpdate(ApiModel):
    app_order: Annotated[list[AppId], Field(max_length=len(AppId))]
    default_app_id: AppId | Literal["all"]
    highlight: bool
    highlight_colour: HighlightColour
    per_app_limit: Literal[3, 5, 10]
    keep_history: bool
    updated_at: ClientDatetime

    @field_validator("app_order")
    @classmethod
    def reject_duplicates(cls, app_order: list[AppId]) -> list[AppId]:
        if len(set(app_order)) < len(app_order):
            raise ValueError("must not name an app twice")
        return app_order


class SearchSettings(SearchSettingsUpdate):
    user_id: UUID
