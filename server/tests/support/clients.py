from concurrent.futures import ThreadPoolExecutor
from functools import partialmethod

from huntdesk.auth.sign_ins import REFRESH_TOKEN_LIFETIME, issue_tokens
from huntdesk.clock import get_current_time
from huntdesk.models.auth import SignIn
from tests.support.factories import save_record


def build_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def run_concurrently(function, arguments):
    """Call `function` with each of `arguments`, on one thread per call."""
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


class StaffClient:
    """Sends requests as `profile`. Each has a new access token, so the clock can move freely."""

    def __init__(self, client, profile):
        self.client = client
        self.profile = profile
        self.id = profile.id
        expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
        self.sign_in = save_record(SignIn(account_id=profile.account_id, expires_at=expires_at))

    @property
    def access_token(self):
        return issue_tokens(self.sign_in).access_token

    @property
    def headers(self):
        return build_bearer_headers(self.access_token)

    def send_request(self, method, url, json=None, **options):
        return self.client.request(method, url, json=json, headers=self.headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")
