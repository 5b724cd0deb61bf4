"""Routes for the preview's control panel and the end-to-end tests."""

from http import HTTPStatus

from fastapi import APIRouter, Request

from dev.logins import DEV_LOGINS, DevLogin
from dev.recording_mailer import RecordingMailer
from dev.reminders import run_reminder_job
from stayline.config import AppConfig
from stayline.database import AppSessionFactory
from stayline.schemas import EmailAddress, RequestSchema, ResponseSchema

router = APIRouter(prefix="/dev")


class MailResponse(ResponseSchema):
    to: str
    subject: str
    text: str
    html: str


class ReminderRequest(RequestSchema):
    email: EmailAddress


@router.get("/mail")
async def list_mails(request: Request, to: str | None = None) -> list[MailResponse]:
    mailer: RecordingMailer = request.app.state.recording_mailer
    return [
        MailResponse.model_validate(mail)
        for mail in mailer.sent_mails
        if to is None or mail.to == to.lower()
    ]


@router.get("/logins")
async def list_logins() -> list[DevLogin]:
    return DEV_LOGINS


@router.post("/reminders", status_code=HTTPStatus.ACCEPTED)
async def trigger_reminder(
    body: ReminderRequest, session_factory: AppSessionFactory, config: AppConfig
) -> None:
    await run_reminder_job(session_factory, config, body.email)
