from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlmodel import case, col, select

from homestretch.admin.fields import FieldError
from homestretch.admin.labels import EQUIPMENT, LEVELS, join_titles
from homestretch.admin.screens.base import ContentScreen, RefusedChangeError
from homestretch.admin.screens.class_form import ClassForm
from homestretch.admin.screens.class_profile import ProfileBar, compute_profile
from homestretch.classes.models import ClassRow, ClassSeasonRow
from homestretch.classes.schemas import ClassItem
from homestretch.classes.videos import has_video
from homestretch.plans.service import find_published_plans_with_class


class ClassScreen(ContentScreen[ClassRow, ClassForm]):
    name = "classes"
    noun = "class"
    search_columns = (
        ClassRow.title,
        ClassRow.description,
        case(EQUIPMENT, value=col(ClassRow.equipment)),
        case(LEVELS, value=col(ClassRow.level)),
    )
    row_class = ClassRow
    form_class = ClassForm

    def load_form(self, row: ClassRow) -> ClassForm:
        seasons = [
            season.model_dump() | {"season_id": season.id} for season in self._list_seasons(row)
        ]
        values = ClassItem.model_validate(row).model_dump(by_alias=False)
        return ClassForm(data=values, video_file_name=row.video_file_name, seasons=seasons)

    def find_errors(
        self, form: ClassForm, record_id: UUID, published: bool
    ) -> Iterator[FieldError]:
        yield from form.find_timing_errors()
        yield from form.find_segment_errors()
        yield from form.find_season_errors()
        file_name = form.video_file_name.data
        if file_name and not has_video(self.settings, file_name):
            yield form.video_file_name, "This video is no longer on the server. Upload it again."

    def read_columns(self, form: ClassForm) -> dict[str, object]:
        return {
            "title": form.title.data,
            "description": form.description.data,
            "equipment": form.equipment.data,
            "level": form.level.data,
            "duration_sec": form.duration_sec.data,
            "goals": form.goals.data,
            "video_file_name": form.video_file_name.data or None,
            "segments": [segment.model_dump(mode="json") for segment in form.read_segments()],
        }

    def save_children(self, form: ClassForm, row: ClassRow) -> None:
        remaining_seasons = {season.id: season for season in self._list_seasons(row)}
        for season_form in form.season_forms:
            values = season_form.data
            season = remaining_seasons.pop(values.pop("season_id"), None)
            if season is None:
                self.db_session.add(ClassSeasonRow(class_id=row.id, **values))
            else:
                season.sqlmodel_update(values)
        for season in remaining_seasons.values():
            self.db_session.delete(season)

    def check_publication(self, row: ClassRow) -> None:
        if not row.published and (
            plans := find_published_plans_with_class(self.db_session, row.id)
        ):
            raise RefusedChangeError(
                f"“{row.title}” stays published while a published plan uses it. "
                f"First take it out of {join_titles(plans)}."
            )

    def compute_row_profile(self, row: ClassRow) -> list[ProfileBar]:
        return compute_profile(ClassItem.model_validate(row).segments, row.duration_sec)

    def compute_form_profile(self, form: ClassForm) -> list[ProfileBar]:
        return compute_profile(form.read_segments(), form.duration_sec.data or 0)

    def _list_seasons(self, row: ClassRow) -> Sequence[ClassSeasonRow]:
        return self.db_session.exec(
            select(ClassSeasonRow)
            .where(ClassSeasonRow.class_id == row.id)
            .order_by(col(ClassSeasonRow.first_week_start))
        ).all()
