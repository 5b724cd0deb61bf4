from datetime import datetime
from uuid import UUID

from stayline.codes import TypedCode
from stayline.schemas import EmailAddress, RequestSchema, ResponseSchema
from stayline.sharing.models import InviteStatus, LinkStatus


class CreateInviteRequest(RequestSchema):
    email: EmailAddress


class InviteCodeRequest(RequestSchema):
    code: TypedCode


class UserSummary(ResponseSchema):
    id: UUID
    display_name: str
    email: str


class InviteResponse(ResponseSchema):
    id: UUID
    email: str
    code: str
    status: InviteStatus
    created_at: datetime
    expires_at: datetime
    professional: UserSummary


class InviteList(ResponseSchema):
    invites: list[InviteResponse]


class LinkResponse(ResponseSchema):
    id: UUID
    status: LinkStatus
    created_at: datetime
    professional: UserSummary
    traveler: UserSummary


class LinkList(ResponseSchema):
    links: list[LinkResponse]
