import pytest


@pytest.fixture
def sign_in(anonymous_client, erp, tenant):
    """Return a function that posts valid credentials, changed by its keyword arguments."""

    def post_login(username="operator", **changes):
        credentials = {
            "tenantHost": tenant.host,
            "username": username,
            "password": erp.users["operator"].password,
        }
        return anonymous_client.post("/auth/login", credentials | changes)

    return post_login
