"""Video upload: its own application, because its body limit is higher than that of other routes."""

from fastapi import APIRouter, Depends, FastAPI, HTTPException, Request, Response
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import ClientDisconnect

from homestretch.admin.authentication import SignInRequiredError, require_editor
from homestretch.admin.csrf import verify_csrf_header
from homestretch.classes.videos import UnsupportedVideoError, delete_unused_videos, store_video
from homestretch.database import open_db_session
from homestretch.dependencies import AppResources, Now
from homestretch.resources import Resources

router = APIRouter(dependencies=[Depends(require_editor), Depends(verify_csrf_header)])


def delete_stale_uploads(resources: AppResources, now: Now) -> None:
    with open_db_session(resources.engine) as db_session:
        delete_unused_videos(db_session, resources.settings, now)


@router.post("/videos", status_code=201, dependencies=[Depends(delete_stale_uploads)])
async def upload_video(request: Request, resources: AppResources) -> dict[str, str]:
    """The body is the file. It belongs to no class until a class form is saved with its name."""
    try:
        return {"fileName": await store_video(resources.settings, request.stream())}
    except UnsupportedVideoError as error:
        raise HTTPException(415, str(error)) from error
    except ClientDisconnect as error:
        raise HTTPException(400, "the client disconnected during the upload") from error


def create_upload_app(resources: Resources) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.resources = resources
    app.include_router(router)
    max_body_size = resources.settings.max_video_size_mb * 1_000_000
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=max_body_size)

    @app.exception_handler(SignInRequiredError)
    async def handle_missing_editor(_: Request, error: Exception) -> Response:
        return Response(status_code=401)

    return app
