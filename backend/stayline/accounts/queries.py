from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.errors import EmailTakenError
from stayline.accounts.models import User
from stayline.auth.errors import AccountDeletedError, InvalidTokenError


def select_users_for_update(*conditions: ColumnElement[bool]) -> Select[User]:
    # Users are locked in id order, and before any invite row, to prevent deadlocks.
    return (
        select(User)
        .where(*conditions)
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def find_and_lock_user(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> User | None:
    """Lock the matching row until the transaction ends, and return its current values."""
    return (await session.scalars(select_users_for_update(*conditions))).one_or_none()


async def lock_users(session: AsyncSession, caller: User, *other_ids: UUID) -> None:
    """Lock and reload the users, and raise if caller lost access after it was authenticated."""
    authenticated_hash = caller.password_hash
    users = await session.scalars(select_users_for_update(User.id.in_([caller.id, *other_ids])))
    if caller not in users.all():
        raise AccountDeletedError
    # A request that waited for the lock during a password reset must not take effect after it.
    if caller.password_hash != authenticated_hash:
        raise InvalidTokenError


async def flush_unique_email(session: AsyncSession) -> None:
    """Write the pending new or changed user, or raise EmailTakenError."""
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailTakenError from error
