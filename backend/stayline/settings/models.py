from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from stayline.database import Model, UserForeignKey
from stayline.residency import DEFAULT_WARN_MARGIN_DAYS
from stayline.states import StateCode

MONDAY = 1
DEFAULT_TIME_ZONE = "America/New_York"


class Settings(Model):
    """One row per user, created at sign-up."""

    __tablename__ = "settings"

    owner_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    tracking_on: Mapped[bool] = mapped_column(default=False)
    reminders_on: Mapped[bool] = mapped_column(default=True)
    # 0 is Sunday.
    reminder_weekday: Mapped[int] = mapped_column(default=MONDAY)
    warn_margin_days: Mapped[int] = mapped_column(default=DEFAULT_WARN_MARGIN_DAYS)
    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    home_state: Mapped[StateCode | None]
    # Maps a key such as "2027:NY" to the highest ResidencyStatus already notified.
    last_alert_by_state: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)


class Threshold(Model):
    """A state with no row has DEFAULT_THRESHOLD_DAYS."""

    __tablename__ = "thresholds"

    owner_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    state: Mapped[StateCode] = mapped_column(primary_key=True)
    days: Mapped[int]
