import json
import reprlib
from datetime import UTC, datetime
from decimal import Decimal
from typing import Self, TypeVar

MAX_ID_LENGTH = 64
MAX_ABSOLUTE_QUANTITY = Decimal(10**12)
QUANTITY_PRECISION = Decimal("0.001")

Value = TypeVar("Value")


class MalformedResponseError(Exception):
    """A response does not follow the REST contract."""


class JsonObject:
    """An object in an ERP response. Each getter validates its field."""

    def __init__(self, fields: object) -> None:
        if not isinstance(fields, dict):
            raise MalformedResponseError(f"Expected an object, got {type(fields).__name__}.")
        self.fields = fields

    @classmethod
    def parse_body(cls, body: bytes) -> Self:
        try:
            return cls(json.loads(body, parse_float=Decimal, parse_int=Decimal))
        except (ValueError, ArithmeticError, RecursionError) as error:
            raise MalformedResponseError("The body is not valid JSON.") from error

    def has_value(self, name: str) -> bool:
        return self.fields.get(name) is not None

    def get_value(self, name: str, value_type: type[Value], default: Value | None = None) -> Value:
        value = self.fields[name] if self.has_value(name) else default
        if not isinstance(value, value_type):
            raise self.build_error(name, f"of type {value_type.__name__}")
        return value

    def get_text(self, name: str, default: str | None = None) -> str:
        """Return a string without what PostgreSQL cannot store: NUL and lone surrogates."""
        text = self.get_value(name, str, default)
        return text.replace("\0", "").encode(errors="replace").decode()

    def get_id(self, name: str) -> str:
        value = self.get_value(name, str)
        if not (0 < len(value) <= MAX_ID_LENGTH and value.isprintable()):
            raise self.build_error(name, f"1 to {MAX_ID_LENGTH} printable characters")
        return value

    def get_quantity(self, name: str, default: Decimal | None = None) -> Decimal:
        quantity = self.get_value(name, Decimal, default)
        if quantity.copy_abs() > MAX_ABSOLUTE_QUANTITY:
            raise self.build_error(name, f"at most {MAX_ABSOLUTE_QUANTITY} in magnitude")
        return quantity.quantize(QUANTITY_PRECISION)

    def get_time(self, name: str) -> datetime:
        try:
            time = datetime.fromisoformat(self.get_value(name, str))
            utc_time = time.astimezone(UTC)
        except (ValueError, OverflowError) as error:
            raise self.build_error(name, "an ISO 8601 time") from error
        if time.tzinfo is None:
            raise self.build_error(name, "a time with a UTC offset")
        return utc_time

    def get_object(self, name: str) -> "JsonObject":
        return JsonObject(self.get_value(name, dict))

    def get_objects(self, name: str) -> list["JsonObject"]:
        return [JsonObject(entry) for entry in self.get_value(name, list)]

    def build_error(self, name: str, requirement: str) -> MalformedResponseError:
        actual = reprlib.repr(self.fields.get(name))
        return MalformedResponseError(f"Field {name} must be {requirement}, got {actual}.")
