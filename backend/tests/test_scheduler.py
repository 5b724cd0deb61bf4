import asyncio
from types import SimpleNamespace

from stayline.app import create_app
from tests.mail.builders import insert_mail


async def test_a_running_app_delivers_queued_mail(config, session, traveler):
    sent_mails = asyncio.Queue()
    app = create_app(config, SimpleNamespace(send_mail=sent_mails.put))
    await insert_mail(session, traveler, subject="Your code")

    async with app.router.lifespan_context(app):
        mail = await asyncio.wait_for(sent_mails.get(), timeout=30)

    assert mail.subject == "Your code"
