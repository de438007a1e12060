from decimal import Decimal
from uuid import uuid4

import pytest

from dev.stack.certificates import CA_FILE
from erp.connectors.rest.connector import RestConnector
from erp.values import ErpBookingLine


@pytest.fixture
def connector(erp, erp_server):
    rest_connector = RestConnector(erp_server.host, {"ca_file": str(CA_FILE)}, 30)
    rest_connector.authenticate_user("operator", erp.users["operator"].password)
    return rest_connector


@pytest.fixture
def line(erp):
    return ErpBookingLine(
        local_id=uuid4(),
        type="count",
        warehouse_id=erp.get_warehouse_id("W01"),
        bin_id=erp.get_bin_id("B-07"),
        item_id=erp.get_item_id("1001"),
        quantity=Decimal(118),
        system_qty=Decimal(120),
    )
