"""Renders the public pages and the mail bodies in huntdesk/templates/."""

import secrets

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

ENVIRONMENT = Environment(
    loader=PackageLoader("huntdesk"),
    autoescape=select_autoescape(disabled_extensions=["txt"], default=True),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(template_name: str, **context: object) -> str:
    return ENVIRONMENT.get_template(template_name).render(context)


def render_page(template_name: str, status_code: int = 200, **context: object) -> HTMLResponse:
    """Render a template that extends page.html.

    The URL of every page contains a token, so the response is not cached, indexed or sent as a
    referrer. The policy allows only the `styles` block and `data:` images.
    """
    style_nonce = secrets.token_urlsafe()
    headers = {
        "Cache-Control": "no-store",
        "Content-Security-Policy": (
            f"default-src 'none'; style-src 'nonce-{style_nonce}'; img-src data:; "
            "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
        ),
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
        "X-Robots-Tag": "noindex",
    }
    body = render_template(template_name, style_nonce=style_nonce, **context)
    return HTMLResponse(body, status_code, headers)
