from http import HTTPStatus

from stayline.errors import ApiError
from stayline.trips.schemas import TripConflictResponse, TripResponse


class TripNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "trip_not_found"
    message = "This trip isn't in your account. Add it again as a new trip."


class TripConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "trip_conflict"
    response_model = TripConflictResponse
    message = "This trip was changed on another device. Choose which version to keep."

    def __init__(self, current_trip: TripResponse) -> None:
        self.current_trip = current_trip

    def build_body(self) -> TripConflictResponse:
        return TripConflictResponse(
            code=self.code, message=self.message, current_trip=self.current_trip
        )


class TripLimitReachedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "trip_limit_reached"

    def __init__(self, max_trip_count: int) -> None:
        self.message = (
            f"An account can hold up to {max_trip_count:,} trips. "
            "Export and delete older trips to add more."
        )
