from typing import Any

from rest_framework import serializers


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()


def describe_errors(*statuses: int) -> dict[int, type[ErrorSerializer]]:
    """Return the entries of `extend_schema(responses=...)` for the error `statuses`."""
    return dict.fromkeys(statuses, ErrorSerializer)
