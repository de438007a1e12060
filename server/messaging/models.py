from django.db import models
from django.utils import timezone

from accounts.models import Tenant, User, UserSession
from inventory.models import Bin, Warehouse


class DeviceRegistration(models.Model):
    """The warehouse at which a device is signed in."""

    tenant = models.ForeignKey(Tenant, models.PROTECT, related_name="+")
    push_token = models.CharField(max_length=255)
    # With a constraint, a registration that races with its sign-out would fail one of the two.
    session = models.ForeignKey(
        UserSession, models.CASCADE, related_name="registrations", db_constraint=False
    )
    warehouse = models.ForeignKey(Warehouse, models.CASCADE, related_name="+")
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["tenant", "push_token"], name="unique_device")
        ]

    def __str__(self) -> str:
        return self.push_token


class Message(models.Model):
    """A lead's text for everyone at a warehouse. Only a recount request has a `bin`."""

    public_id = models.CharField(max_length=64)
    warehouse = models.ForeignKey(Warehouse, models.PROTECT, related_name="messages")
    sender = models.ForeignKey(User, models.PROTECT, related_name="+")
    bin = models.ForeignKey(Bin, models.PROTECT, null=True, related_name="+")
    text = models.TextField()
    sent_at = models.DateTimeField(default=timezone.now)
    recipient_count = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["warehouse", "public_id"], name="unique_message")
        ]
        indexes = [models.Index(fields=["warehouse", "-sent_at"], name="message_by_time")]

    def __str__(self) -> str:
        return self.text
