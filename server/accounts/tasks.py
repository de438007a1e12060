from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from accounts.models import SignInFailure, UserSession

SIGN_IN_FAILURE_RETENTION = timedelta(days=7)


@shared_task
def purge_expired_sessions() -> None:
    """Delete expired sessions with their ERP tokens, and old sign-in failures."""
    now = timezone.now()
    UserSession.objects.filter(expires_at__lte=now).delete()
    SignInFailure.objects.filter(created_at__lte=now - SIGN_IN_FAILURE_RETENTION).delete()
