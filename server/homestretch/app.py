from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.gzip import GZipMiddleware

from homestretch.admin.app import create_admin_app
from homestretch.admin.cookies import ADMIN_PATH
from homestretch.auth.identity import IdentityVerifier
from homestretch.auth.router import router as auth_router
from homestretch.body.router import router as body_router
from homestretch.cast.receiver import RECEIVER_PATH, create_receiver_app
from homestretch.classes.router import router as classes_router
from homestretch.classes.videos import create_video_directory
from homestretch.clock import Clock
from homestretch.deletion.router import router as deletion_router
from homestretch.devices.router import router as devices_router
from homestretch.enrollments.router import router as enrollments_router
from homestretch.error_handlers import install_error_handlers
from homestretch.errors import ErrorResponse
from homestretch.exports.router import router as exports_router
from homestretch.health.router import router as health_router
from homestretch.leaderboards.router import router as leaderboards_router
from homestretch.mail import Mailer
from homestretch.manuals.router import router as manuals_router
from homestretch.middleware import (
    MAX_BODY_SIZE_BYTES,
    CacheControlMiddleware,
    PayloadTooLargeMiddleware,
)
from homestretch.plans.router import router as plans_router
from homestretch.push.router import router as push_router
from homestretch.resources import Resources
from homestretch.settings import Settings
from homestretch.users.router import router as users_router
from homestretch.workouts.router import router as workouts_router

API_ROUTERS = [
    health_router,
    auth_router,
    users_router,
    push_router,
    exports_router,
    deletion_router,
    devices_router,
    workouts_router,
    body_router,
    classes_router,
    plans_router,
    manuals_router,
    enrollments_router,
    leaderboards_router,
]


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.resources.close()


def create_api() -> FastAPI:
    """Return the routes without their resources, which is enough for the OpenAPI document."""
    app = FastAPI(
        title="Homestretch",
        version="1.0.0",
        lifespan=manage_resources,
        # The interactive page loads its scripts from a third-party host.
        docs=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The request can be retried"},
        },
    )
    for router in API_ROUTERS:
        app.include_router(router)
    install_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_SIZE_BYTES)
    app.add_middleware(PayloadTooLargeMiddleware)
    app.add_middleware(CacheControlMiddleware)
    return app


def create_app(
    settings: Settings, clock: Clock, mailer: Mailer, identity_verifier: IdentityVerifier
) -> FastAPI:
    app = create_api()
    app.state.resources = Resources(settings, clock, mailer, identity_verifier)
    app.mount(ADMIN_PATH, create_admin_app(app.state.resources))
    app.mount(RECEIVER_PATH, create_receiver_app())
    app.mount("/videos", StaticFiles(directory=create_video_directory(settings)))
    return app
