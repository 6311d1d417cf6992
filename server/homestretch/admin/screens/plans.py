from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property
from itertools import chain
from uuid import UUID

from sqlmodel import case, col, select

from homestretch.admin.fields import FieldError
from homestretch.admin.labels import GOALS, join_titles
from homestretch.admin.screens.base import ContentScreen, RefusedChangeError
from homestretch.admin.screens.plan_form import DayForm, PlanForm, describe_day
from homestretch.classes.models import ClassRow
from homestretch.plans.models import PlanRow
from homestretch.plans.schemas import DAYS_PER_WEEK, Plan
from homestretch.plans.service import find_unpublished_classes
from homestretch.workouts.schemas import Equipment


@dataclass(frozen=True)
class PlanMix:
    """The equipment of each day by week; None is a rest day."""

    weeks: list[list[Equipment | None]]

    @property
    def workout_count(self) -> int:
        return sum(equipment is not None for equipment in chain(*self.weeks))

    @property
    def strength_count(self) -> int:
        return sum(equipment is Equipment.DUMBBELL for equipment in chain(*self.weeks))

    @property
    def cardio_count(self) -> int:
        return self.workout_count - self.strength_count


class PlanScreen(ContentScreen[PlanRow, PlanForm]):
    name = "plans"
    noun = "plan"
    search_columns = (PlanRow.title, PlanRow.description, case(GOALS, value=col(PlanRow.goal)))
    row_class = PlanRow
    form_class = PlanForm

    @cached_property
    def classes_by_id(self) -> dict[str, ClassRow]:
        statement = select(ClassRow).order_by(col(ClassRow.level), col(ClassRow.title))
        return {str(row.id): row for row in self.db_session.exec(statement)}

    def load_form(self, row: PlanRow) -> PlanForm:
        grid: list[list[dict[str, str]]] = [[{}] * DAYS_PER_WEEK for _ in range(row.weeks)]
        for day in Plan.model_validate(row).days:
            grid[day.week - 1][day.day - 1] = describe_day(day)
        return PlanForm(data=row.model_dump(), weeks=[{"days": days} for days in grid])

    def find_errors(self, form: PlanForm, record_id: UUID, published: bool) -> Iterator[FieldError]:
        yield from form.find_schedule_errors()
        for day_form in chain(*form.grid):
            yield from self._find_day_errors(day_form, published)

    def read_columns(self, form: PlanForm) -> dict[str, object]:
        return {
            "title": form.title.data,
            "description": form.description.data,
            "goal": form.goal.data,
            "weeks": len(form.weeks),
            "days": [day.model_dump(mode="json") for day in form.read_days()],
        }

    def check_publication(self, row: PlanRow) -> None:
        if row.published and (classes := find_unpublished_classes(self.db_session, row)):
            raise RefusedChangeError(
                "A published plan uses only published classes. "
                f"First publish {join_titles(classes)}."
            )

    def compute_mix(self, form: PlanForm) -> PlanMix:
        return PlanMix([[self._find_equipment(day) for day in week] for week in form.grid])

    def _find_equipment(self, day_form: DayForm) -> Equipment | None:
        workout = day_form.workout.data or ""
        if day_form.is_free:
            return Equipment(workout)
        class_row = self.classes_by_id.get(workout)
        return class_row.equipment if class_row else None

    def _find_day_errors(self, day_form: DayForm, published: bool) -> Iterator[FieldError]:
        if day_form.is_free:
            try:
                day_form.read_free_target()
            except ValueError as error:
                yield day_form.amount, str(error)
        elif day_form.workout.data:
            class_row = self.classes_by_id.get(day_form.workout.data)
            if class_row is None:
                yield day_form.workout, "Choose a workout from the list."
            elif published and not class_row.published:
                yield day_form.workout, "Publish this class first, or choose another."
