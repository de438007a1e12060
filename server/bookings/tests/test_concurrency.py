from datetime import timedelta
from functools import partial
from threading import Barrier
from unittest.mock import Mock

import pytest
from django.db import connection

from bookings.models import Booking
from bookings.tasks import reconcile_unknown_outcomes
from bookings.tests.helpers import (
    backdate_bookings,
    build_batch,
    build_count,
    build_transfer,
    get_outcomes,
    post_lines,
)
from core.tests.helpers import get_error, run_in_threads
from erp.errors import UnavailableError

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def run_during_request(api_client, run_before_erp_call):
    """Return a function that posts `line`, and runs `action` in a thread before an ERP call."""

    def post_and_run(line, action, method_name="submit_bookings"):
        results = []
        run_before_erp_call(method_name, lambda: results.extend(run_in_threads(action)))
        post_lines(api_client, line)
        return results[0]

    return post_and_run


def post_simultaneously(clients, batches):
    barrier = Barrier(len(clients), timeout=30)

    def post_batch(client, batch):
        barrier.wait()
        return client.post("/bookings", batch)

    # Returns this thread's connection to the pool, which the requests need in full.
    connection.close()
    return run_in_threads(
        *[partial(post_batch, *pair) for pair in zip(clients, batches, strict=True)]
    )


def test_20_simultaneous_requests_create_one_movement_per_line(create_api_client, erp):
    # Counts without a difference, which the ERP cannot refuse as stale either.
    lines = [build_count(120), build_count(40, itemId="item-1002")]
    clients = [create_api_client("operator") for _ in range(20)]
    erp.latency_ms = 50

    responses = post_simultaneously(clients, [build_batch(*lines)] * 20)

    assert [movement.local_id for movement in erp.movements] == [line["localId"] for line in lines]
    assert {get_error(response) for response in responses} <= {(200, None), (503, "bin_busy")}


def test_one_of_simultaneous_counts_from_several_devices_is_booked(create_api_client, erp):
    batches = [build_batch(build_count(index), deviceId=f"device-{index}") for index in range(8)]
    clients = [create_api_client("operator") for _ in batches]

    post_simultaneously(clients, batches)

    assert erp.requests.count("POST /bookings") == 1


def test_line_is_committed_as_sending_before_the_erp_call(run_during_request):
    booking = run_during_request(build_count(), Booking.objects.get)

    assert booking.state == "sending"
    assert booking.submission_key is not None


@pytest.mark.parametrize(
    ("bin_id", "expected"),
    [("bin-B-07", (503, "bin_busy")), ("bin-B-08", (503, "bin_busy")), ("bin-B-09", (200, None))],
)
def test_transfer_locks_exactly_its_two_bins(run_during_request, lead_client, bin_id, expected):
    count = build_count(binId=bin_id, itemId="item-1002")

    response = run_during_request(build_transfer(), lambda: post_lines(lead_client, count))

    assert get_error(response) == expected


def test_repeat_is_answered_while_its_bin_is_locked(run_during_request, lead_client):
    line = build_count(itemId="item-1002")
    post_lines(lead_client, line)

    response = run_during_request(build_count(), lambda: post_lines(lead_client, line))

    assert get_outcomes(response) == ["booked"]


def test_lock_is_released_after_an_error(api_client, run_before_erp_call):
    run_before_erp_call("submit_bookings", Mock(side_effect=UnavailableError))
    post_lines(api_client, build_transfer())

    [response] = run_in_threads(lambda: post_lines(api_client, build_transfer()))

    assert get_outcomes(response) == ["booked"]


def test_one_local_id_sent_for_two_bins_creates_one_movement(run_during_request, lead_client, erp):
    line = build_count()

    run_during_request(
        line, lambda: post_lines(lead_client, line | {"binId": "bin-B-08"}), "list_stock"
    )

    assert [movement.bin_id for movement in erp.movements] == ["bin-B-08"]


def test_reconciliation_skips_a_request_that_is_still_running(run_during_request):
    def reconcile_after_the_window():
        backdate_bookings(timedelta(minutes=6))
        reconcile_unknown_outcomes()
        return Booking.objects.count()

    assert run_during_request(build_count(), reconcile_after_the_window) == 1
