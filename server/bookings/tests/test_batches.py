import random
from collections import Counter
from unittest.mock import Mock

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from bookings.tests.helpers import (
    build_correction,
    build_count,
    build_transfer,
    get_outcomes,
    get_results,
    post_lines,
)
from erp.connector import ErpConnector
from inventory.models import Item


def test_results_have_the_order_of_the_lines(api_client):
    lines = [build_count(), build_count(-1), build_count(binId="bin-B-08"), build_transfer()]

    results = get_results(post_lines(api_client, *lines))

    assert [result["localId"] for result in results] == [line["localId"] for line in lines]


def test_interleaved_bins_take_one_submission_each(api_client, erp):
    lines = [
        build_count(binId=bin_id, itemId=item_id)
        for item_id in ("item-1001", "item-1002", "item-1003")
        for bin_id in ("bin-B-07", "bin-B-08")
    ]

    post_lines(api_client, *lines)

    assert (len(erp.movements), erp.requests.count("POST /bookings")) == (6, 2)


def test_lines_of_one_bin_and_item_are_booked_in_order(api_client, erp):
    post_lines(api_client, build_count(20), build_correction(20, 18), build_transfer(5))

    assert [movement.quantity for movement in erp.movements] == [20, 18, 13]


def generate_line(generator):
    bin_id, target_bin_id = generator.sample(["bin-B-08", "bin-B-09", "bin-D-12"], 2)
    fields = {"binId": bin_id, "itemId": generator.choice(["item-1001", "item-1002"])}
    quantity = generator.randint(1, 9)
    if generator.random() < 0.5:
        return build_count(quantity, **fields)
    return build_transfer(quantity, targetBinId=target_bin_id, **fields)


def apply_in_sequence(lines):
    stock = Counter()
    for line in lines:
        source = (line["binId"], line["itemId"])
        if line["type"] == "count":
            stock[source] = line["quantity"]
        elif line["quantity"] <= stock[source]:
            stock[source] -= line["quantity"]
            stock[line["targetBinId"], line["itemId"]] += line["quantity"]
    return dict(stock)


@pytest.mark.parametrize("seed", range(5))
def test_batch_has_the_effect_of_its_lines_in_sequence(api_client, erp, seed):
    generator = random.Random(seed)
    lines = [generate_line(generator) for _ in range(20)]

    post_lines(api_client, *lines)

    expected_stock = apply_in_sequence(lines)
    assert {key: erp.get_stock(*key) for key in expected_stock} == expected_stock


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "count"},
        {"type": "correction", "previousQty": 20, "reason": "miscount"},
        {"type": "transfer", "targetBinId": "bin-B-08"},
    ],
    ids=lambda fields: fields["type"],
)
@pytest.mark.full_seed
def test_200_lines_make_as_many_queries_and_connector_calls_as_2(
    api_client, run_before_erp_call, fields
):
    def count_queries_and_connector_calls(line_count):
        items = Item.objects.filter(is_tracked=False)[:line_count]
        lines = [build_count(5, itemId=item.erp_id, **fields) for item in items]
        post_lines(api_client, *[build_count(20, itemId=item.erp_id) for item in items])
        record_call = Mock()
        for method_name in ErpConnector.__abstractmethods__:
            run_before_erp_call(method_name, record_call, count=1000)
        with CaptureQueriesContext(connection) as queries:
            assert get_outcomes(post_lines(api_client, *lines)) == ["booked"] * line_count
        return len(queries), record_call.call_count

    assert count_queries_and_connector_calls(200) == count_queries_and_connector_calls(2)
