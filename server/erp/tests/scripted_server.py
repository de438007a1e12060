import json
import time
from http.server import BaseHTTPRequestHandler
from types import SimpleNamespace

from dev.fake_erp.server import LoopbackTlsServer


class ScriptedServer(LoopbackTlsServer):
    """Records each request and sends the same bytes in response to all."""

    def __init__(self):
        super().__init__(ScriptedHandler)
        self.requests = []
        self.closes_connection = False
        self.chunk_delay_seconds = 0
        self.set_response(200, {})

    def set_response(self, status, body, headers=None):
        content = body if isinstance(body, bytes) else json.dumps(body).encode()
        fields = {"Content-Length": len(content), **(headers or {})}
        head = "".join(f"{name}: {value}\r\n" for name, value in fields.items())
        self.chunks = [f"HTTP/1.1 {status} Status\r\n{head}\r\n".encode() + content]


class ScriptedHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"

    def handle_request(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.requests.append(
            SimpleNamespace(
                path=self.path, headers=self.headers, body=body, client_address=self.client_address
            )
        )
        for chunk in self.server.chunks:
            time.sleep(self.server.chunk_delay_seconds)
            self.wfile.write(chunk)
        self.close_connection = self.server.closes_connection

    do_GET = do_POST = handle_request  # noqa: N815
