"""Collects a warehouse's changes from all server processes in Redis until they are broadcast."""

import json
from collections import defaultdict

from core.redis_client import build_redis_key, get_redis_client

# If a scheduled broadcast is lost, the next change after this time schedules another.
SCHEDULE_TIMEOUT_SECONDS = 10
# Both limit the buffer while no worker runs. Devices also poll the catalog for changes.
BUFFER_TIMEOUT_SECONDS = 300
MAX_BUFFERED_CHANGES = 1000


def add_change(warehouse_id: int, bin_id: int, item_ids: list[int]) -> bool:
    """Buffer a change of a bin. Return whether the caller must schedule the broadcast."""
    buffer_key, schedule_key = _build_keys(warehouse_id)
    pipeline = get_redis_client().pipeline()
    pipeline.set(schedule_key, 1, nx=True, ex=SCHEDULE_TIMEOUT_SECONDS)
    pipeline.rpush(buffer_key, json.dumps([bin_id, item_ids]))
    pipeline.ltrim(buffer_key, -MAX_BUFFERED_CHANGES, -1)
    pipeline.expire(buffer_key, BUFFER_TIMEOUT_SECONDS)
    is_first_change, *_ = pipeline.execute()
    return bool(is_first_change)


def pop_changes(warehouse_id: int) -> dict[int, set[int]]:
    """Empty the buffer, and return the ids of the changed items by bin id."""
    buffer_key, schedule_key = _build_keys(warehouse_id)
    pipeline = get_redis_client().pipeline()
    pipeline.lrange(buffer_key, 0, -1)
    pipeline.delete(buffer_key, schedule_key)
    changes, _ = pipeline.execute()

    item_ids_by_bin_id: dict[int, set[int]] = defaultdict(set)
    for bin_id, item_ids in map(json.loads, changes):
        item_ids_by_bin_id[bin_id].update(item_ids)
    return item_ids_by_bin_id


def _build_keys(warehouse_id: int) -> tuple[str, str]:
    buffer_key = build_redis_key(f"bin_changes:{warehouse_id}")
    return buffer_key, f"{buffer_key}:scheduled"
