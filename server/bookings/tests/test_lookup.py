from datetime import timedelta

import pytest

from bookings.tests.helpers import (
    backdate_bookings,
    build_count,
    get_results,
    look_up_line,
    post_lines,
    post_with_fault,
)
from core.tests.helpers import get_error


@pytest.mark.parametrize("bin_id", ["bin-B-07", "bin-C-01"], ids=["booked", "rejected"])
def test_lookup_returns_the_stored_result(api_client, bin_id):
    line = build_count(binId=bin_id)
    [result] = get_results(post_lines(api_client, line))

    assert look_up_line(api_client, line).json() == result


def test_line_that_never_arrived_is_unknown(api_client):
    assert get_error(look_up_line(api_client, build_count())) == (404, "unknown_booking")


def test_lookup_finds_a_line_whose_response_was_dropped(api_client, erp):
    line = build_count()
    post_with_fault(api_client, erp, "drop_response", line)

    assert look_up_line(api_client, line).json()["erpRef"] == erp.movements[0].reference


def test_line_that_may_still_commit_is_pending(api_client, pending_count):
    assert get_error(look_up_line(api_client, pending_count)) == (503, "outcome_pending")


def test_line_that_can_no_longer_commit_is_unknown(api_client, erp, pending_count):
    backdate_bookings(timedelta(minutes=6))

    assert get_error(look_up_line(api_client, pending_count)) == (404, "unknown_booking")
    assert erp.movements == []
