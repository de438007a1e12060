"""Sends to the WebSockets of every server process, through the channel layer."""

import asyncio
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from djangorestframework_camel_case.render import CamelCaseJSONRenderer

# The channel layer's connections have no timeout of their own.
SEND_TIMEOUT_SECONDS = 5


def get_warehouse_group(warehouse_id: int) -> str:
    return f"warehouse.{warehouse_id}"


def get_session_group(session_id: UUID) -> str:
    return f"session.{session_id}"


def broadcast_event(warehouse_id: int, event: dict[str, Any]) -> None:
    """Serialize `event` once, with camelCase keys, and send it to the warehouse's devices."""
    text = CamelCaseJSONRenderer().render(event).decode()
    _send_to_group(get_warehouse_group(warehouse_id), {"type": "forward.event", "text": text})


def broadcast_session_end(session_id: UUID) -> None:
    _send_to_group(get_session_group(session_id), {"type": "end.session"})


def _send_to_group(group: str, layer_message: dict[str, str]) -> None:
    async def send_with_timeout() -> None:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, layer_message)

    async_to_sync(send_with_timeout)()
