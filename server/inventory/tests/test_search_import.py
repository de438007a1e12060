from core.tests.helpers import get_error
from inventory.models import Catalog


def test_item_is_found_before_any_import(api_client):
    assert api_client.get("/items?q=1001").json()[0]["id"] == "item-1001"


def test_stock_of_the_bin_is_included_before_any_import(api_client):
    assert api_client.get("/items?q=1001&binId=bin-B-07").json()[0]["systemQty"] == 120


def test_only_the_first_search_calls_the_erp(api_client, erp):
    api_client.get("/items?q=1001&binId=bin-B-07")
    erp.requests.clear()

    api_client.get("/items?q=bolt&binId=bin-B-07")

    assert erp.requests == []


def test_no_match_in_an_incomplete_copy_is_an_error(api_client, erp):
    erp.fault_mode = "unavailable"

    assert get_error(api_client.get("/items?q=1001")) == (503, "erp_unavailable")


def test_match_in_an_incomplete_copy_is_returned(api_client, erp):
    api_client.get("/bins/bin-B-07/stock")
    erp.fault_mode = "unavailable"

    assert api_client.get("/items?q=1001").json()[0]["id"] == "item-1001"


def test_unfinished_import_is_left_to_a_worker(api_client, erp):
    erp.fault_mode = "unavailable"

    api_client.get("/items?q=1001")

    assert Catalog.objects.get().import_enqueued_at is not None
