from datetime import UTC, datetime
from typing import Any

from django.core.validators import MinValueValidator
from rest_framework import serializers

from bookings.fields import DeviceTimeField, QuantityField
from bookings.models import BookingType, CorrectionReason
from bookings.values import Batch, Line, LineError, LineResult, MalformedLine
from core.error_handlers import format_errors
from core.fields import ErpIdField, UuidStringField
from core.serializers import ErrorSerializer

MAX_BATCH_LINES = 200
MAX_NOTE_LENGTH = 200
# An ERP can refuse an earlier time in a query, which would fail every line of the bin.
MIN_STOCK_AS_OF = datetime(1970, 1, 1, tzinfo=UTC)

OPTIONAL: dict[str, Any] = {"required": False, "allow_null": True}


class LocalIdSerializer(serializers.Serializer[Any]):
    local_id = UuidStringField(help_text="The line's idempotency key.")


class BookingLineSerializer(LocalIdSerializer):
    type = serializers.ChoiceField(BookingType.values)
    bin_id = ErpIdField()
    target_bin_id = ErpIdField(**OPTIONAL)
    item_id = ErpIdField()
    quantity = QuantityField()
    previous_qty = QuantityField(**OPTIONAL)
    reason = serializers.ChoiceField(CorrectionReason.values, **OPTIONAL)
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, **OPTIONAL)
    stock_as_of = serializers.DateTimeField(
        validators=[MinValueValidator(MIN_STOCK_AS_OF)], **OPTIONAL
    )
    counted_at = DeviceTimeField(**OPTIONAL)
    counted_by = ErpIdField(**OPTIONAL)

    def run_validation(self, data: Any = serializers.empty) -> Line | MalformedLine:
        """Raise only if `data` has no valid `local_id`. With one, a malformed line fails alone."""
        try:
            return Line(**super().run_validation(data))
        except serializers.ValidationError as error:
            identity = LocalIdSerializer(data=data)
            identity.is_valid(raise_exception=True)
            line_error = LineError(code="invalid_line", message=format_errors(error.detail))
            return MalformedLine(identity.validated_data["local_id"], line_error)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["type"] == BookingType.CORRECTION:
            require_fields(attrs, "previous_qty", "reason")
        if attrs["type"] == BookingType.TRANSFER:
            require_fields(attrs, "target_bin_id")
            if attrs["target_bin_id"] == attrs["bin_id"]:
                raise serializers.ValidationError({"target_bin_id": "Must differ from binId."})
            if attrs["quantity"] == 0:
                raise serializers.ValidationError({"quantity": "Must exceed 0 for a transfer."})
        elif attrs.get("target_bin_id"):
            raise serializers.ValidationError({"target_bin_id": "Only a transfer has a target."})
        return attrs


def require_fields(attrs: dict[str, Any], *field_names: str) -> None:
    for field_name in field_names:
        if attrs.get(field_name) is None:
            raise serializers.ValidationError({field_name: f"Required for a {attrs['type']}."})


class BookingBatchSerializer(serializers.Serializer[Batch]):
    batch_id = UuidStringField(**OPTIONAL)
    device_id = serializers.CharField(max_length=128, allow_blank=True, **OPTIONAL)
    lines = serializers.ListSerializer[Any](
        child=BookingLineSerializer(), allow_empty=False, max_length=MAX_BATCH_LINES
    )


class MovementSerializer(serializers.Serializer[Any]):
    quantity_change = serializers.DecimalField(max_digits=None, decimal_places=3)
    occurred_at = serializers.DateTimeField()


class BookingErrorSerializer(ErrorSerializer):
    movement = MovementSerializer(required=False, help_text="Only with the code stock_moved.")


class BookingResultSerializer(serializers.Serializer[LineResult]):
    local_id = serializers.UUIDField()
    erp_ref = serializers.CharField(allow_null=True)
    error = BookingErrorSerializer(allow_null=True)


class BookingResultsSerializer(serializers.Serializer[Any]):
    results = BookingResultSerializer(many=True)
