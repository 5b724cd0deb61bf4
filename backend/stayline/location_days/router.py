from fastapi import APIRouter

from stayline.auth.dependencies import AUTHORIZATION_ERRORS, CurrentTraveler
from stayline.database import DatabaseSession
from stayline.errors import describe_errors
from stayline.location_days import service
from stayline.location_days.schemas import LocationDayBatch, LocationDayList

router = APIRouter(
    prefix="/location-days",
    tags=["location days"],
    responses=describe_errors(*AUTHORIZATION_ERRORS),
)


@router.get("")
async def list_location_days(
    traveler: CurrentTraveler, session: DatabaseSession
) -> LocationDayList:
    return LocationDayList(location_days=await service.list_location_days(session, traveler.id))


@router.post("")
async def upsert_location_days(
    body: LocationDayBatch, traveler: CurrentTraveler, session: DatabaseSession
) -> LocationDayList:
    """Responds with the stored row for each date and state in the request."""
    location_days = await service.upsert_location_days(session, traveler.id, body.location_days)
    return LocationDayList(location_days=location_days)
