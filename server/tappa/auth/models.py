from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field

from tappa.core.columns import Table, build_enum_column
from tappa.users.models import ViolationReason


class CodeRequest(Table, table=True):
    """One SMS sent. The hourly limits count these rows."""

    __tablename__ = "code_requests"
    __table_args__ = (
        Index(None, "phone_hash", "created_at"),
        Index(None, "address_hash", "created_at"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    phone_hash: str
    address_hash: str
    created_at: datetime = Field(index=True)


class PhoneVerification(Table, table=True):
    """The current code of a phone number, and its failed attempts."""

    __tablename__ = "phone_verifications"

    phone_hash: str = Field(primary_key=True)
    code_hash: str
    expires_at: datetime = Field(index=True)
    # Failures against the current code. A new code resets the count.
    code_failure_count: int = 0
    # Failures since the last lockout. A new code does not reset the count.
    lockout_failure_count: int = 0
    locked_until: datetime | None = None


class AuthSession(Table, table=True):
    __tablename__ = "auth_sessions"

    token_hash: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    created_at: datetime
    expires_at: datetime = Field(index=True)


class SuspendedPhone(Table, table=True):
    """The suspension of a deleted account. It applies when the number registers again."""

    __tablename__ = "suspended_phones"

    phone_hash: str = Field(primary_key=True)
    suspension_id: UUID | None = Field(default=None, index=True)
    suspended_until: datetime | None = Field(index=True)
    reason: ViolationReason | None = Field(
        sa_column=build_enum_column(ViolationReason, nullable=True)
    )
