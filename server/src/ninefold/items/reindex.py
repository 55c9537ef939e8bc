"""Rebuilds an organisation's search index from its stored items and accounts."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ninefold.accounts.models import Membership, User
from ninefold.contacts.service import register_member
from ninefold.items.models import Item
from ninefold.search_index.statistics import clear_statistics
from ninefold.search_index.vocabulary import clear_vocabulary
from ninefold.search_index.writer import index_items
from ninefold.sources.lock import lock_content

BATCH_SIZE = 200


def count_items(session: Session, organisation_id: UUID) -> int:
    statement = select(func.count()).where(Item.organisation_id == organisation_id)
    return session.execute(statement).scalar_one()


def rebuild_index(
    session: Session, organisation_id: UUID, advance_progress: Callable[[int], None]
) -> None:
    """Rebuild in one transaction: searches use the old index until it commits, and writes wait."""
    lock_content(session, organisation_id)
    users = select(User).join(Membership).where(Membership.organisation_id == organisation_id)
    for user in session.scalars(users).all():
        register_member(session, organisation_id, user)

    clear_vocabulary(session, organisation_id)
    clear_statistics(session, organisation_id)
    items = select(Item).filter_by(organisation_id=organisation_id)
    for batch in session.scalars(items, execution_options={"yield_per": BATCH_SIZE}).partitions():
        index_items(session, organisation_id, batch)
        advance_progress(len(batch))
