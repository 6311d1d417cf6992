import re
from collections.abc import Iterator
from typing import Any, NamedTuple

from wtforms import FieldList, Form, FormField, SelectField, StringField

from homestretch.admin import labels
from homestretch.admin.fields import (
    FieldError,
    create_choices,
    create_text_field,
    parse_time,
)
from homestretch.content.durations import format_duration
from homestretch.plans.schemas import (
    DAYS_PER_WEEK,
    MAX_WEEK_COUNT,
    FreeTarget,
    FreeTargetKind,
    PlanDay,
)
from homestretch.text import clean_line
from homestretch.users.schemas import Goal
from homestretch.workouts.schemas import Equipment


class AmountUnit(NamedTuple):
    """`scale` converts a typed amount to the stored value. The limits are typed amounts."""

    scale: int
    minimum: float
    maximum: float


UNIT_BY_KIND = {
    FreeTargetKind.TIME: AmountUnit(scale=60, minimum=1, maximum=180),
    FreeTargetKind.DISTANCE: AmountUnit(scale=1000, minimum=0.1, maximum=100),
    FreeTargetKind.KCAL: AmountUnit(scale=1, minimum=10, maximum=2000),
}


def parse_amount(text: str, kind: FreeTargetKind) -> int:
    scale, minimum, maximum = UNIT_BY_KIND[kind]
    unit_label = labels.FREE_TARGET_UNITS[kind]
    number_text = text.lower().removesuffix(unit_label).strip()
    value = 0
    if kind is FreeTargetKind.TIME and ":" in number_text:
        value = parse_time(number_text)
    elif kind is FreeTargetKind.KCAL and re.fullmatch(r"\d{1,3}[., ]\d{3}", number_text):
        # A thousands separator: nobody gives kcal to three decimal places.
        value = int(re.sub(r"\D", "", number_text))
    elif re.fullmatch(r"\d{1,6}|\d{0,6}[.,]\d{1,3}", number_text):
        value = round(float(number_text.replace(",", ".")) * scale)
    if not minimum <= value / scale <= maximum:
        raise ValueError(f"Enter {minimum} to {maximum} {unit_label}.")
    return value


def format_amount(target: FreeTarget) -> str:
    scale = UNIT_BY_KIND[target.kind].scale
    if target.kind is FreeTargetKind.TIME and target.value % scale:
        return format_duration(target.value)
    return f"{target.value / scale:g}"


def describe_day(day: PlanDay) -> dict[str, str]:
    """Return the `DayForm` values of `day`."""
    if target := day.free_target:
        return {"workout": target.equipment, "amount": format_amount(target), "kind": target.kind}
    return {"workout": str(day.class_id)}


class DayForm(Form):
    # A class id, the equipment of a free workout, or empty for a rest day.
    workout = StringField("Workout", filters=[clean_line])
    amount = StringField("Target", filters=[clean_line])
    kind = SelectField(
        "Unit", choices=create_choices(labels.FREE_TARGET_UNITS), default=FreeTargetKind.TIME
    )

    @property
    def is_free(self) -> bool:
        return self.workout.data in labels.FREE_WORKOUTS

    def read_free_target(self) -> FreeTarget:
        """Raise `ValueError` with a message for the editor when the target is invalid."""
        equipment = Equipment(self.workout.data or "")
        kind = FreeTargetKind(self.kind.data)
        if equipment is Equipment.DUMBBELL and kind is not FreeTargetKind.TIME:
            raise ValueError("Dumbbells take a target in minutes.")
        value = parse_amount(self.amount.data or "", kind)
        return FreeTarget(equipment=equipment, kind=kind, value=value)


class WeekForm(Form):
    days: "FieldList[FormField[Any]]" = FieldList(
        FormField(DayForm), min_entries=DAYS_PER_WEEK, max_entries=DAYS_PER_WEEK
    )


class PlanForm(Form):
    max_week_count = MAX_WEEK_COUNT

    title = create_text_field("Title", 60, "Give the plan a title.")
    description = create_text_field(
        "Description", 500, "Say what members can expect.", is_multiline=True
    )
    goal = SelectField("Goal", choices=create_choices(labels.GOALS), default=Goal.GENERAL)
    weeks: "FieldList[FormField[Any]]" = FieldList(FormField(WeekForm), min_entries=1)

    @property
    def grid(self) -> list[list[DayForm]]:
        return [[day.form for day in week.form.days] for week in self.weeks]

    def read_days(self) -> list[PlanDay]:
        return [
            PlanDay(
                week=week_number,
                day=day_number,
                class_id=None if form.is_free else form.workout.data,
                free_target=form.read_free_target() if form.is_free else None,
            )
            for week_number, day_forms in enumerate(self.grid, 1)
            for day_number, form in enumerate(day_forms, 1)
            if form.workout.data
        ]

    def find_schedule_errors(self) -> Iterator[FieldError]:
        first_week, *later_weeks = self.grid
        if len(self.weeks) > self.max_week_count:
            yield self.weeks, f"A plan has at most {self.max_week_count} weeks."
        if not first_week[0].workout.data:
            yield first_week[0].workout, "A plan starts with a workout."
        for day_forms in later_weeks:
            if not any(form.workout.data for form in day_forms):
                yield day_forms[0].workout, "Add a workout to this week, or remove it."
