from uuid import UUID

from ninefold.schemas import ApiModel


class Contact(ApiModel):
    """A member, or a person whom an item names. `email` is null if the item gave none."""

    id: UUID
    name: str
    email: str | None
    avatar_url: str | None = None
