import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0002_initial"),
        ("inventory", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Booking",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("local_id", models.UUIDField()),
                ("batch_id", models.UUIDField(null=True)),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("count", "Count"),
                            ("correction", "Correction"),
                            ("transfer", "Transfer"),
                        ],
                        max_length=16,
                    ),
                ),
                ("quantity", models.DecimalField(decimal_places=3, max_digits=10)),
                ("previous_qty", models.DecimalField(decimal_places=3, max_digits=10, null=True)),
                (
                    "reason",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("miscount", "Miscount"),
                            ("damage", "Damage"),
                            ("found", "Found"),
                            ("other", "Other"),
                        ],
                        max_length=16,
                    ),
                ),
                ("note", models.TextField(blank=True)),
                ("device_id", models.CharField(blank=True, max_length=128)),
                ("counted_at", models.DateTimeField(null=True)),
                ("stock_as_of", models.DateTimeField(null=True)),
                (
                    "state",
                    models.CharField(
                        choices=[
                            ("sending", "Sending"),
                            ("booked", "Booked"),
                            ("rejected", "Rejected"),
                        ],
                        max_length=16,
                    ),
                ),
                ("system_qty", models.DecimalField(decimal_places=3, max_digits=18, null=True)),
                ("submission_key", models.UUIDField(null=True)),
                ("submitted_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("reconcile_after", models.DateTimeField(default=django.utils.timezone.now)),
                ("erp_ref", models.TextField(blank=True)),
                ("error", models.JSONField(null=True)),
                (
                    "bin",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="bookings",
                        to="inventory.bin",
                    ),
                ),
                (
                    "counted_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "item",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="bookings",
                        to="inventory.item",
                    ),
                ),
                (
                    "sent_by",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "target_bin",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="inventory.bin",
                    ),
                ),
                (
                    "tenant",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="bookings",
                        to="accounts.tenant",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["bin", "item", "-submitted_at"], name="booking_history"),
                    models.Index(
                        condition=models.Q(("state", "sending")),
                        fields=["submission_key"],
                        name="booking_sending",
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(fields=("tenant", "local_id"), name="unique_booking")
                ],
            },
        ),
    ]
