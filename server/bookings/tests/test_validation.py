import json
from uuid import uuid4

import pytest

from bookings.tests.helpers import (
    build_batch,
    build_correction,
    build_count,
    build_transfer,
    get_outcomes,
    get_results,
    post_lines,
    post_with_fault,
)
from core.tests.helpers import get_error
from inventory.models import Bin, Item

INVALID_LINES = {
    "negative quantity": (build_count(-1), "invalid_line"),
    "four decimals": (build_count(1.0005, itemId="item-1014"), "invalid_line"),
    "floating-point sum": (build_count(0.1 + 0.2, itemId="item-1014"), "invalid_line"),
    "just over the limit": (build_count(9_999_999.001, itemId="item-1014"), "invalid_line"),
    "huge integer": (build_count(10**2000), "invalid_line"),
    "huge float": (build_count(1e308), "invalid_line"),
    "text for a number": (build_count("7"), "invalid_line"),
    "boolean for a number": (build_count(True), "invalid_line"),
    "list for a number": (build_count([7]), "invalid_line"),
    "null quantity": (build_count(None), "invalid_line"),
    "only a localId": ({"localId": str(uuid4())}, "invalid_line"),
    "unknown type": (build_count(type="scrap"), "invalid_line"),
    "object for a type": (build_count(type={}), "invalid_line"),
    "object for an id": (build_count(binId={"id": 1}), "invalid_line"),
    "malformed stockAsOf": (build_count(stockAsOf="yesterday"), "invalid_line"),
    "stockAsOf in the year 1": (build_count(stockAsOf="0001-01-01T00:00:00Z"), "invalid_line"),
    "unknown counter": (build_count(countedBy="user-nobody"), "invalid_line"),
    "long note": (build_count(note="x" * 201), "invalid_line"),
    "fraction of a piece": (build_count(1.5), "whole_number_required"),
    "unknown bin": (build_count(binId="bin-Z-99"), "unknown_bin"),
    "unknown item": (build_count(itemId="item-0"), "unknown_item"),
    "tracked item": (build_count(itemId="item-1090"), "tracked_item"),
    "count with a target": (build_count(targetBinId="bin-B-08"), "invalid_line"),
    "correction without previousQty": (build_correction(None, 18), "invalid_line"),
    "correction without a reason": (build_correction(20, 18, reason=None), "invalid_line"),
    "correction with an unknown reason": (build_correction(20, 18, reason="x"), "invalid_line"),
    "transfer of 0": (build_transfer(0), "invalid_line"),
    "transfer without a target": (build_transfer(targetBinId=None), "invalid_line"),
    "transfer to the same bin": (build_transfer(targetBinId="bin-B-07"), "invalid_line"),
    "transfer to an unknown bin": (build_transfer(targetBinId="bin-Z-99"), "unknown_bin"),
}

MALFORMED_BATCHES = {
    "list": [],
    "malformed batchId": build_batch(build_count(), batchId="17"),
    "no lines": build_batch(),
    "201 lines": build_batch(*[build_count() for _ in range(201)]),
    "object for lines": build_batch() | {"lines": build_count()},
    "null for a line": build_batch(build_count(), None),
    "text for a line": build_batch(build_count(), "count"),
    "malformed localId": build_batch(build_count(), build_count(localId="17")),
    "number for a localId": build_batch(build_count(), build_count(localId=17)),
    "long deviceId": build_batch(build_count(), deviceId="x" * 129),
}


@pytest.mark.parametrize(("line", "code"), INVALID_LINES.values(), ids=INVALID_LINES)
def test_invalid_line_fails_alone(api_client, erp, line, code):
    valid_line = build_count(itemId="item-1002")

    response = post_lines(api_client, line, valid_line)

    assert get_outcomes(response) == [code, "booked"]
    assert [movement.local_id for movement in erp.movements] == [valid_line["localId"]]


def test_quantity_that_overflows_to_infinity_is_invalid(api_client):
    body = json.dumps(build_batch(build_count("QUANTITY"))).replace('"QUANTITY"', "1e999")

    response = api_client.post("/bookings", body, content_type="application/json")

    assert get_outcomes(response) == ["invalid_line"]


def test_error_message_names_the_invalid_field(api_client):
    [result] = get_results(post_lines(api_client, build_correction(None, 18)))

    assert result["error"]["message"] == "previousQty: Required for a correction."


@pytest.mark.parametrize(("model", "code"), [(Bin, "unknown_bin"), (Item, "unknown_item")])
def test_archived_record_is_refused_without_asking_the_erp(api_client, erp, model, code):
    model.objects.update(is_archived=True)

    response = post_with_fault(api_client, erp, "unavailable", build_count())

    assert get_outcomes(response) == [code]


@pytest.mark.parametrize("body", MALFORMED_BATCHES.values(), ids=MALFORMED_BATCHES)
def test_malformed_batch_is_refused_as_a_whole(api_client, erp, body):
    response = api_client.post("/bookings", body)

    assert get_error(response) == (400, "invalid_request")
    assert erp.movements == []


def test_optional_fields_may_be_absent(api_client):
    line = build_count()
    del line["stockAsOf"]

    response = api_client.post("/bookings", {"lines": [line]})

    assert get_outcomes(response) == ["booked"]


def test_optional_fields_may_be_null(api_client):
    names = ["targetBinId", "previousQty", "reason", "note", "stockAsOf", "countedAt", "countedBy"]

    response = post_lines(api_client, build_count(**dict.fromkeys(names)), deviceId=None)

    assert get_outcomes(response) == ["booked"]


@pytest.mark.parametrize(
    "counted_at",
    [
        "1970-01-01T00:00:00Z",
        "9999-12-31T23:59:59Z",
        "0001-01-01T00:00:00+14:00",
        "+275760-09-13T00:00:00.000Z",
        "Invalid Date",
    ],
)
def test_wrong_device_clock_fails_no_line(api_client, counted_at):
    assert get_outcomes(post_lines(api_client, build_count(countedAt=counted_at))) == ["booked"]
