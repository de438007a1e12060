"""A TLS proxy in front of a real or a fake Odoo, which can interfere with single calls."""

from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler

import requests
from urllib3 import HTTPHeaderDict

from dev.fake_erp.server import LoopbackTlsServer

FORWARDED_HEADERS = {"content-type", "cookie", "date", "location", "set-cookie"}


@dataclass
class Request:
    method: str
    path: str
    headers: dict
    body: bytes

    @property
    def call_name(self):
        """A model call's "model/method", or the path of any other request."""
        return self.path.removeprefix("/web/dataset/call_kw/")


@dataclass
class Response:
    status: int
    body: bytes = b""
    headers: dict = field(default_factory=dict)


def filter_headers(headers):
    """Unlike a dict, the result keeps each of several Set-Cookie headers."""
    return HTTPHeaderDict(
        entry for entry in headers.items() if entry[0].lower() in FORWARDED_HEADERS
    )


def forward_request(origin, request):
    response = requests.request(
        request.method,
        origin + request.path,
        headers=request.headers,
        data=request.body,
        allow_redirects=False,
        timeout=300,
    )
    return Response(response.status_code, response.content, filter_headers(response.raw.headers))


class OdooProxy(LoopbackTlsServer):
    """`upstream` maps a `Request` to a `Response`."""

    def __init__(self, upstream, port=0):
        super().__init__(ProxyHandler, port)
        self.upstream = upstream
        self.call_names = []
        self.interceptors = {}

    def get_response(self, request):
        """Return None to close the connection without a response."""
        call_index = len(self.call_names)
        self.call_names.append(request.call_name)
        call = call_index if call_index in self.interceptors else request.call_name
        return self.interceptors.pop(call, self.upstream)(request)

    # In the following methods, `call` is a call's name or its index in `call_names`.
    # Each method affects only the next such call.

    def run_before(self, call, callback):
        def intercept_request(request):
            callback()
            return self.upstream(request)

        self.interceptors[call] = intercept_request

    def replace_response(self, call, response):
        def intercept_request(request):
            self.upstream(request)
            return response

        self.interceptors[call] = intercept_request

    def drop_response(self, call):
        self.replace_response(call, None)

    def defer_request(self, call):
        """Close the connection, and return a function that delivers the request to Odoo later."""
        deferred_requests = []
        self.interceptors[call] = deferred_requests.append
        return lambda: self.upstream(deferred_requests.pop())


class ProxyHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"

    def handle_request(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        request = Request(self.command, self.path, filter_headers(self.headers), body)
        response = self.server.get_response(request)
        if response is None:
            self.close_connection = True
            return
        self.send_response_only(response.status)
        self.send_header("Content-Length", len(response.body))
        for name, value in response.headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(response.body)

    do_GET = do_POST = handle_request  # noqa: N815
