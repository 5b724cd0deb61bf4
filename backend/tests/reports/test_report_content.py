import re
from datetime import UTC, datetime

import pytest
import time_machine

from stayline.states import STATE_NAMES
from tests.builders import insert_account, insert_thresholds, insert_trip, update_settings
from tests.reports.pdf_text import fetch_report_pages, fetch_report_text

LONG_NAMED_SYMBOL = "\N{CLOCKWISE RIGHTWARDS AND LEFTWARDS OPEN CIRCLE ARROWS}"


async def test_page_one_has_the_figures_of_each_state(session, traveler):
    await insert_thresholds(session, traveler, NY=10)
    await update_settings(session, traveler, home_state="FL")
    await insert_trip(session, traveler, "2025-03-03", "2025-03-07", income_cents=575_500)
    await insert_trip(session, traveler, "2025-03-07", "2025-03-09", purpose="personal")
    await insert_trip(session, traveler, "2025-06-01", "2026-01-10", state="FL", purpose="personal")

    first_page, *_ = await fetch_report_pages(traveler)

    assert (
        "status days threshold planned business personal mixed income "
        "FL Florida · Home Reached 214 183 0 0 214 0 $0.00 "
        "NY New York Approaching 7 10 0 4 2 1 $5,755.00"
    ) in first_page


async def test_today_is_taken_in_the_time_zone_of_the_traveler(session, traveler):
    await update_settings(session, traveler, time_zone="Pacific/Honolulu")
    await insert_trip(session, traveler, "2025-01-04", "2025-01-06")

    with time_machine.travel(datetime(2025, 1, 6, 8, 30, tzinfo=UTC), tick=False):
        first_page, *_ = await fetch_report_pages(traveler)

    assert "created Jan 5, 2025 10:30 PM HST" in first_page
    assert "1 trip in 2025 0 days abroad 1 day planned 3 days not logged" in first_page


async def test_the_state_table_continues_past_page_one(session, traveler):
    for state in STATE_NAMES:
        await insert_trip(session, traveler, "2025-03-03", "2025-03-03", state=state)

    text = await fetch_report_text(traveler)

    assert [name for name in STATE_NAMES.values() if f"{name} Safe 1 183" not in text] == []


async def test_the_calendar_names_the_states_of_each_date(session, traveler):
    await insert_trip(session, traveler, "2025-03-03", "2025-03-05", state="NY")
    await insert_trip(session, traveler, "2025-03-04", "2025-03-05", state="NJ")
    await insert_trip(session, traveler, "2025-03-05", "2025-03-05", state="CT")

    _, calendar_page, *_ = await fetch_report_pages(traveler)

    assert "3 NY 4 NY·NJ 5 NY+2 6" in calendar_page


@pytest.mark.parametrize(("year", "expected_count"), [(1970, 365), (2024, 366), (9999, 365)])
async def test_the_log_of_an_empty_year_has_every_date(traveler, year, expected_count):
    text = await fetch_report_text(traveler, f"/export/{year}.pdf")

    log_dates = re.findall(r"(?:Sun|Mon|Tue|Wed|Thu|Fri|Sat) \w{3} \d+", text)
    assert len(set(log_dates)) == expected_count


async def test_the_log_says_where_each_date_was_spent(session, traveler):
    await insert_trip(session, traveler, "2025-03-03", "2025-03-04", city="Albany")
    await insert_trip(session, traveler, "2025-03-04", "2025-03-04", state="NJ", purpose="mixed")
    abroad_dates = {"startDate": "2025-03-05", "endDate": "2025-03-05"}
    await traveler.client.put("/abroad-periods/toronto", json=abroad_dates)

    text = await fetch_report_text(traveler)

    assert (
        "Mon Mar 3 New York day 1 Albany Business #1 "
        "Tue Mar 4 New York day 2 Albany Business #1 "
        "Tue Mar 4 New Jersey day 1 Mixed #2 "
        "Wed Mar 5 Outside the US "
        "Thu Mar 6 Not logged"
    ) in text


async def test_a_trip_shows_its_source_and_server_times(session, traveler):
    await insert_trip(
        session,
        traveler,
        source="location",
        created_at=datetime(2025, 3, 8, 2, 5, tzinfo=UTC),
        updated_at=datetime(2025, 7, 1, 16, 0, tzinfo=UTC),
    )

    *_, last_page = await fetch_report_pages(traveler)

    assert "Mar 7, 2025 · Business · Detected" in last_page
    assert "recorded Mar 7, 2025, 9:05 PM EST last edit Jul 1, 2025, 12:00 PM EDT" in last_page


async def test_every_page_is_numbered(traveler):
    pages = await fetch_report_pages(traveler)

    page_labels = [re.findall(r"Page \d+ of \d+", page) for page in pages]
    assert page_labels == [[f"Page {index + 1} of {len(pages)}"] for index in range(len(pages))]


@pytest.mark.parametrize("user_text", ["<b>Lee</b> &amp; <img>", "Nguyễn Łukasz Núñez", "Дмитрий"])
async def test_names_cities_and_notes_stay_text(app, session, user_text):
    traveler = await insert_account(app, display_name=f"Name {user_text}")
    await insert_trip(session, traveler, city=f"City {user_text}", notes=f"Notes {user_text}")

    text = await fetch_report_text(traveler)

    assert f"traveler Name {user_text}" in text
    assert f"City {user_text}, New York" in text
    assert f"Notes {user_text}" in text


async def test_a_character_that_the_fonts_lack_is_shown_and_explained(session, traveler):
    await insert_trip(session, traveler, notes="Skiing ⛷️ near 東京")

    text = await fetch_report_text(traveler)

    assert "Skiing [skier] near [U+6771][U+4EAC]" in text
    assert "appears in square brackets" in text


@pytest.mark.parametrize("pattern", ["WW", "a\n", LONG_NAMED_SYMBOL * 2])
async def test_text_of_the_maximum_length_is_laid_out_to_its_end(app, session, pattern):
    traveler = await insert_account(app, display_name=pattern * 50)
    await insert_trip(session, traveler, city=pattern * 50, notes=f"{pattern * 248} END")

    *_, last_page = await fetch_report_pages(traveler)

    assert "END" in last_page
