from django.db import models
from django.utils import timezone

from accounts.models import User, UserSession
from bookings.models import Booking
from inventory.models import Bin, Warehouse


class Stocktake(models.Model):
    """A count that a lead started. It runs until the warehouse's next one."""

    warehouse = models.ForeignKey(Warehouse, models.PROTECT, related_name="stocktakes")
    started_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    started_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Count of warehouse {self.warehouse_id} since {self.started_at}"


class EmptyBinConfirmation(models.Model):
    bin = models.ForeignKey(Bin, models.PROTECT, related_name="+")
    confirmed_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    # The latest server time that the device knew, so never later than the confirmation.
    as_of = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["bin", "as_of"], name="unique_empty_bin")]

    def __str__(self) -> str:
        return f"Bin {self.bin_id} empty as of {self.as_of}"


class RecountRequest(models.Model):
    """It is open while `count` is the latest count of its line."""

    count = models.OneToOneField(Booking, models.PROTECT, related_name="recount_request")
    requested_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    requested_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Recount of booking {self.count_id}"


class BinPresence(models.Model):
    """The bin that a session has open."""

    # With a constraint, a renewal that races with its sign-out would fail one of the two.
    session = models.OneToOneField(
        UserSession, models.DO_NOTHING, primary_key=True, related_name="+", db_constraint=False
    )
    bin = models.ForeignKey(Bin, models.CASCADE, related_name="presences")
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"Session {self.session_id} in bin {self.bin_id}"


class BinSummary(models.Model):
    """A bin's totals in the current count. `stocktakes.summaries` derives them."""

    bin = models.OneToOneField(Bin, models.CASCADE, primary_key=True, related_name="summary")
    counted_line_count = models.PositiveIntegerField()
    # 0 until the bin has a count or a confirmation.
    remaining_line_count = models.PositiveIntegerField()
    difference_count = models.PositiveIntegerField()
    # A confirmation that the bin is empty also sets these two.
    first_counted_at = models.DateTimeField(null=True)
    last_counted_at = models.DateTimeField(null=True)
    stock_version = models.BigIntegerField()
    changed_at = models.DateTimeField(default=timezone.now)
    verified_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Summary of bin {self.bin_id}"
