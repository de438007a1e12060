"""Numbers the changes of the copy, so that a device can ask for those after its cursor.

A changed row gets the next version of its scope: a tenant's items, a warehouse's bins, or a
warehouse's stock. The writer holds the scope's lock until it commits. Versions therefore become
visible in ascending order, and a cursor never passes a row that commits later.
"""

from collections.abc import Sequence
from contextlib import AbstractContextManager
from typing import Any

from django.db.models import Max, Model, QuerySet

from accounts.models import Tenant
from core.locks import open_exclusive_transaction
from inventory.models import Warehouse


def lock_versions(owner: Tenant | Warehouse) -> AbstractContextManager[None]:
    """Open the only transaction that may change a tenant's items or a warehouse's bins."""
    return open_exclusive_transaction(f"inventory.{type(owner).__name__}.{owner.pk}")


def get_latest_version(scope: QuerySet[Any], field: str) -> int:
    latest_version: int = scope.aggregate(latest=Max(field, default=0))["latest"]
    return latest_version


def assign_versions(rows: Sequence[Model], scope: QuerySet[Any], field: str) -> None:
    """Set `field` of `rows` to the next versions of `scope`. Requires `lock_versions`."""
    for version, row in enumerate(rows, start=get_latest_version(scope, field) + 1):
        setattr(row, field, version)
