from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Response

from stayline.accounts.errors import EmailTakenError
from stayline.auth import service
from stayline.auth.dependencies import AUTHENTICATION_ERRORS, CurrentUser
from stayline.auth.errors import CodeExpiredError, InvalidCodeError, InvalidCredentialsError
from stayline.auth.refresh_sessions import revoke_refresh_session, rotate_tokens
from stayline.auth.schemas import (
    EmailConfirmation,
    LoginRequest,
    LogoutRequest,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshRequest,
    SignInResponse,
    SignUpRequest,
    TokenPair,
)
from stayline.config import AppConfig
from stayline.database import AppSessionFactory, DatabaseSession
from stayline.errors import describe_errors
from stayline.rate_limits.dependencies import ClientAddress
from stayline.rate_limits.errors import RateLimitedError

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/signup",
    status_code=HTTPStatus.CREATED,
    responses=describe_errors(EmailTakenError, RateLimitedError),
)
async def sign_up(
    body: SignUpRequest, client_address: ClientAddress, config: AppConfig, session: DatabaseSession
) -> SignInResponse:
    return await service.sign_up(session, config, body, client_address)


@router.post("/login", responses=describe_errors(InvalidCredentialsError, RateLimitedError))
async def log_in(
    body: LoginRequest, client_address: ClientAddress, config: AppConfig, session: DatabaseSession
) -> SignInResponse:
    return await service.log_in(session, config, body, client_address)


@router.post("/refresh", responses=describe_errors(*AUTHENTICATION_ERRORS))
async def refresh_tokens(
    body: RefreshRequest, config: AppConfig, session: DatabaseSession
) -> TokenPair:
    return await rotate_tokens(session, config, body)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(body: LogoutRequest, session: DatabaseSession) -> None:
    await revoke_refresh_session(session, body.refresh_token)


@router.post(
    "/email-verification",
    status_code=HTTPStatus.ACCEPTED,
    response_class=Response,
    responses=describe_errors(*AUTHENTICATION_ERRORS, RateLimitedError),
)
async def request_email_verification(user: CurrentUser, session: DatabaseSession) -> None:
    await service.request_email_verification(session, user)


@router.post(
    "/email-verification/confirm",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(*AUTHENTICATION_ERRORS, InvalidCodeError, CodeExpiredError),
)
async def confirm_email(
    body: EmailConfirmation, user: CurrentUser, session: DatabaseSession
) -> None:
    await service.confirm_email(session, user, body.code)


@router.post(
    "/password-reset",
    status_code=HTTPStatus.ACCEPTED,
    response_class=Response,
    responses=describe_errors(RateLimitedError),
)
async def request_password_reset(
    body: PasswordResetRequest,
    background_tasks: BackgroundTasks,
    session: DatabaseSession,
    session_factory: AppSessionFactory,
) -> None:
    await service.record_reset_request(session, body.email)
    # Runs after the response, whose timing would otherwise reveal that the account exists.
    background_tasks.add_task(service.issue_reset_code, session_factory, body.email)


@router.post(
    "/password-reset/confirm",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(InvalidCodeError, CodeExpiredError),
)
async def confirm_password_reset(
    body: PasswordResetConfirmation, config: AppConfig, session: DatabaseSession
) -> None:
    await service.confirm_password_reset(session, config, body)
