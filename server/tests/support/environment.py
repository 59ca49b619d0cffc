import os
from secrets import token_hex

from dev.processes import find_free_port


def set_test_environment(media_directory):
    """Set every variable that the tests need, except DATABASE_URL and REDIS_URL."""
    os.environ.update(
        SECRET_KEY=token_hex(32),
        PUBLIC_URL="https://huntdesk.example",
        SMTP_URL=f"smtp://127.0.0.1:{find_free_port()}",
        MEDIA_DIRECTORY=str(media_directory),
    )
