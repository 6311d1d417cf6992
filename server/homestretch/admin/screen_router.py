"""The routes of one admin screen. Templates reach records and previews through `screen`."""

from typing import Annotated, Literal
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends, HTTPException, Request, Response
from pydantic import BaseModel, ValidationError

from homestretch.admin.csrf import VerifiedForm
from homestretch.admin.rendering import redirect_to, render_page
from homestretch.admin.screens.base import (
    NEW_REVISION,
    ContentScreen,
    FormT,
    RefusedChangeError,
    RowT,
    StaleRevisionError,
)
from homestretch.dependencies import AppResources, DbSession, Now

PUBLISHED_BY_STATUS = {"": None, "published": True, "draft": False}


class ListFilter(BaseModel):
    query: str = ""
    status: Literal["", "published", "draft"] = ""


class Change(BaseModel):
    """The revision that the page showed, and the publication state that its button asks for."""

    revision: int
    published: bool


async def read_change(form_data: VerifiedForm) -> Change:
    try:
        return Change.model_validate(dict(form_data))
    except ValidationError as error:
        raise HTTPException(400, "revision and published are required") from error


CurrentFilter = Annotated[ListFilter, Depends()]
RequestedChange = Annotated[Change, Depends(read_change)]


def get_row(screen: ContentScreen[RowT, FormT], record_id: UUID) -> RowT:
    row = screen.find_row(record_id)
    if row is None:
        raise HTTPException(404, f"{screen.noun} {record_id} not found")
    return row


def render_list(
    request: Request,
    screen: ContentScreen[RowT, FormT],
    list_filter: ListFilter,
    error: RefusedChangeError | None = None,
) -> Response:
    rows = screen.search_rows(list_filter.query, PUBLISHED_BY_STATUS[list_filter.status])
    context = {"screen": screen, "rows": rows, "list_filter": list_filter, "error": error}
    status_code = error.status_code if error else 200
    return render_page(request, f"{screen.name}/list.html", context, status_code)


def render_form(
    request: Request,
    screen: ContentScreen[RowT, FormT],
    form: FormT,
    record_id: UUID,
    revision: int,
    error: RefusedChangeError | None = None,
) -> Response:
    context = {
        "screen": screen,
        "form": form,
        "row": screen.find_row(record_id),
        "record_id": record_id,
        "revision": revision,
        "error": error,
        "is_stale": isinstance(error, StaleRevisionError),
    }
    status_code = error.status_code if error else 200
    return render_page(request, f"{screen.name}/form.html", context, status_code)


def create_screen_router(screen_class: type[ContentScreen[RowT, FormT]]) -> APIRouter:
    router = APIRouter(prefix=f"/{screen_class.name}")

    async def open_screen(
        db_session: DbSession, resources: AppResources
    ) -> ContentScreen[RowT, FormT]:
        return screen_class(db_session, resources.settings)

    screen_dependency = Depends(open_screen)

    @router.get("")
    def show_list(
        request: Request,
        list_filter: CurrentFilter,
        screen: Annotated[ContentScreen[RowT, FormT], screen_dependency],
    ) -> Response:
        return render_list(request, screen, list_filter)

    @router.get("/new")
    def show_new_form(
        request: Request, screen: Annotated[ContentScreen[RowT, FormT], screen_dependency]
    ) -> Response:
        """The form carries its id from the start, so that a repeated save creates one record."""
        return render_form(request, screen, screen.form_class(), uuid4(), NEW_REVISION)

    @router.post("/preview")
    def show_preview(
        request: Request,
        form_data: VerifiedForm,
        screen: Annotated[ContentScreen[RowT, FormT], screen_dependency],
    ) -> Response:
        context = {"screen": screen, "form": screen.form_class(form_data)}
        return render_page(request, f"{screen.name}/preview.html", context)

    @router.get("/{record_id}")
    def show_form(
        request: Request,
        record_id: UUID,
        screen: Annotated[ContentScreen[RowT, FormT], screen_dependency],
    ) -> Response:
        row = get_row(screen, record_id)
        return render_form(request, screen, screen.load_form(row), row.id, row.revision)

    @router.post("/{record_id}")
    def save_form(
        request: Request,
        record_id: UUID,
        form_data: VerifiedForm,
        change: RequestedChange,
        screen: Annotated[ContentScreen[RowT, FormT], screen_dependency],
        now: Now,
    ) -> Response:
        form = screen.form_class(form_data)
        try:
            screen.save_form(form, record_id, change.revision, change.published, now)
        except RefusedChangeError as error:
            return render_form(request, screen, form, record_id, change.revision, error)
        return redirect_to(f"/{screen.name}/{record_id}", notice="saved")

    @router.post("/{record_id}/publication")
    def set_published(
        request: Request,
        record_id: UUID,
        change: RequestedChange,
        list_filter: CurrentFilter,
        screen: Annotated[ContentScreen[RowT, FormT], screen_dependency],
        now: Now,
    ) -> Response:
        row = get_row(screen, record_id)
        try:
            screen.set_published(row, change.revision, change.published, now)
        except RefusedChangeError as error:
            return render_list(request, screen, list_filter, error)
        notice = "published" if change.published else "unpublished"
        return redirect_to(f"/{screen.name}", notice=notice, **list_filter.model_dump())

    return router
