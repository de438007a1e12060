import logging

from django.conf import settings
from django.db import connection
from redis import Redis, RedisError

from core.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 1


def check_postgresql() -> None:
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1")


def check_redis() -> None:
    try:
        with Redis.from_url(
            settings.REDIS_URL,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        ) as client:
            client.ping()
    except RedisError as error:
        logger.error("Redis is unavailable: %s", error)
        raise ServiceUnavailableError("server_unavailable", "Redis is unavailable.") from error
