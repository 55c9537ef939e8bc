from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from ninefold.accounts.schemas import Caller
from ninefold.errors import ConflictError
from ninefold.feedback.models import Feedback
from ninefold.feedback.schemas import FeedbackCreate


def store_feedback(session: Session, caller: Caller, submission: FeedbackCreate) -> Feedback:
    """Store `submission` once, however often the phone sends it."""
    session.execute(
        insert(Feedback)
        .values(
            organisation_id=caller.organisation_id,
            user_id=caller.user_id,
            **submission.model_dump(),
        )
        .on_conflict_do_nothing()
    )
    feedback = session.get_one(Feedback, (caller.organisation_id, submission.id))
    if feedback.user_id != caller.user_id:
        raise ConflictError("Another member's feedback has this id.")
    return feedback


def list_feedback(session: Session, organisation_id: UUID) -> Sequence[Feedback]:
    """Return the organisation's feedback, newest first."""
    return session.scalars(
        select(Feedback)
        .options(joinedload(Feedback.user))
        .filter_by(organisation_id=organisation_id)
        .order_by(Feedback.created_at.desc())
    ).all()
