"""A stand-in for the sign-in service. It signs a link token for any email."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import cache
from uuid import NAMESPACE_URL, uuid4, uuid5

from fastapi import FastAPI
from fastapi.responses import JSONResponse
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from dev.threaded_server import LOOPBACK_ADDRESS, serve_in_thread
from huntdesk.clock import get_current_time
from huntdesk.fields import Email

ISSUER = "https://sso.huntdesk.example"
AUDIENCE = "huntdesk"
TOKEN_LIFETIME = timedelta(minutes=10)


@cache
def get_signing_key() -> RSAKey:
    return RSAKey.generate_key(auto_kid=True)


def build_claims(email: str) -> jwt.Claims:
    return {
        "iss": ISSUER,
        "aud": AUDIENCE,
        # Derived from the email, so that a bound account still matches after a restart.
        "sub": str(uuid5(NAMESPACE_URL, f"mailto:{email}")),
        "jti": uuid4().hex,
        "iat": get_current_time(),
        "exp": get_current_time() + TOKEN_LIFETIME,
        "email": email,
        "email_verified": True,
    }


def sign_claims(claims: jwt.Claims) -> str:
    key = get_signing_key()
    return jwt.encode({"alg": "RS256", "kid": key.kid}, claims, key)


app = FastAPI()


@app.get("/jwks")
def get_key_set() -> JSONResponse:
    return JSONResponse(KeySet([get_signing_key()]).as_dict())


@app.get("/link")
def create_link(email: Email) -> dict[str, str]:
    token = sign_claims(build_claims(email))
    return {"token": token, "link": f"huntdesk://sso?token={token}"}


@contextmanager
def run_sso_issuer(port: int) -> Iterator[dict[str, str]]:
    """Yield the environment variables that make the server trust this issuer."""
    # Concurrent first requests would each generate a key.
    get_signing_key()
    with serve_in_thread(app, port):
        yield {
            "SSO_ISSUER": ISSUER,
            "SSO_AUDIENCE": AUDIENCE,
            "SSO_JWKS_URL": f"http://{LOOPBACK_ADDRESS}:{port}/jwks",
        }
