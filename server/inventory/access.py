"""Resolves the ids in a request within the user's tenant and warehouses."""

from django.db.models import Exists, OuterRef

from accounts.models import User, UserSession
from core.errors import ForbiddenError, NotFoundError
from inventory.bins import refresh_stale_bins
from inventory.models import Bin, Warehouse


def get_permitted_warehouse(user: User, warehouse_id: str) -> Warehouse:
    warehouse = user.warehouses.filter(erp_id=warehouse_id).first()
    if warehouse is None:
        raise _build_access_error(f"warehouse {warehouse_id!r}")
    return warehouse


def get_first_warehouse(user: User) -> Warehouse:
    warehouse = user.warehouses.order_by("code").first()
    if warehouse is None:
        raise _build_access_error("any warehouse")
    return warehouse


def get_permitted_bin(session: UserSession, bin_id: str) -> Bin:
    """Also finds a bin that no import has copied yet."""
    user = session.user
    bins = (
        Bin.objects.filter(tenant=user.tenant, erp_id=bin_id, is_archived=False)
        .select_related("warehouse__tenant")
        .annotate(is_permitted=Exists(user.warehouses.filter(id=OuterRef("warehouse"))))
    )
    stock_bin = bins.first()
    if stock_bin is None:
        refresh_stale_bins(session, list(user.warehouses.all()))
        stock_bin = bins.first()
    if stock_bin is None:
        raise NotFoundError("unknown_bin", f"No bin has the id {bin_id!r}.")
    if not stock_bin.is_permitted:
        raise _build_access_error(f"the warehouse of bin {bin_id!r}")
    return stock_bin


def _build_access_error(resource: str) -> ForbiddenError:
    return ForbiddenError("permission_denied", f"The user has no access to {resource}.")
