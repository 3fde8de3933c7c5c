"""A loopback HTTP server that stands in for an outside service."""

import json
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread


class ScriptedServer(ThreadingHTTPServer):
    """Sends its queued responses in order, and repeats the last.

    While `resume_event` is cleared, it accepts requests and answers none.
    """

    request_queue_size = 100

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ScriptedHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.responses = []
        self.requests = []
        self.resume_event = Event()
        self.resume_event.set()

    def queue_response(self, body, status_code=200, headers=None):
        """`body` is bytes, text, or a value to send as JSON."""
        if not isinstance(body, bytes):
            body = (body if isinstance(body, str) else json.dumps(body)).encode()
        self.responses.append((status_code, headers or {}, body))

    def set_response(self, body):
        self.queue_response(body)
        del self.responses[:-1]


class ScriptedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append(self)
        self.server.resume_event.wait()
        responses = self.server.responses
        status_code, headers, content = responses.pop(0) if len(responses) > 1 else responses[0]
        self.send_response_only(status_code)
        for name, value in {**headers, "Content-Length": str(len(content))}.items():
            self.send_header(name, value)
        # The client is gone if its timeout has expired.
        with suppress(ConnectionError):
            self.end_headers()
            self.wfile.write(content)

    def do_POST(self):
        self.rfile.read(int(self.headers["Content-Length"]))
        self.do_GET()


@contextmanager
def run_scripted_server():
    with ScriptedServer() as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.005}).start()
        try:
            yield server
        finally:
            server.resume_event.set()
            server.shutdown()
