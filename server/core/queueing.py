import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def enqueue_after_commit(task: "Task[Any, Any]", *arguments: Any) -> None:
    """Start `task` after the current transaction. A Redis outage does not fail the request."""

    def enqueue_task() -> None:
        try:
            task.apply_async(arguments, retry=False)
        except OperationalError as error:
            logger.warning("Task %s was not enqueued: %s", task.name, error)

    transaction.on_commit(enqueue_task)
