from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import UserSession
from bookings.models import Booking
from bookings.tasks import reconcile_unknown_outcomes
from bookings.tests.helpers import backdate_bookings
from config import celery_app
from core.tests.helpers import wait_until

pytestmark = pytest.mark.usefixtures("pending_count")


def test_task_saves_the_reference_of_a_late_commit(erp):
    erp.commit_late_submissions()

    reconcile_unknown_outcomes()

    booking = Booking.objects.get()
    assert (booking.state, booking.erp_ref) == ("booked", erp.movements[0].reference)


def test_task_deletes_a_lost_line_without_booking_it(erp):
    backdate_bookings(timedelta(minutes=6))

    reconcile_unknown_outcomes()

    assert not Booking.objects.exists()
    assert erp.movements == []


@pytest.mark.parametrize(
    ("age_minutes", "wait_minutes", "expected_search_count"),
    [(2, 1, 1), (2, 3, 2), (600, 9, 1), (600, 10, 2)],
)
def test_interval_grows_with_the_age_up_to_ten_minutes(
    erp, age_minutes, wait_minutes, expected_search_count
):
    erp.fault_mode = "unavailable"

    for minutes in (age_minutes, wait_minutes):
        backdate_bookings(timedelta(minutes=minutes))
        reconcile_unknown_outcomes()

    assert erp.requests.count("GET /bookings") == expected_search_count


def test_task_uses_the_session_of_a_colleague(erp, create_session):
    erp.commit_late_submissions()
    UserSession.objects.all().delete()
    create_session("operator2")

    reconcile_unknown_outcomes()

    assert Booking.objects.get().state == "booked"


def test_task_tries_the_next_session_after_an_expired_one(erp, create_session):
    erp.commit_late_submissions()
    del erp.usernames_by_token[create_session("lead").erp_token]

    reconcile_unknown_outcomes()

    assert Booking.objects.get().state == "booked"


def test_task_does_not_search_as_a_user_without_the_warehouse(erp, create_session):
    UserSession.objects.update(expires_at=timezone.now())
    create_session("unassigned")

    reconcile_unknown_outcomes()

    assert "GET /bookings" not in erp.requests


def test_worker_runs_the_scheduled_task_from_redis(erp, jobs_worker):
    erp.commit_late_submissions()
    schedule_entry = celery_app.conf.beat_schedule[reconcile_unknown_outcomes.name]
    unresolved = Booking.objects.filter(state="sending")

    celery_app.send_task(schedule_entry["task"])
    wait_until(lambda: not unresolved.exists())

    assert Booking.objects.get().state == "booked"
