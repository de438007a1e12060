from decimal import Decimal
from uuid import uuid4

import pytest

from erp.errors import OutcomeUnknownError
from erp.tests.contract.helpers import submit_line


@pytest.fixture(params=["count", "count_without_difference", "correction", "transfer"])
def line(request, harness, bin_id, other_bin_id, item_id):
    fields = {
        "count": {"quantity": 7},
        "count_without_difference": {"quantity": 10},
        "correction": {"quantity": 8, "type": "correction", "reason": "other", "note": "Wet"},
        "transfer": {"quantity": 3, "type": "transfer", "target_bin_id": other_bin_id},
    }
    return harness.build_line(bin_id, item_id, **fields[request.param])


def test_search_returns_the_submissions_references(connector, line):
    submission_key = uuid4()
    results = connector.submit_bookings(submission_key, [line])

    assert connector.find_bookings(submission_key, [line]) == results


def test_booking_with_a_dropped_response_is_found_and_booked_once(harness, connector, line):
    submission_key = uuid4()
    initial_movement_count = harness.count_movements(line.item_id)
    harness.drop_submission_response()
    with pytest.raises(OutcomeUnknownError):
        connector.submit_bookings(submission_key, [line])

    confirmations = connector.find_bookings(submission_key, [line])

    assert list(confirmations) == [line.local_id]
    assert harness.count_movements(line.item_id) == initial_movement_count + 1


def test_another_user_finds_the_booking(harness, connector, line):
    submission_key = uuid4()
    results = harness.start_session("lead").submit_bookings(submission_key, [line])

    assert connector.find_bookings(submission_key, [line]) == results


def test_search_for_an_unsent_line_finds_and_books_nothing(harness, connector, line):
    initial_movement_count = harness.count_movements(line.item_id)

    assert connector.find_bookings(uuid4(), [line]) == {}
    assert harness.count_movements(line.item_id) == initial_movement_count


def test_search_ignores_an_equal_count_of_another_submission(harness, connector, bin_id, item_id):
    unsent_line = harness.build_line(bin_id, item_id, 7)
    submit_line(connector, harness.build_line(bin_id, item_id, 7))

    assert connector.find_bookings(uuid4(), [unsent_line]) == {}


def test_search_omits_a_rejected_line(harness, connector, bin_id, create_item):
    booked_line = harness.build_line(bin_id, create_item(), 7)
    stale_line = harness.build_line(bin_id, create_item(), 7, system_qty=Decimal(99))
    submission_key = uuid4()
    connector.submit_bookings(submission_key, [booked_line, stale_line])

    confirmations = connector.find_bookings(submission_key, [booked_line, stale_line])

    assert list(confirmations) == [booked_line.local_id]
