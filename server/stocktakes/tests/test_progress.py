import pytest

from bookings.tests.helpers import build_correction, build_count
from core.tests.helpers import get_error
from stocktakes.tests.helpers import (
    WAREHOUSE_URL,
    book_lines,
    count_bin,
    get_json,
    insert_shortages,
    list_differences,
    start_count,
)


def test_totals_cover_bins_and_lines(lead_client, warehouse):
    count_bin(lead_client, "B-08")
    book_lines(lead_client, build_count(100))

    progress = get_json(lead_client, "count")

    assert (progress["countedBinCount"], progress["binCount"]) == (1, warehouse.bins.count())
    assert (progress["differenceCount"], progress["countedLineCount"]) == (1, 4)


def test_aisle_counts_its_bins_with_differences(lead_client):
    book_lines(lead_client, build_count(100))
    count_bin(lead_client, "B-07")
    count_bin(lead_client, "B-08")

    expected_aisle = {"aisle": "B", "binCount": 12, "countedBinCount": 2, "differingBinCount": 1}
    assert expected_aisle in get_json(lead_client, "count")["aisles"]


def test_new_count_starts_without_progress(lead_client):
    count_bin(lead_client, "B-08")
    get_json(lead_client, "count")

    start_count(lead_client)

    assert get_json(lead_client, "count")["countedLineCount"] == 0


def test_differences_are_ordered_by_absolute_size(lead_client):
    lines = [build_count(117), build_count(45, itemId="item-1002")]
    book_lines(lead_client, *lines, build_count(9, itemId="item-1033"))

    assert [line["difference"] for line in list_differences(lead_client)] == [-9, 5, -3]


def test_matching_line_is_not_a_difference(lead_client):
    count_bin(lead_client, "B-08")

    assert list_differences(lead_client) == []


def test_correction_after_a_pick_applies_to_its_count(lead_client, erp):
    book_lines(lead_client, build_count(100))
    erp.add_movement("B-07", "1001", -5)

    book_lines(lead_client, build_correction(100, 98))

    [line] = list_differences(lead_client)
    assert (line["difference"], [count["countedQty"] for count in line["counts"]]) == (-22, [98])


def test_correction_to_the_system_quantity_removes_the_difference(lead_client):
    book_lines(lead_client, build_count(100))

    book_lines(lead_client, build_correction(100, 120))

    assert get_json(lead_client, "count")["differenceCount"] == 0


def test_correction_of_the_previous_count_is_left_out(lead_client):
    book_lines(lead_client, build_count(100))
    start_count(lead_client)

    book_lines(lead_client, build_correction(100, 98))

    assert list_differences(lead_client) == []


@pytest.mark.full_seed
def test_pages_reach_every_difference_once(lead_client, warehouse):
    insert_shortages(warehouse, line_count=100)

    pages = [get_json(lead_client, "count/differences", offset=offset) for offset in (0, 50)]

    keys = {(line["binId"], line["itemId"]) for page in pages for line in page["lines"]}
    assert (len(keys), [page["hasMore"] for page in pages]) == (100, [True, False])


@pytest.mark.parametrize("line_count", [2, 200])
@pytest.mark.parametrize(
    ("path", "query_count"), [("count", 16), ("count/differences", 5), ("bin-statuses", 17)]
)
@pytest.mark.full_seed
def test_query_count_is_fixed(
    lead_client, warehouse, django_assert_num_queries, line_count, path, query_count
):
    insert_shortages(warehouse, line_count)

    with django_assert_num_queries(query_count):
        get_json(lead_client, path)


@pytest.mark.parametrize(
    "path",
    [
        "count/differences?offset=-1",
        f"count/differences?offset={10**30}",
        "count/differences?limit=201",
        "bin-statuses?since=yesterday",
        "bin-statuses?since=9999-12-31T23:59:59-14:00",
    ],
)
def test_invalid_query_is_refused(lead_client, path):
    assert get_error(lead_client.get(f"{WAREHOUSE_URL}/{path}")) == (400, "invalid_request")
