from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from stayline.abroad_periods.service import list_abroad_periods
from stayline.clients.access import Client, list_clients
from stayline.clients.schemas import ClientDetail, ClientSummary
from stayline.clock import get_utc_now
from stayline.day_counts import count_days_by_state
from stayline.residency import ResidencyStatus, StateDayCount
from stayline.settings.service import get_settings, list_thresholds


async def get_current_year(session: AsyncSession, user_id: UUID) -> int:
    settings = await get_settings(session, user_id)
    return get_utc_now().astimezone(ZoneInfo(settings.time_zone)).year


def summarize_client(client: Client, counts: list[StateDayCount]) -> ClientSummary:
    statuses = [count.status for count in counts if count.state is not client.home_state]
    return ClientSummary(
        id=client.id,
        link_id=client.link_id,
        display_name=client.display_name,
        email=client.email,
        home_state=client.home_state,
        home_state_day_count=sum(
            count.day_count for count in counts if count.state is client.home_state
        ),
        trip_count=sum(count.trip_count for count in counts),
        approaching_count=statuses.count(ResidencyStatus.APPROACHING),
        reached_count=statuses.count(ResidencyStatus.REACHED),
    )


async def count_client_days(
    session: AsyncSession, *, professional_id: UUID, year: int
) -> dict[Client, list[StateDayCount]]:
    """Map each of the professional's clients, in name order, to their counts in year."""
    clients = await list_clients(session, professional_id=professional_id)
    client_ids = [client.id for client in clients]
    counts_by_owner = await count_days_by_state(session, owner_ids=client_ids, year=year)
    return {client: counts_by_owner[client.id] for client in clients}


async def list_client_summaries(
    session: AsyncSession, *, professional_id: UUID, year: int
) -> list[ClientSummary]:
    """Return the summaries by most Reached states, then most Approaching states, then name."""
    counts_by_client = await count_client_days(session, professional_id=professional_id, year=year)
    summaries = [summarize_client(client, counts) for client, counts in counts_by_client.items()]
    return sorted(
        summaries, key=lambda summary: (-summary.reached_count, -summary.approaching_count)
    )


async def get_client_detail(session: AsyncSession, client: Client) -> ClientDetail:
    return ClientDetail(
        **client._asdict(),
        thresholds=await list_thresholds(session, client.id),
        abroad_periods=await list_abroad_periods(session, client.id),
    )
