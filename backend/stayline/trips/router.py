from http import HTTPStatus
from typing import Annotated, Any

from fastapi import APIRouter, Path, Query, Response

from stayline.auth.dependencies import AUTHORIZATION_ERRORS, CurrentTraveler
from stayline.database import DatabaseSession
from stayline.errors import ErrorResponse, describe_errors
from stayline.trips import service
from stayline.trips.errors import TripConflictError, TripLimitReachedError, TripNotFoundError
from stayline.trips.fields import MAX_BATCH_SIZE, RecordId
from stayline.trips.schemas import (
    MAX_REVISION,
    TripBatch,
    TripConflictResponse,
    TripCreate,
    TripList,
    TripPage,
    TripResponse,
    TripUpdate,
)

router = APIRouter(
    prefix="/trips", tags=["trips"], responses=describe_errors(*AUTHORIZATION_ERRORS)
)

# The two errors share a status code but have different bodies.
SAVE_ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    409: {
        "model": TripConflictResponse | ErrorResponse,
        "description": f"{TripConflictError.code}, {TripLimitReachedError.code}",
    }
}


@router.get("")
async def list_trips(
    traveler: CurrentTraveler,
    session: DatabaseSession,
    since: Annotated[int, Query(ge=0, le=MAX_REVISION)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_BATCH_SIZE)] = MAX_BATCH_SIZE,
) -> TripPage:
    return await service.list_changed_trips(session, traveler.id, since=since, limit=limit)


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    responses={
        200: {"model": TripResponse, "description": "An identical replay"},
        **SAVE_ERROR_RESPONSES,
    },
)
async def create_trip(
    body: TripCreate, traveler: CurrentTraveler, session: DatabaseSession, response: Response
) -> TripResponse:
    result = await service.create_trips(session, traveler.id, [body])
    if result.is_replay:
        response.status_code = HTTPStatus.OK
    return result.trips[0]


@router.post("/batch", responses=SAVE_ERROR_RESPONSES)
async def create_trip_batch(
    body: TripBatch, traveler: CurrentTraveler, session: DatabaseSession
) -> TripList:
    result = await service.create_trips(session, traveler.id, body.trips)
    return TripList(trips=result.trips)


@router.put("/{id}", responses=describe_errors(TripNotFoundError) | SAVE_ERROR_RESPONSES)
async def update_trip(
    trip_id: Annotated[RecordId, Path(alias="id")],
    body: TripUpdate,
    traveler: CurrentTraveler,
    session: DatabaseSession,
) -> TripResponse:
    return await service.update_trip(session, traveler.id, trip_id, body)


@router.delete("/{id}", responses=describe_errors(TripNotFoundError, TripConflictError))
async def delete_trip(
    trip_id: Annotated[RecordId, Path(alias="id")],
    traveler: CurrentTraveler,
    session: DatabaseSession,
    base_revision: Annotated[int | None, Query(alias="baseRevision", ge=0, le=MAX_REVISION)] = None,
) -> TripResponse:
    return await service.delete_trip(session, traveler.id, trip_id, base_revision)
