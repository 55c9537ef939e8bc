from typing import Annotated

from fastapi import APIRouter, Path, Query

from ninefold.auth.dependencies import ActiveMember
from ninefold.dependencies import DatabaseSession
from ninefold.saved_searches import service
from ninefold.saved_searches.schemas import (
    NewMatchCount,
    SavedSearch,
    SavedSearchCreate,
    SavedSearchUpdate,
)
from ninefold.schemas import TimeZoneName, describe_errors

router = APIRouter(prefix="/saved-searches", tags=["saved searches"])

SearchId = Annotated[str, Path(alias="id")]


@router.get("")
def list_saved_searches(caller: ActiveMember, session: DatabaseSession) -> list[SavedSearch]:
    """List the caller's saved searches, newest first."""
    return service.list_saved_searches(session, caller)


@router.post("", status_code=201, responses=describe_errors(409))
def create_saved_search(
    search: SavedSearchCreate, caller: ActiveMember, session: DatabaseSession
) -> SavedSearch:
    """Save a search. A name that is in use gets a numbered suffix."""
    return service.create_saved_search(session, caller, search)


@router.get("/new-match-counts")
def list_new_match_counts(
    caller: ActiveMember,
    session: DatabaseSession,
    time_zone: Annotated[TimeZoneName, Query(alias="timeZone")] = "UTC",
) -> list[NewMatchCount]:
    return service.list_new_match_counts(session, caller, time_zone)


@router.patch("/{id}", responses=describe_errors(404))
def update_saved_search(
    search_id: SearchId, update: SavedSearchUpdate, caller: ActiveMember, session: DatabaseSession
) -> SavedSearch:
    return service.update_saved_search(session, caller, search_id, update)


@router.delete("/{id}", status_code=204, responses=describe_errors(404))
def delete_saved_search(
    search_id: SearchId, caller: ActiveMember, session: DatabaseSession
) -> None:
    service.delete_saved_search(session, caller, search_id)
