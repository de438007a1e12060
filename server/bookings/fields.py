from decimal import Decimal
from typing import Any

from rest_framework import serializers

MAX_QUANTITY = Decimal(9_999_999)


class QuantityField(serializers.DecimalField):
    """A JSON number from 0 to `MAX_QUANTITY`, with at most three decimals."""

    def __init__(self, **options: Any) -> None:
        super().__init__(
            max_digits=10, decimal_places=3, min_value=Decimal(0), max_value=MAX_QUANTITY, **options
        )

    def to_internal_value(self, data: Any) -> Decimal:
        # The text "1.000" is 1 in some locales and 1000 in others.
        if isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class DeviceTimeField(serializers.DateTimeField):
    """A time from a device's clock. An invalid one becomes None, so that it fails no booking."""

    def run_validation(self, data: Any = serializers.empty) -> Any:
        try:
            return super().run_validation(data)
        except serializers.ValidationError:
            return None
