"""Resolves the ids in a request within the user's tenant and warehouses."""

from typing import TypeVar

from django.db.models import QuerySet

from accounts.models import User
from core.errors import ForbiddenError, NotFoundError
from inventory.models import Bin, Warehouse

Row = TypeVar("Row", Bin, Warehouse)


def get_permitted_warehouse(user: User, warehouse_id: str) -> Warehouse:
    warehouse = _find_by_erp_id(user.warehouses.all(), warehouse_id)
    if warehouse is None:
        raise ForbiddenError(
            "permission_denied", f"The user has no access to warehouse {warehouse_id!r}."
        )
    return warehouse


def get_permitted_bin(user: User, bin_id: str) -> Bin:
    bins = Bin.objects.filter(tenant=user.tenant, is_archived=False)
    stock_bin = _find_by_erp_id(bins.select_related("warehouse__tenant"), bin_id)
    if stock_bin is None:
        raise NotFoundError("unknown_bin", f"No bin has the id {bin_id!r}.")
    get_permitted_warehouse(user, stock_bin.warehouse.erp_id)
    return stock_bin


def _find_by_erp_id(rows: QuerySet[Row], erp_id: str) -> Row | None:
    # A URL can contain NUL, which PostgreSQL rejects in text.
    return None if "\x00" in erp_id else rows.filter(erp_id=erp_id).first()
