from django.db import models
from django.utils import timezone

from accounts.models import Tenant, User
from inventory.models import Bin, Item


class BookingType(models.TextChoices):
    COUNT = "count"
    CORRECTION = "correction"
    TRANSFER = "transfer"


class BookingState(models.TextChoices):
    SENDING = "sending"
    BOOKED = "booked"
    REJECTED = "rejected"


class CorrectionReason(models.TextChoices):
    MISCOUNT = "miscount"
    DAMAGE = "damage"
    FOUND = "found"
    OTHER = "other"


class Booking(models.Model):
    """One line of `POST /bookings`. A booked or rejected row never changes."""

    tenant = models.ForeignKey(Tenant, models.PROTECT, related_name="bookings")
    local_id = models.UUIDField()
    type = models.CharField(max_length=16, choices=BookingType)
    bin = models.ForeignKey(Bin, models.PROTECT, related_name="bookings")
    target_bin = models.ForeignKey(Bin, models.PROTECT, null=True, related_name="+")
    item = models.ForeignKey(Item, models.PROTECT, related_name="bookings")
    quantity = models.DecimalField(max_digits=10, decimal_places=3)
    previous_qty = models.DecimalField(max_digits=10, decimal_places=3, null=True)
    reason = models.CharField(max_length=16, choices=CorrectionReason, blank=True)
    note = models.TextField(blank=True)
    device_id = models.CharField(max_length=128, blank=True)
    counted_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    sent_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    # From the device's clock, so for display only.
    counted_at = models.DateTimeField(null=True)

    state = models.CharField(max_length=16, choices=BookingState)
    # The ERP's stock of `bin` immediately before the submission.
    system_qty = models.DecimalField(max_digits=18, decimal_places=3, null=True)
    submission_key = models.UUIDField(null=True)
    submitted_at = models.DateTimeField(default=timezone.now)
    erp_ref = models.TextField(blank=True)
    error = models.JSONField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["tenant", "local_id"], name="unique_booking")
        ]

    def __str__(self) -> str:
        return str(self.local_id)
