from uuid import UUID

from fastapi import APIRouter

from stayline.auth.dependencies import AUTHORIZATION_ERRORS, CurrentProfessional
from stayline.clients import access, service
from stayline.clients.errors import ClientNotFoundError
from stayline.clients.schemas import ClientDetail, ClientList
from stayline.database import DatabaseSession
from stayline.day_counts import TaxYear
from stayline.errors import describe_errors
from stayline.trips.schemas import TripList
from stayline.trips.service import list_live_trips

router = APIRouter(
    prefix="/clients", tags=["clients"], responses=describe_errors(*AUTHORIZATION_ERRORS)
)


@router.get("")
async def list_clients(
    professional: CurrentProfessional, session: DatabaseSession, year: TaxYear | None = None
) -> ClientList:
    """Most urgent first. The year defaults to the current one in the caller's time zone."""
    if year is None:
        year = await service.get_current_year(session, professional.id)
    clients = await service.list_client_summaries(
        session, professional_id=professional.id, year=year
    )
    return ClientList(clients=clients)


@router.get("/{client_id}", responses=describe_errors(ClientNotFoundError))
async def get_client(
    client_id: UUID, professional: CurrentProfessional, session: DatabaseSession
) -> ClientDetail:
    client = await access.get_client(session, professional_id=professional.id, client_id=client_id)
    return await service.get_client_detail(session, client)


@router.get("/{client_id}/trips", responses=describe_errors(ClientNotFoundError))
async def list_client_trips(
    client_id: UUID, professional: CurrentProfessional, session: DatabaseSession
) -> TripList:
    client = await access.get_client(session, professional_id=professional.id, client_id=client_id)
    return TripList(trips=await list_live_trips(session, client.id))
