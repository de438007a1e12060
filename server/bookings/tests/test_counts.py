from decimal import Decimal

import pytest

from bookings.models import Booking
from bookings.tests.helpers import build_count, get_outcomes, get_results, post_lines
from core.tests.helpers import get_error


def test_count_sets_the_absolute_quantity(api_client, erp):
    post_lines(api_client, build_count(7))

    assert erp.get_quantity("B-07", "1001") == 7


def test_result_has_the_reference_of_the_movement(api_client, erp):
    line = build_count()

    response = post_lines(api_client, line)

    [movement] = erp.movements
    assert response.json() == {
        "results": [{"localId": line["localId"], "erpRef": movement.reference, "error": None}]
    }


@pytest.mark.parametrize("quantity", ["0", "0.3", "1.005", "9999999"])
def test_quantity_reaches_the_erp_exactly(api_client, erp, quantity):
    post_lines(api_client, build_count(float(quantity), itemId="item-1014"))

    assert erp.get_quantity("B-07", "1014") == Decimal(quantity)


def test_count_without_a_difference_is_booked(api_client, erp):
    post_lines(api_client, build_count(120))

    assert [movement.quantity_change for movement in erp.movements] == [0]


def test_item_created_after_the_catalog_import_is_booked(api_client, erp):
    item = erp.add_item("9001", "Washer M8")

    post_lines(api_client, build_count(3, itemId=item.id))

    assert erp.get_quantity("B-07", "9001") == 3


def test_booking_records_the_stock_that_it_replaced(api_client, erp):
    erp.add_movement("B-07", "1001", -5)

    post_lines(api_client, build_count(7))

    assert Booking.objects.get().system_qty == 115


def test_erp_rejection_has_the_message_of_the_erp(api_client):
    response = post_lines(api_client, build_count(binId="bin-C-01"))

    [result] = get_results(response)
    assert result["error"] == {"code": "erp_rejected", "message": "Bin C-01 is locked for picking."}


def test_retry_with_a_new_local_id_is_booked_once_the_bin_is_unlocked(api_client, erp):
    post_lines(api_client, build_count(binId="bin-C-01"))
    erp.set_bin_lock("C-01", False)

    response = post_lines(api_client, build_count(binId="bin-C-01"))

    assert get_outcomes(response) == ["booked"]


def test_expired_erp_session_responds_401(api_client, erp):
    erp.fault_mode = "expired_session"

    assert get_error(post_lines(api_client, build_count())) == (401, "session_expired")
