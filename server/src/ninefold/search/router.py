from typing import Annotated

from fastapi import APIRouter, Query

from ninefold.auth.dependencies import ActiveMember
from ninefold.dependencies import DatabaseSession
from ninefold.search import service
from ninefold.search.schemas import SearchRequest, SearchResponse

router = APIRouter(tags=["search"])


@router.get("/search")
def search_items(
    request: Annotated[SearchRequest, Query()], caller: ActiveMember, session: DatabaseSession
) -> SearchResponse:
    """Search every app at once, among the items that the caller may read."""
    return service.search_items(session, caller, request)
