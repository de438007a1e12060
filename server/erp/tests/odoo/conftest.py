"""`harness` is each fake Odoo and the real one. `fake_harness` is for what only a fake can do."""

import pytest

from erp.tests.contract.conftest import (
    api_client,
    bin_id,
    connector,
    create_item,
    item_id,
    other_bin_id,
    post_login,
)
from erp.tests.odoo.factories import ODOO_HARNESS_FACTORIES, open_fake_harness
from erp.tests.odoo.fake.server import FakeOdoo

__all__ = [
    "api_client",
    "bin_id",
    "connector",
    "create_item",
    "item_id",
    "other_bin_id",
    "post_login",
]


@pytest.fixture(params=list(ODOO_HARNESS_FACTORIES))
def harness(request):
    with ODOO_HARNESS_FACTORIES[request.param]() as odoo_harness:
        yield odoo_harness


@pytest.fixture
def fake_odoo():
    return FakeOdoo(19)


@pytest.fixture
def fake_harness(fake_odoo):
    with open_fake_harness(fake_odoo) as odoo_harness:
        yield odoo_harness


@pytest.fixture
def count(harness, bin_id, item_id):
    """A count of 7 where the stock is 10."""
    return harness.build_line(bin_id, item_id, 7)


@pytest.fixture
def transfer(harness, bin_id, other_bin_id, item_id):
    """A transfer of 3 from a stock of 10."""
    return harness.build_line(bin_id, item_id, 3, type="transfer", target_bin_id=other_bin_id)
