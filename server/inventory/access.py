"""Resolves the ids in a request within the user's tenant and warehouses."""

from accounts.models import User
from core.errors import ForbiddenError, NotFoundError
from inventory.models import Bin, Warehouse


def get_permitted_warehouse(user: User, warehouse_id: str) -> Warehouse:
    warehouse = user.warehouses.filter(erp_id=warehouse_id).first()
    if warehouse is None:
        raise ForbiddenError(
            "permission_denied", f"The user has no access to warehouse {warehouse_id!r}."
        )
    return warehouse


def get_permitted_bin(user: User, bin_id: str) -> Bin:
    bins = Bin.objects.filter(tenant=user.tenant, is_archived=False)
    stock_bin = bins.select_related("warehouse__tenant").filter(erp_id=bin_id).first()
    if stock_bin is None:
        raise NotFoundError("unknown_bin", f"No bin has the id {bin_id!r}.")
    get_permitted_warehouse(user, stock_bin.warehouse.erp_id)
    return stock_bin
