"""Runs every test in this directory against each ERP in `HARNESS_FACTORIES`."""

from decimal import Decimal

import pytest

from accounts.models import Tenant
from erp.connectors import CONNECTOR_CLASSES
from erp.tests.contract.helpers import generate_code
from erp.tests.contract.rest_harness import open_rest_harness
from erp.tests.odoo.factories import ODOO_HARNESS_FACTORIES

# Each value returns a context manager that yields an `ErpHarness`, or skips the test.
HARNESS_FACTORIES = {
    "rest": open_rest_harness,
    **ODOO_HARNESS_FACTORIES,
}
CONNECTOR_NAMES = {connector_class: name for name, connector_class in CONNECTOR_CLASSES.items()}


@pytest.fixture(params=list(HARNESS_FACTORIES))
def harness(request):
    with HARNESS_FACTORIES[request.param]() as erp_harness:
        yield erp_harness


@pytest.fixture
def connector(harness):
    return harness.start_session("operator")


@pytest.fixture
def bin_id(harness):
    return harness.create_bin(generate_code())


@pytest.fixture
def other_bin_id(harness):
    return harness.create_bin(generate_code())


@pytest.fixture
def create_item(harness, bin_id):
    def create_item_with_stock(stock=0, unit="pcs", is_tracked=False):
        new_item_id = harness.create_item(generate_code(), "Hex bolt", unit, (), is_tracked)
        if stock:
            harness.move_stock(bin_id, new_item_id, Decimal(stock))
        return new_item_id

    return create_item_with_stock


@pytest.fixture
def item_id(create_item):
    """An item of which `bin_id` holds 10 pcs, from one receipt."""
    return create_item(stock=10)


@pytest.fixture
def post_login(db, anonymous_client, harness):
    """Register the harness's ERP as a tenant, and return a function that signs in to it."""
    connector_name = CONNECTOR_NAMES[harness.connector_class]
    Tenant.objects.create(host=harness.host, connector=connector_name, options=harness.options)
    return lambda username, password: anonymous_client.post(
        "/auth/login", {"tenantHost": harness.host, "username": username, "password": password}
    )


@pytest.fixture
def api_client(anonymous_client, post_login, harness, bin_id, other_bin_id):
    """An operator's client, after the server has read both bins."""
    token = post_login(*harness.get_credentials("operator")).json()["token"]
    anonymous_client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    anonymous_client.get(f"/warehouses/{harness.warehouse_id}/bins")
    return anonymous_client
