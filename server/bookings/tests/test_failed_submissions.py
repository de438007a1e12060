from unittest.mock import Mock

import pytest

from bookings.models import Booking
from bookings.tests.helpers import (
    build_count,
    build_transfer,
    get_outcomes,
    post_lines,
    post_with_fault,
)
from core.tests.helpers import get_error
from erp.connectors.rest.connector import RestConnector
from erp.errors import PermissionDeniedError, SessionExpiredError, UnavailableError

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize(
    ("error_class", "status"),
    [(UnavailableError, 503), (SessionExpiredError, 401), (PermissionDeniedError, 403)],
)
def test_refused_submission_leaves_no_row(api_client, run_before_erp_call, error_class, status):
    run_before_erp_call("submit_bookings", Mock(side_effect=error_class))

    assert get_error(post_lines(api_client, build_count())) == (status, error_class.code)
    assert not Booking.objects.exists()


def test_resend_after_an_outage_is_booked_at_once(api_client, erp):
    line = build_count()
    post_with_fault(api_client, erp, "unavailable", line)

    assert get_outcomes(post_lines(api_client, line)) == ["booked"]


def test_submission_does_not_start_near_the_deadline(api_client, erp, monkeypatch, settings):
    def list_movements_slowly(connector, *arguments):
        connector.deadline -= settings.ERP_TIMEOUT_SECONDS * 0.7
        return []

    monkeypatch.setattr(RestConnector, "list_movements", list_movements_slowly)

    assert get_error(post_lines(api_client, build_count())) == (503, "erp_unavailable")
    assert "POST /bookings" not in erp.requests


def test_only_the_stale_line_is_submitted_again(api_client, erp, run_before_erp_call):
    run_before_erp_call("submit_bookings", lambda: erp.add_movement("B-07", "1001", -10))

    post_lines(api_client, build_transfer(5), build_transfer(5, itemId="item-1002"))

    assert (erp.get_quantity("B-07", "1001"), erp.get_quantity("B-07", "1002")) == (105, 35)


def test_stock_that_keeps_changing_leaves_the_line_to_be_resent(
    api_client, erp, run_before_erp_call
):
    run_before_erp_call("submit_bookings", lambda: erp.add_movement("B-07", "1001", -1), count=3)

    assert get_error(post_lines(api_client, build_transfer())) == (503, "bin_busy")
    assert not Booking.objects.exists()


@pytest.mark.parametrize("error_class", [SessionExpiredError, PermissionDeniedError])
def test_refusal_after_a_booked_line_asks_for_a_resend(
    api_client, erp, run_before_erp_call, error_class
):
    def pick_and_refuse_next_read():
        erp.add_movement("B-07", "1001", -10)
        run_before_erp_call("list_stock", Mock(side_effect=error_class))

    run_before_erp_call("submit_bookings", pick_and_refuse_next_read)

    response = post_lines(api_client, build_transfer(), build_transfer(itemId="item-1002"))

    assert erp.get_quantity("B-07", "1002") == 35
    assert get_error(response) == (503, "outcome_pending")
