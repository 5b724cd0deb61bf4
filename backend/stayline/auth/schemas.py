from typing import Annotated

from pydantic import Field

from stayline.accounts.models import Role
from stayline.accounts.schemas import DisplayName, UserResponse
from stayline.auth.passwords import NewPassword, Password
from stayline.codes import TypedCode
from stayline.schemas import EmailAddress, RequestSchema, ResponseSchema, StorableText

OpaqueToken = Annotated[str, Field(min_length=1, max_length=512), StorableText]


class SignUpRequest(RequestSchema):
    email: EmailAddress
    password: NewPassword
    display_name: DisplayName
    role: Role
    time_zone: str | None = Field(default=None, description="An unknown IANA name is ignored.")


class LoginRequest(RequestSchema):
    email: EmailAddress
    password: Password


class RefreshRequest(RequestSchema):
    refresh_token: OpaqueToken
    idempotency_key: OpaqueToken | None = None


class LogoutRequest(RequestSchema):
    refresh_token: OpaqueToken


class EmailConfirmation(RequestSchema):
    code: TypedCode


class PasswordResetRequest(RequestSchema):
    email: EmailAddress


class PasswordResetConfirmation(RequestSchema):
    email: EmailAddress
    code: TypedCode
    password: NewPassword


class TokenPair(ResponseSchema):
    access_token: str
    refresh_token: str


class SignInResponse(TokenPair):
    user: UserResponse
