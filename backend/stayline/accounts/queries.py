from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.errors import EmailTakenError
from stayline.accounts.models import User
from stayline.auth.errors import AccountDeletedError
from stayline.sharing.models import Link, LinkStatus


async def find_and_lock_user(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> User | None:
    """Lock the matching row until the transaction ends, and return its current values."""
    result = await session.scalars(
        select(User)
        .where(*conditions)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return result.one_or_none()


async def lock_user(session: AsyncSession, user: User) -> None:
    """Lock the row of user and reload its attributes, or raise AccountDeletedError."""
    if await find_and_lock_user(session, User.id == user.id) is None:
        raise AccountDeletedError


async def flush_unique_email(session: AsyncSession) -> None:
    """Write the pending new or changed user, or raise EmailTakenError."""
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error


def build_active_link_filter(user_id: UUID) -> ColumnElement[bool]:
    return and_(
        Link.status == LinkStatus.ACTIVE,
        or_(Link.traveler_id == user_id, Link.professional_id == user_id),
    )
