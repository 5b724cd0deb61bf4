from sqlalchemy import select

from stayline.mail.models import OutboxMail
from stayline.mail.outbox import enqueue_mail


def enqueue_test_mail(session, account, **overrides):
    defaults = {
        "to": "sam@example.com",
        "subject": "Time to log your trips",
        "template_name": "reminder",
        "context": {"state_counts": [], "deep_link": "app://trip/new", "page_url": "/page"},
    }
    enqueue_mail(session, user_id=account.user.id, **(defaults | overrides))


async def insert_mail(session, account, **overrides):
    enqueue_test_mail(session, account, **overrides)
    await session.commit()


async def list_queued_recipients(session):
    return list(await session.scalars(select(OutboxMail.recipient)))
