import csv
import io

import pytest

from stayline.exports import service
from tests.builders import (
    insert_account,
    insert_link,
    insert_thresholds,
    insert_trip,
    update_settings,
)
from tests.contract_fixtures import CONTRACT_DIRECTORY, insert_case_trips, load_contract_fixture


def parse_rows(response):
    return list(csv.reader(io.StringIO(response.content.decode("utf-8-sig"), newline="")))


async def test_the_export_matches_the_contract_byte_for_byte(session, traveler):
    case = load_contract_fixture("csv_export_case.json")
    await insert_case_trips(session, traveler, case)
    await insert_thresholds(session, traveler, **case["thresholds"])
    await update_settings(session, traveler, warn_margin_days=case["warnMarginDays"])

    response = await traveler.client.get(f"/export/{case['year']}.csv")

    assert response.content == (CONTRACT_DIRECTORY / "csv_export_expected.csv").read_bytes()


async def test_the_export_is_an_attachment_named_for_the_year(traveler):
    response = await traveler.client.get("/export/2025.csv")

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.headers["Content-Disposition"] == 'attachment; filename="trips_2025.csv"'


async def test_the_export_leaves_out_tombstones_and_other_travelers(app, session, traveler):
    await insert_trip(session, traveler, deleted=True)
    await insert_trip(session, await insert_account(app))

    rows = parse_rows(await traveler.client.get("/export/2025.csv"))

    assert rows[1:] == [[], ["state", "days", "threshold", "status"]]


async def test_a_professional_gets_the_same_file_as_the_client(session, professional, traveler):
    await insert_link(session, professional, traveler)
    await insert_trip(session, traveler)
    await insert_thresholds(session, traveler, NY=10)

    response = await professional.client.get(f"/export/2025.csv?clientId={traveler.user.id}")

    assert response.content == (await traveler.client.get("/export/2025.csv")).content


async def test_a_trip_saved_during_an_export_is_in_neither_block(session, traveler, monkeypatch):
    await insert_trip(session, traveler, state="NY")
    list_trip_records = service.list_trip_records

    async def list_after_concurrent_insert(*args, **kwargs):
        await insert_trip(session, traveler, state="CA")
        return await list_trip_records(*args, **kwargs)

    monkeypatch.setattr(service, "list_trip_records", list_after_concurrent_insert)

    response = await traveler.client.get("/export/2025.csv")

    assert (response.text.count('"NY"'), response.text.count('"CA"')) == (2, 0)


async def test_the_clients_export_has_a_row_per_client_and_state(app, session, professional):
    blake = await insert_account(app, display_name="Blake", email="blake@example.com")
    avery = await insert_account(app, display_name="Avery", email="avery@example.com")
    await insert_link(session, professional, blake)
    await insert_link(session, professional, avery)
    await update_settings(session, blake, home_state="FL")
    await insert_trip(session, blake, "2025-01-01", "2025-07-02", state="FL")
    await insert_trip(session, blake, "2025-08-01", "2025-08-05", state="NY")

    response = await professional.client.get("/export/clients/2025.csv")

    assert parse_rows(response) == [
        ["client_name", "client_email", "home_state", "state", "days", "threshold", "status"],
        ["Avery", "avery@example.com", "", "", "0", "", ""],
        ["Blake", "blake@example.com", "FL", "FL", "183", "183", "reached"],
        ["Blake", "blake@example.com", "FL", "NY", "5", "183", "safe"],
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"display_name": "=SUM(A1)"}, "'=SUM(A1)"),
        ({"display_name": 'Núñez, "Pepe"\n<b>'}, 'Núñez, "Pepe"\n<b>'),
        ({"email": "+sam@example.com"}, "'+sam@example.com"),
    ],
)
async def test_names_and_addresses_stay_text(app, session, professional, overrides, expected_field):
    await insert_link(session, professional, await insert_account(app, **overrides))

    _header, row = parse_rows(await professional.client.get("/export/clients/2025.csv"))

    assert expected_field in row
