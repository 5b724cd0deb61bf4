import pytest


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/trips"),
        ("POST", "/trips"),
        ("POST", "/trips/batch"),
        ("PUT", "/trips/trip"),
        ("DELETE", "/trips/trip"),
        ("GET", "/thresholds"),
        ("PUT", "/thresholds"),
        ("GET", "/location-days"),
        ("POST", "/location-days"),
        ("GET", "/abroad-periods"),
        ("PUT", "/abroad-periods/period"),
        ("DELETE", "/abroad-periods/period"),
    ],
)
async def test_professional_cannot_use_a_traveler_route(professional, method, path):
    response = await professional.client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (403, "wrong_role")
