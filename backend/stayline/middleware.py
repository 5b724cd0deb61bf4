"""Pure ASGI middleware, which avoids the extra task per request of BaseHTTPMiddleware."""

from fastapi import FastAPI
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from stayline.error_handlers import build_error_response
from stayline.errors import RequestTooLargeError

MAX_BODY_BYTES = 2 * 1024 * 1024
SECURITY_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}


class BodyLimitMiddleware:
    """Refuses a body over MAX_BODY_BYTES. Starlette's own limit responds in plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and get_content_length(scope) > MAX_BODY_BYTES:
            response = build_error_response(RequestTooLargeError())
            await response(scope, receive, send)
            return

        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > MAX_BODY_BYTES:
                # FastAPI reports any other exception type as an unparsable body.
                raise HTTPException(RequestTooLargeError.status_code)
            return message

        await self.app(scope, receive_within_limit, send)


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(SECURITY_HEADERS)
            await send(message)

        await self.app(scope, receive, send_with_headers)


def get_content_length(scope: Scope) -> int:
    """Return the declared body size, or 0 for a chunked or absent body."""
    content_length = Headers(scope=scope).get("Content-Length", "")
    return int(content_length) if content_length.isdecimal() else 0


def register_middleware(app: FastAPI) -> None:
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(SecurityHeadersMiddleware)
