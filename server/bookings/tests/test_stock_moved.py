from datetime import datetime

import pytest

from bookings.tests.helpers import (
    build_count,
    build_transfer,
    get_outcomes,
    get_results,
    post_lines,
)


def test_count_does_not_erase_a_later_pick(api_client, erp):
    count = build_count(120)
    erp.add_movement("B-07", "1001", -120)

    assert get_outcomes(post_lines(api_client, count)) == ["stock_moved"]
    assert erp.get_quantity("B-07", "1001") == 0


def test_error_has_the_latest_foreign_movement(api_client, erp):
    count = build_count(itemId="item-1014")
    erp.add_movement("B-07", "1014", -5)
    pick = erp.add_movement("B-07", "1014", -2.5)
    post_lines(api_client, build_transfer(itemId="item-1014"))

    [result] = get_results(post_lines(api_client, count))

    movement = result["error"]["movement"]
    assert movement["quantityChange"] == -2.5
    assert datetime.fromisoformat(movement["occurredAt"]) == pick.occurred_at


def test_movements_that_sum_to_zero_reject_the_count(api_client, erp):
    count = build_count()
    erp.add_movement("B-07", "1001", -5)
    erp.add_movement("B-07", "1001", 5)

    assert get_outcomes(post_lines(api_client, count)) == ["stock_moved"]


def test_movement_without_a_change_is_ignored(api_client, erp):
    count = build_count()
    erp.add_movement("B-07", "1001", 0, is_count=True)

    assert get_outcomes(post_lines(api_client, count)) == ["booked"]


def test_movement_rejects_only_its_own_bin_and_item(api_client, erp):
    counts = [build_count(), build_count(itemId="item-1002"), build_count(binId="bin-B-08")]
    erp.add_movement("B-07", "1001", -5)

    assert get_outcomes(post_lines(api_client, *counts)) == ["stock_moved", "booked", "booked"]


def test_each_line_is_checked_from_its_own_stock_as_of(api_client, erp):
    earlier_count = build_count(itemId="item-1002")
    erp.add_movement("B-07", "1001", -5)

    response = post_lines(api_client, earlier_count, build_count())

    assert get_outcomes(response) == ["booked", "booked"]


def test_count_without_stock_as_of_is_not_checked(api_client, erp):
    counts = [build_count(stockAsOf=None), build_count(itemId="item-1002")]
    erp.add_movement("B-07", "1001", -5)

    assert get_outcomes(post_lines(api_client, *counts)) == ["booked", "booked"]


def test_counted_at_has_no_effect(api_client, erp):
    count = build_count(countedAt="2999-01-01T00:00:00Z")
    erp.add_movement("B-07", "1001", -5)

    assert get_outcomes(post_lines(api_client, count)) == ["stock_moved"]


@pytest.mark.parametrize(
    ("sender", "counted_by", "device_id", "expected"),
    [
        ("operator", "user-operator", "device-1", "booked"),
        ("operator2", "user-operator", "device-1", "booked"),
        ("operator", "user-operator", "device-2", "stock_moved"),
        ("operator2", "user-operator2", "device-1", "stock_moved"),
    ],
)
def test_only_bookings_of_the_same_counter_and_device_are_ignored(
    api_client, create_api_client, sender, counted_by, device_id, expected
):
    count = build_count(8)
    post_lines(create_api_client(sender), build_count(7, countedBy=counted_by), deviceId=device_id)

    assert get_outcomes(post_lines(api_client, count)) == [expected]


@pytest.mark.parametrize("bin_id", ["bin-B-07", "bin-B-08"], ids=["source", "target"])
@pytest.mark.parametrize(
    ("device_id", "expected"), [("device-1", "booked"), ("device-2", "stock_moved")]
)
def test_only_own_transfers_are_ignored(api_client, bin_id, device_id, expected):
    count = build_count(binId=bin_id)
    post_lines(api_client, build_transfer(), deviceId=device_id)

    assert get_outcomes(post_lines(api_client, count)) == [expected]


@pytest.mark.parametrize("method_name", ["list_stock", "list_movements", "submit_bookings"])
def test_pick_during_the_request_is_not_erased(api_client, erp, run_before_erp_call, method_name):
    run_before_erp_call(method_name, lambda: erp.add_movement("B-07", "1001", -5))

    assert get_outcomes(post_lines(api_client, build_count(120))) == ["stock_moved"]
    assert erp.get_quantity("B-07", "1001") == 115
