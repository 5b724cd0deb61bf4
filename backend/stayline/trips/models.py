from datetime import date

from sqlalchemy import BigInteger, CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from stayline.database import CreationTime, Model, UserForeignKey
from stayline.states import StateCode
from stayline.trips.enums import TripPurpose, TripSource


class Trip(Model):
    __tablename__ = "trips"
    __table_args__ = (
        UniqueConstraint("owner_id", "revision"),
        CheckConstraint("start_date <= end_date", name="date_order"),
    )

    # The app generates ids, so they are unique only within one owner.
    owner_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    state: Mapped[StateCode]
    city: Mapped[str | None]
    start_date: Mapped[date]
    end_date: Mapped[date]
    purpose: Mapped[TripPurpose]
    income_cents: Mapped[int | None] = mapped_column(BigInteger)
    notes: Mapped[str | None]
    source: Mapped[TripSource] = mapped_column(default=TripSource.MANUAL)
    deleted: Mapped[bool] = mapped_column(default=False)
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
