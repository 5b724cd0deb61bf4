import datetime

from sqlalchemy.orm import Mapped, mapped_column

from stayline.database import Model, UserForeignKey
from stayline.states import StateCode


class LocationDay(Model):
    __tablename__ = "location_days"

    owner_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    state: Mapped[StateCode] = mapped_column(primary_key=True)
    id: Mapped[str]
    confirmed: Mapped[bool]
