from typing import Any

from rest_framework import serializers

from core.fields import ErpIdField, UuidStringField
from messaging.serializers import MessageContentSerializer
from stocktakes.report.files import DELIMITERS_BY_DECIMAL_SIGN
from stocktakes.report.texts import TEXTS_BY_LANGUAGE

MAX_UTC_OFFSET_MINUTES = 14 * 60


def build_quantity_field(**options: Any) -> serializers.DecimalField:
    return serializers.DecimalField(max_digits=None, decimal_places=3, **options)


class BinStatusQuerySerializer(serializers.Serializer[Any]):
    since = serializers.DateTimeField(default=None, help_text="The previous response's asOf.")


class BinSummarySerializer(serializers.Serializer[Any]):
    """A bin is counted if countedAt is set and remainingLineCount is 0."""

    bin_id = serializers.CharField()
    counted_line_count = serializers.IntegerField()
    remaining_line_count = serializers.IntegerField()
    difference_count = serializers.IntegerField()
    counted_at = serializers.DateTimeField(allow_null=True)


class OpenRecountSerializer(serializers.Serializer[Any]):
    bin_id = serializers.CharField()
    item_id = serializers.CharField()
    requested_by = serializers.CharField()
    requested_at = serializers.DateTimeField()


class PresenceSerializer(serializers.Serializer[Any]):
    bin_id = ErpIdField()
    user_id = serializers.CharField(read_only=True)
    display_name = serializers.CharField(read_only=True)
    expires_in_seconds = serializers.IntegerField(read_only=True)


class BinStatusesSerializer(serializers.Serializer[Any]):
    as_of = serializers.DateTimeField()
    count_started_at = serializers.DateTimeField()
    is_incremental = serializers.BooleanField(
        help_text="If false, a bin without a summary is uncounted. If true, it is unchanged."
    )
    summaries = BinSummarySerializer(many=True)
    recounts = OpenRecountSerializer(many=True)
    presences = PresenceSerializer(many=True)


class EmptyBinConfirmationSerializer(serializers.Serializer[Any]):
    as_of = serializers.DateTimeField(
        help_text="The latest server time that the device knew when its user confirmed."
    )


class AisleProgressSerializer(serializers.Serializer[Any]):
    aisle = serializers.CharField()
    bin_count = serializers.IntegerField()
    counted_bin_count = serializers.IntegerField()
    differing_bin_count = serializers.IntegerField(help_text="Counted bins with a difference.")


class CountProgressSerializer(serializers.Serializer[Any]):
    as_of = serializers.DateTimeField()
    started_at = serializers.DateTimeField(allow_null=True, help_text="Null for the last 7 days.")
    bin_count = serializers.IntegerField()
    counted_bin_count = serializers.IntegerField()
    counted_line_count = serializers.IntegerField()
    difference_count = serializers.IntegerField()
    aisles = AisleProgressSerializer(many=True)


class DifferenceQuerySerializer(serializers.Serializer[Any]):
    offset = serializers.IntegerField(min_value=0, max_value=10**9, default=0)
    limit = serializers.IntegerField(min_value=1, max_value=200, default=50)


class LineCountSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="booking.local_id")
    system_qty = build_quantity_field(source="booking.system_qty")
    counted_qty = build_quantity_field(help_text="With the count's corrections applied.")
    counted_by = serializers.CharField(source="booking.counted_by.display_name")
    booked_at = serializers.DateTimeField(source="booking.submitted_at")


class LineDifferenceSerializer(serializers.Serializer[Any]):
    bin_id = serializers.CharField(source="latest_booking.bin.erp_id")
    bin_code = serializers.CharField(source="latest_booking.bin.code")
    item_id = serializers.CharField(source="latest_booking.item.erp_id")
    number = serializers.CharField(source="latest_booking.item.number")
    description = serializers.CharField(source="latest_booking.item.description")
    unit = serializers.CharField(source="latest_booking.item.unit")
    difference = build_quantity_field(help_text="The stock change of all of the line's counts.")
    is_recount_requested = serializers.BooleanField()
    counts = LineCountSerializer(many=True, help_text="Oldest first.")


class DifferencePageSerializer(serializers.Serializer[Any]):
    lines = LineDifferenceSerializer(many=True)
    has_more = serializers.BooleanField()


class RecountSerializer(MessageContentSerializer):
    count_id = UuidStringField(help_text="The id of the line's latest count.")


class ReportSerializer(serializers.Serializer[Any]):
    language = serializers.ChoiceField(list(TEXTS_BY_LANGUAGE), write_only=True)
    decimal_sign = serializers.ChoiceField(list(DELIMITERS_BY_DECIMAL_SIGN), write_only=True)
    utc_offset_minutes = serializers.IntegerField(
        min_value=-MAX_UTC_OFFSET_MINUTES, max_value=MAX_UTC_OFFSET_MINUTES, write_only=True
    )
    recipient = serializers.EmailField(read_only=True)
