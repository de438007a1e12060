import pytest


@pytest.mark.parametrize(
    ("url", "max_query_count"),
    [
        ("/warehouses", 12),
        ("/warehouses/warehouse-W01/bins", 7),
        ("/warehouses/warehouse-W01/catalog", 18),
        ("/bins/bin-B-07/stock", 17),
        ("/items?q=bolt&binId=bin-B-07", 7),
    ],
)
@pytest.mark.full_seed
def test_list_stays_within_its_query_budget(
    lead_client, erp, imported_catalog, django_assert_max_num_queries, url, max_query_count
):
    for item in erp.items.values():
        erp.add_movement("B-07", item.number, 1)

    with django_assert_max_num_queries(max_query_count):
        assert lead_client.get(url).status_code == 200
