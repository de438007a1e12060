from bookings.tests.helpers import build_transfer, get_outcomes, post_lines
from inventory.models import Bin


def test_transfer_moves_the_quantity(api_client, erp):
    post_lines(api_client, build_transfer(5))

    assert (erp.get_quantity("B-07", "1001"), erp.get_quantity("B-08", "1001")) == (115, 5)


def test_transfer_can_empty_the_bin(api_client):
    assert get_outcomes(post_lines(api_client, build_transfer(120))) == ["booked"]


def test_more_than_the_bin_holds_is_not_submitted(api_client, erp):
    response = post_lines(api_client, build_transfer(121))

    assert get_outcomes(response) == ["insufficient_stock"]
    assert "POST /bookings" not in erp.requests


def test_movement_after_stock_as_of_does_not_reject_a_transfer(api_client, erp):
    transfer = build_transfer(5)
    erp.add_movement("B-07", "1001", -10)

    post_lines(api_client, transfer)

    assert erp.get_quantity("B-07", "1001") == 105


def test_archived_target_is_unknown(api_client):
    Bin.objects.filter(code="B-08").update(is_archived=True)

    assert get_outcomes(post_lines(api_client, build_transfer())) == ["unknown_bin"]
