from datetime import UTC, datetime, timedelta
from decimal import Decimal

from erp.tests.contract.helpers import generate_code
from erp.values import ErpBarcode, ErpItem, ErpStock


def test_warehouses_include_the_users_warehouse(harness, connector):
    assert harness.warehouse_id in [warehouse.id for warehouse in connector.list_warehouses()]


def test_bin_is_listed_with_its_code(harness, connector):
    code = generate_code()
    bin_id = harness.create_bin(code)

    bins = connector.list_bins(harness.warehouse_id)

    assert [entry.code for entry in bins if entry.id == bin_id] == [code]


def test_archived_bin_is_not_listed(harness, connector, bin_id):
    harness.archive_bin(bin_id)

    assert bin_id not in [entry.id for entry in connector.list_bins(harness.warehouse_id)]


def test_item_has_its_barcodes_and_the_piece_unit(harness, connector):
    number = generate_code()
    barcodes = (ErpBarcode(generate_code(), Decimal(1)), ErpBarcode(generate_code(), Decimal(12)))
    item_id = harness.create_item(number, "Gloves, Größe L", "pcs", barcodes, False)

    assert list(connector.list_items(item_ids=[item_id])) == [
        ErpItem(
            item_id, number, "Gloves, Größe L", "pcs", barcodes, is_tracked=False, is_archived=False
        )
    ]


def test_item_keeps_a_unit_other_than_pieces(connector, create_item):
    [item] = connector.list_items(item_ids=[create_item(unit="kg")])

    assert item.unit == "kg"


def test_lot_tracked_item_is_marked(connector, create_item):
    [item] = connector.list_items(item_ids=[create_item(is_tracked=True)])

    assert item.is_tracked


def test_unfiltered_items_contain_an_item_once(connector, item_id):
    assert [item.id for item in connector.list_items()].count(item_id) == 1


def test_empty_item_ids_match_no_item(connector, item_id):
    assert list(connector.list_items(item_ids=[])) == []


def test_changed_since_includes_a_change_in_the_same_second(harness, connector, item_id):
    changed_since = datetime.now(UTC)
    harness.rename_item(item_id, "Renamed bolt")

    items = connector.list_items(changed_since)

    assert [item.description for item in items if item.id == item_id] == ["Renamed bolt"]


def test_changed_since_excludes_earlier_changes(connector, item_id):
    assert list(connector.list_items(datetime.now(UTC) + timedelta(hours=1))) == []


def test_changed_since_reports_an_archived_item(harness, connector, create_item):
    item_id = create_item()
    changed_since = datetime.now(UTC)
    harness.archive_item(item_id)

    items = connector.list_items(changed_since)

    assert [item.is_archived for item in items if item.id == item_id] == [True]


def test_stock_is_filtered_by_bin(harness, connector, bin_id, other_bin_id, item_id):
    harness.move_stock(other_bin_id, item_id, Decimal(3))

    stock = connector.list_stock(harness.warehouse_id, [bin_id])

    assert list(stock) == [ErpStock(bin_id, item_id, Decimal(10))]


def test_warehouse_stock_has_one_row_per_bin(harness, connector, bin_id, other_bin_id, item_id):
    harness.move_stock(bin_id, item_id, Decimal(5))
    harness.move_stock(other_bin_id, item_id, Decimal(3))

    stock = connector.list_stock(harness.warehouse_id)

    rows = sorted((row.quantity, row.bin_id) for row in stock if row.item_id == item_id)
    assert rows == [(3, other_bin_id), (15, bin_id)]


def test_stock_omits_a_zero_quantity(harness, connector, bin_id, item_id):
    harness.move_stock(bin_id, item_id, Decimal(-10))

    assert list(connector.list_stock(harness.warehouse_id, [bin_id])) == []


def test_fractional_stock_is_exact(harness, connector, bin_id, create_item):
    item_id = create_item(stock="0.1", unit="kg")
    harness.move_stock(bin_id, item_id, Decimal("0.2"))

    [row] = connector.list_stock(harness.warehouse_id, [bin_id])

    assert row.quantity == Decimal("0.3")


def test_empty_bin_ids_match_no_stock(harness, connector, item_id):
    assert list(connector.list_stock(harness.warehouse_id, [])) == []
