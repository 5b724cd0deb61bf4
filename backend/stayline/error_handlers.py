from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from stayline.errors import ApiError, ErrorResponse, InvalidFieldsError


def build_error_response(error: ApiError) -> JSONResponse:
    content = error.build_body().model_dump(mode="json", by_alias=True)
    return JSONResponse(content, error.status_code, error.headers)


def get_field_name(validation_error: Mapping[str, Any]) -> str:
    """Return "trips.0.state" for the location ("body", "trips", 0, "state")."""
    source, *path = validation_error["loc"]
    field_name = ".".join(str(segment) for segment in path) or str(source)
    # An unknown field's name is user input and can hold a lone surrogate.
    return field_name.encode(errors="replace").decode()


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields = {
            get_field_name(detail): detail["msg"].removeprefix("Value error, ")
            for detail in error.errors()
        }
        return build_error_response(InvalidFieldsError(fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
