from uuid import uuid4

import pytest

from bookings.tests.helpers import build_count
from core.tests.helpers import get_error
from stocktakes.tests.helpers import REPORT_FORMAT, WAREHOUSE_ID, WAREHOUSE_URL, book_lines

RECOUNT = {"warehouseId": WAREHOUSE_ID, "countId": str(uuid4()), "text": "Recount"}
LEAD_REQUESTS = [
    ("get", f"{WAREHOUSE_URL}/count", None),
    ("post", f"{WAREHOUSE_URL}/count", None),
    ("get", f"{WAREHOUSE_URL}/count/differences", None),
    ("post", f"{WAREHOUSE_URL}/count/report", REPORT_FORMAT),
    ("post", "/recounts", RECOUNT),
]
OPERATOR_REQUESTS = [
    ("get", f"{WAREHOUSE_URL}/bin-statuses", None),
    ("post", "/bins/bin-D-12/empty-confirmations", {"asOf": "2026-01-01T00:00:00Z"}),
    ("put", "/presence", {"binId": "bin-B-07"}),
]


@pytest.mark.parametrize(("method", "path", "body"), LEAD_REQUESTS)
def test_operator_is_refused(api_client, method, path, body):
    assert get_error(getattr(api_client, method)(path, body)) == (403, "lead_required")


@pytest.mark.parametrize(("method", "path", "body"), LEAD_REQUESTS + OPERATOR_REQUESTS)
def test_lead_of_another_warehouse_is_refused(lead_client, warehouse, method, path, body):
    warehouse.users.clear()

    assert get_error(getattr(lead_client, method)(path, body)) == (403, "permission_denied")


def test_count_cannot_be_flagged_through_another_warehouse(lead_client, erp):
    count = build_count()
    book_lines(lead_client, count)
    body = RECOUNT | {"warehouseId": erp.get_warehouse_id("W02"), "countId": count["localId"]}

    assert get_error(lead_client.post("/recounts", body)) == (404, "count_outdated")
