from pathlib import Path
from urllib.parse import urlencode

from fastapi import Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from homestretch.admin import labels
from homestretch.admin.cookies import ADMIN_PATH, set_admin_cookie
from homestretch.admin.csrf import CSRF_COOKIE_NAME, get_or_create_csrf_token
from homestretch.content.durations import format_duration

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; font-src 'self'; "
        "img-src 'self'; media-src 'self'; connect-src 'self'; form-action 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}

environment = Environment(
    loader=FileSystemLoader(Path(__file__).parent / "templates"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.globals.update(admin_path=ADMIN_PATH, labels=labels)
environment.filters.update(duration=format_duration)
templates = Jinja2Templates(env=environment)


def render_page(
    request: Request, template_name: str, context: dict[str, object], status_code: int = 200
) -> Response:
    csrf_token = get_or_create_csrf_token(request)
    page_context = {"csrf_token": csrf_token, "editor": getattr(request.state, "editor", None)}
    response = templates.TemplateResponse(
        request, template_name, page_context | context, status_code, PAGE_HEADERS
    )
    set_admin_cookie(request, response, CSRF_COOKIE_NAME, csrf_token)
    return response


def redirect_to(path: str, **parameters: str) -> Response:
    """`path` is relative to the admin. Empty `parameters` are left out."""
    query = urlencode({name: value for name, value in parameters.items() if value})
    return RedirectResponse(f"{ADMIN_PATH}{path}?{query}".removesuffix("?"), 303)
