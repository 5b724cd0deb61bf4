from datetime import UTC, datetime
from functools import partial

from tests.builders import insert_account, insert_trip

insert_old_trip = partial(insert_trip, created_at=datetime(2025, 1, 1, tzinfo=UTC))


async def test_links_to_the_trip_editor(traveler, run_reminder_job):
    [mail] = await run_reminder_job()

    for url in ("app://trip/new", "https://stayline.example/open/trip/new"):
        assert url in mail.text
        assert f'href="{url}"' in mail.html


async def test_lists_the_three_states_with_the_most_days(session, traveler, run_reminder_job):
    await insert_old_trip(session, traveler, "2025-01-01", "2025-01-01", state="CO")
    await insert_old_trip(session, traveler, "2025-01-01", "2025-06-02", state="NY")
    await insert_old_trip(session, traveler, "2024-12-01", "2025-01-02", state="CA")
    await insert_old_trip(session, traveler, "2025-02-01", "2025-02-10", state="FL")

    [mail] = await run_reminder_job()

    assert [line for line in mail.text.splitlines() if line.startswith("- ")] == [
        "- New York: 153 of 183 days (Approaching)",
        "- Florida: 10 of 183 days (Safe)",
        "- California: 2 of 183 days (Safe)",
    ]


async def test_sends_no_travel_data_to_an_unconfirmed_address(app, session, run_reminder_job):
    traveler = await insert_account(app, email_verified_at=None)
    await insert_old_trip(session, traveler, state="NY")

    [mail] = await run_reminder_job()

    assert "New York" not in mail.text + mail.html


async def test_the_unsubscribe_link_stops_next_weeks_mail(client, traveler, run_reminder_job):
    [mail] = await run_reminder_job()

    await client.post(mail.unsubscribe_url)

    assert await run_reminder_job("2025-06-09T09:00-04:00") == [mail]
