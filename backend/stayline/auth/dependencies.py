from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import exists, select

from stayline.accounts.models import Role, User
from stayline.auth.access_tokens import AccessTokenClaims, decode_access_token
from stayline.auth.errors import AccountDeletedError, InvalidTokenError, WrongRoleError
from stayline.auth.models import RefreshSession
from stayline.auth.roles import check_role
from stayline.config import AppConfig
from stayline.database import DatabaseSession

AUTHENTICATION_ERRORS = (InvalidTokenError, AccountDeletedError)
AUTHORIZATION_ERRORS = (*AUTHENTICATION_ERRORS, WrongRoleError)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_claims(
    credentials: BearerCredentials, config: AppConfig
) -> AccessTokenClaims:
    if credentials is None:
        raise InvalidTokenError
    return decode_access_token(config, credentials.credentials)


# Proves the signature only. CurrentUser checks expiry and revocation.
CurrentClaims = Annotated[AccessTokenClaims, Depends(get_current_claims)]


async def get_current_user(claims: CurrentClaims, session: DatabaseSession) -> User:
    has_refresh_session = exists().where(
        RefreshSession.id == claims.refresh_session_id, RefreshSession.user_id == User.id
    )
    result = await session.execute(
        select(User, has_refresh_session).where(User.id == claims.user_id)
    )
    row = result.one_or_none()
    if row is None:
        raise AccountDeletedError
    user, is_signed_in = row
    if claims.is_expired or not is_signed_in:
        raise InvalidTokenError
    return user


CurrentUser = Annotated[User, Depends(get_current_user)]


async def get_current_traveler(user: CurrentUser) -> User:
    check_role(user, Role.TRAVELER)
    return user


async def get_current_professional(user: CurrentUser) -> User:
    check_role(user, Role.PROFESSIONAL)
    return user


CurrentTraveler = Annotated[User, Depends(get_current_traveler)]
CurrentProfessional = Annotated[User, Depends(get_current_professional)]
