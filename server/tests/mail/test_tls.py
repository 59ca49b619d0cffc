import gc
import ssl
from datetime import timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ed25519 import Ed25519PrivateKey
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from huntdesk.clock import get_current_time
from huntdesk.settings import get_settings
from tests.support.accounts import deliver_mail, invite_staff

CREDENTIALS = (b"mailer@example.com", b"p@ss/word")

# An event loop that ends during the TLS shutdown leaves its socket to the garbage collector.
pytestmark = pytest.mark.filterwarnings("ignore:unclosed:ResourceWarning")


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for 127.0.0.1, followed by its key."""
    key = Ed25519PrivateKey.generate()
    name = x509.Name.from_rfc4514_string("CN=Test SMTP server")
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(get_current_time() - timedelta(days=1))
        .not_valid_after(get_current_time() + timedelta(days=1))
        .add_extension(
            x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), False
        )
        .sign(key, None)
    )
    path = tmp_path / "certificate.pem"
    path.write_bytes(
        certificate.public_bytes(Encoding.PEM)
        + key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    return path


@pytest.fixture
def tls_context(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    return context


@pytest.fixture
def capture_credentials(director, smtp_port, monkeypatch):
    """Return a function that sends one mail and lists the credentials that the server received."""
    received_credentials = []

    def record_credentials(_server, _session, _envelope, _mechanism, credentials):
        received_credentials.append(tuple(credentials))
        return AuthResult(success=True)

    def send_mail(scheme, **server_options):
        url = f"{scheme}://mailer%40example.com:p%40ss%2Fword@127.0.0.1:{smtp_port}"
        monkeypatch.setattr(get_settings(), "smtp_url", url)
        invite_staff(director)
        deliver_mail(authenticator=record_credentials, auth_require_tls=False, **server_options)
        return received_credentials

    yield send_mail
    gc.collect()


def test_credentials_are_sent_after_starttls(capture_credentials, tls_context):
    assert capture_credentials("smtp", tls_context=tls_context) == [CREDENTIALS]


def test_credentials_are_sent_over_implicit_tls(capture_credentials, tls_context):
    assert capture_credentials("smtps", ssl_context=tls_context) == [CREDENTIALS]


def test_credentials_are_not_sent_without_tls(capture_credentials):
    assert capture_credentials("smtp") == []


def test_credentials_are_not_sent_to_an_untrusted_server(
    capture_credentials, tls_context, monkeypatch
):
    monkeypatch.delenv("SSL_CERT_FILE")

    assert capture_credentials("smtps", ssl_context=tls_context) == []
