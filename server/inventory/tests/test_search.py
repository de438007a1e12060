import pytest

from accounts.models import Tenant
from dev.fake_erp.records import Barcode
from inventory.models import Item


@pytest.fixture(autouse=True)
def import_sample_items(erp, run_import):
    erp.add_item("X-1", "Crème brûlée Süßwaren Łódź 3×5", barcodes=[Barcode("009800000524")])
    erp.add_item("X-10", "Spare lid for X-1", barcodes=[Barcode("LID/10")])
    erp.add_item("X-2", "Crème 009800000525 100%")
    erp.add_item("X-3", "Crème, discontinued", is_archived=True)
    erp.add_movement("B-07", "X-2", 4)
    erp.add_movement("B-07", "X-10", 1)
    run_import()


def search_numbers(api_client, query, **parameters):
    return [row["number"] for row in api_client.get("/items", {"q": query, **parameters}).json()]


@pytest.mark.parametrize("query", ["CREME BRULEE", " brûl   crè ", "lodz susswaren 3x5"])
def test_words_match_in_any_case_accent_and_order(api_client, query):
    assert search_numbers(api_client, query) == ["X-1"]


def test_barcode_matches_in_another_form(api_client):
    assert search_numbers(api_client, "00985234") == ["X-1"]


def test_barcode_that_is_no_gtin_matches_as_stored(api_client):
    assert search_numbers(api_client, "]C0LID/10") == ["X-10"]


@pytest.mark.parametrize("query", ["009800000525", "00980000052"])
def test_near_miss_of_a_barcode_matches_nothing(api_client, query):
    assert search_numbers(api_client, query) == []


def test_item_number_comes_before_the_items_of_the_bin(api_client):
    assert search_numbers(api_client, "x-1", binId="bin-B-07") == ["X-1", "X-10"]


def test_items_of_the_bin_come_first_with_their_stock(api_client):
    rows = api_client.get("/items", {"q": "creme", "binId": "bin-B-07"}).json()

    assert [(row["number"], row["systemQty"]) for row in rows] == [("X-2", 4), ("X-1", 0)]


def test_archived_item_is_not_found(api_client):
    assert search_numbers(api_client, "discontinued") == []


def test_sql_wildcards_are_plain_text(api_client):
    assert search_numbers(api_client, "creme %") == ["X-2"]


@pytest.mark.full_seed
def test_results_end_at_50(api_client):
    assert len(search_numbers(api_client, "e", binId="bin-B-07")) == 50


@pytest.mark.full_seed
def test_blank_query_matches_every_item(api_client):
    assert len(search_numbers(api_client, " ")) == 50


def test_items_of_another_tenant_are_not_found(api_client):
    other_tenant = Tenant.objects.create(host="other.example.com", connector="rest")
    Item.objects.filter(number="X-1").update(tenant=other_tenant)

    assert search_numbers(api_client, "brulee") == []


def test_user_without_a_warehouse_cannot_search(create_api_client):
    assert create_api_client("unassigned").get("/items", {"q": "bolt"}).status_code == 403


@pytest.mark.parametrize("parameters", [{}, {"q": "a\x00"}, {"q": "a" * 501}])
def test_invalid_query_is_refused(api_client, parameters):
    assert api_client.get("/items", parameters).json()["code"] == "invalid_request"
