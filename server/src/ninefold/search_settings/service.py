from collections.abc import Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from ninefold.accounts.models import Role
from ninefold.accounts.schemas import Caller
from ninefold.catalogue.apps import AppId, list_app_ids
from ninefold.schemas import EPOCH
from ninefold.search_settings import models
from ninefold.search_settings.schemas import SearchSettings, SearchSettingsUpdate

APP_ORDER_STATEMENT = select(models.SearchSettings.app_order).where(
    models.SearchSettings.organisation_id == bindparam("organisation_id"),
    models.SearchSettings.user_id == bindparam("user_id"),
)


def get_app_order(session: Session, caller: Caller) -> list[AppId]:
    """Return every app that `caller` may use, in their own order."""
    stored_order = session.scalar(
        APP_ORDER_STATEMENT, {"organisation_id": caller.organisation_id, "user_id": caller.user_id}
    )
    return _complete_app_order(stored_order or [], caller.role)


def get_settings(session: Session, caller: Caller) -> SearchSettings:
    """Return the settings of `caller`, limited to the apps of their current role."""
    stored_settings = session.get(
        models.SearchSettings, (caller.organisation_id, caller.user_id), populate_existing=True
    )
    if stored_settings is None:
        return _build_default_settings(caller)

    settings = SearchSettings.model_validate(stored_settings, from_attributes=True)
    settings.app_order = _complete_app_order(settings.app_order, caller.role)
    if settings.default_app_id not in settings.app_order:
        settings.default_app_id = "all"
    return settings


def save_settings(session: Session, caller: Caller, update: SearchSettingsUpdate) -> SearchSettings:
    """Store `update` unless a later write exists, and return the settings that won."""
    values = update.model_dump()
    session.execute(
        insert(models.SearchSettings)
        .values(organisation_id=caller.organisation_id, user_id=caller.user_id, **values)
        .on_conflict_do_update(
            index_elements=["organisation_id", "user_id"],
            set_=values,
            where=models.SearchSettings.updated_at <= values["updated_at"],
        )
    )
    return get_settings(session, caller)


def _build_default_settings(caller: Caller) -> SearchSettings:
    return SearchSettings(
        user_id=caller.user_id,
        app_order=list_app_ids(caller.role),
        default_app_id="all",
        highlight=True,
        highlight_colour=models.HighlightColour.YELLOW,
        per_app_limit=5,
        keep_history=True,
        # Earlier than any write, so that a phone's own settings win over the defaults.
        updated_at=EPOCH,
    )


def _complete_app_order(stored_order: Sequence[str], role: Role) -> list[AppId]:
    """Drop the apps that `role` may not use, and append those that `stored_order` lacks."""
    app_ids = list_app_ids(role)
    ordered_ids = [AppId(app_id) for app_id in stored_order if app_id in app_ids]
    return ordered_ids + [app_id for app_id in app_ids if app_id not in ordered_ids]
