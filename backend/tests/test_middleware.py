import pytest

from stayline.middleware import MAX_BODY_BYTES
from tests.helpers import JSON_HEADERS, get_error

CHUNK = b" " * (MAX_BODY_BYTES // 2)


async def test_accepts_a_body_of_exactly_2_mb(client):
    content = b'{"refreshToken": "unknown"}'.ljust(MAX_BODY_BYTES)

    response = await client.post("/auth/logout", content=content, headers=JSON_HEADERS)

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"),
    [({"Content-Length": str(MAX_BODY_BYTES + 1)}, 0), ({}, 3)],
    ids=["declared length", "chunked"],
)
async def test_refuses_a_larger_body_without_reading_the_rest(
    client, headers, expected_chunk_count
):
    sent_chunks = []

    async def generate_chunks():
        for _ in range(100):
            sent_chunks.append(CHUNK)
            yield CHUNK

    response = await client.post(
        "/auth/logout", content=generate_chunks(), headers=JSON_HEADERS | headers
    )

    assert get_error(response) == (413, "request_too_large")
    assert len(sent_chunks) == expected_chunk_count


@pytest.mark.parametrize("path", ["/account", "/unknown"])
async def test_forbids_caching_and_content_sniffing(traveler, path):
    response = await traveler.client.get(path)

    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["X-Content-Type-Options"] == "nosniff"
