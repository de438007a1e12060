"""The client of the REST contract that docs/erp.md describes."""

from collections.abc import Callable, Collection, Iterator, Sequence
from contextlib import contextmanager, suppress
from dataclasses import replace
from datetime import datetime
from typing import Any, TypeVar
from urllib.parse import quote
from uuid import UUID

from erp.connector import ErpConnector
from erp.connectors.rest import payloads
from erp.connectors.rest.json_object import JsonObject, MalformedResponseError
from erp.connectors.rest.statuses import get_error_class
from erp.errors import (
    OutcomeUnknownError,
    SessionExpiredError,
    UnavailableError,
    UnsupportedVersionError,
)
from erp.http import send_request
from erp.values import (
    ErpBin,
    ErpBookingLine,
    ErpConfirmation,
    ErpItem,
    ErpMovement,
    ErpRejection,
    ErpServerInfo,
    ErpStock,
    ErpUser,
    ErpWarehouse,
)

CONTRACT_VERSION = "1"
# Keeps a request line under the 8 KB that common proxies accept.
MAX_IDS_PER_REQUEST = 100

Entry = TypeVar("Entry")


class RestConnector(ErpConnector):
    def get_server_info(self) -> ErpServerInfo:
        with self.call_endpoint("GET", "/info") as body:
            info = payloads.parse_server_info(body)
        if info.version != CONTRACT_VERSION:
            raise UnsupportedVersionError(
                f"contractVersion is {info.version!r}, but only {CONTRACT_VERSION!r} is supported."
            )
        return info

    def authenticate_user(self, username: str, password: str, one_time_code: str = "") -> ErpUser:
        credentials = {"username": username, "password": password, "oneTimeCode": one_time_code}
        with self.call_endpoint("POST", "/auth/login", is_sign_in=True, json=credentials) as body:
            self.session_token = payloads.parse_token(body)
            return payloads.parse_user(body.get_object("user"))

    def get_user(self) -> ErpUser:
        with self.call_endpoint("GET", "/auth/user") as body:
            return payloads.parse_user(body)

    def end_session(self) -> None:
        with suppress(SessionExpiredError):
            self.fetch_body("POST", "/auth/logout")

    def list_warehouses(self) -> list[ErpWarehouse]:
        return list(self.iterate_entries("/warehouses", {}, payloads.parse_warehouse))

    def list_bins(self, warehouse_id: str) -> list[ErpBin]:
        path = f"/warehouses/{quote(warehouse_id, safe='')}/bins"
        return list(self.iterate_entries(path, {}, payloads.parse_bin))

    def list_items(
        self, changed_since: datetime | None = None, item_ids: Collection[str] | None = None
    ) -> Iterator[ErpItem]:
        for id_filter in split_id_filter(item_ids):
            query = {"changedSince": changed_since and format_time(changed_since), "id": id_filter}
            yield from self.iterate_entries("/items", query, payloads.parse_item)

    def list_stock(
        self, warehouse_id: str, bin_ids: Collection[str] | None = None
    ) -> Iterator[ErpStock]:
        path = f"/warehouses/{quote(warehouse_id, safe='')}/stock"
        for id_filter in split_id_filter(bin_ids):
            rows = self.iterate_entries(path, {"binId": id_filter}, payloads.parse_stock)
            yield from (row for row in rows if row.quantity != 0)

    def list_movements(
        self, bin_id: str, item_ids: Collection[str], since: datetime
    ) -> list[ErpMovement]:
        path = f"/bins/{quote(bin_id, safe='')}/movements"
        movements: list[ErpMovement] = []
        for id_filter in split_id_filter(item_ids):
            query = {"since": format_time(since), "itemId": id_filter}
            movements += self.iterate_entries(path, query, payloads.parse_movement)
        movements.sort(key=lambda movement: movement.occurred_at)
        movements = [assume_latest_time(movement) for movement in movements]
        return [movement for movement in movements if movement.occurred_at >= since]

    def submit_bookings(
        self, submission_key: UUID, lines: Sequence[ErpBookingLine]
    ) -> dict[UUID, ErpConfirmation | ErpRejection]:
        submission = {
            "submissionKey": str(submission_key),
            "lines": [payloads.serialize_line(line) for line in lines],
        }
        with self.call_endpoint("POST", "/bookings", is_submission=True, json=submission) as body:
            results = payloads.match_results(body, lines)
            if len(results) != len(lines):
                raise MalformedResponseError(f"{len(results)} of {len(lines)} lines have a result.")
            return {key: payloads.parse_result(result) for key, result in results.items()}

    def find_bookings(
        self, submission_key: UUID, lines: Sequence[ErpBookingLine]
    ) -> dict[UUID, ErpConfirmation]:
        query = {"submissionKey": str(submission_key)}
        with self.call_endpoint("GET", "/bookings", params=query) as body:
            results = payloads.match_results(body, lines)
            return {key: payloads.parse_confirmation(result) for key, result in results.items()}

    def iterate_entries(
        self, path: str, query: dict[str, Any], parse_entry: Callable[[JsonObject], Entry]
    ) -> Iterator[Entry]:
        cursor = None
        while True:
            with self.call_endpoint("GET", path, params=query | {"cursor": cursor}) as page:
                entries = [parse_entry(entry) for entry in page.get_objects("entries")]
                next_cursor = page.get_text("nextCursor", default="")
                if next_cursor == cursor:
                    raise page.build_error("nextCursor", "different from cursor")
            yield from entries
            if not next_cursor:
                return
            cursor = next_cursor

    @contextmanager
    def call_endpoint(
        self, method: str, path: str, *, is_submission: bool = False, **arguments: Any
    ) -> Iterator[JsonObject]:
        """Yield the response's body, and convert a failure to parse it into an `ErpError`."""
        body = self.fetch_body(method, path, is_submission=is_submission, **arguments)
        try:
            yield JsonObject.parse_body(body)
        except MalformedResponseError as error:
            error_class = OutcomeUnknownError if is_submission else UnavailableError
            raise error_class(f"{method} {path} returned a malformed response. {error}") from error

    def fetch_body(
        self,
        method: str,
        path: str,
        *,
        is_sign_in: bool = False,
        is_submission: bool = False,
        **arguments: Any,
    ) -> bytes:
        headers = {"Accept": "application/json"}
        if self.session_token:
            headers["Authorization"] = f"Bearer {self.session_token}"
        response = send_request(
            self, method, path, is_submission=is_submission, headers=headers, **arguments
        )
        if not 200 <= response.status_code < 300:
            error_class = get_error_class(response, is_sign_in, is_submission)
            raise error_class(f"{method} {path} returned status {response.status_code}.")
        return response.content


def split_id_filter(ids: Collection[str] | None) -> Iterator[list[str] | None]:
    """Yield one filter per request. None does not filter, and no ids need no request."""
    if ids is None:
        yield None
        return
    distinct_ids = sorted(set(ids))
    for start in range(0, len(distinct_ids), MAX_IDS_PER_REQUEST):
        yield distinct_ids[start : start + MAX_IDS_PER_REQUEST]


def assume_latest_time(movement: ErpMovement) -> ErpMovement:
    """Date a movement at the end of its second if its time has no fraction."""
    if movement.occurred_at.microsecond:
        return movement
    return replace(movement, occurred_at=movement.occurred_at.replace(microsecond=999_999))


def format_time(time: datetime) -> str:
    """Round down to the second, so that an ERP that stores whole seconds omits nothing."""
    return time.isoformat(timespec="seconds")
