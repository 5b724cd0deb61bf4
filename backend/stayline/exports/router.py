from anyio import to_thread
from fastapi import APIRouter, Response

from stayline.auth.dependencies import AUTHORIZATION_ERRORS, CurrentProfessional, CurrentUser
from stayline.clients.errors import ClientNotFoundError
from stayline.clients.service import count_client_days
from stayline.database import DatabaseSession
from stayline.day_counts import TaxYear
from stayline.errors import describe_errors
from stayline.exports.attachments import build_attachment, describe_attachment
from stayline.exports.csv_files import build_clients_csv, build_trips_csv
from stayline.exports.schemas import ClientIdQuery
from stayline.exports.service import load_year_record

CSV_MEDIA_TYPE = "text/csv"

router = APIRouter(
    prefix="/export",
    tags=["exports"],
    default_response_class=Response,
    responses=describe_attachment(CSV_MEDIA_TYPE) | describe_errors(*AUTHORIZATION_ERRORS),
)


@router.get("/{year}.csv", responses=describe_errors(ClientNotFoundError))
async def export_trips_csv(
    year: TaxYear, caller: CurrentUser, session: DatabaseSession, client_id: ClientIdQuery = None
) -> Response:
    record = await load_year_record(session, caller=caller, client_id=client_id, year=year)
    content = await to_thread.run_sync(build_trips_csv, record)
    return build_attachment(
        content, media_type=CSV_MEDIA_TYPE, file_name=f"trips_{record.year}.csv"
    )


@router.get("/clients/{year}.csv")
async def export_clients_csv(
    year: TaxYear, professional: CurrentProfessional, session: DatabaseSession
) -> Response:
    counts_by_client = await count_client_days(session, professional_id=professional.id, year=year)
    return build_attachment(
        build_clients_csv(counts_by_client),
        media_type=CSV_MEDIA_TYPE,
        file_name=f"clients_{year}.csv",
    )
