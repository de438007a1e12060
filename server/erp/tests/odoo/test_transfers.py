from dataclasses import replace

import pytest

from erp.connectors.odoo import rejections
from erp.errors import UnavailableError
from erp.tests.contract.helpers import generate_code, submit_line
from erp.tests.odoo.harness import CREATE_PICKING_CALL


def find_pickings(harness, transfer):
    return harness.admin.find_records(
        "stock.picking", ["origin", "state"], location_id=int(transfer.bin_id)
    )


@pytest.fixture
def open_picking(harness, connector, transfer):
    """The picking of an attempt that did not get the response to its creation."""
    harness.proxy.drop_response(CREATE_PICKING_CALL)
    with pytest.raises(UnavailableError):
        submit_line(connector, transfer)
    [picking] = find_pickings(harness, transfer)
    return picking


def test_picking_shows_the_note(harness, connector, transfer):
    submit_line(connector, replace(transfer, note="Wrong shelf"))

    [picking] = find_pickings(harness, transfer)

    assert picking["origin"] == "Tallybin transfer: Wrong shelf"


def test_picking_lists_its_move_line(harness, connector, transfer):
    submit_line(connector, transfer)

    [picking] = find_pickings(harness, transfer)

    assert len(harness.admin.find_records("stock.move.line", [], picking_id=picking["id"])) == 1


def test_second_attempt_completes_the_open_picking(harness, connector, transfer, open_picking):
    submit_line(connector, transfer)

    assert find_pickings(harness, transfer) == [open_picking | {"state": "done"}]


def test_picking_that_was_cancelled_in_odoo_is_rejected(harness, connector, transfer, open_picking):
    harness.admin.client.call_method("stock.picking", "action_cancel", [open_picking["id"]])

    assert submit_line(connector, transfer) == rejections.TRANSFER_CANCELLED


def test_repeated_transfer_returns_the_first_result(harness, connector, transfer):
    first_result = submit_line(connector, transfer)

    second_result = submit_line(connector, replace(transfer, system_qty=7))

    assert second_result == first_result
    assert harness.get_quantity(transfer.target_bin_id, transfer.item_id) == 3


def test_pick_during_a_transfer_leaves_no_negative_stock(harness, connector, transfer):
    harness.proxy.run_before(
        CREATE_PICKING_CALL, lambda: harness.move_stock(transfer.bin_id, transfer.item_id, -9)
    )

    assert submit_line(connector, transfer) == rejections.STALE_STOCK
    assert harness.get_quantity(transfer.bin_id, transfer.item_id) == 1


def test_rejected_transfer_cancels_its_picking(harness, connector, transfer, bin_id, item_id):
    harness.proxy.run_before(CREATE_PICKING_CALL, lambda: harness.move_stock(bin_id, item_id, -1))

    submit_line(connector, transfer)

    assert [picking["state"] for picking in find_pickings(harness, transfer)] == ["cancel"]


def test_stale_transfer_can_be_submitted_again(harness, connector, transfer, bin_id, item_id):
    harness.proxy.run_before(CREATE_PICKING_CALL, lambda: harness.move_stock(bin_id, item_id, -1))
    submit_line(connector, transfer)

    submit_line(connector, replace(transfer, system_qty=9))

    assert harness.get_quantity(transfer.target_bin_id, item_id) == 3


def test_transfer_does_not_take_from_a_child_bin(harness, connector, bin_id, create_item, transfer):
    child_bin_id = harness.create_bin(generate_code(), location_id=int(bin_id))
    item_id = create_item()
    harness.move_stock(child_bin_id, item_id, 5)
    harness.move_stock(bin_id, item_id, 10)

    submit_line(connector, replace(transfer, item_id=item_id))

    assert harness.get_quantity(child_bin_id, item_id) == 5
    assert harness.get_quantity(bin_id, item_id) == 7
