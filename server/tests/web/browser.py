import html
import re

from tests.support.organisation import PASSWORD


def find_input_value(response, name):
    return html.unescape(re.search(rf'name="{name}" value="([^"]*)"', response.text)[1])


class Browser:
    """Submits the console's forms with cookies and the CSRF token, as a browser does."""

    def __init__(self, http_client):
        self.http_client = http_client

    def get(self, path, **params):
        return self.http_client.get(f"/console{path}", params=params or None)

    def submit(self, path, files=None, **fields):
        csrf_token = find_input_value(self.get("/sign-in"), "csrfToken")
        data = {"csrfToken": csrf_token, **fields}
        return self.http_client.post(f"/console{path}", data=data, files=files)

    def sign_in(self, device, **fields):
        credentials = {"email": device.user.email, "password": PASSWORD}
        return self.submit("/sign-in", **{**credentials, **fields})
