import logging

from django.db import connection
from redis import RedisError

from core.errors import ServiceUnavailableError
from core.redis_client import get_redis_client

logger = logging.getLogger(__name__)


def check_postgresql() -> None:
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1")


def check_redis() -> None:
    try:
        get_redis_client().ping()
    except RedisError as error:
        logger.error("Redis is unavailable: %s", error)
        raise ServiceUnavailableError("server_unavailable", "Redis is unavailable.") from error
