import math
import uuid

from cryptography.fernet import Fernet, InvalidToken
from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone

from erp.errors import SessionExpiredError


class Tenant(models.Model):
    """An ERP installation that this server may call."""

    host = models.CharField(max_length=260, unique=True)
    connector = models.CharField(max_length=32)
    options = models.JSONField(default=dict)

    def __str__(self) -> str:
        return self.host


class User(AbstractBaseUser):
    """The copy of an ERP user. The ERP checks the password, so none is stored."""

    password = None  # type: ignore[assignment]
    tenant = models.ForeignKey(Tenant, models.PROTECT, related_name="users")
    erp_id = models.CharField(max_length=64)
    display_name = models.TextField()
    email = models.TextField(blank=True)
    language = models.CharField(max_length=16)
    is_lead = models.BooleanField(default=False)
    warehouses = models.ManyToManyField("inventory.Warehouse", related_name="users")

    USERNAME_FIELD = "id"

    class Meta:
        constraints = [models.UniqueConstraint(fields=["tenant", "erp_id"], name="unique_user")]

    def __str__(self) -> str:
        return self.display_name


class UserSessionQuerySet(models.QuerySet["UserSession"]):
    def filter_active(self) -> "UserSessionQuerySet":
        return self.filter(expires_at__gt=timezone.now())

    def filter_with_access(self, warehouse_id: int) -> "UserSessionQuerySet":
        """Return the sessions with which a task can call the ERP about a warehouse."""
        sessions = self.filter_active().filter(user__warehouses=warehouse_id)
        return sessions.select_related("user__tenant")


class UserSession(models.Model):
    """One sign-in. Deleting the row invalidates its bearer token."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    encrypted_erp_token = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(db_index=True)
    permissions_read_at = models.DateTimeField(default=timezone.now)
    permissions_retry_at = models.DateTimeField(default=timezone.now)

    # Not stored: the `time.monotonic()` value at which the current request's ERP calls time out.
    erp_deadline = math.inf

    objects = UserSessionQuerySet.as_manager()

    def __str__(self) -> str:
        return str(self.id)

    @property
    def erp_token(self) -> str:
        try:
            return Fernet(settings.ERP_TOKEN_KEY).decrypt(self.encrypted_erp_token).decode()
        except InvalidToken as error:
            raise SessionExpiredError("ERP_TOKEN_KEY has changed since the sign-in.") from error

    @erp_token.setter
    def erp_token(self, token: str) -> None:
        self.encrypted_erp_token = Fernet(settings.ERP_TOKEN_KEY).encrypt(token.encode()).decode()


class SignInFailure(models.Model):
    """A wrong password or one-time code.

    `is_consecutive` is true until any user of the tenant enters a correct password.
    """

    tenant = models.ForeignKey(Tenant, models.CASCADE, related_name="sign_in_failures")
    username_hash = models.CharField(max_length=64, db_index=True)
    is_consecutive = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Failed sign-in at {self.created_at}"
