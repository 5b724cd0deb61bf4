from typing import Annotated
from zoneinfo import available_timezones

from pydantic import MISSING, AfterValidator, Field, StrictBool

from stayline.residency import ResidencyStatus
from stayline.schemas import RequestSchema, ResponseSchema
from stayline.states import StateCode
from stayline.trips.fields import StateChoice, override_error_message

MAX_WARN_MARGIN_DAYS = 180
MAX_THRESHOLD_DAYS = 366
# Some systems list "localtime", which is the server's own zone and not an IANA name.
TIME_ZONE_NAMES = available_timezones() - {"localtime"}
ALERT_KEY_PATTERN = rf"^(19|20)[0-9]{{2}}:({'|'.join(StateCode)})(:detected)?$"


def check_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONE_NAMES:
        raise ValueError("Stayline doesn't recognize this time zone. Check your phone's settings.")
    return time_zone


TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]
Weekday = Annotated[
    int, Field(strict=True, ge=0, le=6), override_error_message("Choose a day of the week.")
]
WarnMarginDays = Annotated[
    int,
    Field(strict=True, ge=1, le=MAX_WARN_MARGIN_DAYS),
    override_error_message(f"Enter a warning margin from 1 to {MAX_WARN_MARGIN_DAYS} days."),
]
ThresholdDays = Annotated[
    int,
    Field(strict=True, ge=1, le=MAX_THRESHOLD_DAYS),
    override_error_message(f"Enter a threshold from 1 to {MAX_THRESHOLD_DAYS} days."),
]
AlertKey = Annotated[str, Field(pattern=ALERT_KEY_PATTERN)]
AlertLevels = Annotated[
    dict[AlertKey, ResidencyStatus],
    override_error_message("Your alerts couldn't be saved. Update the app and try again."),
]


class SettingsUpdate(RequestSchema):
    """Only the fields that change. `lastAlertByState` is merged, keeping each higher level."""

    tracking_on: StrictBool | MISSING = MISSING
    reminders_on: StrictBool | MISSING = MISSING
    reminder_weekday: Weekday | MISSING = MISSING
    warn_margin_days: WarnMarginDays | MISSING = MISSING
    time_zone: TimeZoneName | MISSING = MISSING
    home_state: StateChoice | MISSING | None = MISSING
    last_alert_by_state: AlertLevels | MISSING = MISSING


class SettingsResponse(ResponseSchema):
    tracking_on: bool
    reminders_on: bool
    reminder_weekday: int
    warn_margin_days: int
    time_zone: str
    home_state: StateCode | None
    last_alert_by_state: dict[str, ResidencyStatus]


class StateThreshold(RequestSchema):
    state: StateChoice
    days: ThresholdDays


class ThresholdList(RequestSchema):
    """A request lists the thresholds that change. A response lists all 51."""

    thresholds: Annotated[list[StateThreshold], Field(max_length=len(StateCode))]
