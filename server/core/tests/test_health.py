from unittest.mock import Mock

import pytest
from django.db import connection
from psycopg_pool import PoolTimeout

from core.tests.helpers import get_error


@pytest.mark.django_db
def test_health_needs_no_token(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


@pytest.mark.django_db
def test_health_reports_a_redis_outage(anonymous_client, unreachable_redis):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["message"]) == (503, "Redis is unavailable.")


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("path", ["/health", "/warehouses"])
def test_exhausted_connection_pool_is_a_503(api_client, monkeypatch, path):
    connection.close()

    with monkeypatch.context() as patcher:
        patcher.setattr(connection.pool, "getconn", Mock(side_effect=PoolTimeout))
        response = api_client.get(path)

    assert get_error(response) == (503, "server_unavailable")
