from datetime import timedelta

import pytest

from bookings.tests.helpers import (
    backdate_bookings,
    build_correction,
    build_count,
    build_transfer,
    get_outcomes,
    post_lines,
)


@pytest.fixture(autouse=True)
def book_count_of_20(imported_catalog, api_client):
    post_lines(api_client, build_count(20))


def test_correction_keeps_a_pick_made_after_the_count(api_client, erp):
    correction = build_correction(20, 18)
    erp.add_movement("B-07", "1001", -5)

    post_lines(api_client, correction)

    assert erp.get_quantity("B-07", "1001") == 13


def test_correction_keeps_a_pick_made_during_the_request(api_client, erp, run_before_erp_call):
    run_before_erp_call("submit_bookings", lambda: erp.add_movement("B-07", "1001", -5))

    post_lines(api_client, build_correction(20, 18))

    assert erp.get_quantity("B-07", "1001") == 13


def test_reason_and_note_reach_the_erp(api_client, erp):
    note = "=Größe <b>📦".ljust(200, "x")

    post_lines(api_client, build_correction(20, 18, reason="other", note=note))

    assert (erp.movements[-1].reason, erp.movements[-1].note) == ("other", note)


def test_correction_can_be_corrected(api_client, erp):
    post_lines(api_client, build_correction(20, 0), build_correction(0, 19))

    assert erp.get_quantity("B-07", "1001") == 19


def test_another_user_can_send_the_correction_of_the_counter(lead_client):
    response = post_lines(lead_client, build_correction(20, 18, countedBy="user-operator"))

    assert get_outcomes(response) == ["booked"]


def test_transfer_does_not_supersede_the_count(api_client, lead_client, erp):
    post_lines(lead_client, build_transfer(5))

    post_lines(api_client, build_correction(20, 18))

    assert erp.get_quantity("B-07", "1001") == 13


def test_rejected_count_does_not_supersede_the_count(api_client):
    response = post_lines(api_client, build_count(1.5), build_correction(20, 18))

    assert get_outcomes(response) == ["whole_number_required", "booked"]


def test_equal_count_of_another_user_supersedes(api_client, lead_client):
    post_lines(lead_client, build_count(20))

    assert get_outcomes(post_lines(api_client, build_correction(20, 18))) == ["superseded"]


def test_equal_count_made_in_the_erp_supersedes(api_client, erp):
    erp.add_movement("B-07", "1001", 0, is_count=True)

    assert get_outcomes(post_lines(api_client, build_correction(20, 18))) == ["superseded"]


def test_own_correction_supersedes(api_client):
    response = post_lines(api_client, build_correction(20, 18), build_correction(20, 17))

    assert get_outcomes(response) == ["booked", "superseded"]


@pytest.mark.parametrize("fields", [{"itemId": "item-1002"}, {"binId": "bin-B-08"}], ids=str)
def test_correction_without_a_count_is_superseded(api_client, fields):
    response = post_lines(api_client, build_correction(20, 21, **fields))

    assert get_outcomes(response) == ["superseded"]


@pytest.mark.parametrize(
    ("age", "expected"),
    [(timedelta(days=7, minutes=-1), "booked"), (timedelta(days=7), "superseded")],
)
def test_count_can_be_corrected_for_seven_days(api_client, age, expected):
    backdate_bookings(age)

    assert get_outcomes(post_lines(api_client, build_correction(20, 18))) == [expected]


@pytest.mark.parametrize(("quantity", "expected"), [(15, "booked"), (14, "insufficient_stock")])
def test_correction_cannot_make_the_stock_negative(api_client, erp, quantity, expected):
    erp.add_movement("B-07", "1001", -15)

    assert get_outcomes(post_lines(api_client, build_correction(20, quantity))) == [expected]
