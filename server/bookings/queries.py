from collections.abc import Collection, Iterable
from uuid import UUID

from django.db.models import Q, QuerySet

from accounts.models import Tenant
from bookings.models import Booking, BookingState
from inventory.models import Bin


def get_stored_bookings(tenant: Tenant, local_ids: Iterable[UUID]) -> dict[UUID, Booking]:
    bookings = Booking.objects.filter(tenant=tenant, local_id__in=local_ids)
    return {
        booking.local_id: booking
        for booking in bookings.select_related("bin", "target_bin", "item")
    }


def get_bookings_affecting(bins: Collection[Bin], state: BookingState) -> QuerySet[Booking]:
    """Return the bookings in `bins` and the transfers into them."""
    return Booking.objects.filter(Q(bin__in=bins) | Q(target_bin__in=bins), state=state)
