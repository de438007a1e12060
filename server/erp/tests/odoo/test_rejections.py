from uuid import uuid4

import pytest

from erp.connectors.odoo import counts, rejections
from erp.tests.contract.helpers import generate_code, submit_line
from erp.tests.odoo.harness import APPLY_CALL
from erp.values import ErpConfirmation

PACKAGE_MODELS = {18: "stock.quant.package", 19: "stock.package"}


@pytest.fixture
def package_id(harness):
    return harness.admin.create_record(PACKAGE_MODELS[harness.admin.version], name=generate_code())


@pytest.mark.parametrize(
    ("unit", "quantity", "expected_message"),
    [
        ("pcs", "-1", "The quantity cannot be negative."),
        ("pcs", "1.5", "Pieces must be a whole number."),
        ("kg", "1.234", "Odoo keeps this item in steps of 0.01 kg. Round the quantity."),
    ],
)
def test_invalid_quantity_is_rejected(
    harness, connector, bin_id, create_item, unit, quantity, expected_message
):
    line = harness.build_line(bin_id, create_item(unit=unit), quantity)

    assert submit_line(connector, line).message == expected_message


def test_unit_cannot_be_finer_than_the_database(harness, connector, bin_id):
    unit_id = harness.admin.create_unit("fl oz", rounding=0.001)
    item_id = harness.admin.create_record(
        "product.product", name="Oil", is_storable=True, uom_id=unit_id
    )

    result = submit_line(connector, harness.build_line(bin_id, str(item_id), "1.234"))

    assert "steps of 0.01 fl oz" in result.message


def test_item_that_is_not_storable_is_rejected(harness, connector, bin_id, create_item):
    line = harness.build_line(bin_id, create_item(), 5)
    harness.admin.update_record("product.product", line.item_id, is_storable=False)

    assert submit_line(connector, line) == rejections.NOT_STORABLE


def test_stock_in_a_package_is_rejected(harness, connector, count, package_id):
    harness.add_quant(count.bin_id, count.item_id, 5, package_id=package_id)

    assert submit_line(connector, count) == rejections.PACKAGED_STOCK


def test_emptied_package_receives_no_stock(harness, connector, bin_id, create_item, package_id):
    item_id = create_item()
    harness.add_quant(bin_id, item_id, 0, package_id=package_id)

    submit_line(connector, harness.build_line(bin_id, item_id, 7))

    [quant] = harness.find_item_records("stock.quant", item_id, "package_id", quantity=7)
    assert not quant["package_id"]


def test_stock_of_another_owner_is_rejected(harness, connector, count):
    owner_id = harness.admin.create_record("res.partner", name="Consignor")
    harness.add_quant(count.bin_id, count.item_id, 5, owner_id=owner_id)

    assert submit_line(connector, count) == rejections.CONSIGNED_STOCK


def test_remaining_lot_of_an_untracked_item_is_rejected(harness, connector, count):
    # With stock_account, Odoo 18 fails a direct call of this model's create method.
    values = {"name": "L1", "product_id": int(count.item_id)}
    [lot] = harness.admin.client.call_method("stock.lot", "web_save", [], values, {})
    harness.add_quant(count.bin_id, count.item_id, 5, lot_id=lot["id"])

    assert submit_line(connector, count) == rejections.TRACKED_ITEM


def test_line_that_odoo_refuses_fails_alone(harness, connector, bin_id, create_item):
    lines = [harness.build_line(bin_id, create_item(), 5) for _ in range(5)]
    harness.forbid_moves(product_id=lines[3].item_id)

    results = connector.submit_bookings(uuid4(), lines)

    assert results.pop(lines[3].local_id) == rejections.NOT_PERMITTED
    assert {type(result) for result in results.values()} == {ErpConfirmation}
    assert [harness.get_quantity(bin_id, line.item_id) for line in lines] == [5, 5, 5, 0, 5]


def test_locked_bin_is_not_tried_line_by_line(monkeypatch, harness, connector, bin_id, create_item):
    lines = [harness.build_line(bin_id, create_item(), 5) for _ in range(6)]
    harness.lock_bin(bin_id)
    monkeypatch.setattr(counts, "MAX_SPLIT_COUNT", 1)

    results = connector.submit_bookings(uuid4(), lines)

    assert list(results.values()) == [rejections.NOT_PERMITTED] * 6
    assert harness.proxy.call_names.count(APPLY_CALL) == 3


def test_refused_count_does_not_stay_staged(harness, connector, count):
    harness.lock_bin(count.bin_id)

    submit_line(connector, count)

    assert not harness.has_staged_count(count.item_id)
