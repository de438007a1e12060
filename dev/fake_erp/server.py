import socket
import ssl
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler
from socketserver import BaseRequestHandler, ThreadingTCPServer
from typing import Any, Self

from dev.fake_erp.messages import DroppedResponse
from dev.fake_erp.model import FakeErp
from dev.fake_erp.routing import route_request
from dev.stack.certificates import CERTIFICATE_FILE, create_certificates


class LoopbackTlsServer(ThreadingTCPServer):
    """A TLS server with the development certificate. Port 0 selects a free port."""

    allow_reuse_address = True
    daemon_threads = True
    request_queue_size = 1024

    def __init__(self, handler_class: type[BaseRequestHandler], port: int = 0) -> None:
        create_certificates()
        self.tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        self.tls_context.load_cert_chain(CERTIFICATE_FILE)
        super().__init__(("127.0.0.1", port), handler_class)
        self.host = f"localhost:{self.server_address[1]}"

    def finish_request(self, request: Any, client_address: Any) -> None:
        """Serve one connection on its own thread, where a slow handshake delays no other."""
        request.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        with (
            suppress(ConnectionError, ssl.SSLError),
            self.tls_context.wrap_socket(request, server_side=True) as connection,
        ):
            super().finish_request(connection, client_address)

    @contextmanager
    def serve_in_background(self) -> Iterator[Self]:
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield self
        finally:
            self.shutdown()
            self.server_close()


class FakeErpServer(LoopbackTlsServer):
    def __init__(self, erp: FakeErp, port: int = 0) -> None:
        super().__init__(RequestHandler, port)
        self.erp = erp
        self.write_event = threading.Event()


class RequestHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"
    server: FakeErpServer
    # Buffering sends the headers and a small body in one packet.
    wbufsize = -1

    def handle_request(self) -> None:
        request_body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        token = self.headers.get("Authorization", "").removeprefix("Bearer ")
        response = route_request(self.server.erp, self.command, self.path, token, request_body)
        if self.command != "GET":
            self.server.write_event.set()
        if isinstance(response, DroppedResponse):
            time.sleep(response.delay_seconds)
            self.close_connection = True
            return
        status, body = response
        self.send_response_only(status)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)

    do_GET = do_POST = do_PUT = handle_request  # noqa: N815
