from collections import defaultdict
from http import HTTPStatus
from typing import Any, ClassVar

from stayline.schemas import ResponseSchema


class ErrorResponse(ResponseSchema):
    code: str
    message: str
    fields: dict[str, str] | None = None


class ApiError(Exception):
    """An expected failure. The app switches on `code` and shows `message` to the user."""

    status_code: ClassVar[HTTPStatus]
    code: ClassVar[str]
    response_model: ClassVar[type[ErrorResponse]] = ErrorResponse
    message: str
    fields: dict[str, str] | None = None
    headers: dict[str, str] | None = None

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message, fields=self.fields)


class FieldError(ApiError):
    """A failure whose message the app shows beside the field named field_name."""

    field_name: ClassVar[str]

    def __init__(self) -> None:
        self.fields = {self.field_name: self.message}


class InvalidFieldsError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_fields"

    def __init__(self, fields: dict[str, str]) -> None:
        self.fields = fields
        self.message = next(iter(fields.values()))


class RequestTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "request_too_large"
    message = "That's more than Stayline can take at once. Send it in smaller parts."


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    message = "Stayline is unavailable right now. Try again in a moment."


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument that lists error_types in the OpenAPI file."""
    types_by_status: dict[int, list[type[ApiError]]] = defaultdict(list)
    for error_type in error_types:
        types_by_status[error_type.status_code.value].append(error_type)
    return {
        status_code: {
            "model": types[0].response_model,
            "description": ", ".join(error_type.code for error_type in types),
        }
        for status_code, types in types_by_status.items()
    }
