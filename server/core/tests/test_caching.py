import pytest


@pytest.mark.django_db
@pytest.mark.parametrize("path", ["/health", "/warehouses", "/auth/login", "/unknown"])
def test_response_forbids_caching(anonymous_client, path):
    response = anonymous_client.get(path)

    assert response.headers["Cache-Control"] == "no-store"
