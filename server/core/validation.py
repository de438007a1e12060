"""Validates a request with a serializer. A failure becomes a 400 `invalid_request`."""

from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer


def parse_body(request: Request, serializer_class: type[Serializer[Any]]) -> Any:
    return _get_validated_data(serializer_class(data=request.data))


def parse_query(request: Request, serializer_class: type[Serializer[Any]]) -> Any:
    """Unlike a body's keys, the names of query parameters reach the serializer in camel case."""
    return _get_validated_data(serializer_class(data=request.query_params))


def _get_validated_data(serializer: Serializer[Any]) -> Any:
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
