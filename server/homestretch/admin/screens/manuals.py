import re
from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from wtforms import Form

from homestretch.admin.fields import FieldError, create_text_field
from homestretch.admin.screens.base import ContentScreen
from homestretch.manuals.models import ManualRow
from homestretch.manuals.service import find_manual, normalize_model

MAX_HEADING_LENGTH = 60
FINAL_PUNCTUATION_PATTERN = re.compile(r"[.,:;!?…][\"'\u201d\u2019)]*$")


@dataclass
class ManualSection:
    heading: str | None
    paragraphs: list[str]


def is_heading(block: str) -> bool:
    is_short_line = len(block) <= MAX_HEADING_LENGTH and "\n" not in block
    return is_short_line and not FINAL_PUNCTUATION_PATTERN.search(block)


def split_sections(text: str) -> list[ManualSection]:
    """Matches src/features/manuals/parseManual.ts in the app. The last block is never a heading."""
    blocks = [block.strip() for block in re.split(r"\n{2,}", text) if block]
    sections: list[ManualSection] = []
    for number, block in enumerate(blocks, 1):
        if is_heading(block) and number < len(blocks):
            sections.append(ManualSection(block, []))
        elif sections:
            sections[-1].paragraphs.append(block)
        else:
            sections.append(ManualSection(None, [block]))
    return sections


class ManualForm(Form):
    model = create_text_field("Model", 100, "Enter the model that the device reports.")
    title = create_text_field("Title", 100, "Give the manual a title.")
    body = create_text_field("Text", 50_000, "Write the manual's text.", is_multiline=True)

    @property
    def sections(self) -> list[ManualSection]:
        return split_sections(self.body.data or "")


class ManualScreen(ContentScreen[ManualRow, ManualForm]):
    name = "manuals"
    noun = "manual"
    search_columns = (ManualRow.title, ManualRow.model)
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
