import uuid

import django.contrib.postgres.fields
import django.contrib.postgres.indexes
import django.db.models.deletion
import django.utils.timezone
from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        TrigramExtension(),
        migrations.CreateModel(
            name="Warehouse",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("erp_id", models.CharField(max_length=64)),
                ("code", models.TextField()),
                ("name", models.TextField()),
                (
                    "tenant",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="warehouses",
                        to="accounts.tenant",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Bin",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("erp_id", models.CharField(max_length=64)),
                ("code", models.TextField()),
                ("label", models.TextField(blank=True)),
                ("aisle", models.TextField()),
                ("is_archived", models.BooleanField(default=False)),
                ("version", models.BigIntegerField(default=0)),
                ("stock_version", models.BigIntegerField(default=0)),
                ("stock_as_of", models.DateTimeField(null=True)),
                (
                    "tenant",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="bins",
                        to="accounts.tenant",
                    ),
                ),
                (
                    "warehouse",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="bins",
                        to="inventory.warehouse",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Catalog",
            fields=[
                (
                    "warehouse",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        serialize=False,
                        to="inventory.warehouse",
                    ),
                ),
                ("generation", models.UUIDField(default=uuid.uuid4)),
                ("bins_as_of", models.DateTimeField(null=True)),
                ("items_as_of", models.DateTimeField(null=True)),
                ("stock_as_of", models.DateTimeField(null=True)),
                ("requested_at", models.DateTimeField(null=True)),
                ("import_enqueued_at", models.DateTimeField(null=True)),
            ],
        ),
        migrations.CreateModel(
            name="Item",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("erp_id", models.CharField(max_length=64)),
                ("number", models.TextField(blank=True)),
                ("description", models.TextField()),
                ("unit", models.TextField()),
                ("barcodes", models.JSONField(default=list)),
                ("is_tracked", models.BooleanField(default=False)),
                ("is_archived", models.BooleanField(default=False)),
                ("version", models.BigIntegerField(default=0)),
                ("as_of", models.DateTimeField(default=django.utils.timezone.now)),
                ("search_text", models.TextField(default="")),
                (
                    "search_codes",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.TextField(), default=list, size=None
                    ),
                ),
                (
                    "tenant",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="items",
                        to="accounts.tenant",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="BookedStock",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("booked_at", models.DateTimeField()),
                (
                    "bin",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="inventory.bin",
                    ),
                ),
                (
                    "item",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="inventory.item",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="BinStock",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("system_qty", models.DecimalField(decimal_places=3, max_digits=18)),
                (
                    "bin",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="stock",
                        to="inventory.bin",
                    ),
                ),
                (
                    "item",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="stock",
                        to="inventory.item",
                    ),
                ),
            ],
        ),
        migrations.AddConstraint(
            model_name="warehouse",
            constraint=models.UniqueConstraint(
                fields=("tenant", "erp_id"), name="unique_warehouse"
            ),
        ),
        migrations.AddIndex(
            model_name="bin",
            index=models.Index(fields=["warehouse", "version"], name="bin_version"),
        ),
        migrations.AddIndex(
            model_name="bin",
            index=models.Index(fields=["warehouse", "stock_version"], name="bin_stock_version"),
        ),
        migrations.AddConstraint(
            model_name="bin",
            constraint=models.UniqueConstraint(fields=("tenant", "erp_id"), name="unique_bin"),
        ),
        migrations.AddIndex(
            model_name="item",
            index=models.Index(fields=["tenant", "version"], name="item_version"),
        ),
        migrations.AddIndex(
            model_name="item",
            index=models.Index(
                condition=models.Q(("is_archived", True)), fields=["id"], name="item_archived"
            ),
        ),
        migrations.AddIndex(
            model_name="item",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["search_codes"], gin_pending_list_limit=256, name="item_search_codes"
            ),
        ),
        migrations.AddIndex(
            model_name="item",
            index=django.contrib.postgres.indexes.GinIndex(
                fields=["search_text"],
                gin_pending_list_limit=256,
                name="item_search_text",
                opclasses=["gin_trgm_ops"],
            ),
        ),
        migrations.AddConstraint(
            model_name="item",
            constraint=models.UniqueConstraint(fields=("tenant", "erp_id"), name="unique_item"),
        ),
        migrations.AddConstraint(
            model_name="bookedstock",
            constraint=models.UniqueConstraint(fields=("bin", "item"), name="unique_booked_stock"),
        ),
        migrations.AddConstraint(
            model_name="binstock",
            constraint=models.UniqueConstraint(fields=("bin", "item"), name="unique_bin_stock"),
        ),
    ]
