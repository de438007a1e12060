import logging
from datetime import timedelta

from celery import shared_task
from django.db.models import F, QuerySet
from django.db.models.functions import Least
from django.utils import timezone

from accounts.erp_access import open_connector
from accounts.models import UserSession
from bookings.models import Booking, BookingState
from bookings.reconciliation import reconcile_bookings
from erp.errors import ErpError
from inventory.models import Warehouse

logger = logging.getLogger(__name__)

MAX_RECONCILIATION_INTERVAL = timedelta(minutes=10)


@shared_task
def reconcile_unknown_outcomes() -> None:
    """Resolve the unknown outcomes that no device resends, such as a discarded booking's."""
    now = timezone.now()
    due = Booking.objects.filter(state=BookingState.SENDING, reconcile_after__lte=now)
    for warehouse in Warehouse.objects.filter(id__in=due.values("bin__warehouse")):
        bookings = due.filter(bin__warehouse=warehouse)
        _reconcile_with_any_session(warehouse, bookings)
        # Waiting for as long as the booking has existed doubles the interval each time.
        interval = Least(now - F("submitted_at"), MAX_RECONCILIATION_INTERVAL)
        bookings.update(reconcile_after=now + interval)


def _reconcile_with_any_session(warehouse: Warehouse, bookings: QuerySet[Booking]) -> None:
    sessions = UserSession.objects.filter_with_access(warehouse.id)
    for session in sessions.order_by("-permissions_read_at"):
        try:
            with open_connector(session) as connector:
                reconcile_bookings(connector, bookings)
        except ErpError as error:
            logger.info("User %s cannot reconcile bookings: %s", session.user_id, error)
        else:
            return
