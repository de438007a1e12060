from dataclasses import replace
from uuid import uuid4

import pytest

from erp.errors import OutcomeUnknownError
from erp.tests.contract.helpers import submit_line
from erp.tests.odoo.harness import APPLY_CALL, STAGE_CALL
from erp.values import STALE_STOCK_CODE


def test_each_move_shows_its_own_reason_and_note(harness, connector, bin_id, create_item):
    lines = [
        harness.build_line(bin_id, create_item(), 5, type="correction", reason=reason, note=note)
        for reason, note in [("damage", ""), ("other", "Behind\nthe pallet, 100%")]
    ]

    connector.submit_bookings(uuid4(), lines)

    moves = [harness.find_item_records("stock.move", line.item_id, "reference") for line in lines]
    assert [move["reference"].partition(" [")[0] for [move] in moves] == [
        "Tallybin correction: damage",
        "Tallybin correction: other: Behind the pallet, 100%",
    ]


@pytest.mark.parametrize("line_count", [1, 10])
def test_batch_takes_six_calls(harness, connector, bin_id, create_item, line_count):
    lines = [harness.build_line(bin_id, create_item(), 5) for _ in range(line_count)]
    harness.proxy.call_names.clear()

    connector.submit_bookings(uuid4(), lines)

    assert len(harness.proxy.call_names) == 6


@pytest.mark.parametrize("quantity", [0, 3, 15, 40])
def test_count_over_duplicate_quants_is_one_movement(harness, connector, bin_id, item_id, quantity):
    harness.add_quant(bin_id, item_id, 5)
    initial_movement_count = harness.count_movements(item_id)

    submit_line(connector, harness.build_line(bin_id, item_id, quantity))

    assert harness.get_quantity(bin_id, item_id) == quantity
    assert harness.count_movements(item_id) == initial_movement_count + 1


@pytest.mark.parametrize("call", [STAGE_CALL, APPLY_CALL])
@pytest.mark.parametrize(("stock", "change"), [(10, -4), (0, 4)])
def test_movement_during_a_submission_is_not_erased(
    harness, connector, bin_id, create_item, call, stock, change
):
    item_id = create_item(stock)
    harness.proxy.run_before(call, lambda: harness.move_stock(bin_id, item_id, change))

    result = submit_line(connector, harness.build_line(bin_id, item_id, 7))

    assert result.code == STALE_STOCK_CODE
    assert harness.get_quantity(bin_id, item_id) == stock + change
    assert not harness.has_staged_count(item_id)


def test_quant_that_is_deleted_before_staging_is_stale(harness, connector, bin_id, create_item):
    item_id = create_item()
    harness.add_quant(bin_id, item_id, 0)
    harness.proxy.run_before(STAGE_CALL, harness.delete_empty_quants)

    assert submit_line(connector, harness.build_line(bin_id, item_id, 7)).code == STALE_STOCK_CODE


def test_count_replaces_an_outdated_count_that_stayed_staged(harness, connector, count):
    harness.proxy.defer_request(APPLY_CALL)
    with pytest.raises(OutcomeUnknownError):
        submit_line(connector, count)
    harness.move_stock(count.bin_id, count.item_id, -2)

    submit_line(connector, replace(count, system_qty=8))

    assert harness.get_quantity(count.bin_id, count.item_id) == 7


def test_count_that_is_cleared_in_odoo_is_not_confirmed(harness, connector, count):
    harness.proxy.run_before(
        APPLY_CALL, lambda: harness.call_quant_method("action_clear_inventory_quantity", count)
    )

    with pytest.raises(OutcomeUnknownError):
        submit_line(connector, count)
