from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, StringConstraints
from pydantic_core import from_json, to_json

from ninefold.feedback.models import FeedbackCategory
from ninefold.schemas import ApiModel, ClientDatetime, Sanitised

MAX_DIAGNOSTICS_BYTES = 10_000


def validate_diagnostics(diagnostics: dict[str, Any]) -> Any:
    """Return `diagnostics` as strict JSON, in which infinity and NaN become null."""
    encoded_diagnostics = to_json(diagnostics, inf_nan_mode="null")
    if len(encoded_diagnostics) > MAX_DIAGNOSTICS_BYTES:
        raise ValueError(f"must have at most {MAX_DIAGNOSTICS_BYTES} bytes of JSON")
    return from_json(encoded_diagnostics)


class FeedbackCreate(ApiModel):
    id: UUID
    category: FeedbackCategory
    message: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=10, max_length=2000), Sanitised
    ]
    diagnostics: Annotated[dict[str, Any], AfterValidator(validate_diagnostics)] | None = None
    created_at: ClientDatetime


class Feedback(FeedbackCreate):
    user_id: UUID
    # The other statuses, queued and failed, exist only on the phone.
    status: Literal["sent"] = "sent"
