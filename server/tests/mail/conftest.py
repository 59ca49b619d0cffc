import pytest

from dev.processes import find_free_port
from huntdesk.settings import get_settings


@pytest.fixture(autouse=True)
def smtp_port(monkeypatch):
    """The port of SMTP_URL. Nothing listens on it until the test starts a server."""
    port = find_free_port()
    monkeypatch.setattr(get_settings(), "smtp_url", f"smtp://127.0.0.1:{port}")
    return port
