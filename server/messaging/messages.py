import uuid
from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from core.errors import BadRequestError
from core.queueing import enqueue_after_commit
from inventory.models import Bin, Warehouse
from messaging.devices import count_recipients
from messaging.models import Message
from messaging.tasks import relay_message

SHIFT_DURATION = timedelta(hours=12)


def post_message(
    sender: User,
    warehouse: Warehouse,
    text: str,
    stock_bin: Bin | None = None,
    message_id: str | None = None,
) -> Message:
    """Store a message and relay it. A repeated `message_id` returns the stored message."""
    message, is_new = Message.objects.get_or_create(
        warehouse=warehouse,
        public_id=message_id or str(uuid.uuid4()),
        defaults={
            "sender": sender,
            "text": text,
            "bin": stock_bin,
            "recipient_count": count_recipients(warehouse, sender),
        },
    )
    if is_new:
        enqueue_after_commit(relay_message, message.id)
    elif (message.sender_id, message.text) != (sender.id, text):
        raise BadRequestError(
            "message_id_conflict", f"The id {message_id!r} belongs to another message."
        )
    return message


def list_recent_messages(warehouse: Warehouse) -> QuerySet[Message]:
    return (
        warehouse.messages.filter(sent_at__gt=timezone.now() - SHIFT_DURATION)
        .select_related("sender", "bin")
        .order_by("-sent_at")
    )
