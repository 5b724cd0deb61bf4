from fastapi import APIRouter

from stayline.errors import InvalidFieldsError, describe_errors
from stayline.health.router import router as health_router

api_router = APIRouter(responses=describe_errors(InvalidFieldsError))
api_router.include_router(health_router)
