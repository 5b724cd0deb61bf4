from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from stayline.accounts.models import User
from stayline.sharing.errors import LinkNotFoundError
from stayline.sharing.models import Link, LinkStatus

MAX_ACTIVE_CLIENTS = 200


def is_link_of(user: User) -> ColumnElement[bool]:
    return or_(Link.professional_id == user.id, Link.traveler_id == user.id)


def select_active_links() -> Select[Link]:
    return (
        select(Link)
        .where(Link.status == LinkStatus.ACTIVE)
        .options(joinedload(Link.professional), joinedload(Link.traveler))
    )


async def list_active_links(session: AsyncSession, user: User) -> Sequence[Link]:
    query = select_active_links().where(is_link_of(user)).order_by(Link.created_at.desc())
    return (await session.scalars(query)).all()


async def find_active_link(
    session: AsyncSession, *, professional_id: UUID, traveler_email: str
) -> Link | None:
    query = select_active_links().where(
        Link.professional_id == professional_id, Link.traveler.has(email=traveler_email)
    )
    return (await session.scalars(query)).one_or_none()


async def has_active_link(session: AsyncSession, user: User) -> bool:
    query = select(exists().where(is_link_of(user), Link.status == LinkStatus.ACTIVE))
    return (await session.scalars(query)).one()


async def is_client_limit_reached(session: AsyncSession, professional_id: UUID) -> bool:
    query = select(func.count()).where(
        Link.professional_id == professional_id, Link.status == LinkStatus.ACTIVE
    )
    return (await session.scalars(query)).one() >= MAX_ACTIVE_CLIENTS


async def remove_link(session: AsyncSession, user: User, link_id: UUID) -> None:
    removed_id = await session.scalar(
        update(Link)
        .where(Link.id == link_id, is_link_of(user))
        .values(status=LinkStatus.REMOVED)
        .returning(Link.id)
    )
    if removed_id is None:
        raise LinkNotFoundError
    await session.commit()


async def remove_all_links(session: AsyncSession, user: User) -> None:
    """Remove the links of user on either side. The caller commits."""
    await session.execute(update(Link).where(is_link_of(user)).values(status=LinkStatus.REMOVED))
