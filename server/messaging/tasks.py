from celery import shared_task
from django.db import OperationalError
from redis import RedisError

from accounts.models import UserSession
from messaging.broadcast import broadcast_event
from messaging.events import build_message_event
from messaging.models import DeviceRegistration, Message


@shared_task(
    autoretry_for=(RedisError, TimeoutError, OperationalError), retry_backoff=True, max_retries=8
)
def relay_message(message_id: int) -> None:
    message = Message.objects.select_related("warehouse", "sender", "bin").get(id=message_id)
    broadcast_event(message.warehouse_id, build_message_event(message))


@shared_task
def purge_stale_registrations() -> None:
    DeviceRegistration.objects.exclude(session__in=UserSession.objects.filter_active()).delete()
