import pytest

from stayline.reports import router, worker
from tests.builders import insert_account, insert_link
from tests.reports.pdf_text import fetch_report_text


async def test_a_professional_gets_the_report_of_a_client(session, professional, traveler):
    await insert_link(session, professional, traveler)

    text = await fetch_report_text(professional, f"/export/2025.pdf?clientId={traveler.user.id}")

    assert f"Residency report 2025. traveler Sam Rivera {traveler.user.email}" in text


@pytest.mark.parametrize(
    ("display_name", "expected_parameters"),
    [
        ("Sam Rivera", 'filename="residency_report_Sam_Rivera_2025.pdf"'),
        ('a/b\\c"\r\nSet-Cookie: d;', 'filename="residency_report_a_b_c_Set-Cookie_d_2025.pdf"'),
        (
            "José",
            'filename="residency_report_Jose_2025.pdf"; '
            "filename*=UTF-8''residency_report_Jos%C3%A9_2025.pdf",
        ),
    ],
)
async def test_the_file_is_named_for_the_person_and_year(app, display_name, expected_parameters):
    traveler = await insert_account(app, display_name=display_name)

    response = await traveler.client.get("/export/2025.pdf")

    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Content-Disposition"] == f"attachment; {expected_parameters}"


async def test_no_database_connection_is_held_during_rendering(session, traveler, monkeypatch):
    connection_counts = []

    async def record_connection_count(_record):
        connection_counts.append(session.bind.pool.checkedout())
        return b""

    monkeypatch.setattr(router, "render_report_in_worker", record_connection_count)

    await traveler.client.get("/export/2025.pdf")

    assert connection_counts == [0]


async def test_a_report_past_the_timeout_is_an_error(traveler, monkeypatch):
    monkeypatch.setattr(worker, "RENDER_TIMEOUT_SECONDS", 0)

    response = await traveler.client.get("/export/2025.pdf")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
