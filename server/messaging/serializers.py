import unicodedata
from typing import Any

from rest_framework import serializers

from core.fields import ErpIdField

MAX_TEXT_LENGTH = 200
# NFC composes at most this many code points into one.
MAX_COMPOSITION_LENGTH = 4
# The characters that JavaScript's trim() removes. str.strip() has another default set.
WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


class DeviceSerializer(serializers.Serializer[Any]):
    warehouse_id = ErpIdField()
    push_token = serializers.CharField(max_length=255, help_text="The device's stable id.")


class MessageQuerySerializer(serializers.Serializer[Any]):
    warehouseId = ErpIdField(source="warehouse_id")  # noqa: N815


class MessageContentSerializer(serializers.Serializer[Any]):
    warehouse_id = ErpIdField()
    text = serializers.CharField(
        trim_whitespace=False,
        help_text=f"1 to {MAX_TEXT_LENGTH} code points after trimming and NFC normalization.",
    )

    def validate_text(self, value: str) -> str:
        """Normalize and count `value` as src/domain/messageText.js does."""
        text = value.strip(WHITESPACE)
        # Normalizing takes quadratic time on a long run of combining marks.
        if len(text) <= MAX_TEXT_LENGTH * MAX_COMPOSITION_LENGTH:
            text = unicodedata.normalize("NFC", text)
        if not 1 <= len(text) <= MAX_TEXT_LENGTH:
            raise serializers.ValidationError(
                f"Must have 1 to {MAX_TEXT_LENGTH} characters, but has {len(text)}."
            )
        return text


class NewMessageSerializer(MessageContentSerializer):
    id = serializers.CharField(
        max_length=64, required=False, help_text="A resend with the same id is not posted again."
    )


class MessageSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(source="public_id")
    warehouse_id = serializers.CharField(source="warehouse.erp_id")
    sender_id = serializers.CharField(source="sender.erp_id")
    sender_name = serializers.CharField(source="sender.display_name")
    text = serializers.CharField()
    sent_at = serializers.DateTimeField()
    recipient_count = serializers.IntegerField()
    bin_id = serializers.CharField(source="bin.erp_id", allow_null=True)
    bin_code = serializers.CharField(source="bin.code", allow_null=True)
