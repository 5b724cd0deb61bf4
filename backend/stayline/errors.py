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


class InvalidFieldsError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_fields"

    def __init__(self, fields: dict[str, str]) -> None:
        self.fields = fields
        self.message = next(iter(fields.values()))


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
