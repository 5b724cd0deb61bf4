from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from stayline.abroad_periods import service
from stayline.abroad_periods.schemas import AbroadPeriodList, AbroadPeriodResponse
from stayline.auth.dependencies import AUTHORIZATION_ERRORS, CurrentTraveler
from stayline.database import DatabaseSession
from stayline.errors import describe_errors
from stayline.trips.fields import DateRange, RecordId

router = APIRouter(
    prefix="/abroad-periods",
    tags=["abroad periods"],
    responses=describe_errors(*AUTHORIZATION_ERRORS),
)


@router.get("")
async def list_abroad_periods(
    traveler: CurrentTraveler, session: DatabaseSession
) -> AbroadPeriodList:
    return AbroadPeriodList(abroad_periods=await service.list_abroad_periods(session, traveler.id))


@router.put("/{id}")
async def upsert_abroad_period(
    period_id: Annotated[RecordId, Path(alias="id")],
    body: DateRange,
    traveler: CurrentTraveler,
    session: DatabaseSession,
) -> AbroadPeriodResponse:
    return await service.upsert_abroad_period(session, traveler.id, period_id, body)


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_abroad_period(
    period_id: Annotated[RecordId, Path(alias="id")],
    traveler: CurrentTraveler,
    session: DatabaseSession,
) -> None:
    await service.delete_abroad_period(session, traveler.id, period_id)
