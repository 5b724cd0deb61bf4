from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from stayline.database import CreationTime, Model


class Role(StrEnum):
    TRAVELER = "traveler"
    PROFESSIONAL = "professional"


class User(Model):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    email_verified_at: Mapped[datetime | None]
    password_hash: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role]
    # The revision of this user's most recently written trip.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[CreationTime]
