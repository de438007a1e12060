"""The rules that depend on how an ERP reports movements, through the API with each connector."""

import pytest
from django.utils import timezone

from bookings.models import Booking
from bookings.tests.helpers import (
    build_correction,
    build_count,
    build_transfer,
    get_outcomes,
    post_lines,
)
from core.tests.helpers import get_error
from erp.tests.contract.conftest import (
    api_client,
    bin_id,
    create_item,
    harness,
    other_bin_id,
    post_login,
)

__all__ = ["api_client", "bin_id", "create_item", "harness", "other_bin_id", "post_login"]

pytestmark = pytest.mark.django_db


@pytest.fixture
def item_id(create_item):
    return create_item()


@pytest.fixture
def line_fields(bin_id, item_id):
    return {"binId": bin_id, "itemId": item_id, "stockAsOf": timezone.now().isoformat()}


@pytest.fixture(autouse=True)
def book_count_of_20(api_client, line_fields):
    assert get_outcomes(post_lines(api_client, build_count(20, **line_fields))) == ["booked"]


@pytest.mark.parametrize("booking_type", ["count", "transfer"])
def test_line_whose_response_was_dropped_is_booked_once(
    api_client, harness, line_fields, item_id, other_bin_id, booking_type
):
    target_bin_id = other_bin_id if booking_type == "transfer" else None
    line = build_count(type=booking_type, targetBinId=target_bin_id, **line_fields)
    initial_movement_count = harness.count_movements(item_id)
    harness.drop_submission_response()
    assert get_error(post_lines(api_client, line)) == (503, "outcome_pending")

    assert get_outcomes(post_lines(api_client, line)) == ["booked"]
    assert harness.count_movements(item_id) == initial_movement_count + 1


@pytest.mark.parametrize(
    ("booking_type", "expected_outcome"),
    [("count", "stock_moved"), ("correction", "superseded"), ("transfer", "booked")],
)
def test_line_that_a_restored_backup_lacks_is_not_booked_again(
    api_client, harness, line_fields, item_id, other_bin_id, booking_type, expected_outcome
):
    line = {
        "count": build_count(**line_fields),
        "correction": build_correction(20, 18, **line_fields),
        "transfer": build_transfer(targetBinId=other_bin_id, **line_fields),
    }[booking_type]
    assert get_outcomes(post_lines(api_client, line)) == ["booked"]
    movement_count = harness.count_movements(item_id)
    Booking.objects.filter(local_id=line["localId"]).delete()

    assert get_outcomes(post_lines(api_client, line)) == [expected_outcome]
    assert harness.count_movements(item_id) == movement_count


def test_count_does_not_erase_a_pick(api_client, harness, line_fields, bin_id, item_id):
    harness.move_stock(bin_id, item_id, -5)

    assert get_outcomes(post_lines(api_client, build_count(21, **line_fields))) == ["stock_moved"]


def test_own_bookings_reject_no_count(api_client, line_fields, other_bin_id):
    response = post_lines(
        api_client,
        build_transfer(targetBinId=other_bin_id, **line_fields),
        build_count(**line_fields),
        build_count(**line_fields | {"binId": other_bin_id}),
    )

    assert get_outcomes(response) == ["booked"] * 3


def test_corrections_keep_a_pick(api_client, harness, line_fields, bin_id, item_id):
    harness.move_stock(bin_id, item_id, -5)

    post_lines(
        api_client, build_correction(20, 19, **line_fields), build_correction(19, 18, **line_fields)
    )

    assert harness.get_quantity(bin_id, item_id) == 13
