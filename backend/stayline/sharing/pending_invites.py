from collections.abc import Sequence

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from stayline.accounts.models import Role, User
from stayline.clock import get_utc_now
from stayline.sharing.models import Invite, InviteStatus


def select_pending_invites(user: User) -> Select[Invite]:
    """Select the unexpired invites that a professional sent or that a traveler received."""
    is_professional = user.role is Role.PROFESSIONAL
    return (
        select(Invite)
        .where(
            Invite.professional_id == user.id if is_professional else Invite.email == user.email,
            Invite.status == InviteStatus.PENDING,
            Invite.expires_at > get_utc_now(),
        )
        .options(joinedload(Invite.professional))
    )


async def list_pending_invites(session: AsyncSession, user: User) -> Sequence[Invite]:
    # An unconfirmed address may belong to someone else, and the list contains the codes.
    if user.email_verified_at is None:
        return []
    query = select_pending_invites(user).order_by(Invite.created_at.desc())
    return (await session.scalars(query)).all()
