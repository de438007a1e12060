import asyncio
import json
from functools import partial
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import DatabaseError
from django.utils import timezone

from accounts.models import UserSession
from accounts.permission_refresh import refresh_stale_permissions
from accounts.tokens import find_session
from erp.errors import SessionExpiredError
from inventory.models import Warehouse
from messaging.broadcast import get_session_group, get_warehouse_group

SUBPROTOCOL = "bearer"
# Must be shorter than IDLE_TIMEOUT_MS in src/services/WebSocketPushService.js.
HEARTBEAT_INTERVAL_SECONDS = 30
CLOSE_CODE_SERVER_ERROR = 1011
CLOSE_CODE_SESSION_EXPIRED = 4401
CLOSE_CODE_PERMISSION_DENIED = 4403


class AccessDeniedError(Exception):
    def __init__(self, close_code: int) -> None:
        super().__init__(close_code)
        self.close_code = close_code


# In the shared thread, a slow ERP would delay the events of every socket.
@partial(database_sync_to_async, thread_sensitive=False)
def authorize_socket(token: str, warehouse_id: str) -> tuple[UserSession, Warehouse]:
    session = find_session(token)
    if session is None:
        raise AccessDeniedError(CLOSE_CODE_SESSION_EXPIRED)
    try:
        refresh_stale_permissions(session)
    except SessionExpiredError as error:
        raise AccessDeniedError(CLOSE_CODE_SESSION_EXPIRED) from error
    warehouse = session.user.warehouses.filter(erp_id=warehouse_id).first()
    if warehouse is None:
        raise AccessDeniedError(CLOSE_CODE_PERMISSION_DENIED)
    return session, warehouse


class WarehouseEventConsumer(AsyncWebsocketConsumer):
    """Sends one warehouse's events to one device, and ignores what the device sends."""

    # Layer messages still arrive during the closing handshake, when sending would raise.
    is_subscribed = False
    heartbeat_task: asyncio.Task[None] | None = None

    async def __call__(self, *arguments: Any, **keyword_arguments: Any) -> None:
        # Channels does not call disconnect() when the channel layer raises.
        try:
            await super().__call__(*arguments, **keyword_arguments)
        finally:
            if self.heartbeat_task is not None:
                self.heartbeat_task.cancel()

    async def connect(self) -> None:
        subprotocols = list(self.scope["subprotocols"])
        if (
            self.scope["scheme"] != "wss"
            or len(subprotocols) != 2
            or subprotocols[0] != SUBPROTOCOL
        ):
            await self.close()
            return
        token = subprotocols[1]
        warehouse_id = self.scope["url_route"]["kwargs"]["warehouse_id"]

        # A client can read a close code, but not the status of a refused handshake.
        await self.accept(SUBPROTOCOL)
        try:
            session, warehouse = await authorize_socket(token, warehouse_id)
        except AccessDeniedError as error:
            await self.close(error.close_code)
            return

        # The base class leaves `groups` on disconnect.
        self.groups = [get_warehouse_group(warehouse.id), get_session_group(session.id)]
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        self.is_subscribed = True
        await self.send_event(json.dumps({"type": "connected"}))
        self.heartbeat_task = asyncio.create_task(self.send_heartbeats(token, session, warehouse))

    async def send_heartbeats(self, token: str, session: UserSession, warehouse: Warehouse) -> None:
        """Repeat the authorization before each heartbeat and when `session` expires."""
        try:
            while True:
                seconds_to_expiry = (session.expires_at - timezone.now()).total_seconds()
                await asyncio.sleep(min(HEARTBEAT_INTERVAL_SECONDS, seconds_to_expiry))
                await authorize_socket(token, warehouse.erp_id)
                await self.send_event(json.dumps({"type": "heartbeat"}))
        except AccessDeniedError as error:
            await self.end_subscription(error.close_code)
        except DatabaseError:
            await self.end_subscription(CLOSE_CODE_SERVER_ERROR)

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class switches threads before each handler, to clean up database connections.
        if message["type"] == "forward.event":
            await self.send_event(message["text"])
        else:
            await super().dispatch(message)

    async def end_session(self, layer_message: dict[str, str]) -> None:
        await self.end_subscription(CLOSE_CODE_SESSION_EXPIRED)

    async def send_event(self, text: str) -> None:
        if self.is_subscribed:
            await self.send(text)

    async def end_subscription(self, close_code: int) -> None:
        if self.is_subscribed:
            self.is_subscribed = False
            await self.close(close_code)
