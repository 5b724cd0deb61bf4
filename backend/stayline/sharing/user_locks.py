from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.models import User
from stayline.auth.errors import AccountDeletedError, WrongRoleError


async def lock_users(session: AsyncSession, caller: User, *other_ids: UUID) -> None:
    """Lock and reload the users, and raise if caller was deleted or changed role meanwhile.

    Rows are locked in id order, and before any invite row, to prevent deadlocks.
    """
    authorized_role = caller.role
    users = await session.scalars(
        select(User)
        .where(User.id.in_([caller.id, *other_ids]))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if caller not in users.all():
        raise AccountDeletedError
    if caller.role is not authorized_role:
        raise WrongRoleError
