from fastapi import APIRouter

from ninefold.auth.dependencies import ActiveMember
from ninefold.catalogue import service
from ninefold.catalogue.schemas import Platform, SuiteApp
from ninefold.dependencies import DatabaseSession

router = APIRouter(tags=["catalogue"])


@router.get("/apps")
def list_apps(
    caller: ActiveMember, session: DatabaseSession, platform: Platform = Platform.IOS
) -> list[SuiteApp]:
    """List the caller's apps in catalogue order, with the store links of `platform`."""
    return service.list_apps(session, caller, platform)
