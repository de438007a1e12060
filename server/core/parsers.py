import json
from collections.abc import Mapping
from typing import IO, Any, NoReturn

from djangorestframework_camel_case.util import underscoreize
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from core.text import is_storable_text

MAX_NESTING_DEPTH = 20


class StrictJsonParser(JSONParser):
    """Parses JSON with camelCase keys, and refuses the values that no view could process."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            body = json.load(stream, parse_constant=_refuse_constant)
            _validate_value(body, depth=0)
        except (ValueError, RecursionError) as error:
            raise ParseError(f"The JSON body is invalid: {error}", "invalid_request") from error
        return underscoreize(body)


def _refuse_constant(name: str) -> NoReturn:
    raise ValueError(f"{name} is not a JSON number.")


def _validate_value(value: Any, depth: int) -> None:
    if depth > MAX_NESTING_DEPTH:
        raise ValueError(f"The nesting depth exceeds {MAX_NESTING_DEPTH}.")
    if isinstance(value, str) and not is_storable_text(value):
        raise ValueError("A string contains a NUL character or a lone surrogate.")
    if isinstance(value, dict):
        _validate_value([*value.keys(), *value.values()], depth)
    if isinstance(value, list):
        for element in value:
            _validate_value(element, depth + 1)
