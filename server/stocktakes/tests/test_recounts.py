import pytest

from bookings.tests.helpers import build_correction, build_count
from core.tests.helpers import get_error
from stocktakes.tests.helpers import (
    book_lines,
    get_json,
    list_differences,
    request_recount,
    start_count,
)


@pytest.fixture
def shortage(api_client):
    count = build_count(100)
    book_lines(api_client, count)
    return count


@pytest.fixture
def flagged_shortage(lead_client, shortage):
    assert request_recount(lead_client, shortage).status_code == 204
    return shortage


def list_flagged_lines(client):
    recounts = get_json(client, "bin-statuses")["recounts"]
    return [(recount["binId"], recount["itemId"]) for recount in recounts]


def test_request_flags_the_line(api_client, flagged_shortage):
    assert list_flagged_lines(api_client) == [("bin-B-07", "item-1001")]


def test_request_marks_the_difference(lead_client, flagged_shortage):
    assert list_differences(lead_client)[0]["isRecountRequested"]


def test_request_is_announced(lead_client, shortage, capture_event):
    event = capture_event(lambda: request_recount(lead_client, shortage))

    assert [recount["requestedBy"] for recount in event["statuses"]["recounts"]] == ["T. Reyes"]


def test_repeated_request_posts_one_message_with_the_bin(lead_client, warehouse, flagged_shortage):
    request_recount(lead_client, flagged_shortage)

    assert list(warehouse.messages.values_list("text", "bin__code")) == [("Recount 1001", "B-07")]


def test_new_count_of_the_line_clears_the_flag(api_client, flagged_shortage):
    book_lines(api_client, build_count(100))

    assert list_flagged_lines(api_client) == []


def test_count_of_another_line_keeps_the_flag(api_client, flagged_shortage):
    book_lines(api_client, build_count(40, itemId="item-1002"))

    assert len(list_flagged_lines(api_client)) == 1


def test_correction_keeps_the_flag(api_client, flagged_shortage):
    book_lines(api_client, build_correction(100, 101))

    assert len(list_flagged_lines(api_client)) == 1


def test_starting_a_count_clears_the_flag(lead_client, flagged_shortage):
    start_count(lead_client)

    assert list_flagged_lines(lead_client) == []


@pytest.mark.parametrize(("quantity", "expected_difference"), [(100, -20), (120, 0)])
def test_lead_sees_both_counts(
    create_api_client, lead_client, flagged_shortage, quantity, expected_difference
):
    book_lines(create_api_client("operator2"), build_count(quantity))

    [line] = list_differences(lead_client)
    counts = [(count["countedBy"], count["countedQty"]) for count in line["counts"]]
    assert counts == [("M. Lind", 100), ("J. Okafor", quantity)]
    assert line["difference"] == expected_difference


def test_request_for_an_outdated_count_is_refused(api_client, lead_client, shortage):
    book_lines(api_client, build_count(120))

    assert get_error(request_recount(lead_client, shortage)) == (404, "count_outdated")
