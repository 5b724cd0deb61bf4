from dataclasses import dataclass, field
from datetime import date

from stayline.states import StateCode
from stayline.trips.models import Trip


@dataclass(frozen=True)
class TravelerProfile:
    """The records of one seeded traveler. Its trips have no owner, id or revision yet."""

    display_name: str
    email: str
    home_state: StateCode | None
    trips: list[Trip]
    abroad_ranges: list[tuple[date, date]] = field(default_factory=list)
