from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from stayline.accounts.models import Role
from stayline.auth.passwords import NewPassword, Password
from stayline.schemas import EmailAddress, RequestSchema, ResponseSchema, StorableText

MAX_DISPLAY_NAME_LENGTH = 100

DisplayName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH),
    StorableText,
]


class UserResponse(ResponseSchema):
    id: UUID
    email: str
    display_name: str
    role: Role
    email_verified_at: datetime | None
    created_at: datetime


class AccountUpdate(RequestSchema):
    """An absent or null field keeps its value."""

    display_name: DisplayName | None = None
    role: Role | None = None
    email: EmailAddress | None = None


class PasswordChange(RequestSchema):
    current_password: Password
    new_password: NewPassword
