import tomllib
from typing import Any

import tomli_w
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.orm import Session

from ninefold.accounts.models import Organisation
from ninefold.accounts.schemas import Caller
from ninefold.catalogue.apps import (
    CATEGORY_BY_APP,
    ITEM_TYPES_BY_APP,
    AppId,
    is_admin_only,
    list_app_ids,
)
from ninefold.catalogue.defaults import build_default_catalogue
from ninefold.catalogue.models import CatalogueEntry
from ninefold.catalogue.schemas import AppLinks, Platform, SuiteApp, build_launch_url
from ninefold.errors import InvalidInputError, format_validation_errors


def get_catalogue(session: Session, organisation: Organisation) -> dict[AppId, AppLinks]:
    entries = session.scalars(select(CatalogueEntry).filter_by(organisation_id=organisation.id))
    stored_links = {entry.app_id: AppLinks.model_validate(entry) for entry in entries}
    return build_default_catalogue(organisation.domain) | stored_links


def list_apps(session: Session, caller: Caller, platform: Platform) -> list[SuiteApp]:
    catalogue = get_catalogue(session, session.get_one(Organisation, caller.organisation_id))
    return [
        _build_suite_app(app_id, catalogue[app_id], platform)
        for app_id in list_app_ids(caller.role)
    ]


def export_catalogue(session: Session, organisation: Organisation) -> str:
    """Return the TOML that `apply_catalogue` reads."""
    return tomli_w.dumps(
        {
            app_id.value: {key: value or "" for key, value in links}
            for app_id, links in get_catalogue(session, organisation).items()
        }
    )


def apply_catalogue(session: Session, organisation: Organisation, toml: str) -> list[AppId]:
    """Store the values in `toml`, keep those that it leaves out, and return the changed apps."""
    try:
        tables = tomllib.loads(toml)
    except tomllib.TOMLDecodeError as error:
        raise InvalidInputError(f"the file is not valid TOML: {error}") from None
    if not tables:
        raise InvalidInputError("the file has no app tables: see `ninefold catalogue show`")

    catalogue = get_catalogue(session, organisation)
    changed_app_ids = []
    for table_name, table in tables.items():
        if table_name not in catalogue or not isinstance(table, dict):
            raise InvalidInputError(f"{table_name} is not one of the tables {', '.join(AppId)}")
        app_id = AppId(table_name)
        links = _parse_links(app_id, catalogue[app_id].model_dump() | table)
        if links != catalogue[app_id]:
            session.merge(
                CatalogueEntry(organisation_id=organisation.id, app_id=app_id, **links.model_dump())
            )
            changed_app_ids.append(app_id)
    return changed_app_ids


def _parse_links(app_id: AppId, values: dict[str, Any]) -> AppLinks:
    try:
        return AppLinks.model_validate(values)
    except ValidationError as error:
        raise InvalidInputError(f"[{app_id}] {format_validation_errors(error.errors())}") from None


def _build_suite_app(app_id: AppId, links: AppLinks, platform: Platform) -> SuiteApp:
    launch_url = build_launch_url(links.deep_link_scheme) if links.deep_link_scheme else None
    return SuiteApp(
        id=app_id,
        name=links.name,
        category=CATEGORY_BY_APP[app_id],
        icon_key=app_id.value,
        deep_link_scheme=launch_url.partition(":")[0] if launch_url else None,
        launch_url=launch_url,
        store_url=links.ios_store_url if platform == Platform.IOS else links.android_store_url,
        web_url=links.web_url,
        admin_only=is_admin_only(app_id),
        item_types=list(ITEM_TYPES_BY_APP[app_id]),
    )
