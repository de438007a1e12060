import pytest
from asgiref.testing import ApplicationCommunicator
from channels.db import aclose_old_connections
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator

from accounts.tokens import issue_token
from config.asgi import application
from inventory.models import Bin


class SocketClient(WebsocketCommunicator):
    """Releases database connections as production does. Channels' own methods disable that."""

    send_input = ApplicationCommunicator.send_input
    receive_output = ApplicationCommunicator.receive_output


@pytest.fixture
def lead_session(create_session):
    return create_session("lead")


@pytest.fixture
def other_warehouse(lead_session):
    return lead_session.user.warehouses.get(code="W02")


@pytest.fixture
def stock_bin(tenant, warehouse):
    return Bin.objects.create(tenant=tenant, warehouse=warehouse, erp_id="bin-1", code="C-02")


@pytest.fixture
def send_message(lead_client, warehouse):
    def post_fields(client=lead_client, **fields):
        return client.post(
            "/messages", {"warehouseId": warehouse.erp_id, "text": "Dock 2"} | fields
        )

    return post_fields


@pytest.fixture
async def create_socket(transactional_db):
    communicators = []

    def create_communicator(path, subprotocols, scheme="wss"):
        communicator = SocketClient(application, path, subprotocols=subprotocols)
        communicator.scope["scheme"] = scheme
        communicators.append(communicator)
        return communicator

    yield create_communicator
    for communicator in communicators:
        await communicator.disconnect()
    await get_channel_layer().close_pools()
    await aclose_old_connections()


@pytest.fixture
def open_socket(create_socket):
    async def connect_communicator(session, warehouse):
        communicator = create_socket(
            f"/warehouses/{warehouse.erp_id}/events", ["bearer", issue_token(session)]
        )
        assert await communicator.connect(timeout=10) == (True, "bearer")
        assert await communicator.receive_json_from(timeout=10) == {"type": "connected"}
        return communicator

    return connect_communicator
