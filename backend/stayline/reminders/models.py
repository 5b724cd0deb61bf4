from datetime import date

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from stayline.database import Model, UserForeignKey
from stayline.settings.models import Settings

# Lets the reminder job read only the users whose reminder time has come.
Index("settings_reminder_schedule_idx", Settings.reminder_weekday, Settings.time_zone)


class ReminderClaim(Model):
    """The latest week for which a traveler's reminder was queued or skipped."""

    __tablename__ = "reminder_claims"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    # The Monday of the ISO week in the traveler's time zone. It only increases.
    week_start: Mapped[date]
