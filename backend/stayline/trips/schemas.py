from dataclasses import dataclass
from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field, field_validator, with_config

from stayline.errors import ErrorResponse
from stayline.schemas import RequestSchema, ResponseSchema, StorableText
from stayline.states import StateCode
from stayline.trips.enums import TripPurpose, TripSource
from stayline.trips.fields import (
    MAX_BATCH_SIZE,
    DateRange,
    RecordId,
    StateChoice,
    override_error_message,
)

MAX_CITY_LENGTH = 100
MAX_NOTES_LENGTH = 500
MAX_INCOME_CENTS = 10_000_000_000
# The largest integer that a JavaScript number holds exactly.
MAX_REVISION = 2**53 - 1

City = Annotated[str, Field(max_length=MAX_CITY_LENGTH), StorableText]
Notes = Annotated[str, Field(max_length=MAX_NOTES_LENGTH), StorableText]
IncomeCents = Annotated[
    int,
    Field(strict=True, ge=0, le=MAX_INCOME_CENTS),
    override_error_message(f"Enter an amount from $0 to ${MAX_INCOME_CENTS // 100:,}."),
]
PurposeChoice = Annotated[
    TripPurpose, override_error_message("Choose Business, Personal or Mixed.")
]


class TripFields(DateRange):
    state: StateChoice
    city: City | None = None
    purpose: PurposeChoice
    income_cents: IncomeCents | None = None
    notes: Notes | None = None


class TripCreate(TripFields):
    id: RecordId
    source: TripSource = TripSource.MANUAL


class TripUpdate(TripFields):
    """Replaces the trip's fields. The stored `source` is kept when none is given."""

    id: RecordId | None = None
    source: TripSource | MISSING = MISSING
    base_revision: Annotated[int, Field(strict=True, ge=0, le=MAX_REVISION)]


class TripBatch(RequestSchema):
    trips: Annotated[list[TripCreate], Field(max_length=MAX_BATCH_SIZE)]

    @field_validator("trips")
    @classmethod
    def check_unique_ids(cls, trips: list[TripCreate]) -> list[TripCreate]:
        if len({trip.id for trip in trips}) < len(trips):
            raise ValueError("The same trip is listed twice. Send each trip once.")
        return trips


# Stored rows need no validation, and a dataclass is built without it.
@with_config(ResponseSchema.model_config)
@dataclass(slots=True)
class TripResponse:
    id: str
    owner_id: UUID
    state: StateCode
    city: str | None
    start_date: date
    end_date: date
    purpose: TripPurpose
    income_cents: int | None
    notes: str | None
    source: TripSource
    deleted: bool
    revision: int
    created_at: datetime
    updated_at: datetime


class TripList(ResponseSchema):
    trips: list[TripResponse]


class TripPage(TripList):
    """Trips and tombstones in revision order. `cursor` is the next request's `since`."""

    cursor: int
    has_more: bool


class TripConflictResponse(ErrorResponse):
    current_trip: TripResponse
