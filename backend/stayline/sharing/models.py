from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from stayline.accounts.models import User
from stayline.database import CreationTime, Model, UserForeignKey


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    REVOKED = "revoked"
    EXPIRED = "expired"


class LinkStatus(StrEnum):
    ACTIVE = "active"
    REMOVED = "removed"


class Invite(Model):
    __tablename__ = "invites"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    professional_id: Mapped[UserForeignKey] = mapped_column(index=True)
    email: Mapped[str] = mapped_column(index=True)
    code: Mapped[str] = mapped_column(unique=True)
    # Stays PENDING past expires_at: expiry is derived when an invite is read.
    status: Mapped[InviteStatus] = mapped_column(default=InviteStatus.PENDING)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]

    professional: Mapped[User] = relationship(lazy="raise")


class Link(Model):
    __tablename__ = "links"
    __table_args__ = (
        Index(
            "links_active_pair_idx",
            "professional_id",
            "traveler_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    professional_id: Mapped[UserForeignKey] = mapped_column(index=True)
    traveler_id: Mapped[UserForeignKey] = mapped_column(index=True)
    status: Mapped[LinkStatus] = mapped_column(default=LinkStatus.ACTIVE)
    created_at: Mapped[CreationTime]

    professional: Mapped[User] = relationship(foreign_keys="Link.professional_id", lazy="raise")
    traveler: Mapped[User] = relationship(foreign_keys="Link.traveler_id", lazy="raise")
