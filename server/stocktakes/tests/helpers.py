"""Bin B-07 holds six items, 120 of item 1001 and 40 of 1002 among them. D-12 is empty."""

from uuid import uuid4

from django.utils import timezone

from bookings.models import Booking
from bookings.tests.helpers import build_count, get_outcomes, post_lines
from inventory.models import BinStock

WAREHOUSE_ID = "warehouse-W01"
WAREHOUSE_URL = f"/warehouses/{WAREHOUSE_ID}"
REPORT_FORMAT = {"language": "en", "decimalSign": ".", "utcOffsetMinutes": 0}


def book_lines(client, *lines):
    assert set(get_outcomes(post_lines(client, *lines))) == {"booked"}


def count_bin(client, bin_code):
    """Book each untracked line of a bin with its system quantity."""
    stock = BinStock.objects.filter(bin__code=bin_code, item__is_tracked=False)
    lines = [
        build_count(float(row.system_qty), binId=row.bin.erp_id, itemId=row.item.erp_id)
        for row in stock
    ]
    book_lines(client, *lines)


def insert_shortages(warehouse, line_count):
    """Save a booked count of 0 for the first `line_count` lines, without calling the ERP."""
    user = warehouse.users.first()
    Booking.objects.bulk_create(
        Booking(
            tenant=warehouse.tenant,
            local_id=uuid4(),
            type="count",
            state="booked",
            bin_id=row.bin_id,
            item_id=row.item_id,
            system_qty=row.system_qty,
            quantity=0,
            counted_by=user,
            sent_by=user,
        )
        for row in BinStock.objects.order_by("id")[:line_count]
    )


def get_json(client, path, **query):
    response = client.get(f"{WAREHOUSE_URL}/{path}", query)
    assert response.status_code == 200, response.json()
    return response.json()


def get_summary(client, bin_code, **query):
    summaries = get_json(client, "bin-statuses", **query)["summaries"]
    return next((entry for entry in summaries if entry["binId"] == f"bin-{bin_code}"), None)


def get_line_counts(client, bin_code, **query):
    summary = get_summary(client, bin_code, **query)
    return summary["countedLineCount"], summary["remainingLineCount"]


def list_differences(client, **query):
    return get_json(client, "count/differences", **query)["lines"]


def start_count(lead_client):
    assert lead_client.post(f"{WAREHOUSE_URL}/count").status_code == 204


def confirm_empty_bin(client, bin_code="D-12", as_of=None):
    body = {"asOf": (as_of or timezone.now()).isoformat()}
    assert client.post(f"/bins/bin-{bin_code}/empty-confirmations", body).status_code == 204


def request_recount(lead_client, count):
    body = {"warehouseId": WAREHOUSE_ID, "countId": count["localId"], "text": "Recount 1001"}
    return lead_client.post("/recounts", body)


def request_report(lead_client, **fields):
    return lead_client.post(f"{WAREHOUSE_URL}/count/report", REPORT_FORMAT | fields)
