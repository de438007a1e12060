from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest

from erp.tests.contract.helpers import submit_line


def list_recent_movements(connector, bin_id, item_id):
    return connector.list_movements(bin_id, [item_id], datetime.now(UTC) - timedelta(hours=1))


def list_recent_changes(connector, bin_id, item_id):
    movements = list_recent_movements(connector, bin_id, item_id)
    return [(movement.quantity_change, movement.is_count) for movement in movements]


def test_movements_are_signed_and_oldest_first(harness, connector, bin_id, item_id):
    harness.move_stock(bin_id, item_id, Decimal(-4))

    assert list_recent_changes(connector, bin_id, item_id) == [(10, False), (-4, False)]


def test_movements_are_filtered_by_bin_and_item(
    harness, connector, bin_id, other_bin_id, item_id, create_item
):
    create_item(stock=5)
    harness.move_stock(other_bin_id, item_id, Decimal(3))

    assert list_recent_changes(connector, bin_id, item_id) == [(10, False)]


def test_movement_in_the_same_second_is_dated_after_since(harness, connector, bin_id, item_id):
    since = datetime.now(UTC)
    harness.move_stock(bin_id, item_id, Decimal(-4))

    pick = connector.list_movements(bin_id, [item_id], since)[-1]

    assert pick.quantity_change == -4
    assert pick.occurred_at >= since


def test_movements_before_since_are_excluded(connector, bin_id, item_id):
    since = datetime.now(UTC) + timedelta(minutes=1)

    assert connector.list_movements(bin_id, [item_id], since) == []


@pytest.mark.parametrize(
    ("booking_type", "quantity", "expected_change"),
    [("count", 7, -3), ("count", 10, 0), ("correction", 12, 2)],
)
def test_count_and_correction_are_count_movements(
    harness, connector, bin_id, item_id, booking_type, quantity, expected_change
):
    submit_line(connector, harness.build_line(bin_id, item_id, quantity, type=booking_type))

    assert list_recent_changes(connector, bin_id, item_id) == [(10, False), (expected_change, True)]


def test_count_movement_has_the_bookings_reference(harness, connector, bin_id, item_id):
    confirmation = submit_line(connector, harness.build_line(bin_id, item_id, 7))

    assert list_recent_movements(connector, bin_id, item_id)[-1].reference == confirmation.erp_ref


def test_transfer_is_a_movement_of_both_bins(harness, connector, bin_id, other_bin_id, item_id):
    line = harness.build_line(bin_id, item_id, 3, type="transfer", target_bin_id=other_bin_id)
    erp_ref = submit_line(connector, line).erp_ref

    source = list_recent_movements(connector, bin_id, item_id)[-1]
    [target] = list_recent_movements(connector, other_bin_id, item_id)

    assert (source.reference, source.quantity_change, source.is_count) == (erp_ref, -3, False)
    assert (target.reference, target.quantity_change, target.is_count) == (erp_ref, 3, False)
