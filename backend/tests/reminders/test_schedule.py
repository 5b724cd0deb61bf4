import asyncio
from datetime import datetime

import pytest

from tests.builders import insert_account, insert_trip

SUNDAY = 0


async def update_settings(account, **changes):
    (await account.client.put("/settings", json=changes)).raise_for_status()


@pytest.mark.parametrize(
    ("time_zone", "now", "expected_count"),
    [
        ("America/New_York", "2025-06-02T08:59-04:00", 0),
        ("America/New_York", "2025-06-02T09:00-04:00", 1),
        ("America/New_York", "2025-06-02T23:59-04:00", 1),
        ("America/New_York", "2025-06-03T09:00-04:00", 0),
        ("Pacific/Honolulu", "2025-06-02T09:00-04:00", 0),
        ("Pacific/Kiritimati", "2025-06-02T09:00+14:00", 1),
        ("Asia/Kathmandu", "2025-06-02T09:00+05:45", 1),
    ],
)
async def test_is_due_from_nine_to_midnight_on_the_local_weekday(
    traveler, run_reminder_job, time_zone, now, expected_count
):
    await update_settings(traveler, timeZone=time_zone)

    assert len(await run_reminder_job(now)) == expected_count


@pytest.mark.parametrize(
    ("local_date", "utc_offset"), [("2025-03-09", "-04:00"), ("2025-11-02", "-05:00")]
)
async def test_keeps_local_time_on_a_daylight_saving_change(
    traveler, run_reminder_job, local_date, utc_offset
):
    await update_settings(traveler, reminderWeekday=SUNDAY)

    mail_counts = [
        len(await run_reminder_job(f"{local_date}T{local_time}{utc_offset}"))
        for local_time in ("08:59", "09:00", "10:00")
    ]

    assert mail_counts == [0, 1, 1]


async def test_sends_one_each_week_across_new_year(traveler, run_reminder_job):
    mail_counts = [
        len(await run_reminder_job(f"{local_date}T09:00-05:00"))
        for local_date in ("2025-12-22", "2025-12-29", "2025-12-29", "2026-01-05")
    ]

    assert mail_counts == [1, 2, 2, 3]


@pytest.mark.parametrize(
    ("changes", "next_due_time"),
    [
        ({"timeZone": "Pacific/Honolulu"}, "2025-06-02T09:00-10:00"),
        ({"reminderWeekday": SUNDAY}, "2025-06-08T09:00-04:00"),
    ],
)
async def test_a_changed_schedule_sends_no_second_mail_that_week(
    traveler, run_reminder_job, changes, next_due_time
):
    await run_reminder_job()

    await update_settings(traveler, **changes)

    assert len(await run_reminder_job(next_due_time)) == 1


async def test_concurrent_jobs_remind_each_traveler_once(
    app, mailer, run_reminder_job, monkeypatch
):
    monkeypatch.setattr("stayline.reminders.service.BATCH_SIZE", 2)
    emails = [(await insert_account(app)).user.email for _ in range(7)]

    await asyncio.gather(run_reminder_job(), run_reminder_job())

    assert sorted(mail.to for mail in mailer.sent_mails) == sorted(emails)


@pytest.mark.parametrize(
    ("created_at", "deleted", "expected_count"),
    [
        ("2025-05-26T09:01-04:00", False, 0),
        ("2025-05-26T08:59-04:00", False, 1),
        ("2025-06-01T12:00-04:00", True, 1),
    ],
)
async def test_skips_a_traveler_who_logged_a_trip_in_the_last_seven_days(
    session, traveler, run_reminder_job, created_at, deleted, expected_count
):
    await insert_trip(
        session, traveler, created_at=datetime.fromisoformat(created_at), deleted=deleted
    )

    assert len(await run_reminder_job()) == expected_count


async def test_a_skipped_reminder_is_not_sent_later_that_day(session, traveler, run_reminder_job):
    await insert_trip(session, traveler, created_at=datetime.fromisoformat("2025-05-26T18:00Z"))

    await run_reminder_job()

    assert await run_reminder_job("2025-06-02T20:00-04:00") == []


async def test_skips_a_traveler_with_reminders_off(traveler, run_reminder_job):
    await update_settings(traveler, remindersOn=False)

    assert await run_reminder_job() == []


async def test_skips_a_professional(professional, run_reminder_job):
    assert await run_reminder_job() == []
