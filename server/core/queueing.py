"""Writes to Redis after the current transaction. An outage is logged and fails no request."""

import logging
from collections.abc import Callable
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError
from redis import RedisError

logger = logging.getLogger(__name__)


def enqueue_after_commit(task: "Task[Any, Any]", *arguments: Any) -> None:
    publish_after_commit(f"Task {task.name}", lambda: task.apply_async(arguments, retry=False))


def publish_after_commit(description: str, write_to_redis: Callable[[], object]) -> None:
    def write_or_log() -> None:
        try:
            write_to_redis()
        except (RedisError, OperationalError, TimeoutError) as error:
            logger.warning("%s was not published: %r", description, error)

    transaction.on_commit(write_or_log)
