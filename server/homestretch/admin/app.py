"""The editors' web admin: its own application, because it answers with pages and not JSON."""

from pathlib import Path

from fastapi import Depends, FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.staticfiles import StaticFiles
from starlette.exceptions import HTTPException

from homestretch.admin import sign_in
from homestretch.admin.authentication import SignInRequiredError, require_editor
from homestretch.admin.rendering import redirect_to, render_page
from homestretch.admin.screen_router import create_screen_router
from homestretch.admin.screens.classes import ClassScreen
from homestretch.admin.screens.manuals import ManualScreen
from homestretch.admin.screens.plans import PlanScreen
from homestretch.admin.uploads import create_upload_app
from homestretch.error_handlers import OUTAGE_ERROR_CLASSES, log_outage
from homestretch.resources import Resources

STATIC_DIRECTORY = Path(__file__).parent / "static"


def render_error_page(request: Request, status_code: int) -> Response:
    return render_page(request, "error.html", {"status_code": status_code}, status_code)


def install_error_pages(app: FastAPI) -> None:
    @app.exception_handler(SignInRequiredError)
    async def handle_missing_editor(_: Request, error: Exception) -> Response:
        return redirect_to("/sign-in")

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        return render_error_page(request, error.status_code)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_url(request: Request, error: Exception) -> Response:
        return render_error_page(request, 404)

    async def handle_outage(request: Request, error: Exception) -> Response:
        log_outage(error)
        return render_error_page(request, 503)

    for error_class in OUTAGE_ERROR_CLASSES:
        app.add_exception_handler(error_class, handle_outage)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        return render_error_page(request, 500)


def create_admin_app(resources: Resources) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.resources = resources

    @app.get("/")
    async def open_first_screen() -> Response:
        return redirect_to("/classes")

    app.include_router(sign_in.router)
    for router in (
        create_screen_router(ClassScreen),
        create_screen_router(PlanScreen),
        create_screen_router(ManualScreen),
    ):
        app.include_router(router, dependencies=[Depends(require_editor)])
    app.mount("/uploads", create_upload_app(resources))
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    install_error_pages(app)
    return app
