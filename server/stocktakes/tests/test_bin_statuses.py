from datetime import timedelta

import pytest
from django.db.models import F
from django.utils import timezone

from bookings.tests.helpers import backdate_bookings, build_count, build_transfer, post_lines
from inventory.catalog_import import refresh_catalog
from stocktakes.models import BinSummary, Stocktake
from stocktakes.summaries import MAX_SUMMARY_AGE
from stocktakes.tests.helpers import (
    book_lines,
    confirm_empty_bin,
    count_bin,
    get_json,
    get_line_counts,
    get_summary,
    insert_shortages,
    start_count,
)


def test_bin_with_one_booked_line_is_partly_counted(api_client):
    book_lines(api_client, build_count())

    assert get_line_counts(api_client, "B-07") == (1, 5)


def test_later_bookings_complete_a_bin(api_client):
    book_lines(api_client, build_count())
    get_summary(api_client, "B-07")

    count_bin(api_client, "B-07")

    assert get_line_counts(api_client, "B-07") == (6, 0)


def test_line_counted_to_zero_stays_counted(api_client):
    book_lines(api_client, build_count(0))

    assert get_line_counts(api_client, "B-07") == (1, 5)


@pytest.mark.full_seed
def test_tracked_item_does_not_keep_a_bin_unfinished(api_client):
    count_bin(api_client, "C-05")

    assert get_summary(api_client, "C-05")["remainingLineCount"] == 0


def test_archived_item_does_not_keep_a_bin_unfinished(api_client, erp, session, warehouse):
    erp.update_item("1002", is_archived=True)
    refresh_catalog(session, warehouse)

    book_lines(api_client, build_count())

    assert get_line_counts(api_client, "B-07") == (1, 4)


def test_bin_is_not_counted_before_its_stock_is_known(lead_client, erp):
    erp.add_bin("W02", "Z-1")
    erp.add_movement("Z-1", "1002", 5)

    book_lines(lead_client, build_count(binId="bin-Z-1"))

    assert lead_client.get("/warehouses/warehouse-W02/count").json()["countedBinCount"] == 0


def test_first_read_of_the_stock_completes_a_counted_bin(lead_client, erp):
    erp.add_bin("W02", "Z-1")
    book_lines(lead_client, build_count(binId="bin-Z-1"))
    lead_client.get("/warehouses/warehouse-W02/count")

    lead_client.get("/bins/bin-Z-1/stock")

    assert lead_client.get("/warehouses/warehouse-W02/count").json()["countedBinCount"] == 1


def test_item_received_after_the_count_remains_to_count(api_client, erp):
    count_bin(api_client, "B-08")
    erp.add_movement("B-08", "1001", 5)

    api_client.get("/bins/bin-B-08/stock")

    assert get_line_counts(api_client, "B-08") == (3, 1)


def test_transfer_is_not_a_count(api_client):
    book_lines(api_client, build_transfer())

    assert get_json(api_client, "bin-statuses")["summaries"] == []


def test_rejected_booking_is_not_a_count(api_client, erp):
    erp.set_bin_lock("B-07", True)
    post_lines(api_client, build_count())

    assert get_summary(api_client, "B-07") is None


def test_booking_older_than_seven_days_is_not_in_the_count(api_client):
    book_lines(api_client, build_count())

    backdate_bookings(timedelta(days=7, seconds=1))

    assert get_summary(api_client, "B-07") is None


def test_started_count_runs_beyond_seven_days(lead_client):
    start_count(lead_client)
    book_lines(lead_client, build_count())

    backdate_bookings(timedelta(days=8))
    Stocktake.objects.update(started_at=F("started_at") - timedelta(days=8))

    assert get_line_counts(lead_client, "B-07") == (1, 5)


def test_new_count_replaces_the_statuses(lead_client):
    count_bin(lead_client, "B-07")
    since = get_json(lead_client, "bin-statuses")["asOf"]

    start_count(lead_client)

    statuses = get_json(lead_client, "bin-statuses", since=since)
    assert (statuses["isIncremental"], statuses["summaries"]) == (False, [])


def test_response_that_overlapped_the_start_of_a_count_is_replaced(lead_client):
    start_count(lead_client)

    statuses = get_json(lead_client, "bin-statuses", since=timezone.now().isoformat())

    assert not statuses["isIncremental"]


def test_since_returns_only_changed_summaries(api_client):
    count_bin(api_client, "B-07")
    since = get_json(api_client, "bin-statuses")["asOf"]
    BinSummary.objects.update(changed_at=timezone.now() - timedelta(minutes=1))

    count_bin(api_client, "B-08")

    summaries = get_json(api_client, "bin-statuses", since=since)["summaries"]
    assert [summary["binId"] for summary in summaries] == ["bin-B-08"]


def test_summary_that_missed_a_booking_is_repaired(api_client, warehouse):
    get_json(api_client, "bin-statuses")
    insert_shortages(warehouse, line_count=1)

    BinSummary.objects.update(verified_at=timezone.now() - MAX_SUMMARY_AGE)

    assert len(get_json(api_client, "bin-statuses")["summaries"]) == 1


def test_booking_announces_the_summary_of_its_bin(api_client, capture_event):
    event = capture_event(lambda: book_lines(api_client, build_count()))

    [summary] = event["statuses"]["summaries"]
    assert (summary["binId"], summary["countedLineCount"]) == ("bin-B-07", 1)


def test_confirmed_empty_bin_is_counted(lead_client):
    get_json(lead_client, "count")

    confirm_empty_bin(lead_client)

    assert get_json(lead_client, "count")["countedBinCount"] == 1


def test_confirmation_does_not_count_a_bin_with_stock(lead_client):
    confirm_empty_bin(lead_client, "B-07")

    assert get_json(lead_client, "count")["countedBinCount"] == 0


def test_confirmation_sent_late_does_not_apply_to_a_later_count(lead_client):
    as_of = timezone.now()
    start_count(lead_client)

    confirm_empty_bin(lead_client, as_of=as_of)

    assert get_summary(lead_client, "D-12") is None


def test_confirmation_cannot_be_dated_into_a_later_count(lead_client):
    confirm_empty_bin(lead_client, as_of=timezone.now() + timedelta(days=1))

    start_count(lead_client)

    assert get_summary(lead_client, "D-12") is None


def test_confirmation_is_announced(api_client, capture_event):
    event = capture_event(lambda: confirm_empty_bin(api_client))

    assert event["statuses"]["summaries"][0]["countedAt"] is not None
