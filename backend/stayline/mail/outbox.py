import asyncio
import logging
from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.clock import get_utc_now
from stayline.database import SessionFactory
from stayline.log_redaction import describe_error
from stayline.mail.mailer import Mail, Mailer, PermanentDeliveryError
from stayline.mail.models import OutboxMail
from stayline.templating import render_template

logger = logging.getLogger(__name__)

INITIAL_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 3600
# The give-up time that RFC 5321, section 4.5.4.1, recommends.
MAX_MAIL_AGE = timedelta(days=5)


def enqueue_mail(
    session: AsyncSession,
    *,
    user_id: UUID,
    to: str,
    subject: str,
    template_name: str,
    context: Mapping[str, object],
    unsubscribe_url: str | None = None,
) -> None:
    """Render templates/mail/<template_name>.txt and .html into the session's transaction.

    The mail is delivered only if the caller commits.
    """
    single_line_subject = " ".join(subject.split())
    template_context = {**context, "unsubscribe_url": unsubscribe_url}
    session.add(
        OutboxMail(
            user_id=user_id,
            recipient=to,
            subject=single_line_subject,
            text=render_template(f"mail/{template_name}.txt", template_context),
            html=render_template(f"mail/{template_name}.html", template_context),
            unsubscribe_url=unsubscribe_url,
            is_bulk=unsubscribe_url is not None,
        )
    )


async def deliver_pending_mail(
    session_factory: SessionFactory, mailer: Mailer, stop_event: asyncio.Event | None = None
) -> None:
    """Attempt each due mail in its own transaction, until none is left or stop_event is set.

    Safe to run in several processes.
    """
    while stop_event is None or not stop_event.is_set():
        async with session_factory.begin() as session:
            outbox_mail = await claim_due_mail(session)
            if outbox_mail is None:
                return
            await attempt_delivery(session, mailer, outbox_mail)


async def claim_due_mail(session: AsyncSession) -> OutboxMail | None:
    result = await session.scalars(
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= get_utc_now())
        .order_by(OutboxMail.is_bulk, OutboxMail.next_attempt_at, OutboxMail.id)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return result.one_or_none()


async def attempt_delivery(session: AsyncSession, mailer: Mailer, outbox_mail: OutboxMail) -> None:
    mail = Mail(
        to=outbox_mail.recipient,
        subject=outbox_mail.subject,
        text=outbox_mail.text,
        html=outbox_mail.html,
        unsubscribe_url=outbox_mail.unsubscribe_url,
    )
    try:
        await mailer.send_mail(mail)
    # An exception that escaped would leave this mail first in the queue, blocking the rest.
    except Exception as error:
        is_expired = get_utc_now() - outbox_mail.created_at >= MAX_MAIL_AGE
        if not is_expired and not isinstance(error, PermanentDeliveryError):
            logger.warning(
                "Outbox mail %d will be retried: %s", outbox_mail.id, describe_error(error)
            )
            schedule_retry(outbox_mail)
            return
        logger.error("Outbox mail %d was dropped: %s", outbox_mail.id, describe_error(error))
    await session.delete(outbox_mail)


def schedule_retry(outbox_mail: OutboxMail) -> None:
    delay_seconds = min(
        INITIAL_RETRY_DELAY_SECONDS * 2**outbox_mail.attempt_count, MAX_RETRY_DELAY_SECONDS
    )
    outbox_mail.attempt_count += 1
    outbox_mail.next_attempt_at = get_utc_now() + timedelta(seconds=delay_seconds)
