"""The professional's side of an invite: create, resend and revoke."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.models import Role, User
from stayline.accounts.queries import lock_users
from stayline.auth.roles import check_role
from stayline.clock import get_utc_now
from stayline.codes import generate_code
from stayline.config import Config
from stayline.errors import InvalidFieldsError
from stayline.mail.outbox import enqueue_mail
from stayline.pages.urls import INVITE_DEEP_LINK, INVITE_PAGE_PATH
from stayline.rate_limits.service import RateLimit, record_attempt
from stayline.sharing.errors import (
    AlreadyClientError,
    AlreadyInvitedError,
    ClientLimitReachedError,
    EmailNotVerifiedError,
    PendingInviteNotFoundError,
)
from stayline.sharing.links import MAX_ACTIVE_CLIENTS, find_active_link, is_client_limit_reached
from stayline.sharing.models import Invite, InviteStatus
from stayline.sharing.pending_invites import select_pending_invites

INVITE_LIFETIME = timedelta(days=14)
DAILY_INVITE_LIMIT = RateLimit(
    name="invites",
    max_attempts=250,
    window=timedelta(days=1),
    reason="You've reached the daily limit for invites.",
)
RECIPIENT_INVITE_LIMIT = RateLimit(
    name="invites_per_recipient",
    max_attempts=5,
    window=timedelta(days=1),
    reason="You've sent several invites to this address.",
)


async def create_invite(
    session: AsyncSession, config: Config, professional: User, email: str
) -> Invite:
    await lock_users(session, professional)
    check_role(professional, Role.PROFESSIONAL)
    await check_can_invite(session, professional, email)
    invite = Invite(professional=professional, email=email, code=generate_code())
    await send_invite(session, config, invite)
    session.add(invite)
    await session.commit()
    return invite


async def resend_invite(
    session: AsyncSession, config: Config, professional: User, invite_id: UUID
) -> Invite:
    await lock_users(session, professional)
    check_role(professional, Role.PROFESSIONAL)
    query = select_pending_invites(professional).where(Invite.id == invite_id)
    invite = await session.scalar(query)
    if invite is None:
        raise PendingInviteNotFoundError
    await send_invite(session, config, invite)
    await session.commit()
    return invite


async def revoke_invite(session: AsyncSession, professional: User, invite_id: UUID) -> None:
    revoked_id = await session.scalar(
        update(Invite)
        .where(
            Invite.id == invite_id,
            Invite.professional_id == professional.id,
            Invite.status.in_([InviteStatus.PENDING, InviteStatus.REVOKED]),
        )
        .values(status=InviteStatus.REVOKED)
        .returning(Invite.id)
    )
    if revoked_id is None:
        raise PendingInviteNotFoundError
    await session.commit()


async def check_can_invite(session: AsyncSession, professional: User, email: str) -> None:
    if professional.email_verified_at is None:
        raise EmailNotVerifiedError
    if email == professional.email:
        raise InvalidFieldsError({"email": "This is your own address. Enter your client's."})
    if await find_active_link(session, professional_id=professional.id, traveler_email=email):
        raise AlreadyClientError
    if await session.scalar(select_pending_invites(professional).where(Invite.email == email)):
        raise AlreadyInvitedError
    if await is_client_limit_reached(session, professional.id):
        raise ClientLimitReachedError(
            f"You've reached the limit of {MAX_ACTIVE_CLIENTS} clients. "
            "Remove a client to invite another."
        )


async def send_invite(session: AsyncSession, config: Config, invite: Invite) -> None:
    """Count the mail against the rate limits, restart the invite's lifetime and queue the mail."""
    professional = invite.professional
    await record_attempt(session, DAILY_INVITE_LIMIT, str(professional.id))
    await record_attempt(session, RECIPIENT_INVITE_LIMIT, f"{professional.id}:{invite.email}")
    invite.expires_at = get_utc_now() + INVITE_LIFETIME
    enqueue_mail(
        session,
        user_id=professional.id,
        to=invite.email,
        subject=f"{professional.display_name} invited you to Stayline",
        template_name="invite",
        context={
            "professional_name": professional.display_name,
            "professional_email": professional.email,
            "email": invite.email,
            "code": invite.code,
            "deep_link": INVITE_DEEP_LINK.format(code=invite.code),
            "page_url": config.public_url + INVITE_PAGE_PATH.format(code=invite.code),
            "lifetime_days": INVITE_LIFETIME.days,
        },
    )
