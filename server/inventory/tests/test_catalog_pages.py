import pytest
from django.db.models import F

from inventory import catalog_pages
from inventory.models import Item


@pytest.fixture
def use_small_pages(monkeypatch):
    monkeypatch.setattr(catalog_pages, "BINS_PER_PAGE", 20)
    monkeypatch.setattr(catalog_pages, "ITEMS_PER_PAGE", 150)
    monkeypatch.setattr(catalog_pages, "STOCKED_BINS_PER_PAGE", 20)


@pytest.mark.full_seed
def test_pages_add_up_to_the_stock_of_the_erp(use_small_pages, synchronized_client, erp):
    assert synchronized_client.stock == {
        bin_id: {item_id: float(quantity) for item_id, quantity in erp.stock[bin_id].items()}
        for bin_id, stock_bin in erp.bins.items()
        if stock_bin.warehouse_id == erp.get_warehouse_id("W01")
    }


@pytest.mark.full_seed
def test_pages_contain_each_item_once(use_small_pages, imported_catalog, catalog_client, erp):
    item_ids = [item["id"] for page in catalog_client.fetch_pages() for item in page["items"]]

    assert sorted(item_ids) == sorted(erp.items)


@pytest.mark.full_seed
def test_stock_never_arrives_before_its_items(use_small_pages, imported_catalog, catalog_client):
    while not catalog_client.stock:
        catalog_client.fetch_page()

    assert len(catalog_client.items) == Item.objects.count()


@pytest.mark.full_seed
def test_remaining_count_is_the_size_of_the_later_pages(
    use_small_pages, imported_catalog, catalog_client
):
    first_page, *later_pages = catalog_client.fetch_pages()

    assert first_page["remainingCount"] == sum(
        len(page[field]) for page in later_pages for field in ("bins", "items", "stock")
    )


def test_bins_are_served_before_the_first_import(catalog_client):
    catalog_client.fetch_page()

    assert "bin-B-07" in catalog_client.bins


def test_copy_is_not_complete_before_the_first_import(catalog_client):
    catalog_client.fetch_page()

    assert catalog_client.fetch_page()["hasMore"]


def test_page_is_compressed(api_client, catalog_client):
    response = api_client.get(catalog_client.url, HTTP_ACCEPT_ENCODING="gzip")

    assert response["Content-Encoding"] == "gzip"


def test_import_without_changes_sends_no_rows(synchronized_client, run_import):
    run_import()

    page = synchronized_client.fetch_page()

    assert page["bins"] + page["items"] + page["stock"] == []


def test_import_without_changes_advances_stock_as_of(synchronized_client, run_import):
    previous_time = synchronized_client.fetch_page()["stockAsOf"]

    run_import()

    assert synchronized_client.fetch_page()["stockAsOf"] > previous_time


def test_movement_sends_only_its_bin(synchronized_client, erp, run_import):
    erp.add_movement("B-07", "1001", -5)
    run_import()

    assert [row["binId"] for row in synchronized_client.fetch_page()["stock"]] == ["bin-B-07"]


def test_item_change_sends_only_that_item(synchronized_client, erp, run_import):
    erp.update_item("1001", description="Renamed")
    run_import()

    assert [row["description"] for row in synchronized_client.fetch_page()["items"]] == ["Renamed"]


def test_archived_bin_is_deleted(synchronized_client, erp, run_import):
    erp.get_bin("B-07").is_archived = True
    run_import()

    assert synchronized_client.fetch_page()["deletedBinIds"] == ["bin-B-07"]


def test_restored_bin_gets_its_stock_again(synchronized_client, erp, run_import):
    for is_archived in (True, False):
        erp.get_bin("B-07").is_archived = is_archived
        run_import()
        synchronized_client.fetch_pages()

    assert synchronized_client.stock["bin-B-07"]["item-1001"] == 120


def test_archived_item_without_stock_is_deleted(synchronized_client, erp, run_import):
    erp.add_item("9000", "Chain", is_archived=True)
    run_import()

    assert synchronized_client.fetch_page()["deletedItemIds"] == ["item-9000"]


def test_archived_item_with_stock_is_kept(synchronized_client, erp, run_import):
    erp.update_item("1001", is_archived=True)
    run_import()

    assert synchronized_client.fetch_page()["deletedItemIds"] == []


def test_deleted_item_returns_with_new_stock(synchronized_client, erp, run_import):
    erp.add_item("9000", "Chain", is_archived=True)
    run_import()
    synchronized_client.fetch_pages()
    erp.add_movement("B-07", "9000", 1)
    run_import()

    synchronized_client.fetch_pages()

    assert "item-9000" in synchronized_client.items


@pytest.mark.parametrize("cursor", ["text", "0" * 32 + ".1.1.1", "9" * 5000])
def test_malformed_cursor_is_invalid(api_client, catalog_client, cursor):
    assert api_client.get(catalog_client.url, {"cursor": cursor}).json()["code"] == "invalid_cursor"


def test_cursor_of_another_warehouse_is_invalid(lead_client, synchronized_client):
    response = lead_client.get(
        "/warehouses/warehouse-W02/catalog", {"cursor": synchronized_client.cursor}
    )

    assert response.json()["code"] == "invalid_cursor"


def test_cursor_ahead_of_a_restored_database_is_invalid(synchronized_client):
    Item.objects.update(version=F("version") - 1)

    assert synchronized_client.request_page().json()["code"] == "invalid_cursor"


def test_moving_a_bin_invalidates_the_cursors_of_its_previous_warehouse(
    lead_client, synchronized_client, erp
):
    erp.get_bin("B-07").warehouse_id = erp.get_warehouse_id("W02")

    lead_client.get("/warehouses/warehouse-W02/bins")

    assert synchronized_client.request_page().json()["code"] == "invalid_cursor"
