from fastapi import APIRouter

from ninefold.auth.dependencies import ActiveMember
from ninefold.dependencies import DatabaseSession
from ninefold.search_settings import service
from ninefold.search_settings.schemas import SearchSettings, SearchSettingsUpdate

router = APIRouter(tags=["settings"])


@router.get("/settings")
def get_settings(caller: ActiveMember, session: DatabaseSession) -> SearchSettings:
    return service.get_settings(session, caller)


@router.put("/settings")
def save_settings(
    update: SearchSettingsUpdate, caller: ActiveMember, session: DatabaseSession
) -> SearchSettings:
    """Return the settings with the latest `updatedAt`. A future `updatedAt` counts as now."""
    return service.save_settings(session, caller, update)
