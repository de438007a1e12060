from typing import Any
from uuid import UUID

from rest_framework import serializers


class ErpIdField(serializers.CharField):
    """The ERP's id of a warehouse, bin, item or user."""

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=64, **options)


class UuidStringField(serializers.UUIDField):
    """A UUID in a string. The base class also converts any integer or boolean to one."""

    def to_internal_value(self, data: Any) -> UUID:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)
