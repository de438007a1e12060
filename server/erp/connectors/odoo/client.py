import time
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

import requests

from erp.connector import ErpConnector
from erp.connectors.odoo.errors import parse_error
from erp.errors import ErpError, OutcomeUnknownError, UnavailableError
from erp.http import send_request

SESSION_COOKIE = "session_id"
PAGE_SIZE = 2000
DEADLINE_MARGIN_SECONDS = 3

Record = dict[str, Any]
Domain = list[Any]


class OdooClient:
    """Calls the JSON-RPC routes of Odoo's web client, in the session of `connector`."""

    def __init__(self, connector: ErpConnector) -> None:
        self.connector = connector
        self.has_submitted = False

    def is_near_deadline(self) -> bool:
        return self.connector.deadline - time.monotonic() < DEADLINE_MARGIN_SECONDS

    def should_defer_lines(self) -> bool:
        """A timeout after a first booking would leave the outcome of every line unknown."""
        return self.has_submitted and self.is_near_deadline()

    def send_request(self, method: str, path: str, **arguments: Any) -> requests.Response:
        token = self.connector.session_token
        response = send_request(
            self.connector, method, path, cookies={SESSION_COOKIE: token}, **arguments
        )
        # Odoo 19 replaces the session id every few hours, in any response.
        self.connector.session_token = response.cookies.get(SESSION_COOKIE) or token
        return response

    def select_database(self) -> None:
        """An Odoo with several databases responds with 404 until the session has one."""
        self.send_request("GET", "/web/login", params={"db": self.connector.options["database"]})

    def post_json(
        self, path: str, params: Record, *, is_submission: bool = False
    ) -> requests.Response:
        body = {"jsonrpc": "2.0", "method": "call", "id": 1, "params": params}
        return self.send_request("POST", path, json=body, is_submission=is_submission)

    def call_route(self, path: str, **params: Any) -> Any:
        return parse_result(self.post_json(path, params))

    def call_method(
        self, model: str, method: str, *args: Any, is_submission: bool = False, **kwargs: Any
    ) -> Any:
        """Call `method` in one Odoo transaction. Set `is_submission` if it can book stock."""
        path = f"/web/dataset/call_kw/{model}/{method}"
        params = {"model": model, "method": method, "args": args, "kwargs": kwargs}
        response = self.post_json(path, params, is_submission=is_submission)
        if response.status_code == HTTPStatus.NOT_FOUND and not is_submission:
            # An expired session has lost its database. With it, Odoo reports the expiry.
            self.select_database()
            response = self.post_json(path, params)
        result = parse_result(response, OutcomeUnknownError if is_submission else UnavailableError)
        self.has_submitted |= is_submission
        return result

    def search_records(
        self, model: str, domain: Domain, specification: Record, **context: Any
    ) -> Iterator[Record]:
        """Iterate over the records that match `domain`, in id order, one page a call."""
        last_id = 0
        while True:
            records = self.call_method(
                model,
                "web_search_read",
                domain=[("id", ">", last_id), *domain],
                specification=specification,
                order="id",
                limit=PAGE_SIZE,
                count_limit=1,
                context=context,
            )["records"]
            yield from records
            if len(records) < PAGE_SIZE:
                return
            last_id = records[-1]["id"]


def select_fields(*field_names: str, **relations: Record) -> Record:
    """Build a `specification`. A link is read as an id, or as a record if it is in `relations`."""
    return {
        **{name: {} for name in field_names},
        **{name: {"fields": fields} for name, fields in relations.items()},
    }


def parse_result(
    response: requests.Response, default_error_class: type[ErpError] = UnavailableError
) -> Any:
    try:
        body = response.json()
    except ValueError:
        body = None
    match body:
        case {"jsonrpc": "2.0", "error": {"data": {"name": str(), "message": str()} as error_data}}:
            raise parse_error(error_data, default_error_class)
        case {"jsonrpc": "2.0"} if "error" not in body:
            # A method that returns None has no "result" key.
            return body.get("result")
    raise default_error_class(
        f"{response.url} responded with status {response.status_code} and no JSON-RPC result."
    )
