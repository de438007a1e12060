import asyncio

import pytest
from channels.layers import get_channel_layer

from messaging import broadcast


@pytest.fixture
async def connected_layer():
    layer = get_channel_layer()
    await layer.group_discard("group", "channel")
    yield layer
    await layer.close_pools()


@pytest.mark.parametrize("iteration_count", range(12))
async def test_receive_can_be_cancelled_in_any_loop_iteration(connected_layer, iteration_count):
    """A consumer cancels this call when its socket closes, and waits for it to end."""
    task = asyncio.create_task(connected_layer.receive(await connected_layer.new_channel()))
    for _ in range(iteration_count):
        await asyncio.sleep(0)

    task.cancel()
    await asyncio.wait([task], timeout=10)

    assert task.cancelled()


def test_send_without_a_response_times_out(monkeypatch):
    monkeypatch.setattr(broadcast, "SEND_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(get_channel_layer(), "group_send", lambda *_: asyncio.Future())

    with pytest.raises(TimeoutError):
        broadcast.broadcast_event(1, {"type": "countStarted"})
