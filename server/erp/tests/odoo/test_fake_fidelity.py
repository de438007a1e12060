"""Odoo's behaviours that the connector guards against, provoked without the connector.

With `ODOO_TEST_URL`, these tests show that the fakes and the real Odoo agree.
"""

from dataclasses import replace
from decimal import Decimal

import pytest

from erp.connectors.odoo.counts import WIZARD_MODEL
from erp.connectors.odoo.protocol import Command


def stage_count(harness, line):
    values = {
        "location_id": int(line.bin_id),
        "product_id": int(line.item_id),
        "inventory_quantity": float(line.quantity),
    }
    wizard = {"inventory_adjustment_name": "Count", "quant_ids": [(Command.CREATE, 0, values)]}
    return harness.admin.client.call_method(
        WIZARD_MODEL, "web_save", [], wizard, {}, context={"inventory_mode": True}
    )[0]["id"]


def book_count(harness, line):
    """Return the stock after the count."""
    harness.admin.client.call_method(WIZARD_MODEL, "action_apply", [stage_count(harness, line)])
    return harness.get_quantity(line.bin_id, line.item_id)


def test_repeated_direct_apply_zeroes_the_stock_in_19(harness, count):
    stage_count(harness, count)

    harness.call_quant_method("action_apply_inventory", count)
    harness.call_quant_method("action_apply_inventory", count)

    expected_quantity = {18: 7, 19: 0}[harness.admin.version]
    assert harness.get_quantity(count.bin_id, count.item_id) == expected_quantity


@pytest.mark.parametrize(("counted", "expected"), [("-1", "-1"), ("1.5", "1.5"), ("1.234", "1.23")])
def test_any_count_of_pieces_is_accepted_and_rounded(harness, count, counted, expected):
    assert book_count(harness, replace(count, quantity=counted)) == Decimal(expected)


def test_archived_bin_and_item_are_accepted(harness, bin_id, create_item):
    line = harness.build_line(bin_id, create_item(), 7)
    harness.archive_bin(bin_id)
    harness.archive_item(line.item_id)

    assert book_count(harness, line) == 7


def test_count_without_a_lot_is_booked_in_19(harness, bin_id, create_item):
    line = harness.build_line(bin_id, create_item(is_tracked=True), 7)

    assert book_count(harness, line) == {18: 0, 19: 7}[harness.admin.version]


def test_count_is_added_to_a_duplicate_quant(harness, count):
    harness.add_quant(count.bin_id, count.item_id, 10)

    assert book_count(harness, count) == 17


def test_count_is_added_to_the_stock_of_another_owner(harness, bin_id, create_item):
    item_id = create_item()
    owner_id = harness.admin.create_record("res.partner", name="Consignor")
    harness.add_quant(bin_id, item_id, 10, owner_id=owner_id)

    assert book_count(harness, harness.build_line(bin_id, item_id, 10)) == 20


def test_pick_of_more_than_the_stock_is_accepted(harness, bin_id, item_id):
    harness.move_stock(bin_id, item_id, -50)

    assert harness.get_quantity(bin_id, item_id) == -40
