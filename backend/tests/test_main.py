import logging
import runpy

import pytest

from tests.helpers import create_client


@pytest.fixture(autouse=True)
def set_production_environment(monkeypatch, config):
    monkeypatch.setenv("DATABASE_URL", config.database_url)
    monkeypatch.setenv("JWT_SECRET", "s" * 32)
    monkeypatch.setenv("PUBLIC_URL", "https://stayline.example")
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_FROM_ADDRESS", "mail@example.com")


def load_production_app():
    return runpy.run_module("stayline.main")["app"]


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "JWT_SECRET", "PUBLIC_URL", "SMTP_HOST", "SMTP_FROM_ADDRESS"]
)
def test_refuses_to_start_without_a_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name} is not set"):
        load_production_app()


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("DATABASE_URL", "", "DATABASE_URL is not set"),
        ("DATABASE_URL", "stayline", "DATABASE_URL must start with postgresql:// or postgres://"),
        (
            "DATABASE_POOL_SIZE",
            "1",
            "DATABASE_POOL_SIZE: Input should be greater than or equal to 2",
        ),
        ("BCRYPT_ROUNDS", "3", "BCRYPT_ROUNDS: Input should be greater than or equal to 4"),
        ("JWT_SECRET", "short", "JWT_SECRET must be at least 32 bytes, got 5"),
        ("PUBLIC_URL", "http://a.test", "PUBLIC_URL must be an https:// URL, got 'http://a.test'"),
        ("SMTP_TLS_MODE", "none", "SMTP_TLS_MODE: Input should be 'starttls' or 'implicit'"),
        ("SMTP_PASSWORD", "secret", "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
    ],
)
def test_refuses_to_start_with_an_invalid_setting(monkeypatch, name, value, expected_message):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit) as exit_info:
        load_production_app()

    assert exit_info.value.code == f"Stayline cannot start:\n  {expected_message}"


async def test_serves_no_dev_route():
    app = load_production_app()

    response = await create_client(app).get("/dev/mail")

    assert response.status_code == 404
    assert not [path for path in app.openapi()["paths"] if path.startswith("/dev")]


@pytest.mark.parametrize("path_prefix", ["/open/invite", "/unsubscribe"])
def test_keeps_codes_and_tokens_out_of_the_access_log(caplog, path_prefix):
    load_production_app()

    logging.getLogger("uvicorn.access").warning("GET %s %d", f"{path_prefix}/K7QM4XDP", 200)

    assert caplog.messages == [f"GET {path_prefix}/[redacted] 200"]
