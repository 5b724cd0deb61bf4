"""Field types of the records that the app syncs."""

import re
from datetime import date, timedelta
from typing import Annotated

from pydantic import (
    AfterValidator,
    BeforeValidator,
    StringConstraints,
    ValidationError,
    ValidationInfo,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    field_validator,
)

from stayline.clock import get_utc_now
from stayline.schemas import RequestSchema
from stayline.states import StateCode

MAX_BATCH_SIZE = 500
MAX_SPAN_DAYS = 366
EARLIEST_DATE = date(1970, 1, 1)
ISO_DATE_PATTERN = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")


def override_error_message(message: str) -> WrapValidator:
    """Return a validator that reports message for any error of the annotations before it."""

    def validate_value(value: object, handler: ValidatorFunctionWrapHandler) -> object:
        try:
            return handler(value)
        except ValidationError as error:
            raise ValueError(message) from error

    return WrapValidator(validate_value)


def check_iso_date_format(value: object) -> object:
    """Reject the timestamps and datetimes that pydantic would coerce to a date."""
    if not (isinstance(value, str) and ISO_DATE_PATTERN.fullmatch(value)):
        raise ValueError("value must be a YYYY-MM-DD string")
    return value


def get_latest_date() -> date:
    """Return one year after tomorrow in UTC, since a device's date can be a day ahead of UTC."""
    tomorrow = get_utc_now().date() + timedelta(days=1)
    # Counting from the first of the month maps February 29 to March 1.
    return date(tomorrow.year + 1, tomorrow.month, 1) + timedelta(days=tomorrow.day - 1)


def check_date_bounds(calendar_date: date) -> date:
    if calendar_date < EARLIEST_DATE:
        raise ValueError(f"Choose a date in {EARLIEST_DATE.year} or later.")
    if calendar_date > get_latest_date():
        raise ValueError("Choose a date no more than one year from today.")
    return calendar_date


RecordId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
StateChoice = Annotated[StateCode, override_error_message("Choose a state.")]
CalendarDate = Annotated[
    date,
    BeforeValidator(check_iso_date_format),
    override_error_message("Choose a valid date."),
    AfterValidator(check_date_bounds),
]


class DateRange(RequestSchema):
    """An inclusive range of calendar dates."""

    start_date: CalendarDate
    end_date: CalendarDate

    @field_validator("end_date")
    @classmethod
    def check_span(cls, end_date: date, info: ValidationInfo) -> date:
        start_date: date | None = info.data.get("start_date")
        if start_date is None:
            return end_date
        if end_date < start_date:
            raise ValueError("The end date must be on or after the start date.")
        if (end_date - start_date).days + 1 > MAX_SPAN_DAYS:
            raise ValueError(f"A trip can last up to {MAX_SPAN_DAYS} days. Split it in two.")
        return end_date
