"""The server's copy of the ERP's catalog. The API identifies each row by its `erp_id`.

Bins and items are archived and never deleted. `inventory.versions` explains the version fields.
"""

import uuid

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.utils import timezone

from accounts.models import Tenant


class Warehouse(models.Model):
    tenant = models.ForeignKey(Tenant, models.PROTECT, related_name="warehouses")
    erp_id = models.CharField(max_length=64)
    code = models.TextField()
    name = models.TextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["tenant", "erp_id"], name="unique_warehouse")
        ]

    def __str__(self) -> str:
        return self.code


class Catalog(models.Model):
    """The state of one warehouse's copy. Each `*_as_of` is the start of an ERP read."""

    warehouse = models.OneToOneField(Warehouse, models.CASCADE, primary_key=True)
    # A cursor is valid only for the generation that issued it.
    generation = models.UUIDField(default=uuid.uuid4)
    bins_as_of = models.DateTimeField(null=True)
    items_as_of = models.DateTimeField(null=True)
    stock_as_of = models.DateTimeField(null=True)
    requested_at = models.DateTimeField(null=True)
    import_enqueued_at = models.DateTimeField(null=True)

    def __str__(self) -> str:
        return f"Catalog of warehouse {self.warehouse_id}"


class Bin(models.Model):
    tenant = models.ForeignKey(Tenant, models.PROTECT, related_name="bins")
    warehouse = models.ForeignKey(Warehouse, models.PROTECT, related_name="bins")
    erp_id = models.CharField(max_length=64)
    code = models.TextField()
    label = models.TextField(blank=True)
    aisle = models.TextField()
    is_archived = models.BooleanField(default=False)
    version = models.BigIntegerField(default=0)
    stock_version = models.BigIntegerField(default=0)
    # The start of the latest ERP read of the bin's whole stock. Null if its stock is unknown.
    stock_as_of = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["tenant", "erp_id"], name="unique_bin")]
        indexes = [
            models.Index(fields=["warehouse", "version"], name="bin_version"),
            models.Index(fields=["warehouse", "stock_version"], name="bin_stock_version"),
        ]

    def __str__(self) -> str:
        return self.code


class Item(models.Model):
    tenant = models.ForeignKey(Tenant, models.PROTECT, related_name="items")
    erp_id = models.CharField(max_length=64)
    number = models.TextField(blank=True)
    description = models.TextField()
    unit = models.TextField()
    barcodes = models.JSONField(default=list)
    is_tracked = models.BooleanField(default=False)
    is_archived = models.BooleanField(default=False)
    version = models.BigIntegerField(default=0)
    # The start of the ERP read that last changed the row.
    as_of = models.DateTimeField(default=timezone.now)
    search_text = models.TextField(default="")
    search_codes = ArrayField(models.TextField(), default=list)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["tenant", "erp_id"], name="unique_item")]
        indexes = [
            models.Index(fields=["tenant", "version"], name="item_version"),
            models.Index(fields=["id"], name="item_archived", condition=models.Q(is_archived=True)),
            # Each search scans a GIN index's whole pending list, which holds 4 MB by default.
            GinIndex(fields=["search_codes"], name="item_search_codes", gin_pending_list_limit=256),
            GinIndex(
                fields=["search_text"],
                name="item_search_text",
                opclasses=["gin_trgm_ops"],
                gin_pending_list_limit=256,
            ),
        ]

    def __str__(self) -> str:
        return self.number


class BinStock(models.Model):
    """The non-zero stock of one item in one bin."""

    bin = models.ForeignKey(Bin, models.CASCADE, related_name="stock")
    item = models.ForeignKey(Item, models.CASCADE, related_name="stock")
    system_qty = models.DecimalField(max_digits=18, decimal_places=3)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["bin", "item"], name="unique_bin_stock")]

    def __str__(self) -> str:
        return f"{self.system_qty} of item {self.item_id} in bin {self.bin_id}"


class BookedStock(models.Model):
    """Protects a booking's result, zero included, from ERP reads that started before it."""

    bin = models.ForeignKey(Bin, models.CASCADE, related_name="+")
    item = models.ForeignKey(Item, models.CASCADE, related_name="+")
    booked_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["bin", "item"], name="unique_booked_stock")]

    def __str__(self) -> str:
        return f"Item {self.item_id} booked in bin {self.bin_id}"
