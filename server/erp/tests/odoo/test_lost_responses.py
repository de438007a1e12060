from uuid import uuid4

import pytest

from erp.connectors.odoo import client
from erp.errors import OutcomeUnknownError, UnavailableError
from erp.tests.contract.helpers import submit_line
from erp.tests.odoo.harness import APPLY_CALL, CREATE_PICKING_CALL, STAGE_CALL
from erp.tests.odoo.proxy import Response
from erp.values import STALE_STOCK_CODE


def test_lost_response_to_staging_has_booked_nothing(harness, connector, count):
    harness.proxy.drop_response(STAGE_CALL)

    with pytest.raises(UnavailableError):
        submit_line(connector, count)

    assert harness.get_quantity(count.bin_id, count.item_id) == 10


def test_gateway_timeout_during_booking_is_an_unknown_outcome(harness, connector, count):
    harness.proxy.replace_response(APPLY_CALL, Response(504, b"Gateway Timeout"))

    with pytest.raises(OutcomeUnknownError):
        submit_line(connector, count)


def test_late_commit_is_found_afterwards(harness, connector, count):
    submission_key = uuid4()
    deliver_request = harness.proxy.defer_request(APPLY_CALL)
    with pytest.raises(OutcomeUnknownError):
        connector.submit_bookings(submission_key, [count])
    assert connector.find_bookings(submission_key, [count]) == {}

    deliver_request()

    assert list(connector.find_bookings(submission_key, [count])) == [count.local_id]


def test_session_that_expires_after_a_booked_line_is_an_unknown_outcome(
    harness, connector, bin_id, create_item, transfer
):
    lines = [harness.build_line(bin_id, create_item(), 7), transfer]
    harness.proxy.run_before(
        CREATE_PICKING_CALL, lambda: harness.expire_session(connector.session_token)
    )

    with pytest.raises(OutcomeUnknownError):
        connector.submit_bookings(uuid4(), lines)


@pytest.mark.parametrize("booking_type", ["correction", "transfer"])
def test_line_that_would_overrun_the_deadline_is_left_for_a_resend(
    monkeypatch, harness, connector, other_bin_id, create_item, count, booking_type
):
    later_line = harness.build_line(
        count.bin_id, create_item(stock=10), 3, type=booking_type, target_bin_id=other_bin_id
    )
    monkeypatch.setattr(client, "DEADLINE_MARGIN_SECONDS", float("inf"))

    results = connector.submit_bookings(uuid4(), [count, later_line])

    assert results[count.local_id].erp_ref
    assert results[later_line.local_id].code == STALE_STOCK_CODE
    assert harness.get_quantity(count.bin_id, later_line.item_id) == 10
