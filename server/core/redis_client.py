from functools import cache

from django.conf import settings
from redis import Redis


def get_redis_client() -> Redis:
    return _create_client(settings.REDIS_URL)


def build_redis_key(name: str) -> str:
    return f"{settings.REDIS_KEY_PREFIX}:{name}"


@cache
def _create_client(url: str) -> Redis:
    return Redis.from_url(url, socket_connect_timeout=1, socket_timeout=1, decode_responses=True)
