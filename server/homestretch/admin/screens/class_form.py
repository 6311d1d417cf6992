from collections.abc import Iterator
from itertools import combinations, pairwise
from typing import Any
from uuid import UUID

from wtforms import (
    BooleanField,
    FieldList,
    Form,
    FormField,
    HiddenField,
    RadioField,
    SelectField,
    SelectMultipleField,
)
from wtforms.validators import DataRequired
from wtforms.widgets import HiddenInput

from homestretch.admin import labels
from homestretch.admin.fields import (
    FieldError,
    ParsedField,
    create_choices,
    create_integer_field,
    create_text_field,
    create_time_field,
    create_week_field,
)
from homestretch.classes.schemas import ClassSegment
from homestretch.content.durations import format_duration
from homestretch.workouts.schemas import Equipment

# The app discards workouts that are shorter than a minute.
MIN_DURATION_SEC = 60
MAX_DURATION_SEC = 180 * 60


class SegmentForm(Form):
    start_sec = create_time_field("Start", "Enter when this segment starts.")
    title = create_text_field("Name", 40, "Name this segment.")
    target_cadence = create_integer_field("Cadence", 1, 250)
    target_resistance = create_integer_field("Resistance", 0, 100, suffix="%")
    exercise = create_text_field("Exercise", 60)
    target_reps = create_integer_field("Reps", 1, 100)

    def read_segment(self, is_strength: bool) -> ClassSegment:
        """Keep only the targets that apply to the equipment."""
        exercise = self.exercise.data
        return ClassSegment(
            start_sec=self.start_sec.data,
            title=self.title.data or "",
            target_cadence=None if is_strength else self.target_cadence.data,
            target_resistance=None if is_strength else self.target_resistance.data,
            target_reps=self.target_reps.data if is_strength else None,
            exercise=exercise[0].upper() + exercise[1:] if is_strength and exercise else None,
        )


class SeasonForm(Form):
    season_id = ParsedField("Id", UUID, widget=HiddenInput())
    title = create_text_field("Season name", 60, "Name this season.")
    first_week_start = create_week_field("First week")
    last_week_start = create_week_field("Last week")
    published = BooleanField("Published")


class ClassForm(Form):
    max_segment_count = 120
    max_season_count = 100

    title = create_text_field("Title", 60, "Give the class a title.")
    description = create_text_field(
        "Description", 500, "Say what members can expect.", is_multiline=True
    )
    equipment = RadioField(
        "Equipment", choices=create_choices(labels.EQUIPMENT), default=Equipment.BIKE
    )
    level = SelectField("Level", choices=create_choices(labels.LEVELS), coerce=int, default=1)
    duration_sec = create_time_field("Length", "Enter the length, such as 20:00.")
    goals = SelectMultipleField(
        "Recommend it for",
        [DataRequired("Choose at least one goal.")],
        choices=create_choices(labels.GOALS),
    )
    video_file_name = HiddenField()
    segments: "FieldList[FormField[Any]]" = FieldList(
        FormField(SegmentForm), min_entries=1, default=[{"start_sec": 0, "title": "Warm-up"}]
    )
    seasons: "FieldList[FormField[Any]]" = FieldList(FormField(SeasonForm))

    @property
    def is_strength(self) -> bool:
        return bool(self.equipment.data == Equipment.DUMBBELL)

    @property
    def timed_segment_forms(self) -> list[SegmentForm]:
        return [entry.form for entry in self.segments if entry.form.start_sec.data is not None]

    @property
    def season_forms(self) -> list[SeasonForm]:
        return [entry.form for entry in self.seasons]

    def read_segments(self) -> list[ClassSegment]:
        return [form.read_segment(self.is_strength) for form in self.timed_segment_forms]

    def find_timing_errors(self) -> Iterator[FieldError]:
        duration_sec = self.duration_sec.data
        starts = [form.start_sec for form in self.timed_segment_forms]
        if duration_sec is not None and not MIN_DURATION_SEC <= duration_sec <= MAX_DURATION_SEC:
            yield self.duration_sec, "Use 1:00 to 180:00. For 20 minutes, type 20:00."
        elif duration_sec is not None:
            for start in starts:
                if start.data >= duration_sec:
                    yield start, f"Start before the class ends at {format_duration(duration_sec)}."
        first_start = self.segments[0].form.start_sec
        if first_start.data:
            yield first_start, "The first segment starts at 0:00."
        for previous, start in pairwise(starts):
            if start.data <= previous.data:
                yield start, f"Start after the segment above, at {format_duration(previous.data)}."

    def find_segment_errors(self) -> Iterator[FieldError]:
        if len(self.segments) > self.max_segment_count:
            yield self.segments, f"A class has at most {self.max_segment_count} segments."
        for form in self.timed_segment_forms:
            if self.is_strength and form.target_reps.data and not form.exercise.data:
                yield form.exercise, "Name the exercise, or clear the reps to make this a rest."

    def find_season_errors(self) -> Iterator[FieldError]:
        if len(self.seasons) > self.max_season_count:
            yield self.seasons, f"A class has at most {self.max_season_count} seasons."
        if self.is_strength and len(self.seasons):
            yield self.seasons, "Dumbbell classes have no leaderboard. Remove these seasons."
        dated_forms = [
            form
            for form in self.season_forms
            if form.first_week_start.data and form.last_week_start.data
        ]
        for form in dated_forms:
            if form.last_week_start.data < form.first_week_start.data:
                yield form.last_week_start, "End in the first week or later."
        for earlier, later in combinations(dated_forms, 2):
            if (
                earlier.first_week_start.data <= later.last_week_start.data
                and later.first_week_start.data <= earlier.last_week_start.data
            ):
                yield later.first_week_start, f"These weeks overlap “{earlier.title.data}”."
