"""Lines default to item 1001 in bin B-07, which holds 120 pcs. B-08 holds none of it."""

from uuid import uuid4

from django.db.models import F
from django.utils import timezone

from bookings.models import Booking


def build_count(quantity=7, **fields):
    return {
        "localId": str(uuid4()),
        "type": "count",
        "binId": "bin-B-07",
        "itemId": "item-1001",
        "quantity": quantity,
        "stockAsOf": timezone.now().isoformat(),
        **fields,
    }


def build_correction(previous_qty, quantity, **fields):
    defaults = {"type": "correction", "previousQty": previous_qty, "reason": "damage"}
    return build_count(quantity, **defaults | fields)


def build_transfer(quantity=5, **fields):
    return build_count(quantity, **{"type": "transfer", "targetBinId": "bin-B-08"} | fields)


def build_batch(*lines, **fields):
    return {"batchId": str(uuid4()), "deviceId": "device-1", "lines": lines, **fields}


def post_lines(client, *lines, **batch_fields):
    return client.post("/bookings", build_batch(*lines, **batch_fields))


def post_with_fault(client, erp, fault_mode, *lines):
    erp.fault_mode = fault_mode
    response = post_lines(client, *lines)
    erp.fault_mode = "none"
    return response


def look_up_line(client, line):
    return client.get(f"/bookings/{line['localId']}")


def get_results(response):
    assert response.status_code == 200, response.json()
    return response.json()["results"]


def get_outcomes(response):
    """Return "booked" or the error code for each line."""
    return [
        "booked" if result["erpRef"] else result["error"]["code"]
        for result in get_results(response)
    ]


def backdate_bookings(age):
    Booking.objects.update(
        submitted_at=F("submitted_at") - age, reconcile_after=F("reconcile_after") - age
    )
