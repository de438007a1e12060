from unittest.mock import Mock

import pytest

from bookings.tests.helpers import (
    build_correction,
    build_count,
    build_transfer,
    get_outcomes,
    post_lines,
    post_with_fault,
)
from erp.errors import PermissionDeniedError
from inventory.models import Bin, BinStock, Item
from messaging.change_buffer import pop_changes


def get_copied_quantity(bin_code, item_number):
    return BinStock.objects.get(bin__code=bin_code, item__number=item_number).system_qty


def test_count_updates_the_copy(api_client):
    post_lines(api_client, build_count(7))

    assert get_copied_quantity("B-07", "1001") == 7


def test_correction_saves_the_resulting_stock(api_client, erp):
    post_lines(api_client, build_count(20))
    erp.add_movement("B-07", "1001", -5)

    post_lines(api_client, build_correction(20, 18))

    assert get_copied_quantity("B-07", "1001") == 13


def test_transfer_updates_both_bins(api_client):
    post_lines(api_client, build_transfer(6, itemId="item-1002", targetBinId="bin-A-03"))

    assert (get_copied_quantity("B-07", "1002"), get_copied_quantity("A-03", "1002")) == (34, 150)


def test_rejected_line_leaves_the_copy_unchanged(api_client, erp):
    erp.set_bin_lock("B-07", True)

    post_lines(api_client, build_count(7))

    assert get_copied_quantity("B-07", "1001") == 120


def test_reconciled_booking_saves_the_current_stock(api_client, erp):
    line = build_count(20)
    post_with_fault(api_client, erp, "drop_response", line)
    erp.add_movement("B-07", "1001", -5)

    post_lines(api_client, line)

    assert get_copied_quantity("B-07", "1001") == 15


def test_failure_to_update_the_copy_fails_no_line(api_client, monkeypatch):
    monkeypatch.setattr("bookings.stock.save_booked_quantities", Mock(side_effect=RuntimeError))

    assert get_outcomes(post_lines(api_client, build_count())) == ["booked"]


def test_failure_to_read_the_stock_fails_no_reconciled_line(
    api_client, erp, pending_count, run_before_erp_call
):
    erp.commit_late_submissions()
    run_before_erp_call("list_stock", Mock(side_effect=PermissionDeniedError))

    assert get_outcomes(post_lines(api_client, pending_count)) == ["booked"]


@pytest.mark.django_db(transaction=True)
def test_transfer_announces_both_bins(api_client, imported_catalog):
    post_lines(api_client, build_transfer())

    item_ids = {Item.objects.get(number="1001").id}
    bins = Bin.objects.filter(code__in=["B-07", "B-08"])
    assert pop_changes(imported_catalog.id) == {stock_bin.id: item_ids for stock_bin in bins}


@pytest.mark.django_db(transaction=True)
def test_booking_succeeds_while_redis_is_down(api_client, unreachable_redis, caplog):
    response = post_lines(api_client, build_count())

    assert get_outcomes(response) == ["booked"]
    assert "A live update was not published" in caplog.text
