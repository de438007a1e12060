import copy
import uuid

import pytest
import redis
from django.conf import settings as django_settings
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import Tenant, User, UserSession
from accounts.tokens import issue_token
from dev.fake_erp.model import FakeErp
from dev.fake_erp.server import FakeErpServer
from dev.seed.warehouse import add_warehouse_data
from dev.stack.certificates import CA_FILE
from erp.connectors.rest.connector import RestConnector
from inventory.catalog_import import refresh_catalog
from inventory.models import Warehouse


class HttpsApiClient(APIClient):
    """Sends every request as HTTPS, which the server requires."""

    def generic(self, *arguments, **keywords):
        return super().generic(*arguments, **keywords | {"secure": True})


@pytest.fixture(scope="session")
def redis_key_prefix():
    """Separate this run's Redis keys from those of a running server, and delete them afterwards."""
    prefix = f"tallybin_test_{uuid.uuid4().hex[:8]}"
    # Celery reads its options once per process.
    django_settings.CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = f"{prefix}:celery:"
    yield prefix
    with redis.Redis.from_url(django_settings.REDIS_URL) as client:
        for key in client.scan_iter(f"{prefix}*", count=1000):
            client.delete(key)


@pytest.fixture(autouse=True)
def isolate_redis_keys(settings, redis_key_prefix):
    settings.REDIS_KEY_PREFIX = f"{redis_key_prefix}_{uuid.uuid4().hex[:8]}"
    channel_layers = copy.deepcopy(settings.CHANNEL_LAYERS)
    channel_layers["default"]["CONFIG"]["prefix"] = f"{settings.REDIS_KEY_PREFIX}:channels"
    settings.CHANNEL_LAYERS = channel_layers


@pytest.fixture(scope="session")
def erp_server():
    with FakeErpServer(FakeErp(add_warehouse_data)).serve_in_background() as server:
        yield server


@pytest.fixture
def erp(erp_server):
    erp_server.erp = FakeErp(add_warehouse_data)
    return erp_server.erp


@pytest.fixture
def tenant(db, erp, erp_server):
    return Tenant.objects.create(
        host=erp_server.host, connector="rest", options={"ca_file": str(CA_FILE)}
    )


@pytest.fixture
def create_session(erp, tenant):
    def create_user_session(username):
        connector = RestConnector(tenant.host, tenant.options, timeout_seconds=30)
        erp_user = connector.authenticate_user(username, erp.users[username].password)
        user, _ = User.objects.update_or_create(
            tenant=tenant,
            erp_id=erp_user.id,
            defaults={
                name: getattr(erp_user, name)
                for name in ("display_name", "email", "language", "is_lead")
            },
        )
        user.warehouses.set(
            Warehouse.objects.get_or_create(
                tenant=tenant, erp_id=entry.id, defaults={"code": entry.code, "name": entry.name}
            )[0]
            for entry in connector.list_warehouses()
        )
        lifetime = django_settings.SIMPLE_JWT["ACCESS_TOKEN_LIFETIME"]
        return UserSession.objects.create(
            user=user, erp_token=connector.session_token, expires_at=timezone.now() + lifetime
        )

    return create_user_session


@pytest.fixture
def anonymous_client():
    return HttpsApiClient()


@pytest.fixture
def create_api_client(create_session):
    def create_authenticated_client(username):
        client = HttpsApiClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_token(create_session(username))}")
        return client

    return create_authenticated_client


@pytest.fixture
def api_client(create_api_client):
    return create_api_client("operator")


@pytest.fixture
def lead_client(create_api_client):
    return create_api_client("lead")


@pytest.fixture
def imported_catalog(create_session):
    session = create_session("operator")
    warehouse = session.user.warehouses.get(code="W01")
    refresh_catalog(session, warehouse)
    return warehouse
