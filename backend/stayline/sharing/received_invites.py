"""The traveler's side of an invite: accept and decline."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from stayline.accounts.models import Role, User
from stayline.accounts.queries import lock_users
from stayline.auth.roles import check_role
from stayline.clock import get_utc_now
from stayline.rate_limits.service import RateLimit, check_rate_limit, record_attempt
from stayline.sharing.errors import (
    ClientLimitReachedError,
    InviteEmailMismatchError,
    InviteExpiredError,
    InviteNotFoundError,
    InviteRevokedError,
    InviteUsedError,
)
from stayline.sharing.links import find_active_link, is_client_limit_reached
from stayline.sharing.models import Invite, InviteStatus, Link

WRONG_CODE_LIMIT = RateLimit(
    name="wrong_invite_codes",
    max_attempts=10,
    window=timedelta(minutes=15),
    reason="Too many wrong codes.",
)


async def accept_invite(session: AsyncSession, traveler: User, code: str) -> Link:
    invite = await get_received_invite(session, traveler, code)
    # The professional's row lock serializes the client count, and both locks exclude role changes.
    await lock_users(session, traveler, invite.professional_id)
    check_role(traveler, Role.TRAVELER)
    invite = await lock_invite(session, invite.id)
    link = await find_active_link(
        session, professional_id=invite.professional_id, traveler_email=traveler.email
    )
    if link is not None and invite.status is InviteStatus.ACCEPTED:
        return link
    check_invite_is_pending(invite)
    link = link or await create_link(session, invite.professional, traveler)
    invite.status = InviteStatus.ACCEPTED
    await session.commit()
    return link


async def decline_invite(session: AsyncSession, traveler: User, code: str) -> None:
    invite = await get_received_invite(session, traveler, code)
    invite = await lock_invite(session, invite.id)
    if invite.status is InviteStatus.DECLINED:
        return
    check_invite_is_pending(invite)
    invite.status = InviteStatus.DECLINED
    await session.commit()


async def get_received_invite(session: AsyncSession, traveler: User, code: str) -> Invite:
    """Return the invite with code that was sent to traveler, or count a wrong code and raise."""
    await check_rate_limit(session, WRONG_CODE_LIMIT, str(traveler.id))
    invite = await session.scalar(select(Invite).where(Invite.code == code))
    if invite is not None and invite.email == traveler.email:
        return invite
    await record_attempt(session, WRONG_CODE_LIMIT, str(traveler.id))
    await session.commit()
    raise InviteNotFoundError if invite is None else InviteEmailMismatchError


async def lock_invite(session: AsyncSession, invite_id: UUID) -> Invite:
    invite = await session.scalar(
        select(Invite)
        .where(Invite.id == invite_id)
        .options(joinedload(Invite.professional))
        .with_for_update(of=Invite)
        .execution_options(populate_existing=True)
    )
    if invite is None:
        raise InviteNotFoundError
    return invite


def check_invite_is_pending(invite: Invite) -> None:
    if invite.status in (InviteStatus.ACCEPTED, InviteStatus.DECLINED):
        raise InviteUsedError
    if invite.status is InviteStatus.REVOKED or invite.professional.role is not Role.PROFESSIONAL:
        raise InviteRevokedError
    if invite.expires_at <= get_utc_now():
        raise InviteExpiredError


async def create_link(session: AsyncSession, professional: User, traveler: User) -> Link:
    if await is_client_limit_reached(session, professional.id):
        raise ClientLimitReachedError(
            "This tax professional can't add more clients right now. Let them know, then try again."
        )
    link = Link(professional=professional, traveler=traveler)
    session.add(link)
    return link
