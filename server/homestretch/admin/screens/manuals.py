import re
from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from wtforms import Form

from homestretch.admin.fields import FieldError, create_text_field
from homestretch.admin.screens.base import ContentScreen
from homestretch.manuals.models import ManualRow
from homestretch.manuals.service import find_manual, normalize_model

# The app applies the same rule: one short line without final punctuation, with text after it.
HEADING_PATTERN = re.compile(r"[^\n]{0,59}[^\n.!?:;,]")


@dataclass(frozen=True)
class TextBlock:
    text: str
    is_heading: bool


class ManualForm(Form):
    model = create_text_field("Model", 100, "Enter the model that the device reports.")
    title = create_text_field("Title", 100, "Give the manual a title.")
    body = create_text_field("Text", 50_000, "Write the manual's text.", is_multiline=True)

    def split_body(self) -> list[TextBlock]:
        texts = [text.strip() for text in re.split(r"\n{2,}", self.body.data or "") if text]
        return [
            TextBlock(text, number < len(texts) and HEADING_PATTERN.fullmatch(text) is not None)
            for number, text in enumerate(texts, 1)
        ]


class ManualScreen(ContentScreen[ManualRow, ManualForm]):
    name = "manuals"
    noun = "manual"
    search_columns = ("title", "model")
    row_class = ManualRow
    form_class = ManualForm

    def load_form(self, row: ManualRow) -> ManualForm:
        return ManualForm(obj=row)

    def find_errors(
        self, form: ManualForm, record_id: UUID, published: bool
    ) -> Iterator[FieldError]:
        existing_row = find_manual(self.db_session, form.model.data or "")
        if existing_row and existing_row.id != record_id:
            yield form.model, f"This model already has a manual: “{existing_row.title}”."

    def read_columns(self, form: ManualForm) -> dict[str, object]:
        return form.data | {"model_key": normalize_model(form.model.data or "")}
