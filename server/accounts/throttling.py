"""Throttles failed sign-ins per tenant and username, since a warehouse shares one IP address."""

import time
import unicodedata
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

import pglock
from django.utils import timezone
from django.utils.crypto import salted_hmac

from accounts.models import SignInFailure, Tenant
from erp.errors import (
    InvalidCredentialsError,
    InvalidOneTimeCodeError,
    OneTimeCodeRequiredError,
    SignInThrottledError,
    UnavailableError,
)

MAX_RECENT_FAILURES = 5
FAILURE_WINDOW = timedelta(minutes=10)

# Odoo refuses every sign-in from this server after 10 consecutive wrong passwords, however far
# apart. Only a correct password of any user resets its count. From BACKOFF_THRESHOLD on, the
# usernames that failed repeatedly back off, which leaves the remaining attempts to the others.
BACKOFF_THRESHOLD = 7
BACKOFF_MINUTES_BY_FAILURE_COUNT = [0, 0, 1, 2, 5, 15, 30, 60]


class SignInThrottle:
    def __init__(self, tenant: Tenant, username: str) -> None:
        self.tenant = tenant
        self.username_hash = _hash_username(username)
        self.failures = tenant.sign_in_failures.filter(username_hash=self.username_hash)
        self.consecutive_tenant_failures = tenant.sign_in_failures.filter(is_consecutive=True)

    @contextmanager
    def guard_attempt(self, deadline: float) -> Iterator[None]:
        """Raise `SignInThrottledError`, or run the ERP's credential check and record its outcome.

        One username's attempts run one at a time, so simultaneous ones cannot exceed the limit.
        `deadline` is the `time.monotonic()` value at which waiting for the earlier ones ends.
        """
        lock_id = f"accounts.sign_in.{self.tenant.id}.{self.username_hash}"
        with pglock.advisory(
            lock_id, timeout=max(0, int(deadline - time.monotonic()))
        ) as is_locked:
            if not is_locked:
                raise UnavailableError("An earlier sign-in of this username is still running.")
            if self._has_reached_limit() or self._is_backing_off():
                raise SignInThrottledError("Too many sign-ins with this username have failed.")
            with self._record_outcome():
                yield

    def _has_reached_limit(self) -> bool:
        return self._count_failures(within=FAILURE_WINDOW) >= MAX_RECENT_FAILURES

    def _is_backing_off(self) -> bool:
        if self.consecutive_tenant_failures.count() < BACKOFF_THRESHOLD:
            return False
        failure_count = self.failures.filter(is_consecutive=True).count()
        index = min(failure_count, len(BACKOFF_MINUTES_BY_FAILURE_COUNT) - 1)
        backoff = timedelta(minutes=BACKOFF_MINUTES_BY_FAILURE_COUNT[index])
        return self._count_failures(within=backoff) > 0

    def _count_failures(self, within: timedelta) -> int:
        return self.failures.filter(created_at__gt=timezone.now() - within).count()

    @contextmanager
    def _record_outcome(self) -> Iterator[None]:
        try:
            yield
        except InvalidCredentialsError:
            self._record_failure()
            raise
        except OneTimeCodeRequiredError:
            # The username keeps its failures, or resending the password would allow more codes.
            self._record_correct_password()
            raise
        except InvalidOneTimeCodeError:
            self._record_correct_password()
            self._record_failure()
            raise
        self._record_correct_password()
        self.failures.delete()

    def _record_failure(self) -> None:
        SignInFailure.objects.create(tenant=self.tenant, username_hash=self.username_hash)

    def _record_correct_password(self) -> None:
        self.consecutive_tenant_failures.update(is_consecutive=False)


def _hash_username(username: str) -> str:
    # People type their password into the username field by mistake, so only a hash is stored.
    normalized_username = "".join(unicodedata.normalize("NFKC", username).casefold().split())
    return salted_hmac(__name__, normalized_username, algorithm="sha256").hexdigest()
