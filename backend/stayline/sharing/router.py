from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from stayline.auth.dependencies import (
    AUTHENTICATION_ERRORS,
    AUTHORIZATION_ERRORS,
    CurrentProfessional,
    CurrentTraveler,
    CurrentUser,
)
from stayline.config import AppConfig
from stayline.database import DatabaseSession
from stayline.errors import describe_errors
from stayline.rate_limits.errors import RateLimitedError
from stayline.sharing import errors, links, pending_invites, received_invites, sent_invites
from stayline.sharing.schemas import (
    CreateInviteRequest,
    InviteCodeRequest,
    InviteList,
    InviteResponse,
    LinkList,
    LinkResponse,
)

INVITE_CODE_ERRORS = (
    *AUTHORIZATION_ERRORS,
    errors.InviteEmailMismatchError,
    errors.InviteNotFoundError,
    errors.InviteExpiredError,
    errors.InviteRevokedError,
    errors.InviteUsedError,
    RateLimitedError,
)

router = APIRouter(tags=["sharing"])


@router.post(
    "/invites",
    status_code=HTTPStatus.CREATED,
    responses=describe_errors(
        *AUTHORIZATION_ERRORS,
        errors.EmailNotVerifiedError,
        errors.AlreadyInvitedError,
        errors.AlreadyClientError,
        errors.ClientLimitReachedError,
        RateLimitedError,
    ),
)
async def create_invite(
    body: CreateInviteRequest,
    professional: CurrentProfessional,
    config: AppConfig,
    session: DatabaseSession,
) -> InviteResponse:
    invite = await sent_invites.create_invite(session, config, professional, body.email)
    return InviteResponse.model_validate(invite)


@router.get("/invites", responses=describe_errors(*AUTHENTICATION_ERRORS))
async def list_invites(user: CurrentUser, session: DatabaseSession) -> InviteList:
    """List pending invites, sent or received, newest first."""
    invites = await pending_invites.list_pending_invites(session, user)
    return InviteList.model_validate({"invites": invites})


@router.post(
    "/invites/accept",
    responses=describe_errors(*INVITE_CODE_ERRORS, errors.ClientLimitReachedError),
)
async def accept_invite(
    body: InviteCodeRequest, traveler: CurrentTraveler, session: DatabaseSession
) -> LinkResponse:
    """Link the traveler to the sender. A replay returns the link for as long as it is active."""
    link = await received_invites.accept_invite(session, traveler, body.code)
    return LinkResponse.model_validate(link)


@router.post(
    "/invites/decline",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(*INVITE_CODE_ERRORS),
)
async def decline_invite(
    body: InviteCodeRequest, traveler: CurrentTraveler, session: DatabaseSession
) -> None:
    await received_invites.decline_invite(session, traveler, body.code)


@router.post(
    "/invites/{invite_id}/resend",
    responses=describe_errors(
        *AUTHORIZATION_ERRORS, errors.PendingInviteNotFoundError, RateLimitedError
    ),
)
async def resend_invite(
    invite_id: UUID, professional: CurrentProfessional, config: AppConfig, session: DatabaseSession
) -> InviteResponse:
    """Mail a pending invite again with the same code, and renew its expiry."""
    invite = await sent_invites.resend_invite(session, config, professional, invite_id)
    return InviteResponse.model_validate(invite)


@router.delete(
    "/invites/{invite_id}",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(*AUTHORIZATION_ERRORS, errors.PendingInviteNotFoundError),
)
async def revoke_invite(
    invite_id: UUID, professional: CurrentProfessional, session: DatabaseSession
) -> None:
    await sent_invites.revoke_invite(session, professional, invite_id)


@router.get("/links", responses=describe_errors(*AUTHENTICATION_ERRORS))
async def list_links(user: CurrentUser, session: DatabaseSession) -> LinkList:
    """List active links, newest first."""
    return LinkList.model_validate({"links": await links.list_active_links(session, user)})


@router.delete(
    "/links/{link_id}",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(*AUTHENTICATION_ERRORS, errors.LinkNotFoundError),
)
async def remove_link(link_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await links.remove_link(session, user, link_id)
