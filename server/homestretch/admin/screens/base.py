"""Listing, saving and publishing, which work alike for classes, plans and manuals."""

from abc import ABC, abstractmethod
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime
from typing import ClassVar, Generic, TypeVar
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, func, select
from wtforms import Form

from homestretch.admin.fields import FieldError, add_error
from homestretch.content.models import ContentRow
from homestretch.settings import Settings
from homestretch.text import clean_line

RowT = TypeVar("RowT", bound=ContentRow)
FormT = TypeVar("FormT", bound=Form)

# The revision in the form of a record that has not been saved yet.
NEW_REVISION = 0
MAX_SEARCH_WORD_COUNT = 10


class RefusedChangeError(Exception):
    """Its message is shown to the editor."""

    status_code = 409


class InvalidFormError(RefusedChangeError):
    status_code = 422

    def __init__(self) -> None:
        super().__init__("Not saved yet. Fix the marked fields and try again.")


class StaleRevisionError(RefusedChangeError):
    def __init__(self, noun: str) -> None:
        super().__init__(
            f"Someone changed this {noun} after you opened the page, so nothing was saved."
        )


class ContentScreen(ABC, Generic[RowT, FormT]):
    """Serves one request. `name` is both the URL segment and the template directory."""

    name: ClassVar[str]
    noun: ClassVar[str]
    search_columns: ClassVar[tuple[object, ...]]
    row_class: type[RowT]
    form_class: type[FormT]

    def __init__(self, db_session: Session, settings: Settings) -> None:
        self.db_session = db_session
        self.settings = settings

    @abstractmethod
    def load_form(self, row: RowT) -> FormT: ...

    @abstractmethod
    def find_errors(self, form: FormT, record_id: UUID, published: bool) -> Iterator[FieldError]:
        """Check the rules that span fields or records. Fields that did not parse hold None."""

    @abstractmethod
    def read_columns(self, form: FormT) -> dict[str, object]:
        """Return the column values of a valid `form`."""

    def save_children(self, form: FormT, row: RowT) -> None:
        """Store the parts of a valid `form` that have their own table."""

    def check_publication(self, row: RowT) -> None:
        """Raise `RefusedChangeError` when `row.published` conflicts with other records."""

    def search_rows(self, query: str, published: bool | None) -> Sequence[RowT]:
        table = self.row_class
        text = func.concat_ws(" ", *self.search_columns)
        statement = select(table).order_by(col(table.published), func.lower(table.title))
        for word in clean_line(query).split()[:MAX_SEARCH_WORD_COUNT]:
            statement = statement.where(text.icontains(word, autoescape=True))
        if published is not None:
            statement = statement.where(table.published == published)
        return self.db_session.exec(statement).all()

    def find_row(self, record_id: UUID) -> RowT | None:
        return self.db_session.get(self.row_class, record_id)

    def save_form(
        self, form: FormT, record_id: UUID, revision: int, published: bool, now: datetime
    ) -> None:
        """Create or update the record, or change nothing and raise `RefusedChangeError`."""
        with self._roll_back_on_refusal():
            row = self._lock_row(record_id, revision)
            form.validate()
            errors = list(self.find_errors(form, record_id, published))
            for field, message in errors:
                add_error(field, message)
            if errors or form.errors:
                raise InvalidFormError
            columns = self.read_columns(form)
            if row is None:
                identity = {"id": record_id, "revision": NEW_REVISION, "updated_at": now}
                row = self.row_class.model_validate(columns | identity)
            else:
                row.sqlmodel_update(columns)
            self._store_row(row, published, now)
            self.save_children(form, row)

    def set_published(self, row: RowT, revision: int, published: bool, now: datetime) -> None:
        with self._roll_back_on_refusal():
            self._lock_row(row.id, revision)
            self._store_row(row, published, now)

    def _lock_row(self, record_id: UUID, expected_revision: int) -> RowT | None:
        row = self.db_session.get(
            self.row_class, record_id, with_for_update={"key_share": True}, populate_existing=True
        )
        if expected_revision != (row.revision if row else NEW_REVISION):
            raise StaleRevisionError(self.noun)
        return row

    def _store_row(self, row: RowT, published: bool, now: datetime) -> None:
        row.sqlmodel_update(
            {"published": published, "revision": row.revision + 1, "updated_at": now}
        )
        self.db_session.add(row)
        try:
            self.db_session.flush()
        except IntegrityError as error:
            # A concurrent request inserted the same id or manual model.
            if isinstance(error.orig, UniqueViolation):
                raise StaleRevisionError(self.noun) from error
            raise
        self.check_publication(row)

    @contextmanager
    def _roll_back_on_refusal(self) -> Iterator[None]:
        try:
            yield
        except RefusedChangeError:
            self.db_session.rollback()
            raise
