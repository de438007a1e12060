"""The server's copy of the ERP's catalog. The API identifies each row by its `erp_id`."""

from django.db import models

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


class Bin(models.Model):
    tenant = models.ForeignKey(Tenant, models.PROTECT, related_name="bins")
    warehouse = models.ForeignKey(Warehouse, models.PROTECT, related_name="bins")
    erp_id = models.CharField(max_length=64)
    code = models.TextField()
    label = models.TextField(blank=True)
    aisle = models.TextField()
    is_archived = models.BooleanField(default=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["tenant", "erp_id"], name="unique_bin")]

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

    class Meta:
        constraints = [models.UniqueConstraint(fields=["tenant", "erp_id"], name="unique_item")]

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
