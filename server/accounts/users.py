"""Keeps the server's copy of an ERP user's roles and warehouses."""

from collections.abc import Sequence

from django.db import transaction

from accounts.models import Tenant, User
from erp.connector import ErpConnector
from erp.values import ErpUser, ErpWarehouse
from inventory.models import Warehouse


def import_user(connector: ErpConnector, tenant: Tenant, erp_user: ErpUser) -> User:
    """Read the warehouses of `erp_user`, and save the user with them."""
    # An ERP can list warehouses for a user who may not book.
    erp_warehouses = connector.list_warehouses() if erp_user.can_count else []
    warehouses = _save_warehouses(tenant, erp_warehouses)
    with transaction.atomic():
        # Locks the user's row, which serializes simultaneous changes of `user.warehouses`.
        user, _ = User.objects.update_or_create(
            tenant=tenant,
            erp_id=erp_user.id,
            defaults={
                "display_name": erp_user.display_name,
                "email": erp_user.email,
                "language": erp_user.language,
                "is_lead": erp_user.can_count and erp_user.is_lead,
            },
        )
        user.warehouses.set(warehouses)
    return user


def _save_warehouses(tenant: Tenant, erp_warehouses: Sequence[ErpWarehouse]) -> list[Warehouse]:
    # A fixed order of row locks prevents a deadlock between simultaneous sign-ins.
    return Warehouse.objects.bulk_create(
        [
            Warehouse(tenant=tenant, erp_id=warehouse.id, code=warehouse.code, name=warehouse.name)
            for warehouse in sorted(erp_warehouses, key=lambda warehouse: warehouse.id)
        ],
        update_conflicts=True,
        unique_fields=["tenant", "erp_id"],
        update_fields=["code", "name"],
    )
