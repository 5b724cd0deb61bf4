from enum import StrEnum
from typing import NamedTuple

from stayline.states import StateCode

DEFAULT_THRESHOLD_DAYS = 183
DEFAULT_WARN_MARGIN_DAYS = 30


class ResidencyStatus(StrEnum):
    """Members are declared in ascending order of severity."""

    SAFE = "safe"
    APPROACHING = "approaching"
    REACHED = "reached"


class StateDayCount(NamedTuple):
    state: StateCode
    day_count: int
    trip_count: int
    threshold_days: int
    status: ResidencyStatus


def get_residency_status(
    *, day_count: int, threshold_days: int, warn_margin_days: int
) -> ResidencyStatus:
    if day_count >= threshold_days:
        return ResidencyStatus.REACHED
    if day_count >= threshold_days - warn_margin_days:
        return ResidencyStatus.APPROACHING
    return ResidencyStatus.SAFE
