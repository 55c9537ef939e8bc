from typing import Annotated

from fastapi import APIRouter, Path
from pydantic import StringConstraints

from ninefold.auth.dependencies import ActiveMember
from ninefold.dependencies import DatabaseSession
from ninefold.items.access import get_readable_item
from ninefold.items.contacts import find_named_members
from ninefold.items.presentation import build_preview
from ninefold.items.schemas import ItemPreview
from ninefold.schemas import Sanitised, describe_errors
from ninefold.search_index.expansion import expand_clauses
from ninefold.search_index.highlights import Highlighter
from ninefold.search_index.query import MAX_QUERY_LENGTH, parse_query

router = APIRouter(tags=["items"])


@router.get("/items/{id}/preview", responses=describe_errors(404))
def get_item_preview(
    item_id: Annotated[str, Path(alias="id")],
    caller: ActiveMember,
    session: DatabaseSession,
    q: Annotated[str, StringConstraints(max_length=MAX_QUERY_LENGTH), Sanitised] = "",
) -> ItemPreview:
    """Return an item with the start of its text, and the matches of `q` in it."""
    item = get_readable_item(session, caller, item_id)
    members = find_named_members(session, caller.organisation_id, [item])
    highlighter = Highlighter(expand_clauses(session, caller, parse_query(q)))
    return build_preview(item, members, highlighter)
