from fastapi import APIRouter

from ninefold.auth.dependencies import ActiveMember
from ninefold.dependencies import DatabaseSession
from ninefold.feedback import service
from ninefold.feedback.schemas import Feedback, FeedbackCreate
from ninefold.schemas import describe_errors

router = APIRouter(tags=["feedback"])


@router.post("/feedback", status_code=201, responses=describe_errors(409))
def send_feedback(
    submission: FeedbackCreate, caller: ActiveMember, session: DatabaseSession
) -> Feedback:
    """Store feedback. A repeat with the same `id` succeeds and changes nothing."""
    feedback = service.store_feedback(session, caller, submission)
    return Feedback.model_validate(feedback, from_attributes=True)
