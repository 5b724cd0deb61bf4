from uuid import UUID

from stayline.abroad_periods.schemas import AbroadPeriodResponse
from stayline.schemas import ResponseSchema
from stayline.settings.schemas import StateThreshold
from stayline.states import StateCode


class ClientIdentity(ResponseSchema):
    id: UUID
    link_id: UUID
    display_name: str
    email: str
    home_state: StateCode | None


class ClientSummary(ClientIdentity):
    """One client's year. approachingCount and reachedCount leave out the home state."""

    home_state_day_count: int
    trip_count: int
    approaching_count: int
    reached_count: int


class ClientList(ResponseSchema):
    clients: list[ClientSummary]


class ClientDetail(ClientIdentity):
    time_zone: str
    warn_margin_days: int
    thresholds: list[StateThreshold]
    abroad_periods: list[AbroadPeriodResponse]
