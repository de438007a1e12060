from django.db import models
from django.utils import timezone

from accounts.models import Tenant, User
from inventory.models import Bin, Item
from inventory.stock import StockKey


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
    batch_id = models.UUIDField(null=True)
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
    # From the server's clock: when it read the stock that the device showed as the count began.
    stock_as_of = models.DateTimeField(null=True)

    state = models.CharField(max_length=16, choices=BookingState)
    # The ERP's stock of `bin` immediately before the submission.
    system_qty = models.DecimalField(max_digits=18, decimal_places=3, null=True)
    submission_key = models.UUIDField(null=True)
    submitted_at = models.DateTimeField(default=timezone.now)
    # When the reconciliation task may next search the ERP for this row, if it is still sending.
    reconcile_after = models.DateTimeField(default=timezone.now)
    erp_ref = models.TextField(blank=True)
    error = models.JSONField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["tenant", "local_id"], name="unique_booking")
        ]
        indexes = [
            models.Index(fields=["bin", "item", "-submitted_at"], name="booking_history"),
            models.Index(
                fields=["submission_key"],
                condition=models.Q(state=BookingState.SENDING),
                name="booking_sending",
            ),
        ]

    def __str__(self) -> str:
        return str(self.local_id)

    @property
    def affected_bins(self) -> list[Bin]:
        return [self.bin, self.target_bin] if self.target_bin else [self.bin]

    @property
    def stock_keys(self) -> set[StockKey]:
        """Bookings that share one of these keys are booked in order."""
        return {(bin_id, self.item_id) for bin_id in (self.bin_id, self.target_bin_id) if bin_id}
