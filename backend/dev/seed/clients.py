"""The test professional's other clients, with trips generated from yearly day counts."""

from collections.abc import Iterator, Mapping
from datetime import date, timedelta
from typing import NamedTuple

from dev.seed.profiles import TravelerProfile
from stayline.states import StateCode
from stayline.trips.enums import TripPurpose
from stayline.trips.models import Trip

DAILY_INCOME_CENTS = 85_000
CITY_BY_STATE = {
    "AZ": "Scottsdale",
    "CA": "Los Angeles",
    "CO": "Denver",
    "CT": "Greenwich",
    "DC": "Washington",
    "FL": "Palm Beach",
    "GA": "Atlanta",
    "IL": "Chicago",
    "MA": "Boston",
    "MN": "Minneapolis",
    "NH": "Portsmouth",
    "NJ": "Hoboken",
    "NM": "Santa Fe",
    "NV": "Reno",
    "NY": "New York",
    "OR": "Portland",
    "TN": "Nashville",
    "TX": "Austin",
    "VA": "Arlington",
    "WA": "Seattle",
}


class ClientTemplate(NamedTuple):
    display_name: str
    username: str
    home_state: StateCode | None
    visit_count: int
    days_by_state: Mapping[str, int]


CLIENT_TEMPLATES = [
    ClientTemplate("Priya Natarajan", "priya", StateCode.NJ, 9, {"NY": 196, "NJ": 148, "CA": 14}),
    ClientTemplate("Marcus Webb", "marcus", StateCode.NV, 6, {"NV": 156, "CA": 188, "AZ": 18}),
    ClientTemplate("Elena Petrova", "elena", StateCode.NH, 8, {"MA": 174, "NH": 140, "NY": 32}),
    ClientTemplate("Tomás Herrera", "tomas", None, 5, {"IL": 161, "CO": 155, "NM": 25}),
    ClientTemplate("Grace Okafor", "grace", StateCode.VA, 11, {"DC": 158, "VA": 150, "GA": 44}),
    ClientTemplate("Walter Lindqvist", "walter", StateCode.FL, 2, {"FL": 224, "MN": 141}),
    ClientTemplate("Mei Chen", "mei", StateCode.WA, 7, {"WA": 132, "CA": 84, "OR": 42, "NY": 21}),
    ClientTemplate("Noah Feldman", "noah", None, 3, {"CO": 96, "TX": 88, "TN": 63, "NM": 45}),
    ClientTemplate("Aisha Rahman", "aisha", StateCode.TX, 1, {"TX": 24}),
    ClientTemplate(
        "Maximiliana Featherstonehaugh-Villanueva de la Torre",
        "maximiliana",
        StateCode.CT,
        4,
        {"CT": 144, "NY": 120, "FL": 92},
    ),
    ClientTemplate("Ben Carter", "ben", None, 0, {}),
]


def generate_trips(template: ClientTemplate, year: int) -> Iterator[Trip]:
    """Yield consecutive trips from January 1 that visit each state visit_count times."""
    start_date = date(year, 1, 1)
    for visit_index in range(template.visit_count):
        for state, total_day_count in template.days_by_state.items():
            # Over all values of visit_index, these quotients add up to total_day_count.
            day_count = (total_day_count + visit_index) // template.visit_count
            is_home = state == template.home_state
            yield Trip(
                start_date=start_date,
                end_date=start_date + timedelta(days=day_count - 1),
                state=StateCode(state),
                city=CITY_BY_STATE[state],
                purpose=TripPurpose.PERSONAL if is_home else TripPurpose.BUSINESS,
                income_cents=None if is_home else day_count * DAILY_INCOME_CENTS,
            )
            start_date += timedelta(days=day_count)


def build_client_profiles(year: int) -> list[TravelerProfile]:
    return [
        TravelerProfile(
            display_name=template.display_name,
            email=f"{template.username}@example.com",
            home_state=template.home_state,
            trips=[*generate_trips(template, year - 1), *generate_trips(template, year)],
        )
        for template in CLIENT_TEMPLATES
    ]
