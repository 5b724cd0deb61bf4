from enum import StrEnum


class TripPurpose(StrEnum):
    BUSINESS = "business"
    PERSONAL = "personal"
    MIXED = "mixed"


class TripSource(StrEnum):
    MANUAL = "manual"
    LOCATION = "location"
