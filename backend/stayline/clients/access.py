from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.models import User
from stayline.clients.errors import ClientNotFoundError
from stayline.settings.models import Settings
from stayline.sharing.models import Link, LinkStatus
from stayline.states import StateCode


class Client(NamedTuple):
    id: UUID
    link_id: UUID
    display_name: str
    email: str
    home_state: StateCode | None
    time_zone: str
    warn_margin_days: int


async def list_clients(
    session: AsyncSession, *, professional_id: UUID, client_id: UUID | None = None
) -> list[Client]:
    """Return the travelers whom the professional may read, by name; only client_id if given.

    This is the only access decision. Every client route and export calls it on each request.
    """
    query = (
        select(
            User.id,
            Link.id,
            User.display_name,
            User.email,
            Settings.home_state,
            Settings.time_zone,
            Settings.warn_margin_days,
        )
        .join_from(Link, User, User.id == Link.traveler_id)
        .join(Settings, Settings.owner_id == User.id)
        .where(Link.professional_id == professional_id, Link.status == LinkStatus.ACTIVE)
    )
    if client_id is not None:
        query = query.where(Link.traveler_id == client_id)
    clients = [Client(*row) for row in await session.execute(query)]
    return sorted(clients, key=lambda client: (client.display_name.casefold(), client.email))


async def get_client(session: AsyncSession, *, professional_id: UUID, client_id: UUID) -> Client:
    """Return the actively linked client, or raise ClientNotFoundError."""
    clients = await list_clients(session, professional_id=professional_id, client_id=client_id)
    if not clients:
        raise ClientNotFoundError
    return clients[0]
