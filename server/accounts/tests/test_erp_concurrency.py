import pglock
import pytest
from django.db import connection, transaction

from accounts.erp_concurrency import limit_erp_concurrency
from accounts.models import Tenant
from core.tests.helpers import get_error, run_in_threads
from erp.errors import UnavailableError

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def allow_one_call_per_tenant(settings):
    settings.ERP_CONCURRENCY_PER_TENANT = 1


@pytest.fixture
def busy_tenant(tenant):
    with limit_erp_concurrency(tenant, timeout_seconds=0):
        yield tenant


def queue_until_timeout(tenant):
    with pytest.raises(UnavailableError), limit_erp_concurrency(tenant, timeout_seconds=0):
        pass


def test_sign_in_beyond_the_limit_times_out_without_an_erp_call(
    busy_tenant, sign_in, erp, settings
):
    settings.ERP_TIMEOUT_SECONDS = 0.3

    response = sign_in()

    assert get_error(response) == (503, "erp_unavailable")
    assert erp.requests == []


def test_busy_tenant_does_not_delay_another(sign_in):
    slow_tenant = Tenant.objects.create(host="slow.example.com", connector="rest")

    with limit_erp_concurrency(slow_tenant, timeout_seconds=0):
        assert sign_in().status_code == 200


def test_failed_call_frees_its_capacity(sign_in):
    sign_in("office")

    assert sign_in("operator").status_code == 200


def test_burst_larger_than_the_connection_pool_succeeds(sign_in, settings):
    request_count = settings.DATABASE_POOL_SIZE + 5

    responses = run_in_threads(*[sign_in] * request_count)

    assert {response.status_code for response in responses} == {200}


def test_queued_call_holds_no_database_connection(busy_tenant):
    queue_until_timeout(busy_tenant)

    assert connection.connection is None


def test_queued_call_keeps_its_transaction(busy_tenant):
    with transaction.atomic():
        Tenant.objects.create(host="other.example.com", connector="rest")
        queue_until_timeout(busy_tenant)

    assert Tenant.objects.filter(host="other.example.com").exists()


def test_queued_call_keeps_the_connection_that_holds_its_lock(busy_tenant):
    with pglock.advisory("test"):
        locking_connection = connection.connection

        queue_until_timeout(busy_tenant)

        assert connection.connection is locking_connection
