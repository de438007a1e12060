from typing import Any

from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import re_path

from messaging.consumers import WarehouseEventConsumer

# Django's stubs do not describe ASGI routes, hence Any.
CONSUMERS_BY_PATTERN: dict[str, Any] = {
    # PostgreSQL cannot compare text that contains NUL.
    r"^warehouses/(?P<warehouse_id>[^\x00]+)/events$": WarehouseEventConsumer,
    r"": WebsocketDenier,
}
routes: list[Any] = [
    re_path(pattern, consumer.as_asgi()) for pattern, consumer in CONSUMERS_BY_PATTERN.items()
]
websocket_router = URLRouter(routes)
