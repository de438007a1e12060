from datetime import UTC, datetime
from decimal import Decimal

from erp.connectors.odoo import client
from erp.tests.contract.helpers import generate_code
from erp.values import ErpBarcode


def get_bin(harness, connector, bin_id):
    return next(entry for entry in connector.list_bins(harness.warehouse_id) if entry.id == bin_id)


def test_bin_label_is_its_barcode(harness, connector):
    barcode = generate_code()
    bin_id = harness.create_bin(generate_code(), barcode=barcode)

    assert get_bin(harness, connector, bin_id).label == barcode


def test_parent_name_is_the_parent_location(harness, connector):
    aisle = generate_code()
    bin_id = harness.create_bin(generate_code(), location_id=int(harness.create_bin(aisle)))

    assert get_bin(harness, connector, bin_id).parent_name == aisle


def test_warehouse_stock_location_is_no_parent_name(harness, connector, bin_id):
    assert get_bin(harness, connector, bin_id).parent_name == ""


def test_bin_with_a_repeated_name_has_its_path_as_code(harness, connector):
    aisle, name = generate_code(), generate_code()
    harness.create_bin(name)
    bin_id = harness.create_bin(name, location_id=int(harness.create_bin(aisle)))

    assert get_bin(harness, connector, bin_id).code.endswith(f"/{aisle}/{name}")


def test_item_without_an_internal_reference_is_numbered_by_id(harness, connector, item_id):
    harness.admin.update_record("product.product", item_id, default_code=False)

    [item] = connector.list_items(item_ids=[item_id])

    assert item.number == f"#{item_id}"


def test_renamed_piece_unit_is_still_pieces(fake_harness):
    item_id = fake_harness.create_item(generate_code(), "Hex bolt", "pcs", (), False)
    unit_id = fake_harness.admin.resolve_external_id("uom.product_uom_unit")
    fake_harness.admin.update_record("uom.uom", unit_id, name="Jednostki")

    [item] = fake_harness.start_session("operator").list_items(item_ids=[item_id])

    assert item.unit == "pcs"


def test_pack_quantity_is_in_the_items_unit(harness, connector, create_item):
    item_id = create_item(unit="kg")
    barcode = ErpBarcode(generate_code(), Decimal("2.5"))
    harness.admin.add_pack_barcode(item_id, barcode)

    [item] = connector.list_items(item_ids=[item_id])

    assert item.barcodes == (barcode,)


def test_new_pack_barcode_is_a_change_of_its_item(fake_odoo, fake_harness):
    item_id = fake_harness.create_item(generate_code(), "Hex bolt", "pcs", (), False)
    product = fake_odoo.database.get_record("product.product", int(item_id))
    product["write_date"] = "2020-01-01 00:00:00"
    changed_since = datetime.now(UTC)
    fake_harness.admin.add_pack_barcode(item_id, ErpBarcode(generate_code(), Decimal(6)))

    items = fake_harness.start_session("operator").list_items(changed_since)

    assert [item.id for item in items] == [item_id]


def test_item_that_is_no_longer_storable_is_reported_as_archived(harness, connector, create_item):
    item_id = create_item()
    changed_since = datetime.now(UTC)
    harness.admin.update_record("product.product", item_id, is_storable=False)

    items = connector.list_items(changed_since)

    assert [item.is_archived for item in items if item.id == item_id] == [True]


def test_malformed_item_ids_match_no_item(connector):
    assert list(connector.list_items(item_ids=["abc", "", "-1", "²", "9" * 10, "9" * 64])) == []


def test_items_are_read_across_pages(monkeypatch, connector, create_item):
    item_ids = [create_item() for _ in range(5)]
    monkeypatch.setattr(client, "PAGE_SIZE", 2)

    assert [item.id for item in connector.list_items(item_ids=item_ids)] == item_ids


def test_stock_is_the_sum_of_the_quants(harness, connector, bin_id, item_id):
    harness.add_quant(bin_id, item_id, 5)

    [row] = connector.list_stock(harness.warehouse_id, [bin_id])

    assert row.quantity == 15


def test_backdated_movement_is_dated_at_its_creation(harness, connector, bin_id, create_item):
    since = datetime.now(UTC)
    item_id = create_item(stock=10)
    [move_line] = harness.find_item_records("stock.move.line", item_id)
    harness.admin.update_record("stock.move.line", move_line["id"], date="2020-01-01 00:00:00")

    [movement] = connector.list_movements(bin_id, [item_id], since)

    assert movement.occurred_at >= since
