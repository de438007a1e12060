from datetime import timedelta

import pytest
from django.db.models import F

from erp.values import ErpBin
from inventory.bins import get_aisle
from inventory.models import Catalog

BINS_URL = "/warehouses/warehouse-W01/bins"


def list_codes(response):
    return [row["code"] for row in response.json()]


def backdate_bin_lists():
    Catalog.objects.update(bins_as_of=F("bins_as_of") - timedelta(minutes=2))


def test_warehouse_list_includes_a_new_assignment(api_client, erp):
    erp.users["operator"].warehouse_codes = ["W02", "W01"]

    assert list_codes(api_client.get("/warehouses")) == ["W01", "W02"]


def test_warehouse_list_is_the_stored_one_during_an_erp_outage(api_client, erp):
    erp.fault_mode = "unavailable"

    assert list_codes(api_client.get("/warehouses")) == ["W01"]


def test_bins_are_listed_before_any_import(api_client, erp):
    erp.add_bin("W01", "Z-1", label="Dock")

    assert {
        "id": "bin-Z-1",
        "warehouseId": "warehouse-W01",
        "code": "Z-1",
        "label": "Dock",
        "aisle": "Z",
    } in api_client.get(BINS_URL).json()


def test_old_bin_list_is_read_again(api_client, erp):
    api_client.get(BINS_URL)
    backdate_bin_lists()
    erp.get_bin("B-08").is_archived = True

    assert "B-08" not in list_codes(api_client.get(BINS_URL))


def test_old_bin_list_is_served_during_an_erp_outage(api_client, erp):
    api_client.get(BINS_URL)
    backdate_bin_lists()
    erp.fault_mode = "unavailable"

    assert "B-08" in list_codes(api_client.get(BINS_URL))


def test_missing_bin_list_is_an_error_during_an_erp_outage(api_client, erp):
    erp.fault_mode = "unavailable"

    assert api_client.get(BINS_URL).json()["code"] == "erp_unavailable"


@pytest.mark.parametrize("resource", ["bins", "catalog"])
@pytest.mark.parametrize("warehouse_id", ["warehouse-W02", "unknown"])
def test_warehouse_that_the_user_lacks_is_refused(api_client, lead_client, warehouse_id, resource):
    assert api_client.get(f"/warehouses/{warehouse_id}/{resource}").status_code == 403


@pytest.mark.parametrize(
    ("code", "parent_name", "expected"),
    [
        ("B-07", "Mezzanine", "Mezzanine"),
        ("B-07", "", "B"),
        ("12.03.4", "", "12"),
        ("Ü1_04", "", "Ü1"),
        ("DOCK", "", "DOCK"),
        ("#", "", "#"),
    ],
)
def test_aisle_is_the_parent_or_the_start_of_the_code(code, parent_name, expected):
    assert get_aisle(ErpBin("1", code, "", parent_name)) == expected
