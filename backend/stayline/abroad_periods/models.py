from datetime import date

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from stayline.database import Model, UserForeignKey


class AbroadPeriod(Model):
    """Days outside the 50 states and DC. They count for no state."""

    __tablename__ = "abroad_periods"
    __table_args__ = (CheckConstraint("start_date <= end_date", name="date_order"),)

    owner_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    start_date: Mapped[date]
    end_date: Mapped[date]
