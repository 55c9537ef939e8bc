from importlib.metadata import version
from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from ninefold.dependencies import DatabaseSession
from ninefold.schemas import ApiModel

SERVER_VERSION = version("ninefold")

router = APIRouter(tags=["health"])


class Health(ApiModel):
    service: Literal["ninefold"]
    version: str


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Answer 200 when the database does. The app recognises a server by `service`."""
    session.execute(select(1))
    return Health(service="ninefold", version=SERVER_VERSION)
