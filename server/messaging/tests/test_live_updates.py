from decimal import Decimal
from unittest.mock import ANY, patch

import pytest
from asgiref.sync import sync_to_async
from django.db import transaction

from inventory.models import BinStock, Item
from messaging.change_buffer import pop_changes
from messaging.live_updates import announce_stock_change
from stocktakes.tasks import broadcast_bin_changes

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def items(tenant):
    return [Item.objects.create(tenant=tenant, erp_id=f"item-{index}") for index in range(3)]


@pytest.fixture
def schedule_broadcast():
    with patch.object(broadcast_bin_changes, "apply_async") as apply_async:
        yield apply_async


async def test_changes_merge_into_one_event(open_socket, session, warehouse, stock_bin, items):
    socket = await open_socket(session, warehouse)
    await BinStock.objects.acreate(bin=stock_bin, item=items[0], system_qty=Decimal("0.3"))
    await sync_to_async(announce_stock_change)(stock_bin, items[:1])
    await sync_to_async(announce_stock_change)(stock_bin, items[:2])

    await sync_to_async(broadcast_bin_changes)(warehouse.id)

    expected_lines = [{"itemId": "item-0", "systemQty": 0.3}, {"itemId": "item-1", "systemQty": 0}]
    assert await socket.receive_json_from(timeout=10) == {
        "type": "binsChanged",
        "stock": [{"binId": "bin-1", "stockAsOf": ANY, "lines": expected_lines}],
        "statuses": ANY,
    }


def test_changes_within_a_second_schedule_one_broadcast(schedule_broadcast, stock_bin, items):
    for item in items:
        announce_stock_change(stock_bin, [item])

    schedule_broadcast.assert_called_once_with(
        (stock_bin.warehouse_id,), {}, countdown=1, retry=False
    )


def test_change_after_a_broadcast_schedules_another(schedule_broadcast, stock_bin, items):
    announce_stock_change(stock_bin, items)
    broadcast_bin_changes(stock_bin.warehouse_id)

    announce_stock_change(stock_bin, items)

    assert schedule_broadcast.call_count == 2


def test_broadcast_empties_the_buffer(stock_bin, items):
    announce_stock_change(stock_bin, items)

    broadcast_bin_changes(stock_bin.warehouse_id)

    assert pop_changes(stock_bin.warehouse_id) == {}


def test_rolled_back_change_is_not_announced(stock_bin, items):
    with transaction.atomic():
        announce_stock_change(stock_bin, items)
        transaction.set_rollback(True)

    assert pop_changes(stock_bin.warehouse_id) == {}


def test_broadcast_has_a_fixed_query_count(stock_bin, items, django_assert_num_queries):
    announce_stock_change(stock_bin, items)

    with django_assert_num_queries(17):
        broadcast_bin_changes(stock_bin.warehouse_id)


@pytest.mark.usefixtures("unreachable_redis")
def test_redis_outage_is_logged_instead_of_raised(stock_bin, items, caplog):
    announce_stock_change(stock_bin, items)

    assert "A live update was not published" in caplog.text


@pytest.mark.usefixtures("unreachable_redis")
def test_redis_outage_does_not_fail_a_sign_out(api_client):
    assert api_client.post("/auth/logout").status_code == 204
