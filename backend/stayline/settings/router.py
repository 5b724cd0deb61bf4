from fastapi import APIRouter

from stayline.auth.dependencies import (
    AUTHENTICATION_ERRORS,
    AUTHORIZATION_ERRORS,
    CurrentTraveler,
    CurrentUser,
)
from stayline.database import DatabaseSession
from stayline.errors import describe_errors
from stayline.settings import service
from stayline.settings.schemas import SettingsResponse, SettingsUpdate, ThresholdList

router = APIRouter(tags=["settings"], responses=describe_errors(*AUTHENTICATION_ERRORS))


@router.get("/settings")
async def get_settings(user: CurrentUser, session: DatabaseSession) -> SettingsResponse:
    return SettingsResponse.model_validate(await service.get_settings(session, user.id))


@router.put("/settings")
async def update_settings(
    body: SettingsUpdate, user: CurrentUser, session: DatabaseSession
) -> SettingsResponse:
    return SettingsResponse.model_validate(await service.update_settings(session, user.id, body))


@router.get("/thresholds", responses=describe_errors(*AUTHORIZATION_ERRORS))
async def list_thresholds(traveler: CurrentTraveler, session: DatabaseSession) -> ThresholdList:
    return ThresholdList(thresholds=await service.list_thresholds(session, traveler.id))


@router.put("/thresholds", responses=describe_errors(*AUTHORIZATION_ERRORS))
async def update_thresholds(
    body: ThresholdList, traveler: CurrentTraveler, session: DatabaseSession
) -> ThresholdList:
    await service.upsert_thresholds(session, traveler.id, body.thresholds)
    return ThresholdList(thresholds=await service.list_thresholds(session, traveler.id))
