from typing import Any

from rest_framework import serializers

# Any request can be malformed, or find the database unavailable.
COMMON_ERROR_STATUSES = (400, 503)


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(["ok"])


def describe_errors(*statuses: int) -> dict[int, type[ErrorSerializer]]:
    """Return the entries of `extend_schema(responses=...)` for the error `statuses`."""
    return dict.fromkeys(sorted({*statuses, *COMMON_ERROR_STATUSES}), ErrorSerializer)
