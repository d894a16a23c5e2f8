"""An ERP that receives exports on loopback."""

import json
from contextlib import contextmanager
from dataclasses import dataclass
from email.message import Message
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread


@dataclass
class ReceivedRequest:
    headers: Message
    body: bytes
    status_code: int

    @property
    def records(self):
        return json.loads(self.body)["records"]


class ReceiverHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        receiver = self.server
        body = self.rfile.read(int(self.headers["Content-Length"]))
        status_code = receiver.status_codes.pop(0) if receiver.status_codes else 204
        receiver.requests.append(ReceivedRequest(self.headers, body, status_code))
        if receiver.request_hooks:
            receiver.request_hooks.pop(0)()
        self.send_response(status_code)
        self.send_header("Location", f"{receiver.url}/moved")
        self.end_headers()

    def log_message(self, *_arguments):
        pass


class Receiver(HTTPServer):
    """An ERP on loopback. Each request consumes one of `status_codes` and of `request_hooks`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ReceiverHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/erp"
        self.requests = []
        self.status_codes = []
        self.request_hooks = []

    def list_accepted_ids(self):
        accepted_requests = [request for request in self.requests if request.status_code == 204]
        return sorted(record["id"] for request in accepted_requests for record in request.records)

    def list_latest_states(self):
        return sorted((record["entity"], record["state"]) for record in self.requests[-1].records)


@contextmanager
def run_receiver():
    with Receiver() as server:
        Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server
        server.shutdown()
