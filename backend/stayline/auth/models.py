from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from stayline.database import CreationTime, Model, UserForeignKey


class RefreshSession(Model):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "refresh_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
