"""Runs every test in this directory against each ERP in `HARNESS_FACTORIES`."""

from decimal import Decimal

import pytest

from erp.tests.contract.helpers import generate_code
from erp.tests.contract.rest_harness import open_rest_harness
from erp.tests.odoo.factories import ODOO_HARNESS_FACTORIES

# Each value returns a context manager that yields an `ErpHarness`, or skips the test.
HARNESS_FACTORIES = {
    "rest": open_rest_harness,
    **ODOO_HARNESS_FACTORIES,
}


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
