from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, exists, select

from stayline.accounts.models import Role, User
from stayline.auth.access_tokens import AccessTokenClaims, decode_access_token
from stayline.auth.errors import AccountDeletedError, InvalidTokenError, WrongRoleError
from stayline.auth.models import RefreshSession
from stayline.auth.roles import check_role
from stayline.config import get_config
from stayline.database import DatabaseSession

AUTHENTICATION_ERRORS = (InvalidTokenError, AccountDeletedError)
AUTHORIZATION_ERRORS = (*AUTHENTICATION_ERRORS, WrongRoleError)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]

HAS_REFRESH_SESSION = exists().where(
    RefreshSession.id == bindparam("refresh_session_id"), RefreshSession.user_id == User.id
)
SELECT_CALLER = select(User, HAS_REFRESH_SESSION).where(User.id == bindparam("user_id"))


async def get_current_claims(request: Request, credentials: BearerCredentials) -> AccessTokenClaims:
    if credentials is None:
        raise InvalidTokenError
    return decode_access_token(await get_config(request), credentials.credentials)


# Proves the signature only. CurrentUser checks expiry and revocation.
CurrentClaims = Annotated[AccessTokenClaims, Depends(get_current_claims)]


class Authenticator:
    """A single dependency, because FastAPI resolves each link of a chain on every request."""

    def __init__(self, required_role: Role | None = None) -> None:
        self.required_role = required_role

    async def __call__(
        self, request: Request, credentials: BearerCredentials, session: DatabaseSession
    ) -> User:
        claims = await get_current_claims(request, credentials)
        parameters = {"user_id": claims.user_id, "refresh_session_id": claims.refresh_session_id}
        row = (await session.execute(SELECT_CALLER, parameters)).one_or_none()
        if row is None:
            raise AccountDeletedError
        user, is_signed_in = row
        if claims.is_expired or not is_signed_in:
            raise InvalidTokenError
        if self.required_role is not None:
            check_role(user, self.required_role)
        return user


CurrentUser = Annotated[User, Depends(Authenticator())]
CurrentTraveler = Annotated[User, Depends(Authenticator(Role.TRAVELER))]
CurrentProfessional = Annotated[User, Depends(Authenticator(Role.PROFESSIONAL))]
