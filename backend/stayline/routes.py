from fastapi import APIRouter

from stayline.abroad_periods.router import router as abroad_periods_router
from stayline.accounts.router import router as accounts_router
from stayline.auth.router import router as auth_router
from stayline.clients.router import router as clients_router
from stayline.errors import (
    InvalidFieldsError,
    RequestTooLargeError,
    ServiceUnavailableError,
    describe_errors,
)
from stayline.exports.router import router as exports_router
from stayline.health.router import router as health_router
from stayline.location_days.router import router as location_days_router
from stayline.pages.router import router as pages_router
from stayline.reports.router import router as reports_router
from stayline.settings.router import router as settings_router
from stayline.sharing.router import router as sharing_router
from stayline.trips.router import router as trips_router

api_router = APIRouter(
    responses=describe_errors(RequestTooLargeError, InvalidFieldsError, ServiceUnavailableError)
)
api_router.include_router(auth_router)
api_router.include_router(accounts_router)
api_router.include_router(health_router)
api_router.include_router(trips_router)
api_router.include_router(settings_router)
api_router.include_router(location_days_router)
api_router.include_router(abroad_periods_router)
api_router.include_router(sharing_router)
api_router.include_router(clients_router)
api_router.include_router(exports_router)
api_router.include_router(reports_router)
api_router.include_router(pages_router)
