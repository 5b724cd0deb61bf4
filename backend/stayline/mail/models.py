from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from stayline.database import CreationTime, Model, UserForeignKey


class OutboxMail(Model):
    """A rendered mail that awaits delivery. The row is deleted once it is delivered."""

    __tablename__ = "outbox_mails"
    __table_args__ = (Index(None, "is_bulk", "next_attempt_at", "id"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    # The recipient, or the sender of an invite, whose recipient may have no account.
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    html: Mapped[str]
    unsubscribe_url: Mapped[str | None]
    # Bulk mail is delivered last, so that a code never waits behind the weekly reminders.
    is_bulk: Mapped[bool]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime]
