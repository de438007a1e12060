from datetime import timedelta
from unittest.mock import Mock, patch

import pytest
from asgiref.sync import sync_to_async
from channels.layers import get_channel_layer
from django.db import OperationalError
from django.utils import timezone

from accounts.models import Tenant, UserSession
from accounts.sign_out import end_session
from accounts.tokens import issue_token
from inventory.models import Warehouse
from messaging import consumers
from messaging.broadcast import broadcast_event
from messaging.messages import post_message
from messaging.tasks import relay_message

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
def short_heartbeat_interval(monkeypatch):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.05)


async def receive_close_code(socket):
    for _ in range(100):
        output = await socket.receive_output(TIMEOUT_SECONDS)
        if output["type"] == "websocket.close":
            return output["code"]
    return None


async def publish_event(warehouse, event_type):
    await sync_to_async(broadcast_event)(warehouse.id, {"type": event_type})


async def mark_permissions_stale(session):
    read_at = timezone.now() - timedelta(minutes=15)
    await UserSession.objects.filter(id=session.id).aupdate(permissions_read_at=read_at)


async def test_relayed_message_reaches_every_socket(open_socket, session, lead_session, warehouse):
    sockets = [await open_socket(session, warehouse), await open_socket(lead_session, warehouse)]
    message = await sync_to_async(post_message)(lead_session.user, warehouse, "Dock 2")

    await sync_to_async(relay_message)(message.id)

    events = [await socket.receive_json_from(TIMEOUT_SECONDS) for socket in sockets]
    assert [event["message"]["senderName"] for event in events] == ["T. Reyes", "T. Reyes"]


async def test_socket_omits_another_tenant_with_the_same_warehouse_id(
    open_socket, session, warehouse
):
    other_tenant = await Tenant.objects.acreate(host="other.example.com")
    foreign_warehouse = await Warehouse.objects.acreate(
        tenant=other_tenant, erp_id=warehouse.erp_id
    )
    socket = await open_socket(session, warehouse)

    await publish_event(foreign_warehouse, "foreign")
    await publish_event(warehouse, "own")

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "own"}


async def test_sockets_hold_no_database_connection(open_socket, session, warehouse, settings):
    socket_count = settings.DATABASE_POOL_SIZE + 1
    sockets = [await open_socket(session, warehouse) for _ in range(socket_count)]

    await publish_event(warehouse, "later")

    assert await sockets[-1].receive_json_from(TIMEOUT_SECONDS) == {"type": "later"}


async def test_unassigned_warehouse_is_denied(create_socket, session, other_warehouse):
    path = f"/warehouses/{other_warehouse.erp_id}/events"
    socket = create_socket(path, ["bearer", issue_token(session)])

    await socket.connect(TIMEOUT_SECONDS)

    assert await receive_close_code(socket) == 4403


async def test_invalid_token_is_denied(create_socket):
    socket = create_socket("/warehouses/1/events", ["bearer", "invalid"])

    await socket.connect(TIMEOUT_SECONDS)

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("path", "subprotocols", "scheme"),
    [
        pytest.param("/warehouses/1/events", [], "wss", id="no_token"),
        pytest.param("/warehouses/1/events", ["basic", "token"], "wss", id="other_subprotocol"),
        pytest.param("/warehouses/1/events", ["bearer", "token"], "ws", id="no_tls"),
        pytest.param("/warehouses/%00/events", ["bearer", "token"], "wss", id="nul"),
        pytest.param("/unknown", ["bearer", "token"], "wss", id="unknown_path"),
    ],
)
async def test_malformed_handshake_is_refused(create_socket, path, subprotocols, scheme):
    is_connected, _ = await create_socket(path, subprotocols, scheme).connect(TIMEOUT_SECONDS)

    assert not is_connected


async def test_sign_out_closes_the_socket(open_socket, session, warehouse):
    socket = await open_socket(session, warehouse)

    await sync_to_async(end_session)(session)

    assert await receive_close_code(socket) == 4401


async def test_closing_socket_gets_no_event(open_socket, session, warehouse):
    socket = await open_socket(session, warehouse)
    await sync_to_async(end_session)(session)
    await receive_close_code(socket)

    await publish_event(warehouse, "late")

    assert await socket.receive_nothing()


async def test_sign_out_keeps_the_socket_of_another_device(
    open_socket, create_session, session, warehouse
):
    socket = await open_socket(await sync_to_async(create_session)("operator"), warehouse)

    await sync_to_async(end_session)(session)
    await publish_event(warehouse, "later")

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "later"}


async def test_expiry_closes_the_socket_before_the_next_heartbeat(
    open_socket, session, warehouse, monkeypatch
):
    time_before_expiry = session.expires_at - timedelta(seconds=0.2)
    monkeypatch.setattr(consumers, "timezone", Mock(now=lambda: time_before_expiry))
    socket = await open_socket(session, warehouse)

    await UserSession.objects.aupdate(expires_at=timezone.now())

    assert await receive_close_code(socket) == 4401


@pytest.mark.usefixtures("short_heartbeat_interval")
async def test_warehouse_withdrawn_in_the_erp_closes_the_socket(
    open_socket, session, warehouse, erp
):
    socket = await open_socket(session, warehouse)

    erp.users["operator"].warehouse_codes.clear()
    await mark_permissions_stale(session)

    assert await receive_close_code(socket) == 4403


@pytest.mark.usefixtures("short_heartbeat_interval")
async def test_end_of_the_erp_session_closes_the_socket(open_socket, session, warehouse, erp):
    socket = await open_socket(session, warehouse)

    erp.fault_mode = "expired_session"
    await mark_permissions_stale(session)

    assert await receive_close_code(socket) == 4401


@pytest.mark.usefixtures("short_heartbeat_interval")
async def test_database_outage_closes_the_socket(open_socket, session, warehouse):
    socket = await open_socket(session, warehouse)

    with patch.object(consumers, "find_session", side_effect=OperationalError):
        assert await receive_close_code(socket) == 1011


@pytest.mark.usefixtures("short_heartbeat_interval")
async def test_socket_gets_heartbeats(open_socket, session, warehouse):
    socket = await open_socket(session, warehouse)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "heartbeat"}


async def test_idle_socket_outlasts_the_blocking_read_of_the_layer(open_socket, session, warehouse):
    socket = await open_socket(session, warehouse)
    await socket.receive_nothing(timeout=get_channel_layer().brpop_timeout + 1)

    await publish_event(warehouse, "later")

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "later"}
