"""End-to-end tests reset the ERP stand-in, while the server keeps its database."""

from bookings.tests.helpers import build_count, get_outcomes, post_lines
from dev.fake_erp.routing import route_request


def test_pending_outcome_does_not_block_a_line_after_a_reset(api_client, erp, pending_count):
    route_request(erp, "POST", "/control/reset", token="", body=b"")

    assert get_outcomes(post_lines(api_client, build_count())) == ["booked"]
