import json
import socket

import pytest
from sqlalchemy import func, select

from dev.databases import create_temporary_database
from stayline.app import create_app
from stayline.database import DatabaseSession
from tests.auth.helpers import EMAIL
from tests.builders import PASSWORD
from tests.helpers import JSON_HEADERS, create_client, get_error

SERVICE_UNAVAILABLE = (503, "service_unavailable")
VALID_BODIES = {
    "/auth/signup": {
        "email": EMAIL,
        "password": PASSWORD,
        "displayName": "Sam",
        "role": "traveler",
    },
    "/auth/login": {"email": EMAIL, "password": PASSWORD},
    "/auth/refresh": {"refreshToken": "token", "idempotencyKey": "key"},
    "/auth/password-reset/confirm": {"email": EMAIL, "code": "ABCD2345", "password": PASSWORD},
}


async def post_content(client, content, path="/auth/login"):
    return await client.post(path, content=content, headers=JSON_HEADERS)


@pytest.mark.parametrize(
    "content",
    [b"", b"[]", b'{"email": ', b'{"email": "\xff"}', b"9" * 5000, b"[" * 200_000],
    ids=["empty", "array", "truncated", "invalid UTF-8", "huge integer", "deep nesting"],
)
async def test_an_unreadable_body_is_a_validation_error(client, content):
    response = await post_content(client, content)

    assert get_error(response) == (422, "invalid_fields")
    assert response.json()["fields"].keys() == {"body"}


@pytest.mark.parametrize("character", ["\x00", "\ud800"], ids=["NUL", "lone surrogate"])
@pytest.mark.parametrize("path", VALID_BODIES)
async def test_an_unstorable_character_is_reported_on_each_field(client, path, character):
    body = {name: character + value for name, value in VALID_BODIES[path].items()}

    response = await post_content(client, json.dumps(body), path)

    assert get_error(response) == (422, "invalid_fields")
    assert response.json()["fields"].keys() == body.keys()


async def test_a_lone_surrogate_in_a_field_name_is_a_validation_error(client):
    response = await post_content(client, json.dumps({"\ud800": 1}))

    assert get_error(response) == (422, "invalid_fields")


async def test_reports_many_unknown_fields_as_one_error(client):
    response = await client.post("/auth/login", json=dict.fromkeys(range(1000)))

    assert response.json()["fields"].keys() == {"body"}


async def test_an_unknown_path_gets_the_error_body(client):
    response = await client.get("/unknown")

    assert get_error(response) == (404, "not_found")


async def test_responds_with_503_when_the_database_refuses_connections(config, mailer):
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{non_listening_socket.getsockname()[1]}/stayline"
        app = create_app(config.model_copy(update={"database_url": database_url}), mailer)

        response = await create_client(app).get("/health")

    assert get_error(response) == SERVICE_UNAVAILABLE


async def test_responds_with_503_when_the_database_is_gone(config, mailer):
    async with create_temporary_database(config.database_url, "base") as database_url:
        app = create_app(config.model_copy(update={"database_url": database_url}), mailer)
        await create_client(app).get("/health")

    response = await create_client(app).get("/health")

    assert get_error(response) == SERVICE_UNAVAILABLE


async def test_responds_with_503_when_the_connection_drops_during_a_query(config, mailer):
    app = create_app(config, mailer)

    @app.get("/disconnect")
    async def terminate_own_connection(session: DatabaseSession):
        await session.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))

    response = await create_client(app).get("/disconnect")

    assert get_error(response) == SERVICE_UNAVAILABLE


def test_every_operation_documents_the_shared_error_statuses(app):
    operations = [
        operation for path in app.openapi()["paths"].values() for operation in path.values()
    ]

    assert all(operation["responses"].keys() >= {"413", "422", "503"} for operation in operations)
