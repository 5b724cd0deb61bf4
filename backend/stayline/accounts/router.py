from http import HTTPStatus

from fastapi import APIRouter

from stayline.accounts import service
from stayline.accounts.errors import (
    AccountHasLinksError,
    EmailAlreadyVerifiedError,
    EmailTakenError,
    WrongPasswordError,
)
from stayline.accounts.schemas import AccountUpdate, PasswordChange, UserResponse
from stayline.auth.dependencies import AUTHENTICATION_ERRORS, CurrentClaims, CurrentUser
from stayline.config import AppConfig
from stayline.database import DatabaseSession
from stayline.errors import describe_errors
from stayline.rate_limits.errors import RateLimitedError

router = APIRouter(
    prefix="/account", tags=["account"], responses=describe_errors(*AUTHENTICATION_ERRORS)
)


@router.get("")
async def get_account(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)


@router.patch(
    "",
    responses=describe_errors(
        AccountHasLinksError, EmailTakenError, EmailAlreadyVerifiedError, RateLimitedError
    ),
)
async def update_account(
    body: AccountUpdate, user: CurrentUser, session: DatabaseSession
) -> UserResponse:
    await service.update_account(session, user, body)
    return UserResponse.model_validate(user)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(user: CurrentUser, session: DatabaseSession) -> None:
    await service.delete_account(session, user)


@router.put(
    "/password",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(WrongPasswordError, RateLimitedError),
)
async def change_password(
    body: PasswordChange,
    user: CurrentUser,
    claims: CurrentClaims,
    config: AppConfig,
    session: DatabaseSession,
) -> None:
    await service.change_password(session, config, user, body, claims.refresh_session_id)
