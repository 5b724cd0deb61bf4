from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from stayline.database import DatabaseSession
from stayline.schemas import ResponseSchema

router = APIRouter(tags=["health"])


class HealthResponse(ResponseSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: DatabaseSession) -> HealthResponse:
    await session.execute(select(1))
    return HealthResponse()
