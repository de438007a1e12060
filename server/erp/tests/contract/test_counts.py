from decimal import Decimal
from uuid import uuid4

import pytest

from erp.tests.contract.helpers import submit_line
from erp.values import STALE_STOCK_CODE, ErpConfirmation, ErpRejection


@pytest.mark.parametrize(("stock", "counted"), [(10, 7), (10, 25), (10, 0), (0, 4)])
def test_count_sets_the_stock(harness, connector, bin_id, create_item, stock, counted):
    item_id = create_item(stock)

    result = submit_line(connector, harness.build_line(bin_id, item_id, counted))

    assert isinstance(result, ErpConfirmation)
    assert harness.get_quantity(bin_id, item_id) == counted


@pytest.mark.parametrize("stock", [10, 0])
def test_count_without_a_difference_is_one_movement(harness, connector, bin_id, create_item, stock):
    item_id = create_item(stock)
    initial_movement_count = harness.count_movements(item_id)

    result = submit_line(connector, harness.build_line(bin_id, item_id, stock))

    assert isinstance(result, ErpConfirmation)
    assert harness.count_movements(item_id) == initial_movement_count + 1


def test_count_keeps_its_decimals(harness, connector, bin_id, create_item):
    item_id = create_item(stock=2, unit="kg")

    submit_line(connector, harness.build_line(bin_id, item_id, "1.35"))

    assert harness.get_quantity(bin_id, item_id) == Decimal("1.35")


def test_count_does_not_change_another_bin(harness, connector, bin_id, other_bin_id, item_id):
    submit_line(connector, harness.build_line(other_bin_id, item_id, 3))

    assert harness.get_quantity(bin_id, item_id) == 10


def test_correction_sets_the_stock(harness, connector, bin_id, item_id):
    submit_line(connector, harness.build_line(bin_id, item_id, 20))
    correction = harness.build_line(
        bin_id, item_id, 18, type="correction", reason="damage", note="Crushed <box> & 100%"
    )

    result = submit_line(connector, correction)

    assert isinstance(result, ErpConfirmation)
    assert harness.get_quantity(bin_id, item_id) == 18


def test_each_line_gets_its_own_reference(harness, connector, bin_id, create_item):
    lines = [harness.build_line(bin_id, create_item(stock), 5) for stock in (0, 5, 10)]

    results = connector.submit_bookings(uuid4(), lines)

    assert len({results[line.local_id].erp_ref for line in lines}) == 3


def test_count_against_stale_stock_keeps_the_pick(harness, connector, bin_id, item_id):
    line = harness.build_line(bin_id, item_id, 10)
    harness.move_stock(bin_id, item_id, Decimal(-4))

    result = submit_line(connector, line)

    assert result.code == STALE_STOCK_CODE
    assert harness.get_quantity(bin_id, item_id) == 6


def test_stale_line_can_be_submitted_again(harness, connector, bin_id, item_id):
    stale_line = harness.build_line(bin_id, item_id, 7, system_qty=Decimal(99))
    submit_line(connector, stale_line)

    submit_line(connector, harness.build_line(bin_id, item_id, 7, local_id=stale_line.local_id))

    assert harness.get_quantity(bin_id, item_id) == 7


def test_rejected_line_does_not_fail_the_others(harness, connector, bin_id, create_item):
    item_ids = [create_item(), create_item(), create_item()]
    lines = [harness.build_line(bin_id, item_id, 5) for item_id in item_ids]
    harness.archive_item(item_ids[1])

    results = connector.submit_bookings(uuid4(), lines)

    result_types = [type(results[line.local_id]) for line in lines]
    assert result_types == [ErpConfirmation, ErpRejection, ErpConfirmation]
    assert [harness.get_quantity(bin_id, item_id) for item_id in item_ids] == [5, 0, 5]


def test_count_of_an_archived_item_is_rejected(harness, connector, bin_id, create_item):
    line = harness.build_line(bin_id, create_item(), 5)
    harness.archive_item(line.item_id)

    assert submit_line(connector, line).code == "unknown_item"


def test_count_in_an_archived_bin_is_rejected(harness, connector, bin_id, create_item):
    line = harness.build_line(bin_id, create_item(), 5)
    harness.archive_bin(bin_id)

    assert submit_line(connector, line).code == "unknown_bin"


def test_count_of_a_tracked_item_is_rejected(harness, connector, bin_id, create_item):
    line = harness.build_line(bin_id, create_item(is_tracked=True), 5)

    assert submit_line(connector, line).code == "tracked_item"


def test_count_in_a_locked_bin_is_rejected(harness, connector, bin_id, item_id):
    harness.lock_bin(bin_id)

    result = submit_line(connector, harness.build_line(bin_id, item_id, 7))

    assert result.code == harness.locked_bin_code
    assert "locked" in result.message
    assert harness.get_quantity(bin_id, item_id) == 10
