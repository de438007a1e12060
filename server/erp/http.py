"""The HTTPS transport of all connectors."""

import ssl
import time
from contextvars import ContextVar
from dataclasses import dataclass
from functools import cache
from typing import Any

import requests
from requests.adapters import HTTPAdapter
from urllib3.exceptions import HTTPError
from urllib3.util import create_urllib3_context

from erp.connector import ErpConnector
from erp.errors import OutcomeUnknownError, UnavailableError

DEFAULT_HEADERS = {"Accept-Encoding": "gzip", "User-Agent": "Tallybin"}
MAX_IDLE_CONNECTIONS_PER_HOST = 32


def send_request(
    connector: ErpConnector,
    method: str,
    path: str,
    *,
    is_submission: bool = False,
    headers: dict[str, str] | None = None,
    **request_arguments: Any,
) -> requests.Response:
    """Send one request to the connector's host and return the complete response, of any status.

    `request_arguments` are those of `requests.Request`: `params`, `json`, `data` and `cookies`.
    Set `is_submission` if the request can book stock. A failure after its first byte then raises
    `OutcomeUnknownError`. Every other failure raises `UnavailableError`.
    """
    url = f"https://{connector.host}{path}"
    ca_file = connector.options.get("ca_file")
    progress = RequestProgress(connector.deadline)
    current_progress.set(progress)
    try:
        request = requests.Request(
            method, url, headers=DEFAULT_HEADERS | (headers or {}), **request_arguments
        )
        # Unlike a session, an adapter stores no cookies and follows no redirects.
        response = get_adapter(connector.host, ca_file).send(
            request.prepare(), timeout=progress.get_remaining_seconds(), verify=ca_file or True
        )
        response.content  # noqa: B018 - Reads the body and returns the connection to the pool.
    except (OSError, HTTPError) as error:
        is_unknown = is_submission and progress.has_started_sending
        error_class = OutcomeUnknownError if is_unknown else UnavailableError
        raise error_class(f"{method} {url} failed: {error}") from error
    return response


@dataclass
class RequestProgress:
    deadline: float
    has_started_sending: bool = False

    def get_remaining_seconds(self) -> float:
        remaining_seconds = self.deadline - time.monotonic()
        if remaining_seconds <= 0:
            raise TimeoutError("The connector's deadline has passed.")
        return remaining_seconds


# A pooled socket outlives its request, so it looks up the request that is using it.
current_progress: ContextVar[RequestProgress] = ContextVar("current_progress")


class DeadlineSocket(ssl.SSLSocket):
    """Limits each operation to the remaining time.

    The timeout of `requests` restarts with every received byte, so it does not limit the total.
    """

    def do_handshake(self, *arguments: Any, **keywords: Any) -> None:
        self.apply_deadline()
        super().do_handshake(*arguments, **keywords)

    def send(self, *arguments: Any, **keywords: Any) -> int:
        self.apply_deadline()
        current_progress.get().has_started_sending = True
        return super().send(*arguments, **keywords)

    def recv_into(self, *arguments: Any, **keywords: Any) -> int:
        self.apply_deadline()
        return super().recv_into(*arguments, **keywords)

    def apply_deadline(self) -> None:
        self.settimeout(current_progress.get().get_remaining_seconds())


@cache
def get_adapter(host: str, ca_file: str | None) -> HTTPAdapter:
    """Return the connection pool for `host`. Its TLS context loads `ca_file` when it connects."""
    context = create_urllib3_context()
    context.sslsocket_class = DeadlineSocket
    adapter = HTTPAdapter()
    adapter.init_poolmanager(1, MAX_IDLE_CONNECTIONS_PER_HOST, ssl_context=context)
    return adapter
