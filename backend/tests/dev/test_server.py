import socket

import pytest

from dev.server import check_database_server, check_port_available


@pytest.fixture
def closed_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


async def test_unreachable_database_gives_one_line_without_the_password(closed_port):
    with pytest.raises(SystemExit) as exit_info:
        await check_database_server(f"postgresql://sam:secret@127.0.0.1:{closed_port}/stayline")

    [message] = str(exit_info.value).splitlines()
    assert "DATABASE_URL" in message
    assert f"127.0.0.1:{closed_port}" in message
    assert "secret" not in message


@pytest.mark.parametrize(
    "database_url", ["stayline", "mysql://localhost/stayline", "postgresql://localhost:5432"]
)
async def test_malformed_database_url_names_the_expected_form(database_url):
    with pytest.raises(SystemExit, match="DATABASE_URL must have the form"):
        await check_database_server(database_url)


def test_port_in_use_names_the_variable():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        used_port = server_socket.getsockname()[1]

        with pytest.raises(SystemExit, match="API_PORT"):
            check_port_available(used_port)
