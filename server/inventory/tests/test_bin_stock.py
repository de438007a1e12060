from datetime import datetime
from decimal import Decimal

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from erp.connectors.rest.connector import RestConnector
from inventory.models import Bin, BinStock, Item
from inventory.stock import import_bin_stock, import_warehouse_stock, save_booked_quantities

STOCK_URL = "/bins/bin-B-07/stock"


def fetch_quantities(api_client):
    return {line["number"]: line["systemQty"] for line in api_client.get(STOCK_URL).json()["lines"]}


def get_stored_quantity():
    row = BinStock.objects.filter(bin__code="B-07", item__number="1001").first()
    return row.system_qty if row else None


def save_booking(quantity):
    save_booked_quantities(
        Bin.objects.get(code="B-07"), {Item.objects.get(number="1001"): Decimal(quantity)}
    )


@pytest.fixture
def call_after_next_stock_read(monkeypatch):
    list_stock = RestConnector.list_stock

    def register_callback(callback):
        def list_stock_and_call_back(*arguments):
            monkeypatch.setattr(RestConnector, "list_stock", list_stock)
            rows = list(list_stock(*arguments))
            callback()
            return rows

        monkeypatch.setattr(RestConnector, "list_stock", list_stock_and_call_back)

    return register_callback


def test_stock_is_served_before_any_import(api_client):
    assert fetch_quantities(api_client).items() >= {"1001": 120, "1002": 40}.items()


def test_stock_includes_a_movement_after_the_import(api_client, erp, imported_catalog):
    erp.add_movement("B-07", "1001", -5)

    assert fetch_quantities(api_client)["1001"] == 115


def test_line_without_stock_is_left_out(api_client, erp, imported_catalog):
    erp.add_movement("B-07", "1001", -120)

    assert "1001" not in fetch_quantities(api_client)


def test_stock_of_an_item_that_the_copy_lacks_fetches_the_item(api_client, erp, imported_catalog):
    erp.add_item("9000", "Chain", unit="m")
    erp.add_movement("B-07", "9000", 2.125)

    assert fetch_quantities(api_client)["9000"] == 2.125


def test_stock_as_of_is_before_the_erp_read(api_client, call_after_next_stock_read):
    read_times = []
    call_after_next_stock_read(lambda: read_times.append(timezone.now()))

    stock_as_of = api_client.get(STOCK_URL).json()["stockAsOf"]

    assert datetime.fromisoformat(stock_as_of) < read_times[0]


def test_catalog_row_with_a_later_booking_is_newer_than_the_response(
    api_client, synchronized_client
):
    response_time = api_client.get(STOCK_URL).json()["stockAsOf"]
    save_booking(7)

    [row] = synchronized_client.fetch_page()["stock"]

    assert datetime.fromisoformat(row["stockAsOf"]) > datetime.fromisoformat(response_time)


def test_stock_is_not_served_from_the_copy_during_an_erp_outage(api_client, erp, imported_catalog):
    erp.fault_mode = "unavailable"

    assert api_client.get(STOCK_URL).status_code == 503


@pytest.mark.parametrize("bin_id", ["unknown", "x" * 500])
def test_unknown_bin_is_not_found(api_client, bin_id):
    assert api_client.get(f"/bins/{bin_id}/stock").json()["code"] == "unknown_bin"


def test_unknown_bins_read_the_bin_list_once(api_client, erp):
    api_client.get("/bins/unknown/stock")
    erp.requests.clear()

    api_client.get("/bins/other/stock")

    assert erp.requests == []


def test_bin_of_another_warehouse_is_refused(api_client, lead_client, erp):
    erp.add_bin("W02", "Z-1")
    lead_client.get("/bins/bin-Z-1/stock")

    assert api_client.get("/bins/bin-Z-1/stock").status_code == 403


def test_older_read_does_not_replace_a_newer_one(
    connector, erp, imported_catalog, call_after_next_stock_read
):
    def pick_and_read_bin():
        erp.add_movement("B-07", "1001", -5)
        import_bin_stock(connector, Bin.objects.get(code="B-07"))

    call_after_next_stock_read(pick_and_read_bin)

    import_warehouse_stock(connector, imported_catalog)

    assert get_stored_quantity() == 115


@pytest.mark.parametrize(("booked_quantity", "expected"), [(7, 7), (0, None)])
def test_older_read_does_not_replace_a_booking(
    connector, imported_catalog, call_after_next_stock_read, booked_quantity, expected
):
    call_after_next_stock_read(lambda: save_booking(booked_quantity))

    import_warehouse_stock(connector, imported_catalog)

    assert get_stored_quantity() == expected


def test_older_read_still_updates_the_lines_that_were_not_booked(
    api_client, erp, imported_catalog, call_after_next_stock_read
):
    erp.add_movement("B-07", "1002", -1)
    call_after_next_stock_read(lambda: save_booking(7))

    assert fetch_quantities(api_client)["1002"] == 39


def test_newer_read_replaces_a_booking(connector, imported_catalog):
    save_booking(7)

    import_warehouse_stock(connector, imported_catalog)

    assert get_stored_quantity() == 120


@pytest.mark.full_seed
def test_saving_200_booked_lines_takes_as_many_queries_as_2(imported_catalog):
    def count_queries(line_count):
        stock_bin = Bin.objects.get(code="B-07")
        quantities = dict.fromkeys(Item.objects.all()[:line_count], Decimal(3))
        with CaptureQueriesContext(connection) as queries:
            save_booked_quantities(stock_bin, quantities)
        return len(queries)

    assert count_queries(200) == count_queries(2)
