import socket
from unittest.mock import Mock

import pytest
from django.db import connection
from psycopg_pool import PoolTimeout


@pytest.fixture
def closed_port():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


@pytest.mark.django_db
def test_health_needs_no_token(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


@pytest.mark.django_db
def test_health_reports_a_redis_outage(anonymous_client, settings, closed_port):
    settings.REDIS_URL = f"redis://127.0.0.1:{closed_port}"

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["message"]) == (503, "Redis is unavailable.")


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("path", ["/health", "/warehouses"])
def test_exhausted_connection_pool_is_a_503(api_client, monkeypatch, path):
    connection.close()

    with monkeypatch.context() as patcher:
        patcher.setattr(connection.pool, "getconn", Mock(side_effect=PoolTimeout))
        response = api_client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "server_unavailable")
