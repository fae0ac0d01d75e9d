from uuid import UUID

from pydantic import Field

from tappa.core.schemas import Schema
from tappa.core.text import MultilineText
from tappa.reports.models import TargetType
from tappa.users.models import ViolationReason


class ReportRequest(Schema):
    target_type: TargetType
    target_id: UUID
    reason: ViolationReason
    text: MultilineText = Field(default="", max_length=500)


class ReportResponse(Schema):
    id: UUID
