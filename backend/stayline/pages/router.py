import re
from http import HTTPStatus
from typing import Any

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from stayline.codes import CODE_ALPHABET, CODE_LENGTH, normalize_code
from stayline.config import AppConfig
from stayline.database import DatabaseSession
from stayline.pages import urls
from stayline.reminders.unsubscribe import decode_unsubscribe_token, disable_reminders
from stayline.templating import render_template

CODE_PATTERN = re.compile(f"[{CODE_ALPHABET}]{{{CODE_LENGTH}}}")
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}
INVALID_LINK_RESPONSES: dict[int | str, dict[str, Any]] = {
    HTTPStatus.NOT_FOUND.value: {
        "description": "The link is not valid",
        "content": {"text/html": {"schema": {"type": "string"}}},
    }
}

router = APIRouter(tags=["pages"], default_response_class=HTMLResponse)


def render_page(
    template_name: str, status_code: HTTPStatus = HTTPStatus.OK, **context: object
) -> HTMLResponse:
    html = render_template(f"pages/{template_name}.html", context)
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def render_invalid_link_page() -> HTMLResponse:
    return render_page("invalid_link", HTTPStatus.NOT_FOUND)


@router.get(urls.NEW_TRIP_PAGE_PATH)
async def get_new_trip_page() -> HTMLResponse:
    return render_page("open_new_trip", deep_link=urls.NEW_TRIP_DEEP_LINK)


@router.get(urls.INVITE_PAGE_PATH, responses=INVALID_LINK_RESPONSES)
async def get_invite_page(code: str) -> HTMLResponse:
    # The invite is not looked up: this page has no rate limit and would reveal which codes exist.
    code = normalize_code(code)
    if not CODE_PATTERN.fullmatch(code):
        return render_invalid_link_page()
    return render_page("open_invite", code=code, deep_link=urls.INVITE_DEEP_LINK.format(code=code))


@router.get(urls.UNSUBSCRIBE_PAGE_PATH, responses=INVALID_LINK_RESPONSES)
async def get_unsubscribe_page(token: str, config: AppConfig) -> HTMLResponse:
    """Ask for confirmation. Nothing changes, because mail scanners follow links."""
    if decode_unsubscribe_token(config, token) is None:
        return render_invalid_link_page()
    return render_page("unsubscribe")


@router.post(urls.UNSUBSCRIBE_PAGE_PATH, responses=INVALID_LINK_RESPONSES)
async def confirm_unsubscribe(
    token: str, config: AppConfig, session: DatabaseSession
) -> HTMLResponse:
    """Turn weekly reminders off, for the page's form and for RFC 8058 one-click requests."""
    claims = decode_unsubscribe_token(config, token)
    if claims is None:
        return render_invalid_link_page()
    await disable_reminders(session, claims)
    return render_page("unsubscribed")
