"""The request that a route receives, and the JSON encoding of its result."""

import json
from dataclasses import dataclass, fields
from datetime import datetime
from decimal import Decimal
from functools import cache
from typing import Any


@dataclass(frozen=True, slots=True)
class Request:
    path_parameter: str
    query: dict[str, list[str]]
    body: Any
    token: str


@dataclass(frozen=True, slots=True)
class DroppedResponse:
    """A route's result that closes the connection without a response after `delay_seconds`."""

    delay_seconds: float = 0


@cache
def get_json_names(record_class: type) -> dict[str, str]:
    """Return the camelCase name of each field of a dataclass."""
    names = (field.name for field in fields(record_class))
    return {name: name[0] + name.title().replace("_", "")[1:] for name in names}


def serialize_record(record: Any) -> dict[str, Any]:
    json_names = get_json_names(type(record))
    return {json_name: getattr(record, name) for name, json_name in json_names.items()}


def serialize_value(value: Any) -> Any:
    if isinstance(value, Decimal):
        return int(value) if value == int(value) else float(value)
    if isinstance(value, datetime):
        return value.isoformat()
    return serialize_record(value)


def encode_json(value: Any) -> bytes:
    return json.dumps(value, default=serialize_value, separators=(",", ":")).encode()


def decode_json(body: bytes) -> Any:
    return json.loads(body, parse_float=Decimal, parse_int=Decimal)
