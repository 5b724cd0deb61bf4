"""The main test traveler. The current year is planned to its end, so every status shows."""

import csv
from collections.abc import Mapping
from datetime import date
from pathlib import Path

from dev.logins import TRAVELER_LOGIN
from dev.seed.profiles import TravelerProfile
from stayline.states import StateCode
from stayline.trips.enums import TripPurpose
from stayline.trips.models import Trip

TRIPS_TEMPLATE_PATH = Path(__file__).with_name("traveler_trips.csv")


def parse_trip(row: Mapping[str, str]) -> Trip:
    return Trip(
        start_date=date.fromisoformat(row["start_date"]),
        end_date=date.fromisoformat(row["end_date"]),
        state=StateCode(row["state"]),
        city=row["city"],
        purpose=TripPurpose(row["purpose"]),
        income_cents=int(row["income_usd"]) * 100 if row["income_usd"] else None,
        notes=row["notes"] or None,
    )


def build_traveler_profile(year: int) -> TravelerProfile:
    trips_csv = TRIPS_TEMPLATE_PATH.read_text("utf-8").format(year=year, previous_year=year - 1)
    return TravelerProfile(
        display_name=TRAVELER_LOGIN.display_name,
        email=TRAVELER_LOGIN.email,
        home_state=StateCode.FL,
        trips=[parse_trip(row) for row in csv.DictReader(trips_csv.splitlines())],
        abroad_ranges=[
            (date(year - 1, 8, 8), date(year - 1, 8, 18)),
            (date(year, 7, 7), date(year, 7, 14)),
        ],
    )
