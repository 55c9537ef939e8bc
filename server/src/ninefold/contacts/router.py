from typing import Annotated

from fastapi import APIRouter
from pydantic import StringConstraints

from ninefold.auth.dependencies import ActiveMember
from ninefold.contacts.schemas import Contact
from ninefold.contacts.service import search_directory
from ninefold.dependencies import DatabaseSession
from ninefold.schemas import MAX_EMAIL_LENGTH, Sanitised

router = APIRouter(tags=["contacts"])

ContactQuery = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_EMAIL_LENGTH), Sanitised
]


@router.get("/contacts")
def list_contacts(
    caller: ActiveMember, session: DatabaseSession, q: ContactQuery = ""
) -> list[Contact]:
    """List the first 100 members, by name, whose name or email matches `q`."""
    return search_directory(session, caller.organisation_id, q)
