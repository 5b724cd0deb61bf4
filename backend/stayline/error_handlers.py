import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from stayline.errors import (
    ApiError,
    ErrorResponse,
    InvalidFieldsError,
    RequestTooLargeError,
    ServiceUnavailableError,
)
from stayline.validation_messages import UNREADABLE_BODY_MESSAGE, build_field_messages

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    content = error.build_body().model_dump(mode="json", by_alias=True)
    return JSONResponse(content, error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(InvalidFieldsError(build_field_messages(error.errors())))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI raises 400 for invalid UTF-8, and for JSON past Python's digit or depth limit.
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return build_error_response(InvalidFieldsError({"body": UNREADABLE_BODY_MESSAGE}))
        if error.status_code == RequestTooLargeError.status_code:
            return build_error_response(RequestTooLargeError())
        body = ErrorResponse(
            code=HTTPStatus(error.status_code).name.lower(),
            message="This isn't available. Update the app and try again.",
        )
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    # SQLAlchemy does not wrap the OSError of a refused or timed out connection attempt.
    @app.exception_handler(OSError)
    @app.exception_handler(DBAPIError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Responding with 503", exc_info=error)
        return build_error_response(ServiceUnavailableError())
