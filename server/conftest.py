import copy
import socket
import uuid

import pytest
import redis
from celery.contrib.testing.worker import start_worker
from django.conf import settings as django_settings

from accounts.models import Tenant
from accounts.sign_in import start_session
from accounts.tokens import issue_token
from config import celery_app
from core.tests.helpers import HttpsApiClient, purge_queue
from dev.fake_erp.model import FakeErp
from dev.fake_erp.server import FakeErpServer
from dev.seed.warehouse import add_base_data, add_warehouse_data
from dev.stack.certificates import CA_FILE, create_certificates
from inventory.catalog_import import refresh_catalog


def pytest_configure():
    # Runs before the parallel processes start, which would each write their own certificates.
    create_certificates()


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


@pytest.fixture(autouse=True)
def extend_erp_timeout(settings):
    """A busy machine can exceed the default timeout."""
    settings.ERP_TIMEOUT_SECONDS = 50


@pytest.fixture
def jobs_worker(transactional_db):
    """Run a worker for the `jobs` queue in a thread, without the tasks of earlier tests."""
    purge_queue("jobs")
    with start_worker(celery_app, perform_ping_check=False, queues=["jobs"]):
        yield


@pytest.fixture
def unreachable_redis(settings):
    # The port is reserved, but refuses connections because nothing listens on it.
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        settings.REDIS_URL = f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}"
        channel_layers = copy.deepcopy(settings.CHANNEL_LAYERS)
        channel_layers["default"]["CONFIG"]["hosts"][0]["address"] = settings.REDIS_URL
        settings.CHANNEL_LAYERS = channel_layers
        yield


@pytest.fixture(scope="session")
def erp_server():
    with FakeErpServer(FakeErp(add_base_data)).serve_in_background() as server:
        yield server


@pytest.fixture
def erp(erp_server, request):
    needs_full_seed = request.node.get_closest_marker("full_seed")
    erp_server.erp = FakeErp(add_warehouse_data if needs_full_seed else add_base_data)
    return erp_server.erp


@pytest.fixture
def tenant(db, erp, erp_server):
    return Tenant.objects.create(
        host=erp_server.host, connector="rest", options={"ca_file": str(CA_FILE)}
    )


@pytest.fixture
def create_session(erp, tenant):
    return lambda username: start_session(tenant.host, username, erp.users[username].password)


@pytest.fixture
def session(create_session):
    return create_session("operator")


@pytest.fixture
def warehouse(session):
    return session.user.warehouses.get(code="W01")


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
def imported_catalog(session, warehouse):
    refresh_catalog(session, warehouse)
    return warehouse
