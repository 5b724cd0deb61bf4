from fastapi import APIRouter, Response

from stayline.auth.dependencies import AUTHORIZATION_ERRORS, CurrentUser
from stayline.clients.errors import ClientNotFoundError
from stayline.database import DatabaseSession
from stayline.day_counts import TaxYear
from stayline.errors import describe_errors
from stayline.exports.attachments import build_attachment, describe_attachment
from stayline.exports.schemas import ClientIdQuery
from stayline.exports.service import load_year_record
from stayline.reports.worker import render_report_in_worker

PDF_MEDIA_TYPE = "application/pdf"
# At 4 bytes a character, the file name stays under the 255 bytes that file systems allow.
MAX_FILE_NAME_PERSON_LENGTH = 50

router = APIRouter(
    prefix="/export",
    tags=["exports"],
    default_response_class=Response,
    responses=describe_errors(*AUTHORIZATION_ERRORS, ClientNotFoundError),
)


@router.get("/{year}.pdf", responses=describe_attachment(PDF_MEDIA_TYPE))
async def export_residency_report(
    year: TaxYear, caller: CurrentUser, session: DatabaseSession, client_id: ClientIdQuery = None
) -> Response:
    record = await load_year_record(session, caller=caller, client_id=client_id, year=year)
    person_name = record.display_name[:MAX_FILE_NAME_PERSON_LENGTH]
    return build_attachment(
        await render_report_in_worker(record),
        media_type=PDF_MEDIA_TYPE,
        file_name=f"residency_report_{person_name}_{record.year}.pdf",
    )
