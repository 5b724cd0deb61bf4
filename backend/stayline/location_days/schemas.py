import datetime
from typing import Annotated

from pydantic import Field, StrictBool

from stayline.schemas import RequestSchema, ResponseSchema
from stayline.states import StateCode
from stayline.trips.fields import MAX_BATCH_SIZE, CalendarDate, RecordId, StateChoice


class LocationDayUpsert(RequestSchema):
    id: RecordId
    date: CalendarDate
    state: StateChoice
    confirmed: StrictBool


class LocationDayBatch(RequestSchema):
    location_days: Annotated[list[LocationDayUpsert], Field(max_length=MAX_BATCH_SIZE)]


class LocationDayResponse(ResponseSchema):
    id: str
    date: datetime.date
    state: StateCode
    confirmed: bool


class LocationDayList(ResponseSchema):
    location_days: list[LocationDayResponse]
