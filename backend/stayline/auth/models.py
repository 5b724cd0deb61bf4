from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stayline.database import CreationTime, Model, UserForeignKey

REFRESH_SESSION_IDLE_TIMEOUT = timedelta(days=400)


class RefreshSession(Model):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "refresh_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    # The number of rotations so far. A token of an earlier generation counts as used.
    generation: Mapped[int] = mapped_column(default=0)
    # The idempotency key of the latest rotation.
    idempotency_key_hash: Mapped[bytes | None]
    rotated_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]


class RefreshToken(Model):
    __tablename__ = "refresh_tokens"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    refresh_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("refresh_sessions.id", ondelete="CASCADE"), index=True
    )
    generation: Mapped[int]
    created_at: Mapped[CreationTime]


class CodePurpose(StrEnum):
    EMAIL_VERIFICATION = "email_verification"
    PASSWORD_RESET = "password_reset"


class MailedCode(Model):
    """The latest code mailed to a user for one purpose."""

    __tablename__ = "mailed_codes"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
